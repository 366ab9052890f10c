import { CASH_CROPS } from './cashCrops.js';
import { CEREALS } from './cereals.js';
import { FRUITS } from './fruits.js';
import { OILSEEDS } from './oilseeds.js';
import { brown, green } from './palette.js';
import { PULSES } from './pulses.js';
import { fill, line } from './shapes.js';
import { SPICES } from './spices.js';
import { VEGETABLES } from './vegetables.js';

const PICTURES = new Map(
  [CEREALS, PULSES, OILSEEDS, CASH_CROPS, VEGETABLES, SPICES, FRUITS].flatMap(Object.entries),
);

const SPROUT = [
  fill(green.light, 'M32 36C16 38 8 28 8 16 22 15 32 22 32 36Z'),
  fill(green.base, 'M32 31C32 17 42 8 57 9 57 23 48 33 32 31Z'),
  line(green.dark, 3, 'M32 54V34Q34 26 44 20M32 38Q28 30 20 26'),
  fill(brown.light, 'M13 59Q32 42 51 59Z'),
];

export const shapesOf = (crop) => PICTURES.get(crop) ?? SPROUT;
