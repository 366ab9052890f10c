import { pagesOf } from '../store/pages.js';
import { tell } from './notices.js';
import { changeShared } from './store.js';

async function remindHost(context, snapshot) {
  const { hostId, remindAt } = snapshot.data();
  await tell(context, hostId, snapshot.id, 'closed', { id: `together-${snapshot.id}-${remindAt}` });
  // The host may have given more time meanwhile.
  await changeShared(context, snapshot.id, (shared) =>
    shared.remindAt === remindAt ? { remindAt: null } : null,
  );
}

/** Reminds hosts at closing time, and deletes what lapsed long ago. Lapsing itself needs no write. */
export async function sweepShared(context) {
  const { db, now } = context;
  const due = (field) => pagesOf(db.collection('sharedOrders').where(field, '<=', now()).orderBy(field));
  for await (const page of due('remindAt')) await Promise.all(page.map((one) => remindHost(context, one)));
  for await (const page of due('purgeAt')) await Promise.all(page.map(({ ref }) => db.recursiveDelete(ref)));
}
