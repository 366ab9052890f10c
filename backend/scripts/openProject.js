import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@haatbaat/domain/time.js';
import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../context.js';

const FIRST_ANSWER_WITHIN = 20 * SECOND;

/** A `context` on the project in GCLOUD_PROJECT, once it has answered, and its name as `target`. */
export async function openProject() {
  const { GCLOUD_PROJECT: projectId, FIRESTORE_EMULATOR_HOST: emulator } = process.env;
  if (!projectId) throw new Error('Set GCLOUD_PROJECT to the Firebase project to work on.');
  const target = emulator ? `${projectId} on the emulator at ${emulator}` : projectId;
  const context = createContext(initializeApp({ projectId }));

  // Left alone, the SDK tries an absent server for minutes.
  const silence = setTimeout(FIRST_ANSWER_WITHIN, null, { ref: false });
  const answer = await Promise.race([context.db.doc('shop/settings').get(), silence]);
  if (!answer) throw new Error(`There is no answer from ${target}. Is it running?`);
  return { context, target };
}
