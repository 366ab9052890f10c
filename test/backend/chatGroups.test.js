// The app's engine against the running stack: real rules, triggers, queue and SQLite.
import { toBase64 } from '@haatbaat/domain/chat/bytes.js';
import { grantGroupKey, makeGroupKey } from '@haatbaat/domain/chat/groupKeys.js';
import { changeConversation } from '@haatbaat/frontend/src/services/chat/conversations.js';
import { addMembers, removeMember } from '@haatbaat/frontend/src/services/chat/groups.js';
import { sendText } from '@haatbaat/frontend/src/services/chat/outbox.js';
import { expect, test, vi } from 'vitest';
import { addresses } from '../../dev/environment.js';
import { appSettingsFor } from '../../dev/frontend/addresses.js';
import { openChatPhone } from '../support/chat.js';
import { startLink } from '../support/slowLink.js';
import {
  collectionIn,
  context,
  eventually,
  newFriends,
  newGroup,
  newPhones,
  say,
  setOnline,
  track,
  unsent,
} from '../support/chatSteps.js';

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
  await eventually(async () => (await needs.get()).docs.map((need) => need.get('passedOver'))).toContainEqual(
    [mallory.uid],
  );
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
