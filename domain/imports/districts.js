import { matchDistrict, matchState, placeKey } from '../places/match.js';
import { remember } from '../remember.js';
import { problem } from './problems.js';

export const PLACE_COLUMNS = {
  state: { names: ['State', 'State name', 'State/UT', 'राज्य'], required: true },
  district: { names: ['District', 'District name', 'Dist', 'ज़िला'], required: true },
};

/** The key under which an operator's match of a spelling is kept. */
export const spellingKey = (state, district) =>
  `${matchState(state) ?? placeKey(state)}:${placeKey(district)}`;

/** A look-up from a file's spelling to a district's id or null. `matches` holds the operator's own. */
export function districtFinder(matches = {}) {
  const inState = remember((state) =>
    remember((district) => matches[spellingKey(state, district)] ?? matchDistrict(state, district)),
  );
  return (state, district) => inState(state)(district);
}

export const unmatchedProblem = (line, { state, district }) =>
  problem(
    line,
    'unmatched-district',
    `The district "${district}" in "${state}" is not known. Match it once.`,
  );

/** Each unknown spelling once, with the number of rows that wait for it. */
export function unmatchedSpellings(items) {
  const spellings = new Map();
  for (const { state, district } of items.filter(({ districtId }) => !districtId)) {
    const key = spellingKey(state, district);
    if (!spellings.has(key))
      spellings.set(key, { key, state, stateId: matchState(state), district, rows: 0 });
    spellings.get(key).rows += 1;
  }
  return [...spellings.values()];
}
