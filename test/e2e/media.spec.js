import { seedMedia } from '../../dev/seed/media.js';
import { seedNews } from '../../dev/seed/news.js';
import { reportTwoG } from '../support/calls.js';
import { button, expect, openTab, relaunchOffline, shown, test } from '../support/e2e.js';

/** Audio elements are never put in the page, so they are noted as they start. */
const watchPlayback = (page) =>
  page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.started = new Set();
    HTMLMediaElement.prototype.play = function noted() {
      window.started.add(this);
      return play.call(this);
    };
  });

const sounding = (page) =>
  page.evaluate(() =>
    [...window.started]
      .filter((media) => !media.paused && media.src && !media.error)
      .map((media) => ({
        file: media.src.split('/').at(-1),
        position: media.currentTime,
        rate: media.playbackRate,
      })),
  );

async function expectOnlyThisAdvances(page, file) {
  await expect.poll(() => sounding(page)).toMatchObject([{ file }]);
  const [{ position }] = await sounding(page);
  await expect.poll(async () => (await sounding(page))[0]?.position ?? 0).toBeGreaterThan(position + 0.5);
}

const miniPlayer = (page) => page.getByRole('region', { name: 'Now playing' });

test.beforeAll(({ backend }) => Promise.all([seedMedia(backend), seedNews(backend)]));

test('media: an episode seeks, speeds up, goes on across screens, gives way to a video and resumes', async ({
  newMember,
}) => {
  const { page } = await newMember();
  await watchPlayback(page);
  await openTab(page, 'Media');
  await page.getByRole('button', { name: 'Field Talk' }).click();
  await expect(shown(page, '1:00 · 118 KB')).toHaveCount(3);
  await button(page, 'Play: Choosing good seed').click();
  await expectOnlyThisAdvances(page, 'talk.mp3');

  await miniPlayer(page).getByRole('button', { name: 'Choosing good seed' }).click();
  await page.getByRole('radio', { name: '1.25×' }).click();
  await page.getByRole('slider').click({ position: { x: 104, y: 24 } });
  const [{ position, rate }] = await sounding(page);
  expect(position).toBeGreaterThan(19);
  expect(rate).toBe(1.25);
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await openTab(page, 'Videos');
  await expectOnlyThisAdvances(page, 'talk.mp3');
  await page.getByRole('button', { name: 'Making compost' }).click();
  await expectOnlyThisAdvances(page, 'field.mp4');

  await page.goto('/podcast/show-en');
  await watchPlayback(page);
  await expect(shown(page, /0:\d\d left/)).toBeVisible();
  await button(page, 'Play: Choosing good seed').click();
  await expect.poll(() => sounding(page)).toHaveLength(1);
  expect((await sounding(page))[0].position).toBeGreaterThan(position);
});

test('media: live radio and TV play, a dead station says so, and a broken one reconnects', async ({
  newMember,
}) => {
  const { page } = await newMember();
  await watchPlayback(page);
  await openTab(page, 'Media');
  await openTab(page, 'Radio');
  await button(page, 'Play: Night Radio').click();
  await expect(miniPlayer(page)).toContainText('off air');
  await expect(button(miniPlayer(page), 'Retry')).toBeVisible();

  await expect(shown(page, 'गाँव रेडियो')).toBeHidden();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(shown(page, 'हिन्दी · 12.9 MB an hour')).toBeVisible();
  await button(page, 'Play: गाँव रेडियो').click();
  await expectOnlyThisAdvances(page, 'radio.m3u8');

  await page.context().setOffline(true);
  await expect(miniPlayer(page)).toContainText('Reconnecting');
  await page.context().setOffline(false);
  await expect(miniPlayer(page)).toContainText('Live');
  await expectOnlyThisAdvances(page, 'radio.m3u8');

  await openTab(page, 'Live TV');
  await page.getByRole('button', { name: 'फ़सल टीवी' }).click();
  await expectOnlyThisAdvances(page, 'tv.m3u8');
  await button(page, 'Back').click();
  await expect.poll(() => sounding(page)).toEqual([]);
});

test('media: on 2G a channel fetches nothing until it is tapped', async ({ newMember }) => {
  const { page } = await newMember();
  const streams = [];
  page.on('request', (request) => request.url().includes('/streams/') && streams.push(request.url()));
  await page.addInitScript(reportTwoG);
  await page.goto('/watch/tv-en');
  await watchPlayback(page);
  await expect(shown(page, 'plays only when you tap it')).toBeVisible();
  await expect(shown(page, '30 MB an hour')).toBeVisible();
  expect(streams).toEqual([]);
  await button(page, 'Play: Harvest TV').click();
  await expectOnlyThisAdvances(page, 'tv.m3u8');
});

test('info: news is in Tamil or else English, and an unopened article reads offline', async ({
  newMember,
}) => {
  const { page, t } = await newMember({ language: 'ta' });
  await page.goto('/info/news');
  await expect(shown(page, 'இந்த மாதம் மண் பரிசோதனை முகாம்')).toBeVisible();
  await page.getByRole('button', { name: 'Dry grain well' }).click();
  await expect(shown(page, t('news.notTranslated'))).toBeVisible();

  await relaunchOffline(page, '/info/news');
  await expect(shown(page, t('common.offline'))).toBeVisible();
  await page.getByRole('button', { name: 'விதை வாங்கிய ரசீதை' }).click();
  await expect(shown(page, 'புகார் செய்ய இவை தேவை')).toBeVisible();
  await button(page, t('media.listen')).click();
  await expect(page.getByRole('status')).toContainText(t('errors.speech/no-voice', { language: 'தமிழ்' }));
});
