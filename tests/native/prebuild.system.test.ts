// The native projects that `expo prebuild` generates, and the scripts that Xcode and Gradle then run on them.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const MOBILE = path.join(ROOT, 'apps/mobile');
let workspace: string;
let project: string;

const generated = (file: string, folder = project) => fs.readFileSync(path.join(folder, file), 'utf8');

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

/** Runs a package's script as Xcode or Gradle would: in the project, with none of this shell's settings. */
function run(cwd: string, script: string, ...args: string[]) {
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [path.join(ROOT, 'node_modules', script), ...args];
  return execFileSync(process.execPath, command, { cwd, stdio: 'pipe', encoding: 'utf8', env: env as never });
}

/** A copy of the Expo project whose `.env` holds these lines. */
function projectWith(...settings: string[]) {
  const folder = fs.mkdtempSync(path.join(workspace, 'mobile-'));
  for (const entry of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(MOBILE, entry), path.join(folder, entry), { recursive: true });
  }
  fs.writeFileSync(path.join(folder, '.env'), settings.join('\n'));
  return folder;
}

function embeddedConfig(folder: string) {
  run(folder, 'expo-constants/scripts/getAppConfig.js', folder, folder);
  return JSON.parse(generated('app.config', folder));
}

const entitlementsOf = (folder: string) =>
  generated('ios/FamilyCalendar/FamilyCalendar.entitlements', folder).match(/(?<=<key>)[^<]+/g) ?? [];

beforeAll(() => {
  workspace = fs.mkdtempSync(path.join(os.tmpdir(), 'family-calendar-prebuild-'));
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(workspace, 'node_modules'));
  project = projectWith(
    'API_URL=https://calendar.example.org',
    'KAKAO_NATIVE_APP_KEY=abc123',
    'GOOGLE_IOS_CLIENT_ID=1-abc.apps.googleusercontent.com',
  );
  run(project, 'expo/bin/cli', 'prebuild', '--no-install');
}, 180_000);

afterAll(() => fs.rmSync(workspace, { recursive: true }));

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

test('iOS has Apple sign-in and time-sensitive reminders, and no remote push', () => {
  expect(entitlementsOf(project)).toEqual([
    'com.apple.developer.applesignin',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('the home-network build has no entitlement for a free Apple account to sign, and may use plain HTTP', () => {
  const home = projectWith('API_URL=http://localhost:8787', 'FREE_APPLE_ACCOUNT=true');
  run(home, 'expo/bin/cli', 'prebuild', '--no-install');
  expect(entitlementsOf(home)).toEqual([]);
  expect(generated('ios/FamilyCalendar/Info.plist', home)).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  expect(generated('android/app/src/main/AndroidManifest.xml', home)).toContain('usesCleartextTraffic="true"');
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('usesCleartextTraffic="false"');
});

test('iOS uses scenes, without which a build from Xcode 27 is stopped at launch', () => {
  expect(generated('ios/FamilyCalendar/Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
  const delegate = generated('ios/FamilyCalendar/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('the native build embeds the address in .env, and fails with the cause when it is missing or malformed', () => {
  expect(embeddedConfig(project).extra.apiUrl).toBe('https://calendar.example.org/');
  expect(() => embeddedConfig(projectWith())).toThrow(/API_URL is not set.*apps\/mobile\/\.env/);
  expect(() => embeddedConfig(projectWith('API_URL=localhost:8787'))).toThrow('not "localhost:8787"');
});

test('prebuild leaves package.json as it was', () => {
  expect(generated('package.json')).toBe(generated('package.json', MOBILE));
});

test.each(['ios', 'android'])('autolinking finds every dependency that has native code for %s', (platform) => {
  const ask = (command: string, name: string) =>
    JSON.parse(run(MOBILE, 'expo/bin/autolinking', command, '--json', '--platform', name));
  const linked = [
    ...ask('resolve', platform.replace('ios', 'apple')).modules.map(({ packageName }: any) => packageName),
    ...Object.keys(ask('react-native-config', platform).dependencies),
  ];
  const native = Object.keys(JSON.parse(generated('package.json')).dependencies).filter((name) =>
    [platform, platform.replace('ios', 'apple')].some((code) =>
      fs.existsSync(path.join(ROOT, 'node_modules', name, code)),
    ),
  );
  expect(native).toContain('@react-native-kakao/user');
  expect(native.filter((name) => !linked.includes(name))).toEqual([]);
});

test('both systems open the app’s own links', () => {
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="familycalendar"');
  expect(generated('ios/FamilyCalendar/Info.plist')).toContain('<string>familycalendar</string>');
});

test('L33: the cache is built with SQLCipher and kept out of Android backups', () => {
  expect(generated('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  expect(JSON.parse(generated('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('Kakao and Google can hand a sign-in back to the app', () => {
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="kakaoabc123"');
  expect(generated('ios/FamilyCalendar/AppDelegate.swift')).toContain('RNCKakaoUserUtil.handleOpen(url)');
  expect(generated('ios/FamilyCalendar/Info.plist')).toContain('<string>kakaoabc123</string>');
  expect(generated('ios/FamilyCalendar/Info.plist')).toContain('<string>com.googleusercontent.apps.1-abc</string>');
});
