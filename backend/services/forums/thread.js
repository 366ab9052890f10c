// A question with its answers, their authors and their products, in one reply.
import { AppError } from '@haatbaat/domain/errors.js';
import { NO_CONTENT } from '@haatbaat/domain/forums/writing.js';
import { readShelf } from '../catalogue/shelf.js';
import { blockedEitherWay } from '../friends/sides.js';
import { readMemberCards } from '../profile/members.js';
import { answersTo, followUpsTo, notBy, replyOf } from './documents.js';
import { readPage } from './paging.js';
import { readOwnVotes } from './votes.js';

const WRITING_FIELDS = [...Object.keys(NO_CONTENT), 'authorId', 'language', 'createdAt'];
const ANSWER_FIELDS = [...WRITING_FIELDS, 'isExpert', 'productId'];
const QUESTION_FIELDS = [
  ...WRITING_FIELDS,
  'title',
  'cropTag',
  'problem',
  'answerCount',
  'expertAnswered',
  'acceptedAnswerId',
  'waitingSince',
  'hidden',
  'deleted',
];

const EXPERTS_THEN_VOTES = { ranks: ['isExpert', 'score'], time: 'createdAt', direction: 'asc' };

async function readProducts(context, answers, language) {
  const ids = answers.map((answer) => answer.get('productId')).filter(Boolean);
  const cards = ids.length > 0 ? (await readShelf(context)).cards(language) : [];
  return new Map(cards.filter(({ id }) => ids.includes(id)).map((card) => [card.id, card]));
}

/** A page of answers as `items`. The first page also has the `question` and its `followUps`. */
export async function readThread(context, uid, { questionId, language, after }) {
  const [question, answers, followUps, voteOn, blocked] = await Promise.all([
    context.db.doc(`questions/${questionId}`).get(),
    readPage(answersTo(context, questionId), EXPERTS_THEN_VOTES, after),
    after ? null : followUpsTo(context, questionId).get(),
    readOwnVotes(context, uid, questionId),
    blockedEitherWay(context, uid),
  ]);
  const askerId = question.get('authorId');
  if (!question.exists || blocked.has(askerId) || (!question.get('listed') && askerId !== uid)) {
    throw new AppError('item/gone');
  }

  const shown = answers.docs.filter(notBy(blocked));
  const [members, products] = await Promise.all([
    readMemberCards(context, [askerId, ...shown.map((answer) => answer.get('authorId'))]),
    readProducts(context, shown, language),
    askerId === uid && question.get('unread') && question.ref.update({ unread: false }),
  ]);
  return {
    items: shown.map((answer) => ({
      ...replyOf(answer, ANSWER_FIELDS),
      myVote: voteOn('answer', answer.id),
      product: products.get(answer.get('productId')),
    })),
    next: answers.next,
    members,
    ...(followUps && {
      question: { ...replyOf(question, QUESTION_FIELDS), myVote: voteOn('question', questionId) },
      followUps: followUps.docs.map((followUp) => replyOf(followUp, WRITING_FIELDS)),
    }),
  };
}
