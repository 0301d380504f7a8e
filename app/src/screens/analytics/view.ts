import { OTHER_REGIONS, PlaceMerchantOrder, requiredText, TransactionSource } from '@payments-admin/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { z } from 'zod';
import { InPaneContext, useLayout } from '@/hooks/useLayout';
import { type ReportParams, useReportChoice } from '@/hooks/useReportChoice';
import { COLUMNS, firstOrderOf, type PlaceRef, type Sort } from '@/lib/geo/places';
import { readListParam, readParam } from '@/lib/link-params';
import type { ScreenProps } from '@/navigation/types';

type TableParam = 'tab' | 'source' | 'q' | 'sort' | 'order' | 'open';
/** `list` and `find` are the tab and search of a country's other regions, and `via` the way back to them. */
type PlaceParam = 'country' | 'region' | 'rank' | 'list' | 'find' | 'via';
export type AnalyticsParams = ReportParams & { [Name in TableParam | PlaceParam]?: string };

const NO_PLACE: Record<PlaceParam, undefined> = {
  country: undefined,
  region: undefined,
  rank: undefined,
  list: undefined,
  find: undefined,
  via: undefined,
};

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
export function useLinkedView() {
  const navigation = useNavigation<ScreenProps<'Analytics'>['navigation']>();
  const { key, params = {} } = useRoute<ScreenProps<'Analytics'>['route']>();
  const { isSplit } = useLayout();
  const opensInPlace = useContext(InPaneContext) || isSplit;
  const { dates, currency, compare, choose } = useReportChoice();
  const change = (changed: AnalyticsParams): void => navigation.setParams(changed);

  return {
    dates,
    scope: { ...dates, currency, compare, source: readListParam(TransactionSource, params.source) },
    search: params.q ?? '',
    sort: readSort(params),
    /** The countries that were unfolded or, during a search, folded. */
    toggled: params.open ? readListParam(Name, params.open) : undefined,
    place: readPlace(params),
    rank: readParam(PlaceMerchantOrder, params.rank) ?? 'volume',
    listsRegions: params.region === OTHER_REGIONS && params.list !== 'merchants',
    regionSearch: params.find,
    choose,
    change,
    openPlace({ country = EVERYWHERE, region }: PlaceRef, others?: AnalyticsParams): void {
      const opened = { ...NO_PLACE, country, region, ...others };
      if (opensInPlace) change(opened);
      // The second tap of a double tap finds the place already on top.
      else if (navigation.getState().routes.at(-1)?.key === key)
        navigation.push('Analytics', { ...params, ...opened });
    },
    closePlace(): void {
      const beneath = navigation.getState().routes.at(-2);
      if (!opensInPlace && beneath?.name === 'Analytics') navigation.goBack();
      else change(params.via ? { region: params.via, via: undefined } : NO_PLACE);
    },
  };
}

export type GeographyView = ReturnType<typeof useLinkedView>;

export const ViewContext = createContext<GeographyView | null>(null);

export function useGeographyView(): GeographyView {
  const view = useContext(ViewContext);
  if (!view) throw new Error('Used outside Analytics');
  return view;
}
