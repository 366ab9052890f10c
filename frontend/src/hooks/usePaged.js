import { useMemo, useState } from 'react';
import { useSaved } from './useSaved.js';
import { useSession } from './useSession.js';

const NO_PAGES = { pages: [] };

/**
 * useSaved for a route that takes `after` and gives `{ items, next, members? }`. The first page is
 * saved for offline. Later ones are held while the screen is open, and dropped if the first page
 * comes to end elsewhere, so the list has no gap. Draw the result with PagedList.
 */
export function usePaged(resource) {
  const session = useSession();
  const saved = useSaved(resource);
  const [fetched, setFetched] = useState(NO_PAGES);

  const start = JSON.stringify([resource?.key, saved.data?.next]);
  const {
    pages: later,
    loadingMore = false,
    moreError = null,
  } = fetched.start === start ? fetched : NO_PAGES;
  const { items, members, next } = useMemo(() => {
    const pages = saved.data ? [saved.data, ...later] : [];
    const byId = new Map();
    for (const item of pages.flatMap((page) => page.items)) if (!byId.has(item.id)) byId.set(item.id, item);
    return {
      items: [...byId.values()],
      members: Object.assign({}, ...pages.map((page) => page.members)),
      next: pages.at(-1)?.next,
    };
  }, [saved.data, later]);

  async function loadMore() {
    if (!next || loadingMore) return;
    setFetched({ start, pages: later, loadingMore: true });
    const finish = (added, error) =>
      setFetched((current) =>
        current.start === start ? { start, pages: [...current.pages, ...added], moreError: error } : current,
      );
    await session.call(resource.route, { ...resource.input, after: next }, { repeatable: true }).then(
      (page) => finish([page]),
      (error) => finish([], error),
    );
  }

  /** Applies a local change, such as a deletion, to the items of every page. */
  function changeItems(change) {
    const changePage = (page) => ({ ...page, items: change(page.items) });
    setFetched((current) => ({ ...current, pages: current.pages.map(changePage) }));
    return session.cache.update(resource.key, changePage);
  }

  return { ...saved, items, members, hasMore: Boolean(next), loadingMore, moreError, loadMore, changeItems };
}
