import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { POLL, useRead } from './hooks';

export function useDashboard() {
  return useRead(dashboardApi.read, {}, { poll: POLL });
}
