// The parts that pack pictures are drawn from, on a 240-unit square.
import { HAZARD_COLORS } from '@haatbaat/frontend/src/constants/catalogue.js';
import { shapesOf } from '@haatbaat/frontend/src/constants/cropPictures/index.js';

export const PAPER = '#FFFDF6';
export const GOLD = '#FCD34D';
export const INK = '#1F2937';

const attributes = (values) =>
  Object.entries(values)
    .map(([name, value]) => ` ${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${value}"`)
    .join('');

export const tag = (name, values, ...children) =>
  `<${name}${attributes(values)}>${children.flat().join('')}</${name}>`;

export const path = (d, fill, more) => tag('path', { d, fill, ...more });
export const line = (d, stroke, strokeWidth, more) => path(d, 'none', { stroke, strokeWidth, ...more });
export const box = (x, y, width, height, fill, rx = 0) => tag('rect', { x, y, width, height, rx, fill });
export const disc = (cx, cy, r, fill, more) => tag('circle', { cx, cy, r, fill, ...more });

/** Bold centred text, made smaller if it would be wider than `width`. */
export function words(text, y, size, fill, width = 200) {
  const fontSize = Math.min(size, Math.round(width / (text.length * 0.68)));
  return tag('text', { x: 120, y, fontSize, fill, fontWeight: 900, textAnchor: 'middle' }, text);
}

export function emblem(crop, y, radius) {
  const size = radius * 1.6;
  const transform = `translate(${120 - size / 2} ${y - size / 2}) scale(${size / 64})`;
  const picture = shapesOf(crop).map((shape) => tag('path', shape));
  return disc(120, y, radius, '#F4FAE8', { stroke: GOLD, strokeWidth: 3 }) + tag('g', { transform }, picture);
}

export const hazardMark = (hazard, x, y) =>
  hazard
    ? path(`M${x - 10} ${y}l10-10 10 10-10 10z`, '#FFF', { stroke: '#FFF', strokeWidth: 2 }) +
      path(`M${x - 10} ${y}h20l-10 10z`, HAZARD_COLORS[hazard])
    : '';

/** Prints `artwork` on a solid with this outline, and lights it from the left. */
export const solid = (outline, ground, artwork) => [
  tag('clipPath', { id: 'outline' }, path(outline, '#000')),
  path(outline, ground),
  tag('g', { clipPath: 'url(#outline)' }, artwork),
  path(outline, 'url(#light)', { stroke: '#000', strokeOpacity: 0.16 }),
];

const LIGHT = [
  [0, '#000', 0.16],
  [0.1, '#000', 0],
  [0.16, '#FFF', 0.26],
  [0.3, '#FFF', 0],
  [0.75, '#000', 0],
  [1, '#000', 0.24],
];

export function picture(parts) {
  const stops = LIGHT.map(([offset, stopColor, stopOpacity]) =>
    tag('stop', { offset, stopColor, stopOpacity }),
  );
  const shade = [0.3, 0].map((stopOpacity, offset) => tag('stop', { offset, stopOpacity }));
  const drawing = tag(
    'g',
    { fontFamily: 'Roboto, Arial, sans-serif', strokeLinecap: 'round', strokeLinejoin: 'round' },
    tag('linearGradient', { id: 'light' }, stops),
    tag('radialGradient', { id: 'shade' }, shade),
    tag('ellipse', { cx: 122, cy: 220, rx: 98, ry: 13, fill: 'url(#shade)' }),
    parts.flat(),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 240 240">${drawing}</svg>`;
}
