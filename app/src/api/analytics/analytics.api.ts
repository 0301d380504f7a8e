import type {
  EarningsPage,
  GeoQuery,
  GeoReport,
  PlaceMerchantOrder,
  PlaceMerchantPage,
  PlaceQuery,
  PlaceTrend,
  ReportQuery,
} from '@payments-admin/contract';
import { api } from '../client';

export type PlaceMerchantFilters = PlaceQuery & { sort: PlaceMerchantOrder };

export const getGeography = (query: GeoQuery, signal?: AbortSignal) =>
  api.get<GeoReport>('/analytics/geo', query, signal);

export const getPlaceTrend = (query: PlaceQuery, signal?: AbortSignal) =>
  api.get<PlaceTrend>('/analytics/geo/trend', query, signal);

export const listPlaceMerchants = (filters: PlaceMerchantFilters, cursor?: string, signal?: AbortSignal) =>
  api.get<PlaceMerchantPage>('/analytics/geo/merchants', { ...filters, cursor }, signal);

export const listEarnings = (report: ReportQuery, cursor?: string, signal?: AbortSignal) =>
  api.get<EarningsPage>('/earnings', { ...report, cursor }, signal);
