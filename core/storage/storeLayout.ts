// Reads and writes the store's documents: the manifest, the settings, one document per table, and the log.

import type { KeyValueStore } from '../../services/keyValueStore';
import type { Settings } from '../records/types';
import type { ChangeSet } from './changeSet';
import { type Dataset, TABLE_NAMES, type TableName } from './records';

const SCHEMA_VERSION = 1;
const MANIFEST_KEY = 'manifest';
const SETTINGS_KEY = 'settings';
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

/** The state as of one sequence number. The store's documents hold one, and so does a snapshot. */
export interface Checkpoint {
  manifest: Manifest;
  settings: Settings;
  dataset: Dataset;
}

export class UnreadableStoreError extends Error {
  constructor(key: string, options?: ErrorOptions) {
    super(`Store key ${key} is missing, malformed or outdated`, options);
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

export function createManifest(sequenceNumber: number, now: Date): Manifest {
  return { schemaVersion: SCHEMA_VERSION, sequenceNumber, checkpointedAt: now.toISOString() };
}

export function readManifest(store: KeyValueStore): Manifest {
  const manifest = readDocument<Manifest>(store, MANIFEST_KEY, hasManifestShape);
  assertSupportedSchema(manifest);
  return manifest;
}

export function assertSupportedSchema({ schemaVersion }: Manifest): void {
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);
}

/** Checks only the shape of each document. Validating every record makes launch nine times slower. */
export function readCheckpoint(store: KeyValueStore): Checkpoint {
  const manifest = readManifest(store);
  const dataset = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, readDocument(store, getTableKey(name), Array.isArray)]),
  ) as Dataset;
  return { manifest, settings: readDocument(store, SETTINGS_KEY, isObject), dataset };
}

/** Writes the manifest last. A table that is absent from `dataset` keeps its document. */
export function writeDocuments(
  store: KeyValueStore,
  { manifest, settings, dataset }: Omit<Checkpoint, 'dataset'> & { dataset: Partial<Dataset> },
): void {
  for (const tableName of TABLE_NAMES) {
    const rows = dataset[tableName];
    if (rows) store.setString(getTableKey(tableName), JSON.stringify(rows));
  }
  store.setString(SETTINGS_KEY, JSON.stringify(settings));
  store.setString(MANIFEST_KEY, JSON.stringify(manifest));
}

export function readLogEntry(store: KeyValueStore, sequenceNumber: number): LogEntry {
  const key = getLogKey(sequenceNumber);
  const changeSet = readDocument<ChangeSet>(store, key, isObject);
  return { sequenceNumber, changeSet, characterCount: store.getString(key)?.length ?? 0 };
}

/** Returns the entries after `manifest`, oldest first. Throws if their numbers have a gap. */
export function readLog(store: KeyValueStore, manifest: Manifest): LogEntry[] {
  return listSequenceNumbers(store)
    .filter((sequenceNumber) => sequenceNumber > manifest.sequenceNumber)
    .map((_, index) => readLogEntry(store, manifest.sequenceNumber + 1 + index));
}

/** Returns the newest logged change set, even if a checkpoint includes it, or an empty one. */
export function readLastChangeSet(store: KeyValueStore): ChangeSet {
  const sequenceNumber = listSequenceNumbers(store).at(-1);
  return sequenceNumber === undefined ? {} : readLogEntry(store, sequenceNumber).changeSet;
}

/** Deletes the oldest entry first, so an interruption leaves no gap. */
export function deleteLog(store: KeyValueStore): void {
  for (const sequenceNumber of listSequenceNumbers(store)) store.remove(getLogKey(sequenceNumber));
}

/** Deletes the records' documents and the log. Other keys remain. */
export function deleteDocuments(store: KeyValueStore): void {
  for (const key of [MANIFEST_KEY, SETTINGS_KEY, ...TABLE_NAMES.map(getTableKey)]) {
    store.remove(key);
  }
  deleteLog(store);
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

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function hasManifestShape(value: unknown): boolean {
  return (
    isObject(value) &&
    Number.isInteger(value.schemaVersion) &&
    Number.isInteger(value.sequenceNumber)
  );
}
