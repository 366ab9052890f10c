// What can be wrong with a crop, drawn so that it can be picked without reading.
import { black, brown, cream, gold, green, orange } from './cropPictures/palette.js';
import { dots, edged, fill, leaf, line, oval } from './cropPictures/shapes.js';

const blue = { light: '#BFE3FF', base: '#2F8FE0' };

const WHOLE_LEAF = 'M13 52C4 28 24 6 58 6 60 38 40 60 13 52Z';
const BITTEN_LEAF = 'M13 52C4 28 20 10 42 7 40 13 45 17 49 15 47 22 53 26 57 22 53 45 36 59 13 52Z';
const SOIL = fill(brown.light, 'M4 60Q32 45 60 60Z');

export const PROBLEM_PICTURES = {
  pest: [
    fill(green.base, BITTEN_LEAF),
    line(green.dark, 2.5, 'M6 59L42 22'),
    edged(gold.light, gold.dark, dots(5.5, '16,41 22,34 30,33 37,38')),
    line(black.base, 1.5, 'M44 33L42 27M49 33L52 28'),
    edged(orange.base, orange.dark, oval(46, 39, 7)),
    fill(black.base, dots(1.3, '44,38 49,38')),
  ],
  disease: [
    edged(gold.light, gold.dark, WHOLE_LEAF),
    fill(green.light, 'M13 52C8 39 12 26 21 18 22 32 30 46 42 48 33 54 23 55 13 52Z'),
    line(green.dark, 2.5, 'M6 59L48 16'),
    fill(brown.light, dots(5, '32,19 45,33') + dots(3.2, '50,21 19,34 32,44')),
    fill(brown.dark, dots(2.2, '32,19 45,33')),
  ],
  growth: [
    line(green.dark, 3, 'M20 55V18M46 55V44'),
    fill(
      green.base,
      leaf(20, 42, 19, 10, -60) +
        leaf(20, 34, 19, 10, 60) +
        leaf(20, 26, 16, 9, -55) +
        leaf(20, 20, 17, 9, 15),
    ),
    edged(gold.light, gold.dark, leaf(46, 44, 13, 7, -85) + leaf(46, 44, 14, 7, 70)),
    SOIL,
  ],
  water: [
    fill(blue.base, 'M32 3C39 14 47 22 47 32A15 15 0 0 1 17 32C17 22 25 14 32 3Z'),
    line(blue.light, 3, 'M23 32Q24 39 30 41'),
    SOIL,
  ],
  other: [
    fill(green.base, 'M32 5A26 24 0 1 1 22 51L8 59 12 44A26 24 0 0 1 32 5Z'),
    line(cream.light, 5, 'M24 22C24 12 41 12 41 22 41 28 32 28 32 34'),
    fill(cream.light, oval(32, 43, 3)),
  ],
};
