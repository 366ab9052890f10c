import { deliverToFriends } from '@haatbaat/backend/services/feed/readers.js';
import { FieldValue } from 'firebase-admin/firestore';
import { postFields } from '../../dev/seed/feed.js';

/** Stores a post, delivers it as its trigger would, and gives its id. */
export async function addPost(context, authorId, content = {}) {
  const fields = postFields(authorId, {
    text: 'Sowing is done',
    createdAt: FieldValue.serverTimestamp(),
    ...content,
  });
  const { id } = await context.db.collection('posts').add(fields);
  await deliverToFriends(context, id);
  return id;
}

export async function addComment({ db }, authorId, postId, text = 'Well done') {
  return (
    await db.collection('comments').add({ authorId, postId, text, createdAt: FieldValue.serverTimestamp() })
  ).id;
}

/** Stores a forum with these members in it, and gives its id. */
export async function addGroupOf({ db }, uids, name = { en: 'Water savers' }) {
  const group = db.collection('groups').doc();
  const batch = db
    .batch()
    .set(group, { kind: 'forum', name, topic: 'water', memberCount: uids.length, questionCount: 0 });
  for (const uid of uids) {
    batch.set(db.doc(`memberships/${uid}`), { groupIds: FieldValue.arrayUnion(group.id) }, { merge: true });
  }
  await batch.commit();
  return group.id;
}
