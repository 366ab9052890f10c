// `npm run import`. The console runs the same readers and services.
import { checkFile } from './import/check.js';
import { readCommandLine, USAGE } from './import/commandLine.js';
import { printResult } from './import/report.js';

async function work(command) {
  if (command.dryRun) return checkFile(command);
  if (command.withdraw) return (await import('./import/withdraw.js')).withdrawFile(command);
  return (await import('./import/publish.js')).publishFile(command);
}

async function run(command) {
  const result = await work(command);
  printResult(command, result);
  const succeeded = command.dryRun ? result.items.length > 0 : (result.published ?? result.withdrawn);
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
