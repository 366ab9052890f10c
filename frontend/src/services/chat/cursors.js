// Delivered and read marks, and mutes: each is its member's own document.
import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { RECEIPTS_GROUP } from '@haatbaat/domain/chat/limits.js';
import { arrayRemove, arrayUnion, doc, setDoc } from 'firebase/firestore/lite';
import { changeConversation, conversationOf } from './conversations.js';
import { pathIn } from './describeQuery.js';
import { reviseHistory } from './history.js';
import { acceptRefusal, listen, readMany, readOne } from './remote.js';

const MARKS = ['deliveredAt', 'readAt'];

const eachMark = (valueOf) => Object.fromEntries(MARKS.map((mark) => [mark, valueOf(mark)]));
const further = (cursor, other) => eachMark((mark) => Math.max(cursor[mark], other[mark] ?? 0));

export const hasReceipts = ({ id, head }) => isDirect(id) || head.memberCount <= RECEIPTS_GROUP;

/** In a larger group nobody sees the cursor, so it is written only once the member has finished reading. */
export function isCursorDue(conversation, isOpen) {
  const isAhead = (mark) => conversation[mark] > conversation.reported[mark];
  return hasReceipts(conversation) ? MARKS.some(isAhead) : isAhead('readAt') && !isOpen;
}

export async function reportCursor(chat, conversationId) {
  const { uid } = chat.session;
  const reported = eachMark((mark) => conversationOf(chat, conversationId)[mark]);
  // A suspended member may read but not write.
  await chat.session
    .firestore((db) => setDoc(doc(db, pathIn(conversationId, 'reads', uid)), { uid, ...reported }))
    .catch(acceptRefusal);
  await changeConversation(chat, conversationId, { reported });
}

/** A message counts as delivered or read once it is so for everybody else. */
export function listenToReceipts(chat, conversationId) {
  const { uid } = chat.session;
  const target = isDirect(conversationId)
    ? pathIn(conversationId, 'reads', peerOf(conversationId, uid))
    : { path: pathIn(conversationId, 'reads'), filters: [['uid', '!=', uid]], limit: RECEIPTS_GROUP };

  return listen(chat.session, target, async (cursors) => {
    const { head, others } = conversationOf(chat, conversationId);
    if (cursors.length === 0 || cursors.length < head.memberCount - 1) return;
    const slowest = eachMark((mark) => Math.min(...cursors.map((cursor) => cursor[mark] ?? 0)));
    await changeConversation(chat, conversationId, { others: further(others, slowest) });
  });
}

const ownCursors = ({ session }) => ({ everywhere: 'reads', filters: [['uid', '==', session.uid]] });

async function adoptCursors(chat, cursors) {
  for (const { conversationId, ...cursor } of cursors) {
    const conversation = conversationOf(chat, conversationId);
    if (MARKS.every((mark) => !(cursor[mark] > conversation[mark]))) continue;
    const reported = further(conversation.reported, cursor);
    await changeConversation(chat, conversationId, { ...further(conversation, cursor), reported });
    await reviseHistory(chat, conversationId);
  }
}

/** For a member who also reads on a feature phone. */
export const listenToOwnCursors = (chat) =>
  listen(chat.session, ownCursors(chat), (cursors) => adoptCursors(chat, cursors));

/** After a sign-in, so that old messages do not come back as unread or muted chats as loud. */
export async function restoreCursorsAndMutes(chat) {
  const { session } = chat;
  const [cursors, mutes] = await Promise.all([
    readMany(session, ownCursors(chat)),
    readOne(session, `chatMutes/${session.uid}`),
  ]);
  await adoptCursors(chat, cursors);
  for (const id of mutes?.conversationIds ?? []) await changeConversation(chat, id, { muted: true });
}

export async function setMuted(chat, conversationId, muted) {
  await chat.session.queue.add({
    id: `chatMute/${conversationId}`,
    kind: 'chatMute',
    payload: { conversationId, muted },
  });
  await changeConversation(chat, conversationId, { muted });
}

export function sendMute(session, { conversationId, muted }) {
  const conversationIds = (muted ? arrayUnion : arrayRemove)(conversationId);
  return session.firestore((db) =>
    setDoc(doc(db, 'chatMutes', session.uid), { conversationIds }, { merge: true }),
  );
}
