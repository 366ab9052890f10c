// What members read of the catalogue.
import { arrangeCards } from '@haatbaat/domain/catalogue/arrange.js';
import { cardOf, packCard, PAGE_SIZE } from '@haatbaat/domain/catalogue/cards.js';
import { buildSearch } from '@haatbaat/domain/catalogue/search.js';
import { chunk } from '@haatbaat/domain/chunk.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { inLanguage } from '@haatbaat/domain/languages.js';
import { remember } from '@haatbaat/domain/remember.js';
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { recordOf } from '../store/plain.js';
import { tagOf } from '../store/tagOf.js';
import { readShelf } from './shelf.js';

// About 50 KB, which GPRS brings well within a request's time.
const PAGES_A_REPLY = 10;

const pagesOf = rememberWeakly((shelf) =>
  remember((language) =>
    chunk(shelf.products, PAGE_SIZE).map((products) => {
      const rows = products
        .filter(({ active }) => active)
        .map((product) => packCard(cardOf(product, language)));
      return { tag: tagOf(rows), rows };
    }),
  ),
);

/** The parts that differ from a phone's copy. An empty phone gets one page first, to have something to show. */
export async function readChanges(context, { language, pageTags, soldOutTag }) {
  const shelf = await readShelf(context);
  const pages = pagesOf(shelf)(language);
  const changed = [...pages.entries()].filter(([index, { tag }]) => tag !== pageTags[index]);
  const sent = changed.slice(0, pageTags.length === 0 ? 1 : PAGES_A_REPLY);
  const soldOut = { tag: tagOf(shelf.soldOutIds), ids: shelf.soldOutIds };
  return {
    language,
    pageCount: pages.length,
    pages: Object.fromEntries(sent),
    more: sent.length < changed.length,
    ...(soldOut.tag !== soldOutTag && { soldOut }),
  };
}

/** One product in full, with its stock as of now. A retired one comes with `active: false`. */
export async function readProduct({ db }, { productId, language }) {
  const snapshot = await db.doc(`products/${productId}`).get();
  if (!snapshot.exists) throw new AppError('item/gone');
  const product = recordOf(snapshot);
  const { images, stock, active, dosePerAcre, hazard, waitingDays, manufacturer, registration } = product;
  return {
    ...cardOf(product, language),
    soldOut: stock < 1,
    description: inLanguage(product.description, language),
    dosageNotes: inLanguage(product.dosageNotes, language),
    images,
    stock,
    active,
    dosePerAcre,
    hazard,
    waitingDays,
    manufacturer,
    registration,
  };
}

const searchOf = rememberWeakly(buildSearch);

/** The app's search and order, for a client that cannot run them. `choices` are those of `arrangeCards`. */
export async function findCards(context, { language, query, ...choices }) {
  const cards = (await readShelf(context)).cards(language);
  return arrangeCards(cards, { ...choices, scores: query ? (await searchOf(cards))(query) : null });
}
