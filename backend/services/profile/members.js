import { AppError } from '@haatbaat/domain/errors.js';
import { readAll } from '../store/pages.js';
import { plain } from '../store/plain.js';

/** The three parts of a member's own record. `profile` is null until they have set it up. */
export async function readOwnMember({ db }, uid) {
  const parts = await readAll(db, [`accounts/${uid}`, `profiles/${uid}`, `preferences/${uid}`]);
  const [account, profile, preferences] = parts.map((part) => plain(part.data()));
  if (!account) throw new AppError('access/signed-out');
  return { account, profile, preferences: preferences ?? {} };
}

export function cardOf(profile) {
  if (!profile?.name) return null;
  const { name, village, districtId, photoUrl, expert } = profile;
  return { name, village, districtId, ...(photoUrl && { photoUrl }), ...(expert && { expert }) };
}

/** How members appear beside what they wrote, by user id. A deleted member's card is null. */
export async function readMemberCards({ db }, uids) {
  const profiles = await readAll(
    db,
    [...new Set(uids)].filter(Boolean).map((uid) => `profiles/${uid}`),
  );
  return Object.fromEntries(profiles.map((profile) => [profile.id, cardOf(profile.data())]));
}
