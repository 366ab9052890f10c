import { AlertsScreen } from '../screens/Prices/AlertsScreen.jsx';
import { HomeStrip } from '../screens/Prices/HomeStrip.jsx';
import { InfoScreen } from '../screens/Prices/InfoScreen.jsx';
import { PriceScreen } from '../screens/Prices/PriceScreen.jsx';
import { alertSenders } from '../services/prices/alerts.js';

export default {
  screens: {
    Info: {
      getComponent: () => InfoScreen,
      title: 'prices.title',
      path: 'info/:section?',
      options: { headerShown: false },
    },
    Price: { getComponent: () => PriceScreen, title: 'prices.title', path: 'price/:districtId/:seriesId' },
    PriceAlerts: { getComponent: () => AlertsScreen, title: 'prices.alerts.title', path: 'price-alerts' },
  },
  HomeStrip,
  senders: alertSenders,
};
