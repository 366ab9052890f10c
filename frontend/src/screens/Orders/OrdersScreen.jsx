import { formatDayOf } from '@haatbaat/domain/dates.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { awaitsPayment, formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { Button, Card, PagedList, PictureRow, Row, Screen, Text } from '../../components/index.js';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { usePaged } from '../../hooks/usePaged.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { orderList } from '../../services/orders/orders.js';
import { Arrival } from './Arrival.jsx';
import { NothingYet } from './NothingYet.jsx';
import { Refunds } from './OrderNotices.jsx';
import { StatusPill, Stepper } from './Progress.jsx';

function OrderCard({ order, onOpen }) {
  const t = useT();
  const { now } = useSession();
  const { firstLine, otherLines } = order;
  const numbered = t('orders.numbered', { number: formatOrderNumber(order.number) });
  return (
    <Card>
      <Row spread wrap>
        <StatusPill order={order} />
        <Text variant="price" color="green">
          {formatRupees(order.totalPaise)}
        </Text>
      </Row>
      <PictureRow picture={<ProductPicture uri={firstLine.image} category={firstLine.category} size={56} />}>
        <Text bold>
          {otherLines > 0
            ? `${firstLine.name}, ${t('orders.otherLines', { more: otherLines })}`
            : firstLine.name}
        </Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${numbered} · ${formatDayOf(t, order.createdAt, now())}`}</Text>
      </PictureRow>
      <Stepper order={order} />
      <Arrival order={order} />
      <Refunds order={order} />
      <Button
        kind={awaitsPayment(order) ? 'primary' : 'secondary'}
        icon="receipt-outline"
        label={t('orders.view')}
        spokenLabel={`${t('orders.view')}: ${numbered}`}
        onPress={onOpen}
      />
    </Card>
  );
}

export function OrdersScreen({ navigation }) {
  const t = useT();
  const orders = usePaged(orderList(t.language));
  return (
    <Screen scroll={false}>
      <PagedList
        paged={orders}
        renderItem={(order) => (
          <OrderCard order={order} onOpen={() => navigation.navigate('Order', { orderId: order.id })} />
        )}
        empty={<NothingYet icon="receipt-outline" title={t('orders.none')} hint={t('orders.noneHint')} />}
      />
    </Screen>
  );
}
