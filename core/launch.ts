// Deletes temporary files and opens the store, which it first recovers if it is damaged.

import type { Services } from '../services';
import { type AppCore, createAppCore, getInitialSettings } from './appCore';
import { deleteUncommittedPhotos } from './backup/pendingPhotos';
import { classifyWriteError, StorageFullError } from './storage/diskSpace';
import { recoverStore } from './storage/recovery';
import { NewerSchemaError, UnreadableStoreError } from './storage/storeLayout';
import { deleteTemporaryFiles } from './storage/temporaryFiles';

export type LaunchFailure = 'unreadableStore' | 'newerSchema' | 'storageFull';

type LaunchResult = { core: AppCore } | { failure: LaunchFailure };

export function launchCore(services: Services): LaunchResult {
  deleteTemporaryFiles(services.files);
  try {
    const core = openOrRecoverStore(services);
    deleteUncommittedPhotos(core);
    return { core };
  } catch (error) {
    if (error instanceof NewerSchemaError) return { failure: 'newerSchema' };
    if (error instanceof UnreadableStoreError) return { failure: 'unreadableStore' };
    const isDiskFull = classifyWriteError(services.files, error) instanceof StorageFullError;
    return { failure: isDiskFull ? 'storageFull' : 'unreadableStore' };
  }
}

function openOrRecoverStore(services: Services): AppCore {
  try {
    return createAppCore(services);
  } catch (error) {
    if (!(error instanceof UnreadableStoreError)) throw error;
    recoverStore(services, getInitialSettings(services.system.locale));
    return createAppCore(services);
  }
}
