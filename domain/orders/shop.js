// The shop's settings, which the operator keeps.
import { array, boolean, object } from 'yup';
import { fault, text, wholeNumber } from '../fields.js';
import { knownDistrict } from '../places/fields.js';
import { DISTRICTS } from '../places/index.js';
import { addDays, indianDay } from '../time.js';

/** A new shop delivers everywhere, and promises no date until the operator has given one. */
export const NEW_SHOP = {
  seller: null,
  grievance: null,
  delivery: { days: null, onlyListed: false, districts: [] },
  maxOpenCashOrders: 3,
};

const GSTIN = /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/;

const deliveryDays = () => wholeNumber({ min: 0, max: 60 });

/** A part that is left out stays as it is. */
export const shopSchema = object({
  seller: object({
    name: text({ min: 2, max: 100 }),
    address: text({ min: 5, max: 200 }),
    licence: text({ min: 2, max: 200 }),
    gstin: text({ min: 1, max: 15 })
      .uppercase()
      .matches(GSTIN, { message: fault('shop/gstin'), excludeEmptyString: true }),
  }).default(undefined),
  grievance: object({
    name: text({ min: 2, max: 60 }),
    // A landline or a toll-free number is as good as a mobile here.
    phone: text({ min: 1, max: 20 }).matches(/^\+?\d[\d -]{7,}$/, {
      message: fault('shop/phone'),
      excludeEmptyString: true,
    }),
    email: text({ max: 100 }).email(fault('shop/email')),
  }).default(undefined),
  delivery: object({
    days: deliveryDays(),
    onlyListed: boolean().default(false),
    districts: array(object({ districtId: knownDistrict(), days: deliveryDays() }))
      .max(DISTRICTS.length)
      .default([]),
  }).default(undefined),
  maxOpenCashOrders: wholeNumber({ min: 1, max: 100 }).optional(),
});

/** `{ served, days }`. A listed district has its own days; any other has the usual ones, if it is served. */
export function deliveryTo({ delivery }, districtId) {
  const listed = delivery.districts.find((district) => district.districtId === districtId);
  if (listed) return { served: true, days: listed.days };
  return delivery.onlyListed ? { served: false, days: null } : { served: true, days: delivery.days };
}

export const arrivalDay = ({ days }, now) => (days === null ? null : addDays(indianDay(now), days));
