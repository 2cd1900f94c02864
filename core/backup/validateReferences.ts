// Checks that the ids in a backup are unique and that its references resolve.

import { TABLE_NAMES, type TableName } from '../storage/records';
import { createRecordError, quoteText } from './errors';
import type { PartRows } from './readPart';

/** `coverPhotoId` and `acquiredEventId` are absent, because an import rebuilds them. */
const REFERENCES: readonly [tableName: TableName, fieldName: string, targetName: TableName][] = [
  ['items', 'collectionId', 'collections'],
  ['events', 'itemId', 'items'],
  ['values', 'itemId', 'items'],
  ['values', 'eventId', 'events'],
  ['reminders', 'collectionId', 'collections'],
  ['reminders', 'itemId', 'items'],
  ['photos', 'itemId', 'items'],
  ['photos', 'eventId', 'events'],
];

export function validateReferences(rows: PartRows): void {
  const idsByTableName = new Map(TABLE_NAMES.map((name) => [name, collectUniqueIds(rows, name)]));

  for (const [tableName, fieldName, targetName] of REFERENCES) {
    const targetIds = idsByTableName.get(targetName);
    rows[tableName].forEach((record, index) => {
      const id = (record as Record<string, unknown>)[fieldName];
      if (typeof id !== 'string' || targetIds?.has(id)) return;
      const reason = `None of the file’s ${targetName} has the id ${quoteText(id)}`;
      throw createRecordError({ tableName, index, record }, fieldName, reason);
    });
  }
  assertEventsShareItem(rows);
}

function collectUniqueIds(rows: PartRows, tableName: TableName): Set<string> {
  const ids = new Set<string>();
  rows[tableName].forEach((record, index) => {
    if (ids.has(record.id)) {
      const reason = `The id ${quoteText(record.id)} appears twice`;
      throw createRecordError({ tableName, index, record }, 'id', reason);
    }
    ids.add(record.id);
  });
  return ids;
}

function assertEventsShareItem(rows: PartRows): void {
  const itemIdsByEventId = new Map(rows.events.map(({ id, itemId }) => [id, itemId]));
  for (const tableName of ['values', 'photos'] as const) {
    rows[tableName].forEach((record, index) => {
      if (record.eventId === null || itemIdsByEventId.get(record.eventId) === record.itemId) return;
      const reason = 'The event belongs to another item';
      throw createRecordError({ tableName, index, record }, 'eventId', reason);
    });
  }
}
