// Splits the bytes of a backup file into its top-level fields and records, within the limits.

import { JSONParser, type JsonTypes, TokenType } from '@streamparser/json';

import { MAX_RECORD_COUNT } from '../storage/recordLimit';
import { TABLE_NAMES, type TableName } from '../storage/records';
import { BackupFileError, type RecordLocation } from './errors';
import {
  MAX_NESTING_DEPTH,
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORD_BYTE_COUNT,
  MAX_RECORD_TOKEN_COUNT,
} from './limits';

const HEADER_KEYS = ['schemaVersion', 'exportedAt', 'exportId', 'partNumber', 'partCount'];
const EMITTED_PATHS = [
  ...HEADER_KEYS.map((key) => `$.${key}`),
  ...TABLE_NAMES.map((tableName) => `$.${tableName}.*`),
];

/** Holds the longest text. Unbuffered, the parser decodes it in pieces and drops U+FEFF as a BOM. */
const STRING_BUFFER_BYTE_COUNT = 64 * 1024;

export const NOT_A_BACKUP_DETAIL = 'This is JSON, but it is not a Vitrine export.';

export class BackupStreamParser {
  /** The top-level fields other than tables that have been read so far. */
  readonly header: Record<string, unknown> = {};
  /** The top-level keys whose value is an array. */
  readonly arrayKeys = new Set<unknown>();
  private readonly parser = new JSONParser({
    paths: EMITTED_PATHS,
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTE_COUNT,
  });
  private completedRecords: RecordLocation[] = [];
  private recordCount = 0;
  private depth = 0;
  private hasStarted = false;
  private lastTopLevelText: unknown;
  private lastTokenOffset = 0;
  private pendingTokenCount = 0;
  private pendingByteCount = 0;

  constructor() {
    this.parser.onToken = ({ token, value, offset }) => {
      this.lastTokenOffset = offset;
      this.checkToken(token, value);
    };
    this.parser.onValue = ({ key, value, stack }) => {
      this.pendingTokenCount = 0;
      this.pendingByteCount = 0;
      if (stack.length === 1) this.header[String(key)] = value;
      else this.collectRecord(stack[1]?.key as TableName, key, value);
    };
  }

  /** Returns the records that `bytes` completes. */
  parseChunk(bytes: Uint8Array): RecordLocation[] {
    this.completedRecords = [];
    this.pendingByteCount += bytes.length;
    try {
      this.parser.write(bytes);
    } catch (error) {
      if (error instanceof BackupFileError) throw error;
      throw new BackupFileError(
        this.hasStarted
          ? `The file is damaged: it is not valid JSON in UTF-8 after byte ${this.lastTokenOffset}.`
          : 'This is not a JSON file in UTF-8. Choose a file made with “Export all data”.',
      );
    }
    if (this.pendingByteCount > MAX_RECORD_BYTE_COUNT) {
      throw new BackupFileError(
        `A record is too large. A photo can have up to ${MAX_PHOTO_BYTE_COUNT / 1e6} MB.`,
      );
    }
    return this.completedRecords;
  }

  /** Throws unless the top-level object has been closed. */
  assertComplete(): void {
    if (!this.hasStarted) throw new BackupFileError('The file is empty.');
    if (!this.parser.isEnded) {
      throw new BackupFileError('The file is cut off. It may not have been copied completely.');
    }
  }

  private checkToken(token: TokenType, value: JsonTypes.JsonPrimitive): void {
    if (!this.hasStarted && token === TokenType.LEFT_BRACKET) {
      throw new BackupFileError(NOT_A_BACKUP_DETAIL);
    }
    if (!this.hasStarted && token !== TokenType.LEFT_BRACE) {
      throw new SyntaxError(`The first token must be an opening brace, received ${value}`);
    }
    this.hasStarted = true;

    if (this.depth === 1 && token === TokenType.STRING) this.lastTopLevelText = value;
    if (this.depth === 1 && token === TokenType.LEFT_BRACKET) {
      this.arrayKeys.add(this.lastTopLevelText);
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_NESTING_DEPTH) {
      throw new BackupFileError(`The data is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
    }

    this.pendingTokenCount += 1;
    if (this.pendingTokenCount > MAX_RECORD_TOKEN_COUNT) {
      throw new BackupFileError('The file holds far more fields than a Vitrine export has.');
    }
  }

  private collectRecord(tableName: TableName, key: JsonTypes.JsonKey, record: unknown): void {
    this.recordCount += 1;
    if (this.recordCount > MAX_RECORD_COUNT) {
      throw new BackupFileError(`The file holds more than ${MAX_RECORD_COUNT} records.`);
    }
    // A text key belongs to a table that is not an array, which `arrayKeys` reveals.
    if (typeof key === 'number') this.completedRecords.push({ tableName, index: key, record });
  }
}
