// An operation validates its input, applies the rules and returns one change set. It writes nothing.

import type { ChangeSet } from '../storage/changeSet';
import type { Records } from '../storage/records';
import type { BaseRecord } from './types';

export interface OperationContext {
  records: Records;
  now: Date;
  isPlusActive: boolean;
  createId: () => string;
}

export type Operation = (context: OperationContext) => ChangeSet;

/** Returns the timestamps of a record saved at `now`, keeping `storedRecord`'s creation time. */
export function getTimestamps(
  now: Date,
  storedRecord?: BaseRecord,
): Pick<BaseRecord, 'createdAt' | 'updatedAt'> {
  const updatedAt = now.toISOString();
  return { createdAt: storedRecord?.createdAt ?? updatedAt, updatedAt };
}

export function updateRecord<Row extends BaseRecord>(
  record: Row,
  changes: Partial<Row>,
  now: Date,
): Row {
  return { ...record, ...changes, updatedAt: now.toISOString() };
}
