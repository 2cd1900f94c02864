// Adapts expo-secure-store.

import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '../secureStore';

// This accessibility class keeps values out of iCloud Keychain and device backups.
const OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecureStore: SecureStore = {
  getString: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setString: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
