import { districtChoice } from '@haatbaat/domain/orders/shop.js';
import { object } from 'yup';
import { readShopFor } from '../services/orders/shop.js';

export default {
  shop: {
    access: 'anyone',
    input: object({ districtId: districtChoice() }),
    run: (context, _, { districtId }) => readShopFor(context, districtId),
  },
};
