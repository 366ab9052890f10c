// The forums are read and written only through routes, so the rules let a phone do nothing here.
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { addAnswer, addQuestion } from '../support/forums.js';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, call, as } = testRules();
const denied = (work, code = 'access/denied') => expect(work).rejects.toMatchObject({ code });

beforeAll(async () => {
  await Promise.all(
    [{ uid: 'asha' }, { uid: 'ravi' }, { uid: 'barred', suspended: true }].map((one) =>
      addMember(context, one),
    ),
  );
  const forged = { authorId: 'ravi', score: 50, isExpert: true, answerCount: 9 };
  await addQuestion(context, 'asha', { id: 'hers', ...forged });
  await addQuestion(context, 'ravi', { id: 'his' });
  await addAnswer(context, 'asha', 'his', { id: 'hers', ...forged });
  await call('asha', 'forums.vote', { targetType: 'question', targetId: 'his', value: 1 });
  await call('asha', 'forums.setMembership', { groupId: 'general', joined: true });
});

test.each([
  ['groups', 'general', { memberCount: 900 }],
  ['memberships', 'asha', { groupIds: [] }],
  ['questions', 'hers', { score: 900 }],
  ['answers', 'hers', { isExpert: true }],
  ['votes', 'asha:question:his', { value: 900 }],
])('not even its owner reaches %s/%s directly', async (name, id, change) => {
  const own = doc(as('asha'), name, id);
  expect((await context.db.doc(own.path).get()).exists).toBe(true);
  await assertFails(getDoc(own));
  await assertFails(getDocs(collection(as('asha'), name)));
  await assertFails(setDoc(doc(as('asha'), name, 'new'), { authorId: 'asha', ...change }));
  await assertFails(updateDoc(own, change));
  await assertFails(deleteDoc(own));
});

test('an author writes through a route, which takes no name, score or badge from them', async () => {
  const [question, answer] = await context.db.getAll(
    ...['questions/hers', 'answers/hers'].map((path) => context.db.doc(path)),
  );
  expect(question.data()).toMatchObject({ authorId: 'asha', score: 0, answerCount: 0 });
  expect(answer.data()).toMatchObject({ authorId: 'asha', score: 0, isExpert: false });
});

test("nobody overwrites or deletes another's words, and a visitor or a suspended member writes none", async () => {
  await denied(addQuestion(context, 'ravi', { id: 'hers' }));
  await denied(addAnswer(context, 'ravi', 'his', { id: 'hers' }));
  await denied(call('ravi', 'forums.deleteQuestion', { questionId: 'hers' }));
  await denied(call('ravi', 'forums.deleteAnswer', { answerId: 'hers' }));
  await denied(addQuestion(context, null), 'access/signed-out');
  await denied(call(null, 'forums.thread', { questionId: 'his', language: 'en' }), 'access/signed-out');
  await denied(addQuestion(context, 'barred'), 'access/suspended');
  await denied(addAnswer(context, 'barred', 'his'), 'access/suspended');
  await denied(
    call('barred', 'forums.vote', { targetType: 'question', targetId: 'his', value: 1 }),
    'access/suspended',
  );
});
