import { z } from 'zod';
import { PageQuery } from '../core/lists';
import { AmountMinor, PriceMinor } from '../core/money';
import { KeptRecord, RecordName, SearchQuery, YesOrNo } from '../core/records';
import { DueTimeInput, RecordId, requiredCode, Timestamp } from '../core/values';

export const PlanInterval = z.enum(['month', 'year']);
export type PlanInterval = z.infer<typeof PlanInterval>;

/** Plans, add-ons and coupons are priced in the reporting currency. */
export const AddOn = KeptRecord.extend({ name: z.string(), priceMinor: z.int(), active: z.boolean() });
export type AddOn = z.infer<typeof AddOn>;

export const AddOnFields = z.object({
  name: RecordName,
  priceMinor: PriceMinor,
  active: z.boolean().optional(),
});
export type AddOnFields = z.infer<typeof AddOnFields>;

export const Plan = AddOn.extend({ interval: PlanInterval });
export type Plan = z.infer<typeof Plan>;

export const PlanFields = AddOnFields.extend({ interval: PlanInterval });
export type PlanFields = z.infer<typeof PlanFields>;

export const Coupon = KeptRecord.extend({
  code: z.string(),
  percentOff: z.int().nullable(),
  amountOffMinor: z.int().nullable(),
  expiresAt: Timestamp.nullable(),
  active: z.boolean(),
});
export type Coupon = z.infer<typeof Coupon>;

const PERCENT_RULE = 'Use a whole percentage from 1 to 100';
export const PercentOff = z.int(PERCENT_RULE).min(1, PERCENT_RULE).max(100, PERCENT_RULE);
export const CouponCode = requiredCode(64);

export const ONE_DISCOUNT_RULE = 'Give either a percentage or an amount';
export const COUPON_CODE_TAKEN = 'Another coupon has this code';

export const CouponFields = z.object({
  code: CouponCode,
  percentOff: PercentOff.nullish(),
  amountOffMinor: AmountMinor.nullish(),
  expiresAt: DueTimeInput.nullish(),
  active: z.boolean().optional(),
});
export type CouponFields = z.infer<typeof CouponFields>;

export const hasExpired = ({ expiresAt }: Pick<Coupon, 'expiresAt'>, now: Date): boolean =>
  expiresAt !== null && Date.parse(expiresAt) <= now.getTime();

/** Why a coupon cannot be newly applied, if it cannot. A subscription that has it keeps it. */
export function couponProblem(coupon: Pick<Coupon, 'active' | 'expiresAt'>, now: Date): string | undefined {
  if (hasExpired(coupon, now)) return 'This coupon has expired';
  return coupon.active ? undefined : 'This coupon is no longer offered';
}

/** For plans, add-ons and coupons alike. */
export const OfferQuery = SearchQuery.extend({ active: YesOrNo });
export type OfferQuery = z.infer<typeof OfferQuery>;

export const SubscriptionStatus = z.enum(['active', 'past_due', 'failed', 'cancelled']);
export type SubscriptionStatus = z.infer<typeof SubscriptionStatus>;

export const RenewalDue = z.enum(['overdue', 'upcoming']);

/** The next charge of a subscription that is not cancelled. Its `id` is its merchant's. */
export const Renewal = z.object({
  id: z.string(),
  merchantId: z.string(),
  merchantName: z.string(),
  planId: z.string(),
  planName: z.string(),
  interval: PlanInterval,
  addOnIds: z.array(z.string()),
  couponId: z.string().nullable(),
  couponCode: z.string().nullable(),
  status: SubscriptionStatus,
  renewsAt: Timestamp,
  amountMinor: z.int(),
  overdue: z.boolean(),
});
export type Renewal = z.infer<typeof Renewal>;

export const RenewalQuery = PageQuery.extend({ due: RenewalDue.optional() });

export const SubscriberQuery = z
  .object({ planId: RecordId, addOnId: RecordId, couponId: RecordId })
  .partial();
export type SubscriberQuery = z.infer<typeof SubscriberQuery>;

/** The merchants whose running subscriptions hold an offer, and the names of the first few. */
export const Subscribers = z.object({ count: z.int(), names: z.array(z.string()) });
