import { CartAction } from '../screens/Orders/CartAction.jsx';
import { cartSenders } from '../services/orders/cart.js';

export default { HomeAction: CartAction, senders: cartSenders };
