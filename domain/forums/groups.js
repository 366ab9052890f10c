import { boolean, object } from 'yup';
import { CROP_IDS, cropWords } from '../crops/index.js';
import { choice, documentId } from '../fields.js';
import { inLanguage } from '../languages.js';
import { translations } from '../text/fields.js';
import { matcherFor } from '../text/fold.js';

/** As many as one Firestore `in` query takes, so a member's groups are always read at one go. */
export const MAX_JOINED_GROUPS = 30;

export const MAX_FORUMS = 300;

/** What a forum is about. It picks the forum's picture; a `crop` forum also names its crop. */
export const TOPICS = [
  'crop',
  'general',
  'soil',
  'water',
  'organic',
  'livestock',
  'machines',
  'selling',
  'schemes',
];

/** Takes the questions about a crop that has no forum of its own. */
export const GENERAL_FORUM_ID = 'general';

export const cropForumId = (cropId) => `crop-${cropId}`;

export const membershipSchema = object({ groupId: documentId(), joined: boolean().required() });

export const forumSchema = object({
  name: translations({ min: 2, max: 60 }),
  topic: choice(TOPICS),
  cropId: choice(CROP_IDS).when('topic', { is: 'crop', otherwise: (field) => field.notRequired().strip() }),
});

/** A forum as a member sees it in a list. */
export const groupCard = (id, { name, topic, cropId, memberCount, questionCount }, language) => ({
  id,
  name: inLanguage(name, language),
  ...(cropId ? { cropId } : { topic }),
  memberCount,
  questionCount,
});

/** The cards that a query names. A crop's forum answers to the crop's name in any language. */
export function findGroups(groups, query) {
  const matches = matcherFor(query);
  return groups.filter(({ name, cropId }) => matches([name, ...cropWords(cropId)].join(' ')));
}
