// Rebuilds a damaged store from the newest readable checkpoint and every readable log entry.

import { z } from 'zod';

import type { Services } from '../../services';
import { rebuildDerivedFields } from '../records/derivedFields';
import type { Settings } from '../records/types';
import { applyChangeSet } from './changeSet';
import { copyDamagedStore, DAMAGED_STORE_DIRECTORY } from './damagedStore';
import { type Preference, Preferences } from './Preferences';
import { createDataset, createTables, getDataset } from './records';
import { repairReferences } from './repairReferences';
import { deleteSnapshots, listSnapshots, readSnapshot, writeSnapshot } from './snapshots';
import {
  type Checkpoint,
  createManifest,
  deleteLog,
  listSequenceNumbers,
  type LogEntry,
  readCheckpoint,
  readLogEntry,
  readManifest,
  UnreadableStoreError,
  writeDocuments,
} from './storeLayout';

const recoveryReportSchema = z.object({
  /** The time of the checkpoint that was restored, or null if the log alone was replayed. */
  checkpointedAt: z.string().nullable(),
  replayedEntryCount: z.number(),
  /** The log entries known to be lost. Entries lost from the end of the log leave no trace. */
  lostEntryCount: z.number(),
});

export type RecoveryReport = z.infer<typeof recoveryReportSchema>;

/** Holds the report until the user has read it, also across a relaunch. */
export const RECOVERY_REPORT: Preference<RecoveryReport | null> = {
  key: 'recoveryReport',
  schema: recoveryReportSchema.nullable(),
  defaultValue: null,
};

/** Throws `UnreadableStoreError` or `NewerSchemaError` without writing if it cannot recover. */
export function recoverStore(services: Services, initialSettings: Settings): void {
  const { clock, keyValueStores, system } = services;
  const store = keyValueStores.main;
  const checkpoint = findNewestCheckpoint(services);
  const firstSequenceNumber = (checkpoint?.manifest.sequenceNumber ?? 0) + 1;
  const logEntries = listSequenceNumbers(store)
    .filter((sequenceNumber) => sequenceNumber >= firstSequenceNumber)
    .flatMap((sequenceNumber) => attemptRead(() => readLogEntry(store, sequenceNumber)) ?? []);
  // Before the first checkpoint, the log holds the whole history.
  if (!checkpoint && logEntries[0]?.sequenceNumber !== 1) throw new UnreadableStoreError('log.1');

  const { dataset, settings } = replayLog(
    checkpoint ?? { dataset: createDataset(() => []), settings: initialSettings },
    logEntries,
  );
  const lastSequenceNumber = getLastSequenceNumber(services);
  const now = clock.getNow();
  const report: RecoveryReport = {
    checkpointedAt: firstSequenceNumber > 1 ? (checkpoint?.manifest.checkpointedAt ?? null) : null,
    replayedEntryCount: logEntries.length,
    lostEntryCount: lastSequenceNumber - firstSequenceNumber + 1 - logEntries.length,
  };
  writeRecoveredState(services, report, {
    manifest: createManifest(lastSequenceNumber + 1, now),
    settings,
    dataset: rebuildDerivedFields(repairReferences(dataset, now, system.createId)),
  });
}

function findNewestCheckpoint({ files, keyValueStores }: Services): Checkpoint | undefined {
  const storedCheckpoint = attemptRead(() => readCheckpoint(keyValueStores.main));
  const storedSequenceNumber = storedCheckpoint?.manifest.sequenceNumber ?? -1;
  for (const { path, sequenceNumber } of listSnapshots(files)) {
    if (sequenceNumber <= storedSequenceNumber) break;
    const snapshot = readSnapshot(files, path);
    if (snapshot) return snapshot;
  }
  return storedCheckpoint;
}

/** Returns the highest sequence number that the manifest, the log or a snapshot mentions. */
function getLastSequenceNumber({ files, keyValueStores: { main: store } }: Services): number {
  return Math.max(
    attemptRead(() => readManifest(store))?.sequenceNumber ?? 0,
    listSequenceNumbers(store).at(-1) ?? 0,
    listSnapshots(files)[0]?.sequenceNumber ?? 0,
  );
}

type StoredState = Omit<Checkpoint, 'manifest'>;

function replayLog(state: StoredState, logEntries: readonly LogEntry[]): StoredState {
  const tables = createTables(state.dataset);
  const settings = { ...state.settings };
  for (const { changeSet } of logEntries) {
    applyChangeSet(tables, changeSet);
    Object.assign(settings, changeSet.settings);
  }
  return { dataset: getDataset(tables), settings };
}

function writeRecoveredState(
  services: Services,
  report: RecoveryReport,
  checkpoint: Checkpoint,
): void {
  const { files, keyValueStores } = services;
  const store = keyValueStores.main;
  copyDamagedStore(services, DAMAGED_STORE_DIRECTORY);

  // An unread report comes from an interrupted recovery, and describes the original damage.
  const preferences = new Preferences(store);
  if (!preferences.getValue(RECOVERY_REPORT)) preferences.setValue(RECOVERY_REPORT, report);

  // The snapshot is newer than the manifest until the end, so an interruption recovers from it.
  const snapshotPath = writeSnapshot(files, checkpoint);
  deleteLog(store);
  writeDocuments(store, checkpoint);
  deleteSnapshots(files, snapshotPath);
}

function attemptRead<Value>(readValue: () => Value): Value | undefined {
  try {
    return readValue();
  } catch (error) {
    if (error instanceof UnreadableStoreError) return undefined;
    throw error;
  }
}
