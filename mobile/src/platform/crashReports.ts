import Constants from 'expo-constants';
import { modelName, osVersion, totalMemory } from 'expo-device';
import { Platform } from 'react-native';
import { scrubError } from './scrubError';

interface RejectionTracker {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

let send: ((error: Error, place: string) => void) | undefined;

/** Does nothing in a build without Firebase's config file, where its native module is not linked. */
export function startCrashReports(): void {
  const platforms = (Constants.expoConfig?.extra?.crashlytics ?? []) as string[];
  if (!platforms.includes(Platform.OS)) return;

  const firebase =
    require('@react-native-firebase/crashlytics') as typeof import('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  send = (error, place) => firebase.recordError(crashlytics, error, place);
  void firebase.setAttributes(crashlytics, {
    model: modelName ?? '',
    system: osVersion ?? '',
    memoryBytes: String(totalMemory ?? ''),
  });

  // Crashlytics has just installed a handler that would upload the error's message.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown: unknown, fatal) =>
    reportCrash(__DEV__ ? thrown : scrubError(thrown), fatal),
  );
  if (__DEV__) return;
  (globalThis as { HermesInternal?: RejectionTracker }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, reason) => reportError(reason, 'promise'),
  });
}

/** A non-fatal error. `place` is a fixed word, never data. */
export function reportError(thrown: unknown, place: string): void {
  send?.(scrubError(thrown), place);
}
