import { listAllPlans } from '@/api/plans/plans.api';
import { useRead } from './useRead';

/** For pickers and filters, inactive plans included. */
export const useAllPlans = () => useRead({ key: ['all-plans'], read: listAllPlans, persist: true });
