// Keeps the last entitlement in its own encrypted store. A failure here costs only a store check.

import type { Services } from '../../services';
import { createSerialQueue } from '../../utils/async';
import { type CachedEntitlement, cachedEntitlementSchema } from './schemas';

export const ENCRYPTION_KEY_NAME = 'entitlementEncryptionKey';
export const ENTITLEMENT_KEY = 'entitlement';

export class EntitlementCache {
  private readonly services: Services;
  /** Concurrent first writes would each create an encryption key. */
  private readonly enqueueWrite = createSerialQueue();

  constructor(services: Services) {
    this.services = services;
  }

  /** Resolves to null if the entitlement or its key is absent, malformed or unreadable. */
  async readEntitlement(): Promise<CachedEntitlement | null> {
    const { keyValueStores, secureStore } = this.services;
    try {
      const encryptionKey = await secureStore.getString(ENCRYPTION_KEY_NAME);
      if (encryptionKey === null) return null;
      const json = keyValueStores.openEncrypted(encryptionKey).getString(ENTITLEMENT_KEY);
      return json === undefined ? null : cachedEntitlementSchema.parse(JSON.parse(json));
    } catch {
      return null;
    }
  }

  /** Never rejects. */
  async writeEntitlement(entitlement: CachedEntitlement): Promise<void> {
    try {
      await this.enqueueWrite(async () => {
        const store = this.services.keyValueStores.openEncrypted(await this.getOrCreateKey());
        store.setString(ENTITLEMENT_KEY, JSON.stringify(entitlement));
      });
    } catch {
      // A full disk or a locked Keychain must not fail a purchase. The next refresh writes again.
    }
  }

  /** Rejects if the stored key is unreadable, since replacing it would discard the cache. */
  private async getOrCreateKey(): Promise<string> {
    const { secureStore, system } = this.services;
    const storedKey = await secureStore.getString(ENCRYPTION_KEY_NAME);
    if (storedKey !== null) return storedKey;

    // A UUID has 32 hexadecimal digits, which is the key length of the encrypted store.
    const encryptionKey = system.createId().replaceAll('-', '');
    await secureStore.setString(ENCRYPTION_KEY_NAME, encryptionKey);
    return encryptionKey;
  }
}
