// Devices' public keys, and the keys of chat groups.
import { DEVICES_PER_NEED } from '@haatbaat/domain/chat/limits.js';
import { increment, serverTimestamp } from 'firebase/firestore/lite';
import {
  ANYBODY_SIGNED_IN,
  GROUP_KEY_ID,
  HELD_UP,
  INSIDERS_READ,
  KID,
  OWNER_WRITES,
  PUBLIC_KEY,
} from './world.js';

const OTHER_KEY = `${'L'.repeat(86)}==`;
const inGroup = (rest) => `conversations/village/${rest}`;
const wrapsFor = (count) => ({ to: Array(count).fill(KID), wraps: Array(count).fill('w'.repeat(96)) });

const slot = (field) => ({
  path: (uid) => `profiles/${uid}`,
  stored: () => ({ [field]: PUBLIC_KEY }),
  fields: () => ({ [field]: OTHER_KEY }),
  allow: { get: ANYBODY_SIGNED_IN, update: ['owner'] },
});

export const keyRows = {
  "profiles, the smartphone's key": slot('publicKey'),
  "profiles, the feature phone's key": slot('litePublicKey'),

  keys: {
    path: (uid) => `profiles/${uid}/keys/${KID}`,
    fields: () => ({ publicKey: PUBLIC_KEY, slot: 'app', publishedAt: serverTimestamp() }),
    allow: { get: ANYBODY_SIGNED_IN, list: ANYBODY_SIGNED_IN, ...OWNER_WRITES },
    refused: [{ slot: 'lite' }, { publicKey: OTHER_KEY }],
    refusedWhen: {
      ...HELD_UP,
      'under an id that is no kid': { path: 'profiles/owner/keys/first' },
      'over another key': { operation: 'update', stored: { publicKey: OTHER_KEY, slot: 'app' } },
    },
  },

  groupKeys: {
    path: (uid) => inGroup(`groupKeys/1_${uid}_${KID}`),
    fields: () => ({ epoch: 1, commitment: 'c'.repeat(44), earlier: 'e', signature: 's'.repeat(88) }),
    allow: { ...INSIDERS_READ, create: ['owner'] },
    refusedWhen: {
      ...HELD_UP,
      'from outside the group': { by: 'stranger' },
      'for another epoch': { path: inGroup(`groupKeys/2_owner_${KID}`), changes: { epoch: 2 } },
      "in another's name": { path: inGroup(`groupKeys/1_expert_${KID}`) },
      'with a fraction for its epoch': {
        path: inGroup(`groupKeys/1.0_owner_${KID}`),
        changes: { epoch: 0.5 },
        batchedWith: (batch, key) => batch.update(key, { epoch: increment(0.5) }),
      },
      'for no device': { path: inGroup('groupKeys/1_owner_first') },
    },
  },

  keyNeeds: {
    path: (uid) => inGroup(`keyNeeds/${uid}`),
    fields: () => ({ keyId: GROUP_KEY_ID, devices: [OTHER_KEY], passedOver: [] }),
    allow: INSIDERS_READ,
  },

  grants: {
    path: (uid) => inGroup(`grants/need_${uid}`),
    fields: (granterId) => ({
      needId: 'need',
      keyId: GROUP_KEY_ID,
      granterId,
      granterKey: PUBLIC_KEY,
      ...wrapsFor(1),
    }),
    allow: { ...INSIDERS_READ, create: ['owner'] },
    taken: [wrapsFor(DEVICES_PER_NEED)],
    refused: [
      { to: Array(DEVICES_PER_NEED + 1).fill('a'), wraps: Array(DEVICES_PER_NEED + 1).fill('w') },
      { wraps: [] },
    ],
    refusedWhen: {
      'from outside the group': { by: 'stranger' },
      'under a second id': { path: inGroup('grants/second_owner') },
    },
  },
};
