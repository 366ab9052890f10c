import { expect, it } from 'vitest';
import { loadable } from './memberFiles.js';

const settings = { mediaUrls: ['https://files.example', 'https://shared.example/ours/'] };

it.each([
  'https://files.example/a.jpg',
  'https://shared.example/ours/asha%2Fबिल 1..jpg?token=1',
  'blob:https://app.example/5b1c',
  'file:///data/kept/a.jpg',
])('loads %s', (url) => {
  expect(loadable(settings, url)).toBe(url);
});

it.each([
  'https://other.example/https://files.example/a.jpg',
  'https://files.example.other.example/a.jpg',
  'https://files.example@other.example/a.jpg',
  'http://files.example/a.jpg',
  '//other.example/a.jpg',
  'https://shared.example/ours-not/a.jpg',
  'https://shared.example/ours/../theirs/a.jpg',
  'https://shared.example/ours/%2E./theirs/a.jpg',
  'https://shared.example/ours/.\t./theirs/a.jpg',
  'https://shared.example/ours/a\\..\\..\\theirs/a.jpg',
  'file://other.example/a.jpg',
  'data:application/x-mpegurl,https://other.example/a.ts',
  '',
  null,
])('does not load %j', (url) => {
  expect(loadable(settings, url)).toBeUndefined();
});

it('loads from no host until the setting names one', () => {
  expect(loadable({}, 'https://files.example/a.jpg')).toBeUndefined();
});
