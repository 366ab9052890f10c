// The app's engine against the running stack: real rules, triggers, queue and SQLite.
import { toBase64 } from '@haatbaat/domain/chat/bytes.js';
import { grantGroupKey, makeGroupKey } from '@haatbaat/domain/chat/groupKeys.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { changeConversation } from '@haatbaat/frontend/src/services/chat/conversations.js';
import { setMuted } from '@haatbaat/frontend/src/services/chat/cursors.js';
import { addMembers, createGroup, removeMember } from '@haatbaat/frontend/src/services/chat/groups.js';
import {
  deleteForEveryone,
  discardUnsent,
  sendText,
  takeChatBack,
} from '@haatbaat/frontend/src/services/chat/outbox.js';
import { personOf } from '@haatbaat/frontend/src/services/chat/people.js';
import { createThread } from '@haatbaat/frontend/src/services/chat/thread.js';
import fc from 'fast-check';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { addresses } from '../../dev/environment.js';
import { appSettingsFor } from '../../dev/frontend/addresses.js';
import { openChatPhone } from '../support/chat.js';
import { makeFriends, storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { startLink } from '../support/slowLink.js';

const context = emulatorContext();
const { db } = context;
const phones = [];

const track = async (opening) => phones[phones.push(await opening) - 1];
const eventually = (read) => expect.poll(read, { timeout: 90_000, interval: 50 });
const unsent = (phone) => phone.session.queue.items().map((item) => item.error?.code ?? item.state);
const setOnline = (phone, hasNetwork) => phone.session.connection.report({ hasNetwork });
const isMessageWrite = (url, request) =>
  String(url).includes(':commit') && request.body.includes('/messages/');
const collectionIn = (id, name) => db.collection(`conversations/${id}/${name}`);

async function newFriends(count) {
  const [first, ...others] = await Promise.all(Array.from({ length: count }, () => addMember(context)));
  await makeFriends(context, first.uid, ...others.map(({ uid }) => uid));
  return [first, ...others].map(({ uid }) => uid);
}

const newPhones = async (count) =>
  Promise.all((await newFriends(count)).map((uid) => track(openChatPhone(context, uid))));

async function say(phone, id, ...texts) {
  for (const text of texts) await sendText(phone.chat, id, text);
  await eventually(() => unsent(phone)).toEqual([]);
}

async function newGroup(admin, ...members) {
  const conversationId = admin.session.newId();
  await createGroup(admin.chat, {
    conversationId,
    name: 'Onion growers',
    memberIds: members.map(({ uid }) => uid),
  });
  return conversationId;
}

function openThread(phone, id) {
  const thread = createThread(phone.chat, id);
  phone.session.onClose(thread.open());
  return thread;
}

// The SDK logs every request that fails.
beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}));

afterEach(async () => {
  vi.restoreAllMocks();
  await Promise.all(phones.splice(0).map((phone) => phone.close()));
});

afterAll(() => db.terminate());

