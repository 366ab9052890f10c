import { useEffect, useState } from 'react';
import { searchPeople } from '../services/friends/people.js';
import { useOnline } from './useNetwork.js';
import { usePeopleSearch } from './usePeopleSearch.js';
import { useSession } from './useSession.js';
import { useSettled } from './useSettled.js';

/**
 * usePeopleSearch for `people` drawn from a useFriends result. While the phone lacks some friends it also
 * asks the server. `more` is for a MoreButton, and `onEndReached` for the list.
 */
export function useFriendSearch({ hasMore, refresh, refreshing, error }, people) {
  const session = useSession();
  const online = useOnline();
  const search = usePeopleSearch(people);
  const [answer, setAnswer] = useState({});
  const text = hasMore && online ? search.query.trim() : '';
  const sought = useSettled(text);

  useEffect(() => {
    if (!sought) return undefined;
    let isWanted = true;
    const settle = (failure) => isWanted && setAnswer({ text: sought, failure });
    searchPeople(session, sought).then(() => settle(), settle);
    return () => void (isWanted = false);
  }, [session, sought]);

  const isAnswered = answer.text === text;
  return {
    ...search,
    more: {
      loadMore: refresh,
      loadingMore: (hasMore && refreshing) || (text !== '' && !isAnswered),
      moreError: error ?? (isAnswered ? answer.failure : null),
    },
    onEndReached: () => hasMore && !error && !search.query && refresh(),
  };
}
