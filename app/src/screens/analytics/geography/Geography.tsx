import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlocksSkeleton, EmptyState, QueryView, ScrollBody, shownData, useBottomInset } from '@/components';
import { useGeography } from '@/hooks/useGeography';
import { useLayout } from '@/hooks/useLayout';
import { classes } from '@/lib/classes';
import { breakDown } from '@/lib/geo/places';
import { useGeographyView } from '../view';
import { PlaceRow, useTableLayout } from './PlaceRow';
import { PlaceTable } from './PlaceTable';
import { ScopeControls } from './ScopeControls';
import { VolumeHero } from './VolumeHero';
import { WhatChanged } from './WhatChanged';

export function Geography() {
  const { t } = useTranslation();
  const { scope, place, openPlace } = useGeographyView();
  const { currency } = scope;
  const query = useGeography(scope);
  const report = shownData(query);
  const { total, countries } = useMemo(() => breakDown(report?.rows ?? [], currency), [report, currency]);
  const isRoomy = useLayout().isSplit && !place;
  const layout = useTableLayout(place !== undefined);
  const bottomInset = useBottomInset();
  const dimming = query.isPlaceholderData ? 'opacity-50' : 'opacity-100';

  return (
    <>
      <ScrollBody wide onRefresh={query.refetch}>
        <View className="-mb-2">
          <ScopeControls currencies={report?.currencies ?? []} />
        </View>
        <QueryView query={query} skeleton={<BlocksSkeleton heights={[150, 130, 48, 260]} />}>
          {(dates) => (
            <View aria-busy={query.isPlaceholderData} className={classes('grow gap-5', dimming)}>
              <View className={classes('gap-5', isRoomy && 'flex-row items-start')}>
                {!place && (
                  <View className={classes(isRoomy && 'flex-1')}>
                    <VolumeHero figures={total.figures} currency={currency} dates={dates} />
                  </View>
                )}
                {countries.length > 0 && (
                  <View className={classes(isRoomy && 'flex-1')}>
                    <WhatChanged countries={countries} />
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
    </>
  );
}
