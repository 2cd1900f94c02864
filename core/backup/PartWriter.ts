// Writes one part of an export as a JSON object, one record a line.

import type { FilePath, Files, FileWriter } from '../../services/files';
import type { TableName } from '../storage/records';
import { BACKUP_SCHEMA_VERSION } from './limits';

/** Short texts are collected up to this length, because each write is a native call. */
const BUFFER_LENGTH = 64 * 1024;

export class PartWriter {
  private readonly writer: FileWriter;
  private readonly encoder = new TextEncoder();
  private bufferedText = '';
  private writtenByteCount = 0;
  private isTableEmpty = true;

  constructor(files: Files, path: FilePath, exportedAt: string) {
    this.writer = files.openWriter(path);
    this.bufferedText = `{"schemaVersion":${BACKUP_SCHEMA_VERSION},"exportedAt":"${exportedAt}"`;
  }

  startTable(tableName: TableName): void {
    this.appendText(`,\n"${tableName}":[`);
    this.isTableEmpty = true;
  }

  writeRecord(json: string): void {
    this.appendText(`${this.isTableEmpty ? '' : ','}\n${json}`);
    this.isTableEmpty = false;
  }

  /** Adds `base64` to the object in `json`. It needs no escaping, so it bypasses the serializer. */
  writePhoto(json: string, base64: string): void {
    this.writeRecord(`${json.slice(0, -1)},"base64":"`);
    this.flushText();
    this.writeText(base64);
    this.appendText('"}');
  }

  endTable(): void {
    this.appendText(']');
  }

  /** Ends the top-level object with `fields`. */
  endObject(fields: Record<string, string | number>): void {
    for (const [key, value] of Object.entries(fields)) {
      this.appendText(`,\n"${key}":${JSON.stringify(value)}`);
    }
    this.appendText('}\n');
    this.flushText();
  }

  /** Writes the buffered text and returns the size of the file so far. */
  flushText(): number {
    this.writeText(this.bufferedText);
    this.bufferedText = '';
    return this.writtenByteCount;
  }

  close(): void {
    this.writer.close();
  }

  private appendText(text: string): void {
    this.bufferedText += text;
    if (this.bufferedText.length >= BUFFER_LENGTH) this.flushText();
  }

  private writeText(text: string): void {
    const bytes = this.encoder.encode(text);
    this.writer.writeBytes(bytes);
    this.writtenByteCount += bytes.length;
  }
}
