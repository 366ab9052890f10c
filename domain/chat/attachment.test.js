import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { nodeCipher } from '../../test/support/nodeCipher.js';
import { CHUNK_BYTES, openFile, sealedSize, sealFile, TAG_BYTES } from './attachment.js';

async function convert(bytes, work) {
  const parts = [];
  let offset = 0;
  const reader = { sizeBytes: bytes.length, read: (length) => bytes.subarray(offset, (offset += length)) };
  const result = await work(reader, { write: (part) => parts.push(part) });
  return { result, bytes: Buffer.concat(parts) };
}

const seal = (bytes, cipher = nodeCipher) => convert(bytes, (...ends) => sealFile(cipher, ...ends));
const open = (attachment, bytes) => convert(bytes, (...ends) => openFile(nodeCipher, attachment, ...ends));

test.each([0, 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1])('a file of %i bytes comes back whole', async (size) => {
  const plain = randomBytes(size);
  const sealed = await seal(plain);
  expect(sealed.bytes).toHaveLength(sealedSize(size));
  const opened = await open(sealed.result, sealed.bytes);
  expect([opened.result, opened.bytes.equals(plain)]).toEqual([true, true]);
});

test('a changed, reordered, shortened or replaced file is refused', async () => {
  const { result: attachment, bytes } = await seal(randomBytes(2 * CHUNK_BYTES));
  const [first, second] = [
    bytes.subarray(0, CHUNK_BYTES + TAG_BYTES),
    bytes.subarray(CHUNK_BYTES + TAG_BYTES),
  ];
  const sameKey = { ...nodeCipher, getRandomValues: () => Buffer.from(attachment.key, 'base64') };
  const forgeries = [
    [attachment, Buffer.concat([Buffer.from([bytes[0] ^ 1]), bytes.subarray(1)])],
    [attachment, Buffer.concat([second, first])],
    [attachment, first],
    [{ ...attachment, sizeBytes: CHUNK_BYTES }, first],
    [{ ...attachment, key: 'junk' }, bytes],
    [attachment, (await seal(randomBytes(2 * CHUNK_BYTES), sameKey)).bytes],
  ];
  for (const forgery of forgeries) expect((await open(...forgery)).result).toBe(false);
});
