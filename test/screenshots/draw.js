// `npm run screenshots -- [--variants ta,large-en] [--screens Market,Cart] [--whole]`
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { chromium } from '@playwright/test';
import { mediaStore, notifier } from '../../dev/backend/standIns.js';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { inProject } from '../../dev/environment.js';
import { ensureWebBuild } from '../../dev/stack/webBuild.js';
import { relaunchOffline } from '../support/app.js';
import { launchOptions } from '../support/chromium.js';
import { layoutFaults } from './faults.js';
import { KEY_SCREENS, STOPS } from './stops.js';
import { LARGE_TEXT, screensWithoutStop, startVisit, tour } from './tour.js';

const MAX_WHOLE_HEIGHT = 2400;
const ON_A_PHONE = ['newcomer', 'farmer', 'expert'];
const keyScreensIn = (language) => ({ language, people: ['farmer'], only: KEY_SCREENS });

const VARIANTS = {
  ...Object.fromEntries(LANGUAGE_CODES.map((language) => [language, keyScreensIn(language)])),
  en: { language: 'en', people: [...ON_A_PHONE, 'operator'] },
  ta: { language: 'ta', people: ON_A_PHONE },
  'large-en': { language: 'en', people: ON_A_PHONE, ...LARGE_TEXT },
  'large-ta': { language: 'ta', people: ON_A_PHONE, ...LARGE_TEXT },
  empty: { language: 'en', people: ['beginner'] },
  offline: { ...keyScreensIn('en'), offline: true },
};

const { values } = parseArgs({
  options: { variants: { type: 'string' }, screens: { type: 'string' }, whole: { type: 'boolean' } },
});

function chosen(option, known) {
  const names = values[option]?.split(',');
  for (const name of names ?? []) assert(known.includes(name), `--${option} takes: ${known.join(', ')}`);
  return names;
}

const hiddenHeight = () =>
  Math.max(
    ...[...document.querySelectorAll('div')].map((box) =>
      getComputedStyle(box).overflowY === 'auto' ? box.scrollHeight - box.clientHeight : 0,
    ),
  );

async function draw(visit, file) {
  const { page, settle } = visit;
  const { width, height } = page.viewportSize();
  const more = values.whole ? await page.evaluate(hiddenHeight) : 0;
  if (more)
    await page.setViewportSize({ width, height: Math.min(height + more, MAX_WHOLE_HEIGHT) }).then(settle);
  await page.screenshot({ path: inProject(`screenshots/${file}.png`) });
  const faults = await layoutFaults(visit);
  console.log([file, ...faults].join('\n  '));
  if (faults.length > 0) process.exitCode = 1;
  if (more) await page.setViewportSize({ width, height });
}

/** Sees each screen once, and comes back to them all in airplane mode. */
async function* tourOffline(visit, stops, wanted) {
  const seen = [];
  for await (const name of tour(visit, stops, wanted))
    seen.push([name, { ...stops[name], act: stops[name].onReturn }]);
  await relaunchOffline(visit.page, '/');
  await visit.page.getByRole('tablist').waitFor();
  yield* tour(visit, Object.fromEntries(seen.filter(([, { screen }]) => screen)));
}

async function drawVariant(variant, { people, only, offline, ...options }) {
  const wanted = (name) => (screens ?? only)?.includes(name) ?? true;
  for (const person of people.filter((one) => Object.keys(STOPS[one]).some(wanted))) {
    const visit = await startVisit(browser, backend, person, options);
    for await (const name of (offline ? tourOffline : tour)(visit, STOPS[person], wanted))
      await draw(visit, `${variant}/${name}`);
    await visit.page.context().close();
  }
}

assert.deepEqual(screensWithoutStop(), [], 'Every screen needs a stop in test/screenshots/stops.js');
const variants = chosen('variants', Object.keys(VARIANTS)) ?? Object.keys(VARIANTS);
const screens = chosen('screens', Object.values(STOPS).flatMap(Object.keys));

await ensureWebBuild();
const backend = emulatorContext({ notifier, mediaStore });
const browser = await chromium.launch(launchOptions);
try {
  for (const variant of variants) await drawVariant(variant, VARIANTS[variant]);
} finally {
  await Promise.all([browser.close(), backend.db.terminate()]);
}
