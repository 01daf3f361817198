import { Platform } from 'react-native';
import { secureStorage } from '../../platform/secureStorage';
import { storeValue } from '../../platform/store';
import { http } from '../api';

const KEY = 'ambufleet.server';

function initialAddress(): string | null {
  const built = process.env.EXPO_PUBLIC_SERVER_URL;
  return Platform.OS === 'web'
    ? (built ?? window.location.origin)
    : (secureStorage.read(KEY) ?? built ?? null);
}

/** A browser uses the server that it came from. A phone asks at first launch, unless its build names one. */
export const serverAddress = storeValue('serverAddress', initialAddress());
http.defaults.baseURL = serverAddress.get() ?? undefined;

export function setServerAddress(address: string): void {
  secureStorage.write(KEY, address);
  http.defaults.baseURL = address;
  serverAddress.set(address);
}
