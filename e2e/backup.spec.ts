import { readFileSync } from 'node:fs';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function downloadExport(app: AppPage) {
  await app.openTab('Settings');
  await app.pressControl(/^Export all data/);
  const download = app.page.waitForEvent('download');
  await app.pressControl('Share / Save');
  return (await download).path();
}

function readTables(path: string) {
  const { exportedAt, ...tables } = JSON.parse(readFileSync(path, 'utf8'));
  return tables;
}

test('restores the sample data on a new phone and exports the same content', async ({ app }) => {
  await app.openPreview({ dataset: 'sample' });
  const firstExportPath = await downloadExport(app);

  await app.openPreview({ dataset: 'empty' });
  await app.pressControl('Restore from an export');
  await app.pickFiles('Choose file', firstExportPath);
  await app.pressControl('Import');
  await app.pressControl('Done');
  await app.getText('Set up this phone').waitFor();
  await app.pressControl('Done');

  expect(readTables(await downloadExport(app))).toEqual(readTables(firstExportPath));
});
