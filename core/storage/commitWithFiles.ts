// Commits a change set together with its photo files, so that every photo record has its file.

import type { FilePath, Files } from '../../services/files';
import { getStagingPath, getThumbnailPath } from '../photos/photoPaths';
import type { ChangeSet } from './changeSet';
import { classifyWriteError } from './diskSpace';
import { assertRecordLimit } from './recordLimit';
import type { Repository } from './Repository';
import { attemptDeletion } from './temporaryFiles';

/** Staged files move in before the commit, and obsolete files are deleted after it. */
export async function commitWithFiles(
  repository: Repository,
  files: Files,
  changeSet: ChangeSet,
): Promise<void> {
  assertRecordLimit(repository.records.getValue(), changeSet);
  const movedPaths: FilePath[] = [];
  try {
    for (const { filePath } of changeSet.upserts?.photos ?? []) {
      const stagingPath = getStagingPath(filePath);
      if (!files.hasFile(stagingPath)) continue;
      await files.moveFile(stagingPath, filePath);
      movedPaths.push(filePath);
    }
    repository.commitChangeSet(changeSet);
  } catch (error) {
    // A file that cannot move back is still where a retry of the commit expects it.
    await Promise.allSettled(movedPaths.map((path) => files.moveFile(path, getStagingPath(path))));
    throw classifyWriteError(files, error);
  }
  deletePhotoFiles(files, changeSet.deletedFilePaths ?? []);
}

export function deletePhotoFiles(files: Files, photoPaths: readonly FilePath[]): void {
  for (const photoPath of photoPaths) {
    attemptDeletion(() => files.deleteFile(photoPath));
    attemptDeletion(() => files.deleteFile(getThumbnailPath(photoPath)));
  }
}
