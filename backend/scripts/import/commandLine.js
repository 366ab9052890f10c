import { parseArgs } from 'node:util';
import { spellingKey } from '@haatbaat/domain/imports/districts.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { matchDistrict, matchState } from '@haatbaat/domain/places/match.js';
import { KINDS } from './kinds.js';

export const USAGE = `Usage: npm run import -- ${Object.keys(KINDS).join('|')} FILE [options]

  --state S, --district D, --market M, --commodity C, --date D
                              What the file has no column for
  --column FIELD=NAME         A column that was not recognised, such as --column "modal=Bhav"
  --match STATE/SPELLING=NAME An unknown district, for good, such as --match "Punjab/Bti=Bathinda"
  --month-first               The file's dates are month/day/year
  --day-first                 They are day/month/year, although they look otherwise
  --accept-doubtful           Publish doubtful prices too
  --withdraw                  Take back the prices that this file published
  --dry-run                   Only read and check the file; needs no server
  --json                      Print the result as JSON`;

export const SUPPLIABLE = ['state', 'district', 'market', 'commodity', 'date'];

const OPTIONS = {
  ...Object.fromEntries(SUPPLIABLE.map((field) => [field, { type: 'string' }])),
  column: { type: 'string', multiple: true, default: [] },
  match: { type: 'string', multiple: true, default: [] },
  'month-first': { type: 'boolean', default: false },
  'day-first': { type: 'boolean', default: false },
  'accept-doubtful': { type: 'boolean', default: false },
  withdraw: { type: 'boolean', default: false },
  'dry-run': { type: 'boolean', default: false },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
};

function pointedColumn(text, columns) {
  const [, field, name] = /^(\w+)=(.+)$/.exec(text) ?? [];
  if (Object.hasOwn(columns, field)) return [field, name];
  throw new Error(`--column needs FIELD=NAME, where FIELD is one of: ${Object.keys(columns).join(', ')}.`);
}

function districtMatch(text) {
  const [, state, spelling, name] = /^(.+?)\/(.+)=(.+)$/.exec(text) ?? [];
  const districtId = findDistrict(name)?.id ?? matchDistrict(state, name);
  if (!districtId) throw new Error(`--match "${text}" does not end in a known district's name or code.`);
  return [spellingKey(state, spelling), districtId];
}

/** What the operator asked for, or null for --help. Throws when it makes no sense. */
export function readCommandLine(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return null;
  const [kindName, file] = positionals;
  if (!Object.hasOwn(KINDS, kindName) || positionals.length !== 2) throw new Error(USAGE);
  if (values.state && !matchState(values.state)) throw new Error(`"${values.state}" is not a known state.`);
  if (values['month-first'] && values['day-first'])
    throw new Error('Give --month-first or --day-first, not both.');
  if (values.withdraw && kindName !== 'prices') throw new Error('Only prices can be withdrawn.');
  const kind = KINDS[kindName];
  const choices = {
    supplied: Object.fromEntries(SUPPLIABLE.map((field) => [field, values[field]])),
    pointed: Object.fromEntries(values.column.map((text) => pointedColumn(text, kind.columns))),
    matches: Object.fromEntries(values.match.map(districtMatch)),
    monthFirst: values['month-first'],
    dayFirst: values['day-first'],
    accepts: () => values['accept-doubtful'],
  };
  return { kind, file, choices, withdraw: values.withdraw, dryRun: values['dry-run'], json: values.json };
}
