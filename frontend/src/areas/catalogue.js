import { MarketScreen } from '../screens/Market/MarketScreen.jsx';
import { ProductScreen } from '../screens/Market/ProductScreen.jsx';

export default {
  tabs: { Market: { component: MarketScreen } },
  screens: { Product: { component: ProductScreen, path: 'product/:productId' } },
};
