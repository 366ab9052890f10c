import { firstReaders } from '@haatbaat/domain/feed/posts.js';
import { cropForumId } from '@haatbaat/domain/forums/groups.js';
import { HOUR, MINUTE } from '@haatbaat/domain/time.js';
import { storeMedia } from '../page/mediaFolder.js';
import { drawScene } from './fieldScenes.js';
import { HOMES } from './members.js';
import { SAMPLE_POSTS } from './samplePosts.js';

/** A post's fields as the app writes them, but for `createdAt`. */
export const postFields = (authorId, { groupId = null, ...content }) => ({
  authorId,
  groupId,
  readers: firstReaders(authorId, groupId),
  text: '',
  photos: [],
  video: null,
  repostOf: null,
  ...content,
});

// The running triggers deliver these posts to friends, and count their likes and comments.
async function seedLanguage({ db, now }, language, index) {
  const [farmer, neighbour] = [`farmer-${language}`, `neighbour-${language}`];
  const [cropId] = HOMES[language].crops;
  const texts = SAMPLE_POSTS[language];
  const ago = (hours) => new Date(now() - hours * HOUR - index * 17 * MINUTE);
  const batch = db.batch();

  async function addPost(name, authorId, hours, scenes, groupId) {
    const urls = await Promise.all(
      scenes.map((scene) => storeMedia(authorId, 'scene.svg', drawScene(scene, cropId))),
    );
    const photos = urls.map((url) => ({ url, thumbUrl: url }));
    batch.set(
      db.doc(`posts/${name}-${language}`),
      postFields(authorId, { groupId, text: texts[name], photos, createdAt: ago(hours) }),
    );
  }
  await addPost('harvest', neighbour, 2, ['harvest']);
  await addPost('tip', neighbour, 6, ['field', 'harvest'], cropForumId(cropId));
  await addPost('field', farmer, 26, ['field']);

  const postId = `harvest-${language}`;
  await batch
    .set(db.doc(`comments/${postId}`), { postId, authorId: farmer, text: texts.comment, createdAt: ago(1) })
    .set(db.doc(`likes/${postId}_${farmer}`), { postId, userId: farmer })
    .commit();
}

export async function seedFeed(context) {
  if ((await context.db.doc('posts/harvest-en').get()).exists) return;
  await Promise.all(Object.keys(HOMES).map((language, index) => seedLanguage(context, language, index)));
}
