import { randomUUID } from 'node:crypto';
import { createContext } from '@haatbaat/backend/context.js';
import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from './frontend/addresses.js';
import { devSettings } from './backend/settings.js';
import { stackEnvironment } from './environment.js';

/** A backend context on the running emulators, for sample data, tests and the benchmark. */
export function emulatorContext({ projectId = PROJECT_ID, ...parts } = {}) {
  Object.assign(process.env, stackEnvironment);
  return createContext(initializeApp({ projectId }, randomUUID()), { settings: devSettings, ...parts });
}
