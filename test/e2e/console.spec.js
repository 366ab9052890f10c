import { readFile } from 'node:fs/promises';
import { indianDay } from '@haatbaat/domain/time.js';
import { execaNode } from 'execa';
import { addresses, inProject } from '../../dev/environment.js';
import { PROJECT_ID } from '../../dev/frontend/addresses.js';
import { DESK, openPage, runFirstOperator, signInToConsole } from '../support/console.js';
import { button, expect, field, received, shown, test } from '../support/e2e.js';
import { allDocuments } from '../support/everythingStored.js';
import { unusedPhone } from '../support/members.js';

const PRODUCTS = [
  'SKU,Name,Name (Tamil),Category,Pack size,MRP,Price,Stock',
  'POTASH-50,Sahyadri Potash,பொட்டாஷ்,Fertiliser,50 kg,"1,700","1,450",40',
  'ZINC-5,Sahyadri Zinc,,Fertiliser,5 kg,400,450,10',
];

const MONTH_FIRST = [
  'State,District,Market,Commodity,Date,Modal price',
  'Punjab,Moga,Moga,Wheat,03/04/2024,2400',
  'Punjab,Moga,Moga,Wheat,03/05/2024,2410',
];

// A title row, semicolons, no state, an unknown column and district, and a price that is for a kilo.
const pricesOn = (day) => [
  'Daily rates',
  '',
  'DISTRICT;Market;Commodity;Date;Bhav',
  `Grape City;Lasalgaon;Onion;${day};1875`,
  `Grape City;Lasalgaon;Tomato;${day};14`,
];

/** The emulator can stop part of the way, so this goes on until nothing is left. */
const emptyDatabase = () =>
  expect(async () => {
    const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
    await fetch(`http://${addresses.firestoreHost}/emulator/v1/${documents}`, { method: 'DELETE' });
    expect(await allDocuments()).toHaveLength(0);
  }).toPass();

const chooseFile = (page, lines) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'table.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });

const pick = (page, name, label) => page.getByRole('combobox', { name, exact: true }).selectOption({ label });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test.beforeAll(emptyDatabase);
test.afterAll(async () => {
  await emptyDatabase();
  await execaNode(inProject('dev/seed/index.js'));
});

