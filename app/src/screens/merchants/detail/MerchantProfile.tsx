import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, QueryView, Screen, ScrollBody, shownData, Tabs } from '@/components';
import { useMerchant } from '@/hooks/useMerchant';
import { readParam } from '@/lib/link-params';
import { EditMerchantSheet } from '../form/EditMerchantSheet';
import { HistoryTab } from './HistoryTab';
import { MerchantActions } from './MerchantActions';
import { OverviewTab } from './OverviewTab';

const ProfileTab = z.enum(['overview', 'history']);
const TAB_BODIES = { overview: OverviewTab, history: HistoryTab };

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
  const TabBody = TAB_BODIES[shownTab];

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
      <ScrollBody key={shownTab} onRefresh={query.refetch}>
        <QueryView query={query}>{(loaded) => <TabBody merchant={loaded} />}</QueryView>
      </ScrollBody>
      {merchant && <MerchantActions merchant={merchant} />}
      {merchant && isEditing && <EditMerchantSheet merchant={merchant} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
