import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import blockedPermissionsBySource from './plugins/blockedPermissions.json';
import permissionTexts from './src/i18n/locales/en/permissions.json';

const APPLICATION_ID = 'app.privy.log';
const BRAND_COLOR = '#B05C3A';
const PICKER_ACCENT = { light: BRAND_COLOR, dark: BRAND_COLOR };
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

/** The platform's tag for each language whose directory name is not a complete one. */
const IOS_LANGUAGE_TAGS: Record<string, string> = { zh: 'zh-Hans' };
const ANDROID_LANGUAGE_TAGS: Record<string, string> = { zh: 'zh-CN' };

function readUsageDescriptions(language: string): Record<string, string> {
  const filePath = path.join(LOCALES_DIRECTORY, language, 'permissions.json');
  const texts: typeof permissionTexts = JSON.parse(readFileSync(filePath, 'utf8'));
  return {
    NSFaceIDUsageDescription: texts.faceId,
    NSHealthShareUsageDescription: texts.healthRead,
    NSHealthUpdateUsageDescription: texts.healthWrite,
    NSLocalNetworkUsageDescription: texts.localNetwork,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSMotionUsageDescription: texts.motion,
  };
}

function buildShortcutIcon(fileName: string): Record<string, string> {
  return { foregroundImage: `./assets/shortcuts/${fileName}`, backgroundColor: BRAND_COLOR };
}

const languages = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
  .filter((directoryEntry) => directoryEntry.isDirectory())
  .map(({ name }) => name);

const locales = Object.fromEntries(
  languages.map((language) => [
    IOS_LANGUAGE_TAGS[language] ?? language,
    { ios: readUsageDescriptions(language) },
  ]),
);

const supportedLocales = {
  ios: Object.keys(locales),
  android: languages.map((language) => ANDROID_LANGUAGE_TAGS[language] ?? language),
};

const config: ExpoConfig = {
  name: 'Privy',
  slug: 'privy',
  scheme: 'privy',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  locales,
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...readUsageDescriptions('en'), RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    // Without it, Android 12 and later deliver about 5 accelerometer samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: Object.values(blockedPermissionsBySource).flat(),
    adaptiveIcon: {
      foregroundImage: './assets/icon/adaptive-foreground.png',
      monochromeImage: './assets/icon/monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so only the first plugin can remove what the others add.
    './plugins/withoutPushNotifications',
    './plugins/withAndroidBackupRules',
    './plugins/withGoogleMapsKey',
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon/splash.png',
        imageWidth: 140,
        backgroundColor: '#F7F2E9',
        dark: { image: './assets/icon/splash.png', backgroundColor: '#211E26' },
      },
    ],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    'expo-sensors',
    'expo-local-authentication',
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/icon/notification.png', color: BRAND_COLOR }],
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}` },
    ],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_start_timer: buildShortcutIcon('start-timer.png'),
          shortcut_add_entry: buildShortcutIcon('add-entry.png'),
        },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: permissionTexts.healthRead,
        NSHealthUpdateUsageDescription: permissionTexts.healthWrite,
      },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: PICKER_ACCENT },
          timePicker: { headerBackground: PICKER_ACCENT, numbersSelectorColor: PICKER_ACCENT },
        },
      },
    ],
  ],
};

export default config;
