// Every later version must import this backup. Never regenerate the fixture.

import {
  createTextFile,
  exportFiles,
  importFiles,
  parseJsonFile,
} from '../../dev/testing/backupFiles';
import { createTestCore } from '../../dev/testing/createTestCore';
import { readStoredState } from '../../dev/testing/storageState';
import version1Backup from './fixtures/version1Backup.json';

test('imports a version 1 backup and exports the same records and photo bytes', async () => {
  const testCore = await createTestCore();
  const { schemaVersion, exportedAt, ...expectedTables } = version1Backup;

  await importFiles(testCore, [createTextFile(JSON.stringify(version1Backup))], 'replace');

  const [file] = await exportFiles(testCore.services);
  expect(parseJsonFile(file)).toMatchObject(expectedTables);
});

test('fills the added fields when they are absent', async () => {
  const testCore = await createTestCore();
  const addedKeys = /^(createdAt|updatedAt|customFields|recurrenceStartDate|snoozedUntil)$/;
  const text = JSON.stringify(version1Backup, (key, value) =>
    addedKeys.test(key) ? undefined : value,
  );

  await importFiles(testCore, [createTextFile(text)], 'replace');

  const { items, reminders } = readStoredState(testCore.services);
  expect(items[0]).toMatchObject({ customFields: [], createdAt: version1Backup.exportedAt });
  expect(reminders[0]).toMatchObject({
    recurrenceStartDate: '2027-02-01',
    snoozedUntil: '2027-02-01',
  });
});
