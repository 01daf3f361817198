import * as SecureStore from 'expo-secure-store';

/** The keychain or keystore, for small values. */
export const secureStorage = {
  read: (key: string): string | null => SecureStore.getItem(key),
  write: (key: string, value: string): void => SecureStore.setItem(key, value),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
