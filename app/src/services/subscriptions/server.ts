import { recordSource } from '@/api/records/records.api';
import type { SubscriptionService } from './service';

export const serverSubscriptionService: SubscriptionService = {
  plans: recordSource('plans'),
  addOns: recordSource('add-ons'),
  coupons: recordSource('coupons'),
};
