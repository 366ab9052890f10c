import { AppError } from '@haatbaat/domain/errors.js';
import { slotFor } from '@haatbaat/domain/prices/alerts.js';
import { MAX_ALERTS } from '@haatbaat/domain/prices/limits.js';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

export const ownAlerts = { key: 'prices/alerts', route: 'prices.alerts' };

/** `alerts` with one slot as the member wants it: holding `alert`, or empty for null. */
export const withSlot = (alerts, { slot, alert }) =>
  [...alerts.filter((other) => other.slot !== slot), ...(alert ? [{ ...alert, slot }] : [])].sort(
    (a, b) => a.slot - b.slot,
  );

const queueSlot = (session, slot, alert) =>
  session.queue.add({ id: `priceAlert-${slot}`, kind: 'priceAlert', payload: { slot, alert } });

/** `alerts` are those that the member has now. One for the same commodity and market is replaced. */
export function setAlert(session, alerts, alert) {
  const slot = slotFor(alerts, alert);
  if (!slot) throw new AppError('alert/too-many', { max: MAX_ALERTS });
  return queueSlot(session, slot, alert);
}

export const removeAlert = (session, { slot }) => queueSlot(session, slot, null);

async function sendSlot(session, { slot, alert }) {
  await session.firestore((db) => {
    const place = doc(db, 'preferences', session.uid, 'priceAlerts', slot);
    return alert ? setDoc(place, { ...alert, setAt: serverTimestamp(), firedAt: null }) : deleteDoc(place);
  });
  await session.cache.update(ownAlerts.key, (alerts) => withSlot(alerts, { slot, alert }));
}

export const alertSenders = { priceAlert: sendSlot };
