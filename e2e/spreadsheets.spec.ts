import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('exports the rows that it imported', async ({ app, page }) => {
  const buffer = Buffer.from('Title;Category;Serial;Value\nÉmail watch;Watch;00712;1.250,75 €');
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.openTab('Settings');
  await app.pressControl(/Spreadsheets/);
  await app.pressControl('Import a spreadsheet');
  await app.pickFiles('Choose file', { name: 'heirlooms.csv', mimeType: 'text/csv', buffer });
  await app.pressControl('Continue');
  await app.pressControl('Import');
  await app.pressControl('Done');
  await app.pressControl(/^Heirlooms/);

  const download = page.waitForEvent('download');
  await app.pressControl('Share / Save');

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Heirlooms,Émail watch,Watch,,,"00712\t",+1250\.75,EUR/,
  );
});
