import { LANGUAGES } from '@haatbaat/domain/languages.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme.js';
import { loadFont } from '../i18n/fonts.js';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

/** Each language under its own name, in its own script. */
export function LanguageChoices({ value, onChange }) {
  // The names show at once in the phone's fonts, and in ours when those have loaded.
  const [fontsLoaded, setFontsLoaded] = useState(false);
  useEffect(() => {
    Promise.all(LANGUAGES.map(({ script }) => loadFont(script, ['bold']))).then(
      () => setFontsLoaded(true),
      () => {},
    );
  }, []);

  return (
    <Row wrap gap="md" align="stretch">
      {LANGUAGES.map(({ code, name, script }) => (
        <Card
          key={code}
          label={name}
          accessibilityLanguage={code}
          onPress={() => onChange(code)}
          style={[styles.choice, code === value && styles.chosen]}
        >
          <Text variant="price" script={fontsLoaded ? script : 'Latin'} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          {code === value && <Icon name="checkmark-circle" color="green" />}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 84,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.green, backgroundColor: colors.wash },
});
