// `read` gives its rows under `list`, and `publish` takes one of the `steps`.
import { IMPORTERS } from '@haatbaat/domain/imports/kinds.js';

// A dry run does not wait for the Firebase SDK to load.
const service = (path, name) => async (context, step) =>
  (await import(`../../services/${path}`))[name](context, step);

export const KINDS = {
  prices: {
    list: 'quotes',
    ...IMPORTERS.prices,
    publish: service('prices/publishPrices.js', 'publishPrices'),
  },
  weather: {
    list: 'forecasts',
    ...IMPORTERS.weather,
    publish: service('prices/publishWeather.js', 'publishWeather'),
  },
  products: {
    list: 'products',
    ...IMPORTERS.products,
    publish: service('catalogue/publishProducts.js', 'publishProducts'),
    note: 'Stock in the file counts only for new products. Adjust that of the others in the console.',
  },
};
