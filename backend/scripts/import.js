// `npm run import`. The console runs the same readers and services.
import { checkFile } from './import/check.js';
import { readCommandLine, USAGE } from './import/commandLine.js';
import { printResult } from './import/report.js';

async function run(command) {
  const work = command.dryRun ? checkFile : (await import('./import/publish.js')).publishFile;
  const result = await work(command);
  printResult(command, result);
  const succeeded = command.dryRun ? result.items.length > 0 : result.published;
  process.exitCode = succeeded ? 0 : 1;
}

try {
  const command = readCommandLine(process.argv.slice(2));
  if (command) await run(command);
  else console.log(USAGE);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
