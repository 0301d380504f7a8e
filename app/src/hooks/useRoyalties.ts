import { getRoyaltySummary, listRoyalties } from '@/api/growth/growth.api';
import type { ListFilters } from '@/api/records/records.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

export function useRoyalties(filters: ListFilters) {
  const lines = usePagedList({
    key: ['royalties', filters],
    read: (cursor, signal) => listRoyalties(filters, cursor, signal),
    persist: true,
  });
  const summary = useRead({
    key: ['royalty-summary', filters],
    read: (signal) => getRoyaltySummary(filters, signal),
    persist: true,
    keepPrevious: true,
  });
  return { summary, lines: { ...lines, refetch: () => Promise.all([lines.refetch(), summary.refetch()]) } };
}
