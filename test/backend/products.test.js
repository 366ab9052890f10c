import { listProducts, saveProduct } from '@haatbaat/backend/services/catalogue/products.js';
import { publishProducts } from '@haatbaat/backend/services/catalogue/publishProducts.js';
import { adjustStock, listAdjustments } from '@haatbaat/backend/services/catalogue/stock.js';
import { productsToCsv, readProducts } from '@haatbaat/domain/imports/products.js';
import { describe, expect, test } from 'vitest';
import { seedCatalogue } from '../../dev/seed/catalogue.js';
import { testBackend } from '../support/backend.js';
import { addMember } from '../support/members.js';
import { addOrder, stockOf } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const { context } = testBackend();

const sell = async (product, qty) => addOrder(context, (await addMember(context)).uid, [[product, qty]]);
const stored = async (id) => (await context.db.doc(`products/${id}`).get()).data();
const adjust = (product, id, delta, reason = 'Lorry came') =>
  adjustStock(context, 'operator', { id, productId: product.id, delta, reason });

describe('editing', () => {
  test('a form that was opened before a sale does not undo it', async () => {
    const opened = await addProduct(context, { stock: 10 });
    await sell(opened, 4);
    await saveProduct(context, { ...opened, brand: 'Renamed' });
    expect(await stored(opened.id)).toMatchObject({ brand: 'Renamed', stock: 6 });
  });

  test('a SKU is taken in any spelling, and an edit creates nothing', async () => {
    const product = await addProduct(context, { sku: 'ab/12' });
    await expect(addProduct(context, { sku: 'AB-12' })).rejects.toThrow('product/sku-taken');
    await expect(saveProduct(context, { ...product, sku: 'AB-13' })).rejects.toThrow('item/gone');
  });
});

describe('adjusting stock', () => {
  test('counts once however often it is sent, beside sales made at the same moment', async () => {
    const product = await addProduct(context, { stock: 10 });
    await Promise.all([1, 2, 3].flatMap((qty) => [sell(product, qty), adjust(product, 'lorry', 20)]));
    await adjust(product, 'torn', -1, 'Torn bag');
    expect(await stockOf(context, product)).toBe(23);
    expect(await listAdjustments(context, { productId: product.id })).toMatchObject([
      { delta: -1, reason: 'Torn bag', stock: 23, operatorId: 'operator' },
      { delta: 20 },
    ]);
  });

  test('needs a reason and cannot go below zero', async () => {
    const product = await addProduct(context, { stock: 2 });
    await expect(adjust(product, 'a', 5, ' ')).rejects.toThrow('field/required');
    await expect(adjust(product, 'b', -3)).rejects.toMatchObject({
      code: 'product/below-zero',
      values: { left: 2 },
    });
    expect(await stockOf(context, product)).toBe(2);
  });
});

describe('importing', () => {
  const HEADER = 'SKU,Name,Category,Pack size,MRP,Price,Stock,Pictures';
  const rowsOf = (...lines) => readProducts(Buffer.from(lines.join('\n'))).ready;

  test('changes only what the file says, never the stock on hand, and can be run again', async () => {
    const kept = {
      images: ['https://media.example/a.jpg'],
      thumbnail: 'https://media.example/s.jpg',
      stock: 7,
      active: false,
    };
    await addProduct(context, { sku: 'OLD', name: { en: 'Urea', hi: 'यूरिया' }, ...kept });
    const rows = rowsOf(
      HEADER,
      'old,Neem Urea,fertiliser,25 kg,750,500,99,',
      'NEW,Lime,other,1 kg,50,40,12,',
    );

    expect(await publishProducts(context, rows, { dryRun: true })).toEqual({
      added: 1,
      changed: 1,
      unchanged: 0,
    });
    expect(await stored('NEW')).toBeUndefined();
    expect(await publishProducts(context, rows)).toEqual({ added: 1, changed: 1, unchanged: 0 });
    expect(await publishProducts(context, rows)).toEqual({ added: 0, changed: 0, unchanged: 2 });
    expect(await stored('OLD')).toMatchObject({
      ...kept,
      name: { en: 'Neem Urea', hi: 'यूरिया' },
      pricePaise: 500_00,
    });
    expect(await stored('NEW')).toMatchObject({ stock: 12, active: true });

    await publishProducts(
      context,
      rowsOf(HEADER, 'OLD,Urea,fertiliser,25 kg,750,500,,https://media.example/b.jpg'),
    );
    expect(await stored('OLD')).toMatchObject({ images: ['https://media.example/b.jpg'], thumbnail: '' });
  });

  test('a step with a row that is not sound changes nothing', async () => {
    await addProduct(context, { sku: 'DOSED', dosePerAcre: '5 kg' });
    const [good, liquid] = rowsOf(HEADER, 'GOOD,Lime,other,1 kg,50,40,,', 'DOSED,Tonic,other,1 l,50,40,,');
    await expect(publishProducts(context, [good, liquid])).rejects.toThrow('product/stored-dose');
    await expect(publishProducts(context, [{ ...good, pricePaise: 51_00 }])).rejects.toThrow(
      'product/above-mrp',
    );
    expect(await stored('GOOD')).toBeUndefined();
  });

  test('an export of the whole shop imports as unchanged', async () => {
    await seedCatalogue(context);
    const { products } = await listProducts(context);
    expect(products.length).toBeGreaterThan(30);
    expect(await publishProducts(context, rowsOf(productsToCsv(products)))).toEqual({
      added: 0,
      changed: 0,
      unchanged: products.length,
    });
  });
});
