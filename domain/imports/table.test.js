import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { templateFor, toCsv } from './csv.js';
import { MAX_IMPORT_BYTES, MAX_ROWS } from './limits.js';
import { FileError } from './problems.js';
import { readTable } from './table.js';

const COLUMNS = {
  name: { names: ['Name'], required: true },
  hindi: { names: ['Name (Hindi)'] },
  price: { names: ['Modal price'], required: true },
};
const encode = (text) => new TextEncoder().encode(text);
const read = (file, choices) => readTable(typeof file === 'string' ? encode(file) : file, COLUMNS, choices);
const valuesOf = (file, choices) => read(file, choices).rows.map(({ values }) => values);

function refusal(file, choices) {
  try {
    return read(file, choices) && null;
  } catch (error) {
    if (error instanceof FileError) return error.problem;
    throw error;
  }
}

function workbook(sheets, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(book, { type: 'array', bookType }));
}

describe('a table', () => {
  const SHEET = [
    ['Name', 'Modal price'],
    ['Onion, red', 1200.5],
  ];

  it.each([
    ['commas', 'Name,Modal price\n"Onion, red",1200.5\n'],
    [
      'semicolons under a title',
      'Prices, Nashik, today\r\n\r\nNAME;modal_price\r\nOnion, red;1200.5\r\n;\r\n',
    ],
    ['tabs and a byte-order mark', '\ufeffModal_x0020_Price\tName\n1200.5\tOnion, red'],
    ['spaces after separators', 'Modal Price (Rs./Quintal), Name\n1200.5, "Onion, red"'],
    ['a repeated header', 'Name|Modal price\nName|Modal price\nOnion, red|1200.5'],
    ['HTML', 'Title<table><tr><th>Name<th>Modal price<tr><td>\n <b>Onion,&#32;red</b><td>1200.5</table>'],
    ['JSON', '{ "total": 9, "records": [{ "name": "Onion, red", "modal_price": 1200.5 }] }'],
    ['xlsx behind a sheet of notes', workbook({ Notes: [['Read me']], Data: [['Title'], [], ...SHEET] })],
    ['old Excel', workbook({ Data: SHEET }, 'xls')],
  ])('reads the same from %s', (_, file) => {
    expect(valuesOf(file)).toEqual([{ name: 'Onion, red', hindi: '', price: '1200.5' }]);
  });

  it('gives back any cells that were saved, with any separator', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'aक,;|\t"\n 1') }).map((text) => `x${text}x`);
    const rows = fc.array(fc.record({ name: cell, hindi: cell, price: cell }), { minLength: 1 });
    const property = fc.property(rows, fc.constantFrom(...',;\t|'), (saved, delimiter) => {
      const cells = saved.map(({ name, hindi, price }) => [hindi, name, price]);
      const text = Papa.unparse([['Name (Hindi)', 'Name', 'Modal price'], ...cells], { delimiter });
      expect(valuesOf(text)).toEqual(saved);
    });
    fc.assert(property, { seed: 23 });
  });

  it('counts lines as an editor does', () => {
    const { rows, problems } = read('Title\n\nName,Modal price\n"Two\nlines",1\nOnion,1,200\nGram,3');
    expect(rows.map(({ line }) => line)).toEqual([4, 7]);
    expect(problems).toMatchObject([{ line: 6, code: 'extra-cells' }]);
  });

  it('says what is missing, and takes a pointed column or a supplied value for it', () => {
    const file = 'Bhav,Remarks\n900,none';
    expect(refusal(file)).toMatchObject({ missing: ['name', 'price'], unrecognised: ['Bhav', 'Remarks'] });
    expect(valuesOf(file, { pointed: { price: 'bhav' }, supplied: { name: 'Gram' } })).toMatchObject([
      { name: 'Gram', price: '900' },
    ]);
  });

  it('says so when a second sheet holds a table too', () => {
    const { problems } = read(workbook({ May: SHEET, June: SHEET }));
    expect(problems).toMatchObject([{ code: 'other-sheet', message: expect.stringContaining('June') }]);
  });

  it.each([
    ['empty', ' \n'],
    ['no-rows', templateFor(COLUMNS)],
    ['repeated-column', 'Name,Modal price,Modal price\nGram,1,2'],
    ['open-quote', 'Name,Modal price\n"Gram,1\nOnion,2'],
    ['damaged', '{ "records": ['],
    ['damaged', workbook({ Data: SHEET }).slice(0, 300)],
    ['not-text', new Uint8Array([0xff, 0xfe, 0x4e, 0x00])],
    ['too-large', new Uint8Array(MAX_IMPORT_BYTES + 1)],
    ['too-many-rows', `Name,Modal price${'\na,1'.repeat(MAX_ROWS + 1)}`],
  ])('is refused as %s', (code, file) => {
    expect(refusal(file).code).toBe(code);
  });
});

it('writes CSV in which text never runs as a formula', () => {
  expect(toCsv([['=1+1', '=1\n+1', 'प्याज़', -4]])).toBe(`\ufeff"'=1+1","'=1\n+1",प्याज़,-4\r\n`);
});
