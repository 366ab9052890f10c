import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { bindMessage, openBox, sealBox } from './box.js';
import { encodeJson, fromBase64, toBase64 } from './bytes.js';
import { createDevice, createKeyPair } from './device.js';
import { isSealedFor, openDirect, sealDirect } from './direct.js';
import { openGroup, sealGroup } from './group.js';
import { grantGroupKey, makeGroupKey } from './groupKeys.js';
import { createKeyring } from './keyring.js';
import { MAX_CIPHER_TEXT_LENGTH, MAX_QUOTE_LENGTH, MAX_TEXT_LENGTH } from './limits.js';
import { safetyNumber } from './safetyNumber.js';
import { openSignal, sealSignal } from './signal.js';

const getRandomValues = (bytes) => globalThis.crypto.getRandomValues(bytes);
const newDevice = (uid, pause = () => {}) =>
  createDevice({ uid, keyPair: createKeyPair(getRandomValues), getRandomValues, pause });

const [asha, bala, balaKeypad, chetan] = ['asha', 'bala', 'bala', 'chetan'].map((uid) => newDevice(uid));
const balaProfile = { uid: 'bala', publicKey: bala.publicKey, litePublicKey: balaKeypad.publicKey };
const content = { text: 'गेहूँ का भाव क्या है? 🌾' };
const JUNK_KEY = toBase64(new Uint8Array(32).fill(7));

function flipBit(text, position) {
  const bytes = fromBase64(text);
  bytes[position % bytes.length] ^= 1 << (position % 8);
  return toBase64(bytes);
}

const MOVES = [
  ['moved to another conversation', { conversationId: 'elsewhere' }],
  ['replayed under another id', { id: 'm2' }],
  ['claimed by another sender', { senderId: 'chetan' }],
  ['given another type', { type: 'photo' }],
  ['given another key id', { keyId: '2_asha_0' }],
];

describe('a direct message', async () => {
  const draft = { conversationId: 'asha_bala', id: 'm1', type: 'text', content };
  const seal = async (change) => ({
    conversationId: draft.conversationId,
    id: draft.id,
    ...(await sealDirect(asha, { ...draft, ...change }, asha, balaProfile)),
  });
  const message = await seal();
  const [body, ...wraps] = message.cipherText.split('.');
  const withBody = (text) => ({ ...message, cipherText: [text, ...wraps].join('.') });

  test('opens on every device of both people, and on no other', async () => {
    for (const device of [asha, bala, balaKeypad]) {
      expect(await openDirect(device, message, asha.publicKey)).toEqual(content);
    }
    expect(isSealedFor(chetan, message)).toBe(false);
    expect(await openDirect(chetan, message, asha.publicKey)).toBeNull();
  });

  test('does not open when tampered with', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.string(), async (position, junk) => {
        const wrap = `${bala.kid}:${flipBit(wraps[1].split(':')[1], position)}`;
        for (const cipherText of [withBody(flipBit(body, position)).cipherText, `${body}.${wrap}`, junk]) {
          expect(await openDirect(bala, { ...message, cipherText }, asha.publicKey)).toBeNull();
        }
      }),
      { seed: 4 },
    ));

  test.each(MOVES)('does not open when %s', async (_, change) => {
    expect(await openDirect(bala, { ...message, ...change }, asha.publicKey)).toBeNull();
  });

  test('does not open when sealed by a device other than the one it names', async () => {
    const forged = await sealDirect({ ...chetan, uid: 'asha', kid: asha.kid }, draft, asha, balaProfile);
    expect(await openDirect(bala, { ...message, ...forged }, asha.publicKey)).toBeNull();
    expect(await openDirect(bala, { ...message, ...forged }, chetan.publicKey)).toBeNull();
  });

  test('cannot be rewritten by one reader for another', async () => {
    const binding = [...bindMessage('direct-key', message), bala.kid];
    const key = openBox(await bala.agree(asha.publicKey), binding, wraps[1].split(':')[1]).subarray(0, 32);
    const rewritten = sealBox(bala, key, bindMessage('direct-body', message), encodeJson({ text: 'no' }));
    expect(await openDirect(balaKeypad, withBody(rewritten), asha.publicKey)).toBeNull();
  });

  test('is not sealed for a key whose agreement is all zeros', async () => {
    const weak = { publicKey: toBase64(new Uint8Array(64)) };
    expect(await asha.agree(weak.publicKey)).toBeNull();
    expect((await sealDirect(asha, draft, asha, weak)).cipherText.split('.')).toHaveLength(2);
  });

  test.each([
    ['text', { text: { nested: true } }],
    ['text', { text: ' ' }],
    ['text', { text: 'x', replyTo: { id: '../x' } }],
    ['photo', { text: 'no file' }],
    ['product', { card: { kind: 'product', id: 'a/b', title: 'Urea' } }],
    ['product', { card: { kind: 'post', id: 'a', title: 'Urea' } }],
  ])('is refused when a %s holds %j', async (type, malformed) => {
    expect(await openDirect(bala, await seal({ type, content: malformed }), asha.publicKey)).toBeNull();
  });

  test('fits the stored limit with the longest text in the widest encoding', async () => {
    const replyTo = { id: 'm0', senderId: 'bala', type: 'text', text: '\u0001'.repeat(MAX_QUOTE_LENGTH) };
    const longest = { text: '\u0001'.repeat(MAX_TEXT_LENGTH), replyTo };
    const sealed = await seal({ content: longest });
    expect(sealed.cipherText.length).toBeLessThan(MAX_CIPHER_TEXT_LENGTH);
    expect(await openDirect(bala, sealed, asha.publicKey)).toEqual(longest);
  });
});

