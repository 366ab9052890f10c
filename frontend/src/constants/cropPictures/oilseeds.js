import { brown, cream, gold, green, red, tan, wine } from './palette.js';
import { BOWL, HEAP, veinedLeaf } from './parts.js';
import { at, dots, edged, fill, leaf, line, oval, place, ray, reach, repeat } from './shapes.js';

const peanut = [
  edged(
    tan.base,
    tan.dark,
    'M0-25C13-25 13-11 9-4Q7 0 10 5C15 15 10 25 0 25S-15 15-10 5Q-7 0-9-4C-13-11-13-25 0-25Z',
  ),
  line(
    tan.dark,
    1.3,
    at('-4,-19 3,-20 -6,-12 0,-13 6,-13 -2,-5 3,-4 -5,5 1,4 6,8 -7,12 -1,11 4,16 -3,18', (x, y) =>
      ray(x, y, 2.4, 180),
    ),
  ),
];

const soyaPod = [
  edged(
    green.light,
    green.dark,
    'M0 0C8 3 9 11 6 16 10 21 9 27 6 31 9 38 6 46-3 51-3 46-9 40-5 32-9 27-9 21-5 16-8 10-6 3 0 0Z',
  ),
  fill(
    green.pale,
    at('0,10 0,24 0,38', (x, y) => oval(x, y, 3.4, 4.4)),
  ),
];

const MUSTARD_FLOWERS = '32,13 13,30 51,30';
const CASTOR_FRUITS = '17,16 35,13 25,31';

const castorSeed = [
  edged(tan.light, tan.dark, oval(0, -13, 3)),
  edged(brown.base, brown.dark, oval(0, 0, 8.5, 12.5)),
  line(tan.light, 1.5, 'M-4-7l2 3-3 3M2-8l2 4M1-1l4 2-1 4M-4 4l3 1v4'),
];

export const OILSEEDS = {
  soyabean: [
    ...place(soyaPod, 24, 6, 16),
    ...place(soyaPod, 24, 6, -48, 0.92),
    line(green.dark, 2.6, 'M24 7L21 2.5'),
    edged(gold.pale, gold.dark, dots(6.4, '39,42 32,54 47,54')),
    line(brown.base, 1.6, 'M40 41l2 2M31 55h3M48 55l2-2'),
  ],
  groundnut: [
    ...place(peanut, 25, 29, 36, 1.08),
    edged(red.light, brown.light, oval(39, 53, 5.5, 8, 70) + oval(53, 44, 5.5, 8, 15)),
    line(cream.base, 1.5, 'M35 52l4-2M51 43l1-4'),
  ],
  mustard: [
    line(green.dark, 2.2, 'M32 61V14M32 50L13 31M32 50L51 31'),
    fill(green.base, leaf(32, 60, 24, 9, -68) + leaf(32, 60, 24, 9, 68)),
    edged(
      gold.light,
      gold.dark,
      at(MUSTARD_FLOWERS, (x, y) => repeat(4, (i) => oval(...reach(x, y, 6, i * 90), 4.4, 5.2, i * 90))),
    ),
    fill(green.base, dots(2.8, MUSTARD_FLOWERS)),
  ],
  sesame: [
    ...veinedLeaf(38, 22, 23, 11, 42),
    fill(tan.light, 'M8 42Q20 19 32 16 44 19 56 42Z'),
    edged(
      cream.base,
      tan.dark,
      at(HEAP, (x, y, i) => leaf(x, y + 4, 11, 6.6, ((i % 3) - 1) * 35)),
    ),
    ...BOWL,
  ],
  sunflower: [
    line(green.dark, 3.4, 'M32 61V44'),
    fill(green.base, leaf(32, 60, 22, 9, -72) + leaf(32, 60, 22, 9, 72)),
    fill(
      gold.base,
      repeat(12, (i) => leaf(...reach(32, 27, 8, i * 30 + 15), 16, 8, i * 30 + 15)),
    ),
    fill(
      gold.light,
      repeat(12, (i) => leaf(...reach(32, 27, 8, i * 30), 17, 7, i * 30)),
    ),
    fill(brown.dark, oval(32, 27, 11.5)),
    fill(
      brown.light,
      oval(32, 27, 1.4) +
        repeat(10, (i) => oval(...reach(32, 27, 8, i * 36), 1.2)) +
        repeat(5, (i) => oval(...reach(32, 27, 4.2, i * 72), 1.2)),
    ),
  ],
  castor: [
    line(wine.base, 2.8, 'M14 60Q18 44 25 31M17 48Q10 32 17 16M25 31L35 13'),
    line(
      green.dark,
      1.5,
      at(CASTOR_FRUITS, (x, y) => repeat(15, (i) => ray(x, y, 11, i * 24))),
    ),
    edged(green.light, green.dark, dots(7.6, CASTOR_FRUITS)),
    line(
      green.dark,
      1,
      at(CASTOR_FRUITS, (x, y) => repeat(3, (i) => ray(x, y, 7, i * 120))),
    ),
    ...place(castorSeed, 52, 37, 15, 0.95),
    ...place(castorSeed, 36, 52, -60, 0.95),
  ],
};
