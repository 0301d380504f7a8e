import type {
  EarningsPage,
  Filters,
  GeoQuery,
  GeoReport,
  MerchantOverview,
  Page,
  PlaceMerchantOrder,
  PlaceMerchantPage,
  PlaceQuery,
  PlaceTrend,
  ReportQuery,
  SegmentMerchant,
  SegmentQuery,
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

export const getMerchantOverview = (signal?: AbortSignal) =>
  api.get<MerchantOverview>('/analytics/overview', {}, signal);

export const listSegment = (filters: Filters<SegmentQuery>, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<SegmentMerchant>>('/analytics/merchants', { ...filters, cursor }, signal);
