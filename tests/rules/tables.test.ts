import * as fc from 'fast-check';
import { unparse } from 'papaparse';

import { readRows } from '@/services/tables/readRows';
import { tableText } from '@/services/tables/tableText';

const cellsOf = async (text) => (await readRows(text)).map(({ cells }) => cells);
const TABLE = [
  ['Ticker', 'Name', 'Price'],
  ['ACME', 'Acme, Inc.', '1,5'],
  ['KIWI', 'Kiwi', '2,25'],
];

test.each([
  'Ticker;Name;Price\nACME;Acme, Inc.;1,5\nKIWI;Kiwi;2,25',
  '\uFEFFTicker\tName\tPrice\r\nACME\tAcme, Inc.\t1,5\r\n\t\t\r\nKIWI\tKiwi\t2,25\r\n',
  'Ticker, Name, Price\rACME, "Acme, Inc.", "1,5"\n="KIWI", Kiwi, "2,25"',
  'sep=|\nTicker|Name|Price\nACME|Acme, Inc.|1,5\nKIWI|Kiwi|2,25',
])('%j is the same table', async (text) => expect(await cellsOf(text)).toEqual(TABLE));

test('title rows with commas do not choose the separator, and rows keep their numbers', async () => {
  const rows = await readRows(`My list, March, 2027\n\n${unparse(TABLE, { delimiter: ';' })}`);
  expect(rows.slice(1)).toEqual(TABLE.map((cells, index) => ({ number: index + 3, cells })));
});

test('a quote left open costs only its own row', async () => {
  const rows = await readRows('Ticker,Name\nACME,"Acme\nKIWI,"Kiwi, Ltd"\nBOLT,Bolt');
  expect(rows.map(({ cells, isBroken }) => (isBroken ? 'broken' : cells.join('/')))).toEqual([
    'Ticker/Name',
    'broken',
    'KIWI/Kiwi, Ltd',
    'BOLT/Bolt',
  ]);
});

test('a long table comes whole, with the line breaks in its cells', async () => {
  const table = Array.from({ length: 9000 }, (_, row) => [`T${row}`, `A "good"\nname, ${row}`, '1']);
  expect(await cellsOf(unparse(table, { quotes: true }))).toEqual(table);
});

test('past a limit it is refused', async () => {
  await expect(readRows('A,1\n'.repeat(21_000))).rejects.toThrow('limit of 20,000 rows');
  await expect(readRows('A'.repeat(11e6))).rejects.toThrow('limit of 10 MB');
});

test.each([
  [[0x50, 0x4b, 3, 4, 20, 0], /spreadsheet’s own format.*CSV/],
  [[0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1], /spreadsheet’s own format.*CSV/],
  [Buffer.from('%PDF-1.7'), /PDF/],
  [Buffer.from('<html><table>'), /web page/],
  [Buffer.from('Ticker', 'utf16le'), /not plain text/],
])('a file of another format is named (%#)', (bytes, message) =>
  expect(() => tableText(Uint8Array.from(bytes))).toThrow(message),
);

test('property: a table comes back as it was written, whatever the separator', async () => {
  const cell = fc.stringMatching(/^[A-Z0-9]([a-z,;."\n]{0,5}[a-z])?$/);
  const rows = fc.array(fc.tuple(cell, cell, cell, cell), { minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(',', ';', '\t', '|'), async (body, delimiter) => {
      const table = [['Ticker', 'Name', 'Sector', 'Price'], ...body];
      expect(await cellsOf(unparse(table, { delimiter }))).toEqual(table);
    }),
  );
});
