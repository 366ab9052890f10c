import { CROP_IDS } from '@haatbaat/domain/crops/index.js';
import { expect, test } from 'vitest';
import { shapesOf } from './index.js';

const subjects = [...CROP_IDS, 'an unknown crop'];

test('every crop has its own picture, which is not the sprout', () => {
  expect(new Set(subjects.map((crop) => JSON.stringify(shapesOf(crop)))).size).toBe(subjects.length);
});

// A browser skips a malformed path, but the native renderer throws.
test('every shape is a path of plain numbers, with a colour', () => {
  for (const crop of subjects) {
    for (const { d, fill, stroke } of shapesOf(crop)) {
      expect(d, crop).toMatch(/^M[MLHVCSQAZmlhvcsqaz\d., -]+$/);
      expect(fill === 'none' ? stroke : fill, crop).toMatch(/^#[\dA-F]{6}$/);
    }
  }
});
