import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-cache';
import { secureStorage } from '@/services/secure-storage';
import { useLock } from '@/stores/lock';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { backendAt, DEMO_CODE } from '../../e2e/support/backend';
import App from '../App';
import {
  biometrics,
  dropSockets,
  keychain,
  network,
  openLink,
  setAppState,
  setLaunchLink,
  setWindow,
} from './device';

export { ACCOUNTS, daysAgo, DEMO_CODE, uniqueId } from '../../e2e/support/backend';
export { biometrics, dropSockets, keychain, network, openLink, setAppState, setWindow };

/** One server, empty at first, serves every test under both presets. */
export const backend = backendAt(process.env[`TEST_SERVER_URL_${process.env.JEST_WORKER_ID}`]);

// The cache's timers run for up to a day, and would hold Jest open as long.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 15_000 });

/** Ends the app's process. What it stored on the device stays. */
export async function quitApp() {
  await cleanupAsync();
  useSession.setState(useSession.getInitialState());
  useLock.setState(useLock.getInitialState());
  queryClient.clear();
  onlineManager.setOnline(true);
}

/** As when Android makes the Activity anew: the app mounts again, under the same JavaScript. */
export async function remountApp(path, wrapper) {
  await cleanupAsync();
  setLaunchLink(path);
  render(<App />, { wrapper });
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
}

/** A cold start, with whatever the device holds. */
export async function launchApp(path, wrapper) {
  await quitApp();
  await remountApp(path, wrapper);
}

export const storeSession = (session) => secureStorage.setItem('session', JSON.stringify(session));

/** Starts the app at a path, already signed in. Gives the API as that same session. */
export async function openApp(path, account, wrapper) {
  const admin = await backend.signIn(account);
  await storeSession(admin.session);
  await launchApp(path, wrapper);
  return admin;
}

/** Goes through the sign-in screen. */
export async function signInAs(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), DEMO_CODE);
  await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
}

/** Every key and value in the device's unencrypted storage. */
export const storedText = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');

beforeEach(async () => {
  // Replies come from a real server at any moment, so no `act` could enclose them all.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  keychain.clear();
  await AsyncStorage.clear();
  useSettings.setState({ ...useSettings.getInitialState(), server: backend.url });
  Object.assign(network, { isOffline: false, losesReply: null, losesFrame: null, rewritesReply: null });
  Object.assign(biometrics, { hasHardware: true, isEnrolled: true, prompts: [] });
  setAppState('active');
  setWindow(390, 844);
});

afterEach(quitApp);
