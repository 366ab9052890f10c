import { randomUUID } from 'node:crypto';
import { createProduct } from '@haatbaat/backend/services/catalogue/products.js';

/** Stores a new product and gives it with its `id`. `details` can set `stock` and any field of the schema. */
export function addProduct(context, details = {}) {
  const { pricePaise = 600_00 } = details;
  return createProduct(context, {
    sku: `T-${randomUUID().slice(0, 8)}`,
    name: { en: 'Garden Compost' },
    brand: 'Testfield',
    category: 'fertiliser',
    packSize: '25 kg',
    mrpPaise: pricePaise + 150_00,
    pricePaise,
    stock: 50,
    ...details,
  });
}
