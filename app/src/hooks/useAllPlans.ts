import { listAll, type RecordReader } from '@/api/records/records.api';
import { useSubscriptionService } from '@/services/subscriptions';
import { useRead } from './useRead';

const useAll = <Item>(source: RecordReader<Item>) =>
  useRead({ key: [`all-${source.name}`], read: (signal) => listAll(source, signal), persist: true });

/** For pickers and filters, inactive ones included. */
export const useAllPlans = () => useAll(useSubscriptionService().plans);
export const useAllAddOns = () => useAll(useSubscriptionService().addOns);
export const useAllCoupons = () => useAll(useSubscriptionService().coupons);
