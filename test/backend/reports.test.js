import { countOpenReports, listReports } from '@haatbaat/backend/services/reports/list.js';
import { dismissReport, hideContent, restoreContent } from '@haatbaat/backend/services/reports/moderate.js';
import { beforeAll, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMembers, makeFriends } from '../support/friends.js';
import { addComment, addPost } from '../support/posts.js';

const { context, call } = testBackend();
let author, first, second;

const report = (uid, target, reason = 'spam') => call(uid, 'friends.report', { ...target, reason });
const listed = async (status, { targetId }) =>
  (await listReports(context, { status })).items.find((item) => item.targetId === targetId);

beforeAll(async () => {
  [author, first, second] = await addMembers(context, 3);
  await makeFriends(context, author, first, second);
});

test('reports of a post gather in one case, each member counted once', async () => {
  const target = { kind: 'post', targetId: await addPost(context, author, { text: 'Cheap seed' }) };
  const before = await countOpenReports(context);
  await Promise.all([report(first, target), report(second, target, 'fraud')]);
  await report(first, target);

  expect(await countOpenReports(context)).toBe(before + 1);
  expect(await listed('open', target)).toMatchObject({
    authorId: author,
    count: 2,
    reasons: { spam: 1, fraud: 1 },
    content: { text: 'Cheap seed' },
  });
  await expect(report(first, target, 'boring')).rejects.toThrow('field/choose');
  await expect(report(author, target)).rejects.toThrow('access/denied');
});

test.each(['post', 'comment'])('a hidden %s shows only to its author, until it is restored', async (kind) => {
  const postId = await addPost(context, author);
  const target = { kind, targetId: kind === 'post' ? postId : await addComment(context, author, postId) };
  const seenBy = async (uid) =>
    (await call(uid, kind === 'post' ? 'feed.page' : 'feed.post', { postId })).items.find(
      ({ id }) => id === target.targetId,
    );
  await report(first, target);

  await hideContent(context, target);
  expect(await seenBy(first)).toBeUndefined();
  expect(await seenBy(author)).toMatchObject({ hidden: true });
  expect(await listed('open', target)).toBeUndefined();
  expect(await listed('hidden', target)).toMatchObject({ content: { hidden: true } });

  await restoreContent(context, target);
  expect(await seenBy(first)).toMatchObject({ authorId: author });
  expect(await listed('closed', target)).toMatchObject({ kind });
});

test('a question and its answer are reported, hidden and restored in the same way', async () => {
  const [questionId, language] = ['yellow-leaves', 'en'];
  await call(author, 'forums.ask', { id: questionId, language, title: 'Why are the leaves yellow?' });
  await call(second, 'forums.answer', { id: 'kerosene', questionId, language, body: 'Spray kerosene' });
  const thread = () =>
    call(first, 'forums.thread', { questionId, language }).then(JSON.stringify, ({ code }) => code);
  const cases = [
    [{ kind: 'answer', targetId: 'kerosene' }, 'text', 'Spray kerosene'],
    [{ kind: 'question', targetId: questionId }, 'title', 'Why are the leaves yellow?'],
  ];
  for (const [target, field, words] of cases) {
    await report(first, target, 'harmful');
    expect((await listed('open', target)).content[field]).toBe(words);
    await hideContent(context, target);
    expect(await thread()).not.toContain(words);
    await restoreContent(context, target);
    expect(await thread()).toContain(words);
  }
});

test('a dismissed report of a member opens again only when somebody else reports', async () => {
  const target = { kind: 'member', targetId: author };
  await report(first, target, 'abuse');
  await expect(hideContent(context, target)).rejects.toThrow('input/invalid');
  await dismissReport(context, target);
  await report(first, target, 'abuse');
  expect(await listed('open', target)).toBeUndefined();
  await report(second, target, 'abuse');
  expect(await listed('open', target)).toMatchObject({ count: 2, content: null });
});

test('a report of what its author has since deleted can only be dismissed', async () => {
  const target = { kind: 'post', targetId: await addPost(context, author) };
  await report(first, target);
  await call(author, 'feed.delete', { postId: target.targetId });
  expect(await listed('open', target)).toMatchObject({ content: null });
  await expect(hideContent(context, target)).rejects.toThrow('item/gone');
  await dismissReport(context, target);
  expect(await listed('open', target)).toBeUndefined();
});
