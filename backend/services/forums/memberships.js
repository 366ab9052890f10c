// All of a member's forums are in one document, so the feed and the rules need a single read.
import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_JOINED_GROUPS } from '@haatbaat/domain/forums/groups.js';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';

export async function readGroupIds({ db }, uid) {
  return (await db.doc(`memberships/${uid}`).get()).get('groupIds') ?? [];
}

/** Joins or leaves. It takes the wanted state, so a repeat changes nothing. */
export function setMembership({ db }, uid, { groupId, joined }) {
  return retryOnConflict(async () => {
    const [membership, group] = await readAll(db, [`memberships/${uid}`, `groups/${groupId}`]);
    if (!group.exists) throw new AppError('item/gone');
    const before = membership.get('groupIds') ?? [];
    if (before.includes(groupId) === joined) return;
    if (joined && before.length >= MAX_JOINED_GROUPS) {
      throw new AppError('forums/too-many-groups', { max: MAX_JOINED_GROUPS });
    }
    const groupIds = joined ? [...before, groupId] : before.filter((id) => id !== groupId);
    await setIfUnchanged(db.batch(), membership, { groupIds })
      .update(group.ref, { memberCount: FieldValue.increment(joined ? 1 : -1) })
      .commit();
  });
}
