// Answers, and the asker's follow-ups, which are stored beside them.
import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_FOLLOW_UPS } from '@haatbaat/domain/forums/writing.js';
import { blockedEitherWay } from '../friends/sides.js';
import { createdFirst } from '../store/conflicts.js';
import { countOf, deleteAll, readAll } from '../store/pages.js';
import { followUpsTo, languageOf, lastExpertAnswerTo, removeUploads } from './documents.js';
import { tellAbout } from './notices.js';
import { settleQuestion } from './standing.js';

async function checkAnswer(context, question, { questionId, authorId, isExpert, isFollowUp, productId }) {
  // A block is worded like a deletion, so that the blocked person is not told of it.
  if (
    question.hidden ||
    question.deleted ||
    (await blockedEitherWay(context, authorId)).has(question.authorId)
  ) {
    throw new AppError('item/gone');
  }
  if (isFollowUp && (await countOf(followUpsTo(context, questionId))) >= MAX_FOLLOW_UPS) {
    throw new AppError('forums/too-many-follow-ups', { max: MAX_FOLLOW_UPS });
  }
  if (productId && !isExpert) throw new AppError('access/denied');
}

async function announce(context, question, answerId, { questionId, authorId, isExpert, isFollowUp }) {
  const about = { questionId, answerId, from: authorId };
  if (!isFollowUp) return tellAbout(context, question.authorId, isExpert ? 'expertAnswer' : 'answer', about);
  const [{ docs }, settled] = await Promise.all([
    lastExpertAnswerTo(context, questionId).get(),
    context.db.doc(`questions/${questionId}`).get(),
  ]);
  const expertId = docs[0]?.get('authorId');
  if (settled.get('queues').includes(expertId)) await tellAbout(context, expertId, 'followUp', about);
}

/** Takes an `answerSchema`. The same id again stores nothing new, and finishes what was left undone. */
export async function answerQuestion(context, { uid, role }, { id, seenUntil, ...written }) {
  const [asked, stored] = await readAll(context.db, [`questions/${written.questionId}`, `answers/${id}`]);
  if (!asked.exists) throw new AppError('item/gone');
  const question = asked.data();
  const time = context.now();
  const isFollowUp = question.authorId === uid;
  const answer = stored.data() ?? {
    ...written,
    authorId: uid,
    language: languageOf(written.body, written.language),
    isFollowUp,
    isExpert: role === 'expert' && !isFollowUp,
    seenUntil: Math.min(seenUntil ?? time, time),
    score: 0,
    hidden: false,
    createdAt: new Date(time),
  };
  if (answer.authorId !== uid || answer.questionId !== asked.id) throw new AppError('access/denied');
  if (!stored.exists) {
    await checkAnswer(context, question, answer);
    await createdFirst(stored.ref.create(answer));
  }
  await settleQuestion(context, asked.id, ({ skippedBy }) => ({
    skippedBy: skippedBy.filter((other) => other !== uid),
    activeAt: new Date(time),
    ...(!isFollowUp && { unread: true }),
  }));
  await announce(context, question, id, answer);
}

export async function deleteAnswer(context, uid, { answerId }) {
  const { db } = context;
  const answer = await db.doc(`answers/${answerId}`).get();
  if (!answer.exists) return;
  if (answer.get('authorId') !== uid) throw new AppError('access/denied');
  // The document goes last, so that a deletion which was cut short can be run again.
  await answer.ref.update({ hidden: true });
  await settleQuestion(context, answer.get('questionId'));
  await removeUploads(context, uid, answer.data());
  await deleteAll(
    db.collection('votes').where('targetId', '==', answerId).where('targetType', '==', 'answer'),
  );
  await answer.ref.delete();
}
