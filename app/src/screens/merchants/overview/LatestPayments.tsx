import { formatMoney } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { BlocksSkeleton, Button, Card, Labelled, MenuRow, QueryView, RowGroup, Text } from '@/components';
import { useLatestPayments } from '@/hooks/useSituation';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { TransactionPill } from '../../payments/PaymentPills';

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
        empty={
          <Card>
            <Text variant="meta">{t('profile.latest.none')}</Text>
          </Card>
        }
      >
        {(payments) => (
          <RowGroup>
            {payments.map(({ id, amountMinor, currency, status, createdAt }) => (
              <MenuRow
                key={id}
                icon="card-outline"
                tone="neutral"
                title={formatMoney(amountMinor, currency)}
                hint={dotted(formatDay(createdAt), formatTime(createdAt))}
                trailing={<TransactionPill status={status} />}
                onPress={() => open('Transactions', { id, merchantId })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Labelled>
  );
}
