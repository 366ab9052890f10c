import { pageSchema } from '@haatbaat/domain/console/lists.js';
import { priceStep, weatherStep } from '@haatbaat/domain/imports/stepSchemas.js';
import { knownDistrict } from '@haatbaat/domain/places/fields.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { array, boolean, object, string } from 'yup';
import { listDistricts } from '../../services/console/districts.js';
import { readDistrictMatches, saveDistrictMatches } from '../../services/prices/districtMatches.js';
import { previewPrices, publishPrices } from '../../services/prices/publishPrices.js';
import { previewWeather, publishWeather } from '../../services/prices/publishWeather.js';
import { readDistrict } from '../../services/prices/read.js';
import { describeWithdrawal, withdrawPrices } from '../../services/prices/withdrawPrices.js';
import { action, importStep, lookup, previewStep } from './kinds.js';

const matches = array(
  object({
    key: string()
      .required()
      .max(200)
      .matches(/^(?!__).*:/),
    districtId: knownDistrict(),
  }),
)
  .required()
  .max(1000);

export default {
  previewPrices: previewStep(priceStep, previewPrices),
  publishPrices: importStep(priceStep, publishPrices),
  withdrawPrices: importStep(priceStep, withdrawPrices, describeWithdrawal),
  previewWeather: previewStep(weatherStep, previewWeather),
  publishWeather: importStep(weatherStep, publishWeather),

  districts: lookup(pageSchema({ stale: boolean().default(false) }), listDistricts),
  district: lookup(object({ districtId: knownDistrict() }), (context, { districtId }) =>
    readDistrict(context, districtId),
  ),

  districtMatches: lookup(object(), readDistrictMatches),
  matchDistricts: action(
    object({ matches }),
    (context, input) =>
      saveDistrictMatches(
        context,
        Object.fromEntries(input.matches.map(({ key, districtId }) => [key, districtId])),
      ),
    (input) => ({
      subject: input.matches
        .map(({ key, districtId }) => `${key.split(':')[1]} → ${findDistrict(districtId).name}`)
        .join(', '),
    }),
  ),
};
