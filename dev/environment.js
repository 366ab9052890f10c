// This machine's stack, as PORT_SHIFT places it.
import { fileURLToPath } from 'node:url';
import { addressesFor, PROJECT_ID } from './frontend/addresses.js';

export const shift = Number(process.env.PORT_SHIFT ?? 0);
export const addresses = {
  ...addressesFor(shift),
  // Sample pictures, streams and payment pages are linked by an address that a phone can reach.
  devPageUrl: addressesFor(shift, process.env.DEV_PAGE_HOST).devPageUrl,
};

export const inProject = (path = '') => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Points the Admin SDK at the emulators, and keeps every tool from calling out. */
export const stackEnvironment = {
  PORT_SHIFT: String(shift),
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: addresses.firestoreHost,
  FIREBASE_AUTH_EMULATOR_HOST: addresses.authHost,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
