import { eraseMember } from '@haatbaat/backend/services/friends/erase.js';
import { blockedEitherWay, friendsAmong } from '@haatbaat/backend/services/friends/sides.js';
import { DAY } from '@haatbaat/domain/time.js';
import { Transaction } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { addMembers, makeFriends } from '../support/friends.js';
import { testBackend } from '../support/backend.js';
import { addMember, unusedPhone } from '../support/members.js';
import { addComment, addPost } from '../support/posts.js';

const { context, call, sent, clock } = testBackend();

const step = async (uid, name, otherId) => (await call(uid, `friends.${name}`, { uid: otherId })).status;
const tiesOf = async (uid) =>
  Object.fromEntries((await call(uid, 'friends.list')).people.map((person) => [person.uid, person.status]));
const pushesTo = (uid) =>
  sent.pushes.filter(({ userId }) => userId === uid).map(({ payload }) => payload.body);

test('a member is found by their number in any spelling, and the number is never sent back', async () => {
  const seeker = await addMember(context);
  const { uid } = await addMember(context, { phone: '9876543210', name: 'श्री', role: 'expert' });
  for (const phone of ['9876543210', '098765 43210', '+91 98765-43210', '९८७६५४३२१०']) {
    const found = await call(seeker.uid, 'friends.find', { phone });
    expect(found).toMatchObject({
      uid,
      name: 'श्री',
      village: 'Ozar',
      expert: true,
      crops: seeker.crops,
      status: null,
    });
    expect(found).toEqual(await call(seeker.uid, 'friends.member', { uid }));
    expect(JSON.stringify(found)).not.toContain('98765');
  }
  expect(await call(seeker.uid, 'friends.find', { phone: '9198765432' })).toBeNull();
  await expect(call(seeker.uid, 'friends.find', { phone: '98765' })).rejects.toThrow('phone/length');
  await expect(call(seeker.uid, 'friends.find', { phone: seeker.phone })).rejects.toThrow('friends/self');
  await expect(call(null, 'friends.member', { uid })).rejects.toThrow('access/signed-out');
});

test('numbers can be tried only 50 times a day', async () => {
  const [uid] = await addMembers(context, 1);
  const find = () => call(uid, 'friends.find', { phone: unusedPhone() });
  for (let tries = 0; tries < 50; tries += 1) await find();
  await expect(find()).rejects.toThrow('rate/limited');
  clock.advance(DAY);
  expect(await find()).toBeNull();
});

test('a request is declined, accepted and removed, and asking again does not pester', async () => {
  const [asha, bala] = await addMembers(context, 2);
  expect(await step(asha, 'request', bala)).toBe('sent');
  expect(await step(asha, 'accept', bala)).toBe('sent');
  expect(await tiesOf(bala)).toEqual({ [asha]: 'received' });
  expect((await call(bala, 'feed.page')).requests).toBe(1);

  await step(bala, 'remove', asha);
  expect(await tiesOf(asha)).toEqual({});

  await step(asha, 'request', bala);
  expect(await step(bala, 'accept', asha)).toBe('accepted');
  expect(await friendsAmong(context, asha, [bala, 'nobody'])).toEqual([bala]);
  expect(pushesTo(bala)).toEqual(['Asha More wants to be your friend.']);
  expect(pushesTo(asha)).toEqual(['Asha More accepted your request.']);

  await step(asha, 'remove', bala);
  expect(await tiesOf(bala)).toEqual({});
  await expect(step(asha, 'request', 'nobody')).rejects.toThrow('friends/gone');
});

test('accepting a friend again rewrites none of their posts', async () => {
  const [asha, bala] = await addMembers(context, 2);
  await makeFriends(context, asha, bala);
  await addPost(context, bala);
  const update = vi.spyOn(Transaction.prototype, 'update');
  expect(await step(asha, 'accept', bala)).toBe('accepted');
  expect(update).not.toHaveBeenCalled();
  update.mockRestore();
});

test('two requests at the same moment make one friendship', async () => {
  const [asha, bala] = await addMembers(context, 2);
  await Promise.all([step(asha, 'request', bala), step(bala, 'request', asha)]);
  expect([await tiesOf(asha), await tiesOf(bala)]).toEqual([{ [bala]: 'accepted' }, { [asha]: 'accepted' }]);
});

test("a blocked member's request seems to go, and reaches nobody", async () => {
  const [asha, pest] = await addMembers(context, 2);
  await makeFriends(context, asha, pest);
  await step(asha, 'block', pest);
  expect((await call(pest, 'friends.member', { uid: asha })).status).toBeNull();

  expect(await step(pest, 'request', asha)).toBe('sent');
  expect(await tiesOf(pest)).toEqual({ [asha]: 'sent' });
  expect(await tiesOf(asha)).toEqual({ [pest]: 'blocked' });
  expect([...pushesTo(asha), ...pushesTo(pest)]).toEqual([]);
  expect(await blockedEitherWay(context, pest)).toEqual(new Set([asha]));

  expect(await step(asha, 'unblock', pest)).toBeNull();
  expect(await friendsAmong(context, asha, [pest])).toEqual([]);
});

test('the list gives only what changed, with a total that shows a removal', async () => {
  const [uid, old, recent] = await addMembers(context, 3);
  await makeFriends(context, uid, old);
  await context.db.doc(`friendships/${uid}_${old}`).update({ updatedAt: new Date(Date.now() - DAY) });
  const { since } = await call(uid, 'friends.list');

  await makeFriends(context, uid, recent);
  expect(await call(uid, 'friends.list', { since })).toMatchObject({ people: [{ uid: recent }], total: 2 });
  await step(old, 'remove', uid);
  expect((await call(uid, 'friends.list', { since })).total).toBe(1);
});

test('an erased member is named nowhere, and what they wrote stays readable', async () => {
  const [leaver, friend] = await addMembers(context, 2);
  await makeFriends(context, leaver, friend);
  const [postId, friendsPost] = [await addPost(context, leaver), await addPost(context, friend)];
  await addComment(context, leaver, postId);
  await context.db.doc(`likes/${friendsPost}_${leaver}`).set({ postId: friendsPost, userId: leaver });
  await call(leaver, 'friends.report', { kind: 'post', targetId: friendsPost, reason: 'spam' });
  await call(friend, 'friends.report', { kind: 'post', targetId: postId, reason: 'spam' });
  await call(friend, 'friends.report', { kind: 'member', targetId: leaver, reason: 'spam' });

  await eraseMember(context, leaver);
  await eraseMember(context, leaver);

  for (const name of ['friendships', 'posts', 'comments', 'likes', 'reports', 'reporters']) {
    const { docs } = await context.db.collection(name).get();
    expect(JSON.stringify(docs.map((one) => [one.id, one.data()])), name).not.toContain(leaver);
  }
  expect(await call(friend, 'feed.post', { postId })).toMatchObject({
    post: { authorId: null, text: 'Sowing is done' },
    items: [{ authorId: null, text: 'Well done' }],
  });
});
