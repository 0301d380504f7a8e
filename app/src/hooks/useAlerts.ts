import { alertsApi } from '@/api/alerts/alerts.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

export const useAlerts = () => usePagedList(alertsApi.list, {}, { persist: true });

export const useAlert = (id: string) => useRead(alertsApi.read, { id }, { persist: true });

export const useNewestOpenAlert = (enabled: boolean) =>
  useRead(alertsApi.list, { status: ['open'], limit: 1 }, { enabled, persist: true }).data?.items[0];
