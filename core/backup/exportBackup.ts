// Streams all records and photos into one JSON file, or into numbered parts.

import type { Services } from '../../services';
import type { FilePath, Files } from '../../services/files';
import { type TaskOptions, throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { getLocalDate } from '../../utils/calendarDates';
import { createFileName } from '../../utils/fileNames';
import type { Photo } from '../records/types';
import { assertFreeSpace, classifyWriteError } from '../storage/diskSpace';
import { countRows, type Dataset, type RowCounts, TABLE_NAMES } from '../storage/records';
import { attemptDeletion, EXPORT_DIRECTORY } from '../storage/temporaryFiles';
import { MAX_PART_BYTE_COUNT } from './limits';
import { PartWriter } from './PartWriter';
import { type ExportedPhoto, planParts } from './planParts';
import { serializeRecord } from './serializeRecords';

const ESTIMATED_RECORD_BYTE_COUNT = 500;
/** These amounts of work each take about a frame. */
const RECORDS_PER_YIELD = 500;
const PHOTO_BYTES_PER_YIELD = 4_000_000;

const RECORD_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== 'photos');

export interface ExportPart {
  path: FilePath;
  byteCount: number;
}

export interface ExportResult {
  exportedAt: string;
  parts: ExportPart[];
  /** `photos` counts those whose bytes the export carries. */
  counts: RowCounts;
  /** The photos whose file is missing or unreadable. The export lists them without bytes. */
  missingPhotoCount: number;
}

export interface ExportOptions extends TaskOptions {
  maxPartByteCount?: number;
}

/** The state of one running export. */
interface ExportJob {
  files: Files;
  directoryPath: FilePath;
  exportId: string;
  exportedAt: string;
  missingPhotoCount: number;
  /** Adds to the progress, yields to the UI, and rejects if the export is cancelled. */
  reportProgress: (byteCount: number) => Promise<void>;
}

/** Progress counts estimated bytes. A failed or cancelled export leaves no file. */
export async function exportBackup(
  { clock, files, system }: Pick<Services, 'clock' | 'files' | 'system'>,
  dataset: Dataset,
  { signal, onProgress, maxPartByteCount = MAX_PART_BYTE_COUNT }: ExportOptions = {},
): Promise<ExportResult> {
  const exportedAt = clock.getNow().toISOString();
  const photos = await measurePhotos(files, dataset.photos, signal);
  const totalCount = photos.reduce(
    (sum, photo) => sum + photo.base64Length,
    TABLE_NAMES.reduce((sum, name) => sum + dataset[name].length, 0) * ESTIMATED_RECORD_BYTE_COUNT,
  );
  // An app may still be reading an earlier export, so those are deleted only to make room.
  if (files.getAvailableByteCount() < totalCount) files.deleteDirectory(EXPORT_DIRECTORY);
  assertFreeSpace(files, totalCount);

  const exportId = system.createId();
  let completedCount = 0;
  const job: ExportJob = {
    files,
    directoryPath: `${EXPORT_DIRECTORY}/${exportId}`,
    exportId,
    exportedAt,
    missingPhotoCount: 0,
    async reportProgress(byteCount) {
      completedCount += byteCount;
      onProgress?.({ completedCount, totalCount });
      await yieldToEventLoop();
      throwIfAborted(signal);
    },
  };

  try {
    const parts = await writeParts(job, dataset, photos, maxPartByteCount);
    const { missingPhotoCount } = job;
    const counts = { ...countRows(dataset), photos: photos.length - missingPhotoCount };
    return { exportedAt, parts, counts, missingPhotoCount };
  } catch (error) {
    // The free space is read first, since the deletion would hide a full disk.
    const classifiedError = classifyWriteError(files, error);
    attemptDeletion(() => files.deleteDirectory(job.directoryPath));
    throw classifiedError;
  }
}

async function measurePhotos(
  files: Files,
  photos: readonly Photo[],
  signal: AbortSignal | undefined,
): Promise<ExportedPhoto[]> {
  const measuredPhotos: ExportedPhoto[] = [];
  for (const photo of photos) {
    const { filePath } = photo;
    const byteCount = files.hasFile(filePath) ? files.getByteCount(filePath) : 0;
    const json = serializeRecord('photos', photo);
    measuredPhotos.push({ json, filePath, base64Length: Math.ceil(byteCount / 3) * 4 });
    if (measuredPhotos.length % RECORDS_PER_YIELD === 0) await yieldToEventLoop();
    throwIfAborted(signal);
  }
  return measuredPhotos;
}

