import { arrivalDay } from '@haatbaat/domain/orders/shop.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { useMember } from './useMember.js';
import { useSaved } from './useSaved.js';
import { useSession } from './useSession.js';

/**
 * useSaved of `{ seller, grievance, payOnline, delivery }` for a district, the member's own unless
 * another is given. `served` is undefined until it is known, and `arrivesOn` null if no date is promised.
 */
export function useShop(otherDistrictId) {
  const { now } = useSession();
  const { profile } = useMember();
  const districtId = otherDistrictId || profile.districtId;
  const shop = useSaved({
    key: `shop/${districtId}`,
    route: 'orders.shop',
    input: { districtId },
    freshFor: HOUR,
  });
  const delivery = shop.data?.delivery;
  return {
    ...shop,
    districtId,
    served: delivery?.served,
    arrivesOn: delivery ? arrivalDay(delivery, now()) : null,
  };
}
