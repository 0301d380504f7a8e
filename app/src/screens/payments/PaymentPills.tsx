import type { DisputeStatus, Refund, TransactionStatus } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components';
import type { Tone } from '@/theme';

const TONES: Record<TransactionStatus, Tone> = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  partially_refunded: 'info',
  refunded: 'neutral',
};

export function TransactionPill({ status }: { status: TransactionStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[status]} label={t(`payments.status.${status}`)} />;
}

export function RefundPill({ refund: { status, refused } }: { refund: Refund }) {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[status]} label={t(`refunds.status.${refused ? 'refused' : status}`)} />;
}

const DISPUTE_TONES: Record<DisputeStatus, Tone> = { open: 'warning', won: 'success', lost: 'danger' };

export function DisputePill({ status }: { status: DisputeStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={DISPUTE_TONES[status]} label={t(`payments.dispute.status.${status}`)} />;
}
