import { randomUUID } from 'node:crypto';
import { formatRupees } from '@haatbaat/domain/money.js';
import { isShort } from '@haatbaat/domain/orders/lines.js';
import { addressSchema } from '@haatbaat/domain/orders/schemas.js';
import { arrivalDay } from '@haatbaat/domain/orders/shop.js';
import { shortOfFreeDelivery, totalsOf } from '@haatbaat/domain/orders/totals.js';
import { arrivalText, shortageText } from '@haatbaat/domain/orders/wording.js';
import { districtName, findDistrict } from '@haatbaat/domain/places/index.js';
import { changeCart } from '../../services/lite/ownDocuments.js';
import { emptyState, form, menu, paragraph, phoneField, rows, shortcut, textField } from '../blocks.js';
import { readForm } from '../failures.js';
import { goTo, linkTo } from '../links.js';
import { FEW, pageOf } from '../paging.js';
import { lineEntry, toMarket, totalEntry } from './orders.js';
import { changeDistrict } from './place.js';

export const cart = {
  access: 'member',
  async show({ t, query, call }) {
    const { lines } = await call('orders.cart');
    const title = t('orders.cart.title');
    if (lines.length === 0) {
      return {
        title,
        blocks: [emptyState(t('orders.cart.empty'), t('orders.cart.emptyHint')), menu([toMarket(t)])],
      };
    }
    const totals = totalsOf(lines);
    const short = shortOfFreeDelivery(totals.subtotalPaise);
    const { shown, next } = pageOf(lines, query, FEW);
    const entryOf = (line) => ({
      ...lineEntry(t, line, isShort(line) && shortageText(t, line.left)),
      href: linkTo('product', { id: line.productId }),
    });
    return {
      title,
      blocks: [
        rows([totalEntry(t, totals)]),
        menu([
          { label: t('orders.cart.checkout'), href: 'checkout', isMain: true },
          {
            label: t('lite.addMore'),
            details: [short > 0 && t('orders.delivery.short', { amount: formatRupees(short) })],
            href: 'market',
          },
          ...shown.map(entryOf),
        ]),
      ],
      more: next && linkTo('cart', { p: next }),
    };
  },
};

/** The one just chosen, or else the last order's, or else the profile's. */
const deliveryDistrict = ({ query, profile }, address) =>
  findDistrict(query.d) ?? findDistrict((address ?? profile).districtId);

function addressFields({ t, profile, account }, address) {
  const known = address ?? { name: profile.name, village: profile.village, mobile: account.phone };
  return [
    textField(addressSchema, 'name', t('orders.address.name')),
    phoneField('mobile', t('common.mobile')),
    textField(addressSchema, 'village', t('common.village')),
    textField(addressSchema, 'landmark', t('orders.address.landmark')),
    { name: 'pin', label: t('orders.address.pin'), numeric: true, maxLength: 7 },
  ].map((field) => ({ ...field, value: known[field.name] }));
}

function deliveryNote({ t, context }, delivery, district) {
  if (!delivery.served) return paragraph(t('orders.delivery.notServed', { district }), 'warn');
  const day = arrivalDay(delivery, context.now());
  return paragraph([t('orders.pay.cod'), day && arrivalText(t, day)].filter(Boolean).join('\n'), 'good');
}

/** An empty cart at this point most often means that the order went through and its reply was lost. */
async function goToEarlierTry({ call, typed }) {
  try {
    return goTo('order', { id: (await call('orders.get', { orderId: typed.orderId })).id });
  } catch (error) {
    if (error.code !== 'order/not-found') throw error;
    return goTo('cart');
  }
}

export const checkout = {
  access: 'member',
  async show(visit) {
    const { t, call, typed } = visit;
    const { lines, address } = await call('orders.cart');
    if (lines.length === 0) return goTo('cart');
    const { id: districtId } = deliveryDistrict(visit, address);
    const { delivery } = await call('orders.shop', { districtId });
    const totals = totalsOf(lines);
    // The id makes a repeated post one order, and the total is the one that the member agrees to.
    const agreed = { orderId: typed.orderId ?? randomUUID(), totalPaise: totals.totalPaise };
    const shortLine = lines.find(isShort);
    return {
      title: t('orders.address.title'),
      subtitle: districtName(t, districtId),
      blocks: [
        shortLine && paragraph(`${shortLine.name}: ${shortageText(t, shortLine.left)}`, 'warn'),
        rows([totalEntry(t, totals)]),
        deliveryNote(visit, delivery, districtName(t, districtId)),
        form(
          linkTo('checkout', { d: districtId }),
          t('orders.checkout.accept', { total: formatRupees(totals.totalPaise) }),
          addressFields(visit, address),
          agreed,
        ),
        shortcut(changeDistrict(visit, districtId, 'checkout')),
      ],
      back: 'cart',
    };
  },
  async submit(visit) {
    const { context, uid, call, typed } = visit;
    const { lines, address: lastAddress } = await call('orders.cart');
    if (lines.length === 0) return goToEarlierTry(visit);

    const { id: districtId, stateId } = deliveryDistrict(visit, lastAddress);
    const address = readForm(addressSchema, { ...typed, districtId, stateId });
    const { orderId, totalPaise } = typed;
    const order = await call('orders.place', { orderId, totalPaise, lines, address, payMethod: 'cod' });
    if (!order.repeated)
      await changeCart(
        context,
        uid,
        lines.map(({ productId }) => ({ productId, qty: 0 })),
      );
    return goTo('order', { id: order.id });
  },
};