describe('a direct chat', () => {
  test('goes from sent to read, takes a message back, and comes back whole after a sign-out', async () => {
    const [asha, bala] = await newPhones(2);
    const id = directId(asha.uid, bala.uid);
    await say(asha, id, 'one', 'two');
    await eventually(() => bala.summary(id)).toMatchObject({ unread: 2, last: { text: 'two' } });
    const { sentAt } = bala.summary(id).last;
    await eventually(() => asha.summary(id).others).toEqual({ deliveredAt: sentAt, readAt: 0 });

    openThread(bala, id).read();
    await eventually(() => asha.summary(id).others.readAt).toBe(sentAt);
    await deleteForEveryone(asha.chat, (await asha.rows(id))[0]);
    await eventually(() => bala.texts(id)).toEqual(['deleted', 'two']);

    await setMuted(bala.chat, id, true);
    await say(bala, id, 'three');
    await eventually(() => asha.texts(id)).toEqual(['deleted', 'two', 'three']);
    const back = await track(bala.reopen({ database: undefined }));
    await eventually(() => back.summary(id)).toMatchObject({
      unread: 0,
      muted: true,
      last: { text: 'three' },
    });
    await openThread(back, id).fill((await back.rows(id))[0]);
    await eventually(() => back.texts(id)).toEqual(['deleted', 'two', 'three']);
    expect(personOf(asha.chat, bala.uid).keyChanges).toEqual([]);
  });

  test('200 messages through cuts, lost replies and restarts arrive once and in order', async () => {
    const [first, bala] = await newPhones(2);
    const id = directId(first.uid, bala.uid);
    const texts = Array.from({ length: 200 }, (_, index) => `message ${index}`);
    const kinds = [
      ...Array(16).fill('none'),
      'cut',
      'cut',
      'cut',
      'lost',
      'lost',
      'lost',
      'restart',
      'restartAfter',
    ];
    const faults = fc.sample(fc.noBias(fc.constantFrom(...kinds)), { seed: 20270108, numRuns: 1000 });
    const met = new Set();
    let asha = first;

    const { fetch } = globalThis;
    vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
      const fault = isMessageWrite(url, request) ? faults.pop() : 'none';
      if (fault === 'none') return fetch(url, request);
      met.add(fault);
      if (fault === 'lost' || fault === 'restartAfter') await fetch(url, request);
      if (fault.startsWith('restart')) {
        setOnline(bala, unsent(asha).length < 100);
        asha = await track(asha.reopen({ isOpen: false }));
      } else {
        setTimeout(() => phones.at(-1).session.connection.report({ answering: true }), 10);
      }
      throw new TypeError('fetch failed');
    });

    [asha, bala].forEach((phone) => setOnline(phone, false));
    for (const text of texts) await sendText(asha.chat, id, text);
    setOnline(asha, true);
    await expect.poll(() => unsent(asha), { timeout: 200_000 }).toEqual([]);
    expect(met.size).toBe(4);
    expect((await collectionIn(id, 'messages').count().get()).data().count).toBe(200);

    setOnline(bala, true);
    for (const phone of [bala, asha]) {
      const thread = openThread(phone, id);
      await eventually(async () => {
        const gap = thread.store.getState().rows.find(({ type }) => type === 'gap');
        await (gap ? thread.fill(gap) : thread.loadEarlier());
        return phone.texts(id);
      }).toEqual(texts);
    }
    await eventually(() => bala.summary(id).head.lastMessageAt).toBe(bala.summary(id).last.sentAt);
  });

  test('takes back a discarded message that had already been stored', async () => {
    const [asha, bala] = await newPhones(2);
    const id = directId(asha.uid, bala.uid);
    const { fetch } = globalThis;
    const losing = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
      const response = await fetch(url, request);
      if (!isMessageWrite(url, request)) return response;
      setOnline(asha, false);
      throw new TypeError('fetch failed');
    });
    const ids = [await sendText(asha.chat, id, 'stored'), await sendText(asha.chat, id, 'never left')];
    await eventually(() => bala.texts(id)).toEqual(['stored']);

    for (const messageId of ids) await discardUnsent(asha.chat, messageId);
    losing.mockRestore();
    setOnline(asha, true);
    await eventually(() => unsent(asha)).toEqual([]);
    await eventually(() => bala.texts(id)).toEqual(['deleted']);
  });

  test('counts what was missed without fetching it, and then fetches only what is new', async () => {
    const [asha, bala] = await newPhones(2);
    const id = directId(asha.uid, bala.uid);
    await bala.close();
    await say(asha, id, ...Array.from({ length: 33 }, (_, index) => `${index}`));
    await eventually(() => asha.summary(id).last.provisional).toBeFalsy();
    await eventually(() => asha.summary(id).head.lastMessageAt).toBe(asha.summary(id).last.sentAt);

    const back = await track(bala.reopen());
    await eventually(() => back.summary(id)).toMatchObject({ unread: 33, hasUnopened: false });
    expect(await back.texts(id)).toEqual([
      'gap',
      ...Array.from({ length: 20 }, (_, index) => `${index + 13}`),
    ]);

    const fetched = vi.spyOn(back.session, 'firestore');
    await say(asha, id, 'new');
    await eventually(() => back.summary(id)).toMatchObject({ unread: 34, last: { text: 'new' } });
    expect(fetched.mock.settledResults.flatMap(({ value }) => value?.docs ?? [])).toHaveLength(1);
  });

  test('survives two key changes in a row, and the first phone can take chat back', async () => {
    const [asha, bala] = await newPhones(2);
    const id = directId(asha.uid, bala.uid);
    await say(asha, id, 'hello');
    await asha.close();
    await say(bala, id, 'first phone');
    const second = await track(openChatPhone(context, bala.uid));
    await say(second, id, 'second phone');
    const third = await track(openChatPhone(context, bala.uid));

    const back = await track(asha.reopen());
    await say(back, id, 'for the third');
    await eventually(() => back.texts(id)).toEqual(['hello', 'first phone', 'second phone', 'for the third']);
    expect(personOf(back.chat, bala.uid).keyChanges).toHaveLength(2);
    await eventually(async () => (await third.texts(id)).slice(-2)).toEqual(['otherDevice', 'for the third']);

    await sendText(bala.chat, id, 'back again');
    await eventually(() => unsent(bala)).toEqual(['chat/replaced']);
    await takeChatBack(bala.chat);
    await eventually(() => back.summary(id).last.text).toBe('back again');
  });

  test('waits for a friend who has no key yet, and refuses after a block', async () => {
    const uids = await newFriends(2);
    const id = directId(...uids);
    const asha = await track(openChatPhone(context, uids[0]));
    await sendText(asha.chat, id, 'are you there?');
    await eventually(() => unsent(asha)).toEqual(['chat/no-key']);
    const bala = await track(openChatPhone(context, uids[1]));
    await eventually(() => bala.texts(id)).toEqual(['are you there?']);

    await storeBlock(context, bala.uid, asha.uid);
    await sendText(asha.chat, id, 'hello?');
    await eventually(() => unsent(asha)).toEqual(['chat/not-friends']);
  });

  test('shows a tampered, a replayed and a moved message as broken', async () => {
    const [asha, bala, chetan] = await newPhones(3);
    const [id, otherId] = [directId(asha.uid, bala.uid), directId(asha.uid, chetan.uid)];
    await say(bala, id, 'pay 500');
    const stored = (await collectionIn(id, 'messages').get()).docs[0];
    const { cipherText } = stored.data();
    const copy = (to, name, changes) =>
      collectionIn(to, 'messages')
        .doc(name)
        .set({ ...stored.data(), sentAt: new Date(), ...changes });

    await copy(id, 'replayed', { id: stored.id });
    await copy(id, 'tampered', { cipherText: `AAAA${cipherText.slice(4)}` });
    await copy(otherId, stored.id, { conversationId: id });
    await eventually(() => asha.texts(id)).toEqual(['pay 500', 'broken', 'broken']);
    await eventually(() => asha.texts(otherId)).toEqual(['broken']);
  });
});

