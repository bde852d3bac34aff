import * as SecureStore from "expo-secure-store";
import type { StateStorage } from "zustand/middleware";

// An upload or a token refresh can finish while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Storage for tokens, read synchronously. Keys match `[\w.-]+`; keep values under 2 KB. */
export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, value) => SecureStore.setItem(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

/** Only browser tabs share this storage, so on a phone nothing else can change it. */
export function watchSecureStorage(_key: string, _onChange: () => void): void {}
