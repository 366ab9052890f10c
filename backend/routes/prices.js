import { CROP_IDS } from '@haatbaat/domain/crops/index.js';
import { choice, text } from '@haatbaat/domain/fields.js';
import { knownDistrict } from '@haatbaat/domain/places/fields.js';
import { calendarDay } from '@haatbaat/domain/prices/fields.js';
import { MAX_NAME_LENGTH } from '@haatbaat/domain/prices/limits.js';
import { object } from 'yup';
import { readAlerts } from '../services/prices/alerts.js';
import { findPlacesWithCrop, readDistrict, readHistory } from '../services/prices/read.js';

const inDistrict = (fields) => object({ districtId: knownDistrict(), ...fields });

export default {
  district: {
    access: 'signedIn',
    input: inDistrict(),
    run: (context, _, { districtId }) => readDistrict(context, districtId),
  },
  history: {
    access: 'signedIn',
    input: inDistrict({ commodityId: text({ max: MAX_NAME_LENGTH }), until: calendarDay() }),
    run: (context, _, input) => readHistory(context, input),
  },
  elsewhere: {
    access: 'signedIn',
    input: inDistrict({ crop: choice(CROP_IDS) }),
    run: (context, _, input) => findPlacesWithCrop(context, input),
  },
  alerts: { access: 'signedIn', run: (context, { uid }) => readAlerts(context, uid) },
};
