import { FieldPath } from 'firebase-admin/firestore';
import { readMemberCards } from '../profile/members.js';
import { countOf } from '../store/pages.js';
import { plain } from '../store/plain.js';

const PAGE_SIZE = 20;
const MAX_BADGE = 100;

const noticesOf = (db, uid) => db.collection(`accounts/${uid}/notices`);

export async function listNotices(context, uid, { after }) {
  const newest = noticesOf(context.db, uid)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const { docs } = await (after ? newest.startAfter(new Date(after.createdAt), after.id) : newest)
    .limit(PAGE_SIZE)
    .get();
  const items = docs.map((notice) => {
    const { deleteAt, ...shown } = plain(notice.data());
    return { id: notice.id, ...shown };
  });
  const last = items[PAGE_SIZE - 1];
  return {
    items,
    members: await readMemberCards(
      context,
      items.map(({ from }) => from),
    ),
    next: last ? { id: last.id, createdAt: last.createdAt } : null,
  };
}

/** One read, however many there are. */
export async function countNoticesSince({ db }, uid, { since }) {
  const unseen = noticesOf(db, uid).where('createdAt', '>', new Date(since)).limit(MAX_BADGE);
  return { since, count: await countOf(unseen) };
}
