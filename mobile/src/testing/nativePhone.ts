// Location, tasks, notifications and sound, with the rules that their native sources enforce on this platform.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AppState, Platform } from 'react-native';
import config from '../../app.config';

const onAndroid = Platform.OS === 'android';
const plugin = (name) => config.plugins.find((entry) => entry[0] === name)[1];

/** What a test sets and reads. */
export const phone = {
  /** What the driver answers when the system asks. */
  allows: true,
  granted: { location: false, notifications: false },
  batteryOptimised: false,
  locating: null,
  channels: new Map(),
  /** Every notification that has been shown, and those still in the tray or scheduled, by id. */
  shown: [],
  tray: new Map(),
  scheduled: new Map(),
  /** Sounds that could be heard with the silent switch on, and the players that loop now. */
  heard: [],
  looping: new Set(),
};

const tasks = new Map();
const inFront = () => AppState.currentState === 'active';

function source(library, file) {
  return readFileSync(path.join(path.dirname(require.resolve(`${library}/package.json`)), file), 'utf8');
}

function acceptOnly(given, nativeSource, pattern) {
  const names = [...nativeSource.matchAll(pattern)].map(([, name]) => name);
  for (const [name, value] of Object.entries(given))
    if (value !== undefined && !names.includes(name)) throw new Error(`${Platform.OS} ignores ${name}`);
}

function permission(name) {
  const read = async () => ({ granted: phone.granted[name], canAskAgain: phone.allows });
  return {
    read,
    async request() {
      phone.granted[name] = phone.allows;
      return read();
    },
  };
}

function checkSound(sound) {
  if (!plugin('expo-notifications').sounds.some((file) => path.basename(file) === sound))
    throw new Error(`The sound ${sound} is not in the native app`);
}

/** Runs the task as the system would, unless its options would hold this position back. */
export async function deliverPosition({ lat, lon, speed = 0 }) {
  if (!phone.locating) return;
  const { task, options } = phone.locating;
  const skipsParked = onAndroid
    ? options.distanceInterval !== 0
    : options.pausesUpdatesAutomatically !== false;
  if (speed === 0 && skipsParked) return;
  const heading = speed > 0 ? 90 : onAndroid ? 0 : -1;
  const coords = { latitude: lat, longitude: lon, accuracy: 8.25, speed, heading };
  await tasks.get(task)({ data: { locations: [{ coords, timestamp: Date.now() }] }, error: null });
}

export const taskManager = { defineTask: (name, run) => void tasks.set(name, run) };

export const location = {
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: permission('location').read,
  requestForegroundPermissionsAsync: permission('location').request,
  hasStartedLocationUpdatesAsync: async (task) => phone.locating?.task === task,
  async startLocationUpdatesAsync(task, options) {
    if (!tasks.has(task) || !phone.granted.location) throw new Error('No such task, or no permission');
    const { isAndroidForegroundServiceEnabled, isIosBackgroundLocationEnabled } = plugin('expo-location');
    if (onAndroid) {
      const records = 'android/src/main/java/expo/modules/location/records/LocationArguments.kt';
      acceptOnly(
        { ...options, ...options.foregroundService },
        source('expo-location', records),
        /@Field var (\w+)/g,
      );
      if (!options.foregroundService || !isAndroidForegroundServiceEnabled) throw new Error('Not authorized');
      if (!inFront()) throw new Error('A foreground service cannot start from the background');
    } else {
      const consumer = source('expo-location', 'ios/TaskConsumers/EXLocationTaskConsumer.m');
      acceptOnly(options, consumer, /options\[@"(\w+)"\]/g);
      if (!isIosBackgroundLocationEnabled) throw new Error('The location background mode is missing');
    }
    phone.locating = { task, options };
  },
  async stopLocationUpdatesAsync(task) {
    if (phone.locating?.task !== task) throw new Error(`Task ${task} not found`);
    phone.locating = null;
  },
};

export const notifications = {
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: permission('notifications').read,
  requestPermissionsAsync: permission('notifications').request,
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, channel) {
    checkSound(channel.sound);
    if (onAndroid) phone.channels.set(id, { ...channel, sound: 'custom' });
  },
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    checkSound(content.sound);
    if (onAndroid && !phone.channels.has(trigger.channelId)) throw new Error('There is no such channel');
    if (trigger.type === 'date')
      return void phone.scheduled.set(identifier, { ...content, at: trigger.date });
    // With no handler set, neither system shows one over the app.
    if (!phone.granted.notifications || inFront()) return;
    phone.shown.push(content);
    phone.tray.set(identifier, content);
  },
  cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissNotificationAsync: async (id) => void phone.tray.delete(id),
  dismissAllNotificationsAsync: async () => phone.tray.clear(),
};

let mode = { playsInSilentMode: onAndroid };

/** iOS also needs its background mode, and refuses to start a sound from behind unless it mixes. */
function mayPlayBehind() {
  const mixes = mode.interruptionMode !== 'doNotMix';
  return (
    mode.shouldPlayInBackground &&
    (onAndroid || (mixes && config.ios.infoPlist.UIBackgroundModes.includes('audio')))
  );
}

export const audio = {
  async setAudioModeAsync(given) {
    const records = onAndroid
      ? 'android/src/main/java/expo/modules/audio/AudioRecords.kt'
      : 'ios/AudioRecords.swift';
    acceptOnly(given, source('expo-audio', records), /@Field va[rl] (\w+)/g);
    mode = { playsInSilentMode: onAndroid, ...given };
  },
  createAudioPlayer: () => ({
    loop: false,
    seekTo: async () => {},
    play() {
      if (!mode.playsInSilentMode || !(inFront() || mayPlayBehind())) return;
      if (this.loop) phone.looping.add(this);
      else phone.heard.push(this);
    },
    pause() {
      phone.looping.delete(this);
    },
  }),
};

export const battery = {
  isLowPowerModeEnabledAsync: async () => false,
  isBatteryOptimizationEnabledAsync: async () => onAndroid && phone.batteryOptimised,
};
