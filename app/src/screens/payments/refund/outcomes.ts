import type { IconName } from '@/components';
import type { RefundOutcome } from '@/hooks/useUnsettledRefunds';
import type { Tone } from '@/theme';

/** One without an icon is still being waited for. */
export const OUTCOME_LOOKS = {
  sending: { tone: 'info', icon: undefined },
  checking: { tone: 'info', icon: undefined },
  missing: { tone: 'warning', icon: 'alert-circle-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  succeeded: { tone: 'success', icon: 'checkmark-circle-outline' },
  failed: { tone: 'danger', icon: 'close-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName | undefined }>;

export type OutcomeName = keyof typeof OUTCOME_LOOKS;

export const nameOutcome = (outcome: RefundOutcome): OutcomeName =>
  outcome === null ? 'missing' : (outcome?.status ?? 'checking');
