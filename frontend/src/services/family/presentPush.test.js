import { expect, test } from 'vitest';
import { presentPush } from './presentPush.js';

const phone = {
  openUid: 'father',
  household: [
    { uid: 'father', name: 'Ramesh', language: 'en' },
    { uid: 'son', name: 'अमित', language: 'hi' },
  ],
};
const pushFor = (userId) => ({ userId, title: 'Order shipped', body: 'Urea, 2 bags' });

test('the open account sees its push whole', async () => {
  expect(await presentPush(pushFor('father'), phone)).toEqual({
    title: 'Order shipped',
    body: 'Urea, 2 bags',
  });
});

test("another account's push says only whose it is, in their language", async () => {
  expect(await presentPush(pushFor('son'), phone)).toEqual({ title: 'हाटबात', body: 'अमित के लिए कुछ नया है' });
});

test('a push for somebody who has signed out shows nothing', async () => {
  expect(await presentPush(pushFor('uncle'), phone)).toBeNull();
});
