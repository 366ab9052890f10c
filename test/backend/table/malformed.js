/** What a faulty client could put in any field. Each can be written as JSON. */
export const ODD_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  '..',
  'a/b',
  '__a:b__',
  'constructor',
  '2025-02-31',
  'half an emoji \ud83c',
  'அ'.repeat(400),
  'x'.repeat(20_000),
  [],
  [null],
  [[1]],
  {},
  { constructor: 1, toString: 1 },
];

/** The path of each part of `value`, the whole included, as a list of keys. */
export function pathsIn(value) {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, part]) => pathsIn(part).map((path) => [key, ...path]))];
}

export function withPart(value, [key, ...rest], part) {
  if (key === undefined) return part;
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: withPart(value[key], rest, part) });
}
