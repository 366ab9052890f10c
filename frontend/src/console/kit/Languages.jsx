import { LANGUAGES } from '@haatbaat/domain/languages.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Pill, Stack } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Input } from './Controls.jsx';
import { LANGUAGE_OPTIONS } from './options.js';
import { Tabs } from './Tabs.jsx';

/** Whether a language lacks one of these `{ en, hi, … }` texts that another language has. */
const lacks = (texts, code) => texts.some((text = {}) => !text[code] && Object.values(text).some(Boolean));

const missingIn = (texts) => LANGUAGES.filter(({ code }) => lacks(texts, code));

export function missingLanguagesText(t, texts) {
  const names = missingIn(texts).map(({ name }) => name);
  return names.length > 0 ? t('console.missingIn', { languages: names.join(', ') }) : null;
}

export function LanguageMarks({ texts }) {
  const t = useT();
  const words = missingLanguagesText(t, texts);
  const share = `${LANGUAGES.length - missingIn(texts).length}/${LANGUAGES.length}`;
  return (
    <span role="img" aria-label={words ?? share} title={words} style={{ display: 'flex' }}>
      <Pill
        tone={words ? 'warn' : 'good'}
        icon={words ? 'alert-circle-outline' : 'checkmark'}
        label={share}
      />
    </span>
  );
}

/** The form's texts that have one value a language, as `{ name, label, rows? }`, a language at a time. */
export function LanguageFields({ form, fields, autoFocus = true }) {
  const t = useT();
  const texts = fields.map(({ name }) => form.values[name]);
  const [language, setLanguage] = useState(
    LANGUAGE_OPTIONS.find(({ value }) => texts[0]?.[value])?.value ?? 'en',
  );

  function markOf(code) {
    if (fields.some(({ name }) => form.field(`${name}.${code}`).error))
      return ['close-circle', 'danger', 'faulty'];
    const complete = texts.some((text) => text?.[code]) && !lacks(texts, code);
    return complete ? ['checkmark-circle', 'good', 'written'] : ['ellipse-outline', 'warn', 'missing'];
  }
  const tabs = LANGUAGE_OPTIONS.map((option) => {
    const [icon, tone, state] = markOf(option.value);
    const spokenLabel = `${option.label}, ${t(`console.texts.${state}`)}`;
    return { ...option, spokenLabel, mark: <Icon name={icon} size={14} color={tone} /> };
  });
  const languageName = tabs.find(({ value }) => value === language).label;

  return (
    <Stack gap="none" style={styles.frame}>
      <Tabs options={tabs} value={language} onChange={setLanguage} />
      <Stack style={styles.fields}>
        {fields.map(({ name, label, rows }, index) => (
          <Input
            key={`${name}.${language}`}
            lang={language}
            autoFocus={autoFocus && index === 0}
            label={`${label} (${languageName})`}
            rows={rows}
            placeholder={form.values[name]?.en}
            {...form.field(`${name}.${language}`)}
            error={form.field(`${name}.${language}`).error ?? form.field(name).error}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.rule, borderRadius: radius.chip },
  fields: { padding: space.md },
});
