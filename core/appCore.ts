// Composes the long-lived objects of the app from its services.

import { CURRENCY_CODES, FALLBACK_CURRENCY } from '../constants/currencies';
import type { Services } from '../services';
import { createSerialQueue } from '../utils/async';
import { createFormatter, type Formatter, type Locale } from '../utils/formatter';
import { Thumbnails } from './photos/Thumbnails';
import type { Operation, OperationContext } from './records/operation';
import type { Settings } from './records/types';
import { commitWithFiles, deletePhotoFiles } from './storage/commitWithFiles';
import { eraseAllData, finishErasure } from './storage/erasure';
import { Preferences } from './storage/Preferences';
import { Repository } from './storage/Repository';
import { attemptDeletion } from './storage/temporaryFiles';
import { Subscription } from './subscription/Subscription';

export interface AppCore {
  services: Services;
  formatter: Formatter;
  preferences: Preferences;
  repository: Repository;
  subscription: Subscription;
  thumbnails: Thumbnails;
  getOperationContext: () => OperationContext;
  /** Runs `operation` on the latest records and commits its change set. Calls run in order. */
  commitOperation: (operation: Operation) => Promise<void>;
  /** Deletes all records, files and preferences. The lock and the entitlement remain. */
  deleteAllData: () => Promise<void>;
}

/** Opens the store. Throws `UnreadableStoreError` or `NewerSchemaError` without writing to it. */
export function createAppCore(services: Services): AppCore {
  const { clock, files, keyValueStores, system } = services;
  const initialSettings = getInitialSettings(system.locale);
  const repository = new Repository(services, initialSettings);
  const preferences = new Preferences(keyValueStores.main);
  const subscription = new Subscription(services);
  const enqueueCommit = createSerialQueue();

  // The process can be killed between a commit and the cleanup that follows it.
  const { deletedFilePaths = [], isErasure } = repository.lastLoggedChangeSet;
  deletePhotoFiles(files, deletedFilePaths);
  if (isErasure) attemptDeletion(() => finishErasure({ files, preferences, repository }));

  function getOperationContext(): OperationContext {
    return {
      records: repository.records.getValue(),
      now: clock.getNow(),
      isPlusActive: subscription.isPlusActive.getValue(),
      createId: system.createId,
    };
  }

  return {
    services,
    formatter: createFormatter(system.locale),
    preferences,
    repository,
    subscription,
    thumbnails: new Thumbnails(services),
    getOperationContext,
    commitOperation: (operation) =>
      enqueueCommit(() => commitWithFiles(repository, files, operation(getOperationContext()))),
    deleteAllData: () =>
      enqueueCommit(async () => eraseAllData({ files, preferences, repository }, initialSettings)),
  };
}

export function getInitialSettings({ currencyCode }: Locale): Settings {
  const isKnownCurrency = currencyCode !== null && CURRENCY_CODES.has(currencyCode);
  return { defaultCurrency: isKnownCurrency ? currencyCode : FALLBACK_CURRENCY, onboarded: false };
}
