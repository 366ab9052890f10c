import { object } from 'yup';
import { wholeNumber } from '../fields.js';
import { addressSchema } from '../orders/schemas.js';
import { DAY } from '../time.js';

export const MAX_PEOPLE = 50;
export const MAX_CHATS = 50;

/** How long neighbours may be given to add their lines. */
export const OPEN_HOURS = [3, 24, 72, 168];

/** How long the host still has to place the order once it has closed. */
export const TIME_TO_PLACE = DAY;

/** What the host ticks off for each person. */
export const TICKS = ['paid', 'collected'];

export const openHours = () => wholeNumber({ min: 1, max: Math.max(...OPEN_HOURS) });

export const startSchema = object({ address: addressSchema, hours: openHours() });

/** `open`, `closed` (only the host can still act), `lapsed`, `cancelled` or `placed`. */
export function phaseOf({ status, closesAt }, now) {
  if (status !== 'open' || now < closesAt) return status;
  return now < closesAt + TIME_TO_PLACE ? 'closed' : 'lapsed';
}

export const canBePlaced = (shared, now) => ['open', 'closed'].includes(phaseOf(shared, now));
