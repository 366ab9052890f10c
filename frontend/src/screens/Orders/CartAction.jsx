import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/index.js';
import { useCached } from '../../hooks/useCached.js';
import { useCart } from '../../hooks/useCart.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { CART, savedCart } from '../../services/orders/cart.js';

export function CartAction() {
  const t = useT();
  const navigation = useNavigation();
  const { count } = useCart();
  // Only a phone that has never seen the cart fetches it for the badge.
  useSaved(useCached(CART) === null ? savedCart(t.language) : null);
  return (
    <IconButton
      icon="cart-outline"
      color="lime"
      label={t('orders.cart.title')}
      badge={count}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
