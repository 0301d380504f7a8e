import { type Dispute, formatMoney, type Refund } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, RowCard, Text } from '@/components';
import { formatDateTime } from '@/lib/dates';
import { DisputePill, RefundPill } from './PaymentPills';

/** What to quote to the platform, as rows that reach a card's edges. */
export function RefundIds({ refund, className }: { refund: Refund; className?: string }) {
  const { t } = useTranslation();
  return (
    <View className={className}>
      <Fact copyable label={t('refunds.id')} value={refund.id} />
      {refund.platformId ? <Fact copyable label={t('refunds.platformId')} value={refund.platformId} /> : null}
    </View>
  );
}

export function RefundRow({ refund, withIds }: { refund: Refund; withIds?: boolean }) {
  const { t } = useTranslation();
  return (
    <RowCard
      title={refund.adminName ?? t('refunds.elsewhere')}
      value={formatMoney(refund.amountMinor, refund.currency)}
      meta={formatDateTime(refund.createdAt)}
      badge={<RefundPill refund={refund} />}
    >
      {refund.reason ? (
        <Text variant="meta" color="neutral">
          “{refund.reason}”
        </Text>
      ) : null}
      {refund.detail ? <Text variant="meta">{refund.detail}</Text> : null}
      {refund.status === 'pending' && <Text variant="meta">{t('refunds.held')}</Text>}
      {refund.redone && <Text variant="meta">{t('refunds.redone')}</Text>}
      {withIds && <RefundIds refund={refund} className="-mx-4 -mb-3.5 mt-2 border-t border-line" />}
    </RowCard>
  );
}

export function DisputeRow({ dispute, currency }: { dispute: Dispute; currency: string }) {
  const { t } = useTranslation();
  return (
    <RowCard
      inFull="title"
      title={dispute.reason ?? t('payments.dispute.untitled')}
      value={formatMoney(dispute.amountMinor, currency)}
      meta={formatDateTime(dispute.createdAt)}
      badge={<DisputePill status={dispute.status} />}
    >
      <Text variant="meta">{t(`payments.dispute.effect.${dispute.status}`)}</Text>
    </RowCard>
  );
}
