import { basename } from 'node:path';
import { planSteps } from '@haatbaat/domain/imports/steps.js';
import { audited } from '../../services/console/audit.js';
import { readDistrictMatches } from '../../services/prices/districtMatches.js';
import { describeWithdrawal, withdrawPrices } from '../../services/prices/withdrawPrices.js';
import { openProject } from '../openProject.js';
import { checkFile } from './check.js';
import { datesOf } from './report.js';

/** Takes back what publishing the same file, with the same options, put there. */
export async function withdrawFile(command) {
  const { context, target } = await openProject();
  const checked = await checkFile(command, await readDistrictMatches(context));
  if (checked.ready.length === 0) return checked;
  console.error(
    `Withdrawing quotes${datesOf(checked.ready)} from ${target}. If this is cut short, run it again.`,
  );

  const entry = { action: 'withdrawPrices', subject: basename(command.file) };
  const describe = (counts) => ({ ...entry, ...(counts && describeWithdrawal(counts)) });
  return audited(context, describe, async () => {
    let withdrawn = 0;
    for (const step of planSteps(checked.ready)) withdrawn += (await withdrawPrices(context, step)).withdrawn;
    return { ...checked, withdrawn };
  });
}
