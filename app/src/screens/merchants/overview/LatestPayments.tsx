import { formatMoney, type Transaction } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { BlocksSkeleton, Button, EmptyCard, Labelled, MenuRow, QueryView, RowGroup } from '@/components';
import { useLatestPayments } from '@/hooks/useSituation';
import { formatDay, formatTime } from '@/lib/dates';
import { declineWords } from '@/lib/declines';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { cardLabel } from '../../payments/card-label';
import { TransactionPill } from '../../payments/PaymentPills';

function describe(payment: Transaction): string {
  const { createdAt, status, declineCode } = payment;
  const detail = status === 'failed' && declineCode ? declineWords(declineCode) : cardLabel(payment);
  return `${dotted(formatDay(createdAt), formatTime(createdAt))}\n${detail}`.trim();
}

export function LatestPayments({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { open } = useLinks();
  return (
    <Labelled
      label={t('profile.latest.title')}
      action={
        <Button
          compact
          variant="text"
          label={t('profile.latest.all')}
          onPress={() => open('Transactions', { merchantId })}
        />
      }
    >
      <QueryView
        quiet
        query={useLatestPayments(merchantId)}
        skeleton={<BlocksSkeleton heights={[182]} />}
        empty={<EmptyCard>{t('profile.latest.none')}</EmptyCard>}
      >
        {(payments) => (
          <RowGroup>
            {payments.map((payment) => (
              <MenuRow
                key={payment.id}
                title={formatMoney(payment.amountMinor, payment.currency)}
                hint={describe(payment)}
                trailing={<TransactionPill status={payment.status} />}
                onPress={() => open('Transactions', { id: payment.id, merchantId })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Labelled>
  );
}
