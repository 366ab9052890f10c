export const countCodePoints = (text) => [...text].length;

// Hermes has no Intl.Segmenter. A cluster is a flag, or a character with its marks and
// whatever a virama or a joiner ties to it.
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:(?:\u094d|\u0a4d|\u0acd|\u0c4d|\u0ccd)\u200d?\p{L}|\u200d[^]|\p{M}|\u200c|[\u{1f3fb}-\u{1f3ff}])*/gu;

/** The longest start of `text` within `maxLength` UTF-16 units that splits no syllable or emoji. */
export function cutText(text, maxLength) {
  if (text.length <= maxLength) return text;
  let end = 0;
  for (const [cluster] of text.matchAll(CLUSTER)) {
    if (end + cluster.length > maxLength) break;
    end += cluster.length;
  }
  return text.slice(0, end);
}

export const firstSyllable = (text) => text.trim().match(CLUSTER)?.[0] ?? '';
