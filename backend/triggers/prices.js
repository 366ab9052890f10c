import { fireAlerts } from '../services/prices/alerts.js';

export default {
  pricesMoved: {
    created: 'priceMoves/{movesId}',
    run: (context, { params, after }) => fireAlerts(context, params.movesId, after),
  },
};
