import { formatRupees } from '@haatbaat/domain/money.js';
import { awaitsPayment, isCash, isUnderWay } from '@haatbaat/domain/orders/status.js';
import { refundText } from '@haatbaat/domain/orders/wording.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { Notice } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';

function PaymentNotice({ order }) {
  const t = useT();
  const now = useNow(15 * SECOND);
  const failed = order.status === 'payment_failed';
  if (awaitsPayment(order)) {
    const minutes = Math.max(0, Math.round((order.holdUntil - now) / MINUTE));
    return (
      <Notice
        tone={failed ? 'danger' : 'warn'}
        icon="time"
        text={t(failed ? 'orders.pay.failed' : 'orders.pay.held', { minutes })}
      />
    );
  }
  if (failed) return <Notice tone="neutral" text={t('orders.pay.expired')} />;
  if (!isCash(order) || !isUnderWay(order)) return null;
  return (
    <Notice
      tone="good"
      icon="cash-outline"
      text={t('orders.pay.keepCash', { total: formatRupees(order.totalPaise) })}
    />
  );
}

export function Refunds({ order }) {
  const t = useT();
  return order.refunds.map((refund) => {
    const look = refund.state === 'done' ? { tone: 'good' } : { tone: 'warn', icon: 'time' };
    return <Notice key={refund.id} {...look} text={refundText(t, refund)} />;
  });
}

/** What the member has to know or do about the order now. */
export function OrderNotices({ order }) {
  const t = useT();
  return (
    <>
      <PaymentNotice order={order} />
      {order.trackingNote && isUnderWay(order) ? (
        <Notice icon="bus-outline" text={order.trackingNote} />
      ) : null}
      {order.endNote ? <Notice tone="neutral" text={t('orders.shopNote', { note: order.endNote })} /> : null}
      <Refunds order={order} />
    </>
  );
}
