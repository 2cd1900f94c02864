// Opens the preview on records that a test built. Their photos have no files.

import type { Dataset } from '../../core/storage/records';
import { seedStore } from '../../dev/data/seedStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { AppPage } from './AppPage';

export async function openSeededPreview(app: AppPage, dataset: Partial<Dataset>) {
  const services = createFakeServices();
  seedStore(services, dataset);

  await app.openPreview({ dataset: 'empty' });
  await app.page.evaluate(
    (entries) => {
      const { storeEntries, disk } = window.vitrineFakes;
      for (const [key, value] of entries) {
        storeEntries.set(key, value);
        disk.onAfterWrite?.('store', key);
      }
    },
    [...services.storeEntries],
  );
  await app.page.evaluate(waitForPersistence);
  await app.openPreview();
}

/** Runs in the page. IndexedDB starts this read only after the earlier writes have committed. */
function waitForPersistence() {
  return new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onsuccess = () => {
      request.result.transaction('keyval').objectStore('keyval').count().onsuccess = () =>
        resolve(null);
    };
  });
}
