import { box, disc, GOLD, INK, line, PAPER, path, solid, tag, words } from './svg.js';

const sprayer = ({ colour, title, brand }) => [
  line('M78 70C30 70 30 190 72 196', INK, 8),
  line('M168 204c44 14 40-30 30-56', INK, 5),
  line('M198 150V48l12-16', '#94A3B8', 4),
  line('M198 156v-28M210 32l3-4', '#EA580C', 9),
  line('M220 22l7-5M222 29l9-1M215 18l3-8', '#60A5FA', 2),
  box(96, 36, 48, 18, GOLD, 5),
  ...solid('M88 52h64q24 0 24 28v128q0 12-12 12H76q-12 0-12-12V80q0-28 24-28z', colour, [
    box(60, 182, 120, 40, INK),
    box(82, 96, 76, 56, PAPER, 9),
    words(brand, 114, 11, INK),
    words(title, 141, 26, colour),
    line('M84 72h72M84 82h72M84 166h72', '#FFF', 3, { opacity: 0.25 }),
    disc(90, 201, 7, '#EF4444'),
    line('M124 196v10M133 196v10M142 196v10M151 196v10', '#4ADE80', 5),
  ]),
];

const trap = (turn, fill, ...print) =>
  tag(
    'g',
    { transform: `rotate(${turn} 120 210)` },
    box(68, 40, 104, 172, fill, 7),
    disc(120, 53, 5, PAPER),
    print,
  );

const traps = ({ colour, brand }) => [
  trap(-13, '#E0A800'),
  trap(12, '#EFBC0B'),
  trap(
    0,
    '#FDDB2F',
    line(`M78 68${'h84m-84 21'.repeat(6)}M78 68${'v105m21-105'.repeat(5)}`, '#A16207', 1, { opacity: 0.5 }),
    line('M90 80l3 2M132 98l2-3M108 122l3 1M150 140l-2 3M92 158l2-3M128 160l3 2M148 78l2 2', INK, 4),
    box(68, 182, 104, 22, colour),
    words(brand, 198, 13, '#FFF'),
  ),
];

const sheet = ({ colour, title, brand }) => [
  box(34, 180, 176, 36, '#EA580C', 18),
  box(30, 166, 178, 36, '#174A96', 18),
  ...solid('M50 66h140q8 0 10 10l12 96q1 14-14 14H42q-15 0-14-14l12-96q2-10 10-10z', colour, [
    line('M40 92h160', '#FFF', 1.5, { strokeDasharray: '5 4', opacity: 0.6 }),
    ...[60, 100, 140, 180].map((x) => disc(x, 79, 5, INK, { stroke: '#E2E8F0', strokeWidth: 3 })),
    path('M216 140l-48 48h48z', '#F97316'),
    box(76, 110, 88, 54, PAPER, 7),
    words(brand, 128, 11, INK),
    words(title, 153, 22, colour, 100),
  ]),
];

const coil = ({ colour, title, brand }) => [
  ...[86, 77, 68, 59, 50].flatMap((radius) => [
    disc(120, 128, radius, 'none', { stroke: '#111827', strokeWidth: 9.5 }),
    disc(119, 127, radius, 'none', { stroke: '#6B7280', strokeWidth: 1.5 }),
  ]),
  line('M120 214h88', '#111827', 9),
  line('M120 40v40M44 172l34-20M196 172l-34-20', colour, 10),
  path('M218 186q-16 22 0 22t0-22', '#38BDF8'),
  disc(120, 128, 43, PAPER),
  words(brand, 118, 11, INK),
  words(title, 145, 26, colour),
];

export const TOOL_SHAPES = { sprayer, traps, sheet, coil };
