import { setTimeout } from 'node:timers/promises';
import { runSteps } from '@haatbaat/domain/imports/steps.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../../context.js';
import { readDistrictMatches, saveDistrictMatches } from '../../services/prices/districtMatches.js';
import { checkFile } from './check.js';
import { printProgress } from './report.js';

const FIRST_ANSWER_WITHIN = 20 * SECOND;

/** Checks the file and publishes its good rows to the project in GCLOUD_PROJECT. */
export async function publishFile(command) {
  const { GCLOUD_PROJECT: projectId, FIRESTORE_EMULATOR_HOST: emulator } = process.env;
  if (!projectId) throw new Error('Set GCLOUD_PROJECT to the Firebase project to publish to.');
  const target = emulator ? `${projectId} on the emulator at ${emulator}` : projectId;
  const context = createContext(initializeApp({ projectId }));

  // Left alone, the SDK tries an absent server for minutes.
  const silence = setTimeout(FIRST_ANSWER_WITHIN, null, { ref: false });
  const savedMatches = await Promise.race([readDistrictMatches(context), silence]);
  if (!savedMatches) throw new Error(`There is no answer from ${target}. Is it running?`);

  const checked = await checkFile(command, savedMatches);
  if (checked.ready.length === 0) return checked;
  const { kind, choices } = command;
  console.error(`Publishing to ${target}. If this is cut short, run it again.`);
  await saveDistrictMatches(context, choices.matches);
  const published = await runSteps(
    kind.steps(checked.ready),
    (step) => kind.publish(context, step),
    printProgress,
  );
  return { ...checked, published };
}
