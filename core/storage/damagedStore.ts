// Preserves the content of a damaged store before anything replaces it.

import type { FilePath } from '../../services/files';
import { createFileName } from '../../utils/fileNames';
import { classifyWriteError } from './diskSpace';
import type { StorageServices } from './Repository';
import { deleteSnapshots, listSnapshots } from './snapshots';
import { deleteDocuments } from './storeLayout';

export const DAMAGED_STORE_DIRECTORY = 'documents/damaged' satisfies FilePath;

/** Writes the unparsed text of every key and snapshot to one JSON file in `directoryPath`. */
export function copyDamagedStore(
  { clock, files, keyValueStores: { main: store } }: StorageServices,
  directoryPath: FilePath,
): FilePath {
  const entries = Object.fromEntries(store.getAllKeys().map((key) => [key, store.getString(key)]));
  const snapshots = listSnapshots(files).map(({ path }) => {
    try {
      return files.readTextSync(path);
    } catch {
      // The file is not valid UTF-8, or the system cannot read it.
      return null;
    }
  });
  const fileName = createFileName(['damaged-data', clock.getNow().toISOString()], 'json');
  const path = `${directoryPath}/${fileName}` as const;
  try {
    files.writeText(path, JSON.stringify({ entries, snapshots }));
  } catch (error) {
    files.deleteFile(path);
    throw classifyWriteError(files, error);
  }
  return path;
}

/** Makes the next launch a first launch. A copy of the store and all photo files remain. */
export function resetDamagedStore(services: StorageServices): void {
  copyDamagedStore(services, DAMAGED_STORE_DIRECTORY);
  deleteSnapshots(services.files);
  deleteDocuments(services.keyValueStores.main);
}
