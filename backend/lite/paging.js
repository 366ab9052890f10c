import { cutText } from '@haatbaat/domain/text/length.js';

/** One for each of the keys 1 to 8. */
export const MENU_SIZE = 8;
export const FEW = 5;

const LETTERS_A_PAGE = 800;

export const pageNumber = ({ p }) => (/^\d{1,3}$/.test(p) ? Number(p) : 0);

/** The items on page `p` of the address, and the number of the `next` page if there is one. */
export function pageOf(items, query, size = MENU_SIZE) {
  const next = pageNumber(query) + 1;
  return {
    shown: items.slice((next - 1) * size, next * size),
    next: items.length > next * size ? next : null,
  };
}

/** For a service that gives `{ items, next }` in longer runs than fit the keys. `next` is the query of the next page. */
export function pageOfRun(run, query) {
  const { shown, next } = pageOf(run.items, query, FEW);
  return { shown, next: next ? { after: query.after, p: next } : run.next && { after: run.next } };
}

/** A long text in pages that end between words, or at least between syllables. */
export function splitText(text) {
  if (text.length <= LETTERS_A_PAGE) return [text];
  const most = cutText(text, LETTERS_A_PAGE) || text.slice(0, LETTERS_A_PAGE);
  const end = most.search(/\s\S*$/) + 1 || most.length;
  return [text.slice(0, end), ...splitText(text.slice(end))];
}

export function pageOfText(parts, query) {
  const { shown, next } = pageOf(splitText(parts.filter(Boolean).join('\n\n')), query, 1);
  return { text: shown[0], next };
}
