// Who did what, and when. An entry names members by id only, so it outlives their accounts.
import { AppError } from '@haatbaat/domain/errors.js';
import { normalisePhone, phoneFault } from '@haatbaat/domain/phone.js';
import { searchWords } from '@haatbaat/domain/text/fold.js';
import { findUidByPhone } from '../signIn/signIn.js';
import { readPage } from './lists.js';
import { readNames } from './people.js';

// A search for several words looks through this many pages for a match before it asks to go on.
const MAX_ROUNDS = 10;

/** An order number is one word, with or without its space. */
const wordsIn = (text) => searchWords(text.replace(/\b(\d{4}) (\d{4})\b/g, '$1$2'));

function fieldsOf({ action, operatorId = null, memberId = null, subject = '', note = '' }) {
  const words = new Set([...wordsIn(subject), ...wordsIn(note), operatorId, memberId].filter(Boolean));
  return { action, operatorId, memberId, subject, note, words: [...words] };
}

/**
 * Runs `work` under an entry, which `describe(result)` words. The entry is written first, with no
 * result, so that nothing is ever done off the record; then it is given its outcome.
 */
export async function audited({ db, now, log }, describe, work) {
  const entry = await db
    .collection('auditLog')
    .add({ ...fieldsOf(describe()), at: new Date(now()), outcome: 'unknown' });
  const conclude = (fields) =>
    entry.update(fields).catch((error) => log.error('An audit entry has no outcome', error));
  try {
    const result = await work();
    const details = describe(result);
    await conclude({ ...fieldsOf(details), outcome: details.refused ? 'refused' : 'done' });
    return result;
  } catch (error) {
    if (error instanceof AppError) await conclude({ outcome: 'refused' });
    throw error;
  }
}

/** The longest first, as the likeliest to be rare. A mobile number stands for its member. */
async function wordsOf(context, search) {
  const phone = normalisePhone(search);
  const uid = !phoneFault(phone) && (await findUidByPhone(context, phone));
  return uid ? [uid] : wordsIn(search).sort((a, b) => b.length - a.length);
}

/** Firestore looks for one word, and the others are checked here, so a page may be short. */
export async function searchAudit(context, { search, action, after }) {
  const [indexed, ...others] = await wordsOf(context, search);
  const filters = [indexed && ['words', 'array-contains', indexed], action && ['action', '==', action]];
  const narrow = (log) =>
    filters.filter(Boolean).reduce((query, filter) => query.where(...filter), log.orderBy('at', 'desc'));

  let [items, next, rounds] = [[], after, 0];
  do {
    ({ items, next } = await readPage(context.db.collection('auditLog'), next, narrow));
    items = items.filter(({ words }) => others.every((word) => words.includes(word)));
  } while (items.length === 0 && next && ++rounds < MAX_ROUNDS);

  const names = await readNames(
    context,
    items.flatMap(({ operatorId, memberId }) => [operatorId, memberId]),
  );
  return { items: items.map(({ words, ...entry }) => entry), names, next };
}
