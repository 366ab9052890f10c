import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { faultsIn } from './support/faults.js';

test.each([
  [[Text, null, 'Onion'], []],
  [[View, null, 0], ['"0" is bare in View']],
  [[View, { style: { width: '50vw' } }], ['View: the style width is 50vw']],
  [[Pressable, { disabled: 1 }], ['View: disabled is 1']],
])('the check of what is drawn, case %#', (element, faults) => {
  expect(faultsIn(render(createElement(...element)).toJSON())).toEqual(faults);
});
