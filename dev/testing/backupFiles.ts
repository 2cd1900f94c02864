// Creates and imports backup files in tests.

import type { AppCore } from '../../core/appCore';
import { exportBackup, type ExportOptions } from '../../core/backup/exportBackup';
import { importBackup, type ImportMode } from '../../core/backup/importBackup';
import { readBackup } from '../../core/backup/readBackup';
import { type Dataset, getDataset } from '../../core/storage/records';
import type { TaskOptions } from '../../utils/async';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeFile } from '../fakes/fakePickers';
import { createTestServices } from './createTestCore';
import { relaunchCore } from './storageState';

/** With this limit, part 1 holds only the records, and each photo gets a part of its own. */
export const ONE_PHOTO_PER_PART = { maxPartByteCount: 1 };

/** Exports the stored records. It works under real and fake timers. */
export async function exportFiles(services: FakeServices, options?: ExportOptions) {
  const dataset = getDataset(relaunchCore(services).repository.records.getValue());
  const pendingExport = exportBackup(services, dataset, options);
  if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(1000);
  return (await pendingExport).parts.map(({ path }): FakeFile => ({
    name: path.replace(/.*\//, ''),
    bytes: services.files.getBytes(path),
  }));
}

/** Exports `dataset` from another phone. */
export function exportDataset(dataset: Partial<Dataset>, options?: ExportOptions) {
  return exportFiles(createTestServices({ dataset }), options);
}

export function createTextFile(text: string): FakeFile {
  return { name: 'backup.json', bytes: new TextEncoder().encode(text) };
}

export function parseJsonFile({ bytes }: FakeFile) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

export async function readFiles(services: FakeServices, files: FakeFile[], options?: TaskOptions) {
  services.documentPicker.nextSelection = [...files];
  const documents = await services.documentPicker.pickDocuments({ allowsMultiple: true });
  return readBackup(services, documents, options);
}

export async function importFiles(
  { core, services }: { core: AppCore; services: FakeServices },
  files: FakeFile[],
  mode: ImportMode,
) {
  await importBackup(core, await readFiles(services, files), mode);
}
