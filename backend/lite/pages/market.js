import { CATEGORIES, discountPercent, LABEL_FACTS } from '@haatbaat/domain/catalogue/product.js';
import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { describeWaiting } from '@haatbaat/domain/catalogue/wording.js';
import { wholeNumber } from '@haatbaat/domain/fields.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { shortageError } from '@haatbaat/domain/orders/lines.js';
import { object } from 'yup';
import { admit } from '../../middleware/access.js';
import { findCards } from '../../services/catalogue/browse.js';
import { changeCart, readQuantities } from '../../services/lite/ownDocuments.js';
import { emptyState, form, menu, paragraph, redForm, rows } from '../blocks.js';
import { readForm } from '../failures.js';
import { goTo, linkTo } from '../links.js';
import { pageOf, pageOfText } from '../paging.js';
import { searchBox, searchedFor } from '../search.js';

const quantitySchema = object({ qty: wholeNumber({ min: 0, max: MAX_QTY }) });

const productSearch = (visit) => searchBox(visit, 'products', visit.t('catalogue.search'));
const readProduct = (visit) => visit.call('catalogue.product', { productId: visit.query.id });
const packOf = (t, { packSize, brand }) => [formatPack(t, packSize), brand].filter(Boolean).join(' · ');

function offerOf(t, card) {
  const percent = discountPercent(card);
  return (
    percent > 0 &&
    `${t('catalogue.mrp')} ${formatRupees(card.mrpPaise)} · ${t('catalogue.percentOff', { percent })}`
  );
}

export const market = {
  access: 'member',
  async show(visit) {
    const { t, context, uid } = visit;
    const inCart = Object.keys(await readQuantities(context, uid)).length;
    const shelves = CATEGORIES.map((c) => ({
      label: t(`catalogue.categories.${c}`),
      href: linkTo('products', { c }),
    }));
    return {
      title: t('common.tabs.market'),
      blocks: [menu([...shelves, { label: t('orders.cart.title'), badge: inCart, href: 'cart' }])],
      last: productSearch(visit),
    };
  },
};

export const products = {
  access: 'member',
  async show(visit) {
    const { t, context, language, query, profile } = visit;
    const q = searchedFor(visit);
    const category = CATEGORIES.find((name) => name === query.c);
    const cards = await findCards(context, { language, query: q, category, ownCrops: profile.crops });
    const { shown, next } = pageOf(cards, query);
    const entryOf = (card) => ({
      label: card.name,
      value: formatRupees(card.pricePaise),
      details: [packOf(t, card), card.soldOut && t('catalogue.outOfStock')],
      href: linkTo('product', { id: card.id }),
    });
    return {
      title: t(category ? `catalogue.categories.${category}` : 'common.tabs.market'),
      subtitle: q,
      blocks: [
        shown.length > 0
          ? menu(shown.map(entryOf))
          : emptyState(t('common.noMatch'), t('catalogue.noMatchHint')),
      ],
      more: next && linkTo('products', { c: category, q, p: next }),
      last: productSearch(visit),
      back: 'market',
    };
  },
};

function quantityForm(t, item, inCart) {
  if (!item.active) return paragraph(t('catalogue.retired'), 'warn');
  if (item.soldOut) return paragraph(t('catalogue.outOfStock'), 'warn');
  const hint = item.stock < MAX_QTY && t('catalogue.fewInStock', { count: item.stock });
  const field = {
    name: 'qty',
    label: t('lite.quantity'),
    value: inCart ?? 1,
    hint,
    numeric: true,
    maxLength: 2,
  };
  return form(linkTo('product', { id: item.id }), t(inCart ? 'common.save' : 'catalogue.addToCart'), [field]);
}

export const product = {
  access: 'member',
  async show(visit) {
    const { t, context, uid } = visit;
    const [item, quantities] = await Promise.all([readProduct(visit), readQuantities(context, uid)]);
    const { id } = item;
    return {
      title: item.name,
      blocks: [
        rows([{ label: packOf(t, item), value: formatRupees(item.pricePaise), details: [offerOf(t, item)] }]),
        item.hazard && paragraph(t(`catalogue.hazards.${item.hazard}`), 'warn'),
        quantityForm(t, item, quantities[id]),
        quantities[id] && redForm(linkTo('product', { id }), t('common.remove'), [], { qty: '0' }),
        menu([{ label: t('catalogue.about'), href: linkTo('directions', { id }) }]),
      ],
      back: linkTo('products', { c: item.category }),
    };
  },
  async submit(visit) {
    const { context, uid, typed } = visit;
    await admit(context, uid, 'member');
    const { qty } = readForm(quantitySchema, typed);
    const { id, active, stock, pricePaise } = await readProduct(visit);
    const left = active ? stock : 0;
    if (qty > left) throw shortageError(left);
    await changeCart(context, uid, [{ productId: id, qty, pricePaise }]);
    return goTo('cart');
  },
};

export const directions = {
  access: 'member',
  async show(visit) {
    const { t, query } = visit;
    const item = await readProduct(visit);
    const fact = (name) => item[name] && `${t(`catalogue.facts.${name}`)}: ${item[name]}`;
    const parts = [
      item.hazard && `${t(`catalogue.hazards.${item.hazard}`)}\n${t('catalogue.safetyHint')}`,
      item.waitingDays != null && describeWaiting(t, item.waitingDays),
      item.description,
      item.dosePerAcre && t('catalogue.dose.perAcre', { dose: formatPack(t, item.dosePerAcre) }),
      item.dosageNotes,
      `${t('catalogue.packSizes')}: ${formatPack(t, item.packSize)}`,
      ...LABEL_FACTS.map(fact),
    ];
    const { text, next } = pageOfText(parts, query);
    return {
      title: item.name,
      blocks: [paragraph(text)],
      more: next && linkTo('directions', { id: item.id, p: next }),
      back: linkTo('product', { id: item.id }),
    };
  },
};
