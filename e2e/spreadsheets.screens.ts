import type { AppPage } from './support/AppPage';
import { defineTour } from './support/screens';

const WATCH_LIST = `My watches, insured 2026
Brand,Model,Serial no.,Condition,Date bought,Price paid,Qty,Date sold,Kept in
Rolex,Datejust 16013,8412907,Excellent,03/04/2019,"$3,850",1,,Safe
Omega,Speedmaster CK2915,015997342,Near Mint,02/04/2016,"$16,000",1,,Bank
Tudor,Black Bay Fifty-Eight,TU789012,Very good,01/02/2021,"$3,200",1,2024-02-12,Safe
Swatch,Jellyfish,,Good,unknown,$90,2,,Drawer
Seiko,Snowflake,GS345678,Mint,31/31/2020,"$5,100",1,,Safe
,,A-17,Good,,$40,1,,Drawer
`;

const LARGE_AMOUNTS = [
  'Title,Value,Currency',
  ...['USD', 'EUR', 'GBP', 'CHF', 'JPY', 'CAD'].flatMap((currency) =>
    Array(3).fill(`${'Still life with a very long title '.repeat(5)},999999999.99,${currency}`),
  ),
].join('\n');

async function chooseFile(app: AppPage, name: string, text: string) {
  await app.pickFiles('Choose file', { name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function openSpreadsheets(app: AppPage, billing: string) {
  await app.openPreview({ dataset: 'sample', billing });
  await app.openTab('Settings');
  await app.pressControl(/Spreadsheets/);
}

defineTour('Spreadsheet import', async (app, captureScreen) => {
  await openSpreadsheets(app, 'plus');
  await app.pressControl('Import a spreadsheet');
  await captureScreen('spreadsheet-choose');
  await chooseFile(app, 'watches.xlsx', 'PK\u0003\u0004\u0000');
  await captureScreen('spreadsheet-refused');

  await chooseFile(app, 'my-watches.csv', WATCH_LIST);
  await captureScreen('spreadsheet-columns');
  await app.pressControl(/^Brand, /);
  await captureScreen('spreadsheet-fields');
  await app.pressControl('Maker', 'radio');
  await app.pressControl('Continue');
  await captureScreen('spreadsheet-questions');

  await app.pressControl(/^Day first/, 'radio');
  await app.pressControl(/marks thousands/, 'radio');
  await app.pressControl('Continue');
  await captureScreen('spreadsheet-problems');
  await app.pressControl('4 items', 'tab');
  await app.pressControl(/^Skip 2 rows/, 'switch');
  await captureScreen('spreadsheet-preview');
  await app.pressControl('Import');
  await captureScreen('spreadsheet-done');
});

defineTour('Spreadsheet export and limits', async (app, captureScreen) => {
  await openSpreadsheets(app, 'free');
  await captureScreen('spreadsheets');
  await app.pressControl(/All collections/);
  await captureScreen('spreadsheet-export');
  await app.pressControl('Back');

  await app.pressControl('Import a spreadsheet');
  await chooseFile(app, 'list.csv', 'Blue vase,1200\nRed vase,900');
  await captureScreen('spreadsheet-no-header');
  await app.pressControl('Back');
  await chooseFile(app, 'paintings.csv', LARGE_AMOUNTS);
  await app.pressControl('Continue');
  await app.getText('What kind of items are these?').waitFor();
  await app.pressControl('Continue');
  await captureScreen('spreadsheet-free-limit');
});
