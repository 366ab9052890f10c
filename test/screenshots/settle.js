import { expect } from '@playwright/test';

export const STUCK_TIME = 60_000;
const QUIET_TIME = 150;

/** Runs in the page: whether it stays the same for a moment, with no spinner and its pictures in. */
async function staysStill(quietTime) {
  let changed = false;
  const observer = new MutationObserver(() => (changed = true));
  observer.observe(document.body, { childList: true, subtree: true });
  await Promise.all([document.fonts.ready, new Promise((passed) => setTimeout(passed, quietTime))]);
  await window.whenIdle();
  observer.disconnect();

  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter((one) => one.checkVisibility());
  const fading = document
    .getAnimations()
    .some(({ effect, playState }) => playState === 'running' && effect.getTiming().iterations === 1);
  const loading = visible('img').some(({ complete, loading }) => !complete && loading !== 'lazy');
  return !changed && !fading && !loading && visible('[role=progressbar] svg').length === 0;
}

/** Gives a function that waits until the page has its answers and has drawn them. */
export function watchUntilSettled(page) {
  const waiting = new Set();
  page.on('request', (request) => {
    const isListener = request.url().includes('/channel?');
    if (['fetch', 'script', 'image'].includes(request.resourceType()) && !isListener) waiting.add(request);
  });
  for (const event of ['requestfinished', 'requestfailed'])
    page.on(event, (request) => waiting.delete(request));

  return () =>
    expect
      .poll(
        async () => waiting.size === 0 && (await page.evaluate(staysStill, QUIET_TIME)) && waiting.size === 0,
        {
          message: 'The screen is still loading',
          intervals: [30],
          timeout: STUCK_TIME,
        },
      )
      .toBe(true);
}
