import { brown, green } from './palette.js';
import { edged, fill, leaf, line, ray } from './shapes.js';

export const veinedLeaf = (x, y, length, width, angle) => [
  fill(green.base, leaf(x, y, length, width, angle)),
  line(green.dark, 1.2, ray(x, y, length * 0.7, angle)),
];

export const BOWL = [
  fill(brown.light, 'M6 42H58C57 53 48 60 39 60H25C16 60 7 53 6 42Z'),
  fill(brown.base, 'M49 42H58C57 53 48 60 39 60H30C41 58 48 51 49 42Z'),
  line(brown.base, 4, 'M6 42H58'),
];

/** Where the seeds lie in a heap that fills the bowl. */
export const HEAP = '32,19 24,25 40,25 32,27 17,32 47,32 27,33 37,33 12,39 22,39 32,39 42,39 52,39';

export const beanPod = (color, edge) => [
  edged(color, edge, 'M0 0C6 4 6 18 5 28S2 44-3 50C-3 40-4 34-4 26S-5 5 0 0Z'),
  line(edge, 1.1, 'M-2 12q2.5 2 5 0M-2 20q2.5 2 5 0M-2 28q2.5 2 5 0M-1.5 36q2 2 4 0'),
];
