// The spellings that operators have matched to districts, by `spellingKey`.
const MATCHES = 'imports/districtMatches';

export const readDistrictMatches = async ({ db }) => (await db.doc(MATCHES).get()).data() ?? {};

export async function saveDistrictMatches({ db }, matches) {
  if (Object.keys(matches).length > 0) await db.doc(MATCHES).set(matches, { merge: true });
}