test('console: from an empty database to a delivered order, with the member seeing each step', async ({
  newPhone,
  newMember,
}) => {
  const phone = unusedPhone();
  const [desk] = await Promise.all([newPhone(DESK), runFirstOperator(phone)]);
  const dialog = desk.getByRole('dialog');
  await signInToConsole(desk, phone);

  await test.step('the checklist leads through forums, products and prices', async () => {
    await expect(shown(desk, '0 of 6 done')).toBeVisible();
    await button(desk, 'Create crop forums').click();
    await expect(shown(desk, '1 of 6 done')).toBeVisible();

    await desk.getByRole('link', { name: 'Import the products' }).click();
    await chooseFile(desk, PRODUCTS);
    await expect(desk.getByRole('group', { name: 'New: 1' })).toBeVisible();
    await expect(desk.getByRole('row', { name: /^3 .*above the MRP/ })).toBeVisible();
    await button(desk, 'Publish (1)').click();
    await expect(shown(desk, /^Published$/)).toBeVisible();

    await tab(desk, 'Mandi prices').click();
    await chooseFile(desk, MONTH_FIRST);
    await button(desk, 'Read the month first').click();
    await expect(shown(desk, 'Dates in this file: 4 Mar 2024 – 5 Mar 2024.')).toBeVisible();
    await button(desk, 'Another file').click();
    await chooseFile(desk, pricesOn(indianDay(Date.now())));
    await pick(desk, 'Bhav', 'Modal price');
    await pick(desk, 'State', 'Maharashtra');
    await pick(desk, 'Grape City, Maharashtra', 'Nashik');
    await desk.getByRole('checkbox', { name: 'Line 5' }).check();
    await expect(desk.getByRole('group', { name: 'New: 2' })).toBeVisible();
    await desk.getByRole('checkbox', { name: 'Line 5' }).uncheck();
    await expect(desk.getByRole('group', { name: 'New: 1' })).toBeVisible();

    // The reply to the first try is lost, and the second adds nothing.
    await desk.route('**/api', async (route) => {
      if (!route.request().postData()?.includes('publishPrices')) return route.fallback();
      await route.fetch();
      return route.abort();
    });
    await button(desk, 'Publish (1)').click();
    await expect(desk.getByRole('group', { name: 'Unchanged: 1' })).toBeVisible();
    await desk.unroute('**/api');
    await button(desk, 'Publish (1)').click();
    await expect(shown(desk, /^Published$/)).toBeVisible();
  });

  const { page: member } = await newMember({ name: 'செல்வி <b>' });

  await test.step('a member sees the price and orders', async () => {
    await expect(shown(member, '₹1,875').first()).toBeVisible();
    await member.goto('/product/POTASH-50');
    await button(member, 'Add to cart').click();
    await button(member, 'Go to cart').click();
    await member.getByRole('button', { name: 'Checkout' }).click();
    await field(member, 'PIN code').fill('422303');
    await member.getByRole('button', { name: 'Place order' }).click();
    await expect(button(member, 'Cancel order')).toBeVisible();
  });

  async function memberSees(status) {
    await member.reload();
    await expect(member.getByRole('listitem').filter({ hasText: status })).toBeVisible();
  }

  await test.step('the operator prints, packs, ships and delivers', async () => {
    await openPage(desk, 'Today');
    await expect(shown(desk, '3 of 6 done')).toBeVisible();
    await desk.getByRole('link', { name: '1 Orders to pack' }).click();
    await desk.getByRole('checkbox', { name: 'Select all' }).check();

    const printed = desk.evaluate(
      () =>
        new Promise(
          (resolve) => (window.print = () => resolve(document.querySelector('.slips').textContent)),
        ),
    );
    await button(desk, 'Print slips').click();
    expect(await printed).toMatch(/செல்வி <b>[^]*422303[^]*Collect ₹1,450 in cash[^]*POTASH-50/);

    await button(desk, 'Mark packed').click();
    await expect(shown(desk, 'Nothing here')).toBeVisible();
    await memberSees('Packed');

    await tab(desk, 'To ship').click();
    await desk.getByRole('row', { name: /Sahyadri Potash/ }).press('Enter');
    await button(desk, 'Mark shipped').click();
    await field(desk, 'Tracking note').fill('Van MH15 4021');
    await desk.keyboard.press('Enter');
    await expect(button(desk, 'Mark delivered')).toBeVisible();
    await memberSees('Shipped');
    await expect(shown(member, 'Van MH15 4021')).toBeVisible();

    await desk.reload();
    await button(desk, 'Mark delivered').click();
    await dialog.getByRole('checkbox', { name: 'Cash collected: ₹1,450' }).check();
    await button(dialog, 'Mark delivered').click();
    await expect(button(desk, 'Refund a damaged item')).toBeVisible();
    await memberSees('Delivered');
  });

  await test.step('a complaint is mailed to the staff and answered', async () => {
    await member.getByRole('button', { name: 'Report a problem' }).click();
    await member.getByRole('radio', { name: 'Torn or leaking' }).click();
    await field(member, 'Tell us more').fill(`The bag was wet, ${phone}`);
    await button(member, 'Send complaint').click();
    await expect
      .poll(async () => JSON.stringify(await received('mail')))
      .toContain(`The bag was wet, ${phone}`);

    await openPage(desk, 'Complaints');
    await desk.getByRole('row', { name: /The bag was wet/ }).click();
    await button(desk, 'Reply').click();
    await field(desk, 'Reply').fill('We will refund it.');
    await button(desk, 'Send').click();
    await expect(shown(desk, 'Nothing here')).toBeVisible();
    await member.reload();
    await expect(shown(member, 'We will refund it.')).toBeVisible();
  });

  await test.step('the export and the audit log hold the order', async () => {
    await desk.goto('/console/orders?list=all');
    const download = desk.waitForEvent('download');
    await button(desk, 'Export CSV').click();
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\ufeffOrder,[^]*,Delivered,செல்வி <b>,/);

    await openPage(desk, 'Audit log');
    await desk.getByRole('searchbox').fill(/^\d{4} \d{4}/m.exec(csv)[0]);
    await desk.keyboard.press('Enter');
    await expect(desk.getByRole('row')).toHaveText([
      /When/,
      /Reply/,
      /Mark delivered/,
      /Mark shipped/,
      /Mark packed/,
    ]);
  });

  await test.step('a wrong price is withdrawn, on the record', async () => {
    await openPage(desk, 'Prices and weather');
    await desk.getByRole('row', { name: /Nashik/ }).click();
    await button(desk, 'Withdraw price').click();
    await button(desk.getByRole('dialog'), 'Withdraw price').click();
    await expect(shown(desk, 'Nothing here')).toBeVisible();
    await desk.goto('/console/audit');
    await expect(desk.getByRole('row', { name: /Withdraw price.*₹1,875/ })).toBeVisible();
  });
});
