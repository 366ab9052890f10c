/* global require */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { showLanguage } from '../i18n/language.js';

// Kept apart from the app's choice, which belongs to whoever is signed in there.
const SAVED_AS = 'console-language';

const texts = require.context('../../../domain/locales', true, /\/console\.json$/, 'lazy');

async function show(code) {
  await showLanguage(code, async (language) => ({ console: await texts(`./${language}/console.json`) }));
  document.documentElement.lang = code;
}

export const restoreLanguage = async () => show((await AsyncStorage.getItem(SAVED_AS)) ?? 'en');

export async function changeLanguage(code) {
  await show(code);
  await AsyncStorage.setItem(SAVED_AS, code);
}
