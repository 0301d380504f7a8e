import { MIN_SUCCESS_PERCENT } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, EmptyState, QueryView, RowsSkeleton, StaleBanner, Text, useBottomInset } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { useWidth } from '@/hooks/useWidth';
import { isSuccessMarked } from '@/lib/geo/changes';
import { MIN_SAMPLE } from '@/lib/geo/figures';
import { comparisonText } from '@/lib/report-dates';
import { useGeographyView } from '../view';
import { PlaceList } from './PlaceList';
import { PlaceRow } from './PlaceRow';
import { ScopeControls } from './ScopeControls';
import { useTableLayout } from './table-layout';
import { ColumnHeadings, PlaceSearchField, SortChip } from './TableControls';
import type { PlaceTable } from './usePlaceTable';
import { WhatChanged } from './WhatChanged';

function NoPlaces({ table: { query, whole, isSearching } }: { table: PlaceTable }) {
  const { t } = useTranslation();
  const { currency } = useGeographyView().scope;
  const explanation =
    whole.countries.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('geography.noMatch')}
        hint={t('geography.noMatchHint', { currency })}
      />
    ) : (
      <EmptyState
        icon="earth-outline"
        title={t('geography.empty', { currency })}
        hint={t('geography.emptyHint')}
      />
    );
  return (
    <View className="p-4">
      <QueryView quiet query={query} skeleton={<RowsSkeleton />}>
        {() => (query.isPlaceholderData || isSearching ? <RowsSkeleton /> : explanation)}
      </QueryView>
    </View>
  );
}

function Footnotes({ table: { report, shown } }: { table: PlaceTable }) {
  const { t } = useTranslation();
  const figures = shown.countries
    .flatMap((country) => [country, ...country.regions])
    .map((place) => place.figures);
  return (
    <View className="gap-1 p-4">
      {report && <Text variant="caption">{comparisonText(report)}</Text>}
      {figures.some(isSuccessMarked) && (
        <Text variant="caption">{t('geography.markNote', { percent: MIN_SUCCESS_PERCENT })}</Text>
      )}
      {figures.some(({ isSmallSample }) => isSmallSample) && (
        <Text variant="caption">{t('geography.footnote', { minimum: MIN_SAMPLE })}</Text>
      )}
    </View>
  );
}

export function Geography({ table }: { table: PlaceTable }) {
  const { t } = useTranslation();
  const { search, openPlace } = useGeographyView();
  const { query, whole, shown } = table;
  const { isSplit } = useLayout();
  const [paneWidth, onLayout] = useWidth();
  const layout = useTableLayout(shown, paneWidth);
  const bottomInset = useBottomInset();
  const hasRows = shown.countries.length > 0;
  const dimming = query.isPlaceholderData ? 'opacity-50' : 'opacity-100';

  const header = (
    <View className="pt-1">
      <ScopeControls table={table}>{isSplit && <SortChip />}</ScopeControls>
      <View className="px-4 pb-1">
        <StaleBanner query={query} />
      </View>
      {!isSplit && (
        <View className="flex-row items-center gap-2 px-4 pb-2">
          <View className="flex-1">
            <PlaceSearchField />
          </View>
          <SortChip />
        </View>
      )}
      {table.mayMissFolded && (
        <View className="px-4 pb-2">
          <Banner message={t('geography.mayMissFolded')} />
        </View>
      )}
      <View className={dimming}>{!search && <WhatChanged countries={whole.countries} />}</View>
      {hasRows && <ColumnHeadings layout={layout} />}
    </View>
  );

  return (
    <View aria-busy={query.isPlaceholderData} className="flex-1" onLayout={onLayout}>
      {isSplit && header}
      <PlaceList
        table={table}
        layout={layout}
        header={isSplit ? null : header}
        footer={hasRows ? <Footnotes table={table} /> : null}
        empty={<NoPlaces table={table} />}
      />
      {hasRows && (
        <View className="border-t-2 border-outline bg-page" style={{ paddingBottom: bottomInset }}>
          <View className={dimming}>
            <PlaceRow
              place={shown.total}
              layout={layout}
              onPress={search ? undefined : () => openPlace({})}
            />
          </View>
        </View>
      )}
    </View>
  );
}
