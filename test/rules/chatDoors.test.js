// The feature-phone pages write with the Admin SDK, so every case here is put to them and to the rules alike.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sealDirect } from '@haatbaat/domain/chat/direct.js';
import { sealGroup } from '@haatbaat/domain/chat/group.js';
import { grantGroupKey, makeGroupKey } from '@haatbaat/domain/chat/groupKeys.js';
import { directId, grantId } from '@haatbaat/domain/chat/ids.js';
import { MAX_CIPHER_TEXT_LENGTH } from '@haatbaat/domain/chat/limits.js';
import { DAY } from '@haatbaat/domain/time.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { newDevice } from '../support/chat.js';
import { liteDoor, rulesDoor } from '../support/chatDoors.js';
import { makeFriends, storeBlock } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const backend = testRules();
const { context, call } = backend;
const { db } = context;
const devices = ['asha', 'bala', 'chetan', 'outsider', 'blocker', 'suspended', 'mover'].map(newDevice);
const [asha, bala, chetan, outsider, blocker, suspended, mover] = devices;

const draftIn = (conversationId, id = randomUUID()) => ({
  conversationId,
  id,
  type: 'text',
  content: { text: 'x' },
});

beforeAll(async () => {
  for (const { uid, publicKey } of devices) {
    await addMember(context, { uid, suspended: uid === 'suspended' });
    await db.doc(`profiles/${uid}`).update({ publicKey });
  }
  await makeFriends(context, 'asha', 'bala', 'chetan', 'suspended');
  await storeBlock(context, 'blocker', 'asha');
});

