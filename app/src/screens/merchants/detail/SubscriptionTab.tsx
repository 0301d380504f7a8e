import type { Merchant, Subscription, SubscriptionStatus } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Fact, Hero, QueryView, ReasonSheet, RowGroup, StatusPill } from '@/components';
import { useSeenOfMerchant } from '@/hooks/useMerchant';
import { formatPlanPrice } from '@/hooks/usePlanOptions';
import { useCancelSubscription, useSubscription } from '@/hooks/useSubscription';
import { formatDate } from '@/lib/dates';
import { useSignedIn } from '@/stores/session';
import type { Tone } from '@/theme';
import { SubscriptionEmailSheet } from '../mail/SubscriptionEmailSheet';
import { ChangeSubscriptionSheet } from './ChangeSubscriptionSheet';

const TONES: Record<SubscriptionStatus, Tone> = {
  active: 'success',
  past_due: 'warning',
  failed: 'danger',
  cancelled: 'neutral',
};

function Terms({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const { status } = subscription;
  return (
    <>
      <Hero
        label={t('profile.subscription.title')}
        badge={<StatusPill tone={TONES[status]} label={t(`profile.subscription.status.${status}`)} />}
        title={subscription.planName}
        caption={formatPlanPrice(subscription.chargeMinor, subscription.interval, currency)}
      />
      <RowGroup>
        {status !== 'cancelled' && (
          <Fact
            label={t(status === 'active' ? 'profile.subscription.renews' : 'profile.subscription.due')}
            value={formatDate(subscription.renewsAt)}
          />
        )}
        <Fact
          label={t('profile.subscription.addOns')}
          value={subscription.addOnNames.join(', ') || t('kit.none')}
        />
        <Fact label={t('profile.subscription.coupon')} value={subscription.couponCode ?? t('kit.none')} />
      </RowGroup>
    </>
  );
}

interface CancelSheetProps {
  merchant: Merchant;
  subscription: Subscription;
  onClose(): void;
}

function CancelSheet({ merchant, subscription, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const seen = useSeenOfMerchant(merchant.id, subscription);
  const cancel = useCancelSubscription();
  return (
    <ReasonSheet
      optional
      destructive
      title={t('profile.subscription.cancelQuestion', { name: merchant.tradingName })}
      message={t('profile.subscription.cancelEffect')}
      confirmLabel={t('profile.subscription.cancelConfirm')}
      savedMessage={t('profile.subscription.cancelled')}
      seen={seen}
      onConfirm={(reason) => cancel.mutateAsync({ id: merchant.id, version: seen.record.version, reason })}
      onClose={onClose}
    />
  );
}

export function SubscriptionTab({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const query = useSubscription(merchant.id);
  const [open, setOpen] = useState<'change' | 'cancel' | 'email'>();
  const onClose = (): void => setOpen(undefined);

  const isClosed = merchant.status === 'closed';
  const invite = !isClosed && (
    <Button
      writes
      variant="tonal"
      icon="mail-outline"
      label={t('profile.email.action')}
      onPress={() => setOpen('email')}
    />
  );
  const changeOrCancel = (
    <View className="gap-2">
      <Button
        writes
        variant="tonal"
        label={t('profile.subscription.change')}
        onPress={() => setOpen('change')}
      />
      <Button
        writes
        variant="outlined"
        label={t('profile.subscription.cancel')}
        onPress={() => setOpen('cancel')}
      />
    </View>
  );

  return (
    <>
      <QueryView query={query}>
        {(subscription) =>
          subscription ? (
            <>
              <Terms subscription={subscription} />
              {subscription.status === 'cancelled' ? invite : changeOrCancel}
            </>
          ) : (
            <EmptyState
              icon="repeat-outline"
              title={t('profile.subscription.empty')}
              hint={t(isClosed ? 'profile.subscription.closed' : 'profile.subscription.emptyHint')}
              action={invite}
            />
          )
        }
      </QueryView>
      {open === 'email' && <SubscriptionEmailSheet merchant={merchant} onClose={onClose} />}
      {open === 'change' && query.data && (
        <ChangeSubscriptionSheet subscription={query.data} onClose={onClose} />
      )}
      {open === 'cancel' && query.data && (
        <CancelSheet merchant={merchant} subscription={query.data} onClose={onClose} />
      )}
    </>
  );
}
