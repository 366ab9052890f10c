import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

/** An empty state whose way out is the market. */
export function NothingYet(props) {
  const t = useT();
  const navigation = useNavigation();
  const openMarket = () => navigation.popTo('Home', { screen: 'Market' });
  return (
    <EmptyState
      {...props}
      action={{ label: t('orders.browse'), icon: 'storefront-outline', onPress: openMarket }}
    />
  );
}

export function EmptyCart() {
  const t = useT();
  return <NothingYet icon="cart-outline" title={t('orders.cart.empty')} hint={t('orders.cart.emptyHint')} />;
}
