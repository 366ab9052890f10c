import { isPassing } from '@haatbaat/domain/errors.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { awaitsPayment, unsettledRefunds } from '@haatbaat/domain/orders/status.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useLatest } from '../../hooks/useLatest.js';
import { usePolling } from '../../hooks/usePolling.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { actOnOrder, oneOrder, orderAgain } from '../../services/orders/orders.js';
import { payOnline } from '../../services/orders/payment.js';
import { confirm, toast, toastError } from '../../stores/feedback.js';

/** A refusal means that things have moved on, so besides showing it, fetch `saved` again. */
export const onRefusal = (saved) => ({
  onError(error) {
    toastError(error);
    if (!isPassing(error)) saved.refresh();
  },
});

/** With `payNow`, which only the screen that placed the order sets, it goes straight on to the gateway. */
export function useOrder({ orderId, payNow }) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const saved = useSaved(oneOrder(orderId, t.language));
  const order = saved.data;
  usePolling(saved, order && (awaitsPayment(order) || unsettledRefunds(order).length > 0));

  const input = { orderId, language: t.language };
  const askToCancel = () =>
    confirm({
      danger: true,
      icon: 'close',
      title: t('orders.cancel.ask'),
      message: order.paidPaise > 0 && t('orders.cancel.refund', { total: formatRupees(order.paidPaise) }),
      label: t('orders.cancel.yes'),
      cancelLabel: t('orders.cancel.no'),
    });

  async function fillCartAgain() {
    await orderAgain(session, input);
    toast(t('orders.againAdded'));
    navigation.navigate('Cart');
  }

  const reporting = onRefusal(saved);
  const actions = {
    pay: useAction(() => payOnline(session, input), reporting),
    payInCash: useAction(() => actOnOrder(session, 'payInCash', input), reporting),
    cancel: useAction(async () => (await askToCancel()) && actOnOrder(session, 'cancel', input), reporting),
    again: useAction(fillCartAgain, reporting),
  };

  const pay = useLatest(actions.pay.run);
  useEffect(() => {
    if (payNow !== true) return;
    navigation.setParams({ payNow: undefined });
    pay.current();
  }, [payNow, navigation, pay]);

  return { saved, actions };
}
