import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { color } from '../theme';
import { BEAT, toPosition, type LocationAccess, type Position } from './position';

const TASK = 'duty';

export const WORKS_WHEN_LOCKED: boolean = true;

/** Call it as the bundle loads: the system may start the app for a position alone, with no screen. */
export function onPositions(handler: (positions: Position[]) => Promise<void>): void {
  // iOS sends an error and no data when it has no fix. The handler can still ask for news.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    handler((data?.locations ?? []).map(({ coords, timestamp }) => toPosition(coords, timestamp))),
  );
}

export async function locationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'refused';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'allowed';
}

/** "While using the app" is enough on both systems, since locating always starts with the app in front. */
export async function askForLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

/** Asks again where the system still would, and otherwise opens the setting. */
export async function mendLocation(): Promise<void> {
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync()))
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return !granted && canAskAgain ? askForLocation() : Linking.openSettings();
}

/** Only with the app in front. Android shows the words for as long as it runs; iOS shows its blue marker. */
export function startLocating({ title, body }: { title: string; body: string }): Promise<void> {
  // With either system's defaults a parked phone would get no callbacks, and so would never ring.
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    ...(Platform.OS === 'android'
      ? {
          timeInterval: BEAT,
          distanceInterval: 0,
          foregroundService: {
            notificationTitle: title,
            notificationBody: body,
            notificationColor: color.brand,
          },
        }
      : { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true }),
  });
}

export async function stopLocating(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
