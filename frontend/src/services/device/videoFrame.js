import { createVideoPlayer } from 'expo-video';
import { compressPhoto } from './photos.js';

/** A thumbnail of the middle of a video on this phone. */
export async function thumbnailOfVideo({ uri, durationSec }) {
  const player = createVideoPlayer(uri);
  const held = [player];
  try {
    // iOS gives no frame until the player has opened the file.
    await new Promise((resolve) => {
      player.addListener(
        'statusChange',
        ({ status }) => ['readyToPlay', 'error'].includes(status) && resolve(),
      );
    });
    const [frame] = await player.generateThumbnailsAsync([durationSec / 2]);
    if (frame) held.push(frame);
    return await compressPhoto({ uri: frame }, 'thumbnail');
  } finally {
    held.forEach((object) => object.release());
  }
}
