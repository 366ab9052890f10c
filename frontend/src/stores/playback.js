// The phone has one speaker and one microphone, so only one thing sounds or records at a time.
import { AppError } from '@haatbaat/domain/errors.js';
import { createStore } from 'zustand/vanilla';

const playback = createStore(() => ({ holder: null }));

/**
 * Silences whatever was sounding. `silence` is called when something else takes its turn, and the
 * result ends this turn. A turn taken with `forCall` cannot be taken away.
 */
export function takeSound(silence, { forCall = false } = {}) {
  const before = playback.getState().holder;
  if (before?.forCall) throw new AppError('sound/in-call');
  const holder = { silence, forCall };
  playback.setState({ holder });
  before?.silence();
  return () => playback.setState((state) => (state.holder === holder ? { holder: null } : state));
}
