// Leaving, removal and roles. A group always ends up with an admin, or is deleted with its last member.
import { AppError } from '@haatbaat/domain/errors.js';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { deleteAll, pagesOf } from '../store/pages.js';
import { headOf, invitesOf, membershipPath, membersOf, requireAdmin } from './documents.js';
import { raiseEpoch, rotateSoon } from './rotation.js';

const asRole = (role) => ({ role, changedAt: FieldValue.serverTimestamp() });
const giveRole = (membership, role) => membership.ref.update(asRole(role));

async function deleteGroup({ db, mediaStore }, conversationId) {
  const head = await headOf(db, conversationId).get();
  await deleteAll(invitesOf(db, conversationId));
  if (head.get('photoUrl'))
    await mediaStore?.remove(head.get('photoUrl'), { userId: head.get('photoOwnerId') });
  for await (const messages of pagesOf(head.ref.collection('messages').orderBy('mediaUrl'), 50)) {
    await Promise.all(
      messages.map((message) =>
        mediaStore?.remove(message.get('mediaUrl'), { userId: message.get('senderId') }),
      ),
    );
  }
  await db.recursiveDelete(head.ref);
}

async function keepAnAdmin(context, conversationId) {
  const [senior] = (await membersOf(context.db, conversationId).limit(1).get()).docs;
  if (!senior) await deleteGroup(context, conversationId);
  else if (senior.get('role') !== 'admin') await giveRole(senior, 'admin');
}

/** In the departure's own commit, because one that is cut short afterwards is never run again. */
async function handOn(db, batch, conversationId, leaver) {
  const { docs: seniors } = await membersOf(db, conversationId).limit(2).get();
  const heir = seniors.find(({ id }) => id !== leaver.id);
  if (heir && heir.get('role') !== 'admin') setIfUnchanged(batch, heir, asRole('admin'));
}

/** `shutOut(batch, head)` gives the head's fields that keep the member from later keys. */
async function depart(context, conversationId, uid, shutOut) {
  const { db } = context;
  await retryOnConflict(async () => {
    const [head, membership] = await db.getAll(
      headOf(db, conversationId),
      db.doc(membershipPath(conversationId, uid)),
    );
    if (!membership.exists) return;
    const batch = db.batch();
    if (membership.get('role') === 'admin') await handOn(db, batch, conversationId, membership);
    batch.delete(membership.ref, { lastUpdateTime: membership.updateTime });
    batch.delete(head.ref.collection('reads').doc(uid));
    await batch.update(head.ref, { memberCount: FieldValue.increment(-1), ...shutOut(batch, head) }).commit();
  });
  await keepAnAdmin(context, conversationId);
}

export const leaveGroup = (context, uid, { conversationId }) =>
  depart(context, conversationId, uid, (_, head) => rotateSoon(context, head));

/** The key changes at once, and the invite link no longer lets this member in. */
export async function removeMember(context, uid, { conversationId, memberId }) {
  await requireAdmin(context, conversationId, uid);
  await depart(context, conversationId, memberId, (batch, head) => {
    batch.set(head.ref.collection('removed').doc(memberId), {});
    return raiseEpoch(context.db, batch, conversationId);
  });
}

export async function setRole(context, uid, { conversationId, memberId, role }) {
  await requireAdmin(context, conversationId, uid);
  const membership = await context.db.doc(membershipPath(conversationId, memberId)).get();
  if (!membership.exists) throw new AppError('item/gone');
  await giveRole(membership, role);
  await keepAnAdmin(context, conversationId);
}
