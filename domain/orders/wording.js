// An order in words, for the app and the feature-phone pages alike.
import { formatPack } from '../catalogue/quantity.js';
import { formatDate, formatWeekday } from '../dates.js';
import { formatRupees } from '../money.js';
import { shortageError } from './lines.js';
import { awaitsPayment } from './status.js';

export const arrivalText = (t, day) =>
  t('orders.delivery.arrives', { day: `${formatWeekday(t, day)}, ${formatDate(t, day, day)}` });

/** An online order is `placed` before it is paid, which must not read as all being well. */
export const statusText = (t, order) =>
  t(
    order.status === 'placed' && awaitsPayment(order)
      ? 'orders.pay.awaited'
      : `orders.steps.${order.status}.title`,
  );

export const stepText = (t, { step, amountPaise }) =>
  [t(`orders.steps.${step}.title`), amountPaise && formatRupees(amountPaise)].filter(Boolean).join(' · ');

export const refundText = (t, { state, amountPaise }) =>
  t(`orders.refund.${state}`, { amount: formatRupees(amountPaise) });

/** `45 kg · 2 × ₹266` */
export const lineDetail = (t, { packSize, qty, pricePaise }) =>
  `${formatPack(t, packSize)} · ${qty} × ${formatRupees(pricePaise)}`;

export const shortageText = (t, left) => t.error(shortageError(left));
