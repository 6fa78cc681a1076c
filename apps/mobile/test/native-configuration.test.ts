// Reads what `expo prebuild` generates, in a copy of the app so that the real folder stays clean.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import en from '../locales/en.json';
import tr from '../locales/tr.json';

const app = join(__dirname, '..');
const inputs = [
  'app.config.js',
  'google-files.js',
  'react-native.config.js',
  'package.json',
  'assets',
  'locales',
];
const copies: string[] = [];

function prebuild(extraFiles: Record<string, string> = {}): (path: string) => string {
  const root = mkdtempSync(join(tmpdir(), 'freight-prebuild-'));
  copies.push(root);
  const copy = join(root, 'mobile');
  mkdirSync(copy);
  symlinkSync(join(app, '../../node_modules'), join(root, 'node_modules'));
  symlinkSync(join(app, 'node_modules'), join(copy, 'node_modules'));
  for (const name of inputs) cpSync(join(app, name), join(copy, name), { recursive: true });
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(copy, name), text);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return (path) => readFileSync(join(copy, path), 'utf8');
}

const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

let read: (path: string) => string;
beforeAll(() => void (read = prebuild()));
afterAll(() => copies.forEach((root) => rmSync(root, { recursive: true })));

test('Android asks for location, camera, photos and notifications, and nothing else', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(
    matches(
      manifest,
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    ),
  ).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read('../node_modules/expo-location/android/src/main/AndroidManifest.xml')).toContain(
    'android:foregroundServiceType="location"',
  );
});

test('iOS runs location in the background, and explains each request in both languages', () => {
  const plist = read('ios/FreightMatch/Info.plist');
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>[^]*?<string>location</);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  // The development client adds the local network text, and takes it out of a release build.
  const asked = matches(plist, /<key>(NS\w+UsageDescription)/g).filter(
    (key) => key !== 'NSLocalNetworkUsageDescription',
  );
  for (const [language, { ios }] of Object.entries({ tr, en })) {
    expect(Object.keys(ios).sort()).toEqual(asked);
    const strings = read(`ios/FreightMatch/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const text of Object.values(ios)) expect(strings).toContain(text);
  }
  for (const text of Object.values(tr.ios)) expect(plist).toContain(text);
});

test('Crashlytics is built in only with the Google files', () => {
  expect(read('android/app/build.gradle')).not.toContain('crashlytics');
  const withFiles = prebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  });
  expect(withFiles('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  expect(withFiles('ios/FreightMatch/AppDelegate.swift')).toContain('FirebaseApp.configure()');
});
