import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase-files';
import { version } from './package.json';
import { dark, light } from './src/theme/palettes.json';

const APP_ID = process.env.APP_ID ?? 'com.example.paymentsadmin';

const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

// Expo's template and its libraries ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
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
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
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
    [
      'expo-build-properties',
      // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
      { ios: { enableSceneSupport: true, ...(firebaseFiles && { useFrameworks: 'dynamic' }) } },
    ],
    'expo-font',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the console when you return to it.' }],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

export default config;
