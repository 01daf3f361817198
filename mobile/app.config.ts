import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// docs/phone-app.md explains these settings. The app builds with none of them.
const { env } = process;
const appId = env.AMBUFLEET_APP_ID || 'in.ambufleet.app';
const buildNumber = env.AMBUFLEET_BUILD_NUMBER || '1';
const allowHttp = env.AMBUFLEET_ALLOW_HTTP === 'true';
const mapKeys = { android: env.GOOGLE_MAPS_ANDROID_KEY, ios: env.GOOGLE_MAPS_IOS_KEY };
const firebaseFiles = { android: env.GOOGLE_SERVICES_JSON, ios: env.GOOGLE_SERVICES_PLIST };

function platformsWith(settings: Record<string, string | undefined>): string[] {
  return Object.keys(settings).filter((platform) => settings[platform]);
}

const RED = '#D62828';
const crashlytics = platformsWith(firebaseFiles);

/** Without its config file Firebase fails the prebuild. react-native.config.js then leaves it unlinked too. */
const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Ambufleet',
  slug: 'ambufleet',
  scheme: 'ambufleet',
  version,
  icon: './assets/icon.png',
  experiments: { baseUrl: '/app' },
  extra: { googleMaps: platformsWith(mapKeys), crashlytics },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: RED },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: RED,
    },
    // A cloud backup would copy the open trips, which name patients, off the phone.
    allowBackup: false,
    // expo-task-manager's jobs outlast a restart, which Android allows only with the second.
    permissions: ['VIBRATE', 'RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (permission) => `android.permission.${permission}`,
    ),
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    googleServicesFile: firebaseFiles.ios || undefined,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // Audio lets a locked iPhone ring on silent. expo-audio's plug-in would add an Android service that we never run.
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription: "Ambufleet connects to your operator's server on this network.",
      ...(allowHttp && { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } }),
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 140, backgroundColor: RED }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'While you are on duty, Ambufleet sends your location to your control room, even with the phone locked.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/adaptive-icon.png', color: RED, sounds: ['./assets/chime.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: allowHttp },
        ios: firebaseFiles.ios
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    '@react-native-community/datetimepicker',
    ...(crashlytics.length > 0 ? firebasePlugins : []),
  ],
};

export default config;
