import { findLanguage } from '@haatbaat/domain/languages.js';
import { useEffect, useState } from 'react';
import { Text } from '../../components/index.js';
import { loadFont } from '../../i18n/fonts.js';

/** Somebody's words in the font of their language, which need not be the reader's and which the phone may lack. */
export function WrittenText({ language, bold = false, ...props }) {
  const { script } = findLanguage(language);
  const [loaded, setLoaded] = useState();
  useEffect(() => {
    loadFont(script, [bold ? 'bold' : 'regular']).then(
      () => setLoaded(script),
      () => setLoaded(undefined),
    );
  }, [script, bold]);
  return <Text script={loaded} bold={bold} {...props} />;
}
