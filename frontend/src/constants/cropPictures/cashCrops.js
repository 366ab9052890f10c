import { brown, cream, gold, green, orange, tan, wine } from './palette.js';
import { veinedLeaf } from './parts.js';
import { dots, edged, fill, leaf, line, oval, place, reach, repeat } from './shapes.js';

const cane = (color, joint) => [
  line(color, 7.5, 'M0 0V-38'),
  line(
    joint,
    1.8,
    repeat(4, (i) => `M-3.5 ${-5 - i * 10}h7`),
  ),
];

export const CASH_CROPS = {
  cotton: [
    line(brown.base, 3.4, 'M32 48Q33 56 28 61'),
    fill(green.base, leaf(24, 26, 28, 17, -44) + leaf(40, 26, 28, 17, 44)),
    edged(
      cream.light,
      cream.dark,
      'M20 21C16 2 48 2 44 21 62 17 64 44 46 45 40 52 24 52 18 45 0 44 2 17 20 21Z',
    ),
    line(cream.dark, 1.2, 'M20 21Q25 23 26 27M44 21Q39 23 38 27M21 41C18 23 46 23 43 41'),
    fill(brown.base, leaf(32, 51, 22, 9, -74) + leaf(32, 51, 22, 9, 74) + leaf(32, 53, 19, 10, 0)),
  ],
  sugarcane: [
    fill(
      green.base,
      'M27 24C24 10 14 5 3 12 13 11 20 15 24 26ZM43 26C46 14 54 12 62 18 55 17 50 20 47 28ZM33 22C34 8 44 1 55 4 45 6 39 12 37 23Z',
    ),
    fill(green.dark, 'M34 22C34 11 29 4 21 2 26 8 29 14 30 24Z'),
    ...place(cane(green.light, green.dark), 17, 58, 11, 0.92),
    ...place(cane(wine.base, gold.pale), 27, 58, 11),
    ...place(cane(green.light, green.dark), 37, 58, 15, 0.88),
  ],
  jute: [
    ...veinedLeaf(38, 34, 32, 12, 42),
    ...veinedLeaf(38, 36, 24, 10, 85),
    edged(
      tan.base,
      tan.dark,
      'M22 26C8 0 48-4 36 26 37 38 42 50 47 59L39 57 35 61 29 58 22 61 18 57 10 59C16 49 21 38 22 26Z',
    ),
    line(
      tan.dark,
      1.1,
      'M26 24C17 5 40 4 32 24M29 22V14M24 32Q23 45 18 56M28 32L25 56M31 32L32 56M34 32Q35 45 39 56',
    ),
    line(brown.base, 3, 'M21 26H37M21 30H37'),
  ],
  arecanut: [
    line(green.dark, 2.4, 'M28 3V16M28 7Q16 8 14 20M28 7Q42 6 44 16M28 16L22 38'),
    edged(green.light, green.dark, oval(29, 22, 8, 10)),
    edged(orange.base, orange.dark, oval(13, 28, 9, 11, 14) + oval(45, 23, 9, 11, -18)),
    edged(orange.light, orange.dark, oval(23, 44, 9.5, 12, 8)),
    fill(green.dark, oval(15, 18, 4.5, 2.4, 14) + oval(42, 13, 4.5, 2.4, -18) + oval(24.5, 33, 4.5, 2.4, 8)),
    fill(brown.base, oval(47, 49, 12.5)),
    fill(cream.base, oval(47, 49, 9.6)),
    fill(
      brown.light,
      repeat(10, (i) => leaf(...reach(47, 49, 11, i * 36), 9, 3.4, i * 36 + 188)),
    ),
  ],
  coconut: [
    fill(brown.base, oval(26, 27, 22)),
    line(brown.light, 1.5, 'M9 26q0 7 4 12M15 28q0 6 3 10M36 11q5 4 7 10M33 18l3 5'),
    fill(brown.dark, dots(2.5, '19,14 27,13 24,20')),
    edged(brown.light, brown.dark, 'M21 42C22 68 64 66 61 35Z'),
    edged(cream.light, brown.dark, oval(41, 39, 20, 11, -10)),
    fill(tan.light, oval(41, 39, 14, 6, -10)),
  ],
};
