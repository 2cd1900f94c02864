import { buildCollection, buildItem } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { type CsvImportOptions, previewCsv } from '../../dev/testing/importSpreadsheet';

async function previewText(csv: string, options?: CsvImportOptions) {
  const dataset = { collections: [buildCollection()], items: [buildItem({ title: 'Stored' })] };
  const { core, services } = await createTestCore({ dataset });
  services.clock.getNow = () => new Date(2027, 0, 11, 12);
  return previewCsv(core, csv, options);
}

async function previewFirstRow(csv: string, options?: CsvImportOptions) {
  const { entries, badRows } = await previewText(csv, options);
  if (!entries[0]) throw new Error(`entries is empty, and badRows is ${JSON.stringify(badRows)}`);
  return entries[0];
}

async function getQuestionKinds(csv: string) {
  return (await previewText(csv)).questions.map(({ kind }) => kind);
}

describe('text', () => {
  test('keeps an unmapped column as a custom field that reports hide', async () => {
    const { item } = await previewFirstRow('Title,Profit\nVase,-120');

    expect(item.customFields).toEqual([{ label: 'Profit', value: '-120', showInReports: false }]);
  });

  test('keeps the leading zeros of a serial', async () => {
    expect((await previewFirstRow('Title,Serial\nVase,00712')).item.serialNumber).toBe('00712');
  });

  test('composes a missing title from the maker and model', async () => {
    expect((await previewFirstRow('Brand,Model\nOmega,Railmaster')).item.title).toBe(
      'Omega Railmaster',
    );
  });

  test('shortens an overlong title and keeps it whole in the description', async () => {
    const title = 'é'.repeat(121);

    expect((await previewFirstRow(`Title,Notes\n${title},Chipped`)).item).toMatchObject({
      title: `${'é'.repeat(119)}…`,
      description: `${title}\n\nChipped`,
    });
  });

  test('keeps an overlong maker as a custom field', async () => {
    const value = 'm'.repeat(201);

    expect((await previewFirstRow(`Title,Maker\nVase,${value}`)).item).toMatchObject({
      maker: null,
      customFields: [{ label: 'Maker', value }],
    });
  });

  test.each([
    ['very_good', 'very_good', null],
    ['Near Mint', null, 'Near Mint'],
  ])('reads the condition %s', async (text, conditionGrade, conditionNotes) => {
    const { item } = await previewFirstRow(`Title,Condition\nVase,${text}`);

    expect(item).toMatchObject({ conditionGrade, conditionNotes });
  });

  test('keeps the word from which it inferred a category', async () => {
    expect((await previewFirstRow('Title,Type\nHarbor,Paintings')).item).toMatchObject({
      category: 'art',
      customFields: [{ label: 'Type', value: 'Paintings' }],
    });
  });
});

describe('dates', () => {
  test.each([
    ['25/3/19', '2019-03-25'],
    ['4-Mar-66', '1966-03-04'],
    ['Mar-19', '2019-03'],
    ['43528', '2019-03-04'],
    ['c. 1966', '1966'],
    ['2019-03-04 10:15:00', '2019-03-04'],
  ])('reads %s as %s', async (text, date) => {
    expect((await previewFirstRow(`Title,Bought\nVase,${text}`)).item.acquiredOn).toBe(date);
  });

  test.each(['c. 1966', '1960s', 'unknown', '0000-00-00'])('keeps the text %s', async (value) => {
    const { item } = await previewFirstRow(`Title,Bought\nVase,${value}`);

    expect(item.customFields).toMatchObject([{ label: 'Bought', value }]);
  });

  test('settles the order of a column from its unambiguous cell', async () => {
    const { item } = await previewFirstRow('Title,Bought\nVase,03/04/2019\nBowl,25/04/2019');

    expect(item.acquiredOn).toBe('2019-04-03');
  });

  test.each([
    ['no cell proves it', 'Vase,03/04/2019'],
    ['cells contradict each other', 'Vase,03/04/2019\nBowl,25/04/2019\nCup,04/25/2019'],
  ])('asks for the order if %s', async (_, rows) => {
    expect(await getQuestionKinds(`Title,Bought\n${rows}`)).toContain('dayMonthOrder');
  });

  test('creates the acquired event', async () => {
    const { item, events } = await previewFirstRow('Title,Bought,Seller\nVase,2019,Dealer');

    expect(events).toMatchObject([
      { id: item.acquiredEventId, type: 'acquired', date: '2019', counterparty: 'Dealer' },
    ]);
  });
});

