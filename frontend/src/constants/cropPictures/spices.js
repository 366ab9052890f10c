import { brown, cream, gold, green, orange, tan, wine } from './palette.js';
import { BOWL } from './parts.js';
import { at, edged, fill, leaf, line, oval, place, ray, reach, repeat } from './shapes.js';

const GINGER_ROOT =
  'M12 48Q28 46 48 44M24 45L17 27 10 22M17 27L22 17M36 43L39 25 36 13M39 27L51 20M46 44L54 38M40 46L46 54';
const TURMERIC_ROOT = 'M9 36Q20 20 42 12M20 25L15 13M28 19L38 27';

const cuminSeeds = (draw) =>
  at('15,31 26,29 40,31 8,41 20,40 29,41 37,40 45,42 28,22', (x, y, i) =>
    draw(x, y, [48, 70, 20, 50, 25, 35, 60, 52, 30][i]),
  );

const corianderLeaf = [
  edged(
    green.base,
    green.dark,
    'M0 0L-9-1-13-6-10-7-13-13-8-12-6-11-7-18-3-17 0-22 3-17 7-18 6-11 8-12 13-13 10-7 13-6 9-1Z',
  ),
  line(green.pale, 1, 'M0 0V-15M0-1L-8-8M0-1L8-8'),
];

export const SPICES = {
  garlic: [
    line(tan.dark, 1.6, 'M32 55V61M28 55L25 60M36 55L39 60'),
    edged(
      cream.base,
      cream.dark,
      'M28 4H36C35 22 58 22 58 40 58 52 47 57 40 55Q32 59 24 55C17 57 6 52 6 40 6 22 29 22 28 4Z',
    ),
    edged(cream.light, cream.dark, 'M32 20C18 34 19 56 32 57 45 56 46 34 32 20Z'),
    line(wine.light, 1.3, 'M24 24C13 33 12 44 17 51M40 24C51 33 52 44 47 51M32 32V52'),
  ],
  ginger: [
    line(tan.dark, 13, GINGER_ROOT),
    line(tan.light, 10.6, GINGER_ROOT),
    line(
      tan.dark,
      1.2,
      'M16 44q2 3 1 7M30 42q2 4 1 7M17 36l6-2M35 33l7 1M34 19l6-2M45 20l3 5M17 20l5 3M48 39l3 4',
    ),
  ],
  turmeric: [
    line(brown.light, 11, TURMERIC_ROOT),
    line(tan.base, 1.2, 'M12 27l5 5M23 18l4 6M32 12l3 7M14 18l5-2'),
    edged(orange.base, brown.base, oval(45, 11, 4.4, 5.6, -20) + oval(8, 37, 5.6, 4.4, 30)),
    fill(gold.light, 'M14 57C24 48 31 33 38 33S52 48 62 57Q38 64 14 57Z'),
    fill(gold.base, 'M38 33C45 33 52 48 62 57Q52 60 42 60.5 46 46 38 33Z'),
  ],
  cumin: [
    line(green.base, 1.3, 'M44 28L49 17' + repeat(5, (i) => ray(49, 17, 11, i * 27 - 35))),
    fill(
      wine.light,
      repeat(5, (i) => oval(...reach(49, 17, 11, i * 27 - 35), 2.3)),
    ),
    fill(tan.dark, 'M8 42Q20 22 32 19 44 22 56 42Z'),
    edged(
      tan.light,
      brown.base,
      cuminSeeds((x, y, angle) => leaf(x, y, 16, 5.4, angle)),
    ),
    line(
      brown.base,
      0.8,
      cuminSeeds((x, y, angle) => ray(x, y, 15, angle)),
    ),
    ...BOWL,
  ],
  coriander: [
    line(green.light, 2.2, 'M32 61V24M35 60Q31 46 22 39M29 60Q33 46 42 39'),
    ...place(corianderLeaf, 32, 25),
    ...place(corianderLeaf, 22, 39, -55, 0.95),
    ...place(corianderLeaf, 42, 39, 55, 0.95),
    line(tan.dark, 2.6, 'M29 53H35'),
  ],
};
