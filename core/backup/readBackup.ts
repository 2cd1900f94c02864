// Reads the chosen files into a validated backup. It changes no records.

import type { Services } from '../../services';
import type { PickedDocument } from '../../services/documentPicker';
import type { FilePath, Files } from '../../services/files';
import { type TaskOptions, throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { createPhotoPath, getStagingPath } from '../photos/photoPaths';
import { assertFreeSpace, classifyWriteError } from '../storage/diskSpace';
import { attemptDeletion } from '../storage/temporaryFiles';
import { assembleBackup, type Backup, type NamedPart } from './assembleBackup';
import { BackupFileError, quoteText } from './errors';
import { type PartReadingHooks, readPart } from './readPart';

/** Progress counts bytes. The private copies in `documents` are deleted in every outcome. */
export async function readBackup(
  { files, system }: Pick<Services, 'files' | 'system'>,
  documents: readonly PickedDocument[],
  { signal, onProgress }: TaskOptions = {},
): Promise<Backup> {
  const byteCounts = documents.map(({ path }) => files.getByteCount(path));
  const totalCount = byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  const unusedPhotoPaths = new Set<FilePath>();
  let completedCount = 0;

  const hooks: PartReadingHooks = {
    stagePhoto(base64) {
      const photoPath = createPhotoPath(system.createId());
      unusedPhotoPaths.add(photoPath);
      files.writeBase64(getStagingPath(photoPath), base64);
      return photoPath;
    },
    async onChunkRead(byteCount) {
      completedCount += byteCount;
      onProgress?.({ completedCount, totalCount });
      await yieldToEventLoop();
      throwIfAborted(signal);
    },
  };

  try {
    // Each copy is deleted once its photos are staged, so only one part exists twice at a time.
    assertFreeSpace(files, Math.max(0, ...byteCounts));
    const backup = assembleBackup(await readParts(files, documents, hooks));
    for (const { filePath } of backup.dataset.photos) unusedPhotoPaths.delete(filePath);
    return backup;
  } catch (error) {
    throw classifyWriteError(files, error);
  } finally {
    deleteStagedFiles(files, [...unusedPhotoPaths]);
    for (const { path } of documents) attemptDeletion(() => files.deleteFile(path));
  }
}

/** Deletes the staged photos of a backup that is not imported. Imported photos are not affected. */
export function discardBackup(files: Files, backup: Backup): void {
  const photoPaths = backup.dataset.photos.map(({ filePath }) => filePath);
  deleteStagedFiles(files, photoPaths);
}

async function readParts(
  files: Files,
  documents: readonly PickedDocument[],
  hooks: PartReadingHooks,
): Promise<NamedPart[]> {
  const parts: NamedPart[] = [];
  for (const { name, path } of documents) {
    try {
      parts.push({ ...(await readPart(files, path, hooks)), fileName: name });
    } catch (error) {
      if (!(error instanceof BackupFileError) || documents.length === 1) throw error;
      throw new BackupFileError(`${quoteText(name)}: ${error.detail}`);
    }
    attemptDeletion(() => files.deleteFile(path));
  }
  return parts;
}

function deleteStagedFiles(files: Files, photoPaths: readonly FilePath[]): void {
  for (const path of photoPaths) attemptDeletion(() => files.deleteFile(getStagingPath(path)));
}
