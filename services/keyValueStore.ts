// Synchronous text storage.

export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws if the write fails. The previous value then remains. */
  setString(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Returns unused file space to the system. */
  trim(): void;
}

export interface KeyValueStores {
  /** Holds the records and preferences. */
  main: KeyValueStore;
  /** Opens the separate store of the entitlement cache. `encryptionKey` has 32 ASCII characters. */
  openEncrypted(encryptionKey: string): KeyValueStore;
}
