import { readDistrictMatches } from '../../services/prices/districtMatches.js';
import { openProject } from '../openProject.js';
import { checkFile } from './check.js';
import { datesOf } from './report.js';

/** Checks the file and, if it has good rows, says what follows and runs `work(context, rows)` on the project in GCLOUD_PROJECT. */
export async function withProject(command, describe, work) {
  const { context, target } = await openProject();
  const checked = await checkFile(command, await readDistrictMatches(context));
  if (checked.ready.length === 0) return checked;
  const what = command.kind.list + datesOf(checked.ready);
  console.error(`${describe(what, target)}. If this is cut short, run it again.`);
  return { ...checked, ...(await work(context, checked.ready)) };
}
