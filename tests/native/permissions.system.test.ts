// What the phone builds ask the system for, read from `expo prebuild` and from the libraries' own manifests.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
let project: string;

const generated = (file: string) => fs.readFileSync(path.join(project, file), 'utf8');

function permissionsIn(manifest: string) {
  return [...manifest.matchAll(/<uses-permission[^>]*>/g)].map(([tag]) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1]!,
    removed: tag.includes('tools:node="remove"'),
  }));
}

function libraryManifests() {
  const { packages } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .filter(Boolean)
    .flatMap((folder) => ['android', 'ReactAndroid'].map((android) => path.join(ROOT, folder, android)))
    .map((android) => path.join(android, 'src/main/AndroidManifest.xml'))
    .filter((manifest) => fs.existsSync(manifest))
    .map((manifest) => fs.readFileSync(manifest, 'utf8'));
}

/** As Android's manifest merger does it: all that anyone asks for, less what the app removes. */
function mergedPermissions() {
  const own = permissionsIn(generated('android/app/src/main/AndroidManifest.xml'));
  const removed = new Set(own.filter((permission) => permission.removed).map(({ name }) => name));
  const asked = [...own, ...libraryManifests().flatMap(permissionsIn)].map(({ name }) => name);
  return { granted: [...new Set(asked)].filter((name) => !removed.has(name)).sort(), removed: [...removed] };
}

const usageTextsIn = (file: string) =>
  generated(file)
    .match(/NS\w+UsageDescription/g)!
    .sort();

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'family-calendar-prebuild-'));
  for (const entry of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(ROOT, 'apps/mobile', entry), path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      KAKAO_NATIVE_APP_KEY: 'abc123',
      GOOGLE_IOS_CLIENT_ID: '1-abc.apps.googleusercontent.com',
    },
  });
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

test('check 7: Android asks for no location, and blocks any library that would', () => {
  const { granted, removed } = mergedPermissions();
  expect(granted).toEqual([
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_EXACT_ALARM',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
  expect(removed).toEqual(
    expect.arrayContaining(['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'ACCESS_BACKGROUND_LOCATION']),
  );
});

test('check 7: iOS asks only for calendars and Face ID, in both languages', () => {
  const asked = ['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription', 'NSFaceIDUsageDescription'];
  expect(usageTextsIn('ios/FamilyCalendar/Info.plist')).toEqual(asked);
  expect(usageTextsIn('ios/FamilyCalendar/Supporting/ko.lproj/InfoPlist.strings')).toEqual(asked);
  expect(generated('ios/FamilyCalendar/Info.plist')).not.toMatch(/location/i);
});

test('iOS has Apple sign-in and no remote push', () => {
  const entitlements = generated('ios/FamilyCalendar/FamilyCalendar.entitlements');
  expect(entitlements.match(/(?<=<key>)[^<]+/g)).toEqual(['com.apple.developer.applesignin']);
});

test('L33: the cache is built with SQLCipher and kept out of Android backups', () => {
  expect(generated('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  expect(JSON.parse(generated('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('Kakao and Google can hand a sign-in back to the app', () => {
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="kakaoabc123"');
  expect(generated('ios/FamilyCalendar/Info.plist')).toContain('<string>kakaoabc123</string>');
  expect(generated('ios/FamilyCalendar/Info.plist')).toContain('<string>com.googleusercontent.apps.1-abc</string>');
});
