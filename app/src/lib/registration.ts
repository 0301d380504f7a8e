import type { MerchantStatus } from '@payments-admin/contract';
import { t } from 'i18next';

/** A merchant's `registrationStep` counts these from zero. Reaching the last completes it. */
export const REGISTRATION_STEPS = ['account', 'details', 'kyc', 'payments', 'live'] as const;

export const LAST_STEP = REGISTRATION_STEPS.length - 1;

/** An active merchant has finished, whether or not the platform says at which step. */
export const stepReached = (status: MerchantStatus, step: number): number =>
  status === 'active' ? LAST_STEP : Math.min(step, LAST_STEP);

export function describeStep(step: number): string {
  const name = REGISTRATION_STEPS[step];
  if (!name || step === LAST_STEP) return t('profile.registration.complete');
  return t('profile.registration.at', {
    number: step + 1,
    total: REGISTRATION_STEPS.length,
    name: t(`profile.registration.steps.${name}`),
  });
}
