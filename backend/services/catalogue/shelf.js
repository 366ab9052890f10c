// The shelf is a Function instance's own copy of every product's card. Keeping it current takes one
// query for what changed, so a phone costs about one read however large the catalogue is.
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { isDeepStrictEqual } from 'node:util';
import { CARD_SOURCE, cardOf } from '@haatbaat/domain/catalogue/cards.js';
import { remember } from '@haatbaat/domain/remember.js';
import { HOUR, SECOND } from '@haatbaat/domain/time.js';
import { recordOf } from '../store/plain.js';

// A write carries the time of its request and can become visible a little later.
const OVERLAP = 15 * SECOND;
// This also picks up an edit made by hand in Firestore, which carries no mark.
const READ_AFRESH_AFTER = HOUR;

const keeperOf = rememberWeakly(() => ({}));

function shelfOf(productsById) {
  // The oldest come first and retired ones keep their place, so that no change shifts the other pages.
  const products = [...productsById.values()].sort(
    (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
  const onSale = products.filter(({ active }) => active);
  return {
    products,
    soldOutIds: onSale.filter(({ soldOut }) => soldOut).map(({ id }) => id),
    canBeBought: (id) => productsById.get(id)?.active && !productsById.get(id).soldOut,
    cards: remember((language) =>
      onSale.map((product) => ({
        ...cardOf(product, language),
        soldOut: product.soldOut,
        hazard: product.hazard,
      })),
    ),
  };
}

async function catchUp({ db, now }, last) {
  const afresh = !last || now() - last.startedAt > READ_AFRESH_AFTER;
  const all = db.collection('products').select(...CARD_SOURCE, 'hazard', 'stock', 'active', 'createdAt');
  const found = await (afresh ? all : all.where('changedAt', '>', new Date(last.readAt - OVERLAP))).get();
  const readAt = found.readTime.toMillis();

  const listed = found.docs
    .map(recordOf)
    .map(({ stock, ...product }) => ({ ...product, soldOut: stock < 1 }));
  const isKnown = (product) => isDeepStrictEqual(product, last.productsById.get(product.id));
  if (!afresh && listed.every(isKnown)) return { ...last, readAt };

  const productsById = new Map(afresh ? [] : last.productsById);
  for (const product of listed) productsById.set(product.id, product);
  return { productsById, shelf: shelfOf(productsById), readAt, startedAt: afresh ? now() : last.startedAt };
}

/** The shelf as of now. It stays the same object until a card changes. Callers at one moment share a query. */
export async function readShelf(context) {
  const keeper = keeperOf(context.db);
  keeper.underWay ??= catchUp(context, keeper.last)
    .then((state) => (keeper.last = state))
    .finally(() => (keeper.underWay = null));
  return (await keeper.underWay).shelf;
}
