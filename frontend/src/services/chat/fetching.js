// Bringing messages to the phone: only those that it lacks, the newest page first.
import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { MESSAGES_A_PAGE } from '@haatbaat/domain/chat/limits.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { dropAttachment } from './attachments.js';
import { changeConversation, conversationOf, joinedAtOf, markHandled } from './conversations.js';
import { pathIn } from './describeQuery.js';
import { CURSOR_ID, findRow, reviseHistory } from './history.js';
import { toRow } from './opening.js';
import { readMany } from './remote.js';

/** A server time is taken just before its write is stored, so two writers' documents can land out of order. */
export const OVERLAP = SECOND;

export const messagesFrom = (conversationId, from, limit = MESSAGES_A_PAGE) => ({
  path: pathIn(conversationId, 'messages'),
  filters: [['sentAt', '>=', new Date(from)]],
  order: [
    ['sentAt', 'desc'],
    ['__name__', 'desc'],
  ],
  limit,
});

export async function fetchPage(chat, conversationId, stretch) {
  const input = { conversationId, kid: chat.device.kid, ...stretch };
  const { messages, rest } = (await chat.session.read({ route: 'chat.messages', input })).result;
  return { messages: messages.map((message) => ({ ...message, conversationId })), rest };
}

const gapBefore = ({ id, sentAt }, from) => ({
  id: `/gap/${from}`,
  type: 'gap',
  sentAt: sentAt - 0.5,
  from,
  before: { id, sentAt },
});

/** Every message before this time is on the phone, or inside a gap. */
export async function cursorOf(chat, conversationId) {
  const cursor = await findRow(chat, conversationId, CURSOR_ID);
  return Math.max(cursor?.from ?? 0, joinedAtOf(conversationOf(chat, conversationId)));
}

export const tombstoneOf = ({ conversationId, id, senderId, type, sentAt }) => ({
  conversationId,
  id,
  senderId,
  type,
  sentAt,
  status: 'deleted',
});

/** The rows that these documents add or change. An own message only gains the server's time. */
async function rowsFor(chat, messages) {
  const rows = await Promise.all(
    messages.map(async (message) => {
      const held = await findRow(chat, message.conversationId, message.id);
      if (message.deletedAt) return held?.status !== 'deleted' && tombstoneOf(message);
      if (held?.provisional) return { ...held, sentAt: message.sentAt, provisional: false };
      return !held && toRow(chat, message);
    }),
  );
  return rows.filter(Boolean);
}

/** Stores the newest messages, newest first. `skipsSome` says that older ones were left out. */
export async function storeNewest(chat, conversationId, messages, { skipsSome = false, unread = 0 } = {}) {
  if (messages.length === 0) return;
  const [newest, oldest] = [messages[0], messages.at(-1)];
  await reviseHistory(chat, conversationId, async () => {
    const from = await cursorOf(chat, conversationId);
    const leavesGap = (skipsSome || messages.length >= MESSAGES_A_PAGE) && oldest.sentAt >= from;
    const mayBeOvertaken = !isDirect(conversationId) && chat.session.now() - newest.sentAt < MINUTE;
    const next = mayBeOvertaken ? newest.sentAt - OVERLAP : newest.sentAt + 1;
    const cursor = { id: CURSOR_ID, sentAt: -1, from: Math.max(from, next) };
    const gaps = leavesGap ? [{ ...gapBefore(oldest, from), unread }] : [];
    return { put: [...(await rowsFor(chat, messages)), ...gaps, cursor] };
  });
  if (newest.sentAt > conversationOf(chat, conversationId).handled.lastMessageAt) {
    await markHandled(chat, conversationId, { lastMessageAt: newest.sentAt });
  }
}

/** For a conversation that is not open. What was read on another device waits until it is scrolled to. */
export async function catchUp(chat, conversationId) {
  const { head, handled, readAt } = conversationOf(chat, conversationId);
  const cursor = await cursorOf(chat, conversationId);
  const wasReadElsewhere = readAt > handled.lastMessageAt;
  const from = Math.max(cursor, wasReadElsewhere ? Math.min(readAt + 1, head.lastMessageAt) : 0);
  const { messages, rest } = await fetchPage(chat, conversationId, { from, countsRest: true });
  await storeNewest(chat, conversationId, messages, { skipsSome: from > cursor, unread: rest });
  if (messages.length === 0) await markHandled(chat, conversationId, { lastMessageAt: head.lastMessageAt });
}

export async function fillGap(chat, conversationId, gap) {
  const from = Math.max(gap.from, joinedAtOf(conversationOf(chat, conversationId)));
  const { messages } = await fetchPage(chat, conversationId, { from, before: gap.before });
  const oldest = messages[MESSAGES_A_PAGE - 1];
  await reviseHistory(chat, conversationId, async () => {
    const put = await rowsFor(chat, messages);
    return oldest ? { put: [...put, gapBefore(oldest, gap.from)] } : { put, remove: [gap.id] };
  });
}

/** A cursor on `sentAt` cannot see a deletion, so tombstones have a cursor of their own. */
export async function fetchDeletions(chat, conversationId) {
  const conversation = conversationOf(chat, conversationId);
  const joinedAt = joinedAtOf(conversation);
  const since = new Date(Math.max(conversation.deletionsFrom - OVERLAP, joinedAt));
  const tombstones = await readMany(chat.session, {
    path: pathIn(conversationId, 'messages'),
    filters: [['deletedAt', '>=', since]],
  });
  const known = tombstones.filter(({ sentAt }) => sentAt >= joinedAt);
  await reviseHistory(chat, conversationId, async () => ({ put: await rowsFor(chat, known) }));
  await Promise.all(known.map((message) => dropAttachment(chat, message)));
  await changeConversation(chat, conversationId, {
    deletionsFrom: Math.max(conversation.deletionsFrom, ...tombstones.map(({ deletedAt }) => deletedAt)),
  });
  await markHandled(chat, conversationId, { lastDeletedAt: conversation.head.lastDeletedAt });
}
