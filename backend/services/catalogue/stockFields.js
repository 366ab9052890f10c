import { FieldValue } from 'firebase-admin/firestore';

/** Goes into every write that changes how a product is listed. The catalogue looks for it. */
export const changeMark = () => ({ changedAt: FieldValue.serverTimestamp() });

/**
 * The fields that take a product's stock from `before` to `after`, to be written with
 * `setIfUnchanged`. Only selling out or coming back counts as a change to the catalogue.
 */
export function stockFields(before, after) {
  const crossesZero = before > 0 !== after > 0;
  return { stock: after, ...(crossesZero && changeMark()) };
}
