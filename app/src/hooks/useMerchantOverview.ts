import type { Filters, SegmentQuery } from '@payments-admin/contract';
import { getMerchantOverview, listSegment } from '@/api/reporting/reporting.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

export const useMerchantOverview = () =>
  useRead({ key: ['merchant-overview'], read: getMerchantOverview, persist: true });

export const useSegment = (filters: Filters<SegmentQuery>) =>
  usePagedList({
    key: ['segment', filters],
    read: (cursor, signal) => listSegment(filters, cursor, signal),
    persist: true,
  });
