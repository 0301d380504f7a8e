import { getDeviceCounts } from '@/api/operations/operations.api';
import type { ListFilters } from '@/api/records/records.api';
import { useRead } from './useRead';

export const useDeviceCounts = (filters: ListFilters) =>
  useRead({
    key: ['device-counts', filters],
    read: (signal) => getDeviceCounts(filters, signal),
    persist: !filters.q,
    refetchInterval: 30_000,
  });
