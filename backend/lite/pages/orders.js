import { formatDay, formatMoment } from '@haatbaat/domain/dates.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { addressLines } from '@haatbaat/domain/orders/address.js';
import {
  canCancel,
  formatOrderNumber,
  isCash,
  isSale,
  isUnderWay,
  unsettledRefunds,
} from '@haatbaat/domain/orders/status.js';
import { linePaise } from '@haatbaat/domain/orders/totals.js';
import {
  arrivalText,
  lineDetail,
  refundText,
  statusText,
  stepText,
} from '@haatbaat/domain/orders/wording.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { emptyState, menu, paragraph, redForm, rows } from '../blocks.js';
import { goTo, linkTo, publicLink } from '../links.js';
import { FEW, pageOf, pageOfRun } from '../paging.js';

const readOrder = ({ call, query }) => call('orders.get', { orderId: query.id });
const titleOf = (t, { number }) => t('orders.numbered', { number: formatOrderNumber(number) });
const goodsOf = (t, { name }, more) => (more > 0 ? `${name} ${t('orders.otherLines', { more })}` : name);

export const toMarket = (t) => ({ label: t('orders.browse'), href: 'market' });

export const lineEntry = (t, line, note) => ({
  label: line.name,
  value: formatRupees(linePaise(line)),
  details: [lineDetail(t, line), note],
});

export const totalEntry = (t, { subtotalPaise, deliveryPaise, totalPaise }) => ({
  label: t('orders.totals.total'),
  value: formatRupees(totalPaise),
  details: [
    deliveryPaise > 0
      ? `${formatRupees(subtotalPaise)} + ${t('orders.totals.delivery')} ${formatRupees(deliveryPaise)}`
      : t('orders.delivery.free'),
  ],
});

export const orders = {
  access: 'member',
  async show({ t, query, today, call }) {
    const { shown, next } = pageOfRun(await call('orders.list', { after: query.after }), query);
    const entryOf = (card) => ({
      label: goodsOf(t, card.firstLine, card.otherLines),
      value: formatRupees(card.totalPaise),
      details: [`${statusText(t, card)} · ${formatDay(t, indianDay(card.createdAt), today)}`],
      href: linkTo('order', { id: card.id }),
    });
    const nothing = query.after
      ? paragraph(t('lite.noMore'))
      : emptyState(t('orders.none'), t('orders.noneHint'));
    return {
      title: t('orders.title'),
      blocks: shown.length > 0 ? [menu(shown.map(entryOf))] : [nothing, menu([toMarket(t)])],
      more: next && linkTo('orders', next),
    };
  },
};

function outlookOf(t, found) {
  const owedPaise = sumOf(unsettledRefunds(found), ({ amountPaise }) => amountPaise);
  const isComing = isUnderWay(found);
  return [
    isComing && found.arrivesOn && arrivalText(t, found.arrivesOn),
    isComing && isCash(found) && t('orders.pay.keepCash', { total: formatRupees(found.totalPaise) }),
    owedPaise > 0 && refundText(t, { state: 'pending', amountPaise: owedPaise }),
    ...[found.trackingNote, found.endNote].map((note) => note && t('orders.shopNote', { note })),
  ]
    .filter(Boolean)
    .join('\n');
}

export const order = {
  access: 'member',
  async show(visit) {
    const { t, context, query } = visit;
    const found = await readOrder(visit);
    const { id, lines } = found;
    const { shown, next } = pageOf(found.timeline, query);
    return {
      title: titleOf(t, found),
      blocks: [
        paragraph(statusText(t, found), isSale(found) ? 'strong good' : 'strong warn'),
        paragraph(outlookOf(t, found), 'quiet'),
        menu([
          {
            label: t('orders.items'),
            value: formatRupees(found.totalPaise),
            details: [goodsOf(t, lines[0], lines.length - 1)],
            href: linkTo('items', { id }),
          },
          canCancel(found) && { label: t('orders.cancel.action'), href: linkTo('cancel', { id }) },
          { label: t('orders.complaint.title'), href: publicLink(visit, 'help') },
        ]),
        rows(
          shown.map((step) => ({
            label: stepText(t, step),
            details: [formatMoment(t, step.at, context.now())],
          })),
        ),
      ],
      more: next && linkTo('order', { id, p: next }),
      back: 'orders',
    };
  },
};

export const items = {
  access: 'member',
  async show(visit) {
    const { t, query } = visit;
    const found = await readOrder(visit);
    const { shown, next } = pageOf(found.lines, query, FEW);
    const summary = [
      totalEntry(t, found),
      { label: t('orders.pay.title'), details: [t(`orders.pay.${found.payMethod}`)] },
      { label: t('orders.address.title'), details: addressLines(t, found.address) },
    ];
    return {
      title: titleOf(t, found),
      blocks: [rows(shown.map((line) => lineEntry(t, line))), !next && rows(summary)],
      more: next && linkTo('items', { id: found.id, p: next }),
      back: linkTo('order', { id: found.id }),
    };
  },
};

export const cancel = {
  access: 'member',
  async show(visit) {
    const { t } = visit;
    const found = await readOrder(visit);
    const { id, paidPaise } = found;
    const back = linkTo('order', { id });
    if (!canCancel(found))
      return { title: titleOf(t, found), blocks: [paragraph(statusText(t, found), 'strong')], back };
    return {
      title: titleOf(t, found),
      blocks: [
        paragraph(t('orders.cancel.ask'), 'strong'),
        paidPaise > 0 && paragraph(t('orders.cancel.refund', { total: formatRupees(paidPaise) })),
        menu([{ label: t('orders.cancel.no'), href: back }]),
        redForm(linkTo('cancel', { id }), t('orders.cancel.yes')),
      ],
    };
  },
  submit: async ({ call, query }) =>
    goTo('order', { id: (await call('orders.cancel', { orderId: query.id })).id }),
};
