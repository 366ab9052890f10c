const SPROUT = [
  { d: 'M32 56V30', fill: 'none', stroke: '#2F7D32', strokeWidth: 4 },
  { d: 'M32 36C16 38 8 28 8 16c14-1 24 6 24 20Zm0-4c0-14 10-23 25-22 0 14-9 24-25 22Z', fill: '#58A83C' },
];

export const shapesOf = () => SPROUT;
