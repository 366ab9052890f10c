import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFriends } from '../../hooks/useFriends.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { countUnreadChats } from '../../services/chat/chatList.js';
import { blankConversation } from '../../services/chat/conversations.js';
import { chatOf } from '../../services/chat/index.js';
import { ownPeople } from '../../services/friends/people.js';

export const useChat = () => chatOf(useSession());

export const useChatState = (select) => useStore(useChat().store, select);

/** While the member is looking for messages, a signal that went unseen must not keep them away. */
export const useLinkCheck = () => useFocusEffect(useSession().keepChecking);

export const useUnreadChats = () => useChatState(({ conversations }) => countUnreadChats(conversations));

export function useConversation(id) {
  const blank = useMemo(() => blankConversation(id), [id]);
  return useChatState(({ conversations }) => conversations[id]) ?? blank;
}

export const usePerson = (uid) => useChatState(({ people }) => people[uid]);

/** Empty until the person has been fetched. */
export function usePersonName(uid) {
  const t = useT();
  const person = usePerson(uid);
  if (uid === useSession().uid) return t('chat.you');
  return person ? (person.name ?? t('common.formerMember')) : '';
}

/** How a conversation appears: `{ name, photoUrl, icon? }`, ready for an Avatar. */
export function useAppearance({ id, head }) {
  const peerId = peerOf(id, useSession().uid);
  const [peer, name] = [usePerson(peerId), usePersonName(peerId)];
  return isDirect(id)
    ? { name, photoUrl: peer?.photoUrl }
    : { name: head.name ?? '', photoUrl: head.photoUrl, icon: 'people' };
}

/** Chat only glances at the friends list, so it does not fetch it for every screen. */
export const useKnownFriends = () => useFriends(ownPeople);
