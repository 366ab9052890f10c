import { inLanguage } from '@haatbaat/domain/languages.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { addressLines } from '@haatbaat/domain/orders/address.js';
import { canRefundLines, formatOrderNumber, isUnderWay, listsOf } from '@haatbaat/domain/orders/status.js';
import { linePaise } from '@haatbaat/domain/orders/totals.js';
import { lineDetail, refundText, stepText } from '@haatbaat/domain/orders/wording.js';
import { Divider, Notice, Row, Stack, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { useMoment } from '../hooks/useMoment.js';
import { useLookup } from '../hooks/useServer.js';
import { Action, Cell, Fact, Loaded, Pane, Section, SendAction, TextLink } from '../kit/index.js';
import { OrderButtons } from './OrderButtons.jsx';
import { RefundDialog, TrackingDialog } from './OrderDialogs.jsx';
import { StatusPill } from '../../screens/Orders/Progress.jsx';

const REFUND_TONES = { pending: 'info', failed: 'danger', done: 'good' };

/** A member is only told that a failed refund is pending. */
const refundWords = (t, refund) =>
  refund.state === 'failed'
    ? t('console.orders.refundFailed', { amount: formatRupees(refund.amountPaise) })
    : refundText(t, refund);

function Details({ order }) {
  const [t, moment] = [useT(), useMoment()];
  const payment = t(`console.orders.pay.${order.payMethod}`);
  return (
    <>
      {order.refunds.map((refund) => (
        <Notice key={refund.id} tone={REFUND_TONES[refund.state]} text={refundWords(t, refund)} />
      ))}
      <Stack gap="sm">
        {order.lines.map((line) => (
          <Row key={line.productId} align="flex-start">
            <Stack grow>
              <Cell
                bold
                lines={0}
                text={inLanguage(line.name, t.language)}
                hint={`${line.productId} · ${lineDetail(t, line)}`}
              />
            </Stack>
            <Text variant="caption">{formatRupees(linePaise(line))}</Text>
          </Row>
        ))}
        <Divider />
        <Fact label={t('orders.totals.delivery')} value={formatRupees(order.deliveryPaise)} />
        <Fact bold label={t('orders.totals.total')} value={formatRupees(order.totalPaise)} />
        <Fact label={`${t('orders.receipt.paid')} (${payment})`} value={formatRupees(order.paidPaise)} />
      </Stack>
      <Section title={t('console.fields.address')}>
        <Text variant="caption" color="body">
          {addressLines(t, order.address).join('\n')}
        </Text>
      </Section>
      <Section title={t('console.history')}>
        {order.timeline.map((step, index) => (
          <Fact key={index} label={stepText(t, step)} value={moment(step.at)} />
        ))}
        {order.trackingNote ? (
          <Fact label={t('console.actions.setTrackingNote')} value={order.trackingNote} />
        ) : null}
        {order.endNote ? <Fact label={t('console.reason')} value={order.endNote} /> : null}
      </Section>
      {order.complaints.length > 0 && (
        <Section title={t('console.pages.complaints')}>
          {order.complaints.map(({ id, status, ticket, topic }) => (
            <TextLink
              key={id}
              page="complaints"
              params={{ status, open: id }}
              label={`${ticket} · ${t(`orders.complaint.topics.${topic}`)}`}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function Buttons({ order, actions }) {
  const t = useT();
  const lists = listsOf(order);
  const input = { orderId: order.id };

  function tellIfStillFailed({ refunds }) {
    const failed = refunds.find(({ state }) => state === 'failed');
    if (failed) toast(refundWords(t, failed), { tone: 'danger' });
  }
  return (
    <>
      <OrderButtons orders={[order]} actions={actions} />
      {isUnderWay(order) && (
        <Action
          icon="navigate-outline"
          label={t('console.actions.setTrackingNote')}
          onPress={() => actions.open(TrackingDialog, { order })}
        />
      )}
      {lists.includes('cashDue') && (
        <SendAction kind="primary" icon="cash-outline" route="collectCash" input={input} />
      )}
      {lists.includes('refundFailed') && (
        <SendAction
          kind="primary"
          icon="refresh"
          route="retryRefunds"
          input={input}
          onDone={tellIfStillFailed}
        />
      )}
      {canRefundLines(order) && (
        <Action
          icon="arrow-undo-outline"
          label={t('console.actions.refundLine')}
          onPress={() => actions.open(RefundDialog, { order })}
        />
      )}
    </>
  );
}

export function OrderPane({ orderId, actions, onClose }) {
  const t = useT();
  const query = useLookup('order', { orderId });
  const order = query.data;
  return (
    <Pane
      title={order ? formatOrderNumber(order.number) : t('orders.order')}
      badge={order && <StatusPill order={order} />}
      footer={order && <Buttons order={order} actions={actions} />}
      onClose={onClose}
    >
      <Loaded query={query}>{() => <Details order={order} />}</Loaded>
    </Pane>
  );
}
