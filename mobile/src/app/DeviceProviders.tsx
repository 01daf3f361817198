import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { device, deviceReady } from '../data/offline/device';
import { startCrashReports } from '../platform/crashReports';
import { useSignal } from '../platform/signal';
import { CrashBoundary } from '../ui/CrashBoundary';

startCrashReports();

/** What outlives a session. */
export function DeviceProviders({ children }: { children: ReactNode }) {
  const ready = useSignal(deviceReady);
  return (
    <CrashBoundary>
      <Provider store={device.store}>{ready && children}</Provider>
    </CrashBoundary>
  );
}
