import { expect, test } from 'vitest';
import { parse } from '../fields.js';
import { excerptOf, withLike } from './posts.js';
import { postSchema } from './schema.js';

test('an excerpt ends between syllables and emoji, and after a few lines', () => {
  expect(excerptOf(`${'क'.repeat(198)}श्री`)).toBe('क'.repeat(198));
  expect(excerptOf(`${'a'.repeat(197)}👨‍🌾`)).toBe('a'.repeat(197));
  expect(excerptOf('க'.repeat(200))).toHaveLength(200);
  expect(excerptOf('a\n'.repeat(50)).split('\n')).toHaveLength(8);
});

test('a like counts once however often it is applied', () => {
  const liked = withLike(withLike({ likes: 2 }, true), true);
  expect(liked).toEqual({ likes: 3, liked: true });
  expect(withLike(withLike(liked, false), false)).toEqual({ likes: 2, liked: false });
});

test('a post needs words, a picture or a post to share', () => {
  expect(() => parse(postSchema, { text: ' \n ' })).toThrow('feed/empty');
  expect(() => parse(postSchema, { photos: Array(5).fill({}) })).toThrow('field/too-many');
  for (const content of [
    { photos: [{ keptAs: 'a.jpg' }] },
    { video: { keptAs: 'a.mp4' } },
    { repostOf: 'abc' },
  ]) {
    expect(parse(postSchema, content)).toMatchObject(content);
  }
});
