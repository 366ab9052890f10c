// Plays one source through an output (audio or video), and keeps a live one going over a bad link.
import { AppError } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { takeSound } from '../../stores/playback.js';

const SHOW_WAITING_AFTER = 2 * SECOND;
const PATIENCE = { live: 20 * SECOND, recorded: 90 * SECOND };

// The first tries need no timer, because Android stops timers while the phone is locked.
const RECONNECT_PAUSES = [0, 0, 1, 2, 4, 4, 8, 8, 15, 15, 30, 30].map((seconds) => seconds * SECOND);

const RESTING = ['idle', 'paused', 'ended', 'failed'];

/** The other phases are `loading`, `playing`, `waiting` (for data) and `reconnecting`. */
export const isResting = (phase) => RESTING.includes(phase);

/** `locate()` gives `{ uri, live?, nowPlaying? }`. It is asked only once the member wants to play. */
export function createPlayer({ openOutput, locate, position = 0, duration = 0, rate = 1 }) {
  const store = createStore(() => ({ phase: 'idle', position, duration, rate, error: null, output: null }));
  const { getState: state, setState: set } = store;
  /** This opening of the source: `{ live, started, heard, reconnects }`. */
  let run = null;
  let timer;
  let endTurn = null;

  function after(delay, work) {
    clearTimeout(timer);
    if (delay === 0) work();
    else timer = setTimeout(work, delay);
  }
  const expectData = () => after(run.live ? PATIENCE.live : PATIENCE.recorded, onError);

  function rest(changes) {
    clearTimeout(timer);
    endTurn?.();
    endTurn = null;
    set(changes);
  }

  function close(changes) {
    const { output } = state();
    run = null;
    rest({ output: null, ...changes });
    output?.close();
  }
  const fail = (error) => close({ phase: 'failed', error });
  const stop = () => run && close({ phase: 'paused' });

  async function open(opening) {
    run = opening;
    const whileCurrent = (listener) => (value) => run === opening && listener(value);
    try {
      const source = await locate();
      if (run !== opening) return;
      opening.live = Boolean(source.live);
      const output = await openOutput(source, {
        onReady: whileCurrent(onReady),
        onPosition: whileCurrent(onPosition),
        onPlayingChange: whileCurrent(onPlayingChange),
        onEnd: whileCurrent(onEnd),
        onError: whileCurrent(onError),
      });
      if (run !== opening) return output.close();
      set({ output });
      expectData();
    } catch (error) {
      if (run === opening) fail(error);
    }
  }

  function onReady(length) {
    if (!run.live && length > 0 && Number.isFinite(length)) set({ duration: length });
    if (run.started) return;
    run.started = true;
    const { output, position, rate } = state();
    if (!run.live && position > 0) output.seek(position);
    output.setRate(rate);
    output.play();
  }

  function onPosition(seconds) {
    // An output reports 0 until it has found the place to resume from.
    if (!run.started || seconds === 0 || seconds === state().position) return;
    if (state().phase === 'paused') return set({ position: seconds });
    Object.assign(run, { heard: true, reconnects: 0 });
    set({ position: seconds, phase: 'playing' });
    after(SHOW_WAITING_AFTER, () => {
      set({ phase: 'waiting' });
      expectData();
    });
  }

  /** The lock screen, a video's own controls and a phone call also pause and resume. */
  function onPlayingChange(playing) {
    const { phase } = state();
    if (playing && phase === 'paused') play();
    if (!playing && (phase === 'playing' || phase === 'waiting')) rest({ phase: 'paused' });
  }

  const onEnd = () => (run.live ? onError() : close({ phase: 'ended', position: 0 }));

  function reconnect() {
    const { output } = state();
    // Reloading in place keeps the lock-screen session, which Android will not start anew while locked.
    if (output.reload) {
      run.started = false;
      expectData();
      return output.reload();
    }
    set({ output: null });
    output.close();
    return open({ ...run, started: false });
  }

  function onError() {
    if (state().phase === 'paused') return stop();
    const pause = run.live && run.heard ? RECONNECT_PAUSES[run.reconnects++] : undefined;
    if (pause === undefined) return fail(new AppError(run.live ? 'media/off-air' : 'media/unplayable'));
    set({ phase: 'reconnecting' });
    return after(pause, reconnect);
  }

  function play() {
    if (!isResting(state().phase)) return undefined;
    try {
      endTurn = takeSound(stop);
    } catch (error) {
      return fail(error);
    }
    set({ phase: run ? 'playing' : 'loading', error: null });
    if (!run) return open({ reconnects: 0 });
    expectData();
    return state().output.play();
  }

  function pause() {
    // A paused live stream would go on using data.
    if (!run?.heard || run.live) return stop();
    rest({ phase: 'paused' });
    return state().output.pause();
  }

  return {
    store,
    play,
    toggle: () => (isResting(state().phase) ? play() : pause()),
    /** Lets go of the output and its download, and remembers the position. */
    stop,

    seek(seconds) {
      const { output, duration } = state();
      const within = Math.max(0, Math.min(seconds, duration));
      set({ position: within });
      if (run?.started) output.seek(within);
    },

    setRate(newRate) {
      set({ rate: newRate });
      // iOS starts a paused player that is given a rate.
      if (state().phase === 'paused') stop();
      else if (run?.started) state().output.setRate(newRate);
    },
  };
}
