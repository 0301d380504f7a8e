import {
  Currency,
  Period,
  PlaceMerchantOrder,
  requiredText,
  TransactionSource,
} from '@payments-admin/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { z } from 'zod';
import { useLayout } from '@/hooks/useLayout';
import { COLUMNS, firstOrderOf, type PlaceRef, type Sort } from '@/lib/geo/places';
import { readListParam, readParam } from '@/lib/link-params';
import type { ScreenProps } from '@/navigation/types';
import { useSignedIn } from '@/stores/session';

type ParamName =
  'tab' | 'period' | 'source' | 'currency' | 'q' | 'sort' | 'order' | 'open' | 'country' | 'region' | 'rank';
export type AnalyticsParams = { [Name in ParamName]?: string };

/** As a link's `country`, it opens the total. */
const EVERYWHERE = 'all';
const Name = requiredText(100);

function readPlace(params: AnalyticsParams): PlaceRef | undefined {
  const country = readParam(Name, params.country);
  if (country === undefined) return undefined;
  return country === EVERYWHERE ? {} : { country, region: readParam(Name, params.region) };
}

function readSort({ sort, order }: AnalyticsParams): Sort {
  const column = readParam(z.enum(COLUMNS), sort) ?? 'volume';
  return { column, order: readParam(z.enum(['asc', 'desc']), order) ?? firstOrderOf(column) };
}

/** Everything that the geography shows is chosen in its link. */
export function useGeographyView() {
  const navigation = useNavigation<ScreenProps<'Analytics'>['navigation']>();
  const { key, params = {} } = useRoute<ScreenProps<'Analytics'>['route']>();
  const { info } = useSignedIn();
  const { isSplit } = useLayout();
  const change = (changed: AnalyticsParams): void => navigation.setParams(changed);

  return {
    scope: {
      period: readParam(Period, params.period) ?? '30d',
      currency: readParam(Currency, params.currency) ?? info.currency,
      source: readListParam(TransactionSource, params.source),
    },
    search: params.q ?? '',
    sort: readSort(params),
    expanded: readListParam(Name, params.open),
    place: readPlace(params),
    rank: readParam(PlaceMerchantOrder, params.rank) ?? 'volume',
    change,
    openPlace({ country = EVERYWHERE, region }: PlaceRef, rank?: PlaceMerchantOrder): void {
      if (isSplit) change({ country, region, rank });
      // The second tap of a double tap finds the place already on top.
      else if (navigation.getState().routes.at(-1)?.key === key)
        navigation.push('Analytics', { ...params, country, region, rank });
    },
    closePlace(): void {
      const beneath = navigation.getState().routes.at(-2);
      if (!isSplit && beneath?.name === 'Analytics') navigation.goBack();
      else change({ country: undefined, region: undefined, rank: undefined });
    },
  };
}
