// Files that exist only while an attachment is being sealed or opened, read and written a chunk at a time.
import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

const newFile = () => new File(Paths.cache, `chat-${randomUUID()}`);

function remove(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const scratchFiles = {
  remove,

  async read(uri) {
    const file = new File(uri);
    if (!file.exists) throw new AppError('file/unreadable');
    const handle = file.open(FileMode.ReadOnly);
    return { sizeBytes: file.size, read: (length) => handle.readBytes(length), close: () => handle.close() };
  },

  create() {
    const file = newFile();
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close(), uri: () => file.uri };
  },

  /** Stops at `sizeBytes`: the address is another member's, and could lead to anything. */
  async download(url, { sizeBytes, signal, onProgress }) {
    const file = newFile();
    const stop = new AbortController();
    signal.addEventListener('abort', () => stop.abort());
    const report = ({ bytesWritten }) =>
      bytesWritten > sizeBytes ? stop.abort() : onProgress(bytesWritten / sizeBytes);
    try {
      await File.downloadFileAsync(url, file, { signal: stop.signal, onProgress: report });
      return file.uri;
    } catch (cause) {
      remove(file.uri);
      if (stop.signal.aborted) throw new AppError('chat/file-damaged');
      // The status of a refusal is only in the error's text.
      throw new AppError(/status:? 4\d\d/.test(cause.message) ? 'item/gone' : UNREACHABLE, {}, { cause });
    }
  },
};
