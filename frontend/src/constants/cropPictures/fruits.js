import { black, brown, cream, gold, green, orange, purple, red } from './palette.js';
import { veinedLeaf } from './parts.js';
import { at, dots, edged, fill, line, oval, place, ray, reach, repeat } from './shapes.js';

const banana = [
  edged(gold.light, gold.dark, 'M-2 0H3C17 20 8 45-18 49L-21 45C-5 36 1 22-2 0Z'),
  line(gold.base, 1.8, 'M3 9C8 26 1 39-14 45'),
  fill(brown.base, oval(-19.5, 47, 2.3)),
];

const GRAPES = '16,24 28,23 40,24 50,28 21,35 33,34 43,38 26,45 37,47 31,55';

export const FRUITS = {
  banana: [
    ...[34, 11, -12].flatMap((angle) => place(banana, 45, 10, angle, 0.95)),
    line(green.dark, 5.5, 'M45 10L46 5'),
  ],
  mango: [
    fill(orange.base, 'M36 13C54 12 61 30 53 44 46 57 28 63 17 58 11 55 15 50 17 44 20 34 17 15 36 13Z'),
    fill(gold.light, 'M36 13C50 13 53 28 47 40 41 52 28 59 17 58 11 55 15 50 17 44 20 34 17 15 36 13Z'),
    line(gold.pale, 3, 'M25 32Q25 23 31 20'),
    line(brown.base, 2.8, 'M38 14Q38 8 35 4'),
    ...veinedLeaf(36, 8, 32, 11, -102),
  ],
  grapes: [
    line(brown.base, 3, 'M31 18Q32 9 26 4'),
    ...veinedLeaf(32, 13, 24, 14, 74),
    edged(purple.base, purple.dark, dots(6.5, GRAPES)),
    fill(
      purple.light,
      at(GRAPES, (x, y) => oval(x - 2, y - 2, 1.7)),
    ),
  ],
  pomegranate: [
    fill(red.base, oval(27, 34, 23)),
    fill(red.base, 'M22 14L18 4 24 7 27 2 30 7 36 4 32 14Z'),
    line(red.light, 3, 'M11 32Q12 23 19 19'),
    fill(red.dark, oval(45, 45, 17)),
    fill(cream.base, oval(45, 45, 14)),
    fill(
      red.dark,
      repeat(9, (i) => oval(...reach(45, 45, 9.6, i * 40), 2.6, 3.2, i * 40)) +
        repeat(3, (i) => oval(...reach(45, 45, 3.3, i * 120), 2.4)),
    ),
  ],
  orange: [
    fill(orange.base, oval(28, 35, 24, 22)),
    line(orange.light, 3, 'M11 34Q12 25 19 21'),
    ...veinedLeaf(28, 15, 25, 12, 66),
    edged(cream.base, orange.dark, oval(47, 47, 14.5)),
    line(orange.dark, 2, oval(47, 47, 14)),
    fill(orange.light, oval(47, 47, 11.4)),
    line(
      cream.base,
      1.4,
      repeat(8, (i) => ray(47, 47, 11.5, i * 45)),
    ),
  ],
  apple: [
    line(brown.base, 3, 'M32 20Q32 10 27 6'),
    fill(red.dark, 'M32 19C46 10 58 19 57 34 56 50 45 64 32 58 19 64 8 50 7 34 6 19 18 10 32 19Z'),
    fill(red.base, 'M32 19C44 11 52 19 51 32 50 46 42 56 32 58 19 64 8 50 7 34 6 19 18 10 32 19Z'),
    line(red.light, 3, 'M14 34Q13 25 20 23'),
    ...veinedLeaf(33, 14, 20, 11, 60),
  ],
  papaya: [
    ...place(
      [
        fill(green.base, 'M0-27C11-27 11-12 15 2 20 18 10 27 0 27S-20 18-15 2C-11-12-11-27 0-27Z'),
        line(gold.light, 3, 'M-5-17Q-7-4-10 8'),
      ],
      21,
      31,
      -8,
      0.95,
    ),
    ...place(
      [
        fill(green.dark, 'M0-28C11-28 12-12 16 2 21 18 11 28 0 28S-21 18-16 2C-12-12-11-28 0-28Z'),
        fill(orange.base, 'M0-26C9-26 10-12 14 2 19 17 10 26 0 26S-19 17-14 2C-10-12-9-26 0-26Z'),
        fill(orange.light, 'M0-14C5-12 14 19 0 19S-5-12 0-14Z'),
        fill(black.base, dots(1.9, '0,-7 -2,-2 2,0 -3,4 1,5 4,9 -4,9 0,10 -2,14 2,14')),
      ],
      41,
      34,
      18,
    ),
  ],
  watermelon: [
    edged(green.light, green.dark, oval(30, 24, 26, 20)),
    line(green.dark, 3, 'M6 23Q30 -1 54 23M6 24Q30 13 54 24M7 26Q30 29 53 26'),
    fill(green.dark, 'M8 33A27 28 0 0 0 62 33Z'),
    fill(green.pale, 'M11 33A24 25 0 0 0 59 33Z'),
    fill(red.base, 'M14 33A21 22 0 0 0 56 33Z'),
    fill(
      black.base,
      at('22,39 27,46 35,49 43,46 48,39 35,40', (x, y) => oval(x, y, 1.3, 2)),
    ),
  ],
};
