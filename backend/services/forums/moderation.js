import { AppError } from '@haatbaat/domain/errors.js';
import { settleQuestion } from './standing.js';

export const setQuestionHidden = (context, questionId, hidden) =>
  settleQuestion(context, questionId, () => ({ hidden }));

/** Hiding an expert's only answer puts the question back in the queue. */
export async function setAnswerHidden(context, answerId, hidden) {
  const answer = await context.db.doc(`answers/${answerId}`).get();
  if (!answer.exists) throw new AppError('item/gone');
  await answer.ref.update({ hidden });
  await settleQuestion(context, answer.get('questionId'));
}
