import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase-files';
import { version } from './package.json';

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
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseFiles?.ios },
  android: { package: APP_ID, allowBackup: false, googleServicesFile: firebaseFiles?.android },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-font',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the console when you return to it.' }],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

export default config;
