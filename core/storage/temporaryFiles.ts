// Deletes the private copies that the app and its libraries leave in the cache directory.

import { PICKED_DOCUMENT_DIRECTORY } from '../../services/documentPicker';
import type { FilePath, Files } from '../../services/files';
import type { Unsubscribe } from '../../utils/observable';

export const EXPORT_DIRECTORY = 'cache/exports' satisfies FilePath;
const IMAGE_PICKER_DIRECTORY = 'cache/ImagePicker' satisfies FilePath;

/** Leaves time to store a photo that was picked while Android had destroyed the activity. */
export const IMAGE_PICKER_CLEANUP_DELAY_MS = 60_000;

export const TEMPORARY_DIRECTORIES: readonly FilePath[] = [
  EXPORT_DIRECTORY,
  'cache/reports',
  'cache/spreadsheets',
  PICKED_DOCUMENT_DIRECTORY,
  'cache/Camera',
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/Print',
  IMAGE_PICKER_DIRECTORY,
];

/** Deletes what earlier launches left. Call it before any screen creates a temporary file. */
export function startTemporaryFileCleanup(files: Files): Unsubscribe {
  for (const directoryPath of TEMPORARY_DIRECTORIES) {
    if (directoryPath === IMAGE_PICKER_DIRECTORY) continue;
    attemptDeletion(() => files.deleteDirectory(directoryPath));
  }

  let pickedFileNames: string[] = [];
  attemptDeletion(() => (pickedFileNames = files.listDirectory(IMAGE_PICKER_DIRECTORY)));
  const timerId = setTimeout(() => {
    for (const fileName of pickedFileNames) {
      attemptDeletion(() => files.deleteFile(`${IMAGE_PICKER_DIRECTORY}/${fileName}`));
    }
  }, IMAGE_PICKER_CLEANUP_DELAY_MS);
  return () => clearTimeout(timerId);
}

/** Runs a cleanup whose failure must not interrupt the caller. */
export function attemptDeletion(deleteFiles: () => unknown): void {
  try {
    deleteFiles();
  } catch {
    // The cleanup at the next launch tries again.
  }
}
