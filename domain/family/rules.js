import { object, ref } from 'yup';
import { digits, fault } from '../fields.js';

export const MAX_ACCOUNTS = 4;
const PIN_LENGTH = 4;

/** After this many, only a code by SMS opens the account. */
export const MAX_WRONG_PINS = 5;

export const pinSchema = object({ pin: digits(PIN_LENGTH) });
export const newPinSchema = pinSchema.shape({
  again: digits(PIN_LENGTH).oneOf([ref('pin')], fault('pin/differs')),
});
