// The `{ value, label }` lists that several forms choose from.
import { CROP_IDS, cropName } from '@haatbaat/domain/crops/index.js';
import { EXPERT_TAGS, tagName } from '@haatbaat/domain/forums/experts.js';
import { LANGUAGES } from '@haatbaat/domain/languages.js';
import {
  districtName,
  DISTRICTS,
  districtsOf,
  findDistrict,
  findState,
  stateName,
  STATES,
} from '@haatbaat/domain/places/index.js';

/** English first, because every other language falls back to it. */
export const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name })).sort(
  (a, b) => (b.value === 'en') - (a.value === 'en'),
);

/** Each value under its text in one group of a locale file. */
export const wordedOptions = (t, group, values) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`) }));

const byName = (t, ids, nameOf) =>
  ids
    .map((value) => ({ value, label: nameOf(t, value) }))
    .sort((a, b) => a.label.localeCompare(b.label, t.language));

const idsOf = (places) => places.map(({ id }) => id);

export const cropOptions = (t) => byName(t, CROP_IDS, cropName);
export const tagOptions = (t) => byName(t, EXPERT_TAGS, tagName);
export const stateOptions = (t) => byName(t, idsOf(STATES), stateName);
export const districtOptions = (t, stateId) => byName(t, idsOf(districtsOf(stateId)), districtName);

export const placeName = (t, id) => `${districtName(t, id)}, ${stateName(t, findDistrict(id).stateId)}`;

/** What a file's spelling may stand for: a district of its state, or of any if the state is unknown too. */
export const matchOptions = (t, stateId) =>
  findState(stateId) ? districtOptions(t, stateId) : byName(t, idsOf(DISTRICTS), placeName);
