// Limits the store to the number of records that an import accepts, so that every export opens.

import { UserFacingError } from '../errors';
import type { BaseRecord } from '../records/types';
import type { ChangeSet } from './changeSet';
import { TABLE_NAMES, type TableReaders } from './records';
import type { TableReader } from './Table';

export const MAX_RECORD_COUNT = 500_000;

/** Throws if `changeSet` adds records beyond the limit. Edits and deletions always pass. */
export function assertRecordLimit(tables: TableReaders, { upserts, deletes }: ChangeSet): void {
  let storedCount = 0;
  let addedCount = 0;
  for (const name of TABLE_NAMES) {
    storedCount += tables[name].rowCount;
    addedCount += getRowCountChange(tables[name], upserts?.[name], deletes?.[name]);
  }
  const recordCount = storedCount + addedCount;
  if (addedCount <= 0 || recordCount <= MAX_RECORD_COUNT) return;
  throw new UserFacingError(
    `recordCount must be at most ${MAX_RECORD_COUNT}, received ${recordCount}`,
    'Vitrine holds up to half a million items, photos, events and values. Delete some to add more.',
  );
}

function getRowCountChange(
  table: TableReader<BaseRecord>,
  upsertedRows: readonly BaseRecord[] = [],
  deletedIds: readonly string[] = [],
): number {
  const insertedIds = upsertedRows.map(({ id }) => id).filter((id) => !table.getById(id));
  const removedIds = deletedIds.filter((id) => table.getById(id));
  return new Set(insertedIds).size - new Set(removedIds).size;
}
