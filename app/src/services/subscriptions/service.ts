import type { AddOn, AddOnFields, Coupon, CouponFields, Plan, PlanFields } from '@payments-admin/contract';
import type { RecordSource } from '@/api/records/records.api';

/** Plans, add-ons and coupons are the platform's data, not in-app purchases, so no store is involved. */
export interface SubscriptionService {
  plans: RecordSource<Plan, PlanFields>;
  addOns: RecordSource<AddOn, AddOnFields>;
  coupons: RecordSource<Coupon, CouponFields>;
}
