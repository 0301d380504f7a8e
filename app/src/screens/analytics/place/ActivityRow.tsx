import { type Activity, formatMoney, successRate } from '@payments-admin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, StatusPill, Text } from '@/components';
import { isSuccessLow } from '@/lib/geo/changes';
import { formatCount, formatPercent } from '@/lib/numbers';
import { dotted } from '@/lib/text';

interface ActivityRowProps {
  leading?: ReactNode;
  title: string;
  activity: Activity;
  currency: string;
  onPress?(): void;
}

/** A merchant or a region, in a place's list. */
export function ActivityRow({ activity, currency, ...row }: ActivityRowProps) {
  const { t } = useTranslation();
  const { volumeMinor, refundedMinor, txCount, failedCount } = activity;
  const rate = successRate(txCount, failedCount);
  return (
    <RowCard
      {...row}
      value={formatMoney(volumeMinor, currency)}
      meta={dotted(
        t('reports.payments', { count: txCount, amount: formatCount(txCount) }),
        failedCount > 0 && t('geography.place.failed', { amount: formatCount(failedCount) }),
      )}
    >
      {refundedMinor > 0 && (
        <Text variant="meta">{t('reports.refunded', { amount: formatMoney(refundedMinor, currency) })}</Text>
      )}
      {isSuccessLow({ successRate: rate, failedCount }) && (
        <StatusPill tone="danger" label={t('geography.place.sourceHint', { success: formatPercent(rate) })} />
      )}
    </RowCard>
  );
}
