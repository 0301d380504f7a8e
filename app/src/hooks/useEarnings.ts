import type { EarningsFilters } from '@payments-admin/contract';
import { reportsApi } from '@/api/reporting/reporting.api';
import { usePagedList } from './usePagedList';

export const useEarnings = (filters: EarningsFilters) =>
  usePagedList(reportsApi.listEarnings, filters, { persist: !filters.q });
