import { fileURLToPath } from 'node:url';
import { cropName } from '@haatbaat/domain/crops/index.js';
import {
  button,
  expect,
  field,
  received,
  relaunchOffline,
  select,
  shown,
  signIn,
  test,
} from '../support/e2e.js';
import { unusedPhone } from '../support/members.js';

const LARGE_PICTURE = fileURLToPath(new URL('../../frontend/assets/icon.png', import.meta.url));

test('profile: one that is made offline, with a photo, survives restarts and arrives', async ({
  newPhone,
  backend,
}) => {
  const page = await newPhone();
  const phone = unusedPhone();
  const t = await signIn(page, { phone, language: 'hi' });
  const uid = (await backend.db.doc(`phoneNumbers/${phone}`).get()).get('uid');
  const stored = async () => (await backend.db.doc(`profiles/${uid}`).get()).data();

  await button(page, t('profile.start')).click();
  await expect(shown(page, t('errors.field/required'))).toHaveCount(2);

  await field(page, t('profile.name')).fill('श्री');
  await field(page, t('common.village')).fill(' सांवेर ');
  await select(page, t('common.state'), 'मध्य प्रदेश');
  await select(page, t('common.district'), 'इंदौर');
  await button(page, t('common.addPhoto')).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('common.gallery')).click();
  await (await chooser).setFiles(LARGE_PICTURE);
  await expect(button(page, t('profile.changePhoto'))).toBeVisible();
  await expect.poll(() => received('registrations')).toContainEqual({ userId: uid, registered: true });

  await relaunchOffline(page);
  await expect(field(page, t('profile.name'))).toHaveValue('श्री');
  for (const crop of ['soyabean', 'wheat'])
    await page.getByRole('checkbox', { name: cropName(t, crop), exact: true }).click();
  await button(page, t('profile.start')).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.market') })).toBeVisible();

  await relaunchOffline(page);
  await expect(page.getByRole('tab', { name: t('common.tabs.market') })).toBeVisible();
  expect(await stored()).toBeUndefined();

  await page.context().setOffline(false);
  await expect.poll(stored).toMatchObject({
    name: 'श्री',
    village: 'सांवेर',
    districtId: '410',
    crops: ['soyabean', 'wheat'],
    language: 'hi',
    photoUrl: expect.stringMatching(/\.jpg$/),
  });
  const widthOf = async (url) => (await createImageBitmap(await (await fetch(url)).blob())).width;
  expect(await page.evaluate(widthOf, (await stored()).photoUrl)).toBe(320);
});

test('launch: a second tab says why it waits, and opens when the first closes', async ({ newPhone }) => {
  const first = await newPhone();
  await expect(button(first, 'English')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(shown(second, 'open in another tab')).toBeVisible();
  await first.close();
  await expect(button(second, 'English')).toBeVisible();
});
