// A shared order once it is placed: what each person owes, and the host's hand-out list.
import { formatRupees } from '@haatbaat/domain/money.js';
import { awaitsPayment, isSale } from '@haatbaat/domain/orders/status.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { TICKS } from '@haatbaat/domain/together/rules.js';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Chip,
  Divider,
  Notice,
  PendingWrite,
  Pill,
  Row,
  Screen,
  Section,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { tickShare } from '../../services/together/sharedOrders.js';
import { Arrival } from '../Orders/Arrival.jsx';
import { OrderLine } from '../Orders/OrderLine.jsx';
import { StatusPill, Stepper } from '../Orders/Progress.jsx';
import { AmountRow, Totals } from '../Orders/Totals.jsx';
import { HostLine } from './HostLine.jsx';
import { ShareCard } from './ShareCard.jsx';
import { nameOf } from './wording.js';

function Debt({ shared, own }) {
  const t = useT();
  if (!isSale(shared.order) && !awaitsPayment(shared.order))
    return <Notice tone="neutral" text={t('together.off')} />;
  if (shared.isHost) {
    const owed = sumOf(shared.shares, (share) => (share === own || share.paid ? 0 : share.totalPaise));
    return <AmountRow strong label={t('together.toCollect')} paise={owed} />;
  }
  if (!own) return <Notice tone="neutral" text={t('together.notIn')} />;
  const values = { name: nameOf(t, shared, shared.hostId), amount: formatRupees(own.totalPaise) };
  return (
    <Text variant="price" color={own.paid ? 'green' : 'text'}>
      {t(own.paid ? 'together.settled' : 'together.owe', values)}
    </Text>
  );
}

function HandOutList({ shared, own }) {
  const t = useT();
  const session = useSession();
  if (shared.shares.every((share) => share === own)) return null;
  const ticksOf = (share, index) =>
    TICKS.map((tick) => (
      <Chip
        key={tick}
        role="checkbox"
        icon={share[tick] ? 'checkbox' : 'square-outline'}
        label={t(`together.ticks.${tick}`)}
        selected={share[tick]}
        onPress={() => tickShare(session, { sharedId: shared.id, index, tick, done: !share[tick] })}
      />
    ));
  return (
    <>
      <Text role="heading" variant="heading">
        {t('together.handOut')}
      </Text>
      {shared.shares.map(
        (share, index) =>
          share !== own && (
            <ShareCard key={index} shared={shared} share={share}>
              <Row wrap>{ticksOf(share, index)}</Row>
            </ShareCard>
          ),
      )}
    </>
  );
}

export function Placed({ saved, shared, unsent }) {
  const t = useT();
  const { uid } = useSession();
  const navigation = useNavigation();
  const { order, isHost } = shared;
  const own = shared.shares.find((share) => share.uid === uid);
  const openOrder = (
    <Button
      kind={awaitsPayment(order) ? 'primary' : 'secondary'}
      icon="receipt-outline"
      label={t('orders.view')}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
  return (
    <Screen footer={isHost && openOrder} onRefresh={saved.refresh}>
      <UpdatedLabel onlyIfStale saved={saved} />
      {unsent?.state === 'failed' && <PendingWrite item={unsent} />}
      <Card>
        <StatusPill order={order} />
        <HostLine shared={shared} />
        <Stepper order={order} />
        <Arrival order={order} />
        <Divider />
        <Debt shared={shared} own={own} />
        {own?.collected && <Pill tone="good" icon="checkmark" label={t('together.ticks.collected')} />}
      </Card>
      {isHost && <HandOutList shared={shared} own={own} />}
      {own && (
        <Section icon="basket-outline" title={t('together.ownItems')}>
          {own.lines.map((line) => (
            <OrderLine key={line.productId} line={line} />
          ))}
          <Divider />
          <Totals sale={own} totalLabel={t('together.ownShare')} />
        </Section>
      )}
    </Screen>
  );
}
