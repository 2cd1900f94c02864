// Every later version must open this store. Never regenerate the fixture.

import { createTestServices } from '../../dev/testing/createTestCore';
import { readStoredState } from '../../dev/testing/storageState';
import type { FilePath } from '../../services/files';
import version1Store from './fixtures/version1Store.json';

const SNAPSHOT_RECORDS = {
  collections: [{ name: 'Watches', policyNumber: 'P-4471' }],
  items: [
    { title: 'Émail brooch', status: 'sold' },
    { title: 'Field chronograph', acquiredOn: '2019-03', acquisitionPriceCents: 26_550 },
  ],
  values: [{ amountCents: 100_000, currency: 'USD' }],
  photos: [{ kind: 'item' }, { kind: 'document' }, { kind: 'item' }],
};

test('opens the tables and the log of a version 1 store', () => {
  const services = createTestServices();
  for (const [key, value] of Object.entries(version1Store.entries)) {
    services.keyValueStores.main.setString(key, value);
  }

  expect(readStoredState(services)).toMatchObject({
    ...SNAPSHOT_RECORDS,
    reminders: [{ snoozedUntil: '2027-02-08' }, { title: 'Service' }],
  });
});

test('recovers from a version 1 snapshot', () => {
  const services = createTestServices();
  services.files.writeText(version1Store.snapshot.path as FilePath, version1Store.snapshot.text);

  expect(readStoredState(services)).toMatchObject(SNAPSHOT_RECORDS);
});
