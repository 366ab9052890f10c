import { runSteps } from '@haatbaat/domain/imports/steps.js';
import { readDistrictMatches, saveDistrictMatches } from '../../services/prices/districtMatches.js';
import { openProject } from '../openProject.js';
import { checkFile } from './check.js';
import { datesOf, printProgress } from './report.js';

/** Checks the file and publishes its good rows to the project in GCLOUD_PROJECT. */
export async function publishFile(command) {
  const { context, target } = await openProject();
  const checked = await checkFile(command, await readDistrictMatches(context));
  if (checked.ready.length === 0) return checked;
  const { kind, choices } = command;
  console.error(
    `Publishing ${kind.list}${datesOf(checked.ready)} to ${target}. If this is cut short, run it again.`,
  );
  await saveDistrictMatches(context, choices.matches);
  const published = await runSteps(kind.steps(checked.ready), (step) => kind.publish(context, step), {
    onProgress: printProgress,
    atOnce: kind.atOnce,
  });
  return { ...checked, published };
}
