// `npm run test:loosen`: loosens each `allow` in turn, as a whole and a clause at a time, and fails
// unless the table of everyCollection.test.js notices. Names of collections narrow it down.
import { assembleRules } from '@haatbaat/backend/firestore/assemble.js';
import { openWorld } from './table/clients.js';
import { collectionOf, ROWS } from './table/rows.js';
import { allowsIn, clausesOf, withoutComments } from './table/statements.js';
import { surprisesIn } from './table/tryRow.js';

// Without this clause the next one fails for a visitor, so dropping it lets nobody in.
const ONLY_GUARDS_THE_NEXT = 'signedIn()';

function looseningsOf({ condition, changedTo }) {
  const clauses = clausesOf(condition);
  const droppable = clauses.filter((clause) => clauses.length > 1 && clause !== ONLY_GUARDS_THE_NEXT);
  const without = (dropped) => changedTo(clauses.filter((clause) => clause !== dropped).join(' && '));
  return [
    ['open to all', changedTo('true')],
    ...droppable.map((clause) => [`without ${clause}`, without(clause)]),
  ];
}

async function firstSurprise(rules, collection) {
  const world = await openWorld(rules);
  for (const [, row] of ROWS.filter(([, one]) => collectionOf(one) === collection)) {
    for await (const surprise of surprisesIn(world, row)) return surprise;
  }
  return null;
}

const rules = withoutComments(assembleRules());
const wanted = process.argv.slice(2);
const allows = allowsIn(rules).filter(({ collection }) => wanted.length === 0 || wanted.includes(collection));
if (allows.length === 0) throw new Error(`No rule is about ${wanted.join(' or ')}.`);

for (const collection of new Set(allows.map((allow) => allow.collection))) {
  const surprise = await firstSurprise(rules, collection);
  if (surprise) throw new Error(`The table fails before anything is loosened. ${collection}: ${surprise}`);
}

const outcomes = [];
for (const allow of allows) {
  for (const [how, loosened] of looseningsOf(allow)) {
    const surprise = await firstSurprise(loosened, allow.collection);
    outcomes.push(surprise);
    console.log(`${allow.collection}, ${allow.methods}, ${how}\n  ${surprise ?? 'NOT NOTICED'}`);
  }
}
const noticed = outcomes.filter(Boolean).length;
console.log(`\n${noticed} of ${outcomes.length} loosenings of ${allows.length} rules were noticed.`);
process.exitCode = noticed === outcomes.length ? 0 : 1;
