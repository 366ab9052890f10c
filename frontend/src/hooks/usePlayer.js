import { useState } from 'react';
import { useStore } from 'zustand';
import { createPlayer } from '../services/playback/player.js';
import { useLatest } from './useLatest.js';
import { useOnLeave } from './useOnLeave.js';

/** A player and its state, for as long as the component is on screen. It fetches nothing until it plays. */
export function usePlayer(openOutput, { uri, load, live, durationSec }) {
  const locate = useLatest(async () => ({ uri: uri ?? (await load()), live }));
  const [player] = useState(() =>
    createPlayer({ openOutput, locate: () => locate.current(), duration: durationSec ?? 0 }),
  );
  useOnLeave(player.stop);
  return { player, ...useStore(player.store) };
}
