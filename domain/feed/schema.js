import { array, mixed, object } from 'yup';
import { documentId, fault, text } from '../fields.js';

export const MAX_POST_LENGTH = 2000;
const MAX_COMMENT_LENGTH = 1000;
export const MAX_POST_PHOTOS = 4;

/** A post as its author writes it. Its photos and video are still files on the phone. */
export const postSchema = object({
  text: text({ max: MAX_POST_LENGTH, multiline: true }).test(
    'something',
    fault('feed/empty'),
    (words, { parent }) => Boolean(words || parent.photos.length || parent.video || parent.repostOf),
  ),
  photos: array(mixed())
    .default([])
    .max(MAX_POST_PHOTOS, fault('field/too-many', { max: MAX_POST_PHOTOS })),
  video: mixed().nullable().default(null),
  groupId: documentId().nullable().default(null),
  repostOf: documentId().nullable().default(null),
});

export const commentSchema = object({ text: text({ min: 1, max: MAX_COMMENT_LENGTH, multiline: true }) });
