import { describe, expect, test } from 'vitest';
import districtAliases from './districtAliases.json' with { type: 'json' };
import { DISTRICTS, findDistrict, findState } from './index.js';
import { matchDistrict, matchState, placeKey } from './match.js';
import stateAliases from './stateAliases.json' with { type: 'json' };

const matchedName = (state, district) => findDistrict(matchDistrict(state, district))?.name;

describe('listed spellings', () => {
  test('every district matches by its own name', () => {
    for (const { id, stateId, name } of DISTRICTS) {
      expect(matchDistrict(findState(stateId).name, name), name).toBe(id);
    }
  });

  test('every alias of a state reaches that state', () => {
    for (const [name, aliases] of Object.entries(stateAliases)) {
      for (const alias of aliases) expect(findState(matchState(alias))?.name, alias).toBe(name);
    }
  });

  test('every alias of a district reaches that district', () => {
    for (const [state, districts] of Object.entries(districtAliases)) {
      for (const [name, aliases] of Object.entries(districts)) {
        for (const alias of aliases) expect(matchedName(state, alias), alias).toBe(name);
      }
    }
  });

  test.each([
    ['Punjab', 'Bhatinda', 'Bathinda'],
    ['Punjab', 'Mohali', 'S.A.S. Nagar (Mohali)'],
    ['Punjab', 'Ropar (Rupnagar)', 'Rupnagar'],
    [' PUNJAB ', 'tarntaran distt.', 'Tarn Taran'],
    ['Uttar Pradesh', 'Kanpur', 'Kanpur Nagar'],
    ['Uttrakhand', 'Garhwal (Pauri)', 'Pauri Garhwal'],
    ['Tamil Nadu', 'Nagercoil (Kannyiakumari)', 'Kanniyakumari'],
    ['West Bengal', 'Medinipur(W)', 'Paschim Medinipur'],
    ['NCT of Delhi', 'East', 'East Delhi'],
  ])('%s, %s is %s', (state, district, name) => {
    expect(matchedName(state, district)).toBe(name);
  });

  test('case, spacing, punctuation and "and" make no difference', () => {
    expect(placeKey('JAMMU & KASHMIR')).toBe('jammukashmir');
    expect(placeKey('Jammu and Kashmir')).toBe('jammukashmir');
    expect(placeKey('Anand')).toBe('anand');
  });
});

describe('a name that two states share', () => {
  test.each([
    ['Bilaspur', 'Chhattisgarh', '375'],
    ['Bilaspur', 'Himachal Pradesh', '15'],
    ['Hamirpur', 'Himachal Pradesh', '17'],
    ['Hamirpur', 'Uttar Pradesh', '149'],
    ['Pratapgarh', 'Rajasthan', '629'],
    ['Pratapgarh', 'Uttar Pradesh', '174'],
    ['Lakhimpur', 'Assam', '295'],
    ['Lakhimpur', 'Uttar Pradesh', '159'],
    ['Bijapur', 'Karnataka', '530'],
  ])('%s is decided by %s, and undecided without it', (district, state, id) => {
    expect(matchDistrict(state, district)).toBe(id);
    expect(matchDistrict('', district)).toBeNull();
  });
});

test('a name that only one district bears needs no state', () => {
  expect(matchedName(null, 'Durg')).toBe('Durg');
});

test.each([
  ['an unlisted spelling, however near', 'Punjab', 'Bathindaa'],
  ['a district of another state', 'Haryana', 'Bathinda'],
  ['an unknown state', 'Panjaab', 'Bathinda'],
  ['two districts in one name', 'Punjab', 'Moga (Mansa)'],
  ['an unknown part of a district', 'Uttar Pradesh', 'Kanpur (Outer)'],
  ['a state of many districts', 'NCT of Delhi', 'Delhi'],
  ['an empty cell', 'Punjab', ''],
  ['a missing cell', 'Punjab', undefined],
])('%s is never guessed', (_, state, district) => {
  expect(matchDistrict(state, district)).toBeNull();
});
