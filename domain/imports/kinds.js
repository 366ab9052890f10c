import { PRICE_COLUMNS } from './priceRow.js';
import { readPrices } from './prices.js';
import { PRODUCT_COLUMNS } from './productColumns.js';
import { planProductSteps, readProducts } from './products.js';
import { planSteps } from './steps.js';
import { readWeather, WEATHER_COLUMNS } from './weather.js';

/** What can be imported: its columns, its reader, and how its rows are cut into steps. */
export const IMPORTERS = {
  prices: { columns: PRICE_COLUMNS, read: readPrices, steps: planSteps },
  weather: { columns: WEATHER_COLUMNS, read: readWeather, steps: planSteps },
  // Each step counts the catalogue against its limit, so it must see the steps before it.
  products: { columns: PRODUCT_COLUMNS, read: readProducts, steps: planProductSteps, atOnce: 1 },
};
