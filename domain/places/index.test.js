import { expect, test } from 'vitest';
import { englishTranslator, loadTranslator } from '../translator.js';
import { DISTRICTS, STATES, districtName, districtsOf, findDistrict, findState, stateName } from './index.js';

test('there are 36 states and 784 districts, each in one state', () => {
  expect(STATES).toHaveLength(36);
  expect(DISTRICTS).toHaveLength(784);
  expect(new Set(DISTRICTS.map(({ id }) => id)).size).toBe(784);
  expect([...STATES, ...DISTRICTS].filter(({ name }) => !name)).toEqual([]);
  expect(districtsOf('3')).toHaveLength(23);
});

test('a place is found and named by its directory code', () => {
  expect(findState('3')).toEqual({ id: '3', name: 'Punjab' });
  expect(findDistrict('28')).toEqual({ id: '28', stateId: '3', name: 'Bathinda' });
  expect(stateName(englishTranslator, '3')).toBe('Punjab');
  expect(districtName(englishTranslator, '28')).toBe('Bathinda');
});

test('an unknown or unchosen place has no record, districts or name', () => {
  expect(findDistrict('9999')).toBeUndefined();
  expect(districtsOf(undefined)).toEqual([]);
  expect(districtName(englishTranslator, undefined)).toBe('');
  expect(stateName(englishTranslator, '99')).toBe('');
});

test.each([
  ['en', '78', 'East Delhi'],
  ['hi', '162', 'लखनऊ'],
  ['gu', '438', 'અમદાવાદ'],
  ['pa', '28', 'ਬਠਿੰਡਾ'],
  ['ta', '569', 'கோயம்புத்தூர்'],
  ['te', '506', 'గుంటూరు'],
  ['kn', '528', 'ಬಳ್ಳಾರಿ'],
])('%s tells every place from its neighbours, and calls %s %s', async (language, districtId, name) => {
  const t = await loadTranslator(language);
  const countNames = (places, nameOf) => new Set(places.map(({ id }) => nameOf(t, id))).size;

  expect(districtName(t, districtId)).toBe(name);
  expect(countNames(STATES, stateName)).toBe(STATES.length);
  for (const { id } of STATES) expect(countNames(districtsOf(id), districtName)).toBe(districtsOf(id).length);
});
