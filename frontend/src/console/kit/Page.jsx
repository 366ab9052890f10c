import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { IconAction } from './Action.jsx';

/**
 * A page's title and actions, over a list that scrolls by itself or, with `scroll`, over anything.
 * `inside` is the `{ title, onBack }` of one item that has taken the whole page.
 */
export function Page({ name, inside, actions, pane, scroll, children }) {
  const t = useT();
  return (
    <>
      <Row spread wrap style={styles.head}>
        <Row gap="xs">
          {inside && <IconAction icon="arrow-back" label={t('common.back')} onPress={inside.onBack} />}
          <Text role="heading" variant="price">
            {inside?.title ?? t(`console.pages.${name}`)}
          </Text>
        </Row>
        <Row wrap style={styles.shrink}>
          {actions}
        </Row>
      </Row>
      {scroll ? (
        <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
      ) : (
        <Row grow align="stretch" style={styles.body}>
          <Stack grow>{children}</Stack>
          {pane}
        </Row>
      )}
    </>
  );
}

/** A white surface. `padded` is for anything but a table. */
export function Panel({ grow, padded, style, ...props }) {
  return <View style={[styles.panel, grow && styles.grow, padded && styles.padded, style]} {...props} />;
}

/** One row of a list in full, beside the list. */
export function Pane({ title, badge, footer, onClose, children }) {
  const t = useT();
  return (
    <Panel role="region" aria-label={title} style={styles.pane}>
      <Row style={styles.paneHead}>
        <Row grow wrap>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {badge}
        </Row>
        <IconAction icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={styles.padded}>
        {children}
      </ScrollView>
      {footer ? (
        <Row wrap style={styles.paneFoot}>
          {footer}
        </Row>
      ) : null}
    </Panel>
  );
}

export function Section({ title, hint, action, children }) {
  return (
    <Stack gap="sm">
      <Row spread>
        <Stack grow gap="none">
          <Text bold role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

/** Fields side by side, in equal shares. */
export function Fields({ align = 'flex-start', children }) {
  return (
    <Row gap="md" align={align}>
      {Children.map(children, (field) => field && <View style={styles.grow}>{field}</View>)}
    </Row>
  );
}

export function Fact({ label, value, bold }) {
  return (
    <Row spread gap="lg" align="flex-start">
      <Text variant="caption" bold={bold} color={bold ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant="caption" bold={bold} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 64, paddingHorizontal: space.xl, paddingVertical: space.md },
  body: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.lg },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  padded: { gap: space.lg, padding: space.lg },
  pane: { width: 400 },
  paneHead: {
    minHeight: 52,
    paddingLeft: space.lg,
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  paneFoot: { padding: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
  value: { textAlign: 'right' },
});
