// What a conversation shows, worked out from its stored rows and its unsent messages.
import { receiptOf } from '@haatbaat/domain/chat/receipts.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { gistOf, isMessage } from './history.js';

/** A queued item as a message. One that waits for the other person's first key has not failed. */
export function unsentMessage({ id, payload, state, error, createdAt }, uid) {
  const hasFailed = state === 'failed' && error.code !== 'chat/no-key';
  const unsent = { id, senderId: uid, status: 'open', sentAt: createdAt, unsent: true, error };
  return { ...payload, ...unsent, state: hasFailed ? 'failed' : 'sending' };
}

/** A reply carries its sender's word for what was said. The original, if it is at hand, counts for more. */
function quoteIn(message, byId) {
  const quote = message.content?.replyTo;
  const original = byId.get(quote?.id);
  if (!['open', 'deleted'].includes(original?.status)) return quote && { ...quote, status: 'open' };
  const { id, senderId, type, status, content } = original;
  return { id, senderId, type, status, text: gistOf(content) };
}

function keyChangesIn(people, since) {
  return people.flatMap(({ uid, keyChanges }) =>
    keyChanges
      .map((at, index) => ({ key: `key/${uid}/${index}`, kind: 'keyChange', at, uid }))
      .filter(({ at }) => at > since),
  );
}

function entryOf(row) {
  const entry = { key: row.id, at: row.sentAt };
  if (!isMessage(row)) return { ...entry, key: `${row.id}/${row.before.id}`, kind: 'gap', gap: row };
  return row.status === 'otherDevice'
    ? { ...entry, kind: 'otherDevice' }
    : { ...entry, kind: 'message', message: row };
}

/** Adds the day and unread lines, says a repeated notice once, and marks where a sender's run starts. */
function punctuate(entries, { uid, unreadAfter }) {
  const firstUnread = entries.find(
    ({ message, at }) => message && message.senderId !== uid && at > unreadAfter,
  );
  const shown = [];
  let day = '';
  for (const entry of entries) {
    const { kind, at, message } = entry;
    const isRepeat = ['otherDevice', 'keyChange'].includes(kind) && shown.at(-1)?.kind === kind;
    if (isRepeat && shown.at(-1).uid === entry.uid) continue;
    if (!['gap', 'otherDevice'].includes(kind) && indianDay(at) > day) {
      day = indianDay(at);
      shown.push({ key: `day/${day}`, kind: 'day', day });
    }
    if (entry === firstUnread) shown.push({ key: '/unread', kind: 'unread' });
    shown.push(
      message ? { ...entry, startsRun: shown.at(-1)?.message?.senderId !== message.senderId } : entry,
    );
  }
  return shown;
}

/**
 * Entries of kind `message`, `gap`, `day`, `unread`, `keyChange`, `otherDevice` and `call`, newest first.
 * `rows` are a thread's, `unsent` come from unsentMessage, and `people` are the others who take part.
 */
export function buildTimeline({
  uid,
  conversation,
  rows,
  hasEarlier,
  unsent,
  people,
  calls = [],
  unreadAfter,
}) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const oldest = rows.at(-1);
  const callsSince = oldest && (hasEarlier || !isMessage(oldest)) ? oldest.sentAt : 0;

  const stored = rows.filter(({ id }) => !conversation.hiddenIds.includes(id)).reverse();
  const inOrder = [
    ...stored.map(entryOf),
    ...keyChangesIn(people, oldest?.sentAt ?? Infinity),
    ...calls
      .map((call) => ({ key: `call/${call.id}`, kind: 'call', at: call.startedAt, call }))
      .filter(({ at }) => at > callsSince),
  ].sort((a, b) => a.at - b.at);
  // A file stays the queued item's until that is settled, or the sender would download it again.
  const waiting = unsent.filter(({ id, file }) => file || byId.get(id)?.status !== 'open');
  const isWaiting = ({ key }) => waiting.some(({ id }) => id === key);

  const describe = (message) => ({
    quote: quoteIn(message, byId),
    state: message.senderId === uid ? (message.state ?? receiptOf(message, conversation.others)) : null,
  });
  return punctuate([...inOrder.filter((entry) => !isWaiting(entry)), ...waiting.map(entryOf)], {
    uid,
    unreadAfter,
  })
    .map((entry) => (entry.message ? { ...entry, ...describe(entry.message) } : entry))
    .reverse();
}
