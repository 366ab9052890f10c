import { expect, test } from 'vitest';
import shipped from '../frontend/assets/fonts/icons.json' with { type: 'json' };
import { usedIcons } from './usedIcons.js';

test('the icon font holds every icon that the app names', () => {
  const used = usedIcons();
  expect(Object.keys(used)).toEqual(expect.arrayContaining(['arrow-back', 'storefront-outline']));
  expect(shipped, 'run `npm run fonts`').toMatchObject(used);
});
