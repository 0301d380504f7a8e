import type { Merchant, StandingChange } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { type IconName, ReasonSheet } from '@/components';
import { useChangeStanding, useSeenOfMerchant } from '@/hooks/useMerchant';
import type { Tone } from '@/theme';
import { SubscriptionEndsBanner } from './SubscriptionEndsBanner';

export const STANDING_LOOKS: Record<StandingChange, { icon: IconName; tone: Tone }> = {
  suspend: { icon: 'pause-circle-outline', tone: 'warning' },
  reinstate: { icon: 'play-circle-outline', tone: 'success' },
  close: { icon: 'close-circle-outline', tone: 'danger' },
};

interface StandingSheetProps {
  merchant: Merchant;
  change: StandingChange;
  onClose(): void;
}

export function StandingSheet({ merchant, change, onClose }: StandingSheetProps) {
  const { t } = useTranslation();
  const changeStanding = useChangeStanding(change);
  const seen = useSeenOfMerchant(merchant.id, merchant);
  const { id, version } = seen.record;
  return (
    <ReasonSheet
      destructive={change !== 'reinstate'}
      title={t(`merchants.${change}.question`, { name: merchant.tradingName })}
      message={t(`merchants.${change}.effect`)}
      confirmLabel={t(`merchants.${change}.action`)}
      savedMessage={t(`merchants.${change}.done`)}
      seen={seen}
      onConfirm={(reason) => changeStanding.mutateAsync({ id, version, reason })}
      onClose={onClose}
    >
      {change === 'close' && <SubscriptionEndsBanner merchantId={id} />}
    </ReasonSheet>
  );
}
