import { createHash } from 'node:crypto';

/** A short fingerprint, by which a phone says which version of something it has. */
export const tagOf = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 10);
