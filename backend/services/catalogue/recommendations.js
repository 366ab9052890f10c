import { recommend } from '@haatbaat/domain/catalogue/recommend.js';
import { groupBy } from '@haatbaat/domain/groupBy.js';
import { isSale } from '@haatbaat/domain/orders/status.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { readShelf } from './shelf.js';

const SHOWN = 8;
// More are kept than are shown, because some will sell out during the day.
const KEPT = 20;
const OWN_ORDERS = 10;
const DISTRICT_ORDERS = 200;
// With fewer buyers, "popular here" would be untrue, and could tell what one neighbour bought.
const FEWEST_BUYERS = 3;

async function latestPurchases({ db }, field, value, count) {
  const { docs } = await db
    .collection('orders')
    .where(field, '==', value)
    .orderBy('createdAt', 'desc')
    .limit(count)
    .get();
  const sales = docs.map((order) => order.data()).filter(isSale);
  return sales.flatMap(({ userId, lines }) => lines.map(({ productId }) => ({ userId, productId })));
}

/** A document that is worked out again when what it was based on has changed. */
async function readOrWorkOut({ db, now }, path, basis, workOut) {
  const stored = await db.doc(path).get();
  if (stored.get('basis') === basis) return stored.data();
  const fresh = { ...(await workOut()), basis, generatedAt: new Date(now()) };
  await stored.ref.set(fresh);
  return fresh;
}

const readDistrictFavourites = (context, districtId, day) =>
  readOrWorkOut(context, `districtFavourites/${districtId}`, day, async () => {
    const purchases = await latestPurchases(context, 'address.districtId', districtId, DISTRICT_ORDERS);
    const products = [...groupBy(purchases, ({ productId }) => productId)]
      .map(([id, bought]) => ({ id, buyers: new Set(bought.map(({ userId }) => userId)).size }))
      .filter(({ buyers }) => buyers >= FEWEST_BUYERS)
      .sort((a, b) => b.buyers - a.buyers);
    return { productIds: products.slice(0, KEPT).map(({ id }) => id) };
  });

/** "Recommended for you", as `{ productId, reason, crop? }`. Orders are read once a day, and stock each time. */
export async function readRecommendations(context, uid, { districtId, crops }) {
  const day = indianDay(context.now());
  const shelf = await readShelf(context);
  const basis = [day, shelf.products.length, districtId, ...crops].join(' ');
  const { picks } = await readOrWorkOut(context, `recommendations/${uid}`, basis, async () => {
    const [own, favourites] = await Promise.all([
      latestPurchases(context, 'userId', uid, OWN_ORDERS),
      readDistrictFavourites(context, districtId, day),
    ]);
    const boughtIds = own.map(({ productId }) => productId);
    const member = { crops, boughtIds, popularIds: favourites.productIds };
    return { picks: recommend(shelf.cards('en'), { day, count: KEPT, ...member }) };
  });
  return picks.filter(({ productId }) => shelf.canBeBought(productId)).slice(0, SHOWN);
}
