import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ShareCsvButton, Tabs } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { fullPlaceName } from '@/lib/geo/places';
import { comparisonText, spanText } from '@/lib/report-dates';
import type { ScreenProps } from '@/navigation/types';
import { tableOffer } from './geography/csv-offers';
import { Geography } from './geography/Geography';
import { PlaceSearchField } from './geography/TableControls';
import { usePlaceTable } from './geography/usePlaceTable';
import { MerchantInsights } from './merchants/MerchantInsights';
import { PlacePane } from './place/PlacePane';
import { useLinkedView, ViewContext } from './view';

const TABS = ['geography', 'merchants'] as const;

export function AnalyticsScreen({ route }: ScreenProps<'Analytics'>) {
  const { t } = useTranslation();
  const { isSplit } = useLayout();
  const view = useLinkedView();
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'geography';
  const isGeography = tab === 'geography';
  const table = usePlaceTable(view, isGeography);
  const place = isGeography ? view.place : undefined;
  const pane = place && <PlacePane key={fullPlaceName(place)} linked={place} table={table} />;
  if (pane && !isSplit) return <ViewContext value={view}>{pane}</ViewContext>;

  const dates = isGeography ? table.report : undefined;
  return (
    <ViewContext value={view}>
      <View className="flex-1 flex-row">
        <Screen
          title={t('analytics.title')}
          subtitle={dates && (isSplit && !pane ? comparisonText(dates) : spanText(dates))}
          actions={isGeography && !pane && <ShareCsvButton offers={[tableOffer(view, table)]} />}
          toolbar={
            <View className="flex-row items-end justify-between gap-2">
              <Tabs
                label={t('analytics.title')}
                options={TABS.map((value) => ({ value, label: t(`analytics.tabs.${value}`) }))}
                value={tab}
                onChange={(chosen) => view.change({ tab: chosen })}
              />
              {isGeography && isSplit && (
                <View className="max-w-80 flex-1 pb-1 pr-4">
                  <PlaceSearchField />
                </View>
              )}
            </View>
          }
        >
          {isGeography ? <Geography table={table} /> : <MerchantInsights />}
        </Screen>
        {pane && <View className="w-[38%] min-w-[330px] max-w-[460px] border-l border-outline">{pane}</View>}
      </View>
    </ViewContext>
  );
}
