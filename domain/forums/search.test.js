import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countMatches, termsIn, wishesIn } from './search.js';

function finds(query, text) {
  const wishes = wishesIn(query);
  const terms = Object.fromEntries(termsIn(text).map((term) => [term, true]));
  return wishes.length > 0 && countMatches(wishes, terms) === wishes.length;
}

test.each([
  ['YELLOWING', 'Yellow leaves'],
  ['thri', 'Thrips on onion'],
  ['पीले पत्ते', 'पत्तियां पीली हो रही हैं'],
  ['सफेद', 'सफ़ेद मक्खी'],
  ['प्याज', 'प्याज़ में रोग'],
  ['२०', '20 दिन'],
  ['ઇયળ', 'ઇયળો દેખાય છે'],
  ['ਪੱਤੇ', 'ਪੱਤਿਆਂ ਉੱਤੇ ਧਾਰੀਆਂ'],
  ['இலை', 'இலைகளில் புள்ளி'],
  ['இலைகளில்', 'இலைகள் வாடுகின்றன'],
  ['ఆకులు', 'ఆకులపై మచ్చలు'],
  ['ಎಲೆ', 'ಎಲೆಗಳ ಮೇಲೆ ಚುಕ್ಕೆ'],
  ['kapas', 'பருத்தியில் பூச்சி'],
  ['કપાસ', 'Cotton bollworm'],
])('%s finds %s', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['चूना', 'चीनी'],
  ['चना', 'चूना'],
  ['paddy', 'Which variety?'],
  ['rotation', 'Root rot'],
  ['what is the', 'What is the cure?'],
  ['constructor', 'Root rot'],
])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));

test('any text is found by its own words', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab Zक्षीं़ਕੱਪஇலை்ఆకుಎಲೆપા१9._🌾𐐀\u200d'), maxLength: 40 });
  const isFound = (typed) => wishesIn(typed).length === 0 || finds(typed, typed);
  fc.assert(fc.property(text, isFound), { seed: 7, numRuns: 500 });
});
