import { remember } from '@haatbaat/domain/remember.js';
import { StyleSheet } from 'react-native';

/** Makes each style that `build(…choices)` gives only once, which is cheaper to draw than an inline one. */
export function sharedStyle(build) {
  const styleOf = remember((key) => StyleSheet.create({ shared: build(...JSON.parse(key)) }).shared);
  return (...choices) => styleOf(JSON.stringify(choices));
}
