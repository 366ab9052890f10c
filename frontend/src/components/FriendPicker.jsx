import { useNavigation } from '@react-navigation/native';
import { useFriends } from '../hooks/useFriends.js';
import { useFriendSearch } from '../hooks/useFriendSearch.js';
import { useSteady } from '../hooks/useLatest.js';
import { useT } from '../i18n/language.js';
import { EmptyState, NoMatch } from './EmptyState.jsx';
import { Stack } from './Layout.jsx';
import { CheckRow } from './LinkRow.jsx';
import { List } from './List.jsx';
import { MoreButton } from './MoreButton.jsx';
import { PersonRow } from './PersonRow.jsx';
import { SavedView } from './SavedView.jsx';
import { SearchBox } from './TextField.jsx';

function Nobody({ searching, hasFriends }) {
  const t = useT();
  const navigation = useNavigation();
  if (searching) return <NoMatch />;
  return (
    <EmptyState
      icon="people-outline"
      title={t(hasFriends ? 'friends.noneLeft' : 'friends.none')}
      hint={t('friends.noneHint')}
      action={{
        label: t('friends.add'),
        icon: 'person-add-outline',
        kind: 'secondary',
        onPress: () => navigation.navigate('AddFriend'),
      }}
    />
  );
}

/**
 * A searchable list of friends that fills its parent and scrolls by itself, under `header`.
 * For one friend pass `onPick(friend)`; for several, `value` (user ids) and `onChange(uids)`.
 */
export function FriendPicker({ onPick, value, onChange, exclude = [], header }) {
  const t = useT();
  const saved = useFriends();
  const { query, setQuery, found, more, onEndReached } = useFriendSearch(saved, saved.friends);
  const [excluded, picked] = [new Set(exclude), new Set(value)];
  const toggle = useSteady((uid) =>
    onChange(picked.has(uid) ? value.filter((other) => other !== uid) : [...value, uid]),
  );

  function drawFriend({ item: friend }) {
    if (onPick) return <PersonRow person={friend} onPress={() => onPick(friend)} />;
    return (
      <PersonRow
        as={CheckRow}
        checked={picked.has(friend.uid)}
        person={friend}
        onPress={() => toggle(friend.uid)}
      />
    );
  }

  return (
    <List
      data={found.filter(({ uid }) => !excluded.has(uid))}
      keyExtractor={({ uid }) => uid}
      renderItem={drawFriend}
      ListHeaderComponent={
        <Stack>
          {header}
          {saved.friends.length > 0 && (
            <SearchBox label={t('friends.search')} value={query} onChange={setQuery} />
          )}
        </Stack>
      }
      onEndReached={onEndReached}
      ListFooterComponent={saved.hasMore ? <MoreButton paged={more} /> : null}
      ListEmptyComponent={
        <SavedView saved={saved}>
          {() =>
            !more.loadingMore && <Nobody searching={query !== ''} hasFriends={saved.friends.length > 0} />
          }
        </SavedView>
      }
    />
  );
}
