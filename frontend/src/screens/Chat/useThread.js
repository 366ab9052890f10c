import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useInForeground } from '../../hooks/useNetwork.js';
import { useQueued } from '../../hooks/useQueued.js';
import { MESSAGE_KIND } from '../../services/chat/outbox.js';
import { createThread } from '../../services/chat/thread.js';
import { buildTimeline, unsentMessage } from '../../services/chat/timeline.js';
import { useCallHistory } from '../Calls/useCallHistory.js';
import { useChat, useChatState } from './useChat.js';

/** An open conversation's `entries`, newest first. In a group, what `blocked` people wrote is covered. */
export function useThread(conversation, blocked) {
  const chat = useChat();
  const { uid } = chat.session;
  const { id } = conversation;
  const thread = useMemo(() => createThread(chat, id), [chat, id]);
  const { rows, loaded, heard, hasEarlier } = useStore(thread.store);
  const known = useChatState(({ people }) => people);
  const queued = useQueued(MESSAGE_KIND);
  const calls = useCallHistory(id);
  const [unreadAfter] = useState(conversation.unread > 0 ? conversation.readAt : Infinity);

  const inForeground = useInForeground();
  const looking = useIsFocused() && inForeground;
  useEffect(() => thread.open(), [thread]);
  useEffect(() => (looking ? thread.read() : undefined), [thread, looking]);

  const entries = useMemo(() => {
    const takingPart = new Set(isDirect(id) ? directMembers(id) : rows.map(({ senderId }) => senderId));
    const isCovered = ({ senderId }) => !isDirect(id) && blocked.some((person) => person.uid === senderId);
    return buildTimeline({
      uid,
      conversation,
      hasEarlier,
      unreadAfter,
      calls,
      rows: rows.map((row) => (isCovered(row) ? { ...row, status: 'blocked', content: undefined } : row)),
      unsent: queued
        .filter(({ payload }) => payload.conversationId === id)
        .map((item) => unsentMessage(item, uid)),
      people: [...takingPart].filter((one) => one !== uid && known[one]).map((one) => known[one]),
    });
  }, [uid, id, conversation, rows, hasEarlier, queued, known, blocked, unreadAfter, calls]);

  return { entries, loaded, heard, hasEarlier, loadEarlier: thread.loadEarlier, fill: thread.fill };
}