describe('a group message', async () => {
  const { groupKey } = await makeGroupKey(asha, 'village', 1, {});
  const draft = { conversationId: 'village', id: 'm1', type: 'text', content };
  const message = { conversationId: 'village', id: 'm1', ...(await sealGroup(asha, draft, groupKey)) };
  const open = (change, senderKey = asha.publicKey) =>
    openGroup(bala, { ...message, ...change }, senderKey, groupKey.key);

  test('opens with its key and no other', async () => {
    expect(await open()).toEqual(content);
    expect(await openGroup(bala, message, asha.publicKey, JUNK_KEY)).toBeNull();
  });

  test('does not open when tampered with', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), async (position) => {
        expect(await open({ cipherText: flipBit(message.cipherText, position) })).toBeNull();
      }),
      { seed: 4 },
    ));

  test.each(MOVES)('does not open when %s', async (_, change) => expect(await open(change)).toBeNull());

  test('is refused from a wrong signer who holds the key', async () => {
    const forged = await sealGroup({ ...chetan, uid: 'asha', kid: asha.kid }, draft, groupKey);
    expect(await open(forged)).toBeNull();
    expect(await open(forged, chetan.publicKey)).toBeNull();
  });

  test('is refused when a member encrypts the signed words again under a new id', async () => {
    const key = fromBase64(groupKey.key);
    const signed = openBox(key, bindMessage('group-body', message), message.cipherText);
    const cipherText = sealBox(chetan, key, bindMessage('group-body', { ...message, id: 'm2' }), signed);
    expect(await open({ id: 'm2', cipherText })).toBeNull();
  });
});

