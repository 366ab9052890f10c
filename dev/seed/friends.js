import { writeSide } from '@haatbaat/backend/services/friends/sides.js';
import { HOMES } from './members.js';

/** Stores `uid`'s side and each other member's as `[mine, theirs]`, with no notice to anyone. */
export function storeSides(context, uid, others, [mine, theirs]) {
  const batch = context.db.batch();
  for (const other of others) {
    writeSide(context, batch, uid, other, mine);
    writeSide(context, batch, other, uid, theirs);
  }
  return batch.commit();
}

export const makeFriends = (context, uid, ...others) =>
  storeSides(context, uid, others, ['accepted', 'accepted']);

/** Each farmer is a friend of the neighbour and of the other farmers, and has one request waiting. */
export async function seedFriends(context) {
  if (!(await context.db.collection('friendships').limit(1).get()).empty) return;
  const languages = Object.keys(HOMES);
  await Promise.all(
    languages.flatMap((language, index) => {
      const farmer = `farmer-${language}`;
      const laterFarmers = languages.slice(index + 1).map((other) => `farmer-${other}`);
      return [
        makeFriends(context, farmer, `neighbour-${language}`, ...laterFarmers),
        storeSides(context, farmer, [`neighbour-${languages.at(index - 1)}`], ['received', 'sent']),
      ];
    }),
  );
}
