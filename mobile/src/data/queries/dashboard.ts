import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { FAST_POLL, useRead } from './hooks';

export function useDashboard() {
  return useRead(dashboardApi.read, {}, { poll: FAST_POLL });
}
