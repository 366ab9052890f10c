import { isPassing } from '@haatbaat/domain/errors.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { placeOrderSchema } from '@haatbaat/domain/orders/schemas.js';
import { awaitsPayment } from '@haatbaat/domain/orders/status.js';
import { priceChanged, totalsOf } from '@haatbaat/domain/orders/totals.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useShop } from '../../hooks/useShop.js';
import { useT } from '../../i18n/language.js';
import { orderCart } from '../../services/orders/orders.js';
import { confirm, toast } from '../../stores/feedback.js';
import { payOptions } from './payOptions.js';

const schema = placeOrderSchema.pick(['address']);

const totalWhenAdded = (lines) =>
  totalsOf(lines.map(({ qty, addedPaise }) => ({ qty, pricePaise: addedPaise }))).totalPaise;

export function useCheckout({ cart, address, draft }) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const [payMethod, setPayMethod] = useState('cod');

  function acceptsNewTotal(agreedPaise, totalPaise) {
    const [before, after] = [agreedPaise, totalPaise].map(formatRupees);
    return confirm({
      title: t('orders.checkout.newTotal'),
      message: t('orders.checkout.newTotalHint', { before, after }),
      label: t('orders.checkout.accept', { total: after }),
    });
  }

  async function orderAt(request, agreedPaise, totalPaise) {
    if (totalPaise !== agreedPaise && !(await acceptsNewTotal(agreedPaise, totalPaise)))
      throw priceChanged(totalPaise);
    try {
      return await orderCart(session, { ...request, totalPaise });
    } catch (error) {
      if (!isPassing(error)) cart.saved.refresh();
      if (error.code !== 'order/price-changed') throw error;
      return orderAt(request, totalPaise, error.values.totalPaise);
    }
  }

  async function onSubmit(values) {
    const request = { ...values, lines: cart.lines, payMethod, language: t.language };
    const order = await orderAt(request, totalWhenAdded(cart.lines), cart.totalPaise);
    if (order.repeated) toast(t('orders.checkout.earlier'), { tone: 'info' });
    const params = { orderId: order.id, ...(awaitsPayment(order) && { payNow: true }) };
    navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: 'Order', params }] });
  }

  const form = useForm({ schema, initialValues: { address }, draft, onSubmit });
  const shop = useShop(form.values.address.districtId);
  return {
    form,
    findingWaysToPay: shop.loading,
    payment: { options: payOptions(t, shop), value: payMethod, onChange: setPayMethod },
  };
}
