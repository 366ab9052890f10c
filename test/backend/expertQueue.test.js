import { createStandardForums } from '@haatbaat/backend/services/forums/manage.js';
import { setAnswerHidden } from '@haatbaat/backend/services/forums/moderation.js';
import { countOverdueQuestions, listOverdueQuestions } from '@haatbaat/backend/services/forums/queue.js';
import { deleteAll } from '@haatbaat/backend/services/store/pages.js';
import { triggers } from '@haatbaat/backend/triggers/index.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addAnswer, addQuestion, expertIn } from '../support/forums.js';
import { addMember } from '../support/members.js';
import { addProduct } from '../support/products.js';

const { context, call, sent, clock } = testBackend();

const ask = (fields) => addQuestion(context, 'asha', { cropTag: 'wheat', ...fields });
const answer = (uid, questionId, fields) => addAnswer(context, uid, questionId, fields);
const thread = (questionId) => call('asha', 'forums.thread', { questionId, language: 'en' });
const queueOf = async (uid, queue = 'own') =>
  (await call(uid, 'forums.queue', { queue })).items.map(({ id }) => id);

/** The names of the queues that hold a question. */
async function holdersOf(questionId) {
  const [north, south, general] = await Promise.all([
    queueOf('north'),
    queueOf('south'),
    queueOf('north', 'general'),
  ]);
  return Object.entries({ north, south, general })
    .filter(([, ids]) => ids.includes(questionId))
    .map(([name]) => name);
}

async function changeAccount(uid, changes) {
  const account = context.db.doc(`accounts/${uid}`);
  const before = (await account.get()).data();
  await account.update(changes);
  await triggers.expertChanged.run(context, { params: { uid }, before, after: { ...before, ...changes } });
}

beforeAll(() =>
  Promise.all([
    createStandardForums(context),
    addMember(context, { uid: 'north', ...expertIn(['wheat', 'livestock'], ['hi', 'en']) }),
    addMember(context, { uid: 'south', ...expertIn(['wheat', 'pest'], ['ta', 'en']) }),
    ...['asha', 'ravi'].map((uid) => addMember(context, { uid })),
  ]),
);
beforeEach(() => deleteAll(context.db.collection('questions')));

test("a queue holds the expert's tags and languages, oldest first, and the rest go to the general queue", async () => {
  const both = await ask();
  const hindi = await ask({ title: 'गेहूं में पहली सिंचाई कब करें' });
  const punjabi = await ask({ language: 'pa' });
  const cattle = await ask({ cropTag: null, groupId: 'livestock' });
  const mangoPest = await ask({ cropTag: 'mango', problem: 'pest' });
  const mango = await ask({ cropTag: 'mango' });

  expect(await queueOf('north')).toEqual([both, hindi, cattle]);
  expect(await queueOf('south')).toEqual([both, mangoPest]);
  expect(await queueOf('south', 'general')).toEqual([mango, punjabi]);
  await expect(queueOf('ravi')).rejects.toMatchObject({ code: 'access/denied' });
});

test("only an expert's answer ends the wait, and only while that answer stands", async () => {
  const questionId = await ask();
  await answer('ravi', questionId, { isExpert: true });
  expect(await holdersOf(questionId)).toEqual(['north', 'south']);
  const answerId = await answer('north', questionId);
  expect(await holdersOf(questionId)).toEqual([]);

  await setAnswerHidden(context, answerId, true);
  expect(await holdersOf(questionId)).toEqual(['north', 'south']);
  expect(await thread(questionId)).toMatchObject({
    question: { answerCount: 1 },
    items: [{ authorId: 'ravi' }],
  });
  await setAnswerHidden(context, answerId, false);
  expect(await holdersOf(questionId)).toEqual([]);
  await call('north', 'forums.deleteAnswer', { answerId });
  expect(await holdersOf(questionId)).toEqual(['north', 'south']);
});

test('a question that every expert skips goes to the general queue', async () => {
  const questionId = await ask();
  await call('north', 'forums.skip', { questionId });
  expect(await holdersOf(questionId)).toEqual(['south']);
  await call('south', 'forums.skip', { questionId });
  expect(await holdersOf(questionId)).toEqual(['general']);
});

test('a follow-up brings the question back to the expert who answered, even one who first skipped it', async () => {
  const questionId = await ask();
  await call('south', 'forums.skip', { questionId });
  await answer('south', questionId);
  await answer('asha', questionId, { body: '', photoUrl: 'closer.jpg' });
  expect(await holdersOf(questionId)).toEqual(['south']);
  expect(sent.pushes.at(-1)).toMatchObject({
    userId: 'south',
    payload: { title: 'A question has come back' },
  });

  const seenUntil = (await thread(questionId)).followUps[0].createdAt;
  await answer('asha', questionId, { body: 'It has spread since the photo.' });
  await answer('south', questionId, { seenUntil });
  expect(await holdersOf(questionId), 'the second follow-up was not on their screen').toEqual(['south']);
  await call('south', 'forums.closeFollowUp', { questionId, seenUntil: context.now() });
  expect(await holdersOf(questionId)).toEqual([]);
});

test('an unanswered question cannot be closed', async () => {
  const closing = call('north', 'forums.closeFollowUp', {
    questionId: await ask(),
    seenUntil: context.now(),
  });
  await expect(closing).rejects.toMatchObject({ code: 'access/denied' });
});

test('waiting questions follow an expert who is appointed, suspended and removed', async () => {
  const { uid } = await addMember(context);
  const [waiting, followedUp] = [await ask({ cropTag: 'banana' }), await ask()];
  await changeAccount(uid, { role: 'expert', expertTags: ['banana'], expertLanguages: ['en'] });
  await answer(uid, followedUp);
  await answer('asha', followedUp);
  expect([await queueOf(uid), await queueOf(uid, 'general')]).toEqual([[waiting, followedUp], []]);

  await changeAccount(uid, { suspended: true });
  expect(await holdersOf(waiting)).toEqual(['general']);
  await changeAccount(uid, { suspended: false });
  expect(await holdersOf(waiting)).toEqual([]);
  await changeAccount(uid, { role: 'member' });
  expect([await holdersOf(waiting), await holdersOf(followedUp)]).toEqual([['general'], ['north', 'south']]);
});

test('after a day a question shows to the operator and to every expert', async () => {
  const [old, answered] = [await ask(), await ask()];
  await answer('north', answered);
  clock.advance(23 * HOUR);
  const recent = await ask();
  expect(await countOverdueQuestions(context)).toBe(0);

  clock.advance(2 * HOUR);
  await triggers.overdueQuestions.run(context);
  expect(await countOverdueQuestions(context)).toBe(1);
  expect((await listOverdueQuestions(context)).items).toMatchObject([{ id: old, tags: ['wheat'] }]);
  expect([await holdersOf(old), await holdersOf(recent)]).toEqual([
    ['north', 'south', 'general'],
    ['north', 'south'],
  ]);
});

test('an expert can attach a product, and a member cannot', async () => {
  const [questionId, { id: productId }] = await Promise.all([ask(), addProduct(context)]);
  await expect(answer('ravi', questionId, { productId })).rejects.toMatchObject({ code: 'access/denied' });
  await answer('north', questionId, { productId });
  expect((await thread(questionId)).items).toMatchObject([
    { product: { id: productId, name: 'Garden Compost', pricePaise: 600_00 } },
  ]);
});
