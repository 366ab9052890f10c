import { AppError } from '@haatbaat/domain/errors.js';
import { excerptOf, firstReaders } from '@haatbaat/domain/feed/posts.js';
import { postDocument } from '../session/postDocument.js';
import { removeUpload } from '../session/uploads.js';
import { dropAttachments, uploadAttachments } from './attachments.js';
import { addToLists, dropFromLists } from './openLists.js';
import { postPage, restOfPost } from './resources.js';

/**
 * Queues what postSchema gives, with the `group` and the `original` card to show meanwhile.
 * A video can take an hour on 2G, so it does not hold up the posts behind it.
 */
export function publishPost(session, post) {
  const id = session.newId();
  return session.queue.add({ id, kind: 'post', lane: post.video ? id : 'posts', payload: post });
}

/** An unsent post is deleted on the server too: it may have been stored though its reply was lost. */
export async function deletePost(session, postId) {
  const { queue } = session;
  const unsent = queue.find(postId);
  await queue.discard(postId);
  await queue.add({
    id: `deletePost/${postId}`,
    kind: 'deletePost',
    lane: unsent?.lane,
    payload: { postId },
  });
  if (!unsent) return;
  for (const url of Object.values(unsent.payload.urls ?? {})) {
    await removeUpload(session, url);
  }
  await dropAttachments(session, unsent.payload);
}

/** The card of a post that this member has just written, without its pictures. */
export const ownCard = (uid, id, at, { text, group, original }) => ({
  id,
  authorId: uid,
  at,
  text,
  group,
  original,
  likes: 0,
  comments: 0,
});

async function sendPost(session, post, options) {
  const { text, groupId, repostOf } = post;
  const { photos, video } = await uploadAttachments(session, post, options);
  const fields = { text, groupId, repostOf, photos, video, readers: firstReaders(session.uid, groupId) };
  await postDocument(session, `posts/${options.id}`, fields).catch((error) => {
    throw error.code === 'access/denied' && groupId
      ? new AppError('feed/not-in-group', { group: post.group.name })
      : error;
  });

  await session.cache.write(restOfPost(options.id).key, { text, photoUrls: photos.map(({ url }) => url) });
  await addToLists(session, {
    ...ownCard(session.uid, options.id, session.now(), post),
    text: excerptOf(text),
    more: excerptOf(text) !== text,
    thumbs: photos.map(({ thumbUrl }) => thumbUrl),
    video,
  });
  await dropAttachments(session, post);
}

async function sendDeletion(session, { postId }) {
  await session.call('feed.delete', { postId });
  await dropFromLists(session, ({ id }) => id === postId);
  await Promise.all([postPage(postId), restOfPost(postId)].map(({ key }) => session.cache.remove(key)));
}

export const postSenders = { post: sendPost, deletePost: sendDeletion };
