import { formatMoney, type FailedRefund } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, PagedList, RowCard, Screen, StatusPill, Text } from '@/components';
import { useFailedRefunds } from '@/hooks/useFailedRefunds';
import { useUnsettledRefunds } from '@/hooks/useUnsettledRefunds';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { UnsettledRefunds } from '../refund/UnsettledRefunds';
import { DismissSheet, RetrySheet } from './FailedRefundSheets';

type QueueAction = 'retry' | 'dismiss';

function TroubleCard({ refund, onAct }: { refund: FailedRefund; onAct(action: QueueAction): void }) {
  const { t } = useTranslation();
  const { open } = useLinks();
  const attempts = useUnsettledRefunds();
  const { trouble, merchantName } = refund;
  const amount = formatMoney(refund.amountMinor, refund.currency);
  const labelled = (label: string) => ({
    label,
    'aria-label': t('refunds.queue.actionOn', { action: label, amount, merchant: merchantName }),
  });

  return (
    <RowCard
      title={merchantName}
      value={amount}
      meta={dotted(formatTime(refund.createdAt), refund.adminName ?? t('refunds.elsewhere'))}
      badge={
        <StatusPill
          tone={trouble === 'failed' ? 'danger' : 'warning'}
          label={t(`refunds.queue.trouble.${trouble}`)}
        />
      }
    >
      <View className="gap-0.5 pt-1">
        {refund.detail ? (
          <Text variant="meta" weight="semibold" color="ink">
            {refund.detail}
          </Text>
        ) : null}
        <Text variant="meta" color="neutral">
          {t(`refunds.queue.explanation.${trouble}`)}
        </Text>
      </View>
      <View className="-mb-1.5 flex-row flex-wrap justify-end gap-x-2">
        <Button
          compact
          variant="text"
          {...labelled(t('refunds.queue.open'))}
          onPress={() => open('Transactions', { id: refund.transactionId })}
          className="-ml-3.5 mr-auto"
        />
        <View className="flex-row gap-2">
          <Button
            compact
            writes
            variant="outlined"
            {...labelled(t('refunds.queue.dismiss'))}
            onPress={() => onAct('dismiss')}
          />
          {trouble === 'failed' && (
            <Button
              compact
              writes
              variant="tonal"
              icon="refresh"
              {...labelled(t('kit.retry'))}
              disabled={!attempts}
              onPress={() => onAct('retry')}
            />
          )}
        </View>
      </View>
    </RowCard>
  );
}

export function FailedRefundsScreen() {
  const { t } = useTranslation();
  const queue = useFailedRefunds();
  // Held here, since the row leaves the list while its sheet is still open.
  const [acting, setActing] = useState<{ action: QueueAction; refund: FailedRefund }>();
  const onClose = (): void => setActing(undefined);

  return (
    <Screen title={t('refunds.queue.title')}>
      <UnsettledRefunds pinned />
      <PagedList
        list={queue}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(refund) => (
          <TroubleCard refund={refund} onAct={(action) => setActing({ action, refund })} />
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
