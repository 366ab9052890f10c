// Posts and what hangs on them. Who is in a post's audience is tried in feed.test.js.
import { MAX_POST_PHOTOS } from '@haatbaat/domain/feed/schema.js';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import { doc, increment, serverTimestamp, where } from 'firebase/firestore/lite';
import { HELD_UP, OWNER_WRITES, OWNERS } from './world.js';

const PHOTO = { url: 'https://files.example/a.jpg', thumbUrl: 'https://files.example/b.jpg' };
const VIDEO = {
  url: 'https://files.example/a.mp4',
  thumbUrl: null,
  durationSec: 9,
  sizeBytes: MAX_FILE_BYTES,
};

const turnFor = (item) => ({ used: increment(1), item, takenAt: serverTimestamp() });

const writing = (name, fields) => ({
  path: (uid) => `${name}/${uid}`,
  fields: (uid) => ({ authorId: uid, createdAt: serverTimestamp(), text: 'Rain', ...fields(uid) }),
  filters: (uid) => [where('authorId', '==', uid)],
  batchedWith: (batch, item, uid) =>
    batch.set(doc(item.firestore, 'postingTurns', uid), turnFor(item), { merge: true }),
  refusedWhen: {
    'with no turn': { batchedWith: null },
    'with an underscore in its id': { path: `${name}/a_b` },
  },
});

export const feedRows = {
  posts: {
    ...writing('posts', (uid) => ({
      groupId: null,
      readers: [uid],
      photos: [],
      video: null,
      repostOf: null,
    })),
    allow: { get: OWNERS, create: ['owner'] },
    taken: [
      { text: '', photos: Array(MAX_POST_PHOTOS).fill(PHOTO) },
      { text: '', video: VIDEO },
      { text: '', repostOf: 'for-friends' },
      { groupId: 'forum', readers: ['owner', 'group:forum'] },
    ],
    refused: [
      { text: '' },
      { photos: Array(MAX_POST_PHOTOS + 1).fill(PHOTO) },
      { photos: [PHOTO, PHOTO, PHOTO, { ...PHOTO, url: 7 }] },
      { photos: [PHOTO], video: VIDEO },
      { video: { ...VIDEO, sizeBytes: MAX_FILE_BYTES + 1 } },
      { repostOf: 'a/b' },
      { authorId: 'member', readers: ['member'] },
      { readers: ['owner', 'stranger'] },
      { groupId: 'other', readers: ['owner', 'group:other'] },
      { groupId: 'forum', readers: ['owner', 'group:forum', 'group:other'] },
      { likeCount: 99 },
    ],
  },

  comments: {
    ...writing('comments', () => ({ postId: 'for-friends' })),
    allow: { get: OWNERS, create: ['owner'], delete: ['owner'] },
    refused: [{ postId: 'of-a-stranger' }],
  },

  likes: {
    path: (uid) => `likes/for-friends_${uid}`,
    fields: (uid) => ({ postId: 'for-friends', userId: uid }),
    filters: (uid) => [where('userId', '==', uid)],
    allow: { ...OWNER_WRITES, delete: ['owner'] },
    refusedWhen: {
      ...HELD_UP,
      'under a second id': { path: 'likes/second_owner' },
      'from outside the audience': { by: 'stranger' },
    },
  },

  postingTurns: {
    path: (uid) => `postingTurns/${uid}`,
    stored: () => ({ used: 1 }),
    fields: (_, db) => turnFor(doc(db, 'posts/one')),
    allow: { get: OWNERS, ...OWNER_WRITES },
    refused: [{ used: 0 }],
  },
};
