import { createAudioPlayer } from 'expo-audio';
import { enterListeningMode } from '../device/audioMode.js';

/** expo-audio as a player's output. With `nowPlaying` it gets lock-screen controls, and outlasts the lock. */
export async function openAudio({ uri, live, nowPlaying }, events) {
  await enterListeningMode();
  const audio = createAudioPlayer({ uri }, { updateInterval: 250 });
  const subscription = audio.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return events.onError();
    if (status.didJustFinish) return events.onEnd();
    if (!status.isLoaded || status.isBuffering) return undefined;
    // The player's own word, because an event may be older than the last tap.
    events.onPlayingChange(!audio.paused);
    events.onPosition(status.currentTime);
    return events.onReady(status.duration);
  });
  if (nowPlaying) {
    audio.setActiveForLockScreen(true, nowPlaying, {
      isLiveStream: live,
      showSeekBackward: !live,
      showSeekForward: !live,
    });
  }

  return {
    play: () => audio.play(),
    pause: () => audio.pause(),
    seek: (seconds) => audio.seekTo(seconds),
    setRate: (rate) => audio.setPlaybackRate(rate, 'high'),
    reload() {
      audio.pause();
      audio.replace({ uri });
    },
    close() {
      subscription.remove();
      audio.pause();
      audio.clearLockScreenControls();
      audio.remove();
      audio.release();
    },
  };
}
