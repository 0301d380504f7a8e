import type { Filters, GeoQuery, PlaceMerchantQuery, PlaceQuery } from '@payments-admin/contract';
import { reportsApi } from '@/api/reporting/reporting.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

/** Reads every currency at once, so that switching between them is instant and works offline. */
export const useGeography = ({ period, source }: GeoQuery) =>
  useRead(reportsApi.readGeography, { period, source }, { keepPrevious: true, persist: true });

export const usePlaceTrend = (query: PlaceQuery) =>
  useRead(reportsApi.readPlaceTrend, query, { persist: true });

export const usePlaceMerchants = (filters: Filters<PlaceMerchantQuery>) =>
  usePagedList(reportsApi.listPlaceMerchants, filters, { persist: true });
