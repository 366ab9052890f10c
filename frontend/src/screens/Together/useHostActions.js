import { awaitsPayment } from '@haatbaat/domain/orders/status.js';
import { whoChanged } from '@haatbaat/domain/together/shares.js';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useShop } from '../../hooks/useShop.js';
import { useT } from '../../i18n/language.js';
import { actOnShared } from '../../services/together/sharedOrders.js';
import { choose, confirm } from '../../stores/feedback.js';
import { payOptions } from '../Orders/payOptions.js';
import { onRefusal } from '../Orders/useOrder.js';
import { hourOptions, nameOf, namesOf, totalOf } from './wording.js';

/** What the host can do before the order is placed. */
export function useHostActions({ saved, shared }) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const shop = useShop(shared.districtId);
  const act = (action, input) =>
    actOnShared(session, action, { sharedId: shared.id, language: t.language, ...input });

  function acceptsChanges(seen, fresh) {
    const changed = whoChanged(seen.shares, fresh.shares);
    // Only the host's own line had not been fetched back yet.
    if (changed.length === 0) return true;
    const totals = t('orders.checkout.newTotalHint', { before: totalOf(seen), after: totalOf(fresh) });
    return confirm({
      title: t('together.changed'),
      message: `${t('together.changedBy', { names: namesOf(t, fresh, changed) })}\n${totals}`,
      label: t('orders.checkout.accept', { total: totalOf(fresh) }),
      cancelLabel: t('together.lookFirst'),
    });
  }

  async function placeAsSeen(seen, payMethod) {
    try {
      const { order } = await act('place', { payMethod, version: seen.version });
      if (awaitsPayment(order)) navigation.navigate('Order', { orderId: order.id, payNow: true });
    } catch (error) {
      if (!['together/changed', 'order/price-changed'].includes(error.code)) throw error;
      const fresh = await act('get');
      if (await acceptsChanges(seen, fresh)) await placeAsSeen(fresh, payMethod);
    }
  }

  async function place() {
    const payMethod = await choose({
      title: t('together.payForAll', { total: totalOf(shared) }),
      options: payOptions(t, shop).map((option) => ({ ...option, label: option.title })),
    });
    if (payMethod) await placeAsSeen(shared, payMethod);
  }

  async function remove(personId) {
    const title = t('together.removeAsk', { name: nameOf(t, shared, personId) });
    const question = { title, message: t('together.removeHint'), label: t('common.remove') };
    if (await confirm({ ...question, danger: true, icon: 'person-remove-outline' }))
      await act('remove', { personId });
  }

  async function extend() {
    const hours = await choose({ title: t('together.howLong'), options: hourOptions(t) });
    if (hours) await act('extend', { hours });
  }

  async function cancel() {
    const question = {
      title: t('orders.cancel.ask'),
      label: t('orders.cancel.yes'),
      cancelLabel: t('orders.cancel.no'),
    };
    if (await confirm({ ...question, danger: true, icon: 'close' })) await act('cancel');
  }

  const reporting = onRefusal(saved);
  return {
    send: () =>
      navigation.navigate('ShareInChat', {
        card: {
          kind: 'together',
          id: shared.id,
          title: t('together.cardTitle', { village: shared.village }),
        },
      }),
    place: useAction(place, reporting),
    remove: useAction(remove, reporting),
    extend: useAction(extend, reporting),
    cancel: useAction(cancel, reporting),
  };
}
