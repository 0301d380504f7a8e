import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { useSettings } from '@/stores/settings';
import {
  ACCOUNTS,
  backend,
  biometrics,
  DEMO_CODE,
  keychain,
  launchApp,
  openApp,
  openLink,
  remountApp,
  setAppState,
  signInAs,
  storeSession,
} from '../jest/app';

const MINUTE = 60_000;
const realNow = Date.now;

afterEach(() => jest.restoreAllMocks());

const lockScreen = () => screen.queryByRole('heading', { name: 'Console locked' });

/** Puts the app in the background while the device's clock moves. */
function leaveFor(ms) {
  const leftAt = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAt);
  act(() => ['inactive', 'background'].forEach(setAppState));
  clock.mockReturnValue(leftAt + ms);
  act(() => setAppState('active'));
  const offset = leftAt + ms - realNow();
  clock.mockImplementation(() => realNow() + offset);
}

/** As on iOS, the prompt itself makes the app inactive. */
async function answerPrompt(error) {
  await waitFor(() => expect(biometrics.prompts).toHaveLength(1));
  act(() => setAppState('inactive'));
  await act(async () => biometrics.answer(error));
  act(() => setAppState('active'));
}

async function openWithLock(path) {
  const admin = await openApp(path);
  act(() => void useSettings.setState({ usesBiometrics: true }));
  return admin;
}

test('Acceptance 9: with biometrics on, six minutes in the background locks and two do not', async () => {
  await openApp('/settings');
  fireEvent(await screen.findByLabelText('Biometric unlock'), 'valueChange', true);
  await answerPrompt();

  leaveFor(6 * MINUTE);
  expect(lockScreen()).toBeVisible();
  expect(screen.queryByText(ACCOUNTS.admin)).toBeNull();

  await answerPrompt();
  expect(lockScreen()).toBeNull();
  expect(biometrics.prompts).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();

  leaveFor(2 * MINUTE);
  expect(lockScreen()).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('4:59 does not lock; 5:00, a clock set back and a cold start do', async () => {
  await openWithLock('/settings');
  leaveFor(5 * MINUTE - 1000);
  expect(lockScreen()).toBeNull();

  for (const leave of [() => leaveFor(5 * MINUTE), () => leaveFor(-1000), () => launchApp('/settings')]) {
    await leave();
    expect(lockScreen()).toBeVisible();
    await answerPrompt();
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  }
});

test('a sheet is covered too, and keeps its typed text', async () => {
  await backend.addMerchant();
  await openWithLock('/merchants');
  fireEvent.press(await screen.findByRole('button', { name: 'Add merchant' }));
  fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Half typed');

  leaveFor(6 * MINUTE);
  expect(screen.queryByDisplayValue('Half typed')).toBeNull();
  // The sheet is a window above the app's, so each needs its own.
  expect(screen.getAllByText('Console locked', { includeHiddenElements: true })).toHaveLength(2);

  await answerPrompt();
  expect(screen.getByDisplayValue('Half typed')).toBeVisible();
});

test('the third failure ends the session, and an interruption is not one', async () => {
  const admin = await openWithLock('/settings');
  leaveFor(6 * MINUTE);
  for (const error of ['authentication_failed', 'system_cancel', 'authentication_failed']) {
    await answerPrompt(error);
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  }
  expect(screen.getByText('Not recognised. One try left.')).toBeVisible();
  await answerPrompt('authentication_failed');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
  await waitFor(() => expect(admin.get('/auth/me')).rejects.toThrow('401'));
});

test('a cancel ends the session, and the next one starts unlocked', async () => {
  await openWithLock('/settings');
  leaveFor(6 * MINUTE);
  await answerPrompt('user_cancel');
  expect(keychain.size).toBe(0);

  await signInAs(ACCOUNTS.support);
  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a session that expired in the background ends at sign-in, not at the lock', async () => {
  const { session } = await backend.signIn();
  await storeSession({ ...session, expiresAt: new Date(Date.now() + MINUTE) });
  await launchApp('/settings');
  act(() => void useSettings.setState({ usesBiometrics: true }));

  leaveFor(6 * MINUTE);
  expect(await screen.findByText('Session expired')).toBeVisible();
  expect(biometrics.prompts).toEqual([]);
});

test('the switch needs an enrolled biometric to show, and a passed one to change', async () => {
  await openWithLock('/settings');
  fireEvent(await screen.findByLabelText('Biometric unlock'), 'valueChange', false);
  await answerPrompt('user_cancel');
  expect(screen.getByLabelText('Biometric unlock')).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', true);
  expect(screen.getByLabelText('Biometric unlock')).toHaveProp('accessibilityLabel', 'Biometric unlock');

  biometrics.isEnrolled = false;
  act(() => void useSettings.setState({ usesBiometrics: false }));
  leaveFor(MINUTE);
  await waitFor(() => expect(screen.queryByLabelText('Biometric unlock')).not.toBeOnTheScreen());
});

test('a lockout reported as "not enrolled" signs out and keeps the lock, which then takes a code to turn off', async () => {
  await openWithLock('/settings');
  biometrics.isEnrolled = false;
  leaveFor(6 * MINUTE);
  await answerPrompt('not_enrolled');
  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();

  openLink('/settings');
  await signInAs(ACCOUNTS.admin);
  await screen.findByText(/^No face or fingerprint/);
  fireEvent(screen.getByLabelText('Biometric unlock'), 'valueChange', false);
  const code = await screen.findByLabelText('6-digit code');
  expect(useSettings.getState().usesBiometrics).toBe(true);
  fireEvent.changeText(code, DEMO_CODE);
  await waitFor(() => expect(useSettings.getState().usesBiometrics).toBe(false));
});

test("a window that Android makes anew is secured again, and does not wait on the old one's prompt", async () => {
  preventScreenCaptureAsync.mockClear();
  await openWithLock('/home');
  leaveFor(6 * MINUTE);
  biometrics.prompts = [];

  await remountApp('/settings');
  await answerPrompt();
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  const keys = new Set(preventScreenCaptureAsync.mock.calls.map(([key]) => key));
  expect(keys.size).toBe(Platform.OS === 'android' ? 2 : 0);
});

test('with biometrics off nothing locks, but the app switcher still sees no data', async () => {
  await openApp('/settings');
  act(() => setAppState('inactive'));
  expect(screen.queryByText(ACCOUNTS.admin)).toBeNull();
  expect(preventScreenCaptureAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');

  leaveFor(6 * MINUTE);
  expect(screen.getByText(ACCOUNTS.admin)).toBeVisible();
});
