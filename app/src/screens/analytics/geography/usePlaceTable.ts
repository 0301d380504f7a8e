import { type GeoReport, OTHER_REGIONS } from '@payments-admin/contract';
import { useMemo } from 'react';
import { shownData } from '@/components';
import { useGeography, useOtherRegions, usePlaceReadings } from '@/hooks/useGeography';
import type { ReadState } from '@/hooks/usePagedList';
import { breakDown, type Breakdown, refOf, sortCountries } from '@/lib/geo/places';
import { searchPlaces } from '@/lib/geo/search';
import type { GeographyView } from '../view';

// Anything shorter is a region's code in some country or other.
const SHORTEST_NAME = 4;
const MOST_FOLDED_MATCHES = 100;

export interface PlaceTable {
  query: ReadState<GeoReport>;
  /** Not while the rows of other dates or sources are standing in. */
  report: GeoReport | undefined;
  whole: Breakdown;
  /** Searched and sorted. */
  shown: Breakdown;
  isSearching: boolean;
  /** The folded regions have more matches than are shown, or could not be searched. */
  mayMissFolded: boolean;
}

export function usePlaceTable({ scope, search, sort }: GeographyView, enabled: boolean): PlaceTable {
  const { currency } = scope;
  const { column, order } = sort;
  const query = useGeography(scope, enabled);
  const report = shownData(query);
  const rows = useMemo(() => report?.rows ?? [], [report?.rows]);

  const tails = rows.filter((row) => row.region === OTHER_REGIONS && row.currency === currency);
  const searchesTails = search !== '' && tails.length > 0;
  const country = tails.map((row) => refOf(row).country).join();
  const inTails = useOtherRegions(
    { ...scope, country, q: search, limit: MOST_FOLDED_MATCHES },
    searchesTails,
  );
  const asCountry = usePlaceReadings({ country: search }, search.length >= SHORTEST_NAME);
  const asRegion = usePlaceReadings({ region: search }, search.length >= SHORTEST_NAME);

  const whole = useMemo(() => breakDown(rows, currency), [rows, currency]);
  const shown = useMemo(() => {
    const readings = [...(asCountry.data ?? []), ...(asRegion.data ?? [])];
    const { total, countries } = search
      ? searchPlaces(rows, currency, { typed: search, readings, folded: inTails.data })
      : whole;
    return { total, countries: sortCountries(countries, { column, order }) };
  }, [rows, whole, currency, search, asCountry.data, asRegion.data, inTails.data, column, order]);

  return {
    query,
    report: query.isPlaceholderData ? undefined : report,
    whole,
    shown,
    isSearching: [inTails, asCountry, asRegion].some(({ isFetching, data }) => isFetching && !data),
    mayMissFolded: searchesTails && (inTails.hasMore || inTails.error !== null),
  };
}
