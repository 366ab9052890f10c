import { eraseMember } from '@haatbaat/backend/services/catalogue/erase.js';
import { DAY } from '@haatbaat/domain/time.js';
import { expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMember } from '../support/members.js';
import { addOrder, ADDRESS } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const { context, call, clock } = testBackend();

const product = (name, details) => addProduct(context, { name: { en: name }, ...details });

async function reasonsFor({ uid }, crops = []) {
  const picks = await call(uid, 'catalogue.recommended', { ...ADDRESS, crops });
  return Object.fromEntries(picks.map(({ productId, reason }) => [productId, reason]));
}

test('a new member is offered what suits their crops until it sells out, and no strong poison', async () => {
  const [member, neighbour] = await Promise.all([addMember(context), addMember(context)]);
  const sleeve = await product('Bunch Sleeve', { crops: ['banana'], stock: 1 });
  const poison = await product('Borer Spray', { crops: ['banana'], hazard: 'yellow' });
  expect(await reasonsFor(member, ['banana'])).not.toHaveProperty(poison.id);
  expect((await reasonsFor(member))[sleeve.id]).toBe('season');
  expect((await reasonsFor(member, ['banana']))[sleeve.id]).toBe('cropInSeason');

  await addOrder(context, neighbour.uid, [[sleeve]]);
  expect(await reasonsFor(member, ['banana'])).not.toHaveProperty(sleeve.id);

  await eraseMember(context, member.uid);
  expect((await context.db.doc(`recommendations/${member.uid}`).get()).exists).toBe(false);
});

test('it takes three buyers who kept their order to make a product popular in the district', async () => {
  const [member, ...buyers] = await Promise.all([1, 2, 3, 4].map(() => addMember(context)));
  const [rope, sickle] = await Promise.all([product('Rope'), product('Sickle')]);
  for (const { uid } of buyers) await addOrder(context, uid, [[rope]]);
  let last;
  for (const { uid } of buyers) last = await addOrder(context, uid, [[sickle]]);
  await call(buyers[2].uid, 'orders.cancel', { orderId: last.id });
  clock.advance(DAY);

  expect(await reasonsFor(member)).toMatchObject({ [rope.id]: 'district', [sickle.id]: 'discount' });
  expect(await reasonsFor(buyers[2])).toMatchObject({ [rope.id]: 'bought', [sickle.id]: 'discount' });
});
