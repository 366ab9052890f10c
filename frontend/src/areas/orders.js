import { CartAction } from '../screens/Orders/CartAction.jsx';
import { CartScreen } from '../screens/Orders/CartScreen.jsx';
import { CheckoutScreen } from '../screens/Orders/CheckoutScreen.jsx';
import { ComplaintScreen } from '../screens/Orders/ComplaintScreen.jsx';
import { OrderScreen } from '../screens/Orders/OrderScreen.jsx';
import { OrdersScreen } from '../screens/Orders/OrdersScreen.jsx';
import { ReceiptScreen } from '../screens/Orders/ReceiptScreen.jsx';
import { cartSenders } from '../services/orders/cart.js';

export default {
  screens: {
    Cart: { getComponent: () => CartScreen, title: 'orders.cart.title', path: 'cart' },
    Checkout: { getComponent: () => CheckoutScreen, title: 'orders.checkout.title', path: 'checkout' },
    Orders: { getComponent: () => OrdersScreen, title: 'orders.title', path: 'orders' },
    Order: { getComponent: () => OrderScreen, title: 'orders.order', path: 'orders/:orderId' },
    Receipt: {
      getComponent: () => ReceiptScreen,
      title: 'orders.receipt.title',
      path: 'orders/:orderId/receipt',
    },
    Complaint: {
      getComponent: () => ComplaintScreen,
      title: 'orders.complaint.title',
      path: 'orders/:orderId/complaint',
    },
  },
  HomeAction: CartAction,
  senders: cartSenders,
};
