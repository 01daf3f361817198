import { usersApi } from '@ambufleet/core/api/users';
import { useAll } from './hooks';

export function useDrivers() {
  return useAll(usersApi.list, { query: { role: 'driver' } });
}
