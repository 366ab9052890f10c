import { IMPORTERS } from '@haatbaat/domain/imports/kinds.js';

const routesFor = (name) => ({ previewRoute: `preview${name}`, publishRoute: `publish${name}` });

export const KINDS = {
  prices: { ...IMPORTERS.prices, ...routesFor('Prices') },
  weather: { ...IMPORTERS.weather, ...routesFor('Weather') },
  products: {
    ...IMPORTERS.products,
    note: 'console.imports.productsNote',
    ...routesFor('Products'),
  },
};
