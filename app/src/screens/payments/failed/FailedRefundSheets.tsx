import { formatMoney, type FailedRefund } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { ReasonSheet, Text } from '@/components';
import { useDismissRefund } from '@/hooks/useFailedRefunds';
import { dotted } from '@/lib/text';
import { RefundSheet } from '../refund/RefundSheet';

interface QueueSheetProps {
  refund: FailedRefund;
  onClose(): void;
}

export function RetrySheet({ refund, onClose }: QueueSheetProps) {
  const { t } = useTranslation();
  const { id: retryOf, transactionId, amountMinor, currency, reason, merchantName } = refund;
  const amount = formatMoney(amountMinor, currency);
  return (
    <RefundSheet
      transactionId={transactionId}
      title={t('refunds.queue.retryTitle')}
      merchantName={merchantName}
      onClose={onClose}
      drafting={{
        body: <Text color="neutral">{t('refunds.queue.retryEffect', { amount })}</Text>,
        label: t('refunds.refundAmount', { amount }),
        submit: (start) => start({ retryOf, transactionId, amountMinor, currency, reason, merchantName }),
      }}
    />
  );
}

export function DismissSheet({ refund, onClose }: QueueSheetProps) {
  const { t } = useTranslation();
  const dismiss = useDismissRefund(refund.id);
  return (
    <ReasonSheet
      optional
      title={t('refunds.queue.dismissQuestion')}
      subtitle={dotted(formatMoney(refund.amountMinor, refund.currency), refund.merchantName)}
      message={t(
        refund.status === 'pending' ? 'refunds.queue.dismissPendingEffect' : 'refunds.queue.dismissEffect',
      )}
      confirmLabel={t('refunds.queue.dismiss')}
      savedMessage={t('refunds.queue.dismissed')}
      onConfirm={dismiss.mutateAsync}
      onClose={onClose}
    />
  );
}
