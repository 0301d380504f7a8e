import type { GeoQuery, PlaceQuery } from '@payments-admin/contract';
import {
  getGeography,
  getPlaceTrend,
  listPlaceMerchants,
  type PlaceMerchantFilters,
} from '@/api/reporting/reporting.api';
import { useLiveInterval } from './useMetrics';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

/** Reads every currency at once, so that switching between them is instant and works offline. */
export const useGeography = ({ period, source }: GeoQuery) =>
  useRead({
    key: ['geography', { period, source }],
    read: (signal) => getGeography({ period, source }, signal),
    refetchInterval: useLiveInterval(),
    keepPrevious: true,
    persist: true,
  });

export const usePlaceTrend = (query: PlaceQuery) =>
  useRead({
    key: ['place-trend', query],
    read: (signal) => getPlaceTrend(query, signal),
    refetchInterval: useLiveInterval(),
    persist: true,
  });

export const usePlaceMerchants = (filters: PlaceMerchantFilters) =>
  usePagedList({
    key: ['place-merchants', filters],
    read: (cursor, signal) => listPlaceMerchants(filters, cursor, signal),
    persist: true,
  });
