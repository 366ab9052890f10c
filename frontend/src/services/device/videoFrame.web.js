import { compressPhoto } from './photos.js';

/** A thumbnail of the middle of a video that was picked in this browser. */
export async function thumbnailOfVideo({ uri, durationSec }) {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    const seek = () => (video.currentTime = durationSec / 2);
    Object.assign(video, {
      onloadeddata: seek,
      onseeked: resolve,
      onerror: reject,
      preload: 'auto',
      src: uri,
    });
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d').drawImage(video, 0, 0);
  return compressPhoto({ uri: canvas.toDataURL('image/jpeg') }, 'thumbnail');
}
