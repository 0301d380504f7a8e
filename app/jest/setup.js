// Stands in for the device. Everything above it, and the server behind it, is real.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));
jest.mock('react-native-webview', () => require('./web-view'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({
  getRandomValues: require('node:crypto').randomFillSync,
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-secure-store', () => {
  const { keychain } = require('./device');
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-local-authentication', () => {
  const { biometrics } = require('./device');
  return {
    hasHardwareAsync: async () => biometrics.hasHardware,
    isEnrolledAsync: async () => biometrics.isEnrolled,
    authenticateAsync: () => new Promise((resolve) => biometrics.prompts.push(resolve)),
  };
});
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn(async () => undefined) }));
// Nothing is laid out under Jest, and a list draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(800),
    measureFirstChildLayout: measuring(800),
    measureItemLayout: measuring(80),
  };
});

// react-native-modal still calls this deprecated API, whose getter warns.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: require('react-native/Libraries/Interaction/InteractionManager').default,
});

require('./device');
require('react-native-reanimated').setUpTests();

// NativeWind skips this registration under test.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(require('./styles.generated.json'));
