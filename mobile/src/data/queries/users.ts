import { usersApi } from '@ambufleet/core/api/users';
import { readCallerPart } from '@ambufleet/core/phone';
import { useAll } from './hooks';

export function useDrivers() {
  return useAll(usersApi.list, { query: { role: 'driver' } });
}

/** The drivers whose mobile has `typed` in it, once that is part of a phone number. */
export function useDriversByPhone(typed: string) {
  const q = readCallerPart(typed) ? typed.trim() : '';
  return useAll(usersApi.list, { query: { role: 'driver', q } }, { enabled: q !== '' });
}
