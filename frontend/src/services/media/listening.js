// The episode or station that goes on across screens, and where the member stopped in each episode.
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { createStore } from 'zustand/vanilla';
import { openAudio } from '../playback/audioOutput.js';
import { createPlayer } from '../playback/player.js';

/** A list of `{ id, position, duration, finished }`, latest first. */
export const BOOKMARKS = 'media/bookmarks';

const BOOKMARKS_KEPT = 200;
const SAVE_EVERY_SECONDS = 5;

const stretchOf = ({ position }) => Math.floor(position / SAVE_EVERY_SECONDS);

function createListening({ cache }) {
  const store = createStore(() => ({ track: null, player: null }));
  const bookmarks = () => cache.peek(BOOKMARKS)?.value ?? [];

  function keepBookmark(id, player) {
    player.store.subscribe((state, before) => {
      const { phase, position, duration } = state;
      if (phase === before.phase && stretchOf(state) === stretchOf(before)) return;
      const others = bookmarks().filter((bookmark) => bookmark.id !== id);
      const bookmark = { id, position, duration, finished: phase === 'ended' };
      cache.write(BOOKMARKS, [bookmark, ...others].slice(0, BOOKMARKS_KEPT), { keep: true });
    });
  }

  function close() {
    store.getState().player?.stop();
    store.setState({ track: null, player: null });
  }

  /** Plays or pauses `{ id, title, by, streamUrl, live?, thumbUrl?, durationSec?, kbps? }`. */
  async function toggle(track) {
    await cache.read(BOOKMARKS);
    const before = store.getState();
    if (before.track?.id === track.id && before.track.streamUrl === track.streamUrl)
      return before.player.toggle();

    const { id, title, by, streamUrl, live = false, durationSec } = track;
    const player = createPlayer({
      openOutput: openAudio,
      locate: () => ({ uri: streamUrl, live, nowPlaying: { title, artist: by } }),
      position: bookmarks().find((bookmark) => bookmark.id === id)?.position,
      duration: durationSec,
      rate: live ? 1 : before.player?.store.getState().rate,
    });
    if (!live) keepBookmark(id, player);
    before.player?.stop();
    store.setState({ track, player });
    return player.play();
  }

  return { store, toggle, close };
}

export const listeningOf = rememberWeakly(createListening);
