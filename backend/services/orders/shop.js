import { deliveryTo, NEW_SHOP } from '@haatbaat/domain/orders/shop.js';

const SHOP = 'shop/settings';

export const readShop = async ({ db }) => ({ ...NEW_SHOP, ...(await db.doc(SHOP).get()).data() });

/** `parts` is a clean `shopSchema` value. Each part given replaces the stored one. */
export async function saveShop(context, parts) {
  const mergeFields = Object.keys(parts);
  if (mergeFields.length > 0) await context.db.doc(SHOP).set(parts, { mergeFields });
  return readShop(context);
}

/** What a member in one district needs to know of the shop. */
export async function readShopFor(context, districtId) {
  const shop = await readShop(context);
  return {
    seller: shop.seller,
    grievance: shop.grievance,
    payOnline: Boolean(context.payments),
    delivery: deliveryTo(shop, districtId),
  };
}
