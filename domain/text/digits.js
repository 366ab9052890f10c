// Every Indic block from Devanagari to Malayalam keeps its ten digits at offsets 0x66 to 0x6f.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

export const toAsciiDigits = (text) =>
  text.replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) & 0x7f) - 0x66));

/** A code, PIN code or phone number as typed or pasted, without its spacing and direction marks. */
export const compactDigits = (text) =>
  toAsciiDigits(text).replace(/[\s().\-\u200b-\u2015\u202a-\u202e]/g, '');

/** Keeps a number that is written in groups, such as an order's, on one line. */
export const keepNumbersWhole = (text) => text.replace(/(\d) (?=\d)/g, '$1\u00a0');
