// What can be imported. `read` gives its rows under `list`, and `publish` takes one of the `steps`.
import { PRICE_COLUMNS } from '@haatbaat/domain/imports/priceRow.js';
import { readPrices } from '@haatbaat/domain/imports/prices.js';
import { PRODUCT_COLUMNS } from '@haatbaat/domain/imports/productColumns.js';
import { planProductSteps, readProducts } from '@haatbaat/domain/imports/products.js';
import { planSteps } from '@haatbaat/domain/imports/steps.js';
import { readWeather, WEATHER_COLUMNS } from '@haatbaat/domain/imports/weather.js';

// A dry run does not wait for the Firebase SDK to load.
const service = (path, name) => async (context, step) =>
  (await import(`../../services/${path}`))[name](context, step);

export const KINDS = {
  prices: {
    list: 'quotes',
    columns: PRICE_COLUMNS,
    read: readPrices,
    steps: planSteps,
    publish: service('prices/publishPrices.js', 'publishPrices'),
  },
  weather: {
    list: 'forecasts',
    columns: WEATHER_COLUMNS,
    read: readWeather,
    steps: planSteps,
    publish: service('prices/publishWeather.js', 'publishWeather'),
  },
  products: {
    list: 'products',
    columns: PRODUCT_COLUMNS,
    read: readProducts,
    steps: planProductSteps,
    publish: service('catalogue/publishProducts.js', 'publishProducts'),
    note: 'Stock in the file counts only for new products. Adjust that of the others in the console.',
  },
};
