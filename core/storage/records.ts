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

export type RowCounts = Record<TableName, number>;

export type Tables = { [Name in TableName]: Table<RowByTableName[Name]> };

export type TableReaders = { readonly [Name in TableName]: TableReader<RowByTableName[Name]> };

/** Each commit publishes a new `Records` object. Its tables always read the latest state. */
export type Records = TableReaders & { readonly settings: Settings };

/** Builds a data set from the rows that `getRows` returns for each table. */
export function createDataset(
  getRows: <Name extends TableName>(tableName: Name) => readonly RowByTableName[Name][],
): Dataset {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, [...getRows(name)]])) as Dataset;
}

/** Returns the current rows of `tables`. Later commits do not change the result. */
export function getDataset(tables: TableReaders): Dataset {
  return createDataset((tableName) => tables[tableName].getAll());
}

export function countRows(dataset: Dataset): RowCounts {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, dataset[name].length])) as RowCounts;
}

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
