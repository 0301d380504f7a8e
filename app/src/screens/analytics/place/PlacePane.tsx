import { formatMoney, PlaceMerchantOrder } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  BlocksSkeleton,
  Button,
  EmptyState,
  Labelled,
  PagedList,
  QueryView,
  RowCard,
  Screen,
  SegmentedControl,
} from '@/components';
import { useGeography, usePlaceMerchants, usePlaceTrend } from '@/hooks/useGeography';
import { useLayout } from '@/hooks/useLayout';
import { breakDown, placeName, type PlaceRef } from '@/lib/geo/places';
import { sourcesText } from '@/lib/geo/wording';
import { toListParam } from '@/lib/link-params';
import { formatCount } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { ScopeControls } from '../geography/ScopeControls';
import { useGeographyView } from '../view';
import { PlaceSummary } from './PlaceSummary';

export function PlacePane({ place }: { place: PlaceRef }) {
  const { t } = useTranslation();
  const { isSplit } = useLayout();
  const { canOpen, open } = useLinks();
  const { scope, rank, change, closePlace } = useGeographyView();
  const { period, currency, source } = scope;
  const report = useGeography(scope);
  const trend = usePlaceTrend({ ...scope, ...place });
  const merchants = usePlaceMerchants({ ...scope, ...place, sort: rank });
  const whole =
    report.data && !report.isPlaceholderData ? breakDown(report.data.rows, currency).total : undefined;

  const openPayments = (narrowed: { merchantId?: string; status?: string }): void =>
    open('Transactions', { ...place, period, currency, source: toListParam(source), ...narrowed });
  const status = rank === 'failed' ? 'failed' : undefined;

  const header = (
    <>
      {!isSplit && (
        <View className="-mb-3">
          <ScopeControls currencies={report.data?.currencies ?? []} />
        </View>
      )}
      <QueryView quiet query={trend} skeleton={<BlocksSkeleton heights={[170, 110, 190]} />}>
        {(data) => <PlaceSummary trend={data} wholeMinor={whole?.figures.volumeMinor} />}
      </QueryView>
      <Labelled
        label={t('geography.place.merchants')}
        action={
          canOpen('Transactions') && (
            <Button
              compact
              variant="text"
              label={t(status ? 'geography.place.failedPayments' : 'geography.place.allPayments')}
              onPress={() => openPayments({ status })}
            />
          )
        }
      >
        <SegmentedControl
          label={t('geography.sortBy')}
          options={PlaceMerchantOrder.options.map((value) => ({
            value,
            label: t(`geography.place.orders.${value}`),
          }))}
          value={rank}
          onChange={(chosen) => change({ rank: chosen })}
        />
      </Labelled>
    </>
  );

  return (
    <Screen
      title={placeName(place)}
      subtitle={dotted(
        place.region && placeName({ country: place.country }),
        sourcesText(source),
        t(`kit.period.${period}`),
      )}
      onBack={closePlace}
    >
      <PagedList
        list={{ ...merchants, refetch: () => Promise.all([merchants.refetch(), trend.refetch()]) }}
        keepsScroll
        header={header}
        keyOf={(merchant) => merchant.merchantId}
        renderItem={({ merchantId, merchantName, volumeMinor, txCount, failedCount }) => (
          <RowCard
            leading={<Avatar name={merchantName} size={36} />}
            title={merchantName}
            value={formatMoney(volumeMinor, merchants.firstPage?.currency ?? currency)}
            meta={dotted(
              t('geography.place.payments', { count: txCount, amount: formatCount(txCount) }),
              failedCount > 0 && t('geography.place.failed', { amount: formatCount(failedCount) }),
            )}
            onPress={
              canOpen('Transactions')
                ? () => openPayments({ merchantId, status: failedCount > 0 ? status : undefined })
                : undefined
            }
          />
        )}
        empty={<EmptyState icon="storefront-outline" title={t('geography.place.noMerchants')} />}
      />
    </Screen>
  );
}
