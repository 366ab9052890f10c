import { blockedEitherWay } from '../friends/sides.js';
import { CARD_FIELDS, notBy, questionsWith, replyOf } from './documents.js';
import { readOwnLanguagesFirst, readPage } from './paging.js';

export const SORTS = {
  newest: { time: 'createdAt', direction: 'desc' },
  votes: { ranks: ['score'], time: 'createdAt', direction: 'desc' },
};

const OWN_FIELDS = [...CARD_FIELDS, 'waitingSince', 'unread', 'hidden'];

export async function listQuestions(context, uid, { groupId, sort, language, after }) {
  const inGroup = questionsWith(context, CARD_FIELDS)
    .where('groupId', '==', groupId)
    .where('listed', '==', true);
  const [{ docs, next }, blocked] = await Promise.all([
    readOwnLanguagesFirst(inGroup, SORTS[sort], [language], after),
    blockedEitherWay(context, uid),
  ]);
  return { items: docs.filter(notBy(blocked)).map((question) => replyOf(question, CARD_FIELDS)), next };
}

/** A member's own questions, with the latest to be asked or answered first. */
export async function listOwnQuestions(context, uid, { after }) {
  const own = questionsWith(context, OWN_FIELDS).where('authorId', '==', uid);
  const { docs, next } = await readPage(own, { time: 'activeAt', direction: 'desc' }, after);
  return { items: docs.map((question) => replyOf(question, OWN_FIELDS)), next };
}
