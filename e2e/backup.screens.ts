import { readFileSync } from 'node:fs';

import type { AppPage } from './support/AppPage';
import { defineTour } from './support/screens';

const BACKUP = JSON.parse(readFileSync('core/backup/fixtures/version1Backup.json', 'utf8'));

function createJsonFile(name: string, json: object) {
  return { name, mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(json)) };
}

async function openSettingsRow(app: AppPage, name: string | RegExp) {
  await app.openPreview({ dataset: 'sample' });
  await app.openTab('Settings');
  await app.pressControl(name);
}

/** Sets a key of the main store so that it survives the reload, then reloads. */
async function reloadWithStoreEntry(app: AppPage, key: string, value: string) {
  await app.page.evaluate(
    (entry) => window.vitrineFakes.keyValueStores.main.setString(entry.key, entry.value),
    { key, value },
  );
  await app.openPreview();
}

defineTour('Export', async (app, captureScreen) => {
  await openSettingsRow(app, /^Export all data/);
  await app.getText('Your export is ready').waitFor();
  await captureScreen('export-ready');
  await app.pressControl('Share / Save');
  await captureScreen('export-shared');
  await app.pressControl('I’ve saved it elsewhere');

  await app.page.evaluate(() => {
    const { files } = window.vitrineFakes;
    const { getByteCount } = files;
    files.deleteFile(`documents/photos/${files.listDirectory('documents/photos')[0]}`);
    files.getByteCount = (path) => (path.endsWith('.jpg') ? 10e6 : getByteCount(path));
  });
  await app.pressControl(/^Export all data/);
  await app.getText('Your export is ready').waitFor();
  await captureScreen('export-parts');
  await app.pressControl('Back');

  await app.page.evaluate(() => (window.vitrineFakes.disk.availableByteCount = 0));
  await app.pressControl(/^Export all data/);
  await captureScreen('export-disk-full');
  await app.page.evaluate(() => {
    window.vitrineFakes.disk.availableByteCount = 64e9;
    window.vitrineFakes.files.readBase64 = () => new Promise(() => {});
  });
  await app.pressControl('Retry');
  await captureScreen('export-progress');
});

defineTour('Import', async (app, captureScreen) => {
  await openSettingsRow(app, 'Import from JSON');
  await captureScreen('import-start');

  const items = [{ ...BACKUP.items[0], category: 'clock' }];
  await app.pickFiles('Choose file', createJsonFile('backup.json', { ...BACKUP, items }));
  await captureScreen('import-not-recognised');

  const photos = BACKUP.photos.map((photo: object) => ({ ...photo, base64: undefined }));
  await app.pickFiles('Choose file', [
    createJsonFile('part-1.json', { ...BACKUP, photos, exportId: 'a', partCount: 3 }),
    createJsonFile('vitrine-backup-2026-03-02-part-2-of-2.json', {
      ...BACKUP,
      exportId: 'b',
      partNumber: 2,
      partCount: 2,
    }),
  ]);
  await captureScreen('import-missing-parts');

  await app.pressControl('Choose another file');
  await app.pickFiles('Choose file', createJsonFile('backup.json', BACKUP));
  await captureScreen('import-review');
  await app.pressControl('Replace all', 'radio');
  await app.pressControl('Import');
  await captureScreen('import-confirmation');
  await app.pressControl('Replace all');
  await captureScreen('import-complete');
});

defineTour('Export notice, Delete all data and restore', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample' });
  const lastImport = { importedAt: new Date().toISOString(), itemCount: 100 };
  await reloadWithStoreEntry(app, 'preference.exportHistory', JSON.stringify({ lastImport }));
  await captureScreen('export-notice');

  await app.openTab('Settings');
  await app.pressControl('Delete all data');
  await app.typeText('Type DELETE to confirm', 'DELETE');
  await captureScreen('delete-all-data');
  await app.pressControl('Delete all data');

  await app.pressControl('Restore from an export');
  await app.pickFiles('Choose file', createJsonFile('backup.json', BACKUP));
  await app.getText('Ready to import').waitFor();
  await captureScreen('import-review-new-phone');
  await app.pressControl('Import');
  await app.pressControl('Done');
  await app.getText('Set up this phone').waitFor();
  await captureScreen('restore-checklist');
});

defineTour('Recovery', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample' });
  await reloadWithStoreEntry(app, 'table.items', 'damaged');
  await captureScreen('recovery-restored');

  await app.page.evaluate(() => {
    window.vitrineFakes.files.hasFile = () => {
      throw new Error('Injected render failure');
    };
  });
  await app.pressControl('Continue');
  await app.getText('Something went wrong').waitFor();
  await captureScreen('recovery-render-error');

  await app.page.evaluate(() => window.vitrineFakes.files.deleteDirectory('documents/snapshots'));
  await reloadWithStoreEntry(app, 'table.items', 'damaged');
  await captureScreen('recovery-unreadable');

  await reloadWithStoreEntry(app, 'manifest', '{"schemaVersion":2,"sequenceNumber":1}');
  await captureScreen('recovery-newer-version');
});
