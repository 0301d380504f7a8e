import type { FailedRefund } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen } from '@/components';
import { useFailedRefunds } from '@/hooks/useFailedRefunds';
import { formatDay } from '@/lib/dates';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import { TransactionPane } from '../detail/TransactionPane';
import { UnsettledRefunds } from '../refund/UnsettledRefunds';
import { type FailedRefundAction, FailedRefundCard } from './FailedRefundCard';
import { DismissSheet, RetrySheet } from './FailedRefundSheets';

function FailedRefundList() {
  const { t } = useTranslation();
  const { selectedId } = useSelection();
  const queue = useFailedRefunds();
  // Held here, since the row leaves the list while its sheet is still open.
  const [acting, setActing] = useState<{ action: FailedRefundAction; refund: FailedRefund }>();
  const onClose = (): void => setActing(undefined);

  return (
    <Screen title={t('refunds.queue.title')}>
      <UnsettledRefunds pinned except={selectedId} />
      <PagedList
        list={queue}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(refund) => (
          <FailedRefundCard refund={refund} onAct={(action) => setActing({ action, refund })} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('refunds.queue.empty')}
            hint={t('refunds.queue.emptyHint')}
          />
        }
      />
      {acting?.action === 'retry' && <RetrySheet refund={acting.refund} onClose={onClose} />}
      {acting?.action === 'dismiss' && <DismissSheet refund={acting.refund} onClose={onClose} />}
    </Screen>
  );
}

export function FailedRefundsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<FailedRefundList />}
      detail={(id) => <TransactionPane id={id} />}
      placeholder={{
        icon: 'arrow-undo-outline',
        title: t('refunds.queue.choose'),
        hint: t('refunds.queue.chooseHint'),
      }}
    />
  );
}
