// A change set is the unit of a commit: it is applied wholly or not at all.

import type { FilePath } from '../../services/files';
import type { Settings } from '../records/types';
import { type Dataset, TABLE_NAMES, type TableName, type Tables } from './records';

export interface ChangeSet {
  upserts?: Partial<Dataset>;
  /** Record ids by table. A delete takes precedence over an upsert of the same id. */
  deletes?: Partial<Record<TableName, string[]>>;
  settings?: Partial<Settings>;
  /** The photo files to delete once the change set is committed. */
  deletedFilePaths?: FilePath[];
  /** Marks the commit of "Delete all data", so that a launch can finish its cleanup. */
  isErasure?: boolean;
}

/** Combines `changeSets` into one. Of several upserts of one id, the last wins. */
export function mergeChangeSets(changeSets: readonly ChangeSet[]): ChangeSet {
  const upserts: Partial<Dataset> = {};
  const deletes: Partial<Record<TableName, string[]>> = {};
  const settings: Partial<Settings> = {};
  const deletedFilePaths: FilePath[] = [];

  for (const changeSet of changeSets) {
    if (changeSet.upserts) appendEntries(upserts, changeSet.upserts);
    if (changeSet.deletes) appendEntries(deletes, changeSet.deletes);
    Object.assign(settings, changeSet.settings);
    for (const filePath of changeSet.deletedFilePaths ?? []) deletedFilePaths.push(filePath);
  }
  return { upserts, deletes, settings, deletedFilePaths };
}

/** Applies the record changes of `changeSet` and returns the names of the tables that changed. */
export function applyChangeSet(tables: Tables, changeSet: ChangeSet): TableName[] {
  const changedTableNames = TABLE_NAMES.filter(
    (tableName) => changeSet.upserts?.[tableName]?.length || changeSet.deletes?.[tableName]?.length,
  );
  for (const tableName of changedTableNames) applyToTable(tables, changeSet, tableName);
  return changedTableNames;
}

function applyToTable<Name extends TableName>(
  tables: Tables,
  { upserts = {}, deletes = {} }: ChangeSet,
  tableName: Name,
): void {
  const rows: Dataset[Name] | undefined = upserts[tableName];
  tables[tableName].applyChanges(rows ?? [], deletes[tableName] ?? []);
}

function appendEntries(
  target: Partial<Record<TableName, unknown[]>>,
  source: Partial<Record<TableName, unknown[]>>,
): void {
  for (const tableName of Object.keys(source) as TableName[]) {
    // A spread into `push` would exceed the argument limit on a large import.
    for (const entry of source[tableName] ?? []) (target[tableName] ??= []).push(entry);
  }
}
