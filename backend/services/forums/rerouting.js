// Moves waiting questions between queues as experts come and go, and as time passes.
import { isDeepStrictEqual } from 'node:util';
import { GENERAL_QUEUE, OVERDUE_AFTER } from '@haatbaat/domain/forums/experts.js';
import { pagesOf } from '../store/pages.js';
import { waitingLongerThan } from './queue.js';
import { isActiveExpert, settleQuestion } from './standing.js';

const AT_A_TIME = 25;

async function reroute(context, waitedFor, isAffected) {
  const waiting = waitingLongerThan(context, waitedFor, ['tags', 'queues', 'waitingSince']).orderBy(
    'waitingSince',
  );
  for await (const questions of pagesOf(waiting, AT_A_TIME)) {
    const affected = questions.filter((question) => isAffected(question.data()));
    await Promise.all(affected.map(({ id }) => settleQuestion(context, id)));
  }
}

const dutyOf = (account) =>
  isActiveExpert(account) ? { tags: account.expertTags, languages: account.expertLanguages } : null;

/** Follows a change to an account: an expert was appointed, removed, suspended or given other tags. */
export async function rerouteForAccount(context, uid, before, after) {
  const duty = dutyOf(after);
  if (isDeepStrictEqual(dutyOf(before), duty)) return;
  await reroute(
    context,
    0,
    ({ queues, tags }) => queues.includes(uid) || tags.some((tag) => duty?.tags.includes(tag)),
  );
}

/** An expert may be ill or away, so after a day every expert sees the question. */
export const openOverdueToAll = (context) =>
  reroute(context, OVERDUE_AFTER, ({ queues }) => !queues.includes(GENERAL_QUEUE));
