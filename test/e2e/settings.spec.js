import { notifyMember } from '@haatbaat/backend/services/notices/notify.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';
import { button, expect, field, received, shown, signIn, test } from '../support/e2e.js';
import { codeSentTo } from '../support/inbox.js';

test('account: notices, language, notification kinds, storage and sign-out', async ({
  newMember,
  backend,
}) => {
  const member = await newMember();
  const { page, uid } = member;
  const stored = async (collection) => (await backend.db.doc(`${collection}/${uid}`).get()).data();

  await notifyMember(backend, uid, {
    id: 'one',
    kind: 'orders',
    text: 'account.terms.buying',
    link: '/terms',
  });
  await page.reload();
  await button(page, 'Notifications, 1').click();
  await page.getByRole('button', { name: /^Buying/ }).click();
  await expect(page.getByRole('heading', { name: 'Terms' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();

  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Data saver' }).click();
  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Price alerts' }).click();
  await expect.poll(() => stored('preferences')).toMatchObject({ mutedKinds: ['alerts'] });
  await button(page, 'Back').click();

  await page.getByRole('button', { name: /^Storage used, [1-9]/ }).click();
  await button(page, 'Clear').click();
  await expect(button(page, 'Storage used, 0 KB')).toBeVisible();

  await page.getByRole('button', { name: /^Other phones/ }).click();
  await button(page, 'Send code').click();
  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(await codeSentTo(member.phone));
  await expect(shown(page, 'Your other phones are signed out')).toBeVisible();
  expect(await stored('accounts')).toHaveProperty('signInsFromSec');

  const t = await loadTranslator('kn');
  await button(page, 'Language, English').click();
  await button(page, 'ಕನ್ನಡ').click();
  await expect(page.getByRole('heading', { name: t('account.settings') })).toBeVisible();
  await expect.poll(() => stored('profiles')).toMatchObject({ language: 'kn' });
  await page.reload();
  await expect(page.getByRole('switch', { name: t('account.dataSaver') })).toBeChecked();

  // A draft is readable data too, and must not outlive the sign-out.
  await button(page, t('profile.editTitle')).click();
  await field(page, t('profile.name')).fill('Half typed');
  await button(page, t('common.back')).click();
  await button(page, t('common.signOut')).click();
  await button(page.getByRole('dialog'), t('common.signOut')).click();
  await expect.poll(() => received('registrations')).toContainEqual({ userId: uid, registered: false });

  await button(page, t('signIn.chooseLanguage')).click();
  await signIn(page, member);
  await button(page, 'Settings').click();
  await button(page, 'Edit profile').click();
  await expect(field(page, 'Your name')).toHaveValue(member.name);

  await page.context().setOffline(true);
  await field(page, 'Your name').fill('Asha Pawar');
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'not been sent yet')).toBeVisible();
});
