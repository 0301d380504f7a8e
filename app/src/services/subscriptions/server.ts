import { addOnsApi, couponsApi, plansApi, subscriptionsApi } from '@/api/billing/billing.api';
import type { SubscriptionService } from './service';

export const serverSubscriptionService: SubscriptionService = {
  plans: plansApi,
  addOns: addOnsApi,
  coupons: couponsApi,
  subscriptions: subscriptionsApi,
};
