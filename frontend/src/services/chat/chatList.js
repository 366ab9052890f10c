import { peerOf } from '@haatbaat/domain/chat/ids.js';
import { receiptOf } from '@haatbaat/domain/chat/receipts.js';
import { blankConversation, isBehind, joinedAtOf } from './conversations.js';
import { gistOf } from './history.js';
import { unsentMessage } from './timeline.js';

/**
 * The conversations that have begun, newest first. An unsent message counts as the last one.
 * `call` is a call that was made after it.
 */
export function buildChatList({ uid, conversations, people, queued }) {
  const unsent = new Map(queued.map((item) => [item.payload.conversationId, unsentMessage(item, uid)]));

  function lastOf(conversation) {
    const { id, head, last, others } = conversation;
    if (unsent.has(id)) return { ...unsent.get(id), text: gistOf(unsent.get(id).content) };
    const isOnItsWay =
      !last && isBehind(conversation, 'lastMessageAt') && head.lastMessageAt >= joinedAtOf(conversation);
    if (isOnItsWay) return { status: 'sealed', sentAt: head.lastMessageAt };
    return last?.senderId === uid && last.status === 'open'
      ? { ...last, state: receiptOf(last, others) }
      : last;
  }

  return [...new Set([...Object.keys(conversations), ...unsent.keys()])]
    .map((id) => {
      const conversation = conversations[id] ?? blankConversation(id);
      const { head, membership, lastCall } = conversation;
      const last = lastOf(conversation);
      const call = lastCall?.startedAt > (last?.sentAt ?? 0) ? lastCall : null;
      return {
        ...conversation,
        last,
        call,
        name: head.name ?? people[peerOf(id, uid)]?.name ?? '',
        village: people[peerOf(id, uid)]?.village ?? '',
        at: call?.startedAt ?? last?.sentAt ?? (head.name ? membership?.joinedAt : head.lastMessageAt),
      };
    })
    .filter(({ at }) => at)
    .sort((a, b) => b.at - a.at);
}

export const countUnreadChats = (conversations) =>
  Object.values(conversations).filter(({ unread, muted }) => unread > 0 && !muted).length;
