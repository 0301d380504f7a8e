import { formatMoney, type FailedRefund } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Labelled, ReasonSheet, Text } from '@/components';
import { useDismissRefund } from '@/hooks/useFailedRefunds';
import { dotted } from '@/lib/text';
import { useSelection } from '@/navigation/ListDetail';
import { BalanceRows } from '../refund/BalanceRows';
import { RefundSheet } from '../refund/RefundSheet';
import { amountAtStake } from './FailedRefundCard';

interface QueueSheetProps {
  refund: FailedRefund;
  onClose(): void;
}

export function RetrySheet({ refund, onClose }: QueueSheetProps) {
  const { t } = useTranslation();
  const { select } = useSelection();
  const {
    id: retryOf,
    transactionId,
    amountMinor,
    currency,
    reason,
    merchantName,
    otherRefunds,
    disputes,
  } = refund;
  const amount = formatMoney(amountMinor, currency);
  const body = (
    <>
      <Text color="neutral">{t('refunds.queue.retryEffect', { amount })}</Text>
      {otherRefunds.length + disputes.length > 0 && (
        <Labelled label={t('refunds.queue.alreadyOnPayment')}>
          <BalanceRows refunds={otherRefunds} disputes={disputes} currency={currency} />
        </Labelled>
      )}
    </>
  );
  return (
    <RefundSheet
      transactionId={transactionId}
      title={t('refunds.queue.retryTitle')}
      merchantName={merchantName}
      onViewPayment={() => select(transactionId)}
      onClose={onClose}
      drafting={{
        refundableMinor: refund.refundableMinor,
        body,
        label: t('refunds.refundAmount', { amount }),
        submit: (start) => start({ retryOf, transactionId, amountMinor, currency, reason, merchantName }),
      }}
    />
  );
}

export function DismissSheet({ refund, onClose }: QueueSheetProps) {
  const { t } = useTranslation();
  const dismiss = useDismissRefund(refund);
  return (
    <ReasonSheet
      optional
      title={t('refunds.queue.dismissQuestion')}
      subtitle={dotted(amountAtStake(refund), refund.merchantName)}
      message={t(`refunds.queue.dismissEffect.${refund.status}`)}
      confirmLabel={t('refunds.queue.dismiss')}
      savedMessage={t('refunds.queue.dismissed')}
      onConfirm={dismiss.mutateAsync}
      onClose={onClose}
    />
  );
}
