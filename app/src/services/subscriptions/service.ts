import type {
  AddOn,
  AddOnFields,
  Coupon,
  CouponFields,
  Plan,
  PlanFields,
  Subscription,
  SubscriptionEdit,
} from '@payments-admin/contract';
import type { RecordSource } from '@/api/records/records.api';

export interface MerchantSubscriptions {
  /** Null if the merchant has never subscribed. */
  read(merchantId: string, signal?: AbortSignal): Promise<Subscription | null>;
  change(merchantId: string, edit: SubscriptionEdit): Promise<Subscription>;
  cancel(merchantId: string, reason: string): Promise<Subscription>;
}

/** Plans, add-ons and coupons are the platform's data, not in-app purchases, so no store is involved. */
export interface SubscriptionService {
  plans: RecordSource<Plan, PlanFields>;
  addOns: RecordSource<AddOn, AddOnFields>;
  coupons: RecordSource<Coupon, CouponFields>;
  subscriptions: MerchantSubscriptions;
}
