import { formatMoney, type TransactionDetail } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '@/components';
import type { RefundAttempt } from '@/hooks/useUnsettledRefunds';
import { formatDateTime } from '@/lib/dates';
import { BalanceRows } from './BalanceRows';

interface BalanceChangeProps {
  payment: TransactionDetail;
  /** The admin's own try, if there was one. It was not made. */
  attempt: RefundAttempt | undefined;
}

export function BalanceChange({ payment, attempt }: BalanceChangeProps) {
  const { t } = useTranslation();
  const { refundableMinor, currency } = payment;
  return (
    <>
      <Banner
        tone="warning"
        title={t('refunds.changed.title')}
        message={
          refundableMinor > 0
            ? t('refunds.changed.someLeft', { amount: formatMoney(refundableMinor, currency) })
            : t('refunds.changed.noneLeft')
        }
      />
      <BalanceRows {...payment} />
      {attempt && (
        <Text variant="meta">
          {t('refunds.changed.ownAttempt', {
            amount: formatMoney(attempt.amountMinor, attempt.currency),
            time: formatDateTime(attempt.sentAt),
          })}
        </Text>
      )}
    </>
  );
}
