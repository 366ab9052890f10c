import { useQueued } from '../../hooks/useQueued.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { ownAlerts, removeAlert, setAlert, withSlot } from '../../services/prices/alerts.js';

/** The member's alerts with unsent changes applied. An unsent one has its queue item in `unsent`. */
export function useAlerts() {
  const session = useSession();
  const saved = useSaved(ownAlerts);
  const list = useQueued('priceAlert').reduce((alerts, unsent) => {
    const { slot, alert } = unsent.payload;
    // A removal that failed leaves the alert in sight, with its Retry.
    const shown = alert ?? (unsent.state === 'failed' && alerts.find((other) => other.slot === slot));
    return withSlot(alerts, { slot, alert: shown && { ...shown, unsent } });
  }, saved.data ?? []);
  return {
    saved,
    list,
    set: (alert) => setAlert(session, list, alert),
    remove: (alert) => removeAlert(session, alert),
  };
}
