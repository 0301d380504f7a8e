import { healthApi } from '@/api/health/health.api';
import { itemsOf, useRead } from './useRead';

export const useHealth = () => useRead(itemsOf(healthApi.list), {}, { persist: true });
