import { runSteps } from '@haatbaat/domain/imports/steps.js';
import { saveDistrictMatches } from '../../services/prices/districtMatches.js';
import { printProgress } from './report.js';
import { withProject } from './withProject.js';

const announce = (what, target) => `Publishing ${what} to ${target}`;

export const publishFile = (command) =>
  withProject(command, announce, async (context, rows) => {
    const { kind, choices } = command;
    await saveDistrictMatches(context, choices.matches);
    const options = { onProgress: printProgress, atOnce: kind.atOnce };
    return { published: await runSteps(kind.steps(rows), (step) => kind.publish(context, step), options) };
  });
