// Where chat's documents are, and the checks that every group operation starts with.
import { directId, isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { FieldPath } from 'firebase-admin/firestore';

export const headOf = (db, conversationId) => db.doc(`conversations/${conversationId}`);

/** Every send's rule reads this, so it is kept apart from the busy head. */
export const epochOf = (db, conversationId) => db.doc(`conversations/${conversationId}/state/epoch`);

export const membershipPath = (conversationId, uid) => `chatMembers/${conversationId}_${uid}`;

/** Admins first, and then by who has been in the group longest. */
export const membersOf = (db, conversationId) =>
  db
    .collection('chatMembers')
    .where('conversationId', '==', conversationId)
    .orderBy('role')
    .orderBy('joinedAt')
    .orderBy(FieldPath.documentId());

export const groupsOf = (db, uid) => db.collection('chatMembers').where('uid', '==', uid);

export const directChatsOf = (db, uid) =>
  db.collection('conversations').where('memberIds', 'array-contains', uid);

export const invitesOf = (db, conversationId) =>
  db.collection('chatInvites').where('conversationId', '==', conversationId);

export async function requireMember({ db }, conversationId, uid) {
  const membership = await db.doc(membershipPath(conversationId, uid)).get();
  if (!membership.exists) throw new AppError('chat/not-member');
  return membership;
}

/** Refuses anybody who is not in the conversation. Gives the time from which the member may read it. */
export async function requireInChat(context, uid, conversationId) {
  if (!isDirect(conversationId)) {
    return (await requireMember(context, conversationId, uid)).get('joinedAt').toMillis();
  }
  const peerId = peerOf(conversationId, uid);
  if (!peerId || conversationId !== directId(uid, peerId)) throw new AppError('access/denied');
  return 0;
}

export async function requireAdmin(context, conversationId, uid) {
  const membership = await requireMember(context, conversationId, uid);
  if (membership.get('role') !== 'admin') throw new AppError('chat/not-admin');
}
