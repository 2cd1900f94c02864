// The set of tables, and the read-only view of them that the rest of the app uses.

import type {
  Collection,
  Item,
  Photo,
  ProvenanceEvent,
  Reminder,
  Settings,
  ValueEntry,
} from '../records/types';
import { Table, type TableReader } from './Table';

export interface RowByTableName {
  collections: Collection;
  items: Item;
  events: ProvenanceEvent;
  values: ValueEntry;
  reminders: Reminder;
  photos: Photo;
}

export type TableName = keyof RowByTableName;

export const TABLE_NAMES: readonly TableName[] = [
  'collections',
  'items',
  'events',
  'values',
  'reminders',
  'photos',
];

/** The rows of every table as plain arrays. */
export type Dataset = { [Name in TableName]: RowByTableName[Name][] };

export type Tables = { [Name in TableName]: Table<RowByTableName[Name]> };

/** Each commit publishes a new `Records` object. Its tables always read the latest state. */
export type Records = { readonly [Name in TableName]: TableReader<RowByTableName[Name]> } & {
  readonly settings: Settings;
};

export function createTables(dataset: Partial<Dataset>): Tables {
  return {
    collections: new Table(dataset.collections ?? [], () => null),
    items: new Table(dataset.items ?? [], (item) => item.collectionId),
    events: new Table(dataset.events ?? [], (event) => event.itemId),
    values: new Table(dataset.values ?? [], (entry) => entry.itemId),
    reminders: new Table(dataset.reminders ?? [], (reminder) => reminder.itemId),
    photos: new Table(dataset.photos ?? [], (photo) => photo.itemId),
  };
}
