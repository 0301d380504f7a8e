import type { RefundStatus } from '@payments-admin/contract';
import type { Row } from '../../core/db/tables';

export type RefundState = Pick<Row<'refunds'>, 'status' | 'detail' | 'refused' | 'revivedAt' | 'dismissedAt'>;

export interface PlatformWord {
  status: RefundStatus;
  detail?: string | null;
}

export const UNANSWERED: RefundState = {
  status: 'pending',
  detail: null,
  refused: false,
  revivedAt: null,
  dismissedAt: null,
};

const stateOf = ({ status, detail, refused, revivedAt, dismissedAt }: RefundState): RefundState => ({
  status,
  detail,
  refused,
  revivedAt,
  dismissedAt,
});

/** The platform may change its mind either way, but a settled refund never returns to pending. */
export function afterReport(refund: RefundState, word: PlatformWord, now: Date): RefundState {
  const held = stateOf(refund);
  if (word.status === 'pending' && held.status !== 'pending') return held;
  const wasTurnedDown = held.status === 'failed' || held.refused;
  const revivedAt = wasTurnedDown && word.status !== 'failed' ? now.toISOString() : held.revivedAt;
  if (word.status === held.status) {
    return { ...held, refused: false, revivedAt, detail: word.detail ?? (held.refused ? null : held.detail) };
  }
  return {
    status: word.status,
    detail: word.detail ?? null,
    refused: false,
    revivedAt,
    // A dismissal was of the earlier trouble, not of this outcome.
    dismissedAt: null,
  };
}

/** A reply has no date and may be the stored copy of an old one, so it counts only while the refund is pending. */
export const afterReply = (refund: RefundState, word: PlatformWord, now: Date): RefundState =>
  refund.status === 'pending' ? afterReport(refund, word, now) : stateOf(refund);
