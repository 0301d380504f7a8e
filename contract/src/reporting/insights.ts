import { z } from 'zod';
import { pageOf, PageQuery } from '../core/lists';
import { anyText, Timestamp } from '../core/values';

/** In order. A merchant counts in the furthest stage that it has reached, and in every one before. */
export const FunnelStage = z.enum(['registered', 'kyc_submitted', 'approved', 'first_transaction']);
export type FunnelStage = z.infer<typeof FunnelStage>;

export const MerchantHealth = z.enum(['healthy', 'at_risk', 'inactive']);
export type MerchantHealth = z.infer<typeof MerchantHealth>;

export const HealthReason = z.enum([
  'never_paid',
  'no_recent_payment',
  'subscription_failed',
  'subscription_past_due',
  'low_success_rate',
  'trading',
]);
export type HealthReason = z.infer<typeof HealthReason>;

/** The filter value for merchants without a plan. No plan's id can be this. */
export const NO_PLAN = '~none';

/** `GET /analytics/overview`. Plans leave out draft and closed merchants; only active ones have a health. */
export const MerchantOverview = z.object({
  funnel: z.array(z.object({ stage: FunnelStage, count: z.int() })),
  /** Largest first. */
  plans: z.array(z.object({ planId: z.string().nullable(), name: z.string().nullable(), count: z.int() })),
  health: z.array(z.object({ health: MerchantHealth, count: z.int() })),
  generatedAt: Timestamp,
});
export type MerchantOverview = z.infer<typeof MerchantOverview>;

export const SegmentQuery = PageQuery.extend({
  stage: FunnelStage.optional(),
  plan: anyText(64).optional(),
  health: MerchantHealth.optional(),
});
export type SegmentQuery = z.infer<typeof SegmentQuery>;

/** An item of `GET /analytics/merchants`: those behind one of the overview's counts, newest first. */
export const SegmentMerchant = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  planName: z.string().nullable(),
  health: MerchantHealth.nullable(),
  reason: HealthReason.nullable(),
  lastPaymentAt: Timestamp.nullable(),
  /** Over 30 days, in all currencies. */
  txCount: z.int(),
  failedCount: z.int(),
});
export type SegmentMerchant = z.infer<typeof SegmentMerchant>;

/** `total` is on the first page only. */
export const SegmentPage = pageOf(SegmentMerchant).extend({ total: z.int().optional() });
export type SegmentPage = z.infer<typeof SegmentPage>;
