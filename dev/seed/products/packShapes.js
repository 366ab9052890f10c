import { box, disc, emblem, GOLD, hazardMark, INK, line, PAPER, path, solid, words } from './svg.js';

const ribs = (x, y, count, height) =>
  line(`M${x} ${y}${`v${height}m5 ${-height}`.repeat(count)}`, '#000', 1.2, { opacity: 0.2 });

/** Furrows that rise across the foot of a pack. */
const field = (y, colour) =>
  path(`M30 ${y}q50-20 95-2t90-14V240H30z`, GOLD) + path(`M30 ${y + 8}q50-20 95-2t90-16V240H30z`, colour);

const sack = ({ colour, title, crop, brand, pack }) =>
  solid('M44 28q76 10 152 0l-7 20q14 78 2 152l6 20q-77 6-154 0l6-20q-12-74 2-152z', PAPER, [
    box(30, 20, 180, 50, colour),
    line('M48 38q72 9 144 0', PAPER, 1.5, { strokeDasharray: '4 4' }),
    words(brand, 62, 14, '#FFF'),
    words(title, 106, 38, colour, 122),
    field(160, colour),
    emblem(crop, 150, 33),
    words(pack, 207, 17, '#FFF'),
    line('M52 48q8 8 9 26M188 48q-8 8-9 26M50 200q9-5 12-20M190 200q-9-5-12-20', '#000', 2, {
      opacity: 0.12,
    }),
  ]);

const pouch = ({ colour, title, crop, brand, pack, hazard }) =>
  solid('M54 28h132q4 0 4 5 1 100-10 183-60 12-120 0-11-83-10-183 0-5 4-5z', colour, [
    disc(120, 150, 62, '#FFF', { opacity: 0.1 }),
    disc(120, 150, 48, '#FFF', { opacity: 0.12 }),
    line('M50 40h140M50 44h140', '#000', 1.2, { opacity: 0.22 }),
    words(brand, 64, 13, GOLD),
    path('M40 76l160-5v34l-160 5z', PAPER),
    words(title, 101, 28, colour, 114),
    emblem(crop, 151, 33),
    words(pack, 208, 16, '#FFF'),
    hazardMark(hazard, 165, 198),
  ]);

const packet = ({ colour, title, crop, brand, pack }) => [
  ...solid('M56 26h128q-4 97 0 194H56q4-97 0-194z', colour, [
    field(178, PAPER),
    ribs(60, 26, 25, 9),
    ribs(60, 211, 25, 9),
    words(brand, 54, 13, GOLD),
    words(title, 81, 27, '#FFF', 106),
    emblem(crop, 135, 44),
    words(`SEEDS · ${pack}`, 203, 14, colour),
  ]),
  line('M192 217l3-2M203 221l4 1M186 225l4 1M44 222l3-1', '#C99A4B', 5),
];

const bottle = ({ colour, title, crop, brand, pack, hazard }) => [
  ...solid('M102 44h36v10c0 12 32 14 32 38v116q0 13-14 13H84q-14 0-14-13V92c0-24 32-26 32-38z', '#F8FAFC', [
    box(60, 90, 120, 118, colour),
    box(60, 88, 120, 3, GOLD),
    words(brand, 83, 11, colour),
    words(title, 118, 26, '#FFF', 84),
    emblem(crop, 153, 26),
    words(pack, 200, 13, '#FFF'),
    hazardMark(hazard, 156, 187),
  ]),
  box(96, 20, 48, 27, colour, 5),
  ribs(102, 25, 8, 17),
];

const can = ({ colour, title, crop, brand, pack, hazard }) => [
  line('M122 58q2-20 22-18 26 2 26 40', '#CBD5E1', 13),
  line('M122 58q2-20 22-18 26 2 26 40', '#F1F5F9', 9),
  ...solid('M74 44h30v10h20l44 18q12 5 12 20v116q0 13-14 13H74q-14 0-14-13V76q0-14 14-22z', '#F8FAFC', [
    box(68, 86, 104, 124, colour, 9),
    words(brand, 101, 11, GOLD),
    words(title, 125, 25, '#FFF', 90),
    emblem(crop, 158, 25),
    words(pack, 202, 13, '#FFF'),
    hazardMark(hazard, 157, 194),
  ]),
  box(69, 25, 40, 23, colour, 4),
  ribs(74, 29, 7, 15),
];

const jar = ({ colour, title, crop, brand, pack, hazard }) => [
  ...solid('M74 62h92q14 6 14 22v124q0 13-14 13H74q-14 0-14-13V84q0-16 14-22z', '#F8FAFC', [
    words(brand, 88, 12, INK),
    words(title, 118, 30, colour, 104),
    field(154, colour),
    emblem(crop, 158, 29),
    words(pack, 209, 14, '#FFF'),
    hazardMark(hazard, 163, 198),
  ]),
  box(66, 38, 108, 28, colour, 6),
  ribs(72, 43, 20, 18),
];

export const PACK_SHAPES = { sack, pouch, packet, bottle, can, jar };
