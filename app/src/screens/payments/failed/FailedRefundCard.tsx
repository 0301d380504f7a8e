import { type FailedRefund, formatMoney, type RefundTrouble } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, RowCard, StatusPill, Text } from '@/components';
import { useUnsettledRefunds } from '@/hooks/useUnsettledRefunds';
import { formatDateTime, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useSelection } from '@/navigation/ListDetail';
import type { Tone } from '@/theme';
import { RefundIds } from '../RefundRows';

export type FailedRefundAction = 'retry' | 'dismiss';

const TONES: Record<RefundTrouble, Tone> = {
  failed: 'danger',
  paid_twice: 'danger',
  over_refunded: 'warning',
  refused: 'warning',
  stuck: 'warning',
};

const OTHERS_SHOWN = 3;

/** The money in question: for an over-refunded payment that is the excess, not the refund that stands for it. */
export const amountAtStake = ({ trouble, excessMinor, amountMinor, currency }: FailedRefund): string =>
  formatMoney(trouble === 'over_refunded' ? excessMinor : amountMinor, currency);

function causeOf({ trouble, adminId, amountMinor, refundableMinor }: FailedRefund) {
  if (trouble === 'stuck' && !adminId) return 'stuck_elsewhere';
  return trouble === 'failed' && amountMinor > refundableMinor ? 'failed_for_good' : trouble;
}

function Explanation({ refund }: { refund: FailedRefund }) {
  const { t } = useTranslation();
  const { trouble, paidMinor, excessMinor } = refund;
  const money = (minor: number): string => formatMoney(minor, refund.currency);
  const cause = causeOf(refund);
  const others = trouble === 'failed' ? refund.otherRefunds.slice(-OTHERS_SHOWN) : [];

  return (
    <View className="gap-0.5 pt-1">
      {refund.detail ? (
        <Text variant="meta" weight="semibold" color="ink">
          {refund.detail}
        </Text>
      ) : null}
      {cause !== 'over_refunded' && (
        <Text variant="meta" color="neutral">
          {t(`refunds.queue.explanation.${cause}`)}
        </Text>
      )}
      {excessMinor > 0 && (
        <Text variant="meta" color="neutral">
          {t('refunds.queue.excess', {
            refunded: money(paidMinor + excessMinor),
            paid: money(paidMinor),
            excess: money(excessMinor),
          })}
        </Text>
      )}
      {others.map(({ id, status, amountMinor, createdAt }) => (
        <Text key={id} variant="meta" weight="semibold" color="warning">
          {t(status === 'pending' ? 'refunds.queue.alsoPending' : 'refunds.queue.alsoRefunded', {
            amount: money(amountMinor),
            time: formatDateTime(createdAt),
          })}
        </Text>
      ))}
    </View>
  );
}

export function FailedRefundCard({
  refund,
  onAct,
}: {
  refund: FailedRefund;
  onAct(action: FailedRefundAction): void;
}) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const attempts = useUnsettledRefunds();
  const { trouble, merchantName, transactionId } = refund;
  const amount = amountAtStake(refund);
  const labelled = (label: string) => ({
    label,
    'aria-label': t('refunds.queue.actionOn', { action: label, amount, merchant: merchantName }),
  });

  return (
    <RowCard
      selected={transactionId === selectedId}
      title={merchantName}
      value={amount}
      meta={dotted(formatTime(refund.createdAt), refund.adminName ?? t('refunds.elsewhere'))}
      badge={<StatusPill tone={TONES[trouble]} label={t(`refunds.queue.trouble.${trouble}`)} />}
    >
      <Explanation refund={refund} />
      {refund.status === 'pending' && (
        <RefundIds refund={refund} className="-mx-4 mt-1 border-y border-line" />
      )}
      <View className="-mb-1.5 flex-row flex-wrap justify-end gap-x-2">
        <Button
          compact
          variant="text"
          {...labelled(t('refunds.viewPayment'))}
          onPress={() => select(transactionId)}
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
          {causeOf(refund) === 'failed' && (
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
