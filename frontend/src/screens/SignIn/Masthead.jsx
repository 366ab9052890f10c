import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Row, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

export function Masthead() {
  const t = useT();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="lg" style={[styles.masthead, { paddingTop: top + space.xl }]}>
      <Logo size={64} />
      <Stack grow gap="none">
        <Text variant="title" color="lime" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="onForestSoft" maxFontSizeMultiplier={1.2}>
          {t('signIn.tagline')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  masthead: {
    padding: space.xl,
    paddingHorizontal: space.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.forest,
  },
});
