import { black, cream, gold, green, orange, red, tan, wine } from './palette.js';
import { BOWL, HEAP, beanPod, veinedLeaf } from './parts.js';
import { at, dots, edged, fill, leaf, line, oval, place, ray } from './shapes.js';

const chickpea = [
  edged(tan.base, tan.dark, 'M0-14C3-10 12-8 12 2 12 9 6 12 0 12S-12 9-12 2C-12-7-4-9 0-14Z'),
  line(tan.dark, 1.3, 'M0-9Q4 1 1 9'),
  line(tan.light, 2.4, 'M-8 2Q-8-3-4-5'),
];

const heapOfBeans = (color, edge) => [
  edged(
    color,
    edge,
    at(HEAP, (x, y, i) => oval(x, y, 3.9, 5.2, 60 + (i % 3) * 30)),
  ),
  line(
    cream.light,
    1.3,
    at(HEAP, (x, y, i) => ray(x - 1, y - 1, 2.6, 60 + (i % 3) * 30)),
  ),
  ...BOWL,
];

const turPod = [
  ...beanPod(green.light, green.dark),
  line(wine.dark, 2.4, 'M-2 9l5-2M-2 17l5-2M-2 25l5-2M-2 33l4-2'),
];

const TUR_SEEDS = '39,41 31,54 47,54';

export const PULSES = {
  gram: [
    line(green.dark, 1.5, 'M38 30L56 9'),
    fill(
      green.base,
      at('44,23 49,17 54,11', (x, y) => leaf(x, y, 10, 6, -15) + leaf(x, y, 10, 6, 100)),
    ),
    ...place(chickpea, 26, 22, -10),
    ...place(chickpea, 17, 46, -45),
    ...place(chickpea, 44, 45, 30, 1.1),
  ],
  tur: [
    ...place(turPod, 19, 5, 8, 1.08),
    ...place(turPod, 19, 5, -58, 0.95),
    edged(orange.light, orange.dark, dots(7, TUR_SEEDS)),
    line(
      gold.pale,
      1.8,
      at(TUR_SEEDS, (x, y) => `M${x - 4} ${y}q0-4 4-4`),
    ),
  ],
  moong: [...veinedLeaf(38, 22, 23, 11, 42), ...heapOfBeans(green.base, green.dark)],
  urad: [...veinedLeaf(38, 22, 23, 11, 42), ...heapOfBeans(black.base, black.light)],
  masur: [
    ...veinedLeaf(38, 22, 23, 11, 42),
    edged(
      red.light,
      orange.dark,
      at(HEAP, (x, y) => oval(x, y, 5.2, 4.2)),
    ),
    ...BOWL,
  ],
  peas: [
    line(green.dark, 1.8, 'M52 14C52 5 42 3 41 8s5 5 5 2'),
    fill(green.base, 'M54 12C66 36 40 62 4 56 12 34 28 16 54 12Z'),
    fill(green.dark, 'M53 15C54 36 34 52 8 53 16 36 30 20 53 15Z'),
    edged(green.light, green.dark, dots(6.2, '20,44 29,37 38,30 46,22')),
    fill(green.pale, dots(1.7, '18,42 27,35 36,28 44,20')),
    fill(green.light, leaf(53, 13, 11, 6, 125) + leaf(53, 13, 10, 6, 50)),
  ],
  guar: [
    ...[30, 10, -10, -30].flatMap((angle, i) =>
      place(beanPod(i % 2 ? green.base : green.light, green.dark), 33, 11, angle - 3),
    ),
    line(green.dark, 3.4, 'M33 12Q32 6 36 3'),
  ],
};
