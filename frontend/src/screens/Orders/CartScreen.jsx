import {
  Button,
  Card,
  LinkRow,
  PendingWrite,
  SavedView,
  Screen,
  UpdatedLabel,
} from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { EmptyCart } from './NothingYet.jsx';
import { EditableLine } from './OrderLine.jsx';
import { AmountRow, FreeDelivery, Totals } from './Totals.jsx';
import { usePricedCart } from './usePricedCart.js';

export function CartScreen({ navigation }) {
  const t = useT();
  const cart = usePricedCart();
  const failedWrite = cart.unsent?.state === 'failed' && <PendingWrite item={cart.unsent} />;
  const links = (
    <Card>
      <LinkRow
        icon="people-outline"
        title={t('together.title')}
        hint={t('together.pitch')}
        onPress={() => navigation.navigate('TogetherList')}
      />
      <LinkRow
        icon="receipt-outline"
        title={t('orders.title')}
        onPress={() => navigation.navigate('Orders')}
      />
    </Card>
  );

  if (cart.lines.length === 0) {
    return (
      <Screen onRefresh={cart.saved.refresh}>
        {failedWrite}
        <SavedView saved={cart.saved}>{() => <EmptyCart />}</SavedView>
        {links}
      </Screen>
    );
  }

  const footer = (
    <>
      <AmountRow strong label={t('orders.receipt.due')} paise={cart.totalPaise} />
      <Button
        icon="arrow-forward"
        label={t('orders.cart.checkout')}
        onPress={() => navigation.navigate('Checkout')}
      />
    </>
  );
  return (
    <Screen footer={footer} onRefresh={cart.saved.refresh}>
      <UpdatedLabel onlyIfStale saved={cart.saved} />
      {failedWrite}
      <Card>
        <FreeDelivery subtotalPaise={cart.subtotalPaise} />
      </Card>
      {cart.lines.map((line) => (
        <Card key={line.productId}>
          <EditableLine line={line} onStep={(by) => cart.step(line.productId, by)} />
        </Card>
      ))}
      <Card>
        <Totals sale={cart} />
      </Card>
      {links}
    </Screen>
  );
}
