import { formatMoney } from '@payments-admin/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Banner, Card, Fact, Figure, IconTile, Spinner, Text } from '@/components';
import type { RefundAttempt, RefundOutcome } from '@/hooks/useUnsettledRefunds';
import { formatDateTime } from '@/lib/dates';
import { haptics } from '@/lib/haptics';
import { RefundIds } from '../RefundRows';
import { OUTCOME_LOOKS, type OutcomeName } from './outcomes';

interface RefundResultProps {
  name: OutcomeName;
  attempt: RefundAttempt;
  refund: RefundOutcome;
}

export function RefundResult({ name, attempt, refund }: RefundResultProps) {
  const { t } = useTranslation();
  const { icon, tone } = OUTCOME_LOOKS[name];
  const title = t(`refunds.outcome.${name}.title`);

  useEffect(() => {
    if (name === 'succeeded') haptics.success();
    if (name === 'failed' || name === 'refused') haptics.failure();
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [name, title]);

  return (
    <>
      <View role="status" aria-live="polite" className="items-center gap-1.5 py-2">
        <View className="mb-2 h-20 justify-center">
          {icon ? <IconTile name={icon} tone={tone} size="large" /> : <Spinner silent size="large" />}
        </View>
        <Figure className="text-center">{formatMoney(attempt.amountMinor, attempt.currency)}</Figure>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="meta" className="max-w-80 text-center">
          {t(`refunds.outcome.${name}.hint`)}
        </Text>
      </View>
      {refund?.detail ? <Banner tone={tone} message={refund.detail} /> : null}
      {name !== 'sending' && (
        <Card flush>
          {refund ? (
            <RefundIds refund={refund} />
          ) : (
            <Fact label={t('refunds.triedAt')} value={formatDateTime(attempt.sentAt)} />
          )}
        </Card>
      )}
    </>
  );
}
