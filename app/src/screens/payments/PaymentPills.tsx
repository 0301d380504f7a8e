import type { RefundStatus, TransactionStatus } from '@payments-admin/contract';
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

export function RefundPill({ status }: { status: RefundStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[status]} label={t(`refunds.status.${status}`)} />;
}
