import { createHash, randomUUID } from 'node:crypto';
import { createProduct } from '@haatbaat/backend/services/catalogue/products.js';
import { SAMPLE_PRODUCTS } from '../../dev/seed/catalogue.js';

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

const SERIES = [
  'Gold',
  'Plus',
  'Super',
  'Max',
  'Shakti',
  'Ultra',
  'Prime',
  'Bio',
  'Power',
  'Classic',
  'Royal',
];

/** `count` different products in seven languages, with picture addresses as hard to compress as real ones. */
export function manyProducts(count, seed = 1) {
  return Array.from({ length: count }, (_, number) => {
    const dice = createHash('sha256').update(`${seed}/${number}`).digest();
    const { look: _look, ...sample } = SAMPLE_PRODUCTS[dice[0] % SAMPLE_PRODUCTS.length];
    const series = `${SERIES[dice[1] % SERIES.length]} ${dice.readUInt16BE(2) % 1000}`;
    const pricePaise = (100 + (dice.readUInt16BE(4) % 3000)) * 100;
    const address = (from) => `https://media.example/products/${dice.toString('hex', from, from + 16)}.jpg`;
    return {
      ...sample,
      sku: `${sample.sku}-${seed}-${number}`,
      name: Object.fromEntries(
        Object.entries(sample.name).map(([code, name]) => [code, `${name} ${series}`]),
      ),
      brand: `${sample.brand} ${SERIES[dice[6] % SERIES.length]}`,
      pricePaise,
      mrpPaise: pricePaise + dice[7] * 100,
      stock: dice[8] < 13 ? 0 : dice[8],
      images: [address(0)],
      thumbnail: address(16),
    };
  });
}
