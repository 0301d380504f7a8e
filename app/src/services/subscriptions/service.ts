import type {
  addOnEndpoints,
  couponEndpoints,
  planEndpoints,
  subscriptionEndpoints,
} from '@payments-admin/contract';
import type { Calls } from '@/api/calls';

/** Plans, add-ons and coupons are the platform's data, not in-app purchases, so no store is involved. */
export interface SubscriptionService {
  plans: Calls<typeof planEndpoints>;
  addOns: Calls<typeof addOnEndpoints>;
  coupons: Calls<typeof couponEndpoints>;
  subscriptions: Calls<typeof subscriptionEndpoints>;
}
