// Generates the Android and iOS projects in a temporary copy, with and without the Google and Firebase
// settings, and checks what they hold. It compiles nothing and needs no network.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const INPUTS = ['app.config.ts', 'react-native.config.js', 'package.json', 'assets'];
const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
];
const IOS_MODES = ['location', 'audio'];
const SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
};

/** What Android 14 and iOS need before a locked phone may report and ring. */
function checkBackgroundWork(app, run) {
  const read = (file) => readFileSync(resolve(app, file), 'utf8');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"\/>/g),
  ].map(([, name]) => name);
  for (const name of ANDROID_PERMISSIONS) assert(permissions.includes(name), `Android lacks ${name}`);
  for (const name of ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'])
    assert(!permissions.includes(name), `Android asks for ${name}, which the app does not use`);

  // Gradle merges the service in from the linked module's own manifest.
  const { modules } = JSON.parse(run('autolinking', 'resolve', '--json', '--platform', 'android'));
  const manifestOf = (name) => {
    const { sourceDir } = modules.find(({ packageName }) => packageName === name).projects[0];
    return read(join(sourceDir, 'src/main/AndroidManifest.xml'));
  };
  assert.match(manifestOf('expo-location'), /LocationTaskService"[^>]*foregroundServiceType="location"/);
  assert.match(manifestOf('expo-task-manager'), /TaskJobService/);
  assert(existsSync(join(app, 'android/app/src/main/res/raw/chime.wav')), 'Android lacks the sound');

  const plist = read('ios/Ambufleet/Info.plist');
  const [modes] = /<key>UIBackgroundModes<\/key>.*?<\/array>/s.exec(plist);
  for (const mode of IOS_MODES) assert(modes.includes(`>${mode}<`), `iOS lacks the background mode ${mode}`);
  assert.match(plist, /NSLocationWhenInUseUsageDescription<\/key>\s*<string>While you are on duty/);
  assert.match(read('ios/Ambufleet/Ambufleet.entitlements'), /usernotifications.time-sensitive/);
  assert.match(read('ios/Ambufleet.xcodeproj/project.pbxproj'), /chime.wav in Resources/);
}

function check(app, configured) {
  for (const input of INPUTS) cpSync(join(root, 'mobile', input), join(app, input), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(app, 'node_modules'));
  writeFileSync(join(app, SETTINGS.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(join(app, SETTINGS.GOOGLE_SERVICES_PLIST), '<plist version="1.0"><dict/></plist>');

  const settings = Object.entries(SETTINGS).map(([name, value]) => [name, configured ? value : '']);
  const env = { ...process.env, ...Object.fromEntries(settings), EXPO_OFFLINE: '1', CI: '1' };
  const run = (bin, ...args) =>
    execFileSync(process.execPath, [join(root, 'node_modules/expo/bin', bin), ...args], {
      cwd: app,
      env,
      encoding: 'utf8',
    });
  const holds = (file, text) => readFileSync(join(app, file), 'utf8').includes(text);
  const linksFirebase = (platform) =>
    '@react-native-firebase/crashlytics' in
    JSON.parse(run('autolinking', 'react-native-config', '--json', '--platform', platform)).dependencies;

  run('cli', 'prebuild', '--no-install');

  checkBackgroundWork(app, run);
  const optional = {
    'the Android map key': holds(
      'android/app/src/main/AndroidManifest.xml',
      SETTINGS.GOOGLE_MAPS_ANDROID_KEY,
    ),
    'the iOS map key': holds('ios/Ambufleet/AppDelegate.swift', SETTINGS.GOOGLE_MAPS_IOS_KEY),
    'the Crashlytics Gradle plug-in': holds('android/app/build.gradle', 'com.google.firebase.crashlytics'),
    "Firebase's Android file": existsSync(join(app, 'android/app/google-services.json')),
    "Firebase's iOS start-up": holds('ios/Ambufleet/AppDelegate.swift', 'FirebaseApp.configure()'),
    "Firebase's Android module": linksFirebase('android'),
    "Firebase's iOS module": linksFirebase('ios'),
  };
  for (const [part, present] of Object.entries(optional)) {
    assert.equal(present, configured, `${part} is ${present ? 'present' : 'missing'}`);
  }
}

for (const configured of [false, true]) {
  const app = mkdtempSync(join(tmpdir(), 'ambufleet-prebuild-'));
  try {
    check(app, configured);
    console.log(`Prebuild succeeds ${configured ? 'with' : 'without'} the Google and Firebase settings.`);
  } finally {
    rmSync(app, { recursive: true });
  }
}
console.log(`Android has a service of type location, and ${ANDROID_PERMISSIONS.join(', ')}.`);
console.log(`iOS has the background modes ${IOS_MODES.join(' and ')}.`);
