import { brown, cream, green, orange, purple, red, tan, wine } from './palette.js';
import { dots, edged, fill, leaf, line, oval, place, reach, repeat } from './shapes.js';

const chilli = (tone) => [
  fill(tone.base, 'M-7 0C-7-8 8-8 8 0 9 20 0 39-20 45-8 33-6 18-7 0Z'),
  line(tone.light, 2, 'M-2 3Q-2 14-4 21'),
  fill(green.dark, 'M-8 0C-8-10 9-10 9 0L4-2 0 1-4-2Z'),
  line(green.dark, 2.8, 'M0-6Q0-12 5-13'),
];

const okraPod = [
  edged(green.base, green.dark, 'M-7 0C-8 20-4 37 3 50 6 36 8 18 7 0Z'),
  line(green.pale, 1.1, 'M-2.5 3Q-3 24 2 43M3 3Q4 20 3 34'),
  edged(green.light, green.dark, 'M-7.5 1Q-7-5-2-6V-12H2V-6Q7-5 7.5 1Z'),
];

export const VEGETABLES = {
  potato: [
    edged(tan.dark, brown.light, 'M27 15C35 5 54 7 59 19S52 40 41 38 20 25 27 15Z'),
    edged(tan.base, tan.dark, 'M5 39C6 27 17 25 26 24S48 24 50 37 38 56 24 57 4 50 5 39Z'),
    line(tan.light, 2.6, 'M11 37Q13 31 21 30'),
    line(brown.base, 1.5, 'M18 44l2 1M31 34h2M38 45l2-1M27 50h1M44 16l2 1M52 24v1'),
  ],
  onion: [
    line(tan.dark, 1.6, 'M32 55V62M29 55L25 61M35 55L39 61'),
    fill(wine.base, 'M27 3L32 7 37 3C36 18 57 19 57 37 57 50 44 57 32 57S7 50 7 37C7 19 28 18 27 3Z'),
    fill(wine.dark, 'M37 9C41 19 57 22 57 37 57 50 44 57 32 57 54 47 51 29 37 9Z'),
    line(wine.light, 1.6, 'M28 16C12 30 12 44 23 52M31 17C24 30 24 44 29 53M34 17C40 30 40 44 35 53'),
  ],
  tomato: [
    fill(red.dark, 'M32 15C50 9 60 22 60 35 60 50 47 58 32 58S4 50 4 35C4 22 14 9 32 15Z'),
    fill(red.base, 'M32 15C47 10 55 20 55 31 55 46 42 54 28 54 14 54 4 47 4 35 4 22 14 9 32 15Z'),
    line(red.light, 3, 'M11 36Q10 29 15 25'),
    fill(green.base, [-80, -125, 180, 125, 80].map((angle) => leaf(32, 16, 16, 7, angle)).join('')),
    line(green.dark, 3.4, 'M32 16Q31 9 36 6'),
  ],
  chilli: [...place(chilli(green), 25, 16, 4, 0.92), ...place(chilli(red), 46, 17, 2)],
  brinjal: [
    fill(purple.dark, 'M38 13C48 8 57 16 54 28 51 46 39 61 22 60 4 59 1 38 16 32 28 27 31 18 38 13Z'),
    fill(purple.base, 'M38 13C46 9 53 15 50 26 46 42 35 55 20 55 5 54 3 37 16 32 28 27 31 18 38 13Z'),
    line(purple.light, 3, 'M13 44Q14 38 22 36'),
    fill(green.base, 'M31 18C36 6 58 6 56 28L49 21 45 26 41 18Z'),
    line(green.dark, 4, 'M48 12Q50 6 55 4'),
  ],
  okra: [...place(okraPod, 31, 14, 33), ...place(okraPod, 50, 16, 27, 0.96)],
  cabbage: [
    fill(green.dark, 'M9 20C14 4 50 4 55 20 66 24 62 46 50 52H14C2 46-2 24 9 20Z'),
    fill(green.pale, oval(32, 31, 20, 21)),
    edged(green.light, green.dark, 'M24 52C20 32 32 18 47 17 58 32 52 52 24 52Z'),
    edged(
      green.base,
      green.dark,
      'M34 59C14 62 4 46 7 27 22 26 36 40 34 59ZM30 59C34 44 44 35 58 34 58 52 46 61 30 59Z',
    ),
    line(
      green.pale,
      1.4,
      'M29 55Q22 42 13 34M22 45L13 44M22 45L22 38M36 55Q44 46 52 41M44 48L51 49M33 37Q37 28 44 23M37 31H44',
    ),
  ],
  cauliflower: [
    fill(green.dark, leaf(30, 56, 47, 22, -37) + leaf(34, 56, 47, 22, 37)),
    edged(
      cream.base,
      cream.dark,
      'M13 36C5 30 9 19 16 18 16 9 25 7 28 9 33 3 42 6 43 11 51 10 54 18 52 22 59 27 56 36 50 38L32 52Z',
    ),
    line(cream.dark, 1.3, 'M17 27q2-6 8-4M28 18q4-4 8 0M39 25q6-3 8 3M26 33q5-7 11 0'),
    edged(
      green.base,
      green.dark,
      'M33 60C14 62 5 48 5 33 20 33 32 42 33 60ZM31 60C32 42 44 33 59 33 59 48 50 62 31 60Z',
    ),
    line(green.pale, 1.8, 'M29 57Q22 46 13 40M35 57Q42 46 51 40'),
  ],
  cucumber: [
    line(green.dark, 19, 'M13 47Q22 22 48 14'),
    line(green.base, 3, 'M8 45Q18 18 46 9M14 49Q24 25 51 16'),
    fill(green.pale, dots(0.9, '15,37 22,28 31,20 41,15 25,35 35,26')),
    fill(green.dark, oval(45, 46, 15)),
    fill(green.pale, oval(45, 46, 12.6)),
    fill(
      green.base,
      repeat(6, (i) => leaf(...reach(45, 46, 2.4, i * 60), 7, 3.4, i * 60)),
    ),
  ],
  carrot: [
    fill(green.dark, leaf(42, 22, 27, 10, 45)),
    fill(green.base, leaf(42, 22, 21, 10, 4) + leaf(42, 22, 21, 10, 86)),
    fill(orange.base, 'M29 19C37 11 53 26 45 35 35 46 17 57 6 60Q3 60 4 57C9 46 19 29 29 19Z'),
    line(orange.dark, 1.8, 'M25 25l6 5M36 42l-5-5M16 38l5 4M22 51l-3-3'),
  ],
};
