import { directId, isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { placeOf } from '@haatbaat/domain/friends/place.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Avatar,
  Button,
  CheckRow,
  EmptyState,
  ErrorNotice,
  List,
  SavedView,
  Screen,
  SearchBox,
  Stack,
} from '../../components/index.js';
import { MoreButton } from '../../components/MoreButton.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useFriends } from '../../hooks/useFriends.js';
import { useFriendSearch } from '../../hooks/useFriendSearch.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { useChatState } from './useChat.js';
import { useChatList } from './useChatList.js';

/** Groups and friends, those written to most lately first. */
function useDestinations({ friends, hasMore, statusOf }) {
  const t = useT();
  const { uid } = useSession();
  const { chats } = useChatList();
  const known = useChatState(({ people }) => people);
  return useMemo(() => {
    const times = new Map(chats.map(({ id, at }) => [id, at]));
    const groups = chats
      .filter(({ id, left }) => !isDirect(id) && !left)
      .map(({ id, head }) => ({
        ...head,
        id,
        village: '',
        icon: 'people',
        hint: t('chat.memberCount', { count: head.memberCount ?? 1 }),
      }));
    // Until every friend is on the phone, the people in the member's chats stand in for the rest.
    const unlisted = (hasMore ? chats : [])
      .map(({ id }) => isDirect(id) && known[peerOf(id, uid)])
      .filter((peer) => peer?.name && !statusOf(peer.uid));
    const people = [...friends, ...unlisted].map((friend) => ({
      ...friend,
      id: directId(uid, friend.uid),
      hint: placeOf(t, friend),
    }));
    return [...groups, ...people].sort((a, b) => (times.get(b.id) ?? 0) - (times.get(a.id) ?? 0));
  }, [t, uid, chats, known, friends, hasMore, statusOf]);
}

/** Picks chats, awaits `onSend(conversationId)` for each, and goes back. */
export function ChatPicker({ header, onSend }) {
  const t = useT();
  const navigation = useNavigation();
  const online = useOnline();
  const saved = useFriends();
  const { query, setQuery, found, more, onEndReached } = useFriendSearch(saved, useDestinations(saved));
  const [picked, setPicked] = useState([]);
  const toggle = (id) =>
    setPicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  const sending = useAction(async () => {
    for (const id of picked) {
      await onSend(id);
      // A second try after a failure must not send these again.
      toggle(id);
    }
    navigation.goBack();
    toast(t(online ? 'chat.onItsWay' : 'common.savedForLater'));
  });

  function drawDestination({ item: { id, name, photoUrl, icon, hint } }) {
    const checked = picked.includes(id);
    return (
      <CheckRow
        checked={checked}
        picture={<Avatar name={name} photoUrl={photoUrl} icon={icon} />}
        title={name}
        hint={hint}
        onPress={() => toggle(id)}
      />
    );
  }
  const addFriend = {
    label: t('friends.add'),
    icon: 'person-add-outline',
    kind: 'secondary',
    onPress: () => navigation.navigate('AddFriend'),
  };

  return (
    <Screen
      scroll={false}
      footer={
        <>
          <ErrorNotice error={sending.error} />
          <Button
            icon="send"
            label={t('common.send')}
            disabled={picked.length === 0}
            busy={sending.busy}
            onPress={sending.run}
          />
        </>
      }
    >
      <List
        data={found}
        renderItem={drawDestination}
        ListHeaderComponent={
          <Stack>
            {header}
            <SearchBox value={query} onChange={setQuery} />
          </Stack>
        }
        onEndReached={onEndReached}
        ListFooterComponent={saved.hasMore ? <MoreButton paged={more} /> : null}
        ListEmptyComponent={
          <SavedView saved={saved}>
            {() =>
              !more.loadingMore && (
                <EmptyState
                  icon="people-outline"
                  title={t(query ? 'common.noMatch' : 'friends.none')}
                  action={addFriend}
                />
              )
            }
          </SavedView>
        }
      />
    </Screen>
  );
}
