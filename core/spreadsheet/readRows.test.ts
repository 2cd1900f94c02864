import fc from 'fast-check';
import Papa from 'papaparse';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { MAX_BYTE_COUNT, MAX_ROW_COUNT, parseRows, readRows } from './readRows';
import { createTable } from './table';

function readBytes(bytes: Uint8Array) {
  const { files } = createFakeServices();
  files.writeBytes('cache/picked/list', bytes);
  return readRows(files, 'cache/picked/list');
}

function readText(text: string) {
  return readBytes(new TextEncoder().encode(text));
}

function createRefusal(text: string) {
  return { userMessage: expect.stringContaining(text) };
}

test.each([
  ['semicolons', 'Title;Price\nÉmail;12,50'],
  ['tabs', 'Title\tPrice\nÉmail\t12,50'],
  ['pipes', 'Title|Price\nÉmail|12,50'],
  ['a byte order mark', '\uFEFF"Title",Price\nÉmail,"12,50"'],
  ['mixed line endings', 'Title;Price\r\nÉmail;12,50\r'],
  ['a sep line', 'sep=^\nTitle^Price\nÉmail^12,50'],
  ['a quoted sep line', '"sep=,"\nTitle,Price\nÉmail,"12,50"'],
  ['title rows', 'My list, 2026;\nExported;2026-01-01\n\nTitle;Price\nÉmail;12,50'],
  ['empty rows', '\n;\nTitle;Price\n ; \nÉmail;12,50\n;\n\n'],
  ['padded cells', ' Title ; Price \n Émail ; 12,50 '],
  ['a repeated header', 'Title;Price\nÉmail;12,50\nTitle;Price'],
])('reads the same table from a file with %s', async (_, text) => {
  const { columns, rows } = createTable(await readText(text));

  expect([columns.map(({ header }) => header), ...rows.map(({ cells }) => cells)]).toEqual([
    ['Title', 'Price'],
    ['Émail', '12,50'],
  ]);
});

test('numbers rows as a spreadsheet does, counting empty rows and not line breaks in cells', () => {
  const rows = parseRows('Title,Notes\nVase,"one\ntwo"\n\nBowl,');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2, 4]);
});

test('keeps the first row as data in a file without a header', () => {
  expect(createTable(parseRows('Blue vase,1200\nRed vase,900')).rows).toHaveLength(2);
});

test('does not take a data row for the header when the header is unknown', () => {
  const { firstRow } = createTable(parseRows('Nazwa,Rodzaj,Cena\nAce,Card,12'));

  expect(firstRow.rowNumber).toBe(1);
});

test('unwraps a serial that is written as a text formula', () => {
  expect(parseRows('Title,Serial\nVase,="007"')[1]?.cells).toEqual(['Vase', '007']);
});

test.each([
  ['Windows-1252', Buffer.from('Title\nÉmail', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFTitle\nVase', 'utf16le')],
  ['a workbook', Buffer.from('PK\u0003\u0004\u0014\u0000')],
  ['an XML workbook', Buffer.from('<?xml version="1.0"?>\n<Workbook/>')],
])('says to save %s as CSV UTF-8', async (_, bytes) => {
  await expect(readBytes(new Uint8Array(bytes))).rejects.toMatchObject(createRefusal('CSV UTF-8'));
});

test.each(['', 'Title,Price\n'])('refuses %j, which has no items', async (text) => {
  await expect(readText(text)).rejects.toMatchObject(createRefusal('no items'));
});

test('names the row of an unclosed quotation mark', async () => {
  await expect(readText('Title,Price\nVase,1\n"Bowl,2\nCup,3')).rejects.toMatchObject(
    createRefusal('Row 3'),
  );
});

test('accepts exactly the maximum number of rows', () => {
  expect(parseRows(`Title${'\nVase'.repeat(MAX_ROW_COUNT)}`)).toHaveLength(MAX_ROW_COUNT + 1);
});

test.each([
  ['one row', `Title${'\nVase'.repeat(MAX_ROW_COUNT + 1)}`],
  ['rows between repeated headers', 'Title\nVase\n'.repeat(MAX_ROW_COUNT + 1)],
])('refuses %s over the row limit', async (_, text) => {
  await expect(readText(text)).rejects.toMatchObject(createRefusal('20,000 rows'));
});

test('refuses a file over the size limit', async () => {
  await expect(readBytes(new Uint8Array(MAX_BYTE_COUNT + 1))).rejects.toMatchObject(
    createRefusal('20 MB'),
  );
});

test('reads any cells back, whatever the delimiter', () => {
  const cellArbitrary = fc
    .string({ unit: fc.constantFrom(...'ab1é,;|"\t\n '), maxLength: 8 })
    .map((text) => `x${text}x`);
  const dataArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 1 });
  fc.assert(
    fc.property(dataArbitrary, fc.constantFrom(',', ';', '\t', '|'), (data, delimiter) => {
      const text = Papa.unparse({ fields: ['Title', 'Notes'], data }, { delimiter });

      expect(createTable(parseRows(text)).rows.map(({ cells }) => cells)).toEqual(data);
    }),
  );
});
