// Every filter here is an equality on a key of `terms`, which Firestore serves with no composite index.
import {
  ANSWERED_TERM,
  countMatches,
  cropTerm,
  languageTerm,
  problemTerm,
  wishesIn,
} from '@haatbaat/domain/forums/search.js';
import { Filter } from 'firebase-admin/firestore';
import { blockedEitherWay } from '../friends/sides.js';
import { CARD_FIELDS, notBy, questionsWith, replyOf } from './documents.js';
import { PAGE_SIZE } from './paging.js';

const FOR_EACH_WORD = 8;
const SIMILAR_COUNT = 3;

const holdsAny = (terms) => Filter.or(...terms.map((term) => Filter.where(`terms.${term}`, '==', true)));

/** Questions that hold a term of each of these lists. */
async function holding(context, termLists, limit) {
  const questions = questionsWith(context, [...CARD_FIELDS, 'terms']);
  return (
    await questions
      .where(Filter.and(...termLists.map(holdsAny)))
      .limit(limit)
      .get()
  ).docs;
}

const withEveryWord = (context, wishes, required, limit) =>
  holding(context, [...required, ...wishes.map(({ close }) => close)], limit);

async function withSomeWord(context, wishes, required) {
  const lookUp = ({ close, loose }) => holding(context, [...required, [...close, ...loose]], FOR_EACH_WORD);
  return (await Promise.all(wishes.map(lookUp))).flat();
}

/** The best first: by words matched, language and crop, and then by how far the answers can be trusted. */
async function rank(context, uid, found, { wishes, language }) {
  const meritOf = (question) => [
    countMatches(wishes, question.get('terms')),
    question.get('language') === language,
    wishes.some(({ close }) => close.includes(cropTerm(question.get('cropTag')))),
    question.get('expertAnswered'),
    Boolean(question.get('acceptedAnswerId')),
    question.get('score'),
    question.get('createdAt').toMillis(),
  ];
  return [...new Map(found.map((question) => [question.id, question])).values()]
    .filter(notBy(await blockedEitherWay(context, uid)))
    .map((question) => ({ card: replyOf(question, CARD_FIELDS), merit: meritOf(question) }))
    .sort((a, b) => b.merit.map((value, index) => value - a.merit[index]).find(Boolean) ?? 0)
    .map(({ card, merit: [matches] }) => ({ card, matches }));
}

/** Questions with every word of the query, or failing that with as many as any has. */
export async function searchQuestions(context, uid, { query, language }) {
  const wishes = wishesIn(query);
  if (wishes.length === 0) return { items: [] };

  // A common word has more questions than a page, so the most useful are looked for first.
  const own = [languageTerm(language)];
  let found = [];
  for (const required of [[own, [ANSWERED_TERM]], [own], []]) {
    const more = await withEveryWord(context, wishes, required, PAGE_SIZE);
    found = [...found, ...more];
    if (more.length === PAGE_SIZE) break;
  }
  if (found.length < PAGE_SIZE) found = [...found, ...(await withSomeWord(context, wishes, []))];

  const ranked = await rank(context, uid, found, { wishes, language });
  const best = ranked.filter(({ matches }) => matches === ranked[0].matches);
  return { items: best.slice(0, PAGE_SIZE).map(({ card }) => card) };
}

/** Answered questions, in the asker's language and about their crop, that are like the one being written. */
export async function findSimilar(context, uid, { title, cropTag, problem, language }) {
  const wishes = wishesIn(title).filter(({ close }) => !close.includes(cropTerm(cropTag)));
  if (cropTag && problem) wishes.push({ close: [problemTerm(problem)], loose: [] });
  if (wishes.length === 0) return { items: [] };

  const required = [ANSWERED_TERM, languageTerm(language), cropTag && cropTerm(cropTag)]
    .filter(Boolean)
    .map((term) => [term]);
  const found = await Promise.all([
    withSomeWord(context, wishes, required),
    wishes.length > 1 ? withEveryWord(context, wishes, required, SIMILAR_COUNT) : [],
  ]);
  const ranked = await rank(context, uid, found.flat(), { wishes, language });
  const alike = ranked.filter(({ matches }) => matches >= wishes.length / 3);
  return { items: alike.slice(0, SIMILAR_COUNT).map(({ card }) => card) };
}
