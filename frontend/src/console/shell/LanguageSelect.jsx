import { UNREACHABLE } from '@haatbaat/domain/errors.js';
import { useT } from '../../i18n/language.js';
import { toastError } from '../../stores/feedback.js';
import { Select } from '../kit/index.js';
import { LANGUAGE_OPTIONS } from '../kit/options.js';
import { changeLanguage } from '../language.js';

export function LanguageSelect({ grow }) {
  const t = useT();
  return (
    <Select
      hideLabel
      grow={grow}
      label={t('console.language')}
      options={LANGUAGE_OPTIONS}
      value={t.language}
      onChange={(code) => changeLanguage(code).catch(() => toastError({ code: UNREACHABLE }))}
    />
  );
}
