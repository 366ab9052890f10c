import { groupBy } from '@haatbaat/domain/groupBy.js';
import { useMemo } from 'react';
import {
  Button,
  Card,
  EmptyState,
  List,
  NoMatch,
  SavedView,
  Screen,
  SearchBox,
  Stack,
  Text,
  UpdatedLabel,
  usePullToRefresh,
} from '../../components/index.js';
import { MoreButton } from '../../components/MoreButton.jsx';
import { PersonRow } from '../../components/PersonRow.jsx';
import { useFriends } from '../../hooks/useFriends.js';
import { useFriendSearch } from '../../hooks/useFriendSearch.js';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useT } from '../../i18n/language.js';
import { AnswerButtons } from './AnswerButtons.jsx';
import { InviteRow } from './InviteRow.jsx';

const SEARCH_FROM = 6;

function Request({ person, onOpen }) {
  return (
    <Card>
      <PersonRow person={person} onPress={onOpen} />
      <AnswerButtons friendship={useFriendship(person)} />
    </Card>
  );
}

export function FriendsScreen({ navigation }) {
  const t = useT();
  const saved = useFriends();
  const { received, friends, sent, blocked } = saved;
  const people = useMemo(
    () => [...received, ...friends, ...sent, ...blocked],
    [received, friends, sent, blocked],
  );
  const { query, setQuery, found, more, onEndReached } = useFriendSearch(saved, people);
  const sections = groupBy(found, ({ status }) => status);
  const searchable = people.length >= SEARCH_FROM || query !== '';

  function drawPerson({ item: person }) {
    const open = () => navigation.navigate('Member', { uid: person.uid });
    const section = sections.get(person.status);
    return (
      <Stack>
        {person === section[0] && (
          <Text role="heading" variant="heading">
            {[t(`friends.sections.${person.status}`), !saved.hasMore && section.length]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
        {person.status === 'received' ? (
          <Request person={person} onOpen={open} />
        ) : (
          <PersonRow person={person} onPress={open} />
        )}
      </Stack>
    );
  }
  const nobody = query ? (
    <NoMatch />
  ) : (
    <>
      <EmptyState icon="people-outline" title={t('friends.none')} hint={t('friends.noneHint')} />
      <InviteRow />
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={
        <Button icon="person-add" label={t('friends.add')} onPress={() => navigation.navigate('AddFriend')} />
      }
    >
      <List
        data={found}
        keyExtractor={({ uid }) => uid}
        renderItem={drawPerson}
        refreshControl={usePullToRefresh(saved.refresh)}
        ListHeaderComponent={
          searchable || saved.error ? (
            <Stack>
              {searchable && <SearchBox label={t('friends.search')} value={query} onChange={setQuery} />}
              <UpdatedLabel onlyIfStale saved={saved} />
            </Stack>
          ) : null
        }
        onEndReached={onEndReached}
        ListFooterComponent={saved.hasMore ? <MoreButton paged={more} /> : null}
        ListEmptyComponent={<SavedView saved={saved}>{() => !more.loadingMore && nobody}</SavedView>}
      />
    </Screen>
  );
}
