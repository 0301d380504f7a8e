import type { royaltyEndpoints } from '@payments-admin/contract';
import type { InputOf } from '@/api/calls';
import { royaltiesApi } from '@/api/growth/growth.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

export function useRoyalties(filters: InputOf<typeof royaltyEndpoints.summarise>) {
  const lines = usePagedList(royaltiesApi.list, filters, { persist: true });
  const summary = useRead(royaltiesApi.summarise, filters, { persist: true, keepPrevious: true });
  return { summary, lines: { ...lines, refetch: () => Promise.all([lines.refetch(), summary.refetch()]) } };
}
