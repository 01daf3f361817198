import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { Linking, Platform } from 'react-native';
import { mendNotices, noticeAccess } from './notices';

/** One of the phone's settings that a ring depends on. Location has a check of its own. */
export interface PhoneCheck {
  part: 'notifications' | 'sound' | 'battery';
  fault?: 'notificationsOff' | 'soundOff' | 'untouched' | 'batterySaver' | 'batteryLimited';
  openSetting?: () => Promise<void>;
}

/** iOS lets an app open only its own page. */
function setting(onAndroid: string): () => Promise<void> {
  return () =>
    Platform.OS === 'android' ? Linking.sendIntent(`android.settings.${onAndroid}`) : Linking.openSettings();
}

async function checkBattery(): Promise<PhoneCheck> {
  const part = 'battery';
  if (await isLowPowerModeEnabledAsync())
    return { part, fault: 'batterySaver', openSetting: setting('BATTERY_SAVER_SETTINGS') };
  const fault = (await isBatteryOptimizationEnabledAsync()) ? 'batteryLimited' : undefined;
  return { part, fault, openSetting: setting('IGNORE_BATTERY_OPTIMIZATION_SETTINGS') };
}

export async function checkPhone(): Promise<PhoneCheck[]> {
  const { shown, heard } = await noticeAccess();
  return [
    { part: 'notifications', fault: shown ? undefined : 'notificationsOff', openSetting: mendNotices },
    heard
      ? { part: 'sound', openSetting: setting('SOUND_SETTINGS') }
      : { part: 'sound', fault: 'soundOff', openSetting: () => Linking.openSettings() },
    await checkBattery(),
  ];
}
