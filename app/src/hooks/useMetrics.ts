import { ACTION_QUEUES, type ReportQuery } from '@payments-admin/contract';
import { useIsFocused } from '@react-navigation/native';
import { getMetrics, listActionItems } from '@/api/monitoring/monitoring.api';
import { useRead } from './useRead';

const LIVE_REFRESH_MS = 30_000;

/** A `refetchInterval` that runs only while the screen is in view. */
export const useLiveInterval = (): number | false => useIsFocused() && LIVE_REFRESH_MS;

export const useMetrics = (report: ReportQuery) =>
  useRead({
    key: ['metrics', report],
    read: (signal) => getMetrics(report, signal),
    refetchInterval: useLiveInterval(),
    keepPrevious: true,
    persist: true,
  });

export const useActionItems = () =>
  useRead({
    key: ['actions'],
    read: listActionItems,
    refetchInterval: useLiveInterval(),
    persist: (items) => items.filter(({ queue }) => !ACTION_QUEUES[queue].audience.includes('compliance')),
  });
