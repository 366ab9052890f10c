// The app's engine against the running stack: real rules, triggers, queue and SQLite.
import { sealDirect } from '@haatbaat/domain/chat/direct.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { setMuted } from '@haatbaat/frontend/src/services/chat/cursors.js';
import {
  deleteForEveryone,
  discardUnsent,
  sendText,
  takeChatBack,
} from '@haatbaat/frontend/src/services/chat/outbox.js';
import { personOf } from '@haatbaat/frontend/src/services/chat/people.js';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { openChatPhone } from '../support/chat.js';
import { storeBlock } from '../support/friends.js';
import {
  collectionIn,
  context,
  eventually,
  isMessageWrite,
  newFriends,
  newPhones,
  openThread,
  say,
  setOnline,
  track,
  unsent,
} from '../support/chatSteps.js';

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
      setTimeout(() => asha.session.connection.report({ answering: true }), 10);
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
  expect(await back.texts(id)).toEqual(['gap', ...Array.from({ length: 20 }, (_, index) => `${index + 13}`)]);

  const fetched = vi.spyOn(back.session, 'read');
  await say(asha, id, 'new');
  await eventually(() => back.summary(id)).toMatchObject({ unread: 34, last: { text: 'new' } });
  expect(fetched.mock.settledResults.flatMap(({ value }) => value.result.messages)).toHaveLength(1);

  // An open chat hears only the newest two. The rest are fetched, or else left as a gap.
  const thread = openThread(back, id);
  await eventually(() => thread.store.getState().heard).toBe(true);
  let sentAt = Date.now();
  async function arrive(text, gapMs = MINUTE) {
    const draft = { conversationId: id, id: text, type: 'text', content: { text } };
    const fields = await sealDirect(asha.chat.device, draft, asha.chat.device, back.chat.device);
    await collectionIn(id, 'messages')
      .doc(text)
      .set({ ...fields, sentAt: new Date((sentAt += gapMs)) });
  }
  async function missed(...texts) {
    setOnline(back, false);
    for (const text of texts) await arrive(text);
    setOnline(back, true);
    await eventually(() => back.summary(id).last.text).toBe(texts.at(-1));
    return (await back.texts(id)).slice(-5);
  }
  expect(await missed('a', 'b', 'c', 'd')).toEqual(['new', 'a', 'b', 'c', 'd']);
  fetched.mockRejectedValueOnce(new AppError('server/failed'));
  expect(await missed('e', 'f', 'g')).toEqual(['c', 'd', 'gap', 'f', 'g']);
  await thread.fill((await back.rows(id)).at(-3));
  expect((await back.texts(id)).slice(-4)).toEqual(['d', 'e', 'f', 'g']);

  await arrive('second');
  await arrive('third', 100);
  await eventually(() => back.summary(id).last.text).toBe('third');
  await arrive('overtaken', -200);
  await eventually(async () => (await back.texts(id)).slice(-3)).toEqual(['overtaken', 'second', 'third']);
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

test('messages past the limit wait in the queue, and go in order once the pause is over', async () => {
  const [asha, bala] = await newPhones(2);
  const id = directId(asha.uid, bala.uid);
  const account = context.db.doc(`accounts/${asha.uid}`);
  await account.update({ 'pausedUntil.messages': Number.MAX_SAFE_INTEGER });
  // The phone is told of a pause that ends at once.
  const { call } = asha.session;
  vi.spyOn(asha.session, 'call').mockImplementation(async (route, input) => {
    if (route !== 'profile.mine') return call(route, input);
    await account.update({ pausedUntil: {} });
    return { account: { pausedUntil: { messages: Date.now() - 59_000 } } };
  });
  await say(asha, id, 'one', 'two');
  await eventually(() => bala.texts(id)).toEqual(['one', 'two']);
});
