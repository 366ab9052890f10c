import { eraseMember } from '@haatbaat/backend/services/friends/erase.js';
import { blockedEitherWay, friendsAmong, sidesOf } from '@haatbaat/backend/services/friends/sides.js';
import { writeEach } from '@haatbaat/backend/services/store/pages.js';
import { PEOPLE_A_PAGE } from '@haatbaat/domain/friends/listOrder.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { morePeople, ownPeople } from '@haatbaat/frontend/src/services/friends/people.js';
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

test('the list gives only what changed, and has to be read anew once somebody has gone', async () => {
  const [uid, old, asker, recent, another] = await addMembers(context, 5);
  await makeFriends(context, uid, old);
  await step(asker, 'request', uid);
  await context.db.doc(`friendships/${uid}_${old}`).update({ updatedAt: new Date(Date.now() - DAY) });
  const first = await call(uid, 'friends.list');

  await makeFriends(context, uid, recent);
  await step(uid, 'accept', asker);
  const changes = await call(uid, 'friends.changes', first);
  expect(changes).toMatchObject({ people: [{ uid: recent }, { uid: asker, status: 'accepted' }], total: 3 });
  await step(old, 'remove', uid);
  await makeFriends(context, uid, another);
  expect(await call(uid, 'friends.changes', changes)).toBeNull();
});

test('a long list that was stored without labels comes to the phone in pages, by name, and is searched', async () => {
  const [uid, pest] = await addMembers(context, 2);
  const names = Array.from({ length: PEOPLE_A_PAGE + 5 }, (_, index) => `Grower ${100 + index}`);
  const uids = names.map((_, index) => `${999 - index}-${uid}`);
  const profileOf = (index) => context.db.doc(`profiles/${uids.at(index)}`);
  await Promise.all(names.map((name, index) => profileOf(index).set({ name, village: 'प्याज़पुर' })));
  await makeFriends(context, uid, ...uids);
  await step(uid, 'block', pest);

  const phone = {
    now: context.now,
    read: async ({ route, input }) => ({ result: await call(uid, route, input) }),
  };
  const namesIn = ({ people }) =>
    people.filter(({ status }) => status === 'accepted').map(({ name }) => name);
  let saved = await ownPeople.load(phone, await ownPeople.load(phone));
  expect(namesIn(saved)).toEqual(names.slice(0, PEOPLE_A_PAGE));
  expect(saved.people.at(-1)).toMatchObject({ uid: pest, status: 'blocked' });

  await writeEach(sidesOf(context, uid), (batch, { ref }) => batch.update(ref, { updatedAt: new Date(0) }));
  clock.advance(HOUR);
  saved = await ownPeople.load(phone, saved);
  expect([namesIn(saved), saved.next]).toEqual([names, null]);

  // The later pages stay on the phone while the list is read anew.
  await Promise.all([0, -1].map((index) => step(uid, 'remove', uids.at(index))));
  saved = await morePeople.load(phone, saved);
  expect(namesIn(saved).sort()).toEqual(names.slice(1));
  await profileOf(-2).update({ name: 'Zorawar Singh' });
  saved = await morePeople.load(phone, saved);
  expect(namesIn(saved).sort()).toEqual([...names.slice(1, -2), 'Zorawar Singh']);

  const found = async (text) => namesIn(await call(uid, 'friends.list', { text }));
  expect(await found('प्याज ZORAWA')).toEqual(['Zorawar Singh']);
  expect(await found('152')).toEqual(['Grower 152']);

  const whole = { people: saved.people, since: 1, wholeAt: context.now() };
  expect(namesIn(await ownPeople.load(phone, whole)).sort()).toEqual(namesIn(saved).sort());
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
