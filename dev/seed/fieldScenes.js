// Pictures for the sample posts, drawn as SVG from the app's own crop shapes.
import { shapesOf } from '@haatbaat/frontend/src/constants/cropPictures/index.js';

const attributes = (shape) =>
  Object.entries(shape)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** The crop, `size` wide, standing on the point `x`, `y`. */
const crop = (x, y, size, tilt = 0) =>
  `<use href="#crop" transform="translate(${x} ${y}) rotate(${tilt}) scale(${size / 64}) translate(-32 -60)"/>`;

const cloud = (x, y) =>
  `<path fill="#fff" opacity=".9" d="M${x} ${y}a16 16 0 0 1 8-30a24 24 0 0 1 45-6a19 19 0 0 1 14 36z"/>`;

const tree = (x, y, radius) =>
  `<path stroke="#6D4C2F" stroke-width="6" d="M${x} ${y}v${-radius}"/>` +
  times(3, (part) => {
    const lift = part === 1 ? 1.9 : 1.4;
    return `<circle fill="#2E7D32" cx="${x + (part - 1) * radius * 0.6}" cy="${y - radius * lift}" r="${radius * 0.7}"/>`;
  });

const HUT =
  '<path fill="#FFF3DC" d="M440 150h64v38h-64z"/><path fill="#C2542D" d="M430 152l20-26h44l20 26z"/><path fill="#6D4C2F" d="M464 162h16v26h-16z"/>';

const SOIL =
  '<path fill="#9A6A3F" d="M0 196h600v204H0z"/>' +
  times(9, (row) => `<path fill="#6FB44A" d="M${row * 75 - 18} 196h36L${row * 170 - 335} 400h-90z"/>`);

const plantedRows = () =>
  times(4, (depth) => {
    const near = [0.1, 0.3, 0.58, 0.95][depth];
    return times(9, (row) => crop(300 + (row - 4) * (75 + 95 * near), 196 + 204 * near, 30 + 80 * near));
  });

const basket = () =>
  '<ellipse fill="#000" opacity=".15" cx="300" cy="378" rx="160" ry="14"/>' +
  times(3, (index) => crop(230 + index * 70, 262, 120, (index - 1) * 14)) +
  times(4, (index) => crop(205 + index * 63, 300, 112, (index - 1.5) * 18)) +
  '<path fill="#C98B45" d="M140 280h320q-14 96-70 98H210q-56-2-70-98z"/>' +
  times(
    3,
    (band) =>
      `<path stroke="#A06A2C" stroke-width="9" stroke-dasharray="22 12" d="M${156 + band * 14} ${308 + band * 22}h${290 - band * 28}"/>`,
  ) +
  '<rect fill="#8A5524" x="130" y="270" width="340" height="20" rx="10"/>';

const SCENES = {
  field: { sky: ['#8FD3F7', '#EAF8FF'], sun: [90, 62], draw: () => SOIL + plantedRows() },
  harvest: {
    sky: ['#FFB86B', '#FFF1C9'],
    sun: [360, 96],
    draw: () => `<path fill="#E6C277" d="M0 196h600v204H0z"/>${basket()}`,
  },
};

/** `scene` is `field` or `harvest`. */
export function drawScene(scene, cropId) {
  const { sky, sun, draw } = SCENES[scene];
  const shapes = shapesOf(cropId).map((shape) => `<path ${attributes(shape)}/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 600 400">
<defs><linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
<g id="crop" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</g></defs>
<path fill="url(#sky)" d="M0 0h600v200H0z"/><circle fill="#FFE066" cx="${sun[0]}" cy="${sun[1]}" r="34"/>${cloud(190, 76)}${cloud(480, 62)}
<path fill="#A9D3B0" d="M0 160Q110 96 230 150T470 128T600 140V200H0z"/><path fill="#7CC05A" d="M0 182Q200 158 380 180T600 172V200H0z"/>
${tree(56, 190, 28)}${tree(122, 186, 18)}${HUT}${tree(546, 190, 30)}${draw()}</svg>`;
}
