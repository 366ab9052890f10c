// Widths in ems, estimated from Noto Sans, since a phone cannot measure text before it draws it.

// Tamil's letters are twice as wide as the other scripts'. Its signs i, ii, u, uu and the dot add little,
// and o, oo and au stand on both sides of their letter.
const WIDE_TAMIL = /[\u0b83-\u0bbe\u0bc6-\u0bcc]/g;
const TWO_SIDED = /[\u0bca-\u0bcc]/g;
const NOT_TAMIL = /[^\u0b80-\u0bff]/g;
const LONG_TAMIL_WORDS = /[\u0b80-\u0bff]{8,}[.,?!;:]?/g;

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

export const emsOf = (text) => count(text, WIDE_TAMIL) + count(text, TWO_SIDED) + count(text, NOT_TAMIL) / 2;

/** How far `text` can be enlarged before a word outgrows `ems`. Only Tamil's words are long enough to. */
export function scaleThatFits(text, ems) {
  const widest = Math.max(0, ...(text.match(LONG_TAMIL_WORDS) ?? []).map(emsOf));
  return Math.max(ems / widest, 1);
}
