import { formatDates } from '@haatbaat/domain/dates.js';
import { groupDigits } from '@haatbaat/domain/money.js';
import { englishTranslator } from '@haatbaat/domain/translator.js';
import { SUPPLIABLE } from './commandLine.js';

const PROBLEMS_SHOWN = 100;

function remedies({ code, missing = [] }) {
  if (code === 'month-first') return ['If every date in it is so, add --month-first.'];
  if (code === 'date-order') return ['Say which it is with --month-first or --day-first.'];
  return missing.map((field) =>
    SUPPLIABLE.includes(field)
      ? `Supply the ${field} with --${field}, or name its column with --column "${field}=NAME".`
      : `Name its column with --column "${field}=NAME".`,
  );
}

function printProblems(problems) {
  for (const problem of problems.slice(0, PROBLEMS_SHOWN)) {
    console.error(
      [`${problem.line ? `Line ${problem.line}: ` : ''}${problem.message}`, ...remedies(problem)].join(
        '\n  ',
      ),
    );
  }
  const more = problems.length - PROBLEMS_SHOWN;
  if (more > 0) console.error(`… and ${groupDigits(more)} more. --json lists them all.`);
}

export function printProgress({ done, total }) {
  console.error(`  ${groupDigits(done)} of ${groupDigits(total)}`);
}

// The dates are shown because a file with day and month swapped can look sound in every other way.
export const datesOf = (items) =>
  items[0]?.date
    ? ` for ${formatDates(
        englishTranslator,
        items.map(({ date }) => date),
      )}`
    : '';

const countsInWords = ({ added, changed, unchanged }) =>
  `Published: ${groupDigits(added)} new, ${groupDigits(changed)} changed, ${groupDigits(unchanged)} unchanged.`;

export function printResult({ kind, json }, { items, ready, problems, unrecognised, published, withdrawn }) {
  if (!json || items.length === 0) printProblems(problems);
  if (json) {
    console.log(JSON.stringify({ [kind.list]: items, problems, published, withdrawn }));
    return;
  }
  if (unrecognised.length > 0) console.log(`Columns not used: ${unrecognised.join(', ')}`);
  const [read, fit, faults] = [items, ready, problems].map(({ length }) => groupDigits(length));
  console.log(`Read ${read} ${kind.list}${datesOf(items)}. Fit to publish: ${fit}. Problems: ${faults}.`);
  if (kind.note) console.log(kind.note);
  if (withdrawn >= 0) console.log(`Withdrawn: ${groupDigits(withdrawn)}.`);
  else console.log(published ? countsInWords(published) : 'Nothing was published.');
}
