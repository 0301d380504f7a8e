import type {
  Filters,
  GeoQuery,
  OtherRegionQuery,
  PlaceMerchantQuery,
  PlaceQuery,
} from '@payments-admin/contract';
import { placesApi } from '@/api/places/places.api';
import { reportsApi } from '@/api/reporting/reporting.api';
import type { PlaceRef } from '@/lib/geo/places';
import { usePagedList } from './usePagedList';
import { itemsOf, useRead } from './useRead';

/** Reads every currency at once, so that switching between them is instant and works offline. */
export const useGeography = (query: GeoQuery, enabled: boolean) =>
  useRead(
    reportsApi.readGeography,
    { ...query, currency: undefined },
    { keepPrevious: true, persist: true, enabled },
  );

export const usePlaceTrend = (query: PlaceQuery) =>
  useRead(reportsApi.readPlaceTrend, query, { persist: true });

export const usePlaceMerchants = (filters: Filters<PlaceMerchantQuery>) =>
  usePagedList(reportsApi.listPlaceMerchants, filters, { persist: true });

export const useOtherRegions = (filters: Partial<OtherRegionQuery> & { country: string }, enabled = true) =>
  usePagedList(reportsApi.listOtherRegions, filters, { persist: !filters.q, keepPrevious: false, enabled });

/** The places that a name in any spelling means. */
export const usePlaceReadings = (place: PlaceRef, enabled: boolean) =>
  useRead(itemsOf(placesApi.listReadings), place, { enabled, staleTime: Infinity });
