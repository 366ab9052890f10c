import { formatRupees } from '@haatbaat/domain/money.js';
import { awaitsPayment, canCancel, formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  Divider,
  LinkRow,
  SavedView,
  Screen,
  Section,
  Stack,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { AddressText } from './Address.jsx';
import { Arrival } from './Arrival.jsx';
import { ComplaintCard } from './ComplaintCard.jsx';
import { OnlineButton } from './OnlineButton.jsx';
import { OrderLine } from './OrderLine.jsx';
import { OrderNotices } from './OrderNotices.jsx';
import { StatusPill, Timeline } from './Progress.jsx';
import { Totals } from './Totals.jsx';
import { useOrder } from './useOrder.js';

function PayButtons({ order, actions }) {
  const t = useT();
  const label =
    order.status === 'payment_failed'
      ? t('orders.pay.again')
      : t('orders.pay.now', { total: formatRupees(order.totalPaise) });
  return (
    <>
      <OnlineButton icon="wallet-outline" label={label} action={actions.pay} />
      <OnlineButton
        kind="secondary"
        icon="cash-outline"
        label={t('orders.pay.inCash')}
        action={actions.payInCash}
      />
    </>
  );
}

function Links({ order }) {
  const t = useT();
  const { navigate } = useNavigation();
  const { id: orderId, sharedId } = order;
  return (
    <Card>
      {sharedId && (
        <LinkRow
          icon="people-outline"
          title={t('together.handOut')}
          onPress={() => navigate('Together', { sharedId }, { pop: true })}
        />
      )}
      <LinkRow
        icon="receipt-outline"
        title={t('orders.receipt.title')}
        hint={t('orders.receipt.hint')}
        onPress={() => navigate('Receipt', { orderId })}
      />
      <LinkRow
        icon="help-buoy-outline"
        tone="warn"
        title={t('orders.complaint.title')}
        hint={t('orders.complaint.hint')}
        onPress={() => navigate('Complaint', { orderId })}
      />
    </Card>
  );
}

function Order({ order, actions }) {
  const t = useT();
  return (
    <>
      <Card>
        <Stack gap="xs">
          <StatusPill order={order} />
          <Text selectable role="heading" variant="title">
            {t('orders.numbered', { number: formatOrderNumber(order.number) })}
          </Text>
          <Arrival order={order} />
        </Stack>
        <OrderNotices order={order} />
        <Timeline order={order} />
        {canCancel(order) && (
          <OnlineButton
            kind="danger"
            icon="close-circle-outline"
            label={t('orders.cancel.action')}
            action={actions.cancel}
          />
        )}
      </Card>
      {order.complaints.map((complaint) => (
        <ComplaintCard key={complaint.id} complaint={complaint} />
      ))}
      <Section icon="basket-outline" title={t('orders.items')}>
        {order.lines.map((line) => (
          <OrderLine key={line.productId} line={line} />
        ))}
        <Divider />
        <Totals sale={order} />
        {!awaitsPayment(order) && (
          <OnlineButton kind="secondary" icon="repeat" label={t('orders.again')} action={actions.again} />
        )}
      </Section>
      <Section icon="location-outline" title={t('orders.address.title')}>
        <AddressText address={order.address} />
      </Section>
      <Links order={order} />
    </>
  );
}

export function OrderScreen({ route }) {
  const { saved, actions } = useOrder(route.params);
  const footer = saved.data && awaitsPayment(saved.data) && (
    <PayButtons order={saved.data} actions={actions} />
  );
  return (
    <Screen footer={footer} onRefresh={saved.refresh}>
      <UpdatedLabel onlyIfStale saved={saved} />
      <SavedView saved={saved}>{(order) => <Order order={order} actions={actions} />}</SavedView>
    </Screen>
  );
}
