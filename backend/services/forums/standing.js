// A question's standing is its counts, its search terms and the queues that hold it. It is worked out
// afresh from the answers after every change, so no order of answering, hiding and deleting can skew it.
import { AppError } from '@haatbaat/domain/errors.js';
import { queuesFor } from '@haatbaat/domain/forums/experts.js';
import {
  ANSWERED_TERM,
  cropTerm,
  languageTerm,
  problemTerm,
  termsIn,
} from '@haatbaat/domain/forums/search.js';
import { FieldValue } from 'firebase-admin/firestore';
import { blockedEitherWay } from '../friends/sides.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { countOf, readAll } from '../store/pages.js';
import { plain } from '../store/plain.js';
import { answersTo, followUpsTo, lastExpertAnswerTo } from './documents.js';

const NO_REPLIES = { answerCount: 0, followUps: [], acceptedAnswerId: null };

export const isActiveExpert = (account) => account?.role === 'expert' && !account.suspended;

async function readReplies(context, questionId, { acceptedAnswerId }) {
  const [answerCount, followUps, byExpert, [accepted]] = await Promise.all([
    countOf(answersTo(context, questionId).orderBy('createdAt')),
    followUpsTo(context, questionId).get(),
    lastExpertAnswerTo(context, questionId).get(),
    readAll(context.db, acceptedAnswerId ? [`answers/${acceptedAnswerId}`] : []),
  ]);
  return {
    answerCount,
    followUps: followUps.docs.map((followUp) => plain(followUp.data())),
    expertAnswer: plain(byExpert.docs[0]?.data()),
    acceptedAnswerId: accepted?.get('hidden') === false ? accepted.id : null,
  };
}

function startOfWait(question, { expertAnswer, followUps }) {
  if (question.hidden || !question.authorId) return null;
  if (!expertAnswer) return question.createdAt;
  const dealtWithUntil = Math.max(expertAnswer.seenUntil, question.closedAt ?? 0);
  return followUps.find(({ createdAt }) => createdAt > dealtWithUntil)?.createdAt ?? null;
}

async function readWillingExperts(context, { tags, authorId, skippedBy }, lastExpertId) {
  const { db } = context;
  const [tagged, last, blocked] = await Promise.all([
    db.collection('accounts').where('expertTags', 'array-contains-any', tags).get(),
    readAll(db, lastExpertId ? [`accounts/${lastExpertId}`] : []),
    blockedEitherWay(context, authorId),
  ]);
  return [...tagged.docs, ...last]
    .map((account) => ({ ...account.data(), uid: account.id }))
    .filter(isActiveExpert)
    .filter(({ uid }) => uid !== authorId && !skippedBy.includes(uid) && !blocked.has(uid));
}

async function placeInQueues(context, question, replies) {
  const since = startOfWait(question, replies);
  if (since === null) return { waitingSince: null, queues: [] };
  const lastExpertId = replies.expertAnswer?.authorId;
  const experts = await readWillingExperts(context, question, lastExpertId);
  const queues = queuesFor({ ...question, lastExpertId, waitedFor: context.now() - since }, experts);
  return { waitingSince: new Date(since), queues };
}

/** A spoken question has few words of its own, so the expert's answer lends it some. */
function searchTerms({ title, body, cropTag, problem, language }, { answerCount, expertAnswer }) {
  const terms = [
    ...termsIn([title, body, expertAnswer?.body].join(' ')),
    languageTerm(language),
    cropTag && cropTerm(cropTag),
    problem && problemTerm(problem),
    answerCount > 0 && ANSWERED_TERM,
  ];
  return Object.fromEntries(terms.filter(Boolean).map((term) => [term, true]));
}

/** The standing of a question whose times are epoch milliseconds. */
export async function standingOf(context, question, replies = NO_REPLIES) {
  const listed = !question.hidden && (!question.deleted || replies.answerCount > 0);
  return {
    listed,
    answerCount: replies.answerCount,
    expertAnswered: Boolean(replies.expertAnswer),
    acceptedAnswerId: replies.acceptedAnswerId,
    terms: listed ? searchTerms(question, replies) : {},
    ...(await placeInQueues(context, question, replies)),
  };
}

/** Stores the fields that `change(question)` gives, together with the standing that follows from them. */
export function settleQuestion(context, questionId, change = () => ({})) {
  const { db } = context;
  return retryOnConflict(async () => {
    const stored = await db.doc(`questions/${questionId}`).get();
    if (!stored.exists) throw new AppError('item/gone');
    const before = plain(stored.data());
    const changes = change(before);
    const question = { ...before, ...changes };
    const standing = await standingOf(context, question, await readReplies(context, questionId, question));

    // Firestore ignores a write that changes nothing, which would let a slower, staler one through.
    const batch = setIfUnchanged(db.batch(), stored, {
      ...changes,
      ...standing,
      revision: FieldValue.increment(1),
    });
    if (standing.listed !== before.listed) {
      batch.update(db.doc(`groups/${before.groupId}`), {
        questionCount: FieldValue.increment(standing.listed ? 1 : -1),
      });
    }
    await batch.commit();
  });
}
