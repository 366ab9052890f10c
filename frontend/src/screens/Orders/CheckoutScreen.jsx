import { shortageText } from '@haatbaat/domain/orders/wording.js';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Divider,
  ErrorNotice,
  Loading,
  Notice,
  Screen,
  Section,
  Text,
} from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { AddressSection } from './Address.jsx';
import { EmptyCart } from './NothingYet.jsx';
import { OrderLine } from './OrderLine.jsx';
import { Choices } from './Choices.jsx';
import { AmountRow, Totals } from './Totals.jsx';
import { useCheckout } from './useCheckout.js';
import { useKnownAddress } from './useKnownAddress.js';
import { usePricedCart } from './usePricedCart.js';

/** Names the first short line. The cart marks them all. */
function Refusal({ form, lines }) {
  const t = useT();
  const navigation = useNavigation();
  const [shortage] = form.error?.values?.shortages ?? [];
  const line = lines.find(({ productId }) => productId === shortage?.productId);
  if (!line) return <ErrorNotice error={form.problem} />;
  const action = {
    label: t('orders.checkout.editCart'),
    icon: 'cart-outline',
    onPress: () => navigation.popTo('Cart'),
  };
  return <Notice tone="danger" text={`${line.name}: ${shortageText(t, shortage.left)}`} action={action} />;
}

function Checkout({ cart, address, draft }) {
  const t = useT();
  const online = useOnline();
  const typing = useKeyboardOpen();
  const { form, payment, findingWaysToPay } = useCheckout({ cart, address, draft });

  const footer = (
    <>
      {online ? (
        <Refusal form={form} lines={cart.lines} />
      ) : (
        <Notice tone="warn" icon="cloud-offline" text={t('orders.checkout.connect')} />
      )}
      <AmountRow strong label={t('orders.receipt.due')} paise={cart.totalPaise} />
      <Button
        icon="bag-check-outline"
        label={t('orders.checkout.place')}
        disabled={!online}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
  if (cart.lines.length === 0) return form.busy ? <Loading /> : <EmptyCart />;
  return (
    <Screen footer={!typing && footer}>
      <Section icon="wallet-outline" title={t('orders.pay.title')}>
        <Choices label={t('orders.pay.title')} {...payment} />
        {findingWaysToPay && (
          <Text variant="caption" color="secondary">
            {t('common.loading')}
          </Text>
        )}
      </Section>
      <AddressSection form={form} />
      <Section icon="basket-outline" title={t('orders.items')}>
        {cart.lines.map((line) => (
          <OrderLine key={line.productId} line={line} />
        ))}
        <Divider />
        <Totals sale={cart} />
      </Section>
    </Screen>
  );
}

export function CheckoutScreen() {
  const cart = usePricedCart();
  const address = useKnownAddress(cart.saved);
  const draft = useDraft('checkout');
  return address && draft.loaded ? <Checkout cart={cart} address={address} draft={draft} /> : <Loading />;
}
