// Steps in the app that tests, the benchmark and the screenshots share.
import { findLanguage } from '@haatbaat/domain/languages.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';
import { codeSentTo } from './inbox.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Screens that are covered stay in the page, so look only at what shows. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

/** From the language screen to the code screen. */
export async function askForCode(page, { phone, language }) {
  const t = await loadTranslator(language);
  await button(page, findLanguage(language).name).click();
  await field(page, t('common.mobile')).fill(phone);
  await button(page, t('signIn.sendCode')).click();
  await field(page, t('signIn.code')).waitFor();
  return t;
}

export async function signIn(page, member) {
  const t = await askForCode(page, member);
  await field(page, t('signIn.code')).fill(await codeSentTo(member.phone));
  await field(page, t('signIn.code')).waitFor({ state: 'detached' });
  return t;
}

/** Picks from a SelectField by searching for the option. */
export async function select(page, label, option) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').last().getByRole('searchbox').fill(option);
  await page.getByRole('radio', { name: option, exact: true }).last().click();
}

const holdsEveryFile = async () => {
  const files = performance
    .getEntriesByType('resource')
    .filter(({ name }) => /^\/(_expo|assets)\//.test(new URL(name).pathname));
  const kept = await Promise.all(files.map(({ name }) => caches.match(name, { ignoreVary: true })));
  return Boolean(navigator.serviceWorker.controller) && kept.every(Boolean);
};

/** Closes the app and opens it again in airplane mode. */
export async function relaunchOffline(page, path) {
  while (!(await page.evaluate(holdsEveryFile))) await page.waitForTimeout(100);
  await page.evaluate(() => window.whenIdle?.());
  await page.context().setOffline(true);
  await (path ? page.goto(path) : page.reload());
}
