// A group has at most one invite link. Whoever has it can join, until an admin revokes it.
import { randomBytes } from 'node:crypto';
import { AppError } from '@haatbaat/domain/errors.js';
import { deleteAll } from '../store/pages.js';
import { headOf, invitesOf, membershipPath, requireAdmin } from './documents.js';
import { admitMembers } from './members.js';

/** `active` makes or revokes the link; without it the link is only read. */
export async function setInvite(context, uid, { conversationId, active }) {
  const { db } = context;
  await requireAdmin(context, conversationId, uid);
  if (active === false) await deleteAll(invitesOf(db, conversationId));
  const [invite] = (await invitesOf(db, conversationId).limit(1).get()).docs;
  if (invite || !active) return { code: invite?.id ?? null };

  const code = randomBytes(12).toString('hex');
  await db.doc(`chatInvites/${code}`).create({ conversationId });
  return { code };
}

export async function readInvite({ db }, uid, { code }) {
  const conversationId = (await db.doc(`chatInvites/${code}`).get()).get('conversationId');
  if (!conversationId) throw new AppError('chat/invite-gone');
  const [head, membership, removal] = await db.getAll(
    headOf(db, conversationId),
    db.doc(membershipPath(conversationId, uid)),
    headOf(db, conversationId).collection('removed').doc(uid),
  );
  if (removal.exists && !membership.exists) throw new AppError('chat/was-removed');
  const { name, photoUrl, memberCount } = head.data();
  return { conversationId, name, photoUrl, memberCount, isMember: membership.exists };
}

export async function joinByInvite(context, uid, input) {
  const { conversationId } = await readInvite(context, uid, input);
  await admitMembers(context, conversationId, [uid]);
}
