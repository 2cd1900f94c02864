// Deletes the private copies that the app and its libraries leave in the cache directory.

import { PICKED_DOCUMENT_DIRECTORY } from '../../services/documentPicker';
import type { FilePath, Files } from '../../services/files';

export const EXPORT_DIRECTORY = 'cache/exports' satisfies FilePath;
export const REPORT_DIRECTORY = 'cache/reports' satisfies FilePath;
export const SPREADSHEET_DIRECTORY = 'cache/spreadsheets' satisfies FilePath;

export const TEMPORARY_DIRECTORIES: readonly FilePath[] = [
  EXPORT_DIRECTORY,
  REPORT_DIRECTORY,
  SPREADSHEET_DIRECTORY,
  PICKED_DOCUMENT_DIRECTORY,
  'cache/Camera',
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/ImagePicker',
  'cache/Print',
];

/**
 * Call it before the first screen mounts. Android's pending picker result is unaffected, because
 * the picker copies its photos into the cache only when the Item Editor requests the result.
 */
export function deleteTemporaryFiles(files: Files): void {
  for (const directoryPath of TEMPORARY_DIRECTORIES) {
    attemptDeletion(() => files.deleteDirectory(directoryPath));
  }
}

/** Runs a cleanup whose failure must not interrupt the caller. */
export function attemptDeletion(deleteFiles: () => void): void {
  try {
    deleteFiles();
  } catch {
    // A remaining file costs only disk space.
  }
}
