import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Tabs } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { fullPlaceName } from '@/lib/geo/places';
import type { ScreenProps } from '@/navigation/types';
import { Geography } from './geography/Geography';
import { ShareButton } from './geography/ShareButton';
import { MerchantInsights } from './merchants/MerchantInsights';
import { PlacePane } from './place/PlacePane';
import { useGeographyView } from './view';

const TABS = ['geography', 'merchants'] as const;

export function AnalyticsScreen({ route }: ScreenProps<'Analytics'>) {
  const { t } = useTranslation();
  const { isSplit } = useLayout();
  const view = useGeographyView();
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'geography';
  const place = tab === 'geography' ? view.place : undefined;
  const pane = place && <PlacePane key={fullPlaceName(place)} place={place} />;
  if (pane && !isSplit) return pane;

  return (
    <View className="flex-1 flex-row">
      <Screen
        title={t('analytics.title')}
        actions={tab === 'geography' && <ShareButton />}
        toolbar={
          <Tabs
            label={t('analytics.title')}
            options={TABS.map((value) => ({ value, label: t(`analytics.tabs.${value}`) }))}
            value={tab}
            onChange={(chosen) => view.change({ tab: chosen })}
          />
        }
      >
        {tab === 'geography' ? <Geography /> : <MerchantInsights />}
      </Screen>
      {pane && <View className="w-[38%] min-w-[330px] max-w-[460px] border-l border-outline">{pane}</View>}
    </View>
  );
}
