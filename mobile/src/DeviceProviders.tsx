import type { ReactNode } from 'react';

/** What outlives a session. */
export function DeviceProviders({ children }: { children: ReactNode }) {
  return children;
}
