import { I18n } from 'i18n-js';
import { findLanguage } from './languages.js';
import english from './locales/en/index.js';
import { remember } from './remember.js';

/** Each area's file may hold `errors`. They are pooled, so that a code alone finds its wording. */
const poolErrors = (areas) => ({
  ...areas,
  errors: Object.assign({}, ...Object.values(areas).map((area) => area.errors)),
});

// One pass, so that a name which looks like a placeholder stays as it was typed.
const fillIn = (_, text, values) => text.replace(/{{(\w+)}}/g, (_match, name) => values[name] ?? '');

/** `t('area.key', values)` over `{ <language>: { <area>: texts } }`. A missing text shows English. */
export function createTranslator(language, areasByLanguage) {
  const texts = Object.entries(areasByLanguage).map(([code, areas]) => [code, poolErrors(areas)]);
  const i18n = new I18n(Object.fromEntries(texts), { locale: language, enableFallback: true });
  i18n.interpolate = fillIn;

  const t = (key, values) => i18n.t(key, values);
  t.language = language;
  t.has = (key) => i18n.get(key) != null;
  /** Words an AppError or a form's fault. */
  t.error = ({ code, values }) => t(`errors.${t.has(`errors.${code}`) ? code : 'server/failed'}`, values);
  return t;
}

export const englishTranslator = createTranslator('en', { en: english });

/** `loadMore(code)` adds areas that phones do not carry, such as the console's. */
export async function loadTranslator(language, loadMore = async () => ({})) {
  const own = language === 'en' ? english : (await findLanguage(language).load()).default;
  return createTranslator(language, {
    en: { ...english, ...(await loadMore('en')) },
    [language]: { ...own, ...(await loadMore(language)) },
  });
}

const loadOnce = remember(loadTranslator);

/** For the server, which words notices in each member's own language. */
export const translatorFor = (language) => loadOnce(findLanguage(language)?.code ?? 'en');
