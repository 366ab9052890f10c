import { createHmac } from 'node:crypto';
import { eraseMember } from '@haatbaat/backend/services/calls/erase.js';
import { closeLapsedCalls } from '@haatbaat/backend/services/calls/progress.js';
import { LEASE, RING_TIME } from '@haatbaat/domain/calls/rules.js';
import { HOUR, SECOND } from '@haatbaat/domain/time.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { callersOn } from '../support/callers.js';
import { storeBlock } from '../support/friends.js';

let time = Date.UTC(2027, 0, 1);
const settings = { stunUrls: [], turnUrls: ['turn:relay.example'], turnSecret: 'shared' };
const backend = testBackend({ settings, now: () => time });
const { context, call, sent } = backend;
const { friends, ring } = callersOn(backend);

const act = (uid, step, started, more) => call(uid, `calls.${step}`, { callId: started.call.id, ...more });
const history = (uid, peerId) => call(uid, 'calls.history', { peerId });
const pushesTo = (uid) =>
  sent.pushes.filter(({ userId }) => userId === uid).map(({ payload }) => payload.title);

test('a call rings once, lends the relay for two hours, and ends with its length', async () => {
  const [asha, bala] = await friends(2);
  const started = await ring(asha, bala);
  await ring(asha, bala, { callId: started.call.id });
  expect(pushesTo(bala)).toEqual(['Asha More is calling']);

  const username = `${(time + 2 * HOUR) / SECOND}:${bala}`;
  const credential = createHmac('sha1', 'shared').update(username).digest('base64');
  expect((await act(asha, 'answer', started)).call.state).toBe('ringing');
  expect(await act(bala, 'answer', started)).toMatchObject({
    call: { state: 'connected' },
    iceServers: [{ username, credential }],
  });

  time += 100 * SECOND;
  await act(asha, 'renew', started);
  time += 100 * SECOND;
  await act(bala, 'end', started, { talkedSec: 9999 });
  await act(asha, 'end', started, { talkedSec: 1 });
  expect(await history(bala, asha)).toMatchObject([{ state: 'ended', durationSec: 200, callerId: asha }]);
  expect((await act(bala, 'answer', started)).iceServers).toEqual([]);
});

test('two people who ring each other at once get one call', async () => {
  const [asha, bala] = await friends(2);
  const [first, second] = await Promise.all([ring(asha, bala), ring(bala, asha)]);
  expect(first.call.id).toBe(second.call.id);
  expect([first.call.state, second.call.state].sort()).toEqual(['connected', 'ringing']);
});

test('of several callers one rings and the rest find the line busy, until it is declined', async () => {
  const [asha, ...others] = await friends(4);
  const tries = await Promise.all(others.map((uid) => ring(uid, asha)));
  expect(tries.map((tried) => tried.call.state).sort()).toEqual(['busy', 'busy', 'ringing']);
  const ringing = tries.find((tried) => tried.call.state === 'ringing');
  const outsider = others.find((uid) => uid !== ringing.call.callerId);
  await expect(act(outsider, 'end', ringing)).rejects.toThrow('item/gone');
  await expect(ring(outsider, asha, { callId: ringing.call.id })).rejects.toThrow('item/gone');
  expect((await act(asha, 'decline', ringing)).state).toBe('declined');
  expect((await ring(outsider, asha)).call.state).toBe('ringing');
});

test('a caller who vanishes leaves one missed call and a free line', async () => {
  const [asha, bala, chitra] = await friends(3);
  const started = await ring(bala, asha);
  time += RING_TIME;
  expect((await ring(chitra, asha)).call.state).toBe('ringing');
  expect((await act(asha, 'answer', started)).call.state).toBe('missed');
  expect(pushesTo(asha).filter((title) => title === 'Missed call')).toHaveLength(1);
});

test('a call that both phones left is closed at its last sign of life', async () => {
  const [asha, bala] = await friends(2);
  const started = await ring(asha, bala);
  await act(bala, 'answer', started);
  time += 45 * SECOND;
  await act(bala, 'renew', started);
  await closeLapsedCalls(context);
  expect(await history(asha, bala)).toEqual([]);
  time += LEASE;
  await closeLapsedCalls(context);
  expect(await history(asha, bala)).toMatchObject([{ state: 'ended', durationSec: 45 }]);

  await eraseMember(context, asha);
  await eraseMember(context, asha);
  expect(await history(bala, asha)).toEqual([]);
});

test('a blocked caller, a replaced phone and a call to a feature phone ring nobody', async () => {
  const [asha, bala, chitra, devi] = await friends(4);
  await storeBlock(context, bala, asha);
  await context.db.doc(`profiles/${chitra}`).update({ publicKey: null, litePublicKey: 'key' });
  await expect(ring(asha, bala)).rejects.toThrow('call/not-friends');
  await expect(ring(asha, asha)).rejects.toThrow('call/not-friends');
  await expect(ring(asha, chitra)).rejects.toThrow('call/no-smartphone');
  await expect(ring(asha, devi, { publicKey: 'old' })).rejects.toThrow('call/other-phone');
  expect([bala, chitra, devi].flatMap(pushesTo)).toEqual([]);
});
