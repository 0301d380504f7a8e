import type { ReportQuery } from '@payments-admin/contract';
import { listEarnings } from '@/api/analytics/analytics.api';
import { usePagedList } from './usePagedList';

export const useEarnings = (report: ReportQuery) =>
  usePagedList({
    key: ['earnings', report],
    read: (cursor, signal) => listEarnings(report, cursor, signal),
    persist: true,
  });
