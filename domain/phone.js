import { compactDigits } from './text/digits.js';

/** Drops a country code or trunk zero only when ten digits remain: 9198765432 is a whole number. */
export const normalisePhone = (typed) =>
  compactDigits(typed)
    .replace(/^\+91|^(0091|091|91)(?=\d{10}$)/, '')
    .replace(/^0(?=\d{10}$)/, '');

/** Why a normalised number is not an Indian mobile number, as an error code, or null if it is one. */
export function phoneFault(phone) {
  if (/\D/.test(phone)) return 'phone/digits-only';
  if (phone.length !== 10) return 'phone/length';
  return /^[6-9]/.test(phone) ? null : 'phone/first-digit';
}

export const formatPhone = (phone) => `+91 ${phone.slice(0, 5)} ${phone.slice(5)}`;

export const telLink = (phone) => `tel:${phone.replace(/[ -]/g, '')}`;