describe('a group', () => {
  test('takes 100 Hindi letters in one request of under 4 KB', async () => {
    const [uid] = await newFriends(1);
    const link = await startLink({ profile: 'open', routes: { 0: addresses.ports.firestore } });
    const settings = appSettingsFor({
      ...addresses,
      ports: { ...addresses.ports, firestore: link.ports[0] },
    });
    const asha = await track(openChatPhone(context, uid, { settings, isOpen: false }));
    asha.session.onClose(link.close);
    const id = await newGroup(asha);
    await changeConversation(asha.chat, id, { head: { epoch: 1 } });
    await say(asha, id, 'first');

    const bytes = () => link.stats().bytesUp + link.stats().bytesDown;
    const [before, requests] = [bytes(), vi.spyOn(globalThis, 'fetch')];
    await say(asha, id, 'किसान'.repeat(20));
    expect(bytes() - before).toBeLessThan(4000);
    expect(requests.mock.calls.map(([, { body }]) => JSON.parse(body).writes.length)).toEqual([1]);
  });

  test('gives a newcomer the key but not the past, and a removed member nothing more', async () => {
    const [asha, bala, chetan] = await newPhones(3);
    const id = await newGroup(asha, bala);
    await say(asha, id, 'before');
    await addMembers(asha.chat, id, [chetan.uid]);
    await say(bala, id, 'welcome');
    await eventually(() => chetan.texts(id)).toEqual(['welcome']);
    await eventually(() => bala.texts(id)).toEqual(['before', 'welcome']);
    await eventually(() => bala.summary(id).others.deliveredAt).toBe(chetan.summary(id).last.sentAt);

    // Chetan's phone does not hear of the removal, so it first seals with the old key.
    setOnline(chetan, false);
    await sendText(chetan.chat, id, 'after');
    await removeMember(asha.chat, id, bala.uid);
    setOnline(chetan, true);
    await eventually(() => asha.texts(id)).toEqual(['before', 'welcome', 'after']);
    expect((await asha.rows(id))[2].keyId).toMatch(/^2_/);

    await eventually(() => bala.summary(id).left).toBe(true);
    const grants = await collectionIn(id, 'grants').where('to', 'array-contains', bala.chat.device.kid).get();
    expect(grants.docs.filter((grant) => grant.get('keyId').startsWith('2_'))).toEqual([]);
    await sendText(bala.chat, id, 'let me in');
    await eventually(() => unsent(bala)).toEqual(['chat/not-member']);
    expect(await bala.texts(id)).toEqual(['before', 'welcome']);
  });

  test('is held up by neither a junk key nor a bad grant', async () => {
    const [asha, bala, mallory] = await newPhones(3);
    await mallory.close();
    const { device } = mallory.chat;
    const id = await newGroup(asha, mallory);
    const junk = await makeGroupKey(device, id, 1, {});
    await collectionIn(id, 'groupKeys').doc(junk.groupKey.keyId).set(junk.record);
    await say(asha, id, 'first');
    const [keyId] = await asha.chat.keyring.held(id);

    // Asha's phone goes on sending, but grants nothing until it is opened again.
    asha.chat.running = false;
    await addMembers(asha.chat, id, [bala.uid]);
    await say(asha, id, 'second');
    await eventually(() => bala.texts(id)).toEqual(['waiting']);

    const needs = collectionIn(id, 'keyNeeds').where('keyId', '==', keyId);
    const wrongKey = { conversationId: id, keyId, key: toBase64(new Uint8Array(32)) };
    for (const need of (await needs.get()).docs) {
      const grant = await grantGroupKey(device, wrongKey, need.get('devices'));
      await collectionIn(id, 'grants').add({ ...grant, needId: need.id });
    }
    await eventually(async () =>
      (await needs.get()).docs.map((need) => need.get('passedOver')),
    ).toContainEqual([mallory.uid]);
    expect(await bala.texts(id)).toEqual(['waiting']);

    await track(asha.reopen());
    await eventually(() => bala.texts(id)).toEqual(['second']);
  });

  test("can be read from the start on a member's new phone", async () => {
    const [asha, bala, chetan] = await newPhones(3);
    const id = await newGroup(asha, bala, chetan);
    await say(asha, id, 'first key');
    await removeMember(asha.chat, id, chetan.uid);
    await say(asha, id, 'second key');
    await bala.close();
    const newPhone = await track(openChatPhone(context, bala.uid));
    await eventually(async () => (await newPhone.texts(id)).slice(-2)).toEqual(['first key', 'second key']);
  });
});
