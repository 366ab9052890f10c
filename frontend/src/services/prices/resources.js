import { MINUTE } from '@haatbaat/domain/time.js';

const resource = (action, input) => ({
  key: ['prices', action, ...Object.values(input)].join('/'),
  route: `prices.${action}`,
  input,
  freshFor: 5 * MINUTE,
});

export const districtDigest = (districtId) => resource('district', { districtId });

export const priceHistory = (districtId, commodityId, until) =>
  resource('history', { districtId, commodityId, until });

export const placesWithCrop = (districtId, crop) => resource('elsewhere', { districtId, crop });
