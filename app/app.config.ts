import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase-files';
import { version } from './package.json';
import { dark, light } from './src/theme/palettes.json';

const APP_ID = process.env.APP_ID ?? 'com.example.paymentsadmin';

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Payments Admin',
  slug: 'payments-admin',
  scheme: 'payments-admin',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseFiles?.ios },
  android: {
    package: APP_ID,
    allowBackup: false,
    // expo-screen-capture asks for these to detect screenshots, which the app does not do.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.READ_MEDIA_IMAGES'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light['hero-middle'],
    },
    googleServicesFile: firebaseFiles?.android,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  extra: { hasFirebase: firebaseFiles !== undefined },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    'expo-font',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the console when you return to it.' }],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

export default config;
