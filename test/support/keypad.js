// Steps on the feature-phone pages that tests, the benchmark and the screenshots share.
import { liteTranslatorFor } from '@haatbaat/backend/lite/texts.js';
import { addresses } from '../../dev/environment.js';
import { button, field } from './app.js';
import { codeSentTo } from './inbox.js';

export const LITE_URL = `${addresses.functionsUrl}/lite/`;
export const KEYPAD_SCREEN = { width: 240, height: 320 };

const ALT = 1;

/** Follows a link by its number key. */
export async function press(page, name) {
  const key = await page.getByRole('link', { name }).getAttribute('accesskey');
  // Playwright's keyboard sends no character while Alt is down, and an access key needs one.
  const chromium = await page.context().newCDPSession(page);
  const stroke = { type: 'keyDown', modifiers: ALT, key, text: key, unmodifiedText: key };
  await Promise.all([page.waitForEvent('load'), chromium.send('Input.dispatchKeyEvent', stroke)]);
}

export async function submit(page, label, typed = {}) {
  for (const [name, value] of Object.entries(typed)) await field(page, name).fill(value);
  await Promise.all([page.waitForEvent('load'), button(page, label).click()]);
}

/** From the page that asks for the number. */
export async function enterNumberAndCode(page, { phone, language }) {
  const t = await liteTranslatorFor(language);
  await submit(page, t('signIn.sendCode'), { [t('common.mobile')]: phone });
  await submit(page, t('signIn.verify'), { [t('signIn.code')]: await codeSentTo(phone) });
}

/** Ends on the first page. */
export async function signInOnKeypad(page, member) {
  await page.goto(`${LITE_URL}?l=${member.language}&d=${member.districtId}`);
  await page.goto(`${LITE_URL}sign-in`);
  await enterNumberAndCode(page, member);
}
