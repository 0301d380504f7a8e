import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, QueryView, Screen, ScrollBody, shownData, Tabs } from '@/components';
import { useMerchant } from '@/hooks/useMerchant';
import { readParam } from '@/lib/link-params';
import { UndeliveredBanner } from '../../commands/UndeliveredBanner';
import { EditMerchantSheet } from '../form/EditMerchantSheet';
import { OverviewTab } from '../overview/OverviewTab';
import { BankTab } from './BankTab';
import { FeaturesTab } from './FeaturesTab';
import { FeesTab } from './FeesTab';
import { HistoryTab } from './HistoryTab';
import { MerchantActions } from './MerchantActions';
import { PaymentsTab } from './PaymentsTab';
import { SubscriptionTab } from './SubscriptionTab';
import { TeamTab } from './TeamTab';

const ProfileTab = z.enum([
  'overview',
  'payments',
  'subscription',
  'fees',
  'features',
  'team',
  'bank',
  'history',
]);

// A tab with a read of its own says itself how old that is.
const TABS = {
  overview: { Body: OverviewTab, hasOwnRead: false },
  payments: { Body: PaymentsTab, hasOwnRead: false },
  subscription: { Body: SubscriptionTab, hasOwnRead: true },
  fees: { Body: FeesTab, hasOwnRead: true },
  features: { Body: FeaturesTab, hasOwnRead: true },
  team: { Body: TeamTab, hasOwnRead: true },
  bank: { Body: BankTab, hasOwnRead: true },
  history: { Body: HistoryTab, hasOwnRead: false },
};

interface MerchantProfileProps {
  id: string;
  tab: string | undefined;
  onTabChange(tab: string): void;
}

export function MerchantProfile({ id, tab, onTabChange }: MerchantProfileProps) {
  const { t } = useTranslation();
  const query = useMerchant(id);
  const merchant = shownData(query);
  const [isEditing, setEditing] = useState(false);
  const shownTab = readParam(ProfileTab, tab) ?? 'overview';
  const { Body, hasOwnRead } = TABS[shownTab];
  const queryClient = useQueryClient();

  return (
    <Screen
      title={merchant?.tradingName ?? t('merchants.merchant')}
      actions={
        merchant && (
          <Button
            compact
            writes
            variant="tonal"
            icon="pencil"
            label={t('kit.edit')}
            onPress={() => setEditing(true)}
            className="mr-2"
          />
        )
      }
      toolbar={
        <Tabs
          label={t('merchants.tabs.label')}
          options={ProfileTab.options.map((value) => ({ value, label: t(`merchants.tabs.${value}`) }))}
          value={shownTab}
          onChange={onTabChange}
        />
      }
    >
      <ScrollBody key={shownTab} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <UndeliveredBanner targetType="merchant" targetId={id} />
        <QueryView quiet={hasOwnRead} query={query}>
          {(loaded) => <Body merchant={loaded} onTabChange={onTabChange} />}
        </QueryView>
      </ScrollBody>
      {merchant && <MerchantActions merchant={merchant} />}
      {merchant && isEditing && <EditMerchantSheet merchant={merchant} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
