// Previews and commits a validated backup, as one change set.

import type { FilePath, Files } from '../../services/files';
import type { AppCore } from '../appCore';
import { UserFacingError } from '../errors';
import { getStagingPath } from '../photos/photoPaths';
import { rebuildDerivedFields } from '../records/derivedFields';
import type { BaseRecord, Photo } from '../records/types';
import type { ChangeSet } from '../storage/changeSet';
import {
  createDataset,
  type Dataset,
  type Records,
  type RowByTableName,
  TABLE_NAMES,
  type TableName,
  type TableReaders,
} from '../storage/records';
import type { Backup } from './assembleBackup';
import { recordImport } from './exportHistory';
import { PENDING_PHOTO_PATHS } from './pendingPhotos';

export type ImportMode = 'merge' | 'replace';

export interface ImportPreview {
  /** The records that an import stores. */
  dataset: Dataset;
  /** The stored records that were changed after their counterpart in the backup. */
  newerRecordCount: number;
  /** The photos whose file is neither in the chosen files nor on this phone. */
  unavailablePhotoCount: number;
}

export function previewImport(records: Records, files: Files, backup: Backup): ImportPreview {
  const retainedPhotos = backup.photosWithoutFile.flatMap((photo): Photo[] => {
    const filePath = records.photos.getById(photo.id)?.filePath;
    return filePath && files.hasFile(filePath) ? [{ ...photo, filePath }] : [];
  });
  const dataset = { ...backup.dataset, photos: backup.dataset.photos.concat(retainedPhotos) };

  const newerRecords = TABLE_NAMES.flatMap((tableName) => {
    const rows: BaseRecord[] = dataset[tableName];
    return rows.filter(
      (row) => (records[tableName].getById(row.id)?.updatedAt ?? '') > row.updatedAt,
    );
  });
  return {
    dataset,
    newerRecordCount: newerRecords.length,
    unavailablePhotoCount: backup.photosWithoutFile.length - retainedPhotos.length,
  };
}

/** The free limits do not apply. If it rejects, nothing has changed and it can be called again. */
export async function importBackup(core: AppCore, backup: Backup, mode: ImportMode): Promise<void> {
  const { preferences, services } = core;
  const { clock, files } = services;
  const photoPaths = backup.dataset.photos.map(({ filePath }) => filePath);
  await core.commitOperation(({ records }) => {
    assertFilesExist(files, photoPaths);
    preferences.setValue(PENDING_PHOTO_PATHS, photoPaths);
    const { dataset } = previewImport(records, files, backup);
    const result = mode === 'merge' ? mergeWithStoredRows(records, dataset) : dataset;
    return { ...diffRecords(records, rebuildDerivedFields(result)), settings: { onboarded: true } };
  });
  preferences.setValue(PENDING_PHOTO_PATHS, []);
  recordImport(preferences, clock.getNow(), backup.dataset.items.length);
}

function assertFilesExist(files: Files, photoPaths: readonly FilePath[]): void {
  for (const filePath of photoPaths) {
    if (files.hasFile(getStagingPath(filePath)) || files.hasFile(filePath)) continue;
    throw new UserFacingError(`No staged file exists for ${filePath}`, 'Choose the file again');
  }
}

function mergeWithStoredRows(tables: TableReaders, dataset: Dataset): Dataset {
  return createDataset(<Name extends TableName>(tableName: Name) => {
    const rowsById = new Map(tables[tableName].getAll().map((row) => [row.id, row]));
    for (const row of dataset[tableName] as RowByTableName[Name][]) rowsById.set(row.id, row);
    return [...rowsById.values()];
  });
}

/** Returns the change set that turns `tables` into `dataset`. */
function diffRecords(tables: TableReaders, dataset: Dataset): ChangeSet {
  const upserts = createDataset(<Name extends TableName>(tableName: Name) =>
    (dataset[tableName] as RowByTableName[Name][]).filter(
      (row) => row !== tables[tableName].getById(row.id),
    ),
  );
  const deletes = Object.fromEntries(
    TABLE_NAMES.map((tableName) => {
      const obsoleteIds = new Set(tables[tableName].getAll().map(({ id }) => id));
      for (const { id } of dataset[tableName]) obsoleteIds.delete(id);
      return [tableName, [...obsoleteIds]];
    }),
  );
  const obsoletePaths = new Set(tables.photos.getAll().map(({ filePath }) => filePath));
  for (const { filePath } of dataset.photos) obsoletePaths.delete(filePath);
  return { upserts, deletes, deletedFilePaths: [...obsoletePaths] };
}
