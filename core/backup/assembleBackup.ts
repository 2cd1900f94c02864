// Combines the parts of an export, chosen in any order, into one validated backup.

import type { FilePath } from '../../services/files';
import type { BaseRecord, Photo } from '../records/types';
import type { Dataset } from '../storage/records';
import { BackupFileError, createRecordError, quoteText } from './errors';
import type { BackupPart, PartPhoto } from './readPart';
import { validateReferences } from './validateReferences';

export interface NamedPart extends BackupPart {
  fileName: string;
}

type PhotoWithoutFile = Omit<Photo, 'filePath'>;

export interface Backup {
  exportedAt: string;
  /** Its photos' files wait in the staging directory. */
  dataset: Dataset;
  /** The photos whose part was not chosen, or whose file was already missing at the export. */
  photosWithoutFile: PhotoWithoutFile[];
  partCount: number;
  missingPartNumbers: number[];
  /** The chosen files that belong to another export. They are ignored. */
  foreignFileNames: string[];
}

export function assembleBackup(parts: readonly NamedPart[]): Backup {
  const { header, rows } = selectFirstPart(parts);
  validateReferences(rows);

  const ownParts = parts.filter((part) => isSameExport(part.header, header));
  const missingPartNumbers = Array.from(
    { length: header.partCount },
    (_, index) => index + 1,
  ).filter((partNumber) => !ownParts.some((part) => part.header.partNumber === partNumber));
  const contentsByPhotoId = collectPhotoContents(ownParts);

  function fillTimestamps<Row extends Partial<BaseRecord>>(row: Row): Row & BaseRecord {
    const createdAt = row.createdAt ?? row.updatedAt ?? header.exportedAt;
    return { ...row, createdAt, updatedAt: row.updatedAt ?? createdAt } as Row & BaseRecord;
  }

  const photos: Photo[] = [];
  const photosWithoutFile: PhotoWithoutFile[] = [];
  rows.photos.forEach((record, index) => {
    const { filePath, isFileMissing, ...photo } = fillTimestamps(record);
    const stagedPath = contentsByPhotoId.get(photo.id);
    if (stagedPath === undefined && missingPartNumbers.length === 0) {
      throw createRecordError({ tableName: 'photos', index, record }, 'base64', 'It is missing');
    }
    if (stagedPath) photos.push({ ...photo, filePath: stagedPath });
    else photosWithoutFile.push(photo);
  });

  return {
    exportedAt: header.exportedAt,
    dataset: {
      collections: rows.collections.map(fillTimestamps),
      items: rows.items.map(fillTimestamps),
      events: rows.events.map(fillTimestamps),
      values: rows.values.map(fillTimestamps),
      reminders: rows.reminders.map(fillTimestamps),
      photos,
    },
    photosWithoutFile,
    partCount: header.partCount,
    missingPartNumbers,
    foreignFileNames: parts.filter((part) => !ownParts.includes(part)).map((part) => part.fileName),
  };
}

function selectFirstPart(parts: readonly NamedPart[]): NamedPart {
  const [firstPart, ...otherFirstParts] = parts.filter(({ header }) => header.partNumber === 1);
  if (!firstPart) {
    throw new BackupFileError(
      `Part 1 of ${parts[0]?.header.partCount} holds your records. Choose all parts of the export together.`,
      'Part 1 is missing',
    );
  }
  const foreignPart = otherFirstParts.find(({ header }) => !isSameExport(header, firstPart.header));
  if (foreignPart) {
    throw new BackupFileError(
      `${quoteText(firstPart.fileName)} and ${quoteText(foreignPart.fileName)} are different exports. Import one at a time.`,
      'Choose one export',
    );
  }
  return firstPart;
}

function isSameExport(header: BackupPart['header'], otherHeader: BackupPart['header']): boolean {
  return header.exportId === otherHeader.exportId && header.exportedAt === otherHeader.exportedAt;
}

/** Maps a photo's id to its staged file, or to null if the export marks its file as missing. */
function collectPhotoContents(parts: readonly BackupPart[]): Map<string, FilePath | null> {
  const photos: PartPhoto[] = parts.flatMap(({ rows }) => rows.photos);
  return new Map(
    photos
      .filter(({ filePath, isFileMissing }) => filePath !== null || isFileMissing)
      .map(({ id, filePath }) => [id, filePath]),
  );
}
