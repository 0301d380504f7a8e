import type { IconName } from '@/components';
import type { RefundOutcome } from '@/hooks/useUnsettledRefunds';
import type { Tone } from '@/theme';

/** One without an icon is still being waited for. */
export const OUTCOME_LOOKS = {
  sending: { tone: 'info', icon: undefined },
  checking: { tone: 'info', icon: undefined },
  missing: { tone: 'warning', icon: 'alert-circle-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  refused: { tone: 'warning', icon: 'hand-left-outline' },
  succeeded: { tone: 'success', icon: 'checkmark-circle-outline' },
  failed: { tone: 'danger', icon: 'close-circle-outline' },
  redone: { tone: 'neutral', icon: 'close-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName | undefined }>;

export type OutcomeName = keyof typeof OUTCOME_LOOKS;

export function nameOutcome(outcome: RefundOutcome): OutcomeName {
  if (!outcome) return outcome === null ? 'missing' : 'checking';
  if (outcome.redone) return 'redone';
  return outcome.refused ? 'refused' : outcome.status;
}
