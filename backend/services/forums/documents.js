// The queries and the shapes that the forums' services share.
import { uploadsOf } from '@haatbaat/domain/forums/writing.js';
import { LANGUAGES } from '@haatbaat/domain/languages.js';
import { plain } from '../store/plain.js';

export const CARD_FIELDS = [
  'title',
  'cropTag',
  'language',
  'thumbUrl',
  'voiceSec',
  'answerCount',
  'expertAnswered',
  'acceptedAnswerId',
  'deleted',
  'createdAt',
];

/** A question or an answer as it goes into a reply. Empty fields stay behind, to keep it small. */
export function replyOf(document, fields) {
  const filled = fields.map((field) => [field, plain(document.get(field))]).filter(([, value]) => value);
  return { id: document.id, score: document.get('score'), ...Object.fromEntries(filled) };
}

/** Questions with only these fields, since their search terms are most of their size. */
export const questionsWith = ({ db }, fields) =>
  db.collection('questions').select('authorId', 'score', ...fields);

const shownReplies = ({ db }, questionId) =>
  db.collection('answers').where('questionId', '==', questionId).where('hidden', '==', false);

export const answersTo = (context, questionId) =>
  shownReplies(context, questionId).where('isFollowUp', '==', false);

/** What the asker added later, oldest first. */
export const followUpsTo = (context, questionId) =>
  shownReplies(context, questionId).where('isFollowUp', '==', true).orderBy('createdAt');

export const lastExpertAnswerTo = (context, questionId) =>
  shownReplies(context, questionId).where('isExpert', '==', true).orderBy('createdAt', 'desc').limit(1);

export const notBy = (uids) => (document) => !uids.has(document.get('authorId'));

/** The script tells the language. Speech, and Hindi in Latin letters, are taken to be in the app's language. */
export function languageOf(text, appLanguage) {
  const written = LANGUAGES.filter(
    ({ script }) => script !== 'Latin' && new RegExp(`\\p{Script=${script}}{2}`, 'u').test(text),
  ).map(({ code }) => code);
  return written.length === 0 || written.includes(appLanguage) ? appLanguage : written[0];
}

export async function removeUploads({ mediaStore }, userId, writing) {
  await Promise.all(uploadsOf(writing).map((url) => mediaStore?.remove(url, { userId })));
}
