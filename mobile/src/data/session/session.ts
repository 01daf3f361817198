import { authApi, type Profile } from '@ambufleet/core/api/auth';
import { SECOND } from '@ambufleet/core/time';
import { isAxiosError } from 'axios';
import { secureStorage } from '../../platform/secureStorage';
import { storeValue } from '../../platform/store';
import { api, http } from '../api';
import { speakTo } from './language';

const TOKEN_KEY = 'ambufleet.token';
const PROFILE_KEY = 'ambufleet.profile';

export type SessionEnd = 'signedOut' | 'expired';

let token = secureStorage.read(TOKEN_KEY);
const endListeners = new Set<(reason: SessionEnd) => unknown>();

/** Null while signed out. It is kept on the device, so that the app opens with no network. */
export const currentProfile = storeValue<Profile | null>(
  'currentProfile',
  token ? JSON.parse(secureStorage.read(PROFILE_KEY) ?? 'null') : null,
);
export const lastSessionEnd = storeValue<SessionEnd | null>('lastSessionEnd', null);

speakTo(currentProfile.get()?.user.role);

/** For requests that do not go through `api`, such as map tiles. */
export function authHeaders(): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

http.interceptors.request.use((request) => {
  request.headers.set(authHeaders());
  return request;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  // A late answer to an earlier session must not end this one.
  const ours =
    isAxiosError(error) && token && error.config?.headers.Authorization === authHeaders().Authorization;
  if (ours && error.response?.status === 401) void endSession('expired');
  throw error;
});

export function setProfile(profile: Profile): void {
  const text = JSON.stringify(profile);
  if (!token || text === JSON.stringify(currentProfile.get())) return;
  secureStorage.write(PROFILE_KEY, text);
  speakTo(profile.user.role);
  currentProfile.set(profile);
}

export async function startSession(newToken: string): Promise<void> {
  token = newToken;
  const profile = await api(authApi.readProfile);
  secureStorage.write(TOKEN_KEY, newToken);
  lastSessionEnd.set(null);
  setProfile(profile);
}

/** For whatever keeps a user's data on the device, to clear it. */
export function onSessionEnd(listener: (reason: SessionEnd) => unknown): () => void {
  endListeners.add(listener);
  return () => endListeners.delete(listener);
}

async function endSession(reason: SessionEnd): Promise<void> {
  token = null;
  const clearing = [...endListeners].map((listener) => listener(reason));
  lastSessionEnd.set(reason);
  currentProfile.set(null);
  speakTo(undefined);
  await Promise.all([secureStorage.remove(TOKEN_KEY), secureStorage.remove(PROFILE_KEY), ...clearing]);
}

/** Works with no network too: the device forgets the token, and the server lets it lapse. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api(authApi.signOut, { timeout: 3 * SECOND })]);
  await endSession('signedOut');
}
