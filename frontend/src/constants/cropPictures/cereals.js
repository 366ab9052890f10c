import { brown, cream, gold, green, tan } from './palette.js';
import { at, dots, edged, fill, leaf, line, oval, place, ray, repeat } from './shapes.js';

const pair = (draw) => draw(-1) + draw(1);

const wheatEar = [
  line(gold.dark, 2.2, 'M0 0V-22'),
  line(
    gold.base,
    1,
    repeat(3, (i) => pair((side) => ray(side * 7, -35 - i * 6, 8, side * 18))),
  ),
  edged(
    gold.base,
    gold.dark,
    leaf(0, -41, 14, 7, 0) + repeat(4, (i) => pair((side) => leaf(0, -17 - i * 7, 13, 6.5, side * 38))),
  ),
];

const barleyEar = [
  line(green.light, 2.4, 'M0 0V-20'),
  line(
    tan.dark,
    0.9,
    'M0-46V-70' +
      repeat(6, (i) => pair((side) => ray(side * 5, -23 - i * 5, 28 - i * 1.4, side * (20 - i * 3.4)))),
  ),
  edged(
    tan.light,
    tan.dark,
    repeat(6, (i) => pair((side) => leaf(0, -14 - i * 5, 11, 5, side * 32))),
  ),
];

const ragiFinger = [
  line(brown.base, 7.5, 'M0-3C3-14 4-24-1-32'),
  fill(tan.base, dots(1.2, '0,-9 3,-12 0.5,-15 4,-18 1,-21 3.5,-24 0,-26 1.5,-30 -2,-32')),
];

const bajraSpike = [
  line(green.base, 2.6, 'M0 0V-20'),
  edged(cream.dark, brown.base, 'M-5-20C-6-32-5-48-3-54Q0-59 3-54C5-48 6-32 5-20Q0-15-5-20Z'),
  fill(
    cream.base,
    repeat(
      7,
      (i) => oval(-2.2, -21 - i * 4.6, 1) + oval(2.2, -21 - i * 4.6, 1) + oval(0, -23.3 - i * 4.6, 1),
    ),
  ),
];

const cob = [
  edged(gold.light, gold.dark, 'M-10 16C-13-4-9-30 0-30S13-4 10 16Z'),
  line(gold.dark, 0.9, 'M-3-28Q-5-6-4 16M3-28Q5-6 4 16M-7-22H7M-9-16H9M-10-10H10M-10-4H10M-10 2H10M-10 8H10'),
  line(green.dark, 5, 'M0 26V32'),
  fill(green.dark, 'M-2 28C-3 12 5 0 19-7 13 6 18 26-2 28Z'),
  fill(green.base, 'M4 28C4 12-5-2-19-8-13 6-19 28 4 28Z'),
];

export const CEREALS = {
  wheat: [...place(wheatEar, 31, 61, -17), ...place(wheatEar, 31, 61, 19)],
  paddy: [
    fill(green.base, 'M17 61C15 46 10 36 3 29 14 33 20 46 21 61ZM19 61C22 48 28 41 37 38 30 45 26 52 24 61Z'),
    fill(green.dark, 'M17 61C15 42 12 22 10 8 19 22 22 44 21 61Z'),
    line(green.light, 2.2, 'M20 60C19 30 23 9 37 9 48 9 52 24 52 42'),
    edged(
      gold.light,
      gold.dark,
      at('30,11 38,9 45,13 49,20 51,28 52,36', (x, y, i) =>
        pair((side) => leaf(x, y, 12, 5.6, [80, 115, 145, 165, 175, 180][i] + side * 36)),
      ) + leaf(52, 42, 13, 6, 180),
    ),
  ],
  maize: place(cob, 32, 32, 28),
  bajra: [
    fill(green.base, 'M30 61C25 47 15 42 4 46 15 47 22 52 27 61ZM31 61C37 46 49 42 60 47 49 47 41 52 35 61Z'),
    ...place(bajraSpike, 30, 60, -13, 0.96),
    ...place(bajraSpike, 31, 60, 15),
  ],
  jowar: [
    fill(green.base, 'M32 61C26 48 16 45 5 49 16 50 23 54 29 61ZM32 61C38 48 48 45 59 49 48 50 41 54 35 61Z'),
    line(green.dark, 3.4, 'M32 60V42'),
    fill(tan.dark, oval(32, 26, 13, 19)),
    edged(
      gold.pale,
      tan.dark,
      dots(
        3.3,
        '32,6 26,10 38,10 32,13 22,16 42,16 28,19 36,19 19,23 45,23 25,25 32,25 39,25 18,30 46,30 25,32 32,32 39,32 21,37 43,37 28,38 36,38 26,44 38,44 32,44',
      ),
    ),
  ],
  ragi: [
    fill(green.base, leaf(32, 60, 23, 6, -66) + leaf(32, 60, 23, 6, 66)),
    ...[-52, -26, 0, 26, 52].flatMap((angle) => place(ragiFinger, 32, 40, angle, 0.98)),
    line(green.dark, 3.6, 'M32 60V41M28 38L32 43 36 38'),
  ],
  barley: [
    fill(green.base, leaf(15, 58, 28, 6, 78) + leaf(15, 58, 24, 6, -18)),
    ...place(barleyEar, 14, 60, 33, 0.93),
  ],
};
