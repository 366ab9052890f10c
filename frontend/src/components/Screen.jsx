import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors, MAX_BAR_SCALE, space } from '../constants/theme.js';
import { useAction } from '../hooks/useAction.js';
import { MaxTextScale } from './Text.jsx';

/** The gutter and the gap between cards, for a list that scrolls by itself. */
export const screenContent = { flexGrow: 1, gap: space.md, padding: space.lg };

/** Pull to refresh. Its spinner shows only for a pull, not for a refresh behind the scenes. */
export function usePullToRefresh(onRefresh) {
  const pull = useAction(onRefresh);
  return onRefresh && <RefreshControl refreshing={pull.busy} onRefresh={pull.run} colors={[colors.green]} />;
}

/**
 * A screen's body, with its main action in `footer`.
 * Pass `scroll={false}` when the child is a list.
 */
export function Screen({ children, footer, scroll = true, onRefresh, style }) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <View style={[styles.screen, style]}>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={screenContent}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <MaxTextScale value={MAX_BAR_SCALE}>{footer}</MaxTextScale>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.card,
  },
});
