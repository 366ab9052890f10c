import { MINUTE } from '@haatbaat/domain/time.js';
import { resourcesOf } from '../storage/resourcesOf.js';

const resource = resourcesOf('prices', 5 * MINUTE);

export const districtDigest = (districtId) => resource('district', { districtId });

export const priceHistory = (districtId, commodityId, until) =>
  resource('history', { districtId, commodityId, until });

export const placesWithCrop = (districtId, crop) => resource('elsewhere', { districtId, crop });
