import { formatClock, formatDate } from '../dates.js';
import { formatRupees } from '../money.js';
import { indianDay } from '../time.js';
import { formatOrderNumber, isSale } from './status.js';
import { linePaise } from './totals.js';
import { lineDetail, refundText, statusText } from './wording.js';

function sellerOf(t, { seller }) {
  if (!seller) return { title: t('common.appName'), about: [] };
  return {
    title: seller.name,
    about: [seller.address, t('orders.receipt.licence', seller), t('orders.receipt.gstin', seller)],
  };
}

/** A member's copy of an order as a till slip: `{ title, about, sections }`, of `{ label, detail?, value?, strong? }` rows. */
export function receiptOf(t, order) {
  const row = (key, value, more) => ({ label: t(`orders.${key}`), value, ...more });
  const amount = (key, paise, more) => row(key, formatRupees(paise), more);
  const duePaise = isSale(order) ? order.totalPaise - order.paidPaise : 0;
  const sections = [
    [
      row('order', formatOrderNumber(order.number)),
      row('receipt.date', `${formatDate(t, indianDay(order.createdAt))}, ${formatClock(t, order.createdAt)}`),
      row('receipt.buyer', `${order.address.name}, ${order.address.village}`),
    ],
    order.lines.map((line) => ({
      label: line.name,
      detail: lineDetail(t, line),
      value: formatRupees(linePaise(line)),
    })),
    [
      amount('totals.subtotal', order.subtotalPaise),
      amount('totals.delivery', order.deliveryPaise),
      amount('totals.total', order.totalPaise, { strong: true }),
    ],
    [
      row('receipt.status', statusText(t, order)),
      row('pay.title', t(`orders.pay.${order.payMethod}`), { detail: order.paymentRef }),
      duePaise > 0 ? amount('receipt.due', duePaise) : amount('receipt.paid', order.paidPaise),
      ...order.refunds.map((refund) => ({ label: refundText(t, refund) })),
    ],
  ];
  return { ...sellerOf(t, order), sections };
}

const rowText = ({ label, detail, value }) =>
  [detail ? `${label} (${detail})` : label, value].filter(Boolean).join(': ');

export const receiptText = ({ title, about, sections }) =>
  [[title, ...about], ...sections.map((rows) => rows.map(rowText))]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
