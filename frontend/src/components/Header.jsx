import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { IconButton } from './Button.jsx';
import { Text } from './Text.jsx';

const LONG_TITLE = 20;

/** The forest bar. `children` take the title's place; `actions` are IconButtons in `lime`. */
export function Header({ title, onBack, actions, children }) {
  const t = useT();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {onBack && <IconButton icon="arrow-back" color="lime" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.middle, !onBack && styles.first]}>
        {children ?? (
          <Text
            role="heading"
            variant={title.length > LONG_TITLE ? 'heading' : 'price'}
            color="lime"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.forest,
  },
  middle: { flex: 1, minHeight: 54, justifyContent: 'center', padding: space.xs },
  first: { paddingLeft: space.md },
});
