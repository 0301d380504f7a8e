import { t } from 'i18next';
import { AppState, Keyboard } from 'react-native';
import { useLock } from '@/stores/lock';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { askForBiometrics, type BiometricOutcome } from './biometrics';
import { endSession, hasExpired } from './session';

const LOCK_AFTER_MS = 5 * 60_000;
export const MAX_UNLOCK_FAILURES = 3;

const readClocks = () => ({ wall: Date.now(), uptime: performance.now() });

/** The wall clock can be set back, and uptime stops while the device sleeps, so either one may call for the lock. */
function hasBeenLong(since: ReturnType<typeof readClocks>): boolean {
  const { wall, uptime } = readClocks();
  return wall < since.wall || Math.max(wall - since.wall, uptime - since.uptime) >= LOCK_AFTER_MS;
}

/** Says whether it locked. An expired session is left to end instead. */
function lock(): boolean {
  const { session } = useSession.getState();
  if (!session || hasExpired(session) || !useSettings.getState().usesBiometrics) return false;
  Keyboard.dismiss();
  if (useLock.getState().lockedToken !== session.accessToken)
    useLock.setState({ lockedToken: session.accessToken, failures: 0 });
  return true;
}

/** The setting stays on even if no biometric seems enrolled: some devices say so during a lockout. */
export const abandonLock = (): Promise<void> => endSession('unlock_failed');

export async function unlock(): Promise<void> {
  const { lockedToken, isPrompting, failures } = useLock.getState();
  if (isPrompting) return;
  useLock.setState({ isPrompting: true });
  const outcome = await askForBiometrics(t('lock.prompt'));
  useLock.setState({ isPrompting: false });

  if (lockedToken !== useSession.getState().session?.accessToken) return;
  if (outcome === 'passed') return useLock.setState({ lockedToken: null });
  // Android reports leaving the app as a cancel.
  if (outcome === 'interrupted' || (outcome === 'cancelled' && AppState.currentState === 'background'))
    return;
  if (outcome === 'failed' && failures + 1 < MAX_UNLOCK_FAILURES)
    return useLock.setState({ failures: failures + 1 });
  await abandonLock();
}

/** Locks a session restored at a cold start, and any that is left for long. Returns a function that stops it. */
export function watchLock(): () => void {
  let leftAt: ReturnType<typeof readClocks> | undefined;
  let owesPrompt = lock();
  // Android can make the Activity anew under the same JavaScript, and a prompt on the old one never answers.
  useLock.setState({ isPrompting: false });

  function follow(state: string): void {
    // `inactive` is not leaving: the biometric prompt itself causes it.
    if (state === 'background') leftAt ??= readClocks();
    if (state === 'active') {
      if (leftAt && hasBeenLong(leftAt)) owesPrompt = lock();
      if (owesPrompt) void unlock();
      leftAt = undefined;
      owesPrompt = false;
    }
    // Last, so that the cover never lifts before the lock is down.
    useLock.setState({ isAway: state === 'background' || state === 'inactive' });
  }

  const changes = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => changes.remove();
}

/** Changing the setting either way takes the biometric, so that a borrowed phone cannot lose its lock. */
export async function setUsesBiometrics(usesBiometrics: boolean): Promise<BiometricOutcome> {
  const outcome = await askForBiometrics(t(usesBiometrics ? 'lock.promptOn' : 'lock.promptOff'));
  if (outcome === 'passed') useSettings.setState({ usesBiometrics });
  return outcome;
}
