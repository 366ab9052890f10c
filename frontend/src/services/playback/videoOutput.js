import { createVideoPlayer } from 'expo-video';

// iOS cannot cache HLS, and a file on the phone needs no second copy.
const isCacheable = (uri) => /^https?:/.test(uri) && !uri.includes('.m3u8');

/** expo-video as a player's output. `video` is what a VideoView draws. */
export async function openVideo({ uri, live }, events) {
  const source = { uri, useCaching: !live && isCacheable(uri) };
  const video = createVideoPlayer(source);
  video.timeUpdateEventInterval = 0.5;
  const subscriptions = [
    video.addListener('statusChange', ({ status }) => {
      if (status === 'error') events.onError();
      if (status === 'readyToPlay') events.onReady(video.duration);
    }),
    // A video that waits for data also reports that it is not playing.
    video.addListener(
      'playingChange',
      ({ isPlaying }) => video.status === 'readyToPlay' && events.onPlayingChange(isPlaying),
    ),
    video.addListener('timeUpdate', ({ currentTime }) => events.onPosition(currentTime)),
    video.addListener('playToEnd', events.onEnd),
  ];

  return {
    video,
    play: () => video.play(),
    pause: () => video.pause(),
    seek: (seconds) => (video.currentTime = seconds),
    setRate: (rate) => (video.playbackRate = rate),
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      video.timeUpdateEventInterval = 0;
      // Emptying it first ends the download, and lets its view go before it does.
      video.replaceAsync(null).finally(() => video.release());
    },
  };
}
