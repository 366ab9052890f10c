import { AppError } from '@haatbaat/domain/errors.js';
import { checkFileSize } from '@haatbaat/domain/files.js';
import { loadable } from '@haatbaat/domain/memberFiles.js';
import { HOUR } from '@haatbaat/domain/time.js';

// The largest file takes about seven hours on GPRS. The adapter reports a stalled upload sooner.
const UPLOAD_TIMEOUT = 12 * HOUR;

function checkUploadable({ mediaStore }, file) {
  if (!mediaStore) throw new AppError('file/no-store');
  // An encrypted file is a little larger than the one that the member picked.
  checkFileSize(file.plainBytes ?? file.sizeBytes);
}

/** Copies a picked file to where it outlives a restart. The result can go in a draft or the queue. */
export async function keepFile(session, file) {
  checkUploadable(session, file);
  const { uri, ...details } = file;
  const keptAs = `${session.newId()}${/\.\w{1,8}$/.exec(file.name)?.[0] ?? ''}`;
  await session.files.keep(keptAs, uri);
  return { ...details, keptAs };
}

export const dropFile = (session, file) => session.files.drop(file.keptAs);

/** Uploads a picked or kept file and gives its URL. `options` may hold `onProgress(fraction)` and `signal`. */
export async function uploadFile(session, file, kind, { onProgress, signal } = {}) {
  checkUploadable(session, file);
  const uri = file.uri ?? (await session.files.uriOf(file.keptAs));
  const url = await session.connection.attempt(UPLOAD_TIMEOUT, () =>
    session.mediaStore.upload({ ...file, uri }, kind, {
      onProgress,
      signal,
      userId: session.uid,
      getToken: session.getToken,
    }),
  );
  // With the store's address missing from the settings, nobody could open what looked sent.
  if (!loadable(session.settings, url)) throw new AppError('file/no-store');
  return url;
}

export const removeUpload = (session, url) =>
  session.queue.add({ id: url, kind: 'removeUpload', payload: { url } });
