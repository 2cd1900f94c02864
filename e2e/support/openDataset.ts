// Opens the preview on records that a test builds.

import type { Dataset } from '../../core/storage/records';
import { seedStore } from '../../dev/data/seedStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { AppPage } from './AppPage';

/** Writes `dataset` to the preview's IndexedDB store, then launches the app on it with Plus. */
export async function openDataset(app: AppPage, dataset: Partial<Dataset>) {
  const services = createFakeServices();
  seedStore(services, dataset);
  await app.openPreview({ dataset: 'empty' });
  await app.page.evaluate(
    (entries) => {
      const { storeEntries, disk } = window.vitrineFakes;
      for (const [key, value] of entries) {
        storeEntries.set(key, value);
        disk.onAfterWrite('store', key);
      }
    },
    [...services.storeEntries],
  );
  await app.openPreview({ billing: 'plus' });
}
