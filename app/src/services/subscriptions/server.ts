import { cancelSubscription, changeSubscription, getSubscription } from '@/api/billing/billing.api';
import { recordSource } from '@/api/records/records.api';
import type { SubscriptionService } from './service';

export const serverSubscriptionService: SubscriptionService = {
  plans: recordSource('plans'),
  addOns: recordSource('add-ons'),
  coupons: recordSource('coupons'),
  subscriptions: { read: getSubscription, change: changeSubscription, cancel: cancelSubscription },
};
