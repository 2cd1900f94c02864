// "Delete all data": one commit deletes the records, and a cleanup removes every other trace.

import type { Files } from '../../services/files';
import { PHOTO_DIRECTORY, STAGING_DIRECTORY, THUMBNAIL_DIRECTORY } from '../photos/photoPaths';
import type { Settings } from '../records/types';
import { DAMAGED_STORE_DIRECTORY } from './damagedStore';
import { classifyWriteError } from './diskSpace';
import type { Preferences } from './Preferences';
import { TABLE_NAMES } from './records';
import type { Repository } from './Repository';
import { deleteSnapshots } from './snapshots';
import { TEMPORARY_DIRECTORIES } from './temporaryFiles';

const ERASED_DIRECTORIES = [
  PHOTO_DIRECTORY,
  STAGING_DIRECTORY,
  THUMBNAIL_DIRECTORY,
  DAMAGED_STORE_DIRECTORY,
  ...TEMPORARY_DIRECTORIES,
] as const;

interface ErasureTargets {
  files: Files;
  preferences: Preferences;
  repository: Repository;
}

export function eraseAllData(targets: ErasureTargets, initialSettings: Settings): void {
  const { files, repository } = targets;
  const records = repository.records.getValue();
  const deletes = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, records[name].getAll().map(({ id }) => id)]),
  );
  try {
    // The snapshot goes first, so that no recovery can bring the records back.
    deleteSnapshots(files);
    repository.commitChangeSet({ deletes, settings: initialSettings, isErasure: true });
    finishErasure(targets);
  } catch (error) {
    throw classifyWriteError(files, error);
  }
}

/** The checkpoint removes the erasure's log entry. Until then, each launch repeats this cleanup. */
export function finishErasure({ files, preferences, repository }: ErasureTargets): void {
  for (const directoryPath of ERASED_DIRECTORIES) files.deleteDirectory(directoryPath);
  preferences.clearAll();
  repository.writeCheckpoint();
  deleteSnapshots(files);
  repository.trimStore();
}
