import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { DESK, orderInCash, openPage, signInToConsole } from '../support/console.js';
import { button, expect, field, test } from '../support/e2e.js';
import { addMember } from '../support/members.js';
import { stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';

test('console: an operator cancels an order, takes one back and closes a complaint', async ({
  backend,
  newPhone,
}) => {
  const [member, operator, product] = await Promise.all([
    addMember(backend),
    addMember(backend, { role: 'operator' }),
    addProduct(backend),
  ]);
  const unwanted = await orderInCash(backend, member, product, 2);
  const refused = await orderInCash(backend, member, product, 3);
  for (const status of ['packed', 'shipped']) {
    await runRoute(backend, operator.uid, 'console.moveOrders', { orderIds: [refused.id], status });
  }
  const complaint = {
    complaintId: randomUUID(),
    orderId: refused.id,
    topic: 'late',
    text: `Waiting for ${refused.number}`,
  };
  await runRoute(backend, member.uid, 'orders.complain', complaint);

  const desk = await newPhone(DESK);
  await signInToConsole(desk, operator.phone);
  async function end(order, action, fillIn) {
    await desk.goto(`/console/orders?search=${order.number}&open=${order.id}`);
    await button(desk, action).click();
    await field(desk, 'Reason').fill('The member asked');
    await fillIn?.();
    await button(desk.getByRole('dialog').last(), action).click();
  }

  await end(unwanted, 'Cancel order');
  await expect.poll(() => stockOf(backend, product)).toBe(47);
  await end(refused, 'Mark returned', () => desk.getByRole('checkbox', { name: 'back in stock' }).click());
  await expect.poll(() => stockOf(backend, product)).toBe(50);

  await openPage(desk, 'Complaints');
  await desk.getByRole('row', { name: complaint.text }).click();
  await button(desk, 'Close complaint').click();
  const stored = backend.db.doc(`complaints/${complaint.complaintId}`);
  await expect.poll(async () => (await stored.get()).get('status')).toBe('closed');
});
