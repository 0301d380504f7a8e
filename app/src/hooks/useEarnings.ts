import type { ReportQuery } from '@payments-admin/contract';
import { listEarnings } from '@/api/reporting/reporting.api';
import { usePagedList } from './usePagedList';

export const useEarnings = (report: ReportQuery) =>
  usePagedList({
    key: ['earnings', report],
    read: (cursor, signal) => listEarnings(report, cursor, signal),
    persist: true,
  });
