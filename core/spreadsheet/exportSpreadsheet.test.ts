import fc from 'fast-check';
import Papa from 'papaparse';

import { CATEGORIES, CONDITION_GRADES, VALUE_SOURCES } from '../../constants/enums';
import { MAX_AMOUNT_CENTS } from '../../constants/limits';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildValueEntry,
  DEFAULT_COLLECTION_ID,
} from '../../dev/data/builders';
import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/fakeSystem';
import { createTestCore, type TestOptions } from '../../dev/testing/createTestCore';
import { previewCsv } from '../../dev/testing/importSpreadsheet';
import type { Item } from '../records/types';
import { exportSpreadsheet } from './exportSpreadsheet';

async function exportDataset({ dataset, locale }: TestOptions, collectionId: string | null = null) {
  const { core, services } = await createTestCore({
    dataset: { collections: [buildCollection()], ...dataset },
    locale,
  });
  const { path } = await exportSpreadsheet(core, collectionId);
  return {
    core,
    path,
    bytes: services.files.getBytes(path),
    csv: await services.files.readText(path),
  };
}

async function exportItem(fields: Partial<Item>, locale = US_LOCALE) {
  const { csv } = await exportDataset({ dataset: { items: [buildItem(fields)] }, locale });
  const delimiter = locale === US_LOCALE ? ',' : ';';
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter }).data[0];
}

test('starts with a byte order mark', async () => {
  const { bytes } = await exportDataset({ dataset: { items: [buildItem()] } });

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('ends each row with CRLF', async () => {
  const { csv } = await exportDataset({ dataset: { items: [buildItem()] } });

  expect(csv).toMatch(/^[^\n]+\r\n[^\n]+\r\n$/);
});

test('names the file safely below cache/spreadsheets', async () => {
  const dataset = { collections: [buildCollection({ name: '../Émail' })], items: [buildItem()] };

  const { path } = await exportDataset({ dataset }, DEFAULT_COLLECTION_ID);

  expect(path).toMatch(/^cache\/spreadsheets\/vitrine-email-[\d-]+\.csv$/);
});

test('leaves out the items of other collections', async () => {
  const dataset = {
    collections: [buildCollection(), buildCollection({ id: 'coins', name: 'Coins' })],
    items: [buildItem(), buildItem({ collectionId: 'coins', title: 'Aureus' })],
  };

  const { csv } = await exportDataset({ dataset }, DEFAULT_COLLECTION_ID);

  expect(csv).not.toContain('Aureus');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('writes %s as text, also in a header', async (text) => {
  const customFields = [{ label: text, value: text, showInReports: false }];

  expect(await exportItem({ title: text, customFields })).toMatchObject({
    Title: `'${text}`,
    [`'${text}`]: `'${text}`,
  });
});

test.each(['00712', '12345678901234567890', '12E4', '3-4', 'MAR1'])(
  'protects the serial %s from conversion',
  async (serialNumber) => {
    expect(await exportItem({ serialNumber })).toMatchObject({
      'Serial number': `${serialNumber}\t`,
    });
  },
);

test('writes semicolons and decimal commas where Excel expects them', async () => {
  const fields = { acquisitionPriceCents: 125_075, acquisitionCurrency: 'EUR' };

  expect(await exportItem(fields, GERMAN_LOCALE)).toMatchObject({ 'Purchase price': '1250,75' });
});

const AWKWARD_TEXTS = ['Title', 'Sold', 'Total', 'Notes', 'Materials', '007', '2020', 'n/a'].concat(
  ['="1"', "'=1", 'a [in reports]', 'sep=;'],
);
const lineArbitrary = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc
    .string({ unit: fc.constantFrom(...'aZ09é漢😀 ,;|"\'=+-@$'), maxLength: 12 })
    .map((text) => text.trim() || 'x'),
);
const notesArbitrary = fc
  .array(lineArbitrary, { minLength: 1, maxLength: 3 })
  .map((lines) => lines.join('\n'));
const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const currencyArbitrary = fc.constantFrom('USD', 'EUR', 'JPY', 'DEM');
const dateArbitrary = fc.constantFrom('1066', '1899-12', '1899-12-31', '1970-01-01', '2019-03-04');

const rowArbitrary = fc.record({
  fields: fc.record({
    title: lineArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    maker: fc.option(lineArbitrary),
    model: fc.option(lineArbitrary),
    serialNumber: fc.option(lineArbitrary),
    description: fc.option(notesArbitrary),
    conditionGrade: fc.option(fc.constantFrom(...CONDITION_GRADES)),
    conditionNotes: fc.option(notesArbitrary),
    acquiredOn: fc.option(dateArbitrary),
    acquiredFrom: fc.option(lineArbitrary),
    acquisitionPriceCents: fc.option(amountArbitrary),
    acquisitionCurrency: currencyArbitrary,
    status: fc.constantFrom('owned' as const, 'sold' as const, 'lost' as const),
    customFields: fc.array(
      fc.record({ label: lineArbitrary, value: notesArbitrary, showInReports: fc.boolean() }),
      { maxLength: 4 },
    ),
  }),
  value: fc.option(
    fc.record({
      amountCents: amountArbitrary,
      currency: currencyArbitrary,
      date: dateArbitrary,
      source: fc.constantFrom(...VALUE_SOURCES),
      note: fc.option(notesArbitrary),
    }),
  ),
  sale: fc.record({
    amountCents: amountArbitrary,
    currency: currencyArbitrary,
    counterparty: fc.option(lineArbitrary),
  }),
});

test('imports its own export to the same fields without a question', async () => {
  const localeArbitrary = fc.constantFrom(US_LOCALE, GERMAN_LOCALE);
  await fc.assert(
    fc.asyncProperty(rowArbitrary, localeArbitrary, async ({ fields, value, sale }, locale) => {
      const item = buildItem(fields);
      const { status } = fields;
      const statusEvents =
        status === 'owned'
          ? []
          : [{ type: status, date: '2024-05', ...(status === 'sold' && sale) }];
      const dataset = {
        items: [item],
        events: statusEvents.map((event) => buildEvent({ ...event, itemId: item.id })),
        values: value ? [buildValueEntry({ ...value, itemId: item.id })] : [],
      };
      const { core, csv } = await exportDataset({ dataset, locale });

      const preview = await previewCsv(core, csv, {
        destination: { kind: 'fromColumn', name: 'x' },
      });

      const acquiredEvents = fields.acquiredOn ? [{ type: 'acquired' }] : [];
      expect(preview).toMatchObject({
        questions: [],
        badRows: [],
        entries: [
          {
            item: { ...fields, collectionId: DEFAULT_COLLECTION_ID },
            value,
            events: [...acquiredEvents, ...statusEvents],
          },
        ],
      });
    }),
  );
});

test('gives each item its own custom fields back when their labels differ', async () => {
  const location = { label: 'Location', value: 'Safe', showInReports: false };
  const strap = { label: 'Strap', value: 'Leather', showInReports: true };
  const items = [
    buildItem({ title: 'A', customFields: [location] }),
    buildItem({ title: 'B', customFields: [strap] }),
  ];
  const { core, csv } = await exportDataset({ dataset: { items } });

  const { entries } = await previewCsv(core, csv, {
    destination: { kind: 'fromColumn', name: 'x' },
  });

  expect(entries.map(({ item }) => item.customFields)).toEqual([[location], [strap]]);
});
