// Opening stored messages. The result is kept in SQLite, so each is checked only once.
import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { openMessage } from '@haatbaat/domain/chat/open.js';
import { chunk } from '@haatbaat/domain/chunk.js';
import { findRow, isUnopened, reviseHistory } from './history.js';
import { isWaitingForKey, waitForKey } from './keyWaits.js';
import { findPublicKey, knownPublicKey, loadPeople } from './people.js';

// About a screenful, which is drawn before the next is begun.
const OPENED_AT_ONCE = 7;

async function open(chat, row) {
  const keys = {
    publicKey: (uid, kid) => findPublicKey(chat, uid, kid),
    groupKey: (conversationId, keyId) =>
      !isWaitingForKey(chat, row) && chat.keyring.find(conversationId, keyId),
  };
  const result = await openMessage(chat.device, keys, row);
  if (result.status !== 'waiting') return { ...row, ...result, cipherText: undefined };
  waitForKey(chat, row);
  return { ...row, ...result };
}

async function stillUnopened(chat, rows) {
  const held = await Promise.all(rows.map((row) => findRow(chat, row.conversationId, row.id)));
  return rows.filter((_, index) => held[index] && isUnopened(held[index]));
}

async function openInOrder(chat, conversationId, rows) {
  await loadPeople(
    chat,
    rows.map(({ senderId }) => senderId),
  );
  for (const some of chunk(rows, OPENED_AT_ONCE)) {
    const changed = [];
    for (const row of some) {
      const opened = await open(chat, row);
      if (opened.status !== row.status) changed.push(opened);
    }
    // One of them may have been deleted meanwhile.
    if (changed.length > 0) {
      await reviseHistory(chat, conversationId, async () => ({ put: await stillUnopened(chat, changed) }));
    }
  }
}

/** A fetched message as a row. A direct one from a known key costs next to nothing, so it is opened at once. */
export function toRow(chat, message) {
  const isCheap =
    isDirect(message.conversationId) && knownPublicKey(chat, message.senderId, message.senderKid);
  return isCheap ? open(chat, message) : { ...message, status: 'sealed' };
}

/** Opens those of `rows` that still need it and are not in line already, in the order given. */
export function openRows(chat, conversationId, rows) {
  const line = chat.openings.get(conversationId) ?? { ids: new Set(), last: Promise.resolve() };
  const due = rows.filter((row) =>
    row.status === 'sealed' ? !line.ids.has(row.id) : isUnopened(row) && !isWaitingForKey(chat, row),
  );
  if (due.length === 0) return Promise.resolve();

  due.forEach(({ id }) => line.ids.add(id));
  const work = () =>
    openInOrder(chat, conversationId, due).finally(() => due.forEach(({ id }) => line.ids.delete(id)));
  line.last = line.last.then(work, work);
  chat.openings.set(conversationId, line);
  return line.last;
}
