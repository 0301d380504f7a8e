import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BlocksSkeleton,
  EmptyState,
  QueryView,
  ScrollBody,
  shownData,
  Text,
  useBottomInset,
} from '@/components';
import { useGeography } from '@/hooks/useGeography';
import { useLayout } from '@/hooks/useLayout';
import { useWidth } from '@/hooks/useWidth';
import { classes } from '@/lib/classes';
import { breakDown } from '@/lib/geo/places';
import { comparisonText } from '@/lib/geo/wording';
import { useGeographyView } from '../view';
import { PlaceRow } from './PlaceRow';
import { PlaceTable } from './PlaceTable';
import { ScopeControls } from './ScopeControls';
import { useTableLayout } from './table-layout';
import { VolumeHero } from './VolumeHero';
import { WhatChanged } from './WhatChanged';

export function Geography() {
  const { t } = useTranslation();
  const { scope, place, openPlace } = useGeographyView();
  const { currency } = scope;
  const query = useGeography(scope);
  const report = shownData(query);
  const breakdown = useMemo(() => breakDown(report?.rows ?? [], currency), [report, currency]);
  const { total, countries } = breakdown;
  const { isTablet, isWide } = useLayout();
  const isRoomy = isWide && !place;
  // The pinned total carries the same figure, so the hero gives way where the table needs the room.
  const hasHero = isTablet && !place;
  const [paneWidth, onLayout] = useWidth();
  const layout = useTableLayout(breakdown, paneWidth || Infinity);
  const bottomInset = useBottomInset();
  const dimming = query.isPlaceholderData ? 'opacity-50' : 'opacity-100';

  return (
    <View className="flex-1" onLayout={onLayout}>
      <ScrollBody wide onRefresh={query.refetch}>
        <View className="-mb-2">
          <ScopeControls currencies={report?.currencies ?? []} />
        </View>
        <QueryView query={query} skeleton={<BlocksSkeleton heights={[isTablet ? 190 : 84, 48, 320]} />}>
          {(dates) => (
            <View aria-busy={query.isPlaceholderData} className={classes('grow gap-5', dimming)}>
              <View className={classes('gap-5', isRoomy && 'flex-row items-start')}>
                {hasHero && (
                  <View className={classes(isRoomy && 'flex-1')}>
                    <VolumeHero figures={total.figures} currency={currency} dates={dates} />
                  </View>
                )}
                {countries.length > 0 && (
                  <View className={classes(isRoomy && 'flex-1')}>
                    <WhatChanged countries={countries} sideways={!isTablet} />
                  </View>
                )}
              </View>
              {countries.length > 0 ? (
                <PlaceTable countries={countries} layout={layout} />
              ) : (
                <EmptyState
                  icon="earth-outline"
                  title={t('geography.empty', { currency })}
                  hint={t('geography.emptyHint')}
                />
              )}
              {!isTablet && (
                <Text variant="caption" className="-mt-3 pl-1">
                  {comparisonText(dates)}
                </Text>
              )}
            </View>
          )}
        </QueryView>
      </ScrollBody>
      {countries.length > 0 && (
        <View className="border-t border-outline bg-card" style={{ paddingBottom: bottomInset }}>
          <View className={classes('w-full max-w-[1200px] self-center px-[17px]', dimming)}>
            <PlaceRow
              level="total"
              place={{ ...total, name: t('geography.total') }}
              currency={currency}
              layout={layout}
              onPress={() => openPlace({})}
            />
          </View>
        </View>
      )}
    </View>
  );
}
