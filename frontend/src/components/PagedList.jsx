import { Stack } from './Layout.jsx';
import { List } from './List.jsx';
import { MoreButton } from './MoreButton.jsx';
import { SavedView, UpdatedLabel } from './SavedView.jsx';
import { usePullToRefresh } from './Screen.jsx';

/** A usePaged result as a list with all its states. `items` may stand in for its own, to add unsent ones. */
export function PagedList({ paged, items = paged.items, renderItem, header, empty, ...props }) {
  const stale = paged.error && paged.savedAt;
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={5}
      maxToRenderPerBatch={1}
      refreshControl={usePullToRefresh(paged.refresh)}
      onEndReached={() => paged.moreError || paged.error || paged.loadMore()}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        header || stale ? (
          <Stack>
            {header}
            <UpdatedLabel onlyIfStale saved={paged} />
          </Stack>
        ) : null
      }
      ListEmptyComponent={<SavedView saved={paged}>{() => (paged.hasMore ? null : empty)}</SavedView>}
      ListFooterComponent={paged.hasMore ? <MoreButton paged={paged} /> : null}
      {...props}
    />
  );
}
