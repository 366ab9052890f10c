import { rejectAs, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { englishTranslator, loadTranslator } from '@haatbaat/domain/translator.js';
import { create } from 'zustand';
import { useDevice } from '../stores/device.js';
import { loadFont } from './fonts.js';

const useLanguage = create(() => ({ t: englishTranslator, script: 'Latin' }));

/** `t('area.key', values)`, with `t.language`, `t.has(key)` and `t.error(error)`. */
export const useT = () => useLanguage((state) => state.t);
export const useScript = () => useLanguage((state) => state.script);
export const currentTranslator = () => useLanguage.getState().t;

/** Loads one language's texts and font, then redraws everything in it. */
export async function showLanguage(code, loadMore) {
  const { script } = findLanguage(code);
  const [t] = await Promise.all([loadTranslator(code, loadMore), loadFont(script)]);
  useLanguage.setState({ t, script });
}

export async function chooseLanguage(language) {
  await showLanguage(language).catch(rejectAs(UNREACHABLE));
  useDevice.setState({ language });
}
