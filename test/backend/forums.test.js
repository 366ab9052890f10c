import { eraseMember } from '@haatbaat/backend/services/forums/erase.js';
import { createStandardForums, listForums, saveForum } from '@haatbaat/backend/services/forums/manage.js';
import { setQuestionHidden } from '@haatbaat/backend/services/forums/moderation.js';
import { castVote } from '@haatbaat/backend/services/forums/votes.js';
import { CROP_IDS } from '@haatbaat/domain/crops/index.js';
import { cropForumId, MAX_JOINED_GROUPS } from '@haatbaat/domain/forums/groups.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addAnswer, addQuestion, expertIn, storeCopies } from '../support/forums.js';
import { storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';

const { context, call, sent } = testBackend();
const { db } = context;
const language = 'en';

const ask = (uid, fields) => addQuestion(context, uid, fields);
const answer = (uid, questionId, fields) => addAnswer(context, uid, questionId, fields);
const thread = (uid, questionId) => call(uid, 'forums.thread', { questionId, language });
const vote = (uid, targetType, targetId, value) => call(uid, 'forums.vote', { targetType, targetId, value });
const idsOf = ({ items }) => items.map(({ id }) => id);
const search = async (query, uid = 'ravi') => idsOf(await call(uid, 'forums.search', { query, language }));
const stored = async (path) => (await db.doc(path).get()).data();
const refused = (work, code) => expect(work).rejects.toMatchObject({ code });

async function everyPage(route, input, betweenPages) {
  const pages = [await call('ravi', route, input)];
  while (pages.at(-1).next) {
    await betweenPages?.();
    pages.push(await call('ravi', route, { ...input, after: pages.at(-1).next }));
  }
  return pages;
}

beforeAll(() =>
  Promise.all([
    createStandardForums(context),
    addMember(context, { uid: 'expert', ...expertIn(['onion']) }),
    ...['asha', 'ravi', 'meena'].map((uid) => addMember(context, { uid })),
  ]),
);

describe('forums', () => {
  const empty = testBackend();

  test('a question finds a home before any forum is set up, and one click opens the rest', async () => {
    await addMember(empty.context, { uid: 'asha' });
    await addQuestion(empty.context, 'asha', { cropTag: 'wheat' });
    expect(await listForums(empty.context)).toMatchObject([{ id: 'general', questionCount: 1 }]);

    await createStandardForums(empty.context);
    expect(await createStandardForums(empty.context)).toEqual({ created: 0 });
    const { groups } = await empty.call('asha', 'forums.groups', { language: 'pa' });
    expect(groups.filter(({ cropId }) => cropId)).toHaveLength(CROP_IDS.length);
    expect(groups.find(({ cropId }) => cropId === 'wheat').name).toBe('ਕਣਕ');
    expect(groups.find(({ id }) => id === 'general').questionCount).toBe(1);
  });

  test('an operator adds and renames a forum, but not under a name that is taken', async () => {
    const { id } = await saveForum(context, { name: { en: 'Goats' }, topic: 'livestock' });
    await saveForum(context, { id, name: { en: 'Goats', hi: 'बकरी पालन' }, topic: 'livestock' });
    expect((await stored(`groups/${id}`)).name).toMatchObject({ en: 'Goats', hi: 'बकरी पालन' });
    await refused(saveForum(context, { name: { en: ' GOATS' }, topic: 'general' }), 'forums/name-taken');
    await refused(saveForum(context, { name: { en: 'Basmati' }, topic: 'crop' }), 'field/choose');
  });

  test('a repeated join or leave counts once, and joining has a limit', async () => {
    const set = (uid, joined) => call(uid, 'forums.setMembership', { groupId: 'soil', joined });
    await Promise.all([set('asha', true), set('asha', true), set('ravi', true)]);
    await Promise.all([set('ravi', false), set('ravi', false)]);
    expect((await stored('groups/soil')).memberCount).toBe(1);
    expect((await call('asha', 'forums.groups', { language })).joinedIds).toEqual(['soil']);

    await db
      .doc('memberships/meena')
      .set({ groupIds: CROP_IDS.slice(0, MAX_JOINED_GROUPS).map(cropForumId) });
    await refused(set('meena', true), 'forums/too-many-groups');
  });

  test("questions page with no gap or repeat, the reader's language first", async () => {
    const groupId = 'crop-apple';
    await storeCopies(context, `questions/${await ask('asha', { groupId })}`, 44, (index) => ({
      language: index % 2 ? 'hi' : 'en',
      score: index % 5,
    }));
    const arrive = () => ask('asha', { groupId });

    const byVotes = (await everyPage('forums.questions', { groupId, sort: 'votes', language })).flatMap(
      ({ items }) => items,
    );
    const ranks = byVotes.map((question) => question.score + (question.language === 'en' ? 10 : 0));
    expect(ranks).toEqual([...ranks].sort((a, b) => b - a));

    const byTime = await everyPage('forums.questions', { groupId, sort: 'newest', language }, arrive);
    expect(byTime.map(({ items }) => items.length)).toEqual([20, 20, 5]);
    expect(new Set(byTime.flatMap(idsOf))).toEqual(new Set(byVotes.map(({ id }) => id)));
    expect(new Set(byTime.flatMap(idsOf)).size).toBe(45);
  });
});

describe('asking and answering', () => {
  test('a retry after a lost reply leaves one question, one answer and one notice', async () => {
    const questionId = await ask('meena', { cropTag: 'ginger' });
    await ask('meena', { id: questionId, cropTag: 'ginger' });
    await Promise.all([1, 2].map(() => answer('expert', questionId, { id: 'once' })));

    expect((await stored('groups/crop-ginger')).questionCount).toBe(1);
    expect(
      sent.pushes.filter(({ userId }) => userId === 'meena').map(({ payload }) => payload),
    ).toMatchObject([
      {
        title: 'An expert has answered',
        body: 'Dr. Kavita Rao answered your question.',
        link: `/question/${questionId}`,
      },
    ]);
    expect((await call('meena', 'forums.mine')).items).toMatchObject([{ answerCount: 1, unread: true }]);
    expect(idsOf(await thread('meena', questionId))).toEqual(['once']);
    expect((await call('meena', 'forums.mine')).items[0].unread).toBeUndefined();
  });

  test('text fits up to its limit, in Tamil and in emoji', async () => {
    const questionId = await ask('asha', { title: 'கி'.repeat(75), body: '🌾'.repeat(1500) });
    expect((await thread('ravi', questionId)).question.language).toBe('ta');
    await refused(ask('asha', { title: `${'கி'.repeat(75)}க` }), 'field/too-long');
    await refused(ask('asha', { body: `${'🌾'.repeat(1500)}.` }), 'field/too-long');
    await refused(ask('asha', { title: '🌾'.repeat(9) }), 'field/too-short');
    await refused(ask('asha', { groupId: 'nowhere' }), 'item/gone');
    await refused(answer('ravi', questionId, { body: ' ' }), 'forums/empty');
  });

  test('half an emoji is dropped, and no name, score or badge is taken from the author', async () => {
    const forged = { body: 'Look 🌾🌾'.slice(0, -1), authorId: 'expert', score: 50, isExpert: true };
    const questionId = await ask('asha', forged);
    const answerId = await answer('ravi', questionId, forged);
    const kept = { body: 'Look 🌾', score: 0 };
    expect(await stored(`questions/${questionId}`)).toMatchObject({ ...kept, authorId: 'asha' });
    expect(await stored(`answers/${answerId}`)).toMatchObject({ ...kept, authorId: 'ravi', isExpert: false });
  });

  test('posting stops at the rate limit', async () => {
    const { uid } = await addMember(context);
    await ask(uid);
    await db.doc(`rateLimits/${uid}_forums.ask`).update({ count: POSTING_LIMIT.max - 1 });
    await ask(uid);
    await refused(ask(uid), 'rate/limited');
  });

  test("experts' answers come first and the rest by votes, over every page", async () => {
    const questionId = await ask('asha');
    const [popular, unpopular] = [await answer('meena', questionId), await answer('meena', questionId)];
    await storeCopies(context, `answers/${popular}`, 22, () => ({}));
    const byExpert = await answer('expert', questionId);
    await Promise.all([
      vote('ravi', 'answer', popular, 1),
      vote('ravi', 'answer', unpopular, -1),
      vote('ravi', 'answer', byExpert, -1),
    ]);

    const answers = (await everyPage('forums.thread', { questionId, language })).flatMap(
      ({ items }) => items,
    );
    expect(new Set(answers.map(({ id }) => id)).size).toBe(25);
    expect([answers[0], answers[1], answers[24]]).toMatchObject([
      { id: byExpert, isExpert: true, score: -1 },
      { id: popular, myVote: 1 },
      { id: unpopular, myVote: -1 },
    ]);
  });

  test('the asker marks the answer that worked, and the mark goes with the answer', async () => {
    const [questionId, elsewhere] = [await ask('asha'), await ask('asha')];
    const answerId = await answer('ravi', questionId);
    await refused(call('ravi', 'forums.accept', { questionId, answerId }), 'access/denied');
    await refused(call('asha', 'forums.accept', { questionId: elsewhere, answerId }), 'item/gone');
    await call('asha', 'forums.accept', { questionId, answerId });
    expect((await thread('meena', questionId)).question.acceptedAnswerId).toBe(answerId);
    expect(sent.pushes.at(-1)).toMatchObject({ userId: 'ravi', payload: { title: 'Your answer worked' } });

    await call('ravi', 'forums.deleteAnswer', { answerId });
    expect(await stored(`questions/${questionId}`)).toMatchObject({ acceptedAnswerId: null, answerCount: 0 });
  });

  test("deleting a question removes the asker's words and files, and leaves the answers", async () => {
    const groupId = 'crop-papaya';
    const [questionId, unanswered] = [
      await ask('asha', { groupId, title: 'Ringspots on the fruit', voiceUrl: 'said.m4a' }),
      await ask('asha', { groupId }),
    ];
    const answerId = await answer('ravi', questionId);
    await answer('asha', questionId, { body: 'More ringspots', photoUrl: 'second.jpg' });
    for (const id of [questionId, questionId, unanswered])
      await call('asha', 'forums.deleteQuestion', { questionId: id });

    const left = await thread('meena', questionId);
    expect(left).toMatchObject({ question: { deleted: true }, followUps: [], items: [{ id: answerId }] });
    expect(JSON.stringify([left.question, await stored(`questions/${questionId}`)])).not.toMatch(
      /ringspot|asha|said/i,
    );
    expect(sent.removedFiles).toEqual(['second.jpg', 'said.m4a'].map((url) => ({ url, userId: 'asha' })));
    expect(idsOf(await call('ravi', 'forums.questions', { groupId, sort: 'newest', language }))).toEqual([
      questionId,
    ]);
    expect((await stored(`groups/${groupId}`)).questionCount).toBe(1);
    await refused(thread('meena', unanswered), 'item/gone');
    await refused(answer('meena', questionId), 'item/gone');
  });

  test('a hidden question shows only to its asker until it is restored', async () => {
    const questionId = await ask('asha', { title: 'Lottery tickets for sale' });
    await setQuestionHidden(context, questionId, true);
    expect(await search('lottery')).toEqual([]);
    await refused(thread('ravi', questionId), 'item/gone');
    expect((await thread('asha', questionId)).question.hidden).toBe(true);
    await setQuestionHidden(context, questionId, false);
    expect(await search('lottery')).toEqual([questionId]);
  });

  test('a blocked member cannot answer, is not told why, and their earlier answer is out of sight', async () => {
    const { uid } = await addMember(context);
    const questionId = await ask('asha', { title: 'Termites in the borders' });
    const answerId = await answer(uid, questionId);
    await storeBlock(context, 'asha', uid);
    await refused(answer(uid, questionId), 'item/gone');
    expect(await search('termites', uid)).toEqual([]);
    expect(idsOf(await thread('asha', questionId))).toEqual([]);
    expect(idsOf(await thread('ravi', questionId))).toEqual([answerId]);
  });

  test('a member who leaves is nowhere in the forums, and their words stay', async () => {
    const { uid } = await addMember(context, expertIn(['cumin']));
    const [own, skipped, answered] = [
      await ask(uid, { voiceUrl: 'voice.m4a' }),
      await ask('asha', { cropTag: 'cumin' }),
      await ask('asha'),
    ];
    await ask('asha', { cropTag: 'cumin' });
    await call(uid, 'forums.skip', { questionId: skipped });
    await answer(uid, answered, { body: 'Water less often.' });
    await answer(uid, answered, { body: '', voiceUrl: 'advice.m4a' });
    await vote(uid, 'question', answered, 1);
    await call(uid, 'forums.setMembership', { groupId: 'water', joined: true });

    await db.doc(`accounts/${uid}`).delete();
    await eraseMember(context, uid);
    await eraseMember(context, uid);

    const collections = await Promise.all(
      ['questions', 'answers', 'votes', 'memberships'].map((name) => db.collection(name).get()),
    );
    expect(
      JSON.stringify(collections.flatMap(({ docs }) => docs.map((one) => [one.id, one.data()]))),
    ).not.toContain(uid);
    expect(await thread('asha', answered)).toMatchObject({
      question: { score: 0 },
      items: [{ body: 'Water less often.', isExpert: true }],
    });
    expect((await thread('asha', own)).question.title).toBe('Why are the leaves curling?');
    expect(sent.removedFiles.filter(({ userId }) => userId === uid)).toHaveLength(2);
    expect((await stored('groups/water')).memberCount).toBe(0);
  });
});

describe('votes', () => {
  test('a vote is one to a member, safe to retry, and never on their own words', async () => {
    const questionId = await ask('asha');
    const scores = [];
    for (const value of [1, 1, -1, 0, 0]) {
      await Promise.all([1, 2].map(() => vote('ravi', 'question', questionId, value)));
      scores.push((await stored(`questions/${questionId}`)).score);
    }
    expect(scores).toEqual([1, 1, -1, 0, 0]);
    await refused(vote('asha', 'question', questionId, 1), 'forums/own-vote');
    await refused(vote('ravi', 'answer', await answer('ravi', questionId), 1), 'forums/own-vote');
    await refused(vote('ravi', 'question', questionId, 5), 'input/invalid');
    await refused(vote('ravi', 'answer', 'nothing', 1), 'item/gone');
  });

  test('100 votes at once count as 100, while answers arrive', async () => {
    const targetId = await ask('asha');
    const crowd = Array.from({ length: 100 }, (_, index) =>
      castVote(context, `voter-${index}`, { targetType: 'question', targetId, value: 1 }),
    );
    await Promise.all([...crowd, ...['ravi', 'meena', 'expert'].map((uid) => answer(uid, targetId))]);
    expect(await stored(`questions/${targetId}`)).toMatchObject({ score: 100, answerCount: 3 });
  });
});
