import { everyPageOf, type RecordReader } from '@/api/records/records.api';
import { useSubscriptionService } from '@/services/subscriptions';
import { useRead } from './useRead';

const useAll = <Item>(source: RecordReader<Item>) =>
  useRead(everyPageOf(source.list), { limit: 100 }, { persist: true });

/** For pickers and filters, inactive ones included. */
export const useAllPlans = () => useAll(useSubscriptionService().plans);
export const useAllAddOns = () => useAll(useSubscriptionService().addOns);
export const useAllCoupons = () => useAll(useSubscriptionService().coupons);
