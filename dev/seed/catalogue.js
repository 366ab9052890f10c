// The sample shop. Every brand, price and dose here is made up.
import { publishProducts } from '@haatbaat/backend/services/catalogue/publishProducts.js';
import { storeMedia } from '../page/mediaFolder.js';
import { FERTILISERS } from './products/fertilisers.js';
import { drawPictures } from './products/packPictures.js';
import { PESTICIDES } from './products/pesticides.js';
import { SEEDS } from './products/seeds.js';
import { TOOLS } from './products/tools.js';

const FAMILIES = { fertiliser: FERTILISERS, seed: SEEDS, pesticide: PESTICIDES, other: TOOLS };

/** A pack is `[SKU, size, MRP, price, stock]`, in rupees. */
export const SAMPLE_PRODUCTS = Object.entries(FAMILIES).flatMap(([category, families]) =>
  families.flatMap(({ packs, ...family }) =>
    packs.map(([sku, packSize, mrp, price, stock]) => ({
      ...family,
      category,
      manufacturer: `${family.brand} Agro Industries`,
      sku,
      packSize,
      mrpPaise: mrp * 100,
      pricePaise: price * 100,
      stock,
    })),
  ),
);

async function withPictures(product) {
  const images = await Promise.all(
    drawPictures(product).map((svg) => storeMedia('operator', 'pack.svg', svg)),
  );
  return { ...product, images, thumbnail: images[0] };
}

export async function seedCatalogue(context) {
  const first = await context.db.doc(`products/${SAMPLE_PRODUCTS[0].sku}`).get();
  if (!first.exists) await publishProducts(context, await Promise.all(SAMPLE_PRODUCTS.map(withPictures)));
}
