import { MINUTE } from '@haatbaat/domain/time.js';

export const QUEUES = ['own', 'general'];

export const groupQuestions = (groupId, sort, language) => ({
  key: `forums/questions/${groupId}/${sort}/${language}`,
  route: 'forums.questions',
  input: { groupId, sort, language },
});

export const ownQuestions = { key: 'forums/mine', route: 'forums.mine' };

/** For a place that only hints at news, and so need not ask each time that it shows. */
export const atAGlance = (resource) => ({ ...resource, freshFor: 2 * MINUTE });

export const threadKey = (questionId) => `forums/thread/${questionId}`;

export const thread = (questionId, language) => ({
  key: threadKey(questionId),
  route: 'forums.thread',
  input: { questionId, language },
});

export const expertQueue = (queue) => ({
  key: `forums/queue/${queue}`,
  route: 'forums.queue',
  input: { queue },
});

const lookUp = (route) => (input) => atAGlance({ key: `${route}/${JSON.stringify(input)}`, route, input });

export const foundQuestions = lookUp('forums.search');
export const similarQuestions = lookUp('forums.similar');

export const dropFromList = (session, { key }, id) =>
  session.cache.update(key, (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
