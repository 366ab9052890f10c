// A member's own record, alerts, cart and shares.
import { MAX_CART_LINES, MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { MAX_ALERTS, MAX_NAME_LENGTH, MAX_PRICE_PAISE } from '@haatbaat/domain/prices/limits.js';
import { MAX_CROPS } from '@haatbaat/domain/profile/schema.js';
import { serverTimestamp } from 'firebase/firestore/lite';
import { ANYBODY_SIGNED_IN, OWNER_WRITES, OWNERS, WORLD } from './world.js';

const updatedAt = serverTimestamp();
const lines = (count, value) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`P-${index}`, value]));
const cartOf = (count) => ({ quantities: lines(count, MAX_QTY), addedPaise: lines(count, 10_00_000_00) });

export const memberRows = {
  accounts: {
    path: (uid) => `accounts/${uid}`,
    stored: (uid) => WORLD[`accounts/${uid}`],
    fields: () => ({ role: 'operator', suspended: false }),
    allow: { get: OWNERS },
  },

  profiles: {
    path: (uid) => `profiles/${uid}`,
    fields: () => ({
      name: 'Asha',
      village: 'Ozar',
      stateId: '27',
      districtId: '487',
      crops: ['onion'],
      language: 'en',
      photoUrl: null,
      updatedAt,
    }),
    allow: { get: ANYBODY_SIGNED_IN, ...OWNER_WRITES },
    taken: [{ photoUrl: 'u'.repeat(1000), village: 'v'.repeat(60), crops: Array(MAX_CROPS).fill('wheat') }],
    refused: [
      { expert: true },
      { name: 'two\nlines' },
      { village: '🌾' },
      { village: 'v'.repeat(61) },
      { districtId: 487 },
      { crops: [7] },
      { crops: Array(MAX_CROPS + 1).fill('wheat') },
      { photoUrl: 'u'.repeat(1001) },
    ],
  },

  preferences: {
    path: (uid) => `preferences/${uid}`,
    fields: () => ({
      market: 'Lasalgaon',
      priceUnit: 'kg',
      mutedKinds: ['orders'],
      noticesSeenAt: 5,
      updatedAt,
    }),
    allow: { get: OWNERS, ...OWNER_WRITES },
  },

  priceAlerts: {
    path: (uid) => `preferences/${uid}/priceAlerts/${MAX_ALERTS - 1}`,
    stored: () => ({ firedAt: new Date() }),
    fields: () => ({
      districtId: '457',
      market: 'Gondal',
      commodity: 'Cotton',
      direction: 'above',
      targetPaise: 750000,
      setAt: serverTimestamp(),
      firedAt: null,
    }),
    allow: { ...OWNER_WRITES, delete: OWNERS },
    taken: [{ market: 'ம'.repeat(MAX_NAME_LENGTH), targetPaise: MAX_PRICE_PAISE }],
    refused: [
      { firedAt: new Date(0) },
      { market: 'x'.repeat(MAX_NAME_LENGTH + 1) },
      { commodity: '' },
      ...[0, 7500.5, MAX_PRICE_PAISE + 1].map((targetPaise) => ({ targetPaise })),
    ],
    refusedWhen: { 'past the last slot': { path: `preferences/owner/priceAlerts/${MAX_ALERTS}` } },
  },

  carts: {
    path: (uid) => `carts/${uid}`,
    fields: () => ({ ...cartOf(1), updatedAt }),
    allow: { get: OWNERS, ...OWNER_WRITES },
    taken: [cartOf(0), cartOf(MAX_CART_LINES)],
    refused: [
      cartOf(MAX_CART_LINES + 1),
      ...[0, MAX_QTY + 1, 1.5, '2'].map((qty) => ({ quantities: lines(1, qty) })),
      { quantities: { 'a/b': 1 }, addedPaise: { 'a/b': 1 } },
      { addedPaise: lines(1, 'cheap') },
      { addedPaise: {} },
    ],
  },

  shares: {
    path: (uid) => `sharedOrders/open/shares/${uid}`,
    fields: () => ({ quantities: lines(1, MAX_QTY), updatedAt }),
    allow: { get: OWNERS, ...OWNER_WRITES },
    taken: [{ quantities: {} }],
    refused: [{ quantities: lines(1, MAX_QTY + 1) }],
    refusedWhen: {
      'by somebody who has not joined': { by: 'stranger' },
      'after closing time': { path: 'sharedOrders/closed/shares/owner' },
      'once the order is placed': { path: 'sharedOrders/placed/shares/owner' },
    },
  },
};
