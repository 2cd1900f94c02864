// Reads the store's documents: the manifest, the settings, one document per table, and the log.

import type { KeyValueStore } from '../../services/keyValueStore';
import type { Settings } from '../records/types';
import type { ChangeSet } from './changeSet';
import { type Dataset, TABLE_NAMES, type TableName } from './records';

export const SCHEMA_VERSION = 1;
export const MANIFEST_KEY = 'manifest';
export const SETTINGS_KEY = 'settings';
const LOG_KEY_PREFIX = 'log.';

export interface Manifest {
  schemaVersion: number;
  /** The last log entry that the table documents include. */
  sequenceNumber: number;
  checkpointedAt: string;
}

export interface LogEntry {
  sequenceNumber: number;
  changeSet: ChangeSet;
  characterCount: number;
}

export interface StoreContents {
  manifest: Manifest;
  settings: Settings;
  dataset: Dataset;
  /** The entries after `manifest.sequenceNumber`, oldest first. */
  logEntries: LogEntry[];
}

export class UnreadableStoreError extends Error {
  constructor(key: string, options?: ErrorOptions) {
    super(`Store key ${key} is missing or malformed`, options);
  }
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported ${SCHEMA_VERSION}`);
  }
}

export function getTableKey(tableName: TableName): string {
  return `table.${tableName}`;
}

export function getLogKey(sequenceNumber: number): string {
  return `${LOG_KEY_PREFIX}${sequenceNumber}`;
}

/** Returns the sequence numbers of the stored log entries in ascending order. */
export function listSequenceNumbers(store: KeyValueStore): number[] {
  return store
    .getAllKeys()
    .filter((key) => key.startsWith(LOG_KEY_PREFIX))
    .map((key) => Number(key.slice(LOG_KEY_PREFIX.length)))
    .sort((a, b) => a - b);
}

/** True if the store holds no manifest and no records, as before or during its initialization. */
export function isStoreUninitialized(store: KeyValueStore): boolean {
  return (
    store.getString(MANIFEST_KEY) === undefined &&
    listSequenceNumbers(store).length === 0 &&
    TABLE_NAMES.every((tableName) => (store.getString(getTableKey(tableName)) ?? '[]') === '[]')
  );
}

/** Checks only the shape of each document. Validating every record makes launch nine times slower. */
export function readStore(store: KeyValueStore): StoreContents {
  const manifest = readDocument<Manifest>(store, MANIFEST_KEY, hasManifestShape);
  if (manifest.schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(manifest.schemaVersion);

  const dataset = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, readDocument(store, getTableKey(name), Array.isArray)]),
  ) as Dataset;
  const logEntries = listSequenceNumbers(store)
    .filter((sequenceNumber) => sequenceNumber > manifest.sequenceNumber)
    .map((sequenceNumber): LogEntry => {
      const key = getLogKey(sequenceNumber);
      const changeSet = readDocument<ChangeSet>(store, key, isObject);
      return { sequenceNumber, changeSet, characterCount: store.getString(key)?.length ?? 0 };
    });
  return { manifest, settings: readDocument(store, SETTINGS_KEY, isObject), dataset, logEntries };
}

function readDocument<Document>(
  store: KeyValueStore,
  key: string,
  hasExpectedShape: (value: unknown) => boolean,
): Document {
  let value: unknown;
  try {
    value = JSON.parse(store.getString(key) ?? '');
  } catch (error) {
    throw new UnreadableStoreError(key, { cause: error });
  }
  if (!hasExpectedShape(value)) throw new UnreadableStoreError(key);
  return value as Document;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function hasManifestShape(value: unknown): boolean {
  return (
    isObject(value) &&
    Number.isInteger(value.schemaVersion) &&
    Number.isInteger(value.sequenceNumber)
  );
}
