import { loadTranslator } from '@haatbaat/domain/translator.js';
import { askForCode, button, codeSentTo, expect, field, shown, signIn, test } from '../support/e2e.js';
import { unusedPhone } from '../support/members.js';

test('check 1: a fresh install in Tamil leads to Profile setup in Tamil', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page, { phone: unusedPhone(), language: 'ta' });

  await expect(page.getByRole('heading', { name: 'உங்கள் விவரம்' })).toHaveCSS('font-family', /Tamil/);
  await expect(field(page, 'உங்கள் பெயர்')).toBeVisible();
});

test('sign-in: a bad number or a lost link keeps what was typed', async ({ newPhone }) => {
  const page = await newPhone();
  const t = await loadTranslator('en');
  await button(page, 'English').click();
  await field(page, 'Mobile number').fill('5876543210');
  await button(page, 'Send code').click();
  await expect(shown(page, 'starts with 6, 7, 8 or 9')).toBeVisible();

  const typed = `+91 ${unusedPhone()}`;
  await page.route('**/api', (route) => route.abort(), { times: 1 });
  await field(page, 'Mobile number').fill(typed);
  await button(page, 'Send code').click();
  await expect(shown(page, t('errors.network/unreachable'))).toBeVisible();
  await expect(field(page, 'Mobile number')).toHaveValue(typed);

  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
});

test('sign-in: the same code works again after its reply was lost', async ({ newPhone }) => {
  const page = await newPhone();
  const phone = unusedPhone();
  const t = await askForCode(page, { phone, language: 'en' });
  await page.route('**/api', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, '6-digit code').fill(await codeSentTo(phone));
  await expect(shown(page, t('errors.network/unreachable'))).toBeVisible();

  await button(page, t('signIn.verify')).click();
  await expect(field(page, '6-digit code')).toBeHidden();
});

test('sign-in: five wrong codes lock the number, though the phone is a day ahead', async ({ newPhone }) => {
  const page = await newPhone();
  const phone = unusedPhone();
  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await askForCode(page, { phone, language: 'en' });
  const code = await codeSentTo(phone);

  async function guess(offset) {
    const answered = page.waitForResponse((response) =>
      response.request().postData()?.includes('verifyCode'),
    );
    await field(page, '6-digit code').fill(String((Number(code) + offset) % 1e6).padStart(6, '0'));
    await answered;
  }
  for (const offset of [1, 2, 3, 4]) {
    await guess(offset);
    await expect(shown(page, 'Code incorrect')).toBeVisible();
  }
  for (const offset of [5, 0]) {
    await guess(offset);
    await expect(shown(page, /locked for 1[45] min/)).toBeVisible();
  }
});
