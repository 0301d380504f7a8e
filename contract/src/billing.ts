import { z } from 'zod';

export const PlanInterval = z.enum(['month', 'year']);
export type PlanInterval = z.infer<typeof PlanInterval>;

/** Plans, add-ons and coupons are priced in the reporting currency. */
export const Plan = z.object({
  id: z.string(),
  name: z.string(),
  priceMinor: z.int(),
  interval: PlanInterval,
  active: z.boolean(),
  version: z.int(),
});
export type Plan = z.infer<typeof Plan>;

export const SubscriptionStatus = z.enum(['active', 'past_due', 'failed', 'cancelled']);
export type SubscriptionStatus = z.infer<typeof SubscriptionStatus>;
