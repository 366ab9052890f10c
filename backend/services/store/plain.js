import { Timestamp } from 'firebase-admin/firestore';

/** Stored data as it goes into a reply: every timestamp becomes epoch milliseconds. */
export function plain(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(plain);
  if (value?.constructor !== Object) return value ?? null;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, plain(field)]));
}

export const recordOf = (document) => ({ ...plain(document.data()), id: document.id });
