import { basename } from 'node:path';
import { planSteps } from '@haatbaat/domain/imports/steps.js';
import { audited } from '../../services/console/audit.js';
import { describeWithdrawal, withdrawPrices } from '../../services/prices/withdrawPrices.js';
import { withProject } from './withProject.js';

const announce = (what, target) => `Withdrawing ${what} from ${target}`;

/** Takes back what publishing the same file, with the same options, put there. */
export const withdrawFile = (command) =>
  withProject(command, announce, (context, quotes) => {
    const entry = { action: 'withdrawPrices', subject: basename(command.file) };
    const describe = (counts) => ({ ...entry, ...(counts && describeWithdrawal(counts)) });
    return audited(context, describe, async () => {
      let withdrawn = 0;
      for (const step of planSteps(quotes)) withdrawn += (await withdrawPrices(context, step)).withdrawn;
      return { withdrawn };
    });
  });
