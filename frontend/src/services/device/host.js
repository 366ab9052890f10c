import { getRandomValues } from 'expo-crypto';

/** Hermes has no `crypto`, and without it Firestore makes document ids from Math.random. */
export async function settleIn() {
  globalThis.crypto ??= { getRandomValues };
}
