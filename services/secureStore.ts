// Small secrets in the Keychain or Keystore.

export interface SecureStore {
  /** Resolves to null if `key` is absent. Rejects if the value is unreadable for now. */
  getString(key: string): Promise<string | null>;
  setString(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
