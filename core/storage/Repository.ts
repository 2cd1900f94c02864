// Holds the records in memory and persists each commit as one write-ahead log entry.

import type { KeyValueStore } from '../../services/keyValueStore';
import type { Clock } from '../../services/system';
import { createObservable, type Observable, type WritableObservable } from '../../utils/observable';
import type { Settings } from '../records/types';
import { applyChangeSet, type ChangeSet } from './changeSet';
import { createTables, type Records, TABLE_NAMES, type TableName, type Tables } from './records';
import {
  getLogKey,
  getTableKey,
  isStoreUninitialized,
  listSequenceNumbers,
  type LogEntry,
  type Manifest,
  MANIFEST_KEY,
  readStore,
  SCHEMA_VERSION,
  SETTINGS_KEY,
} from './storeLayout';

const MAX_LOG_CHARACTER_COUNT = 1_000_000;
const CHECKPOINT_INTERVAL_MS = 60 * 60 * 1000;

export class Repository {
  private readonly store: KeyValueStore;
  private readonly clock: Clock;
  private readonly tables: Tables;
  private readonly publishedRecords: WritableObservable<Records>;
  private readonly changedTableNames = new Set<TableName>();
  private manifest: Manifest;
  private settings: Settings;
  private sequenceNumber: number;
  private logCharacterCount = 0;

  /** Loads `store`, or initializes it if it is new. Throws if it is unreadable or too new. */
  constructor(store: KeyValueStore, clock: Clock, initialSettings: Settings) {
    this.store = store;
    this.clock = clock;
    if (isStoreUninitialized(store)) {
      for (const tableName of TABLE_NAMES) store.setString(getTableKey(tableName), '[]');
      this.writeManifest(initialSettings, 0);
    }

    const { manifest, settings, dataset, logEntries } = readStore(store);
    this.manifest = manifest;
    this.settings = settings;
    this.sequenceNumber = manifest.sequenceNumber;
    this.tables = createTables(dataset);
    for (const entry of logEntries) this.applyLogEntry(entry);
    this.publishedRecords = createObservable<Records>({ ...this.tables, settings: this.settings });
  }

  get records(): Observable<Records> {
    return this.publishedRecords;
  }

  /** Memory changes only after the write succeeds, so a failed commit changes nothing. */
  commitChangeSet(changeSet: ChangeSet): void {
    const sequenceNumber = this.sequenceNumber + 1;
    const json = JSON.stringify(changeSet);
    this.store.setString(getLogKey(sequenceNumber), json);
    this.applyLogEntry({ sequenceNumber, changeSet, characterCount: json.length });
    this.publishedRecords.setValue({ ...this.tables, settings: this.settings });
  }

  isLogOverLimit(): boolean {
    return this.logCharacterCount > MAX_LOG_CHARACTER_COUNT;
  }

  isCheckpointStale(): boolean {
    const ageMs = this.clock.getNow().getTime() - Date.parse(this.manifest.checkpointedAt);
    return this.logCharacterCount > 0 && Math.abs(ageMs) > CHECKPOINT_INTERVAL_MS;
  }

  /** Folds the log into the table documents. Replay is idempotent, so any step may be the last. */
  writeCheckpoint(): void {
    for (const tableName of this.changedTableNames) {
      this.store.setString(getTableKey(tableName), JSON.stringify(this.tables[tableName].getAll()));
    }
    this.manifest = this.writeManifest(this.settings, this.sequenceNumber);
    this.changedTableNames.clear();
    this.logCharacterCount = 0;
    for (const sequenceNumber of listSequenceNumbers(this.store)) {
      this.store.remove(getLogKey(sequenceNumber));
    }
  }

  private applyLogEntry({ sequenceNumber, changeSet, characterCount }: LogEntry): void {
    for (const tableName of applyChangeSet(this.tables, changeSet)) {
      this.changedTableNames.add(tableName);
    }
    this.settings = { ...this.settings, ...changeSet.settings };
    this.sequenceNumber = sequenceNumber;
    this.logCharacterCount += characterCount;
  }

  private writeManifest(settings: Settings, sequenceNumber: number): Manifest {
    const checkpointedAt = this.clock.getNow().toISOString();
    const manifest = { schemaVersion: SCHEMA_VERSION, sequenceNumber, checkpointedAt };
    this.store.setString(SETTINGS_KEY, JSON.stringify(settings));
    this.store.setString(MANIFEST_KEY, JSON.stringify(manifest));
    return manifest;
  }
}