describe('amounts', () => {
  test.each([
    ['19.989999999999998', 1999],
    ['3.995E+01', 3995],
    ['1.250,75 €', 125_075],
  ])('reads %s', async (text, expectedCents) => {
    const { item } = await previewFirstRow(`Title;Price\nVase;${text}`);

    expect(item.acquisitionPriceCents).toBe(expectedCents);
  });

  test('settles the decimal separator of a column from its unambiguous cell', async () => {
    const { item } = await previewFirstRow('Title;Price\nVase;25.000\nBowl;12,50');

    expect(item.acquisitionPriceCents).toBe(2_500_000);
  });

  test('asks for the decimal separator if no cell proves it', async () => {
    expect(await getQuestionKinds('Title;Price\nVase;25.000')).toContain('decimalSeparator');
  });

  test.each([
    ['cell', 'Title,Price\nVase,£5'],
    ['column', 'Title,Price,Currency\nVase,5,gbp'],
    ['header', 'Title,Price (£)\nVase,5'],
  ])('takes the currency from the %s', async (_, csv) => {
    expect((await previewFirstRow(csv)).item.acquisitionCurrency).toBe('GBP');
  });

  test('asks separately for each ambiguous currency symbol', async () => {
    const { questions } = await previewText('Title,Value\nVase,$5\nBowl,¥500\nCup,$7');

    expect(questions.filter(({ kind }) => kind === 'currency')).toMatchObject([
      { mark: '$' },
      { mark: '¥' },
    ]);
  });

  test.each([
    [true, 1500],
    [false, 500],
  ])('applies isPerPiece %s to the quantity', async (isPerPiece, amountCents) => {
    const { value } = await previewFirstRow('Title,Qty,Value\nVase,3,5', {
      answers: { isPerPiece },
    });

    expect(value).toMatchObject({ amountCents });
  });

  test('declares a price as a value on the acquisition date', async () => {
    const { value } = await previewFirstRow('Title,Price,Bought\nVase,5,2019');

    expect(value).toMatchObject({ amountCents: 500, date: '2019', source: 'purchase_price' });
  });

  test('declares no price after the answer no', async () => {
    const answers = { declaresPrices: false };

    expect((await previewFirstRow('Title,Price\nVase,5', { answers })).value).toBeNull();
  });

  test('takes the value source from the header', async () => {
    const { value } = await previewFirstRow('Title,Appraised value\nVase,5');

    expect(value).toMatchObject({ source: 'appraisal' });
  });

  test('totals the owned items by currency', async () => {
    const { totals } = await previewText(
      'Title,Value,Status\nVase,€500,\nBowl,300 USD,\nCup,€900,Sold\nJug,,',
    );

    expect(totals).toMatchObject({
      amounts: [
        { amountCents: 30_000, currency: 'USD' },
        { amountCents: 50_000, currency: 'EUR' },
      ],
      ownedCount: 3,
      soldCount: 1,
      noValueCount: 1,
    });
  });
});

describe('sales', () => {
  test('records a sale whose price is not a declared value', async () => {
    const entry = await previewFirstRow('Title,Date sold,Sold for,Buyer\nVase,2024,€9,Dealer');

    expect(entry).toMatchObject({
      item: { status: 'sold' },
      events: [{ type: 'sold', date: '2024', amountCents: 900, counterparty: 'Dealer' }],
      value: null,
    });
  });

  test.each([
    ['a placeholder date', 'Title,Date sold,Sale price\nVase,0001-01-01,0.00'],
    ['a copy of the purchase date', 'Title,Bought,Date sold\nVase,2019-03-04,2019-03-04'],
    ['an asking price', 'Title,Status,Sale price\nVase,For sale,900'],
    ['the answer no', 'Title,Sold?,Sale price\nVase,no,900'],
  ])('does not take %s for a sale', async (_, csv) => {
    expect((await previewFirstRow(csv)).item.status).toBe('owned');
  });

  test('asks about a row with only a sale date', async () => {
    expect(await getQuestionKinds('Title,Date sold\nVase,2024')).toContain('isPartialSaleSold');
  });
});

test.each([
  ['Title,Price\n,5', 'It has no title'],
  ['Title,Price\nVase,-5', 'Price: “-5” is negative'],
  ['Title,Price\nVase,1,200', 'more cells than there are columns'],
  ['Title,Price\nTotal,5', 'It is a total'],
  ['Title,Price\n-----,', 'It is a divider'],
  ['Title,Price,Currency\nVase,€5,USD', 'isn’t in this row’s currency'],
  ['Title,Price,Qty\nVase,5,a few', 'isn’t a whole number'],
  ['Title,Bought\nVase,2019-02-30', 'isn’t on the calendar'],
  ['Title,Bought\nVase,2031', 'is in the future'],
  ['Title,Bought,Date sold\nVase,2020,2019', 'before you acquired'],
])('lists the row of %j with its number and cause', async (csv, cause) => {
  expect((await previewText(csv)).badRows).toMatchObject([
    { rowNumber: 2, cause: expect.stringContaining(cause) },
  ]);
});

test.each([
  ['shortRow', 'Title,Maker,Model\nVase,Studio'],
  ['duplicate', 'Title\nStored'],
  ['undatedSale', 'Title,Status\nVase,Sold'],
  ['undatedValue', 'Title,Value\nVase,5'],
  ['shortYear', 'Title,Bought\nVase,25/3/19'],
  ['keptAsText', 'Title,Price\nVase,gift'],
])('reports the notice %s', async (notice, csv) => {
  expect([...(await previewText(csv)).rowNumbersByNotice]).toEqual([[notice, [2]]]);
});

test('creates only the named collections that do not exist', async () => {
  const { newCollections } = await previewText(
    'Collection,Title\nwatches,Diver\nCoins,Aureus\nCoins,Dollar\n,Vase',
    { destination: { kind: 'fromColumn', name: 'List' } },
  );

  expect(newCollections.map(({ name }) => name)).toEqual(['Coins', 'List']);
});
