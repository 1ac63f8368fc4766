// The phone app's identity, permissions and native set-up. Addresses and keys come from `.env`.
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

/** Xcode and Gradle evaluate this file again, without the variables of the shell that generated their project. */
function serverAddress(): string {
  const address = setting('API_URL');
  if (address && /^https?:\/\/[^?#]+$/i.test(address) && URL.canParse(address)) return new URL(address).href;
  const fault = address ? `must be an http:// or https:// address, not "${address}"` : 'is not set';
  throw new Error(
    `API_URL ${fault}. Put the server's address in apps/mobile/.env, such as API_URL=https://calendar.example.org. ` +
      'A shell variable does not reach a build started from Xcode or Android Studio.',
  );
}

function isOn(name: string): boolean {
  const value = setting(name)?.toLowerCase() ?? 'false';
  if (value !== 'true' && value !== 'false') throw new Error(`${name} must be true or false, not "${value}"`);
  return value === 'true';
}

const freeAppleAccount = isOn('FREE_APPLE_ACCOUNT');
const appId = setting('APP_ID') ?? 'app.familycalendar';
const extra = {
  apiUrl: serverAddress(),
  freeAppleAccount,
  kakaoNativeAppKey: setting('KAKAO_NATIVE_APP_KEY'),
  googleWebClientId: setting('GOOGLE_WEB_CLIENT_ID'),
  googleIosClientId: setting('GOOGLE_IOS_CLIENT_ID'),
};

const GROUND = { light: '#EDEAE4', dark: '#12151A' };
const ACCENT = '#A24E33';

const SYSTEM_TEXT = {
  en: {
    name: 'Family Calendar',
    faceId: 'Face ID unlocks the app and confirms that it is you.',
    calendar: 'Events are imported from and exported to the calendars that you pick.',
  },
  ko: {
    name: '가족 달력',
    faceId: '앱 잠금을 풀고 본인인지 확인할 때 Face ID를 사용해요.',
    calendar: '직접 고른 캘린더에서 일정을 가져오고 내보낼 때 사용해요.',
  },
};

const locales = Object.fromEntries(
  Object.entries(SYSTEM_TEXT).map(([language, text]) => [
    language,
    {
      ios: {
        CFBundleDisplayName: text.name,
        NSFaceIDUsageDescription: text.faceId,
        NSCalendarsUsageDescription: text.calendar,
        NSCalendarsFullAccessUsageDescription: text.calendar,
      },
      android: { app_name: text.name },
    },
  ]),
);

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Both plugins throw without a key, and a build may leave either provider out. */
function signInPlugins(): Plugins {
  const plugins: Plugins = [];
  if (extra.kakaoNativeAppKey) {
    plugins.push([
      '@react-native-kakao/core',
      {
        nativeAppKey: extra.kakaoNativeAppKey,
        android: { authCodeHandlerActivity: true },
        ios: { handleKakaoOpenUrl: true },
      },
    ]);
  }
  if (extra.googleIosClientId) {
    const iosUrlScheme = extra.googleIosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return plugins;
}

const PAID_ENTITLEMENTS = {
  'com.apple.developer.applesignin': ['Default'],
  // Lets a reminder through Focus.
  'com.apple.developer.usernotifications.time-sensitive': true,
};

/**
 * Replaces what the libraries ask for: expo-notifications always wants remote push, which is not used, and a free Apple
 * account can sign none of these. The first mod registered is the last to run.
 */
const withOwnEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (file) => ({ ...file, modResults: freeAppleAccount ? {} : PAID_ENTITLEMENTS }));

export default withOwnEntitlements({
  name: SYSTEM_TEXT.en.name,
  slug: 'shared-family-calendar',
  scheme: 'familycalendar',
  version: '0.3.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  extra,
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-mono.png',
      backgroundColor: ACCENT,
    },
    // Without these, Android 12 and later may ring a reminder up to an hour late.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The sitemap is a route outside the app lock's gate.
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-apple-authentication',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-sqlite', { useSQLCipher: true }],
    // Its backup rules also keep the databases out of device-to-device transfers, which allowBackup does not stop.
    ['expo-secure-store', { faceIDPermission: SYSTEM_TEXT.en.faceId, configureAndroidBackup: true }],
    ['expo-local-authentication', { faceIDPermission: SYSTEM_TEXT.en.faceId }],
    ['expo-calendar', { calendarPermission: SYSTEM_TEXT.en.calendar, remindersPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXT) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { image: './assets/splash.png', backgroundColor: GROUND.dark },
      },
    ],
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app without scenes is stopped at launch.
        ios: { enableSceneSupport: true },
        android: {
          extraMavenRepos: ['https://devrepo.kakao.com/nexus/content/groups/public/'],
          usesCleartextTraffic: extra.apiUrl.startsWith('http://'),
        },
      },
    ],
    ...signInPlugins(),
  ],
});
