import { PlaceMerchantOrder } from '@payments-admin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, Labelled, PagedList, SegmentedControl } from '@/components';
import { usePlaceMerchants } from '@/hooks/useGeography';
import type { PlaceRef } from '@/lib/geo/places';
import { toListParam } from '@/lib/link-params';
import { formatCount } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';
import { useGeographyView } from '../view';
import { ActivityRow } from './ActivityRow';

interface PlaceMerchantsProps {
  place: PlaceRef;
  /** Scrolls above the list, and `onRefresh` reads it again with the list. */
  children: ReactNode;
  onRefresh(): Promise<unknown>;
}

export function PlaceMerchants({ place, children, onRefresh }: PlaceMerchantsProps) {
  const { t } = useTranslation();
  const { canOpen, open } = useLinks();
  const { dates, scope, rank, change } = useGeographyView();
  const { currency, source } = scope;
  const merchants = usePlaceMerchants({ ...scope, ...place, sort: rank });
  const count = merchants.isPlaceholderData ? undefined : merchants.firstPage?.total;

  const openPayments = (narrowed: { merchantId?: string; status?: string }): void =>
    open('Transactions', { ...place, ...dates, currency, source: toListParam(source), ...narrowed });
  const status = rank === 'failed' ? 'failed' : undefined;

  const header = (
    <>
      {children}
      <Labelled
        label={
          count ? t('reports.merchants', { count, amount: formatCount(count) }) : t('analytics.merchants')
        }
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
    <PagedList
      list={{ ...merchants, refetch: () => Promise.all([merchants.refetch(), onRefresh()]) }}
      keepsScroll
      header={header}
      keyOf={(merchant) => merchant.merchantId}
      renderItem={({ merchantId, merchantName, ...activity }) => (
        <ActivityRow
          leading={<Avatar name={merchantName} size={36} />}
          title={merchantName}
          activity={activity}
          currency={merchants.firstPage?.currency ?? currency}
          onPress={
            canOpen('Transactions')
              ? () => openPayments({ merchantId, status: activity.failedCount > 0 ? status : undefined })
              : undefined
          }
        />
      )}
      empty={<EmptyState icon="storefront-outline" title={t('geography.place.noMerchants')} />}
    />
  );
}
