import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { formatPlanPrice } from '@/hooks/usePlanOptions';
import { useSubscription } from '@/hooks/useSubscription';
import { useSignedIn } from '@/stores/session';

/** For a sheet whose save ends the merchant's subscription. Nothing is drawn unless one is running. */
export function SubscriptionEndsBanner({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const subscription = useSubscription(merchantId).data;
  if (!subscription || subscription.status === 'cancelled') return null;

  const price = formatPlanPrice(subscription.chargeMinor, subscription.interval, currency);
  return (
    <Banner
      tone="warning"
      title={t('profile.subscription.ending', { plan: subscription.planName, price })}
      message={t('profile.subscription.cancelEffect')}
    />
  );
}
