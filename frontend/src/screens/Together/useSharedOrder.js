import { awaitsPayment } from '@haatbaat/domain/orders/status.js';
import { canBePlaced, phaseOf } from '@haatbaat/domain/together/rules.js';
import { useNow } from '../../hooks/useNow.js';
import { usePolling } from '../../hooks/usePolling.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { OWN_SHARE, sharedOrder, TICK, withUnsent } from '../../services/together/sharedOrders.js';

const SHUT_OUT = ['together/removed', 'together/not-sent', 'item/gone'];

/** `shared` has the member's unsent changes applied. `refusal` says why they may not see it, saved or not. */
export function useSharedOrder(sharedId) {
  const { uid } = useSession();
  const now = useNow();
  const saved = useSaved(sharedOrder(sharedId, useT().language));
  const queued = useQueued(OWN_SHARE, TICK).filter(({ payload }) => payload.sharedId === sharedId);
  const refusal = SHUT_OUT.includes(saved.error?.code) ? saved.error : null;

  const { data } = saved;
  const moving = data && (data.order ? awaitsPayment(data.order) : canBePlaced(data, now));
  usePolling(saved, moving && !refusal);

  const shared = data && {
    ...withUnsent(data, uid, queued),
    phase: phaseOf(data, now),
    isHost: data.hostId === uid,
  };
  return { saved, shared, unsent: queued[0], refusal };
}
