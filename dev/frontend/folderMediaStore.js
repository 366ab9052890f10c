import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { Platform } from 'react-native';
import { postJson } from './postJson.js';

/** XMLHttpRequest, because fetch does not report an upload's progress. */
function send(url, body, { onProgress, signal }) {
  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  let stall = setTimeout(abort, MINUTE);
  return new Promise((resolve, reject) => {
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = setTimeout(abort, MINUTE);
      onProgress?.(loaded / total);
    };
    request.onload = () =>
      request.status === 200
        ? resolve(JSON.parse(request.responseText).url)
        : reject(new AppError('file/upload-failed'));
    request.onerror = request.onabort = () =>
      reject(new AppError(signal?.aborted ? 'file/upload-failed' : UNREACHABLE));
    signal?.addEventListener('abort', abort);
    request.open('POST', url);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.send(body);
  }).finally(() => clearTimeout(stall));
}

/** A `MediaStore` on a folder of the developer's computer, which the dev page serves. */
export const createFolderMediaStore = (devPageUrl) => ({
  async upload({ uri, name }, _kind, options) {
    const body = Platform.OS === 'web' ? await (await fetch(uri)).blob() : { uri };
    return send(
      `${devPageUrl}/media/upload?${new URLSearchParams({ userId: options.userId, name })}`,
      body,
      options,
    );
  },
  remove: (url, { userId }) => postJson(`${devPageUrl}/media/remove`, { url, userId }),
});
