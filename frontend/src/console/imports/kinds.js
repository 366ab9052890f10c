import { PRICE_COLUMNS } from '@haatbaat/domain/imports/priceRow.js';
import { readPrices } from '@haatbaat/domain/imports/prices.js';
import { PRODUCT_COLUMNS } from '@haatbaat/domain/imports/productColumns.js';
import { planProductSteps, readProducts } from '@haatbaat/domain/imports/products.js';
import { planSteps } from '@haatbaat/domain/imports/steps.js';
import { readWeather, WEATHER_COLUMNS } from '@haatbaat/domain/imports/weather.js';

const routesFor = (name) => ({ previewRoute: `preview${name}`, publishRoute: `publish${name}` });

export const KINDS = {
  prices: { columns: PRICE_COLUMNS, read: readPrices, steps: planSteps, ...routesFor('Prices') },
  weather: { columns: WEATHER_COLUMNS, read: readWeather, steps: planSteps, ...routesFor('Weather') },
  products: {
    columns: PRODUCT_COLUMNS,
    read: readProducts,
    steps: planProductSteps,
    note: 'console.imports.productsNote',
    ...routesFor('Products'),
  },
};
