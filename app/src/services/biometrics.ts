import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { t } from 'i18next';

/** `interrupted` is the system's doing, as for a call. `impossible` will not change with another try. */
export type BiometricOutcome = 'passed' | 'failed' | 'cancelled' | 'interrupted' | 'impossible';

const OUTCOMES: Partial<Record<LocalAuthenticationError, BiometricOutcome>> = {
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
  timeout: 'interrupted',
  lockout: 'impossible',
  not_available: 'impossible',
  not_enrolled: 'impossible',
  passcode_not_set: 'impossible',
};

export const hasBiometrics = async (): Promise<boolean> =>
  (await hasHardwareAsync()) && (await isEnrolledAsync());

export async function askForBiometrics(promptMessage: string): Promise<BiometricOutcome> {
  try {
    // The device's passcode is no stand-in: the way round the lock is to sign in again.
    const options = { disableDeviceFallback: true, fallbackLabel: '', cancelLabel: t('kit.cancel') };
    const result = await authenticateAsync({ promptMessage, ...options });
    return result.success ? 'passed' : (OUTCOMES[result.error] ?? 'failed');
  } catch {
    return 'failed';
  }
}
