// Holds the records in memory and persists each commit as one write-ahead log entry.

import type { Services } from '../../services';
import type { Files } from '../../services/files';
import type { KeyValueStore } from '../../services/keyValueStore';
import type { Clock } from '../../services/system';
import { createObservable, type Observable, type WritableObservable } from '../../utils/observable';
import type { Settings } from '../records/types';
import { applyChangeSet, type ChangeSet } from './changeSet';
import {
  createDataset,
  createTables,
  getDataset,
  type Records,
  type TableName,
  type Tables,
} from './records';
import { deleteSnapshots, listSnapshots, writeSnapshot } from './snapshots';
import {
  createManifest,
  deleteLog,
  getLogKey,
  isStoreUninitialized,
  listSequenceNumbers,
  type LogEntry,
  type Manifest,
  readCheckpoint,
  readLastChangeSet,
  readLog,
  UnreadableStoreError,
  writeDocuments,
} from './storeLayout';

const MAX_LOG_CHARACTER_COUNT = 1_000_000;
const CHECKPOINT_INTERVAL_MS = 60 * 60 * 1000;
/** Below this snapshot size, a checkpoint is cheap enough to run on every move to the background. */
const SMALL_SNAPSHOT_BYTE_COUNT = 1_000_000;

export type StorageServices = Pick<Services, 'clock' | 'files' | 'keyValueStores'>;

export class Repository {
  /** The newest change set in the log at launch, or an empty one. */
  readonly lastLoggedChangeSet: ChangeSet;
  private readonly store: KeyValueStore;
  private readonly files: Files;
  private readonly clock: Clock;
  private readonly tables: Tables;
  private readonly publishedRecords: WritableObservable<Records>;
  private readonly changedTableNames = new Set<TableName>();
  private manifest: Manifest;
  private settings: Settings;
  private sequenceNumber: number;
  private logCharacterCount = 0;

  /** Loads the store, or initializes it if it is new. Throws if it is unreadable or too new. */
  constructor({ clock, files, keyValueStores }: StorageServices, initialSettings: Settings) {
    this.store = keyValueStores.main;
    this.files = files;
    this.clock = clock;

    // An empty store beside a snapshot is not new: MMKV has emptied it after corruption.
    const [newestSnapshot] = listSnapshots(files);
    if (!newestSnapshot && isStoreUninitialized(this.store)) {
      writeDocuments(this.store, {
        manifest: createManifest(0, clock.getNow()),
        settings: initialSettings,
        dataset: createDataset(() => []),
      });
    }

    const { manifest, settings, dataset } = readCheckpoint(this.store);
    if (newestSnapshot && newestSnapshot.sequenceNumber > manifest.sequenceNumber) {
      throw new UnreadableStoreError('manifest');
    }
    this.manifest = manifest;
    this.settings = settings;
    this.sequenceNumber = manifest.sequenceNumber;
    this.tables = createTables(dataset);
    for (const entry of readLog(this.store, manifest)) this.applyLogEntry(entry);
    this.lastLoggedChangeSet = readLastChangeSet(this.store);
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

  isBackgroundCheckpointDue(): boolean {
    const [newestSnapshot] = listSnapshots(this.files);
    if (!newestSnapshot) return this.sequenceNumber > 0;
    // The log is deleted last, so an empty log proves that the last checkpoint completed.
    if (listSequenceNumbers(this.store).length === 0) return false;
    const ageMs = this.clock.getNow().getTime() - Date.parse(this.manifest.checkpointedAt);
    return (
      Math.abs(ageMs) > CHECKPOINT_INTERVAL_MS ||
      this.files.getByteCount(newestSnapshot.path) < SMALL_SNAPSHOT_BYTE_COUNT
    );
  }

  /** Folds the log into the documents and a snapshot. Any step may be the last one that runs. */
  writeCheckpoint(): void {
    const manifest = createManifest(this.sequenceNumber, this.clock.getNow());
    const changedTables = Object.fromEntries(
      [...this.changedTableNames].map((name) => [name, this.tables[name].getAll()]),
    );
    writeDocuments(this.store, { manifest, settings: this.settings, dataset: changedTables });
    this.changedTableNames.clear();

    const snapshotPath = writeSnapshot(this.files, {
      manifest,
      settings: this.settings,
      dataset: getDataset(this.tables),
    });
    deleteSnapshots(this.files, snapshotPath);
    deleteLog(this.store);
    // MMKV's file keeps its largest size until it is trimmed.
    if (this.isLogOverLimit()) this.trimStore();
    this.manifest = manifest;
    this.logCharacterCount = 0;
  }

  /** Compacts the store's file, which also drops the values that were replaced or removed. */
  trimStore(): void {
    this.store.trim();
  }

  private applyLogEntry({ sequenceNumber, changeSet, characterCount }: LogEntry): void {
    for (const tableName of applyChangeSet(this.tables, changeSet)) {
      this.changedTableNames.add(tableName);
    }
    this.settings = { ...this.settings, ...changeSet.settings };
    this.sequenceNumber = sequenceNumber;
    this.logCharacterCount += characterCount;
  }
}
