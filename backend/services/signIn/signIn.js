import { readOwnMember } from '../profile/members.js';
import { retryOnConflict } from '../store/conflicts.js';
import { takeOverBar } from './barredNumbers.js';
import { noteSignedOut, spendCode } from './codes.js';
import { endSignIns } from './otherPhones.js';

/** Adds the server's two documents of a new account to `batch`. */
export function addAccount({ db, now }, batch, { uid, phone, ...overrides }) {
  const account = { phone, role: 'member', expertTags: [], suspended: false, createdAt: new Date(now()) };
  return batch
    .create(db.doc(`phoneNumbers/${phone}`), { uid })
    .create(db.doc(`accounts/${uid}`), { ...account, ...overrides });
}

export async function findUidByPhone({ db }, phone) {
  return (await db.doc(`phoneNumbers/${phone}`).get()).get('uid') ?? null;
}

/** A new number gets an account with a random id. */
function findOrAddAccount(context, phone) {
  return retryOnConflict(async () => {
    const known = await findUidByPhone(context, phone);
    if (known) return known;
    const uid = context.db.collection('accounts').doc().id;
    const batch = context.db.batch();
    const suspended = await takeOverBar(context, batch, phone);
    await addAccount(context, batch, { uid, phone, suspended }).commit();
    return uid;
  });
}

/**
 * The user id of whoever holds this code. Signing the other phones out takes a code too, or whoever
 * found a phone could do it to its owner.
 */
export async function proveNumber(context, input) {
  const { isRepeat } = await spendCode(context, input);
  const uid = await findOrAddAccount(context, input.phone);
  // A late copy must not end the sign-in that the first one earned.
  if (input.signOutOthers && !isRepeat) {
    await endSignIns(context, uid);
    await noteSignedOut(context, input);
  }
  return uid;
}

/** The member comes with the token, to save the phone a round trip. */
export async function signIn(context, input) {
  const uid = await proveNumber(context, input);
  const [token, member] = await Promise.all([
    context.auth.createCustomToken(uid),
    readOwnMember(context, uid),
  ]);
  return { uid, token, member };
}
