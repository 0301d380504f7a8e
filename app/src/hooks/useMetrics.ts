import { ACTION_QUEUES, type ReportQuery } from '@payments-admin/contract';
import { actionsApi } from '@/api/actions/actions.api';
import { reportsApi } from '@/api/reporting/reporting.api';
import { itemsOf, useRead } from './useRead';

export const useMetrics = (report: ReportQuery) =>
  useRead(reportsApi.readMetrics, report, { keepPrevious: true, persist: true });

export const useActionItems = () =>
  useRead(
    itemsOf(actionsApi.list),
    {},
    {
      persist: (items) => items.filter(({ queue }) => !ACTION_QUEUES[queue].audience.includes('compliance')),
    },
  );
