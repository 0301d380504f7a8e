import type { Filters, SegmentQuery } from '@payments-admin/contract';
import { insightsApi } from '@/api/reporting/reporting.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

export const useMerchantOverview = () => useRead(insightsApi.readOverview, {}, { persist: true });

export const useSegment = (filters: Filters<SegmentQuery>) =>
  usePagedList(insightsApi.listSegment, filters, { persist: true });
