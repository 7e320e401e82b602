import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.privy.log';

const config: ExpoConfig = {
  name: 'Privy',
  slug: 'privy',
  scheme: 'privy',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icon/adaptive-foreground.png',
      monochromeImage: './assets/icon/monochrome.png',
      backgroundColor: '#B05C3A',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon/splash.png',
        imageWidth: 140,
        backgroundColor: '#F7F2E9',
        dark: { image: './assets/icon/splash.png', backgroundColor: '#211E26' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
  ],
};

export default config;
