import { districtName } from '../places/index.js';

/** `Niphad, Nashik`, from a member's card. */
export const placeOf = (t, { village, districtId }) =>
  [...new Set([village, districtName(t, districtId)])].filter(Boolean).join(', ');
