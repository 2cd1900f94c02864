// Reads the stored state for comparisons, and injects faults into writes.

import type { AppCore } from '../../core/appCore';
import { launchCore } from '../../core/launch';
import { createDataset, type Records } from '../../core/storage/records';
import { compareOrdinally } from '../../utils/text';
import type { FakeServices } from '../fakes/createFakeServices';

/** Launches as the app does, with recovery, and throws if the launch fails. */
export function relaunchCore(services: FakeServices): AppCore {
  const launch = launchCore(services);
  if ('failure' in launch) throw new Error(`Launch failed: failure is ${launch.failure}`);
  return launch.core;
}

/** Returns the rows sorted by id, with each photo's bytes (or null) in place of its path. */
export function describeRecords(records: Records, { files }: FakeServices) {
  const { photos, ...tables } = createDataset((tableName) =>
    [...records[tableName].getAll()].sort((a, b) => compareOrdinally(a.id, b.id)),
  );
  return {
    ...tables,
    photos: photos.map(({ filePath, ...photo }) => ({
      ...photo,
      bytes: files.hasFile(filePath) ? Array.from(files.getBytes(filePath)) : null,
    })),
  };
}

/** Describes the records and photo bytes that a relaunch finds. */
export function readStoredState(services: FakeServices) {
  return describeRecords(relaunchCore(services).repository.records.getValue(), services);
}

export function listFilePaths({ files }: FakeServices, directoryPath: string) {
  return [...files.contents.keys()].filter((path) => path.startsWith(directoryPath));
}

/** `fail` rejects one write. `stop` also rejects all later writes, as a killed process omits them. */
export type FaultKind = 'fail' | 'stop';

/** Runs `work` with a fault at the write numbered `writeIndex`. Resolves to whether it occurred. */
export async function runWithFault(
  { disk }: FakeServices,
  faultKind: FaultKind,
  writeIndex: number,
  work: () => unknown,
) {
  let writeCount = 0;
  disk.onBeforeWrite = (description) => {
    const index = writeCount++;
    if (index === writeIndex || (faultKind === 'stop' && index > writeIndex)) {
      throw new Error(`Injected fault at write ${index}: ${description}`);
    }
  };
  try {
    await work();
  } catch (error) {
    if (writeCount <= writeIndex) throw error;
  } finally {
    disk.onBeforeWrite = () => {};
  }
  return writeCount > writeIndex;
}
