import { groupBy } from '@haatbaat/domain/groupBy.js';
import { useMemo } from 'react';
import { SectionList } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  NoMatch,
  SavedView,
  Screen,
  screenContent,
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
  const sections = [...groupBy(found, ({ status }) => status)].map(([key, data]) => ({ key, data }));
  const searchable = people.length >= SEARCH_FROM || query !== '';

  function drawPerson({ item: person }) {
    const open = () => navigation.navigate('Member', { uid: person.uid });
    return person.status === 'received' ? (
      <Request person={person} onOpen={open} />
    ) : (
      <PersonRow person={person} onPress={open} />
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
      <SectionList
        sections={sections}
        keyExtractor={({ uid }) => uid}
        renderItem={drawPerson}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="heading">
            {[t(`friends.sections.${section.key}`), !saved.hasMore && section.data.length]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenContent}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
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
