import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { directChatsOf, groupsOf, headOf } from '../chat/documents.js';
import { readMemberCards } from '../profile/members.js';
import { readAll } from '../store/pages.js';
import { plain } from '../store/plain.js';

export const MAX_UNREAD_COUNTED = 99;

async function readGroups(db, uid) {
  const memberships = (await groupsOf(db, uid).get()).docs.map((one) => plain(one.data()));
  const heads = await readAll(
    db,
    memberships.map(({ conversationId }) => headOf(db, conversationId).path),
  );
  return heads.map((head, index) => ({
    ...plain(head.data()),
    id: head.id,
    from: memberships[index].joinedAt,
  }));
}

async function readDirectChats(db, uid, count) {
  const { docs } = await directChatsOf(db, uid).orderBy('lastMessageAt', 'desc').limit(count).get();
  return docs.map((head) => ({ ...plain(head.data()), id: head.id, from: 0 }));
}

/** The member's `count` most recently active chats, as `{ id, name, from, activeAt }`. */
export async function recentChats({ db }, uid, count) {
  const chats = await Promise.all([readGroups(db, uid), readDirectChats(db, uid, count)]);
  return chats
    .flat()
    .map(({ id, name, from, lastMessageAt }) => ({
      id,
      name,
      from,
      activeAt: Math.max(from, lastMessageAt ?? 0),
    }))
    .sort((a, b) => b.activeAt - a.activeAt)
    .slice(0, count);
}

/** Counts to one past MAX_UNREAD_COUNTED. */
export async function countUnread({ db }, uid, { id, from, activeAt }) {
  const head = headOf(db, id);
  const readAt = (await head.collection('reads').doc(uid).get()).get('readAt') ?? 0;
  if (readAt >= activeAt) return 0;
  const { docs } = await head
    .collection('messages')
    .where('sentAt', '>=', new Date(Math.max(from, readAt + 1)))
    .select('senderId', 'deletedAt')
    .limit(MAX_UNREAD_COUNTED + 1)
    .get();
  return docs.filter((message) => message.get('senderId') !== uid && !message.get('deletedAt')).length;
}

/** A group's name, or the other person's. A deleted member has none. */
export async function nameOfChat(context, uid, { id, name }) {
  if (!isDirect(id)) return name ?? (await headOf(context.db, id).get()).get('name');
  const peerId = peerOf(id, uid);
  return (await readMemberCards(context, [peerId]))[peerId]?.name;
}
