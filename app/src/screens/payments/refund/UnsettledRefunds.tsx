import { ACCESS, formatMoney } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Text } from '@/components';
import { type RefundAttempt, useRefundOutcome, useUnsettledRefunds } from '@/hooks/useUnsettledRefunds';
import { classes } from '@/lib/classes';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { useIsAllowed } from '@/stores/session';
import { nameOutcome, OUTCOME_LOOKS } from './outcomes';
import { RefundSheet, usePaymentInHand } from './RefundSheet';

function AttemptBanner({ attempt, onReview }: { attempt: RefundAttempt; onReview?(): void }) {
  const { t } = useTranslation();
  const name = nameOutcome(useRefundOutcome(attempt));
  return (
    <Banner
      {...OUTCOME_LOOKS[name]}
      title={t(`refunds.outcome.${name}.title`)}
      message={dotted(
        formatMoney(attempt.amountMinor, attempt.currency),
        attempt.merchantName,
        formatDateTime(attempt.sentAt),
      )}
      action={
        onReview && <Button compact variant="outlined" label={t('refunds.review')} onPress={onReview} />
      }
    />
  );
}

interface UnsettledRefundsProps {
  /** The payment on whose screen it stands. */
  only?: string;
  /** The payment that is open beside it, and tells of its own. */
  except?: string;
  /** It sits above a scrolling body, so it brings its own gutters. */
  pinned?: boolean;
}

/** Tells what became of each refund whose answer the admin never saw. Usually it draws nothing. */
export function UnsettledRefunds({ only, except, pinned }: UnsettledRefundsProps) {
  const { t } = useTranslation();
  const { open } = useLinks();
  const inHand = usePaymentInHand((state) => state.transactionId);
  const attempts = useUnsettledRefunds() ?? [];
  const [reviewed, setReviewed] = useState<RefundAttempt>();
  if (!useIsAllowed(ACCESS.refund)) return null;

  const shown = attempts.filter(
    ({ transactionId: id }) => id !== inHand && id !== except && id === (only ?? id),
  );
  return (
    <>
      {shown.length > 0 && (
        <View className={classes('gap-2', pinned && 'w-full max-w-[760px] self-center px-4 pt-3')}>
          {shown.map((attempt) => (
            <AttemptBanner key={attempt.key} attempt={attempt} onReview={() => setReviewed(attempt)} />
          ))}
        </View>
      )}
      {reviewed && (
        <RefundSheet
          transactionId={reviewed.transactionId}
          title={t('refunds.refund')}
          merchantName={reviewed.merchantName}
          onViewPayment={only ? undefined : () => open('Transactions', { id: reviewed.transactionId })}
          onClose={() => setReviewed(undefined)}
        />
      )}
    </>
  );
}

/** For the sign-out sheet, since signing out removes the device's only note of them. */
export function UnsettledRefundsWarning() {
  const { t } = useTranslation();
  return useUnsettledRefunds()?.map((attempt) => (
    <View key={attempt.key} className="gap-2">
      <AttemptBanner attempt={attempt} />
      <Text variant="meta">{t('refunds.beforeSignOut', { id: attempt.transactionId })}</Text>
    </View>
  ));
}
