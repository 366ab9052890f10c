// The timing and the races of a call. Real connections are in test/e2e/calls.spec.js.
import { RING_TIME } from '@haatbaat/domain/calls/rules.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createCall } from './call.js';
import { createPeer } from './peer.js';

vi.mock('./peer.js');
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const spies = (...names) => Object.fromEntries(names.map((name) => [name, vi.fn(async () => {})]));
const wait = (time = 0) => vi.advanceTimersByTimeAsync(time);
const record = (fields) => ({
  id: 'mine',
  callerId: 'asha',
  state: 'ringing',
  video: false,
  expiresAt: Date.now() + RING_TIME,
  ...fields,
});

function phone({ video = false, slow = false } = {}) {
  const held = new Set();
  const peer = spies('showCamera', 'restartIce', 'retune', 'close', 'uplinkKbps');
  createPeer.mockImplementation((options) => Object.assign(peer, { options }));
  const kit = {
    sound: spies('ring', 'begin', 'setRingback', 'setSpeaker', 'end'),
    releaseStream: (stream) => held.delete(stream),
    mediaDevices: {
      getUserMedia: vi.fn(async (constraints) => held.add(constraints) && constraints),
      enumerateDevices: async () => [{ kind: 'videoinput' }, { kind: 'videoinput' }],
    },
  };
  const line = {
    ...spies('answer', 'decline', 'end', 'renew'),
    start: vi.fn(async (input) => ({ call: record({ video: input.video }) })),
    check() {},
    openSignals: () => spies('send', 'fetchNext', 'close'),
  };
  const session = {
    uid: 'asha',
    now: () => Date.now(),
    newId: () => 'mine',
    speed: { store: createStore(() => ({ slow })), check() {} },
  };
  const call = createCall({ session, line, loadKit: async () => kit }, { peerId: 'bala', video });
  onTestFinished(call.hangUp);
  return { call, line, kit, peer, held, state: call.store.getState };
}

test('an unanswered call is missed at 45 seconds, and lets go of the microphone and camera', async () => {
  const { call, line, held, state } = phone({ video: true });
  await call.dial();
  await wait(RING_TIME - 1);
  expect([state().phase, held.size]).toEqual(['ringing', 2]);
  await wait(1);
  expect([state().outcome, held.size, vi.getTimerCount()]).toEqual(['missed', 0, 0]);
  expect(line.end).toHaveBeenCalledWith('mine', 0);
});

test('hanging up before the server has answered ends the call that it then starts', async () => {
  const { call, line } = phone();
  line.start.mockImplementation(async () => {
    call.hangUp();
    line.end.mockClear();
    return { call: record() };
  });
  await call.dial();
  expect(line.end).toHaveBeenCalledWith('mine', 0);
});

test('dialling somebody who was ringing us joins their call', async () => {
  const { call, line, peer, held, state } = phone({ video: true });
  line.start.mockResolvedValue({ call: record({ id: 'theirs', callerId: 'bala', state: 'connected' }) });
  await call.dial();
  expect(state()).toMatchObject({ phase: 'connecting', callId: 'theirs', video: false });
  expect([peer.options.isCaller, held.size]).toEqual([false, 1]);
});

test('a short break is mended, and a long one ends the call', async () => {
  const { call, peer, state } = phone();
  await call.dial();
  peer.options.onLink('connected');
  peer.options.onLink('disconnected');
  await wait(30 * SECOND);
  expect(peer.restartIce).toHaveBeenCalledTimes(3);
  peer.options.onLink('connected');
  await wait(60 * SECOND);
  expect(state().phase).toBe('connected');

  peer.options.onLink('failed');
  await wait(45 * SECOND);
  expect(state()).toMatchObject({ outcome: 'ended', error: { code: 'call/lost' } });
  expect(vi.getTimerCount()).toBe(0);
});

test('on 2G a video call is placed as voice, and the camera is never opened', async () => {
  const { call, line, held } = phone({ video: true, slow: true });
  await call.dial();
  expect(line.start.mock.lastCall[0].video).toBe(false);
  expect([...held]).toEqual([{ audio: true }]);
});

test('a video call starts on the speaker, and switches camera without holding both', async () => {
  const { call, kit, peer, held, state } = phone({ video: true });
  await call.dial();
  state().controls.toggleSpeaker();
  expect(kit.sound.setSpeaker).toHaveBeenCalledWith(false);
  await state().controls.flipCamera();
  expect(peer.showCamera.mock.lastCall[0].video.facingMode).toBe('environment');
  expect(held.size).toBe(2);
});

test('answering without the microphone explains, and goes on ringing', async () => {
  const { call, kit, line, state } = phone();
  kit.mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  await call.ring(record({ callerId: 'bala' }));
  await call.answer();
  expect(state()).toMatchObject({ phase: 'incoming', error: { code: 'permission/microphone' } });
  expect(line.answer).not.toHaveBeenCalled();
});
