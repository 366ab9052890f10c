// Who is signed in on this phone: `{ uid, name, language, pinHash, wrongPins }` each. It is all
// that can be seen of an account that is not open.
import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_ACCOUNTS, MAX_WRONG_PINS } from '@haatbaat/domain/family/rules.js';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useDevice } from '../../stores/device.js';

export const findInHousehold = (uid) => useDevice.getState().household.find((member) => member.uid === uid);

export function checkRoomFor(uid) {
  const isFull = useDevice.getState().household.length >= MAX_ACCOUNTS;
  if (isFull && !findInHousehold(uid)) throw new AppError('family/full', { max: MAX_ACCOUNTS });
}

const change = (revise) => useDevice.setState(({ household }) => ({ household: revise(household) }));

export const leaveHousehold = (uid) => change((all) => all.filter((member) => member.uid !== uid));

/** Signing in by code starts the entry afresh, which also clears a forgotten PIN. */
export const joinHousehold = (newcomer) =>
  change((all) => [...all.filter(({ uid }) => uid !== newcomer.uid), newcomer]);

export const updateInHousehold = (uid, changes) =>
  change((all) => all.map((member) => (member.uid === uid ? { ...member, ...changes } : member)));

const hashPin = (uid, pin) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${uid}:${pin}`);

/** A null `pin` takes the PIN off. */
export const setPin = async (uid, pin) =>
  updateInHousehold(uid, { pinHash: pin && (await hashPin(uid, pin)), wrongPins: 0 });

export async function checkPin(uid, pin) {
  const isRight = (await hashPin(uid, pin)) === findInHousehold(uid).pinHash;
  const { wrongPins } = findInHousehold(uid);
  if (wrongPins >= MAX_WRONG_PINS) throw new AppError('pin/locked');
  await updateInHousehold(uid, { wrongPins: isRight ? 0 : wrongPins + 1 });
  if (!isRight) throw new AppError(wrongPins + 1 < MAX_WRONG_PINS ? 'pin/incorrect' : 'pin/locked');
}
