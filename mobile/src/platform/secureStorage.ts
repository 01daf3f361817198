import * as SecureStore from 'expo-secure-store';

/** By default iOS refuses these while it is locked, which is when the background task runs. */
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain or keystore, for small values. */
export const secureStorage = {
  read: (key: string): string | null => SecureStore.getItem(key),
  write: (key: string, value: string): void => SecureStore.setItem(key, value, WHILE_LOCKED),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
