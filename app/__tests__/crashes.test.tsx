import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, screen } from '@testing-library/react-native';
import { startCrashReports } from '@/services/crash-reports';
import { openApp } from '../jest/app';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase: true } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
}));
jest.mock('@/screens/settings/AccountCard', () => ({
  AccountCard() {
    throw new TypeError('Cannot show\n  at jo@example.com');
  },
}));

afterEach(() => jest.restoreAllMocks());

function expectOnlyTypeAndFrames({ message, stack }, frame) {
  expect(message).toBe('TypeError');
  expect(stack).toContain(frame);
  expect(stack).not.toContain('jo@example.com');
}

test('a crashed screen is reported without its message, and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openApp('/settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the start' }));

  expect(await screen.findByText('Overview')).toBeVisible();
  expectOnlyTypeAndFrames(recordError.mock.lastCall[1], 'AccountCard');
});

test('an uncaught error reaches the crash handler without its message', () => {
  const handler = jest.fn();
  jest.replaceProperty(globalThis, '__DEV__', false);
  ErrorUtils.setGlobalHandler(handler);
  startCrashReports();

  ErrorUtils.getGlobalHandler()(new TypeError('jo@example.com'), true);
  expectOnlyTypeAndFrames(handler.mock.lastCall[0], 'crashes.test');
});
