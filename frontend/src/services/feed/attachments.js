// A post's photos and video, from the picker to the media store. Each is a kept file with a kept `thumbnail`.
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { createStore } from 'zustand/vanilla';
import { dropFile, uploadFile } from '../session/uploads.js';

/** How much of each post that is being sent has gone up, from 0 to 1, by the post's id. */
export const uploadProgress = createStore(() => ({}));

const filesOf = ({ photos = [], video }) =>
  [...photos, video].flatMap((file) => [file?.thumbnail, file]).filter(Boolean);

export const dropAttachments = (session, post) =>
  Promise.all(filesOf(post).map((file) => dropFile(session, file)));

/** Uploads whatever an earlier try did not, and gives `{ photos, video }` as they are stored. */
export async function uploadAttachments(session, post, { id, signal, saveProgress }) {
  const files = filesOf(post);
  const totalBytes = sumOf(files, ({ sizeBytes }) => sizeBytes);
  let { urls = {} } = post;
  let sentBytes = 0;
  for (const file of files) {
    if (!urls[file.keptAs]) {
      const onProgress = (part) =>
        uploadProgress.setState({ [id]: (sentBytes + part * file.sizeBytes) / totalBytes });
      const url = await uploadFile(session, file, file === post.video ? 'video' : 'photo', {
        signal,
        onProgress,
      });
      urls = { ...urls, [file.keptAs]: url };
      await saveProgress({ ...post, urls });
    }
    sentBytes += file.sizeBytes;
  }

  const stored = (file) => ({ url: urls[file.keptAs], thumbUrl: urls[file.thumbnail?.keptAs] ?? null });
  const { photos, video } = post;
  return {
    photos: photos.map(stored),
    video: video && { ...stored(video), durationSec: video.durationSec, sizeBytes: video.sizeBytes },
  };
}
