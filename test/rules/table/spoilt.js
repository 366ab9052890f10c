import { serverTimestamp } from 'firebase/firestore/lite';

const LONGEST = { cipherText: 60_000, conversationIds: 100_000 };
const LONGEST_OTHER = 5000;

function wrongValuesFor(name, value) {
  if (value === 'owner') return ['member'];
  if (serverTimestamp().isEqual(value)) return [new Date(0)];
  const oversized = 'A'.repeat((LONGEST[name] ?? LONGEST_OTHER) + 1);
  return Array.isArray(value) ? [oversized, [oversized], [{ oversized }]] : [oversized, { oversized }];
}

/** The changes that no write may get through: an extra field, and each field forged, oversized or of another type. */
export const spoilt = (fields) => [
  { extra: true },
  ...Object.entries(fields).flatMap(([name, value]) =>
    wrongValuesFor(name, value).map((wrong) => ({ [name]: wrong })),
  ),
];
