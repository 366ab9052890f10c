// The columns of a mandi file, and one row of it as a quote.
import { MAX_NAME_LENGTH, MAX_PRICE_PAISE } from '../prices/limits.js';
import { remember } from '../remember.js';
import { badValue, cleanLine, readLine, readPaise, required } from './cells.js';
import { readDay } from './dates.js';
import { districtFinder, PLACE_COLUMNS } from './districts.js';

const priceNames = (...words) =>
  words.flatMap((word) =>
    [' price', '', ' rate', ' Rs', ' price Rs/quintal', ' price Rs/qtl'].map((ending) => word + ending),
  );

export const PRICE_COLUMNS = {
  ...PLACE_COLUMNS,
  market: {
    names: ['Market', 'Market name', 'Market center', 'Mandi', 'Mandi name', 'APMC', 'मंडी'],
    required: true,
  },
  commodity: { names: ['Commodity', 'Commodity name', 'Crop', 'Crop name', 'फ़सल'], required: true },
  variety: { names: ['Variety', 'Variety name', 'किस्म'] },
  grade: { names: ['Grade', 'Grade name', 'ग्रेड'] },
  date: {
    names: ['Price date', 'Arrival date', 'Reported date', 'Report date', 'Date', 'तारीख़', 'दिनांक'],
    required: true,
  },
  min: { names: priceNames('Min', 'Minimum') },
  max: { names: priceNames('Max', 'Maximum') },
  modal: { names: priceNames('Modal'), required: true },
  unit: { names: ['Price unit', 'Unit of price'] },
};

const QUINTAL = '(quintals?|qtls?\\.?|q|100 ?kgs?)';
const PER_QUINTAL = new RegExp(`(rs\\.?|₹|inr)? ?((/|per) ?${QUINTAL})?$`, 'i');
const UNITS_IN_A_QUINTAL = [
  [new RegExp(`^${QUINTAL}?$`), 1],
  [/^(1 ?)?(kgs?|kilos?|kilograms?)$/, 100],
  [/^20 ?kgs?$/, 5],
  [/^((metric )?ton(ne)?s?|mt)$/, 0.1],
];

/** Prices are per quintal unless the file says otherwise. A price per bunch or piece has no place here. */
function unitsInAQuintal(unitText) {
  const unit = cleanLine(unitText)
    .toLowerCase()
    .replace(/^(in )?(rs\.?|₹|inr|rupees)? ?(\/|per)? ?/, '');
  const [, count] = UNITS_IN_A_QUINTAL.find(([pattern]) => pattern.test(unit)) ?? [];
  if (!count) throw badValue('The price unit', unitText, 'rupees for a quintal, a kg, 20 kg or a tonne');
  return count;
}

function nameReader(field, { needed } = {}) {
  const label = `The ${field}`;
  return remember((text = '') => {
    const name = readLine(label, text, MAX_NAME_LENGTH);
    return needed ? required(label, name) : name;
  });
}

const factorOf = remember(unitsInAQuintal);

function priceReader(field, headings) {
  const label = `The ${field} price`;
  const headingUnit = /[([](.*?)[)\]]/.exec(cleanLine(headings[field] ?? ''))?.[1] ?? '';
  return (text = '', unit) => {
    const paise = readPaise(label, text, PER_QUINTAL) * factorOf(unit || headingUnit);
    if (paise > MAX_PRICE_PAISE) throw badValue(label, text, 'a possible price');
    // Mandis write 0 for a price that they did not record.
    return Math.round(paise) || null;
  };
}

/** A function from a row's values to its quote, which throws a RowError for a row that is none. */
export function quoteReader(headings, { matches, monthFirst }) {
  const findDistrictId = districtFinder(matches);
  const dayOf = remember((text = '') => readDay('The date', text, { monthFirst }));
  const [stateOf, districtOf, marketOf, commodityOf] = ['state', 'district', 'market', 'commodity'].map(
    (field) => nameReader(field, { needed: true }),
  );
  const [varietyOf, gradeOf] = ['variety', 'grade'].map((field) => nameReader(field));
  const [minOf, maxOf, modalOf] = ['min', 'max', 'modal'].map((field) => priceReader(field, headings));

  return (values) => {
    const state = stateOf(values.state);
    const district = districtOf(values.district);
    return {
      state,
      district,
      districtId: findDistrictId(state, district),
      market: marketOf(values.market),
      commodity: commodityOf(values.commodity),
      variety: varietyOf(values.variety),
      grade: gradeOf(values.grade),
      date: dayOf(values.date),
      minPaise: minOf(values.min, values.unit),
      maxPaise: maxOf(values.max, values.unit),
      modalPaise: required('A modal price above zero', modalOf(values.modal, values.unit)),
    };
  };
}
