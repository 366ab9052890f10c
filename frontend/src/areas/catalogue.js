import { MarketScreen } from '../screens/Market/MarketScreen.jsx';
import { ProductScreen } from '../screens/Market/ProductScreen.jsx';

export default {
  tabs: { Market: { getComponent: () => MarketScreen } },
  screens: { Product: { getComponent: () => ProductScreen, path: 'product/:productId' } },
};
