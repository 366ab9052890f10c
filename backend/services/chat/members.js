// Who is in a group. Each step changes the memberships and the head's count in one batch, so it can be repeated.
import { AppError } from '@haatbaat/domain/errors.js';
import { chunk } from '@haatbaat/domain/chunk.js';
import { FieldValue } from 'firebase-admin/firestore';
import { friendsAmong } from '../friends/sides.js';
import { readMemberCards } from '../profile/members.js';
import { retryOnConflict } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { headOf, membershipPath, membersOf, requireAdmin, requireMember } from './documents.js';
import { addNeeds, currentKeys, devicesOf } from './needs.js';

const MEMBERS_PER_BATCH = 200;
const MEMBERS_PER_PAGE = 40;

export const addMembership = ({ db, now }, batch, conversationId, uid, role) =>
  batch.create(db.doc(membershipPath(conversationId, uid)), {
    conversationId,
    uid,
    role,
    joinedAt: new Date(now()),
    changedAt: FieldValue.serverTimestamp(),
  });

async function admitBatch(context, conversationId, uids) {
  const { db } = context;
  const memberships = await readAll(
    db,
    uids.map((uid) => membershipPath(conversationId, uid)),
  );
  const newcomers = uids.filter((_, index) => !memberships[index].exists);
  if (newcomers.length === 0) return;

  const [devices, { keyIds }] = await Promise.all([
    devicesOf(db, newcomers),
    currentKeys(db, conversationId),
  ]);
  const batch = db.batch();
  newcomers.forEach((uid) => addMembership(context, batch, conversationId, uid, 'member'));
  const call = addNeeds(context, batch, { conversationId, keyIds, devices });
  const memberCount = FieldValue.increment(newcomers.length);
  await batch.update(headOf(db, conversationId), { memberCount, ...call }).commit();
}

export async function admitMembers(context, conversationId, uids) {
  for (const some of chunk([...new Set(uids)], MEMBERS_PER_BATCH)) {
    await retryOnConflict(() => admitBatch(context, conversationId, some));
  }
}

export async function requireFriends(context, uid, memberIds) {
  const friends = new Set(await friendsAmong(context, uid, memberIds));
  if (!memberIds.every((id) => friends.has(id))) throw new AppError('chat/not-friends');
}

export async function addMembers(context, uid, { conversationId, memberIds }) {
  await requireAdmin(context, conversationId, uid);
  await requireFriends(context, uid, memberIds);
  await admitMembers(context, conversationId, memberIds);
}

export async function listMembers(context, uid, { conversationId, after }) {
  await requireMember(context, conversationId, uid);
  const all = membersOf(context.db, conversationId);
  const rest = after
    ? all.startAfter(after.role, new Date(after.joinedAt), `${conversationId}_${after.id}`)
    : all;
  const { docs } = await rest.limit(MEMBERS_PER_PAGE).get();
  const items = docs.map((membership) => ({ id: membership.get('uid'), role: membership.get('role') }));
  const last = docs[MEMBERS_PER_PAGE - 1];
  return {
    items,
    members: await readMemberCards(
      context,
      items.map(({ id }) => id),
    ),
    next: last ? { ...items.at(-1), joinedAt: last.get('joinedAt').toMillis() } : null,
  };
}
