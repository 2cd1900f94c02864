// Mirrors the fake stores and the documents directory to IndexedDB, so that they survive a reload.

import { clear, del, entries, set } from 'idb-keyval';

import type { FilePath } from '../../services/files';
import type { FakeServices } from '../fakes/createFakeServices';

let lastWrite = Promise.resolve();

/** Resolves once all writes so far would survive a reload. IndexedDB commits them in order. */
export function waitForPersistence(): Promise<void> {
  return lastWrite;
}

export function clearPersistedState(): Promise<void> {
  return clear();
}

export async function restorePersistedState({ storeEntries, files }: FakeServices): Promise<void> {
  for (const [key, value] of await entries<string, string | Uint8Array>()) {
    if (typeof value === 'string') storeEntries.set(key, value);
    else files.contents.set(key as FilePath, value);
  }
}

export function startPersistence({ disk, storeEntries, files }: FakeServices): void {
  disk.onAfterWrite = (target, key) => {
    if (key.startsWith('cache/')) return;
    const value = target === 'store' ? storeEntries.get(key) : files.contents.get(key as FilePath);
    lastWrite = value === undefined ? del(key) : set(key, value);
  };
}
