import { button, expect, openTab, shown, test } from '../support/e2e.js';
import { makeFriends } from '../support/friends.js';
import { amount, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';

async function joinFromChat({ page }, product) {
  await openTab(page, 'Chats');
  await page.getByRole('button', { name: 'Hema Shinde' }).click();
  await page.getByRole('button', { name: 'Shared order to Ozar' }).last().click();
  await button(page, 'Add an item').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(product.name.en);
  await page.getByRole('button', { name: product.name.en }).click();
}

test('together: three members with ₹400 each reach free delivery, and each sees the right share', async ({
  backend,
  newMember,
}) => {
  const product = await addProduct(backend, {
    name: { en: `Riverbed Silt ${Date.now()}` },
    pricePaise: 400_00,
  });
  const people = [{ name: 'Hema Shinde', cart: [[product]] }, { name: 'Anil Wagh' }, { name: 'Bina Kale' }];
  const [host, ...neighbours] = await Promise.all(people.map((person) => newMember(person)));
  await makeFriends(backend, host.uid, ...neighbours.map(({ uid }) => uid));
  const { page } = host;

  await page.goto('/cart');
  await page.getByRole('button', { name: 'Buy together' }).click();
  await button(page, 'Start a shared order').click();
  await button(page, 'Start').click();
  await button(page, 'Move my cart here').click();
  await expect(amount(page, 'Your share: ₹449')).toBeVisible();
  await expect(shown(page, 'Add ₹599 more for free delivery')).toBeVisible();

  await button(page, 'Send to a chat').click();
  for (const { name } of neighbours) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Send').click();
  await Promise.all(neighbours.map((neighbour) => joinFromChat(neighbour, product)));

  for (const member of [host, ...neighbours]) {
    await expect(amount(member.page, "Everyone's total: ₹1,200")).toBeVisible();
    await expect(shown(member.page, 'Delivery is free')).toBeVisible();
  }
  expect(await stockOf(backend, product)).toBe(50);

  await button(page, 'Place order').click();
  await page.getByRole('button', { name: 'Cash on delivery' }).click();
  await expect(amount(page, 'Owed to you: ₹800')).toBeVisible();
  await expect(amount(page, 'Your share: ₹400')).toBeVisible();
  expect(await stockOf(backend, product)).toBe(47);
  for (const neighbour of neighbours) {
    await expect(shown(neighbour.page, 'You owe Hema Shinde ₹400')).toBeVisible();
    await expect(shown(neighbour.page, 'Order placed')).toBeVisible();
  }

  const ticked = page.waitForResponse((response) => response.request().postData()?.includes('together.tick'));
  await page.getByRole('group', { name: 'Anil Wagh' }).getByRole('checkbox', { name: 'Paid' }).click();
  await expect(amount(page, 'Owed to you: ₹400')).toBeVisible();
  await ticked;
  await neighbours[0].page.reload();
  await expect(shown(neighbours[0].page, 'You have paid Hema Shinde ₹400')).toBeVisible();
});
