// The reasons for which chosen files cannot be imported.

import { UserFacingError } from '../errors';
import type { TableName } from '../storage/records';

export class BackupFileError extends UserFacingError {
  /** The cause, in the user's words, shown beneath `userMessage`. */
  readonly detail: string;

  constructor(detail: string, userMessage = 'File not recognised') {
    super(`Backup is invalid: ${detail}`, userMessage);
    this.detail = detail;
  }
}

const RECORD_NOUNS: Record<TableName, string> = {
  collections: 'Collection',
  items: 'Item',
  events: 'Event',
  values: 'Value',
  reminders: 'Reminder',
  photos: 'Photo',
};

const MAX_QUOTED_LENGTH = 60;

/** Identifies a record by its table and zero-based index in the file. */
export interface RecordLocation {
  tableName: TableName;
  index: number;
  record: unknown;
}

/** Creates an error such as: Item 3 (“Datejust”), field “category”: … */
export function createRecordError(
  { tableName, index, record }: RecordLocation,
  fieldName: string,
  reason: string,
): BackupFileError {
  const { title, name } = (record ?? {}) as { title?: unknown; name?: unknown };
  const label = title ?? name;
  const labelText = typeof label === 'string' && label !== '' ? ` (${quoteText(label)})` : '';
  const fieldText = fieldName === '' ? '' : `, field ${quoteText(fieldName)}`;
  return new BackupFileError(
    `${RECORD_NOUNS[tableName]} ${index + 1}${labelText}${fieldText}: ${reason}.`,
  );
}

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
