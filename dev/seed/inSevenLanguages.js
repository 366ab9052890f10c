const ORDER = ['en', 'hi', 'gu', 'pa', 'ta', 'te', 'kn'];

/** A `{ en, hi, … }` map from texts in that order. */
export const inSevenLanguages = (...texts) =>
  Object.fromEntries(ORDER.map((code, index) => [code, texts[index]]));
