import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { toCsv } from '@haatbaat/domain/imports/csv.js';
import { inLanguage } from '@haatbaat/domain/languages.js';
import { formatOrderNumber, refundedPaise } from '@haatbaat/domain/orders/status.js';
import { statusText } from '@haatbaat/domain/orders/wording.js';
import { districtName, stateName } from '@haatbaat/domain/places/index.js';
import { indianDay } from '@haatbaat/domain/time.js';

export const linesText = (t, { lines }) =>
  lines
    .map(({ qty, name, packSize }) => `${qty} × ${inLanguage(name, t.language)} (${formatPack(t, packSize)})`)
    .join(', ');

// Amounts are bare rupees, so that a spreadsheet can add them up.
const COLUMNS = {
  'orders.order': ({ number }) => formatOrderNumber(number),
  'console.date': ({ createdAt }) => indianDay(createdAt),
  'console.status': (order, t) => statusText(t, order),
  'console.fields.name': ({ address }) => address.name,
  'common.mobile': ({ address }) => address.mobile,
  'console.fields.address': ({ address }) => [address.landmark, address.village].filter(Boolean).join(', '),
  'common.district': ({ address }, t) => districtName(t, address.districtId),
  'common.state': ({ address }, t) => stateName(t, address.stateId),
  'orders.address.pin': ({ address }) => address.pin,
  'console.pages.products': (order, t) => linesText(t, order),
  'orders.totals.delivery': ({ deliveryPaise }) => deliveryPaise / 100,
  'orders.totals.total': ({ totalPaise }) => totalPaise / 100,
  'orders.pay.title': ({ payMethod }, t) => t(`console.orders.pay.${payMethod}`),
  'orders.receipt.paid': ({ paidPaise }) => paidPaise / 100,
  'console.today.sales.refundedPaise': (order) => refundedPaise(order) / 100,
  'console.actions.setTrackingNote': ({ trackingNote }) => trackingNote,
};

export const ordersCsv = (t, orders) =>
  toCsv([
    Object.keys(COLUMNS).map((key) => t(key)),
    ...orders.map((order) => Object.values(COLUMNS).map((cellOf) => cellOf(order, t))),
  ]);
