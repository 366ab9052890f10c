// Everything in this folder also runs on Gecko 48 (KaiOS 2.5), so it uses no BigInt, no Unicode
// property or lookbehind in a pattern, and no `for (const … of …)`.
import base64 from 'base64-js';

export const toBase64 = (bytes) => base64.fromByteArray(bytes);

const BASE64 = /^[A-Za-z0-9+/]*={0,2}$/;

/** Text that is not base64 gives no bytes, which every later check refuses. */
export const fromBase64 = (text) =>
  typeof text === 'string' && text.length % 4 === 0 && BASE64.test(text)
    ? base64.toByteArray(text)
    : new Uint8Array(0);

export const toHex = (bytes) => Array.from(bytes, (byte) => (byte + 256).toString(16).slice(1)).join('');

export const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));

export function decodeJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

export function concat(...parts) {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  parts.forEach((part) => {
    joined.set(part, offset);
    offset += part.length;
  });
  return joined;
}
