// The questions that wait for an expert.
import { AppError } from '@haatbaat/domain/errors.js';
import { GENERAL_QUEUE, languagesOf, OVERDUE_AFTER } from '@haatbaat/domain/forums/experts.js';
import { blockedEitherWay } from '../friends/sides.js';
import { countOf } from '../store/pages.js';
import { CARD_FIELDS, notBy, questionsWith, replyOf } from './documents.js';
import { readOwnLanguagesFirst, readPage } from './paging.js';
import { settleQuestion } from './standing.js';

const FIELDS = [...CARD_FIELDS, 'waitingSince'];
const OPERATOR_FIELDS = [...FIELDS, 'groupId', 'tags', 'queues', 'body', 'photoUrl', 'voiceUrl'];
const OLDEST_FIRST = { time: 'waitingSince', direction: 'asc' };

/** A page of the expert's `own` queue or of the `general` one. The first page says how many wait in all. */
export async function listQueue(context, expert, { queue, after }) {
  const name = queue === 'own' ? expert.uid : GENERAL_QUEUE;
  const waiting = questionsWith(context, FIELDS).where('queues', 'array-contains', name);
  const [{ docs, next }, blocked, total] = await Promise.all([
    queue === 'own'
      ? readPage(waiting, OLDEST_FIRST, after)
      : readOwnLanguagesFirst(waiting, OLDEST_FIRST, languagesOf(expert), after),
    blockedEitherWay(context, expert.uid),
    after ? null : countOf(waiting),
  ]);
  const items = docs.filter(notBy(blocked.add(expert.uid))).map((question) => replyOf(question, FIELDS));
  return { items, next, ...(!after && { total: total - (docs.length - items.length) }) };
}

/** Leaves a question to the other experts. When none is left, it goes to the general queue. */
export const skipQuestion = (context, uid, { questionId }) =>
  settleQuestion(context, questionId, ({ skippedBy }) => ({ skippedBy: [...new Set([...skippedBy, uid])] }));

/** For a follow-up that needs no reply, such as a thank-you. It cannot close an unanswered question. */
export const closeFollowUp = (context, { questionId, seenUntil }) =>
  settleQuestion(context, questionId, ({ expertAnswered, closedAt }) => {
    if (!expertAnswered) throw new AppError('access/denied');
    return { closedAt: Math.max(closedAt ?? 0, Math.min(seenUntil, context.now())) };
  });

export const waitingLongerThan = (context, time, fields) =>
  questionsWith(context, fields).where('waitingSince', '<=', new Date(context.now() - time));

export const countOverdueQuestions = (context) => countOf(waitingLongerThan(context, OVERDUE_AFTER, []));

/** For the operator: the questions that have waited over a day, oldest first. */
export async function listOverdueQuestions(context, { after } = {}) {
  const { docs, next } = await readPage(
    waitingLongerThan(context, OVERDUE_AFTER, OPERATOR_FIELDS),
    OLDEST_FIRST,
    after,
  );
  return { items: docs.map((question) => replyOf(question, [...OPERATOR_FIELDS, 'authorId'])), next };
}
