import { createdFirst } from '../store/conflicts.js';
import { epochOf, headOf, requireAdmin } from './documents.js';
import { addMembership, admitMembers, requireFriends } from './members.js';

/** The phone makes the id, so a repeated request finishes the same group. */
export async function createGroup(context, uid, { conversationId, name, photoUrl = null, memberIds }) {
  const { db } = context;
  await requireFriends(context, uid, memberIds);
  const head = { kind: 'group', name, photoUrl, photoOwnerId: uid, memberCount: 1, epoch: 1 };
  const batch = addMembership(context, db.batch(), conversationId, uid, 'admin')
    .create(headOf(db, conversationId), head)
    .create(epochOf(db, conversationId), { epoch: 1 });
  if (!(await createdFirst(batch.commit()))) await requireAdmin(context, conversationId, uid);
  await admitMembers(context, conversationId, memberIds);
}

export async function editGroup(context, uid, { conversationId, name, photoUrl }) {
  await requireAdmin(context, conversationId, uid);
  const head = await headOf(context.db, conversationId).get();
  const before = head.data();
  const isNewPhoto = photoUrl !== before.photoUrl;
  await head.ref.update({ name, ...(isNewPhoto && { photoUrl, photoOwnerId: uid }) });
  if (isNewPhoto && before.photoUrl) {
    await context.mediaStore?.remove(before.photoUrl, { userId: before.photoOwnerId });
  }
}
