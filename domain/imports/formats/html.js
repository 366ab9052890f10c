// Agmarknet's ".xls" is a line of text followed by an HTML table.
import { Parser } from 'htmlparser2';

export const isHtmlTable = (text) => /<table[\s>]/i.test(text);

/** The rows of every table, each with the line of the file on which it starts. */
export function htmlRows(text) {
  const rows = [];
  let line = 1;
  let counted = 0;
  let cell = null;
  const isCell = (tag) => tag === 'td' || tag === 'th';
  const parser = new Parser({
    onopentag(tag) {
      if (tag === 'tr') {
        for (; counted < parser.startIndex; counted += 1) if (text[counted] === '\n') line += 1;
        rows.push({ line, cells: [] });
      }
      if (isCell(tag)) cell = [];
      if (tag === 'br') cell?.push(' ');
    },
    ontext: (words) => cell?.push(words),
    onclosetag(tag) {
      if (!isCell(tag) || !cell) return;
      rows.at(-1)?.cells.push(cell.join('').replace(/\s+/g, ' '));
      cell = null;
    },
  });
  parser.end(text);
  return rows;
}
