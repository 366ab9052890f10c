// Members as chat sees them: a card, the current key of each slot, and the key history.
import { FieldValue } from 'firebase-admin/firestore';
import { cardOf } from '../profile/members.js';
import { unlessGone } from '../store/conflicts.js';
import { pagesOf, writeEach } from '../store/pages.js';
import { addNeeds, currentKeys } from './needs.js';
import { directChatsOf, groupsOf, headOf } from './documents.js';
import { rotateSoon } from './rotation.js';

const KEYS_LISTED = 100;

async function readPerson(db, uid) {
  const [profile, history] = await Promise.all([
    db.doc(`profiles/${uid}`).get(),
    db.collection(`profiles/${uid}/keys`).orderBy('publishedAt', 'desc').limit(KEYS_LISTED).get(),
  ]);
  return {
    uid,
    ...cardOf(profile.data()),
    publicKey: profile.get('publicKey'),
    litePublicKey: profile.get('litePublicKey'),
    keys: history.docs
      .map((key) => ({ publicKey: key.get('publicKey'), publishedAt: key.get('publishedAt').toMillis() }))
      .reverse(),
  };
}

/** A deleted member has no name and no current key, but keeps the history that signed their messages. */
export const readPeople = ({ db }, uids) => Promise.all(uids.map((uid) => readPerson(db, uid)));

/** Has everybody in a direct chat with this member look them up again. */
export function markPersonChanged({ db }, uid) {
  const now = FieldValue.serverTimestamp();
  return writeEach(directChatsOf(db, uid), (batch, head) =>
    batch.update(head.ref, { peopleChangedAt: now, changedAt: now }),
  );
}

/** A member published a key: their groups owe it their current keys, and later shut the old device out. */
export async function welcomeDevice(context, uid, publicKey) {
  const { db } = context;
  await markPersonChanged(context, uid);
  for await (const memberships of pagesOf(groupsOf(db, uid))) {
    for (const conversationId of memberships.map((membership) => membership.get('conversationId'))) {
      const head = await headOf(db, conversationId).get();
      if (!head.exists) continue;
      const { keyIds } = await currentKeys(db, conversationId);
      const batch = db.batch();
      const call = addNeeds(context, batch, { conversationId, keyIds, devices: [publicKey] });
      await unlessGone(batch.update(head.ref, { ...call, ...rotateSoon(context, head) }).commit());
    }
  }
}
