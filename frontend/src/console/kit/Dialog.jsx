import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../components/index.js';
import { colors, radius, shadows, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { IconAction } from './Action.jsx';

/** A window over the page. It keeps the focus inside, and Escape closes it. */
export function Dialog({ title, width = 500, notice, buttons, onClose, children }) {
  const t = useT();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View style={[styles.dialog, { width }]}>
          <Row spread style={styles.head}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconAction icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
          <Stack gap="sm" style={styles.foot}>
            {notice}
            <Row wrap style={styles.buttons}>
              {buttons}
            </Row>
          </Stack>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  head: { padding: space.md, paddingLeft: space.xl, borderBottomWidth: 1, borderBottomColor: colors.rule },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.lg },
  foot: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  buttons: { justifyContent: 'flex-end' },
});
