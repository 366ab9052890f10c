import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { useMemo } from 'react';
import { useCached } from '../../hooks/useCached.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSession } from '../../hooks/useSession.js';
import { buildChatList } from '../../services/chat/chatList.js';
import { MESSAGE_KIND } from '../../services/chat/outbox.js';
import { LIST_HEARD } from '../../services/chat/watching.js';
import { useChatState } from './useChat.js';

const OFFLINE = new AppError(UNREACHABLE);

/** The `chats`, newest first, with the `data`, `savedAt` and `error` that SavedView takes. */
export function useChatList() {
  const { uid } = useSession();
  const loaded = useChatState((state) => state.loaded);
  const conversations = useChatState((state) => state.conversations);
  const people = useChatState((state) => state.people);
  const queued = useQueued(MESSAGE_KIND);
  const heard = useCached(LIST_HEARD);
  const online = useOnline();
  const chats = useMemo(
    () => buildChatList({ uid, conversations, people, queued }),
    [uid, conversations, people, queued],
  );
  return {
    chats,
    data: loaded && heard ? chats : undefined,
    savedAt: heard?.savedAt,
    error: online || !loaded ? null : OFFLINE,
  };
}
