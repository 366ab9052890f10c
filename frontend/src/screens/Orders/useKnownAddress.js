import { useMember } from '../../hooks/useMember.js';

/** The last order's address, or else what the profile knows of one. Null while `savedCart` may still bring it. */
export function useKnownAddress(savedCart) {
  const { account, profile } = useMember();
  const remembered = savedCart.data?.address;
  if (remembered === undefined && !savedCart.error) return null;
  const { name, village, stateId, districtId } = profile;
  return remembered ?? { name, mobile: account.phone, village, landmark: '', stateId, districtId, pin: '' };
}
