import { directId, isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { GONE } from '@haatbaat/domain/gone.js';
import { useEffect, useState } from 'react';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { groupMembers } from '../../services/chat/groups.js';
import { findRow } from '../../services/chat/history.js';
import { useChat, useChatState, useConversation, usePerson } from './useChat.js';

const NOT_MEMBER = new AppError('chat/not-member');

/** The conversation that a link names, as SavedView takes it. */
export function useLinkedChat(id) {
  const { uid } = useSession();
  const loaded = useChatState((state) => state.loaded);
  const isOnPhone = useChatState(({ conversations }) => conversations[id]?.id === id);
  const conversation = useConversation(id);
  const peerId = peerOf(id, uid);
  const peer = usePerson(peerId);
  // A push can come before its group does, so only the server can say that there is none.
  const { error, refresh } = useSaved(loaded && !isOnPhone && !isDirect(id) ? groupMembers(id) : null);

  if (!loaded) return {};
  if (isOnPhone) return { data: conversation };
  if (!isDirect(id)) return { error, refresh };
  const canBegin = id === directId(uid, peerId) && (!peer || peer.name);
  return canBegin ? { data: conversation } : { error: GONE };
}

/** The same, for the screens of a group's admin. */
export function useManagedGroup(id) {
  const linked = useLinkedChat(id);
  if (!linked.data) return linked;
  if (linked.data.left) return { error: NOT_MEMBER };
  return linked.data.membership?.role === 'admin' ? linked : { error: GONE };
}

/** The same, for a message that this phone can read. */
export function useLinkedMessage({ conversationId, messageId }) {
  const chat = useChat();
  const [found, setFound] = useState({});
  useEffect(() => {
    findRow(chat, conversationId, messageId).then(
      (message) => setFound(message?.content ? { data: message } : { error: GONE }),
      (error) => setFound({ error }),
    );
  }, [chat, conversationId, messageId]);
  return found;
}
