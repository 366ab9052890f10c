// A product in words, for the screen, for screen readers and for Listen.
import { cropName } from '../crops/index.js';
import { formatRupees } from '../money.js';
import { districtName } from '../places/index.js';
import { unitPrice } from './cards.js';
import { discountPercent } from './product.js';
import { formatPack } from './quantity.js';

export function describeCard(t, card) {
  const percent = discountPercent(card);
  return [
    card.name,
    formatPack(t, card.packSize),
    card.brand,
    formatRupees(card.pricePaise),
    percent > 0 && t('catalogue.percentOff', { percent }),
    card.soldOut && t('catalogue.outOfStock'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** `₹5.91 per kg`, or null for what is sold by the piece. */
export function describeUnitPrice(t, card) {
  const price = unitPrice(card);
  return price && t(`catalogue.pricePer.${price.unit}`, { price: formatRupees(price.paise) });
}

export const describeWaiting = (t, days) =>
  days === 0 ? t('catalogue.noWaiting') : t('catalogue.waiting', { count: days });

export const describeReason = (t, { reason, crop }, districtId) =>
  t(`catalogue.reasons.${reason}`, {
    crop: crop && cropName(t, crop),
    district: districtName(t, districtId),
  });

/** The warnings come before the long texts, so that they are heard. */
export const speakProduct = (t, card, details = {}) =>
  [
    describeCard(t, card),
    details.hazard && t(`catalogue.hazards.${details.hazard}`),
    details.waitingDays != null && describeWaiting(t, details.waitingDays),
    details.description,
    details.dosePerAcre && t('catalogue.dose.perAcre', { dose: formatPack(t, details.dosePerAcre) }),
    details.dosageNotes,
  ]
    .filter(Boolean)
    .map((part) => (/[.।]$/.test(part) ? part : `${part}.`))
    .join(' ');
