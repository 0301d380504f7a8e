import { formatMoney, type Transaction } from '@payments-admin/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, RowCard, Text } from '@/components';
import { formatTime } from '@/lib/dates';
import { declineWords } from '@/lib/declines';
import { dotted } from '@/lib/text';
import { cardLabel } from '../card-label';
import { TransactionPill } from '../PaymentPills';

interface TransactionRowProps {
  payment: Transaction;
  selected: boolean;
  onOpen(id: string): void;
}

// The list draws again as each page is asked for and as it arrives, in the middle of a scroll.
export const TransactionRow = memo(function TransactionRow({
  payment,
  selected,
  onOpen,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const identity = dotted(cardLabel(payment), payment.reference);
  return (
    <RowCard
      leading={<Avatar name={payment.merchantName} />}
      title={payment.merchantName}
      value={formatMoney(payment.amountMinor, payment.currency)}
      meta={dotted(formatTime(payment.createdAt), t(`payments.source.${payment.source}`))}
      badge={<TransactionPill status={payment.status} />}
      selected={selected}
      onPress={() => onOpen(payment.id)}
    >
      {identity !== '' && (
        <Text variant="meta" color="neutral" numberOfLines={2}>
          {identity}
        </Text>
      )}
      {payment.status === 'failed' && payment.declineCode ? (
        <Text variant="meta" color="danger" numberOfLines={2}>
          {declineWords(payment.declineCode)}
        </Text>
      ) : null}
    </RowCard>
  );
});
