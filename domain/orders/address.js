import { formatPhone } from '../phone.js';
import { districtName, stateName } from '../places/index.js';

/** An address as it is written on a parcel. A deleted member's has only its district and state. */
export const addressLines = (t, { name, mobile, village, landmark, districtId, stateId, pin }) =>
  [
    [name],
    [landmark, village],
    [districtName(t, districtId), stateName(t, stateId), pin],
    [mobile && formatPhone(mobile)],
  ]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean);
