// A conversation's messages in SQLite. Two other kinds of row lie among them: a gap, where messages
// are still to be fetched, and the cursor. They share the list so that clearing it forgets all three.
import { MAX_QUOTE_LENGTH, MAX_UNREAD_COUNTED, MESSAGES_A_PAGE } from '@haatbaat/domain/chat/limits.js';
import { cutText } from '@haatbaat/domain/text/length.js';
import { changeConversation, conversationOf } from './conversations.js';

/** No message's id can hold a slash. */
export const CURSOR_ID = '/cursor';
export const isMessage = (row) => !row.id.startsWith('/');
export const isUnopened = ({ status }) => status === 'sealed' || status === 'waiting';

// The messages of a group that the member has left cannot be fetched again.
const listOf = (chat, conversationId) =>
  chat.session.cache.list(`chat/messages/${conversationId}`, {
    keep: conversationOf(chat, conversationId).left,
  });

export const findRow = async (chat, conversationId, id) =>
  (await listOf(chat, conversationId).get(id))?.value;

/** Newest first, from just before the row `before`. */
export async function readRows(chat, conversationId, { before, limit = MESSAGES_A_PAGE } = {}) {
  const from = before && { id: before.id, position: before.sentAt };
  const rows = await listOf(chat, conversationId).page({ before: from, limit });
  return rows.filter(({ id }) => id !== CURSOR_ID).map(({ value }) => value);
}

export const clearHistory = (chat, conversationId) => listOf(chat, conversationId).clear();

/** A line that stands for a message in the chat list or in a reply. */
export const gistOf = (content) =>
  cutText(content?.text ?? content?.card?.title ?? content?.attachment?.name ?? '', MAX_QUOTE_LENGTH);

function previewOf({ id, senderId, type, status, sentAt, provisional, content }) {
  return { id, senderId, type, status, sentAt, provisional, text: gistOf(content) };
}

async function summarise(chat, conversationId) {
  const before = () => conversationOf(chat, conversationId);
  const newest = await readRows(chat, conversationId);
  const isAllUnread = newest[MESSAGES_A_PAGE - 1]?.sentAt > before().readAt;
  const rows = isAllUnread ? await readRows(chat, conversationId, { limit: MAX_UNREAD_COUNTED }) : newest;

  const received = rows.filter((row) => isMessage(row) && row.senderId !== chat.session.uid);
  const deliveredAt = Math.max(before().deliveredAt, received[0]?.sentAt ?? 0);
  const readAt = chat.reading.has(conversationId) ? deliveredAt : before().readAt;
  const inGaps = rows.reduce((sum, row) => sum + ((row.sentAt > readAt && row.unread) || 0), 0);
  const last = rows.find((row) => isMessage(row) && !before().hiddenIds.includes(row.id));

  await changeConversation(chat, conversationId, {
    last: last ? previewOf(last) : null,
    unread:
      readAt < deliveredAt
        ? inGaps + received.filter((row) => row.sentAt > readAt && row.status !== 'deleted').length
        : 0,
    hasUnopened: newest.some(isUnopened),
    deliveredAt,
    readAt,
  });
}

/**
 * The one way to change a history. Revisions run one at a time, so `revise` can read rows and then
 * give `{ put, remove }` without anything changing between. It must not wait for the network.
 */
export function reviseHistory(chat, conversationId, revise = () => ({})) {
  const revision = chat.lastRevision.then(async () => {
    const { put = [], remove = [] } = await revise();
    const list = listOf(chat, conversationId);
    if (put.length > 0) await list.put(put.map((value) => ({ id: value.id, position: value.sentAt, value })));
    if (remove.length > 0) await list.remove(remove);
    chat.threads.forEach((thread) => thread.conversationId === conversationId && thread.merge(put, remove));
    await summarise(chat, conversationId);
  });
  chat.lastRevision = revision.catch(() => {});
  return revision;
}

/** What the phone holds of a group stays for good, and its gaps will never be filled. */
export async function markLeft(chat, conversationId) {
  await changeConversation(chat, conversationId, { left: true, doubted: false });
  await reviseHistory(chat, conversationId, async () => {
    const rows = await readRows(chat, conversationId, { limit: -1 });
    return { put: rows.filter(isMessage), remove: rows.filter((row) => !isMessage(row)).map(({ id }) => id) };
  });
}
