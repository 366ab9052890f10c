import { memo, useCallback, useDeferredValue } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { screenContent } from './Screen.jsx';

const Item = memo(function Item({ draw, item, index }) {
  return draw({ item, index });
});

// With `gap`, some offsets would lie in no row. FlatList then loses its place and draws every row from the first.
const Separator = () => <View style={styles.separator} />;

/**
 * A FlatList for slow phones. Scrolling draws only the rows that come into view, a few at a time, and a
 * change redraws the rows behind taps and typing. So for a moment a row's handlers can be a render old.
 * `flush` rows have no gutter, and nothing between them.
 */
export function List({
  data,
  renderItem,
  ListEmptyComponent,
  ListFooterComponent,
  flush,
  contentStyle,
  ...props
}) {
  const { draw, ...shown } = useDeferredValue({
    draw: renderItem,
    data,
    ListEmptyComponent,
    ListFooterComponent,
  });
  const drawItem = useCallback(({ item, index }) => <Item draw={draw} item={item} index={index} />, [draw]);
  return (
    <FlatList
      renderItem={drawItem}
      contentContainerStyle={[!flush && styles.content, contentStyle]}
      ItemSeparatorComponent={flush ? null : Separator}
      ListHeaderComponentStyle={flush ? null : styles.header}
      ListFooterComponentStyle={flush ? null : styles.footer}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      {...shown}
      {...props}
    />
  );
}

const { gap, ...content } = screenContent;

const styles = StyleSheet.create({
  content,
  separator: { height: gap },
  header: { paddingBottom: gap },
  footer: { paddingTop: gap },
});
