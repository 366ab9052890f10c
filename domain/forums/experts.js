import { CROP_IDS, cropName } from '../crops/index.js';
import { LANGUAGE_CODES } from '../languages.js';
import { DAY } from '../time.js';
import { TOPICS } from './groups.js';

/** Every expert sees this queue. Each other queue is named by its expert's user id. */
export const GENERAL_QUEUE = 'general';

export const OVERDUE_AFTER = DAY;

const PROBLEM_TAGS = ['pest', 'disease', 'growth'];

/** What an expert can be appointed for: a crop, a kind of problem in any crop, or a forum's topic. */
export const EXPERT_TAGS = [...CROP_IDS, ...PROBLEM_TAGS, ...TOPICS.filter((topic) => topic !== 'crop')];

export function tagName(t, tag) {
  if (CROP_IDS.includes(tag)) return cropName(t, tag);
  return t(PROBLEM_TAGS.includes(tag) ? `forums.problems.${tag}` : `forums.topics.${tag}`);
}

export const tagsOf = ({ cropTag, problem }, group) =>
  EXPERT_TAGS.filter((tag) => [cropTag, problem, group.topic].includes(tag));

/** An expert with no language on record gets every language. */
export const languagesOf = ({ expertLanguages }) =>
  expertLanguages?.length ? expertLanguages : LANGUAGE_CODES;

/** The queues that hold a waiting question, given the experts who could take it. There is always one. */
export function queuesFor({ tags, language, lastExpertId, waitedFor }, experts) {
  const suits = (expert) =>
    expert.expertTags.some((tag) => tags.includes(tag)) && languagesOf(expert).includes(language);
  const own = experts.some(({ uid }) => uid === lastExpertId)
    ? [lastExpertId]
    : experts.filter(suits).map(({ uid }) => uid);
  return own.length === 0 || waitedFor > OVERDUE_AFTER ? [...own, GENERAL_QUEUE] : own;
}
