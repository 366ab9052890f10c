import { eraseMember } from '@haatbaat/backend/services/chat/erase.js';
import { announceMessage } from '@haatbaat/backend/services/chat/heads.js';
import { admitMembers } from '@haatbaat/backend/services/chat/members.js';
import { closeNeed, listNeedsOfKey } from '@haatbaat/backend/services/chat/needs.js';
import { rotateDueKeys } from '@haatbaat/backend/services/chat/rotation.js';
import { LARGE_GROUP } from '@haatbaat/domain/chat/limits.js';
import { DAY, HOUR, MINUTE } from '@haatbaat/domain/time.js';
import { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { beforeEach, expect, test, vi } from 'vitest';
import { testBackend } from '../support/backend.js';
import { newDevice } from '../support/chat.js';
import { makeFriends, storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';

const { context, call, sent, clock } = testBackend();
const { db } = context;
let asha, bala, chetan, stranger, conversationId;

const head = async () => (await db.doc(`conversations/${conversationId}`).get()).data();
const within = (name) => db.collection(`conversations/${conversationId}/${name}`);
const act = (uid, route, input) => call(uid, `chat.${route}`, { conversationId, ...input });
const refused = (request, code) => expect(request).rejects.toMatchObject({ code });
const roles = async (uid) =>
  Object.fromEntries((await act(uid, 'members')).items.map(({ id, role }) => [id, role]));
const pushed = () => sent.pushes.splice(0).map(({ userId }) => userId);

async function storeMessage() {
  clock.advance(1);
  const message = { senderId: asha, sentAt: Timestamp.fromMillis(context.now()) };
  await within('messages').add(message);
  return message;
}

async function writesOf(work) {
  const commits = vi.spyOn(WriteBatch.prototype, 'commit');
  await work();
  const writes = commits.mock.settledResults.flatMap(({ value }) => value).length;
  commits.mockRestore();
  return writes;
}

beforeEach(async () => {
  [asha, bala, chetan, stranger] = await Promise.all(
    [1, 2, 3, 4].map(async () => (await addMember(context)).uid),
  );
  await makeFriends(context, asha, bala, chetan);
  conversationId = db.collection('ids').doc().id;
  await act(asha, 'createGroup', { name: 'Growers', memberIds: [bala] });
  await act(asha, 'addMembers', { memberIds: [chetan] });
  pushed();
});

test('only friends are added, only by an admin, and a repeated request changes nothing', async () => {
  await act(asha, 'createGroup', { name: 'Growers', memberIds: [bala, bala, chetan] });
  expect(await head()).toMatchObject({ memberCount: 3, epoch: 1 });
  await refused(act(asha, 'addMembers', { memberIds: [stranger] }), 'chat/not-friends');
  await refused(act(stranger, 'createGroup', { name: 'Mine now' }), 'chat/not-member');
  await refused(act(asha, 'createGroup', { name: 'x', conversationId: `${asha}_${bala}` }), 'input/invalid');
  for (const route of ['members', 'sendState']) await refused(act(stranger, route), 'chat/not-member');
  for (const route of ['addMembers', 'removeMember', 'setRole', 'editGroup', 'invite']) {
    await refused(act(bala, route, { memberId: chetan, role: 'admin', name: 'Ours' }), 'chat/not-admin');
  }
});

test('a group of any size is filled in batches, side by side, and listed in pages', async () => {
  const memberIds = Array.from({ length: 240 }, (_, index) => `grower-${index}`);
  await makeFriends(context, asha, ...memberIds);
  await Promise.all([act(asha, 'addMembers', { memberIds }), act(asha, 'addMembers', { memberIds })]);
  expect((await head()).memberCount).toBe(243);

  const listed = [];
  for (let page = {}; page.next !== null; listed.push(...page.items))
    page = await act(bala, 'members', { after: page.next });
  expect(new Set(listed.map(({ id }) => id)).size).toBe(243);
  expect(listed[0]).toEqual({ id: asha, role: 'admin' });
});

test('an invite link lets a stranger in until it is revoked, and never a removed member', async () => {
  const { code } = await act(asha, 'invite', { active: true });
  expect(await act(stranger, 'readInvite', { code })).toMatchObject({ name: 'Growers', isMember: false });
  await Promise.all([act(stranger, 'join', { code }), act(stranger, 'join', { code })]);
  expect((await head()).memberCount).toBe(4);

  await Promise.all([1, 2].map(() => act(asha, 'removeMember', { memberId: stranger })));
  expect(await head()).toMatchObject({ memberCount: 3, epoch: 2 });
  await refused(act(stranger, 'join', { code }), 'chat/was-removed');
  expect(await act(asha, 'invite', { active: false })).toEqual({ code: null });
  await refused(act(bala, 'join', { code }), 'chat/invite-gone');
});

test('a leaver passes on admin and has the key changed within a day, and the last takes the group along', async () => {
  await act(asha, 'editGroup', { name: 'Growers', photoUrl: 'photo' });
  await act(asha, 'leave');
  expect(await roles(bala)).toEqual({ [bala]: 'admin', [chetan]: 'member' });
  const paths = [`chatMembers/${conversationId}_${bala}`, `conversations/${conversationId}`];
  const [heir, group] = await Promise.all(paths.map((path) => context.db.doc(path).get()));
  expect(heir.updateTime, 'one commit').toEqual(group.updateTime);
  await rotateDueKeys(context);
  expect((await act(bala, 'sendState')).epoch).toBe(1);
  clock.advance(DAY - HOUR);
  await rotateDueKeys(context);
  await rotateDueKeys(context);
  expect((await act(bala, 'sendState')).epoch).toBe(2);

  await within('messages').add({ senderId: bala, mediaUrl: 'file' });
  for (const uid of [bala, chetan, chetan]) await act(uid, 'leave');
  expect([await head(), (await within('messages').get()).size]).toEqual([undefined, 0]);
  expect(sent.removedFiles).toEqual([
    { url: 'photo', userId: asha },
    { url: 'file', userId: bala },
  ]);
});

test('a member is handed the messages since they joined, and none once they are removed', async () => {
  const read = async (uid) => (await act(uid, 'messages', { kid: 'a'.repeat(32), from: 0 })).messages;
  await storeMessage();
  clock.advance(MINUTE);
  await admitMembers(context, conversationId, [stranger]);
  const { sentAt } = await storeMessage();
  expect(await read(bala)).toHaveLength(2);
  expect(await read(stranger)).toMatchObject([{ sentAt: sentAt.toMillis() }]);
  await act(asha, 'removeMember', { memberId: stranger });
  await refused(read(stranger), 'chat/not-member');
});

test('a push goes once to each member who has not muted the group or blocked the sender', async () => {
  await admitMembers(context, conversationId, [stranger]);
  await storeBlock(context, stranger, asha);
  await db.doc(`chatMutes/${chetan}`).set({ conversationIds: [conversationId] });
  const message = await storeMessage();
  await Promise.all([1, 2].map(() => announceMessage(context, conversationId, message)));
  expect(sent.pushes).toMatchObject([
    { userId: bala, payload: { title: 'Growers', body: 'New message from Asha More' } },
  ]);
});

test("a group's push is in each member's language, and passes over one who switched messages off", async () => {
  await admitMembers(context, conversationId, [stranger]);
  await db.doc(`preferences/${stranger}`).set({ mutedKinds: ['messages'] });
  await announceMessage(context, conversationId, await storeMessage());
  expect(pushed().sort()).toEqual([bala, chetan].sort());

  await db.doc(`profiles/${chetan}`).update({ language: 'ta' });
  await announceMessage(context, conversationId, await storeMessage());
  expect(Object.fromEntries(sent.pushes.map(({ userId, payload }) => [userId, payload.body]))).toEqual({
    [bala]: 'New message from Asha More',
    [chetan]: expect.stringMatching(/\p{Script=Tamil}/u),
  });
});

test('a failing notifier does not stop a message', async () => {
  const notifier = { notify: vi.fn().mockRejectedValue(new Error('down')) };
  const message = await storeMessage();
  await announceMessage({ ...context, notifier, log: { warn() {} } }, conversationId, message);
  expect(notifier.notify).toHaveBeenCalledTimes(2);
  expect((await head()).lastMessageAt).toEqual(message.sentAt);
});

test('a large group costs the writes of a small one, and its head and pushes slow down', async () => {
  const pause = vi.fn(async (time) => clock.advance(time));
  const announce = (message) => writesOf(() => announceMessage(context, conversationId, message, pause));
  expect(await announce(await storeMessage())).toBe(1);
  pushed();

  await admitMembers(
    context,
    conversationId,
    Array.from({ length: LARGE_GROUP }, (_, index) => `many-${index}`),
  );
  expect(await announce(await storeMessage())).toBe(1);
  expect(pushed()).toHaveLength(2);

  const burst = [await storeMessage(), await storeMessage()];
  await db.doc(`conversations/${conversationId}`).update({ movedAt: new Date(context.now() + MINUTE) });
  expect([await announce(burst[0]), await announce(burst[1])]).toEqual([1, 0]);
  expect(pause).toHaveBeenCalledOnce();
  expect((await head()).lastMessageAt).toEqual(burst[1].sentAt);
  expect(pushed()).toEqual([]);
});

test('needs are listed once, closed only by a full grant, and listed again once a minute at most', async () => {
  const [maker, device] = [newDevice(asha), newDevice(bala)];
  const keyId = `1_${asha}_${maker.kid}`;
  for (const { uid, publicKey } of [maker, device]) await db.doc(`profiles/${uid}`).update({ publicKey });
  await within('groupKeys').doc(keyId).set({ epoch: 1 });
  const needs = async () =>
    (await within('keyNeeds').get()).docs.map((need) => ({ id: need.id, ...need.data() }));
  const ask = (publicKey = device.publicKey) => act(bala, 'askForKey', { keyId, publicKey });
  async function grant(granterId, to) {
    const fields = { needId: (await needs())[0].id, keyId, granterId, to };
    await within('grants').add(fields);
    await closeNeed(context, conversationId, fields);
  }

  await Promise.all([1, 2].map(() => listNeedsOfKey(context, conversationId, keyId)));
  await ask();
  await grant(stranger, []);
  expect(await needs()).toMatchObject([{ devices: [device.publicKey], passedOver: [] }]);
  await grant(chetan, [device.kid]);
  await ask();
  expect(await needs()).toMatchObject([{ passedOver: [chetan] }]);
  await grant(asha, [device.kid]);
  await refused(ask(), 'rate/limited');
  await refused(ask(newDevice(bala).publicKey), 'chat/replaced');
});

test('a member who makes many keys does not multiply the work of the others', async () => {
  await db.doc(`profiles/${bala}`).update({ publicKey: newDevice(bala).publicKey });
  const keyIds = Array.from({ length: 21 }, (_, index) => `1_${chetan}_${10 + index}`);
  for (const keyId of keyIds) {
    await within('groupKeys').doc(keyId).set({ epoch: 1 });
    await listNeedsOfKey(context, conversationId, keyId);
  }
  expect((await within('keyNeeds').get()).size).toBe(5);
  expect((await act(bala, 'sendState')).keyIds).toEqual(keyIds.slice(0, 5));
  expect((await act(chetan, 'sendState')).keyIds).toEqual(keyIds.slice(0, 20));
});

test('an erased member leaves nothing but messages and the keys that open them', async () => {
  const { publicKey, kid } = newDevice(asha);
  await db.doc(`profiles/${asha}`).update({ publicKey });
  await db.doc(`profiles/${asha}/keys/${kid}`).set({ publicKey, slot: 'app', publishedAt: new Date(1) });
  const own = [db.doc(`conversations/${asha}_x/reads/${asha}`), db.doc(`chatMutes/${asha}`)];
  await Promise.all(own.map((document) => document.set({ uid: asha })));

  await eraseMember(context, asha);
  await db.doc(`profiles/${asha}`).delete();
  await eraseMember(context, asha);
  expect(await roles(bala)).toEqual({ [bala]: 'admin', [chetan]: 'member' });
  expect((await db.getAll(...own)).map(({ exists }) => exists)).toEqual([false, false]);
  expect(await act(bala, 'people', { uids: [asha] })).toEqual([
    { uid: asha, keys: [{ publicKey, publishedAt: 1 }] },
  ]);
});
