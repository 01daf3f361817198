import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL = 'trips';
/** Bundled by the plug-in in app.config.ts. */
const SOUND = 'chime.wav';

export interface PhoneNotice {
  /** A second one with the same id takes the first one's place, and sounds again. */
  id: string;
  title: string;
  body: string;
  /** When to show it, by the phone's clock. Without it, now. */
  at?: number;
}

/** Android must have the channel before it asks for permission. As an alarm, it sounds on silent. */
export async function prepareNotices(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

/** The system shows nothing while the app is in front. The lock screen shows these words to anyone. */
export async function showNotice({ id, title, body, at }: PhoneNotice): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: SOUND,
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive',
    },
    trigger:
      at === undefined
        ? { channelId: CHANNEL }
        : { channelId: CHANNEL, type: Notifications.SchedulableTriggerInputTypes.DATE, date: at },
  });
}

export async function withdrawNotice(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export async function withdrawAllNotices(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export async function askForNotices(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Each can be turned off by itself in the phone's settings. iOS has no channels. */
export async function noticeAccess(): Promise<{ shown: boolean; heard: boolean }> {
  const { granted, ios } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  const { NONE, DEFAULT } = Notifications.AndroidImportance;
  return {
    shown: granted && channel?.importance !== NONE,
    heard: channel ? channel.importance >= DEFAULT && channel.sound !== null : ios?.allowsSound !== false,
  };
}

export async function mendNotices(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain ? askForNotices() : Linking.openSettings();
}
