import { ACCESS } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, QueryView, Screen, ScrollBody, shownData } from '@/components';
import { useTransaction } from '@/hooks/useTransactions';
import { useUnsettledRefunds } from '@/hooks/useUnsettledRefunds';
import { useIsAllowed } from '@/stores/session';
import { NewRefundSheet } from '../refund/NewRefundSheet';
import { UnsettledRefunds } from '../refund/UnsettledRefunds';
import { TransactionRecord } from './TransactionRecord';

export function TransactionPane({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useTransaction(id);
  const payment = shownData(query);
  const attempts = useUnsettledRefunds();
  const mayRefund = useIsAllowed(ACCESS.refund);
  const [isRefunding, setRefunding] = useState(false);

  return (
    <Screen title={t('payments.transaction')} subtitle={payment?.merchantName}>
      <UnsettledRefunds pinned only={id} />
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{(loaded) => <TransactionRecord payment={loaded} />}</QueryView>
      </ScrollBody>
      {mayRefund && payment && payment.refundableMinor > 0 && (
        <ActionBar>
          <Button
            writes
            icon="arrow-undo-outline"
            label={t('refunds.refund')}
            disabled={!attempts}
            onPress={() => setRefunding(true)}
            className="flex-1"
          />
        </ActionBar>
      )}
      {payment && isRefunding && <NewRefundSheet payment={payment} onClose={() => setRefunding(false)} />}
    </Screen>
  );
}
