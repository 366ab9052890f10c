import { AppError } from '@haatbaat/domain/errors.js';
import { findUidByPhone } from '../signIn/signIn.js';
import { readAll } from '../store/pages.js';
import { sidePath, statusOf } from './sides.js';

/** A member's public details and the viewer's own side of the friendship, or null if there is no such member. */
export async function readMemberPage({ db }, viewerId, uid) {
  const [profile, side] = await readAll(db, [`profiles/${uid}`, sidePath(viewerId, uid)]);
  if (!profile.get('name')) return null;
  const { name, village, districtId, stateId, crops, photoUrl, expert } = profile.data();
  return { uid, name, village, districtId, stateId, crops, photoUrl, expert, status: statusOf(side) };
}

export async function findMemberByPhone(context, viewerId, phone) {
  const uid = await findUidByPhone(context, phone);
  if (uid === viewerId) throw new AppError('friends/self');
  return uid && readMemberPage(context, viewerId, uid);
}
