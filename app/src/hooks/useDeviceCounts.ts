import { devicesApi } from '@/api/operations/operations.api';
import { useRead } from './useRead';

export const useDeviceCounts = (filters: { q?: string; merchantId?: string }) =>
  useRead(devicesApi.count, filters, { persist: !filters.q });
