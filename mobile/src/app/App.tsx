import { authApi } from '@ambufleet/core/api/auth';
import type { Role } from '@ambufleet/core/api/endpoint';
import { MINUTE } from '@ambufleet/core/time';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { device, deviceReady } from '../data/offline/device';
import { createQueryClient } from '../data/queries/client';
import { POLL, useRead } from '../data/queries/hooks';
import { useServerHealth } from '../data/queries/server';
import { currentProfile, setProfile } from '../data/session/session';
import { isMember, MemberContext } from '../data/session/useProfile';
import { startCrashReports } from '../platform/crashReports';
import { SetupScreen } from '../screens/auth/SetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ConfirmHost } from '../ui/confirm';
import { CrashBoundary } from '../ui/CrashBoundary';
import { ToastHost } from '../ui/toast';
import { AppFrame } from './AppFrame';
import { MemberApp } from './MemberApp';

startCrashReports();

/** Give it a `key` for each user, so that nobody sees what another has read. */
function QueryCache({ children }: { children: ReactNode }) {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Keeps the clock, and the user's role and organisation, in step with the server. */
function SessionRefresh({ role }: { role: Role }) {
  useServerHealth();
  // This is how a page that polls nothing else learns that its user was switched off. A driver's app always polls.
  const { data } = useRead(authApi.readProfile, {}, { poll: role === 'driver' ? MINUTE : POLL });
  useEffect(() => data && setProfile(data), [data]);
  return null;
}

function SessionScreens() {
  const profile = useSelector(currentProfile.select);
  if (!useSelector(deviceReady.select)) return null;
  return (
    <QueryCache key={profile && `${profile.user.id} ${profile.user.role} ${profile.user.hospitalId}`}>
      {profile ? <SessionRefresh role={profile.user.role} /> : <SignInScreen />}
      {profile &&
        (isMember(profile) ? (
          <MemberContext value={profile}>
            <MemberApp />
          </MemberContext>
        ) : (
          <SetupScreen />
        ))}
      <ConfirmHost />
    </QueryCache>
  );
}

export function App() {
  return (
    <AppFrame>
      <SafeAreaProvider>
        <CrashBoundary>
          <Provider store={device.store}>
            <SessionScreens />
            <ToastHost />
          </Provider>
        </CrashBoundary>
      </SafeAreaProvider>
    </AppFrame>
  );
}
