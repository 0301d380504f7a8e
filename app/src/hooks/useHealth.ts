import { listHealthChecks } from '@/api/monitoring/monitoring.api';
import { useRead } from './useRead';

export const useHealth = () =>
  useRead({ key: ['health'], read: listHealthChecks, persist: true, staleTime: 0, refetchInterval: 30_000 });
