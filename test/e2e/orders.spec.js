import { replyToComplaint } from '@haatbaat/backend/services/orders/complaints.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { addresses } from '../../dev/environment.js';
import { button, expect, field, received, shown, test } from '../support/e2e.js';
import { addOrder, amount, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const step = (page, hasText) => page.getByRole('listitem').filter({ hasText });
const ordersOf = async ({ db }, uid) =>
  (await db.collection('orders').where('userId', '==', uid).get()).docs.map((order) => order.data());

async function openCheckout(page) {
  await page.getByRole('button', { name: /^Cart/ }).click();
  await button(page, 'Checkout').click();
}

/** A new member with two ₹600 bags, at the stand-in gateway's page. */
async function atTheGateway({ backend, newMember }, options) {
  const product = await addProduct(backend);
  const member = await newMember({ cart: [[product, 2]] }, options);
  await openCheckout(member.page);
  await member.page.getByRole('radio', { name: 'Online payment' }).click();
  await button(member.page, 'Place order').click();
  await member.page.waitForURL(/gateway/);
  return { ...member, product };
}

test('check 2: two ₹600 bags come to ₹1,200 with free delivery, and are ordered once', async ({
  backend,
  newMember,
}) => {
  const [{ page, uid }, product] = await Promise.all([newMember(), addProduct(backend)]);
  await page.goto(`/product/${product.id}`);
  await button(page, 'Add to cart').click();
  await page.getByRole('button', { name: /^Cart/ }).click();
  await expect(shown(page, 'Add ₹399 more for free delivery')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'One more: Garden Compost').click();
  await button(page, 'Checkout').click();
  await expect(amount(page, 'Subtotal: ₹1,200')).toBeVisible();
  await expect(amount(page, 'Delivery: ₹0')).toBeVisible();
  await expect(shown(page, 'Connect to place order')).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();

  await page.context().setOffline(false);
  const storedCart = async () => (await backend.db.doc(`carts/${uid}`).get()).get('quantities');
  await expect.poll(storedCart).toEqual({ [product.id]: 2 });
  await button(page, 'Place order').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await field(page, 'PIN code').fill('४२२२०६');

  await test.step('the reply is lost, and the member tries again after a restart', async () => {
    await page.context().route('**/api', async (route) => {
      if (route.request().postDataJSON()?.route !== 'orders.place') return route.fallback();
      await route.fetch();
      return route.abort();
    });
    await button(page, 'Place order').click();
    await expect(shown(page, 'Could not connect')).toBeVisible();
    await page.context().unrouteAll();
    await page.reload();
    await button(page, 'Place order').click();
  });

  await expect(shown(page, 'Keep ₹1,200 ready in cash')).toBeVisible();
  expect(await ordersOf(backend, uid)).toMatchObject([{ totalPaise: 1200_00, address: { pin: '422206' } }]);
  await expect.poll(storedCart).toEqual({});
  const pushes = async () => (await received('pushes')).filter(({ userId }) => userId === uid);
  await expect.poll(pushes).toMatchObject([{ payload: { title: 'Order placed' } }]);
});

test('check 3: two of the last one orders nothing, and a new price is confirmed first', async ({
  backend,
  newMember,
}) => {
  const product = await addProduct(backend, { stock: 1 });
  const { page, uid } = await newMember({ cart: [[product, 2]] });
  await openCheckout(page);
  await expect(shown(page, 'Behind the school, Ozar')).toBeVisible();
  await button(page, 'Place order').click();
  await expect(page.getByRole('alert')).toContainText('Only 1 left');
  expect(await ordersOf(backend, uid)).toEqual([]);

  await button(page, 'Change the cart').click();
  await button(page, 'One less: Garden Compost').click();
  await button(page, 'Checkout').click();
  await expect(amount(page, 'To pay: ₹649')).toBeVisible();
  await backend.db.doc(`products/${product.id}`).update({ pricePaise: 640_00 });
  await button(page, 'Place order').click();
  await expect(shown(page, 'The total was ₹649. It is now ₹689.')).toBeVisible();
  expect(await ordersOf(backend, uid)).toEqual([]);

  await button(page, 'Order for ₹689').click();
  await expect(step(page, 'Order placed')).toBeVisible();
  expect(await stockOf(backend, product)).toBe(0);
});

test('check 4: a cancelled order gives its stock back, takes a complaint and can be ordered again', async ({
  backend,
  newMember,
}) => {
  const [{ page, uid }, product] = await Promise.all([newMember(), addProduct(backend)]);
  const order = await addOrder(backend, uid, [[product, 3]]);
  expect(await stockOf(backend, product)).toBe(47);

  await page.goto('/orders');
  await page.getByRole('button', { name: 'View order' }).click();
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(step(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();
  expect(await ordersOf(backend, uid)).toMatchObject([{ status: 'cancelled' }]);
  expect(await stockOf(backend, product)).toBe(50);

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Payment or refund' }).click();
  await button(page, 'Send complaint').click();
  await expect(
    page.getByRole('heading', { name: `Ticket ${formatOrderNumber(order.number)}-1` }),
  ).toBeVisible();
  const [complaint] = (await backend.db.collection('complaints').where('userId', '==', uid).get()).docs;
  await replyToComplaint(backend, { complaintId: complaint.id, text: 'Nothing was charged.' });

  await backend.db.doc(`products/${product.id}`).update({ pricePaise: 610_00 });
  await button(page, 'Order again').click();
  await expect(amount(page, 'To pay: ₹1,830')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing was charged.')).toBeVisible();
});

test('market: paying online gives a receipt, and cancelling gives a refund', async ({
  backend,
  newMember,
}) => {
  const { page, uid, product } = await atTheGateway(
    { backend, newMember },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  await expect(shown(page, '₹1,200')).toBeVisible();
  await button(page, 'Pay').click();
  await expect(step(page, 'Paid')).toBeVisible();

  const [{ paymentRef }] = await ordersOf(backend, uid);
  await page.getByRole('button', { name: 'Receipt' }).click();
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Payment (${paymentRef}): Online payment\nAmount paid: ₹1,200`);
  await button(page, 'Back').click();

  await button(page, 'Cancel order').click();
  await expect(shown(page, 'You will get ₹1,200 back.')).toBeVisible();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Refund of ₹1,200 is pending')).toBeVisible();
  await expect(shown(page, 'Refund of ₹1,200 is done')).toBeVisible();

  const refunds = await (await fetch(`${addresses.devPageUrl}/gateway/refunds.json`)).json();
  expect(refunds.filter((refund) => refund.paymentRef === paymentRef)).toMatchObject([
    { amountPaise: 1200_00 },
  ]);
  expect(await stockOf(backend, product)).toBe(50);
});

test('market: a failed payment keeps the stock and can be tried again', async ({ backend, newMember }) => {
  const { page, uid, product } = await atTheGateway({ backend, newMember });
  await button(page, 'Fail').click();
  await expect(shown(page, 'The payment did not go through')).toBeVisible();
  await expect(button(page, 'Pay cash on delivery')).toBeVisible();
  expect(await ordersOf(backend, uid)).toMatchObject([{ status: 'payment_failed' }]);
  expect(await stockOf(backend, product)).toBe(48);

  const unsigned = await fetch(`${addresses.functionsUrl}/paymentCallback`, { method: 'POST' });
  expect(unsigned.status).toBe(401);

  await button(page, 'Try paying again').click();
  await button(page, 'Pay').click();
  await expect(step(page, 'Paid')).toBeVisible();
  expect(await ordersOf(backend, uid)).toMatchObject([{ status: 'paid', paidPaise: 1200_00 }]);
  expect(await stockOf(backend, product)).toBe(48);
});
