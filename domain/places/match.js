import { groupBy } from '../groupBy.js';
import { nameKey } from '../text/nameKey.js';
import districtAliases from './districtAliases.json' with { type: 'json' };
import { DISTRICTS, STATES, findState } from './index.js';
import stateAliases from './stateAliases.json' with { type: 'json' };

const FILLER_WORDS = /\b(the|and|district|distt?)\b/gi;

/** The form in which two spellings of a place compare equal. */
export const placeKey = (text) => nameKey((text ?? '').replace(FILLER_WORDS, ' '));

function indexBySpelling(places, aliasesOf) {
  const spellings = places.flatMap((place) =>
    [place.name, ...(aliasesOf(place) ?? [])].map((name) => ({ ...place, name })),
  );
  return groupBy(spellings, ({ name }) => placeKey(name));
}

const states = indexBySpelling(STATES, ({ name }) => stateAliases[name]);
const districts = indexBySpelling(
  DISTRICTS,
  ({ stateId, name }) => districtAliases[findState(stateId).name]?.[name],
);

const soleId = (ids) => (new Set(ids).size === 1 ? ids[0] : null);

export const matchState = (text) => soleId((states.get(placeKey(text)) ?? []).map(({ id }) => id));

/**
 * The district that a file means, or null. Only listed spellings match: the nearest spelling is often
 * another district. With no state, a name matches only if one district in the country bears it.
 */
export function matchDistrict(stateText, districtText) {
  const hasState = placeKey(stateText) !== '';
  const stateId = matchState(stateText);
  const lookUp = (name) =>
    soleId(
      (districts.get(placeKey(name)) ?? [])
        .filter((district) => !hasState || district.stateId === stateId)
        .map(({ id }) => id),
    );

  // "Ropar (Rupnagar)" gives two names, and both must mean the same district.
  const names = () => (districtText ?? '').split(/[()]/).filter(placeKey);
  return lookUp(districtText) ?? soleId(names().map(lookUp));
}
