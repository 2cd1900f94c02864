// Reads and validates one backup file in one pass, and stages each photo as soon as it is read.

import type { z } from 'zod';

import type { FilePath, Files } from '../../services/files';
import { TABLE_NAMES, type TableName } from '../storage/records';
import {
  type BackupHeader,
  headerSchema,
  parseBackupObject,
  RECORD_SCHEMAS,
} from './backupSchemas';
import { BackupStreamParser, NOT_A_BACKUP_DETAIL } from './BackupStreamParser';
import { BackupFileError, createRecordError, quoteText, type RecordLocation } from './errors';
import { BACKUP_SCHEMA_VERSION } from './limits';

/** Parsing a chunk blocks JavaScript. A smaller one spends more time yielding than reading photos. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

type ParsedRows = { [Name in TableName]: z.output<(typeof RECORD_SCHEMAS)[Name]>[] };

export type PartPhoto = Omit<ParsedRows['photos'][number], 'base64'> & {
  /** Null if this file does not carry the photo's bytes. */
  filePath: FilePath | null;
};

export type PartRows = Omit<ParsedRows, 'photos'> & { photos: PartPhoto[] };

export interface BackupPart {
  header: BackupHeader;
  rows: PartRows;
}

export interface PartReadingHooks {
  /** Writes the bytes to the staging directory and returns the photo's future path. */
  stagePhoto: (base64: string) => FilePath;
  /** Is awaited after each chunk. It rejects to stop the reading. */
  onChunkRead: (byteCount: number) => Promise<void>;
}

export async function readPart(
  files: Files,
  path: FilePath,
  { stagePhoto, onChunkRead }: PartReadingHooks,
): Promise<BackupPart> {
  const parser = new BackupStreamParser();
  const rows: PartRows = {
    collections: [],
    items: [],
    events: [],
    values: [],
    reminders: [],
    photos: [],
  };
  let recordError: BackupFileError | undefined;

  const reader = files.openReader(path);
  try {
    let bytes = reader.readBytes(CHUNK_BYTE_COUNT);
    while (bytes.length > 0) {
      for (const location of parser.parseChunk(bytes)) {
        recordError ??= appendRecord(rows, location, stagePhoto);
      }
      // The version can follow the records, and a newer version is the better explanation.
      if ('schemaVersion' in parser.header) {
        assertSupportedVersion(parser.header.schemaVersion);
        if (recordError) throw recordError;
      }
      await onChunkRead(bytes.length);
      bytes = reader.readBytes(CHUNK_BYTE_COUNT);
    }
  } finally {
    reader.close();
  }
  return { header: parseHeader(parser), rows };
}

/** Appends the record to `rows` if it is valid, and otherwise returns the error. */
function appendRecord(
  rows: PartRows,
  location: RecordLocation,
  stagePhoto: PartReadingHooks['stagePhoto'],
): BackupFileError | undefined {
  const { tableName, record } = location;
  const parsed = parseBackupObject<object>(RECORD_SCHEMAS[tableName], record);
  if ('reason' in parsed) return createRecordError(location, parsed.fieldName, parsed.reason);
  const { data } = parsed;
  if (tableName === 'photos') {
    const { base64, ...photo } = data as ParsedRows['photos'][number];
    rows.photos.push({ ...photo, filePath: base64 === undefined ? null : stagePhoto(base64) });
  } else {
    (rows[tableName] as object[]).push(data);
  }
  return undefined;
}

function assertSupportedVersion(schemaVersion: unknown): void {
  if (schemaVersion === BACKUP_SCHEMA_VERSION) return;
  const isNewer = typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION;
  throw new BackupFileError(
    isNewer
      ? 'The file was made by a newer version of Vitrine. Update the app, then try again.'
      : `Field “schemaVersion”: Expected the number ${BACKUP_SCHEMA_VERSION}.`,
  );
}

function parseHeader(parser: BackupStreamParser): BackupHeader {
  parser.assertComplete();
  if (!('schemaVersion' in parser.header)) throw new BackupFileError(NOT_A_BACKUP_DETAIL);

  // Treating an absent table as empty would let "Replace all" delete those records.
  const absentTableName = TABLE_NAMES.find((tableName) => !parser.arrayKeys.has(tableName));
  if (absentTableName) {
    throw new BackupFileError(`The list ${quoteText(absentTableName)} is missing.`);
  }

  const parsed = parseBackupObject(headerSchema, parser.header);
  if ('reason' in parsed) {
    throw new BackupFileError(`Field ${quoteText(parsed.fieldName)}: ${parsed.reason}.`);
  }
  const header = parsed.data;
  if (header.partNumber > header.partCount) {
    throw new BackupFileError('Field “partNumber”: It is larger than “partCount”.');
  }
  return header;
}