describe.each([
  ['the rules', rulesDoor(backend)],
  ['the feature-phone pages', liteDoor(backend)],
])('through %s', (_, door) => {
  const unlessRefused = (work) =>
    work.catch((error) => (door.isRefusal(error) ? null : Promise.reject(error)));

  /** Whether the write changed the document at `path`. */
  async function stores(path, write) {
    const read = async () => (await db.doc(path).get()).data();
    const before = await read();
    await unlessRefused(write());
    return !isDeepStrictEqual(before, await read());
  }
  const sends = (by, input) =>
    stores(`conversations/${input.conversationId}/messages/${input.id}`, () => door.send(by, input));

  test("a key is its member's to publish, and leaves the smartphone's alone", async () => {
    const publishes = (by, { uid, kid, publicKey }) =>
      stores(`profiles/${uid}`, () => door.publishKey(by, { uid, kid, publicKey }));
    const [first, second] = [newDevice('mover'), newDevice('mover')];
    await db.doc(`profiles/mover/keys/${mover.kid}`).set({ publicKey: mover.publicKey, slot: 'app' });

    for (const key of [first, second, first]) expect(await publishes(mover, key)).toBe(true);
    expect(await publishes(outsider, second)).toBe(false);
    expect(await publishes(suspended, newDevice('suspended'))).toBe(false);
    expect(await publishes(mover, { ...second, publicKey: 'short' })).toBe(false);
    expect(await publishes(mover, mover)).toBe(false);
    expect((await db.doc('profiles/mover').get()).data()).toMatchObject({
      publicKey: mover.publicKey,
      litePublicKey: first.publicKey,
    });
    expect((await db.doc(`profiles/mover/keys/${second.kid}`).get()).get('publicKey')).toBe(second.publicKey);
  });

  describe('a direct chat', () => {
    async function send(
      from,
      to,
      { by = from, id, conversationId = directId(from.uid, to.uid), ...changes } = {},
    ) {
      const draft = draftIn(conversationId, id);
      const message = { ...(await sealDirect(from, draft, from, to)), ...changes };
      return sends(by, { conversationId, id: draft.id, message });
    }

    test('takes a message from either friend, up to the longest, and never a second under one id', async () => {
      const id = randomUUID();
      expect(await send(bala, asha, { cipherText: 'A'.repeat(MAX_CIPHER_TEXT_LENGTH) })).toBe(true);
      expect(await send(asha, bala, { id })).toBe(true);
      expect(await send(asha, bala, { id })).toBe(false);
      expect(await send(bala, asha, { id })).toBe(false);

      const read = (by) =>
        unlessRefused(door.messageIds(by, { conversationId: 'asha_bala', from: new Date(0) }));
      expect(await read(bala)).toContain(id);
      expect(await read(outsider)).toBeNull();
    });

    test('takes nothing during a pause, and goes on after it', async () => {
      const pauseUntil = (time) => db.doc('accounts/chetan').update({ 'pausedUntil.messages': time });
      await pauseUntil(Date.now() + DAY);
      expect(await send(chetan, asha)).toBe(false);
      await pauseUntil(Date.now() - DAY);
      expect(await send(chetan, asha)).toBe(true);
    });

    test.each([
      ['from a stranger', chetan, bala, {}],
      ['to somebody who blocked the sender', asha, blocker, {}],
      ['from a suspended member', suspended, asha, {}],
      ["in the other's name", asha, bala, { by: bala }],
      ["into other people's chat", chetan, asha, { conversationId: 'asha_bala' }],
      ['under a second id for the same pair', asha, bala, { conversationId: 'bala_asha' }],
      ['sealed for a replaced phone', asha, newDevice('bala'), {}],
      ['from a replaced phone', newDevice('asha'), bala, {}],
      ["with the phone's own time", asha, bala, { sentAt: new Date() }],
      ['with a readable field', asha, bala, { text: 'hello' }],
      ['with plain words for cipher text', asha, bala, { cipherText: 'plain words '.repeat(9) }],
      ['that is too long', asha, bala, { cipherText: 'A'.repeat(MAX_CIPHER_TEXT_LENGTH + 1) }],
      ['of an unknown type', asha, bala, { type: 'poll' }],
      ['of text with a file', asha, bala, { mediaUrl: 'https://files.example/1', sizeBytes: 1 }],
    ])('refuses a message %s', async (_, from, to, changes) =>
      expect(await send(from, to, changes)).toBe(false),
    );

    test("has a cursor that is its reader's", async () => {
      const marks = (by, uid, readAt = Date.now() - 1000) =>
        stores(`conversations/asha_bala/reads/${uid}`, () =>
          door.markRead(by, { conversationId: 'asha_bala', uid, readAt }),
        );
      expect(await marks(bala, 'bala')).toBe(true);
      expect(await marks(asha, 'bala')).toBe(false);
      expect(await marks(outsider, 'outsider')).toBe(false);
      expect(await marks(bala, 'bala', Date.now() + DAY)).toBe(false);
    });
  });

  describe('a group', () => {
    async function send(by, groupKey, newKey) {
      const draft = draftIn(groupKey.conversationId);
      const message = await sealGroup(by, draft, groupKey);
      return sends(by, { conversationId: draft.conversationId, id: draft.id, message, newKey });
    }

    /** Gives the key, if the message was stored. */
    async function sendWithNewKey(by, { conversationId }, epoch, maker = by) {
      const { groupKey, record } = await makeGroupKey(maker, conversationId, epoch, {});
      const grant = await grantGroupKey(by, groupKey, [bala.publicKey]);
      return (await send(by, groupKey, { record, grant })) && groupKey;
    }

    async function newGroup() {
      const conversationId = randomUUID();
      await call('asha', 'chat.createGroup', { conversationId, name: 'Growers', memberIds: ['bala'] });
      return sendWithNewKey(asha, { conversationId }, 1);
    }

    const read = (by, { conversationId }, from) =>
      unlessRefused(door.messageIds(by, { conversationId, from }));

    test('is closed to outsiders and removed members, and moves to a new key', async () => {
      const key = await newGroup();
      expect(await send(bala, key)).toBe(true);

      await call('asha', 'chat.removeMember', { ...key, memberId: 'bala' });
      expect(await send(asha, key)).toBe(false);
      expect(await sendWithNewKey(newDevice('asha'), key, 1)).toBe(false);
      expect(await sendWithNewKey(asha, key, 3)).toBe(false);
      const next = await sendWithNewKey(asha, key, 2);
      expect(await send(asha, next)).toBe(true);
      for (const device of [bala, outsider]) {
        expect(await send(device, next)).toBe(false);
        expect(await sendWithNewKey(device, key, 2)).toBe(false);
        expect(await read(device, key, new Date())).toBeNull();
      }
    });

    test('withholds what was said before a member joined', async () => {
      const key = await newGroup();
      await call('asha', 'chat.addMembers', { ...key, memberIds: ['chetan'] });
      const joined = new Date();
      expect((await read(chetan, key, new Date(0))) ?? []).toEqual([]);
      await send(bala, key);
      expect(await read(chetan, key, joined)).toHaveLength(1);
    });

    test("has keys that are their makers', are made once, and must exist to be sent with", async () => {
      const key = await newGroup();
      expect(await sendWithNewKey(asha, key, 1)).toBe(false);
      expect(await sendWithNewKey(asha, key, 1, bala)).toBe(false);
      expect(await send(bala, { ...key, keyId: `1_bala_${bala.kid}` })).toBe(false);
      expect(await sendWithNewKey(bala, key, 1)).toMatchObject({ keyId: `1_bala_${bala.kid}` });
    });

    test('lets a member answer a need once, unless they failed it before', async () => {
      const key = await newGroup();
      const { conversationId, keyId } = key;
      await db
        .doc(`conversations/${conversationId}/keyNeeds/need`)
        .set({ keyId, devices: [], passedOver: ['bala'] });
      async function grants(by, needId, changes) {
        const grant = { ...(await grantGroupKey(by, key, [bala.publicKey])), ...changes };
        const path = `conversations/${conversationId}/grants/${grantId(needId, by.uid)}`;
        return stores(path, () => door.answerNeed(by, { conversationId, needId, grant }));
      }
      expect(await grants(bala, 'need')).toBe(false);
      expect(await grants(bala, keyId)).toBe(false);
      expect(await grants(outsider, 'need')).toBe(false);
      expect(await grants(asha, 'unlisted')).toBe(false);
      expect(await grants(asha, 'need', { keyId: 'other' })).toBe(false);
      expect(await grants(asha, 'need', { granterId: 'bala' })).toBe(false);
      expect(await grants(asha, 'need', { to: Array(51).fill(bala.kid), wraps: Array(51).fill('a') })).toBe(
        false,
      );
      expect(await grants(asha, 'need')).toBe(true);
      expect(await grants(asha, 'need')).toBe(false);
    });
  });
});
