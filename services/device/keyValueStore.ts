// Adapts react-native-mmkv.

import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStore, KeyValueStores } from '../keyValueStore';

export function createDeviceKeyValueStores(): KeyValueStores {
  return {
    // The default strategy empties the whole store after a checksum failure.
    main: adaptMmkv(createMMKV({ id: 'records', recoveryStrategy: 'recover-on-error' })),
    openEncrypted: (encryptionKey) =>
      adaptMmkv(createMMKV({ id: 'entitlement', encryptionKey, encryptionType: 'AES-256' })),
  };
}

function adaptMmkv(mmkv: MMKV): KeyValueStore {
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    trim: () => mmkv.trim(),
  };
}
