import { memo, useCallback, useDeferredValue } from 'react';
import { FlatList } from 'react-native';
import { screenContent } from './Screen.jsx';

const Item = memo(function Item({ draw, item, index }) {
  return draw({ item, index });
});

/**
 * A FlatList for slow phones. Scrolling draws only the rows that come into view, a few at a time, and a
 * change redraws the rows behind taps and typing. So for a moment a row's handlers can be a render old.
 */
export function List({ data, renderItem, ListEmptyComponent, ListFooterComponent, ...props }) {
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
      contentContainerStyle={screenContent}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={7}
      {...shown}
      {...props}
    />
  );
}
