import { toAsciiDigits } from '../text/digits.js';
import { isPoured, parseQuantity } from './quantity.js';

const ACRES_IN = { acre: 1, hectare: 10_000 / 4046.8564224, guntha: 1 / 40 };

export const AREA_UNITS = Object.keys(ACRES_IN);
export const MAX_AREA = 1000;

/** An area as typed, in any Indian script, or null. */
export function parseArea(text) {
  const typed = toAsciiDigits(text).trim();
  const area = /^(\d+\.?|\d*\.\d{1,3})$/.test(typed) ? Number(typed) : 0;
  return area > 0 && area <= MAX_AREA ? area : null;
}

// A strong pesticide takes a gram or two for a guntha, where rounding up would be an overdose.
const roundToMeasure = (size) => (size < 100 ? Number(size.toPrecision(3)) : Math.round(size));

/** How much of a product an area takes at the operator's dose, and how many packs hold that. */
export function doseFor({ dosePerAcre, packSize }, area, areaUnit) {
  const [dose, pack] = [dosePerAcre, packSize].map(parseQuantity);
  // Whole thousandths, so that a float's last digit never costs the member a pack.
  const thousandths = Math.max(1, Math.round(dose.size * area * ACRES_IN[areaUnit] * 1000));
  return {
    size: isPoured(dose.measure) ? roundToMeasure(thousandths / 1000) : Math.ceil(thousandths / 1000),
    measure: dose.measure,
    packs: Math.ceil(thousandths / Math.round(pack.size * 1000)),
  };
}