describe('a keyring', () => {
  function createGroup() {
    const records = {};
    const grants = [];
    const keyringOf = (device) =>
      createKeyring({
        device,
        saved: { read: () => null, write: () => {} },
        source: {
          groupKey: (_, keyId) => records[keyId],
          grants: (_, keyId) => grants.filter((g) => g.keyId === keyId && g.to.includes(device.kid)),
          publicKey: (uid, kid) => [asha, bala, chetan].find((d) => d.uid === uid && d.kid === kid).publicKey,
        },
      });
    async function send(keyring, epoch, readers) {
      const keyIds = Object.keys(records).filter((id) => records[id].epoch === epoch);
      const devices = readers.map((device) => device.publicKey);
      const { groupKey, record, grant } = await keyring.forSending('village', { epoch, keyIds, devices });
      if (record) {
        records[groupKey.keyId] = record;
        grants.push(grant);
      }
      return groupKey;
    }
    return { records, grants, keyringOf, send };
  }

  test('sends with a granted key and makes no second one', async () => {
    const { keyringOf, send } = createGroup();
    const first = await send(keyringOf(asha), 1, [bala]);
    expect(await send(keyringOf(bala), 1, [asha])).toEqual(first);
  });

  test('finds its own key again with nothing saved', async () => {
    const { keyringOf, send } = createGroup();
    const made = await send(keyringOf(asha), 1, []);
    expect(await keyringOf(asha).find('village', made.keyId)).toEqual(made);
  });

  test('refuses a bad grant and takes a later good one', async () => {
    const { keyringOf, send, grants } = createGroup();
    const made = await send(keyringOf(asha), 1, []);
    const keyring = keyringOf(bala);
    grants.push(await grantGroupKey(chetan, { ...made, key: JUNK_KEY }, [bala.publicKey]));
    grants.push({ keyId: made.keyId, granterKey: 'junk', to: [bala.kid], wraps: [42] });
    expect(await keyring.find('village', made.keyId)).toBeNull();
    grants.push(await grantGroupKey(asha, made, [bala.publicKey]));
    expect(await keyring.find('village', made.keyId)).toEqual(made);
  });

  test('is not held up by a junk group key', async () => {
    const { keyringOf, send, records } = createGroup();
    const junk = await send(keyringOf(chetan), 1, [asha, bala]);
    records[junk.keyId].signature = flipBit(records[junk.keyId].signature, 3);
    const made = await send(keyringOf(asha), 1, [bala]);
    expect(made.keyId).not.toBe(junk.keyId);
    expect(await keyringOf(bala).find('village', made.keyId)).toEqual(made);
  });

  test('reaches earlier keys through a later one, but never a later key through an earlier', async () => {
    const { keyringOf, send } = createGroup();
    const keyring = keyringOf(asha);
    const first = await send(keyring, 1, [chetan]);
    await keyring.find('village', first.keyId);
    const second = await send(keyring, 2, [bala]);

    const [newcomer, removed] = [keyringOf(bala), keyringOf(chetan)];
    await newcomer.find('village', second.keyId);
    expect(await newcomer.find('village', first.keyId)).toEqual(first);
    expect(await removed.find('village', first.keyId)).toEqual(first);
    expect(await removed.find('village', second.keyId)).toBeNull();
  });
});

test('key work pauses after each public-key operation, and agrees once for each device', async () => {
  const pause = vi.fn();
  const device = newDevice('dev', pause);
  const { groupKey } = await makeGroupKey(device, 'village', 1, {});
  expect(pause).toHaveBeenCalledTimes(1);
  await grantGroupKey(device, groupKey, [asha.publicKey, bala.publicKey, asha.publicKey]);
  expect(pause).toHaveBeenCalledTimes(3);
});

test('a call signal opens only for its receiver, in its place', async () => {
  const place = { callId: 'call', id: 's1', from: 'asha' };
  const sealed = await sealSignal(asha, place, bala.publicKey, { sdp: 'v=0' });
  expect(await openSignal(bala, place, asha.publicKey, sealed)).toEqual({ sdp: 'v=0' });
  expect(await openSignal(bala, { ...place, callId: 'other' }, asha.publicKey, sealed)).toBeNull();
  expect(await openSignal(asha, place, bala.publicKey, sealed)).toBeNull();
  expect(await openSignal(chetan, place, asha.publicKey, sealed)).toBeNull();
});

test('two people see one safety number, which changes with any of their keys', () => {
  const number = safetyNumber(asha, balaProfile);
  expect(number.join(' ')).toMatch(/^(\d{5} ){11}\d{5}$/);
  expect(safetyNumber(balaProfile, asha)).toEqual(number);
  expect(safetyNumber(asha, { ...balaProfile, litePublicKey: chetan.publicKey })).not.toEqual(number);
});
