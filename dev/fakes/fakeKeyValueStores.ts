// In-memory key-value stores and secure store, which share one map of entries.

import type { KeyValueStore, KeyValueStores } from '../../services/keyValueStore';
import type { SecureStore } from '../../services/secureStore';
import { assertDiskHasSpace, type FakeDisk } from './fakeDisk';

export function createFakeKeyValueStores(
  entries: Map<string, string>,
  disk: FakeDisk,
): KeyValueStores {
  return {
    main: createFakeStore(entries, disk, 'main/'),
    // As in MMKV, a wrong key opens an empty store.
    openEncrypted: (encryptionKey) => createFakeStore(entries, disk, `encrypted/${encryptionKey}/`),
  };
}

export function createFakeSecureStore(entries: Map<string, string>, disk: FakeDisk): SecureStore {
  const store = createFakeStore(entries, disk, 'secure/');
  return {
    getString: async (key) => store.getString(key) ?? null,
    setString: async (key, value) => store.setString(key, value),
    remove: async (key) => store.remove(key),
  };
}

function createFakeStore(
  entries: Map<string, string>,
  disk: FakeDisk,
  prefix: string,
): KeyValueStore {
  return {
    getString: (key) => entries.get(prefix + key),
    setString(key, value) {
      disk.onBeforeWrite(`set ${key}`);
      assertDiskHasSpace(disk, value.length);
      entries.set(prefix + key, value);
      disk.onAfterWrite('store', prefix + key);
    },
    remove(key) {
      disk.onBeforeWrite(`remove ${key}`);
      entries.delete(prefix + key);
      disk.onAfterWrite('store', prefix + key);
    },
    getAllKeys: () =>
      [...entries.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    trim: () => {},
  };
}
