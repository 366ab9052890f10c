/** Prices are kept per quintal. Gujarat's mandis talk of 20 kg, and vegetable growers of a kg. */
const KG_IN = { quintal: 100, kg20: 20, kg: 1 };

export const PRICE_UNITS = Object.keys(KG_IN);

export const unitOf = (preferences) =>
  PRICE_UNITS.includes(preferences?.priceUnit) ? preferences.priceUnit : 'quintal';

export const inUnit = (quintalPaise, unit) => Math.round((quintalPaise * KG_IN[unit]) / 100);

export const perQuintal = (unitPaise, unit) => (unitPaise * 100) / KG_IN[unit];

/** The difference between the two figures as they are shown, or null for the first quote of a series. */
export const changeInUnit = ({ modalPaise, previous }, unit) =>
  previous ? inUnit(modalPaise, unit) - inUnit(previous.modalPaise, unit) : null;