async function writeParts(
  job: ExportJob,
  dataset: Dataset,
  photos: readonly ExportedPhoto[],
  maxPartByteCount: number,
): Promise<ExportPart[]> {
  // The part count, and so the file's name, is known only after the records are written.
  const unnamedPath = `${job.directoryPath}/unnamed.json` as const;
  let photosByPart: ExportedPhoto[][] = [];
  await writeFile(job, unnamedPath, async (writer) => {
    await writeRecordTables(job, writer, dataset);
    photosByPart = planParts(photos, writer.flushText(), maxPartByteCount);
    await writePhotoTable(job, writer, photos, new Set(photosByPart[0]));
    writer.endObject(getPartFields(job, 1, photosByPart.length));
  });

  const partCount = photosByPart.length;
  const parts: ExportPart[] = [];
  for (const [index, partPhotos] of photosByPart.entries()) {
    const path = getPartPath(job, index + 1, partCount);
    if (index === 0) {
      await job.files.moveFile(unnamedPath, path);
    } else {
      await writeFile(job, path, async (writer) => {
        await writeRecordTables(job, writer, {});
        await writePhotoTable(job, writer, partPhotos, new Set(partPhotos));
        writer.endObject(getPartFields(job, index + 1, partCount));
      });
    }
    parts.push({ path, byteCount: job.files.getByteCount(path) });
  }
  return parts;
}

async function writeFile(
  { files, exportedAt }: ExportJob,
  path: FilePath,
  writeContent: (writer: PartWriter) => Promise<void>,
): Promise<void> {
  const writer = new PartWriter(files, path, exportedAt);
  try {
    await writeContent(writer);
  } finally {
    writer.close();
  }
}

async function writeRecordTables(
  job: ExportJob,
  writer: PartWriter,
  dataset: Partial<Dataset>,
): Promise<void> {
  for (const tableName of RECORD_TABLE_NAMES) {
    const rows = dataset[tableName] ?? [];
    writer.startTable(tableName);
    for (let startIndex = 0; startIndex < rows.length; startIndex += RECORDS_PER_YIELD) {
      const batch = rows.slice(startIndex, startIndex + RECORDS_PER_YIELD);
      for (const row of batch) writer.writeRecord(serializeRecord(tableName, row));
      await job.reportProgress(batch.length * ESTIMATED_RECORD_BYTE_COUNT);
    }
    writer.endTable();
  }
}

/** Lists `photos`, with the bytes of those in `carriedPhotos`. */
async function writePhotoTable(
  job: ExportJob,
  writer: PartWriter,
  photos: readonly ExportedPhoto[],
  carriedPhotos: ReadonlySet<ExportedPhoto>,
): Promise<void> {
  let unreportedByteCount = 0;
  writer.startTable('photos');
  for (const photo of photos) {
    const isInOtherPart = photo.base64Length > 0 && !carriedPhotos.has(photo);
    if (isInOtherPart) writer.writeRecord(photo.json);
    else await writePhotoContent(job, writer, photo);

    unreportedByteCount += isInOtherPart ? 0 : photo.base64Length + ESTIMATED_RECORD_BYTE_COUNT;
    if (unreportedByteCount >= PHOTO_BYTES_PER_YIELD) {
      await job.reportProgress(unreportedByteCount);
      unreportedByteCount = 0;
    }
  }
  writer.endTable();
  await job.reportProgress(unreportedByteCount);
}

async function writePhotoContent(
  job: ExportJob,
  writer: PartWriter,
  { json, filePath, base64Length }: ExportedPhoto,
): Promise<void> {
  // One unreadable file must not prevent the backup of everything else.
  const base64 = base64Length > 0 ? await job.files.readBase64(filePath).catch(() => '') : '';
  if (base64 !== '') return writer.writePhoto(json, base64);
  job.missingPhotoCount += 1;
  writer.writeRecord(JSON.stringify({ ...JSON.parse(json), isFileMissing: true }));
}

function getPartFields(
  { exportId }: ExportJob,
  partNumber: number,
  partCount: number,
): Record<string, string | number> {
  return partCount === 1 ? {} : { exportId, partNumber, partCount };
}

function getPartPath(job: ExportJob, partNumber: number, partCount: number): FilePath {
  const nameParts = ['backup', getLocalDate(new Date(job.exportedAt))];
  if (partCount > 1) nameParts.push(`part ${partNumber} of ${partCount}`);
  return `${job.directoryPath}/${createFileName(nameParts, 'json')}`;
}
