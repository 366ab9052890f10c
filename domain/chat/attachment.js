// A file is encrypted in chunks, so that a 64 MB video is never in memory whole. The chunk's index
// is its nonce and the count its associated data, so none can be moved, dropped or added.
import { KEY_BYTES } from './box.js';
import { concat, fromBase64, toBase64 } from './bytes.js';

export const CHUNK_BYTES = 1024 * 1024;
export const TAG_BYTES = 16;
const NONCE_BYTES = 12;

const chunkCount = (sizeBytes) => Math.max(1, Math.ceil(sizeBytes / CHUNK_BYTES));

export const sealedSize = (sizeBytes) => sizeBytes + chunkCount(sizeBytes) * TAG_BYTES;

function numbered(value) {
  const bytes = new Uint8Array(NONCE_BYTES);
  new DataView(bytes.buffer).setUint32(NONCE_BYTES - 4, value);
  return bytes;
}

/** Runs `step(length, nonce, count)`, which gives the sealed chunk, and digests them all. */
async function eachChunk(cipher, sizeBytes, step) {
  const count = chunkCount(sizeBytes);
  const digests = [];
  for (let index = 0; index < count; index += 1) {
    const length = Math.min(CHUNK_BYTES, sizeBytes - index * CHUNK_BYTES);
    digests.push(await cipher.sha256(await step(length, numbered(index), numbered(count))));
  }
  return toBase64(await cipher.sha256(concat(...digests)));
}

/**
 * Gives the `{ key, digest, sizeBytes }` that travel inside the message. `cipher` is the platform's
 * AES-GCM `encrypt` and `decrypt(key, nonce, associatedData, bytes)`, `sha256` and `getRandomValues`.
 */
export async function sealFile(cipher, reader, writer) {
  const key = cipher.getRandomValues(new Uint8Array(KEY_BYTES));
  const digest = await eachChunk(cipher, reader.sizeBytes, async (length, nonce, count) => {
    const sealed = await cipher.encrypt(key, nonce, count, await reader.read(length));
    await writer.write(sealed);
    return sealed;
  });
  return { key: toBase64(key), digest, sizeBytes: reader.sizeBytes };
}

/** Whether the file is the one that the message names. If not, what was written must be thrown away. */
export async function openFile(cipher, attachment, reader, writer) {
  if (reader.sizeBytes !== sealedSize(attachment.sizeBytes)) return false;
  let intact = true;
  const digest = await eachChunk(cipher, attachment.sizeBytes, async (length, nonce, count) => {
    const sealed = await reader.read(length + TAG_BYTES);
    await cipher.decrypt(fromBase64(attachment.key), nonce, count, sealed).then(
      (bytes) => writer.write(bytes),
      () => (intact = false),
    );
    return sealed;
  });
  return intact && digest === attachment.digest;
}
