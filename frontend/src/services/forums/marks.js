// What takes one tap: a vote, the answer that worked, an expert's skip. Each is queued as a wanted state.
import { withVote } from '@haatbaat/domain/forums/votes.js';
import { sendMembership } from './groups.js';
import { dropFromList, expertQueue, ownQuestions, QUEUES, threadKey } from './resources.js';

export const castVote = (session, vote) =>
  session.queue.add({ id: `vote/${vote.targetId}`, kind: 'vote', payload: vote });

const markQuestion = (kind) => (session, payload) =>
  session.queue.add({ id: `${kind}/${payload.questionId}`, kind, payload });

export const acceptAnswer = markQuestion('acceptAnswer');
export const skipQuestion = markQuestion('skipQuestion');
export const closeFollowUp = markQuestion('closeFollowUp');

/** The server does the same when it sends an asker their question. */
export const markRead = (session, questionId) =>
  session.cache.update(ownQuestions.key, (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === questionId ? { ...item, unread: false } : item)),
  }));

export const leaveQueues = (session, questionId) =>
  Promise.all(QUEUES.map((queue) => dropFromList(session, expertQueue(queue), questionId)));

async function sendVote(session, { questionId, ...vote }) {
  await session.call('forums.vote', vote);
  const count = (item) => (item.id === vote.targetId ? withVote(item, vote.value) : item);
  await session.cache.update(threadKey(questionId), (page) => ({
    ...page,
    question: count(page.question),
    items: page.items.map(count),
  }));
}

async function sendAccepted(session, { questionId, answerId }) {
  await session.call('forums.accept', { questionId, answerId });
  await session.cache.update(threadKey(questionId), (page) => ({
    ...page,
    question: { ...page.question, acceptedAnswerId: answerId },
  }));
}

const sendPass = (route) => async (session, input) => {
  await session.call(route, input);
  await leaveQueues(session, input.questionId);
};

export const markSenders = {
  membership: sendMembership,
  vote: sendVote,
  acceptAnswer: sendAccepted,
  skipQuestion: sendPass('forums.skip'),
  closeFollowUp: sendPass('forums.closeFollowUp'),
};
