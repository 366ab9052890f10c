import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/index.js';
import { useCart } from '../../hooks/useCart.js';
import { useT } from '../../i18n/language.js';

export function CartAction() {
  const t = useT();
  const navigation = useNavigation();
  const { count } = useCart();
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
