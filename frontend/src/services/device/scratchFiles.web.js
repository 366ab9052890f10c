// Blobs that exist only while an attachment is being sealed or opened.
import { AppError, rejectAs, UNREACHABLE } from '@haatbaat/domain/errors.js';

const unreachable = rejectAs(UNREACHABLE);

function create(type) {
  const parts = [];
  let uri;
  return {
    write: (bytes) => void parts.push(new Blob([bytes])),
    close: () => void (uri = URL.createObjectURL(new Blob(parts, { type }))),
    uri: () => uri,
  };
}

export const scratchFiles = {
  create,
  remove: (uri) => URL.revokeObjectURL(uri),

  async read(uri) {
    const blob = await (await fetch(uri)).blob();
    let offset = 0;
    const read = async (length) => new Uint8Array(await blob.slice(offset, (offset += length)).arrayBuffer());
    return { sizeBytes: blob.size, read, close() {} };
  },

  /** Stops at `sizeBytes`: the address is another member's, and could lead to anything. */
  async download(url, { sizeBytes, signal, onProgress }) {
    const response = await fetch(url, { signal, cache: 'no-store', credentials: 'omit' }).catch(unreachable);
    if (!response.ok) throw new AppError(response.status < 500 ? 'item/gone' : 'server/failed');
    const [body, writer] = [response.body.getReader(), create()];
    for (let received = 0; received < sizeBytes;) {
      const { value } = await body.read().catch(unreachable);
      if (!value) break;
      writer.write(value);
      received += value.length;
      onProgress(received / sizeBytes);
    }
    await body.cancel().catch(unreachable);
    writer.close();
    return writer.uri();
  },
};
