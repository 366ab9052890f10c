import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_APP_WIDTH, MAX_BAR_SCALE, radius, space } from '../constants/theme.js';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen.js';
import { useT } from '../i18n/language.js';
import { IconButton } from './Button.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

function Panel({ tall, children }) {
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar.
  const paddingBottom = useKeyboardOpen() ? 0 : bottom;
  return <View style={[styles.sheet, tall && styles.tall, { paddingBottom }]}>{children}</View>;
}

/** A bottom sheet. A `tall` one keeps its height and leaves scrolling to its child, a list. */
export function Sheet({ visible, title, onClose, onDismiss, tall, children }) {
  const t = useT();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
        <Panel tall={tall}>
          <Row spread style={styles.top}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_BAR_SCALE}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: '88%' },
  top: { padding: space.sm, paddingLeft: space.lg },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
