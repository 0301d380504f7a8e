import type { ReportQuery } from '@payments-admin/contract';
import { reportsApi } from '@/api/reporting/reporting.api';
import { usePagedList } from './usePagedList';

export const useEarnings = (report: ReportQuery) =>
  usePagedList(reportsApi.listEarnings, report, { persist: true });
