import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { takeSound } from '../../stores/playback.js';
import { createPlayer } from './player.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A started player whose outputs record what they are told. */
async function start({ live, ...options } = {}) {
  const outputs = [];
  const player = createPlayer({
    ...options,
    locate: () => ({ uri: 'sound', live }),
    openOutput(_, events) {
      outputs.push({
        ...events,
        play: vi.fn(),
        pause: vi.fn(),
        seek: vi.fn(),
        setRate: vi.fn(),
        close: vi.fn(),
      });
      return outputs.at(-1);
    },
  });
  await player.play();
  function hear(position) {
    outputs.at(-1).onReady(60);
    outputs.at(-1).onPosition(position);
  }
  return { player, outputs, hear, state: player.store.getState };
}

test('resumes from its position, which an early report of zero does not lose', async () => {
  const { outputs, hear, state } = await start({ position: 42 });
  hear(0);
  expect(outputs[0].seek).toHaveBeenCalledWith(42);
  expect(state()).toMatchObject({ phase: 'loading', position: 42, duration: 60 });
});

test('a recording that breaks off is retried from the same place', async () => {
  const { player, outputs, hear, state } = await start();
  hear(12);
  outputs[0].onError();
  expect(state().error.code).toBe('media/unplayable');
  await player.toggle();
  hear(0);
  expect(outputs[1].seek).toHaveBeenCalledWith(12);
});

test('follows the lock screen', async () => {
  const { outputs, hear, state } = await start();
  hear(1);
  outputs[0].onPlayingChange(false);
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(state().phase).toBe('paused');
  outputs[0].onPlayingChange(true);
  expect(state().phase).toBe('playing');
});

test('a second player stops the first, and none can start during a call', async () => {
  const first = await start();
  first.hear(5);
  const second = await start();
  expect(first.state()).toMatchObject({ phase: 'paused', position: 5 });
  expect(first.outputs[0].close).toHaveBeenCalled();

  const endCall = takeSound(() => {}, { forCall: true });
  expect(second.state().phase).toBe('paused');
  await first.player.play();
  expect(first.state().error.code).toBe('sound/in-call');
  endCall();
});

test('a live stream that never played is off air at once', async () => {
  const { outputs, state } = await start({ live: true });
  outputs[0].onError();
  expect(state()).toMatchObject({ phase: 'failed', error: { code: 'media/off-air' } });
});

test('a live stream that falls silent reconnects, and gives up in the end', async () => {
  const { outputs, hear, state } = await start({ live: true });
  hear(5);
  await vi.advanceTimersByTimeAsync(25 * SECOND);
  expect(state().phase).toBe('reconnecting');
  hear(1);
  expect(state().phase).toBe('playing');

  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(state().phase).toBe('failed');
  for (const output of outputs) expect(output.close).toHaveBeenCalledOnce();
});

test('a live stream that breaks while paused does not start again by itself', async () => {
  const { outputs, hear, state } = await start({ live: true });
  hear(5);
  outputs[0].onPlayingChange(false);
  outputs[0].onError();
  expect(state()).toMatchObject({ phase: 'paused', output: null });
});

test('pausing a live stream ends its download', async () => {
  const { player, outputs, hear } = await start({ live: true });
  hear(5);
  player.toggle();
  expect(outputs[0].close).toHaveBeenCalled();
});
