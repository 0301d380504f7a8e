import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ACCOUNTS,
  backend,
  DEMO_CODE,
  keychain,
  launchApp,
  openApp,
  quitApp,
  setAppState,
  storeSession,
} from '../jest/app';

function enterCredentials(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

const storedCaches = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache'));

test('signs in with a password and a code, then opens the link that started the app', async () => {
  const merchant = await backend.addMerchant();
  await launchApp(`/merchants/${merchant.id}`);

  enterCredentials(ACCOUNTS.notAdmin);
  await screen.findByText('No admin access');

  enterCredentials(ACCOUNTS.admin);
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '000000');
  await screen.findByText(/invalid|expired/i);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), DEMO_CODE);

  expect(await screen.findByRole('heading', { name: merchant.tradingName })).toBeVisible();
  const { accessToken } = JSON.parse(keychain.get('session'));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    accessToken,
  );
});

test('a token that the server no longer accepts ends the session and clears the cache', async () => {
  const admin = await openApp('/home');
  await waitFor(async () => expect((await storedCaches()).join()).toContain('queries'));

  await admin.post('/auth/logout');
  act(() => setAppState('active'));

  expect(await screen.findByText('Session expired')).toBeVisible();
  await waitFor(async () => expect(await storedCaches()).toEqual([]));
  expect(keychain.size).toBe(0);
});

test('a release build sends no password to a server that is not HTTPS', async () => {
  await launchApp();
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    enterCredentials(ACCOUNTS.admin);
    expect(await screen.findByText(/https/i)).toBeVisible();
  } finally {
    release.restore();
  }
  expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen();
});

test('a cold start after the expiry time goes to sign-in', async () => {
  const { session } = await backend.signIn();
  await storeSession({ ...session, expiresAt: new Date().toISOString() });
  await launchApp();
  expect(screen.getByText('Session expired')).toBeVisible();
});

test('permissions are reread, so a withdrawn one closes its screen', async () => {
  const { session } = await backend.signIn(ACCOUNTS.support);
  await storeSession({ ...session, user: { ...session.user, permissions: ['dashboard', 'support'] } });
  await launchApp('/home');

  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen());
  expect(screen.getByText('No access')).toBeVisible();
});

test('the session that the keychain kept is not restored once the app has been deleted', async () => {
  await openApp('/settings');
  await quitApp();
  await AsyncStorage.clear();
  await launchApp();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
