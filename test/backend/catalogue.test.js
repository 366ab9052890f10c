import { gzipSync } from 'node:zlib';
import { findCards } from '@haatbaat/backend/services/catalogue/browse.js';
import { saveProduct, setProductActive } from '@haatbaat/backend/services/catalogue/products.js';
import { publishProducts } from '@haatbaat/backend/services/catalogue/publishProducts.js';
import { applyChanges, cardsIn, EMPTY_COPY, tagsOf } from '@haatbaat/domain/catalogue/copy.js';
import { planProductSteps } from '@haatbaat/domain/imports/products.js';
import { beforeAll, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMember } from '../support/members.js';
import { addProduct, manyProducts } from '../support/products.js';
import { addOrder } from '../support/orders.js';

const KB = 1000;
const { context, call } = testBackend();
let member, compost;

/** Brings a copy up to date as the app does, and gives the replies that it took. */
async function update(from, language = 'ta') {
  const replies = [];
  let copy = from;
  do {
    replies.push(await call(member.uid, 'catalogue.changes', { language, ...tagsOf(copy) }));
    copy = applyChanges(copy, replies.at(-1));
  } while (copy.more);
  const sizes = replies.map((reply) => gzipSync(JSON.stringify(reply)).length);
  return { copy, sizes, pagesSent: replies.flatMap(({ pages }) => Object.keys(pages)), ...cardsIn(copy) };
}

beforeAll(async () => {
  member = await addMember(context);
  compost = await addProduct(context, { stock: 3, description: { en: 'Dark and crumbly', hi: 'भुरभुरी' } });
  for (const step of planProductSteps(manyProducts(499))) await publishProducts(context, step);
});

test('100 cards come first within 25 KB, 500 within 120 KB, and nothing the second time', async () => {
  const { copy, sizes, cards } = await update(EMPTY_COPY);
  expect([copy.pages[0].rows.length, cards.length, sizes.length]).toEqual([100, 500, 2]);
  expect(sizes[0]).toBeLessThan(25 * KB);
  expect(sizes[0] + sizes[1]).toBeLessThan(120 * KB);

  const again = await update(copy);
  expect(again.copy).toBe(copy);
  expect(again.sizes[0]).toBeLessThan(0.2 * KB);
});

test('a sale sends no page: only selling out and coming back are heard of', async () => {
  const { copy } = await update(EMPTY_COPY);
  await addOrder(context, member.uid, [[compost, 1]]);
  expect((await update(copy)).copy).toBe(copy);

  const order = await addOrder(context, member.uid, [[compost, 2]]);
  const soldOut = await update(copy);
  expect([soldOut.pagesSent, soldOut.cardsById.get(compost.id).soldOut]).toEqual([[], true]);

  await call(member.uid, 'orders.cancel', { orderId: order.id });
  const back = await update(soldOut.copy);
  expect([back.pagesSent, back.cardsById.get(compost.id).soldOut]).toEqual([[], false]);
});

test('a new price, a retired product and a new one each cost one page', async () => {
  const { copy } = await update(EMPTY_COPY);
  await saveProduct(context, { ...compost, pricePaise: 555_00 });
  const repriced = await update(copy);
  expect([repriced.pagesSent, repriced.cardsById.get(compost.id).pricePaise]).toEqual([['0'], 555_00]);

  const { id: productId } = repriced.cards[150];
  await setProductActive(context, { productId, active: false });
  const retired = await update(repriced.copy);
  expect([retired.pagesSent, retired.cardsById.has(productId)]).toEqual([['1'], false]);
  expect(await call(member.uid, 'catalogue.product', { productId, language: 'en' })).toMatchObject({
    active: false,
  });

  const { id } = await addProduct(context, { name: { en: 'Sickle' } });
  const added = await update(retired.copy);
  expect([added.pagesSent, added.cardsById.has(id)]).toEqual([['5'], true]);
});

test('a missing translation shows English, and another language replaces every page', async () => {
  const tamil = await update(EMPTY_COPY);
  expect(tamil.cardsById.get(compost.id).name).toBe('Garden Compost');
  expect((await update(tamil.copy, 'hi')).cards).toEqual((await update(EMPTY_COPY, 'hi')).cards);

  const details = (language) => call(member.uid, 'catalogue.product', { productId: compost.id, language });
  expect([(await details('hi')).description, (await details('ta')).description]).toEqual([
    'भुरभुरी',
    'Dark and crumbly',
  ]);
});

test('the server searches as the app does', async () => {
  const cards = await findCards(context, { language: 'gu', query: 'gardan compost' });
  expect(cards.map(({ id }) => id)).toEqual([compost.id]);
});

test('a visitor is refused, and an unknown product is gone', async () => {
  await expect(call(null, 'catalogue.changes', { language: 'en' })).rejects.toThrow('access/signed-out');
  await expect(call(member.uid, 'catalogue.product', { productId: 'NONE', language: 'en' })).rejects.toThrow(
    'item/gone',
  );
});
