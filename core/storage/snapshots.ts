// A snapshot is a copy of a checkpoint in a file, for the case that MMKV loses its content.

import type { FilePath, Files } from '../../services/files';
import { TABLE_NAMES } from './records';
import { assertSupportedSchema, type Checkpoint, hasManifestShape, isObject } from './storeLayout';

export const SNAPSHOT_DIRECTORY = 'documents/snapshots' satisfies FilePath;

/** The sequence number is part of the name, so a launch compares it without opening the file. */
const SNAPSHOT_FILE_NAME = /^(\d+)-\d+\.json$/;

interface SnapshotFile {
  path: FilePath;
  sequenceNumber: number;
}

/** Returns the snapshot files, newest first. An interrupted write leaves an incomplete one. */
export function listSnapshots(files: Files): SnapshotFile[] {
  return files
    .listDirectory(SNAPSHOT_DIRECTORY)
    .flatMap((fileName): SnapshotFile[] => {
      const match = SNAPSHOT_FILE_NAME.exec(fileName);
      const path = `${SNAPSHOT_DIRECTORY}/${fileName}` as const;
      return match ? [{ path, sequenceNumber: Number(match[1]) }] : [];
    })
    .sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

/** Writes under a new name, because file writes are not atomic. */
export function writeSnapshot(files: Files, checkpoint: Checkpoint): FilePath {
  const { sequenceNumber, checkpointedAt } = checkpoint.manifest;
  const path =
    `${SNAPSHOT_DIRECTORY}/${sequenceNumber}-${Date.parse(checkpointedAt)}.json` as const;
  try {
    files.writeText(path, JSON.stringify(checkpoint));
  } catch (error) {
    files.deleteFile(path);
    throw error;
  }
  return path;
}

/** Returns undefined if the file is incomplete or malformed. Throws if its schema is too new. */
export function readSnapshot(files: Files, path: FilePath): Checkpoint | undefined {
  let checkpoint: Checkpoint;
  try {
    checkpoint = JSON.parse(files.readTextSync(path));
  } catch {
    return undefined;
  }
  if (!hasManifestShape(checkpoint?.manifest)) return undefined;
  assertSupportedSchema(checkpoint.manifest);
  const hasTables = TABLE_NAMES.every((name) => Array.isArray(checkpoint.dataset?.[name]));
  return hasTables && isObject(checkpoint.settings) ? checkpoint : undefined;
}

/** Deletes every snapshot except the one at `retainedPath`. */
export function deleteSnapshots(files: Files, retainedPath?: FilePath): void {
  for (const { path } of listSnapshots(files)) {
    if (path !== retainedPath) files.deleteFile(path);
  }
}
