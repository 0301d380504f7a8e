import { z } from 'zod';
import { PlanInterval, SubscriptionStatus } from './offers';
import { MailStatus } from '../merchants/mail';
import { MerchantStatus } from '../merchants/merchants';
import { OptionalReason, RecordId, Timestamp, Version } from '../core/values';

export const Subscription = z.object({
  merchantId: z.string(),
  planId: z.string(),
  planName: z.string(),
  interval: PlanInterval,
  status: SubscriptionStatus,
  renewsAt: Timestamp,
  addOnIds: z.array(z.string()),
  addOnNames: z.array(z.string()),
  couponId: z.string().nullable(),
  couponCode: z.string().nullable(),
  /** The plan and add-ons, less the coupon, at each renewal. */
  chargeMinor: z.int(),
  version: z.int(),
});
export type Subscription = z.infer<typeof Subscription>;

/** A field that is left out stays as it is. */
export const SubscriptionEdit = z.object({
  planId: RecordId.optional(),
  addOnIds: z.array(RecordId).max(50).optional(),
  couponId: RecordId.nullish(),
  version: Version,
});
export type SubscriptionEdit = z.infer<typeof SubscriptionEdit>;

export const SubscriptionCancellation = z.object({ reason: OptionalReason, version: Version.optional() });
export type SubscriptionCancellation = z.infer<typeof SubscriptionCancellation>;

export const MembershipProblem = z.enum(['failed', 'past_due', 'stalled']);
export type MembershipProblem = z.infer<typeof MembershipProblem>;

export const FailedMembership = z.object({
  merchantId: z.string(),
  merchantName: z.string(),
  merchantStatus: MerchantStatus,
  email: z.string(),
  problem: MembershipProblem,
  /** When the renewal was due, or the registration last moved. */
  since: Timestamp,
  planId: z.string().nullable(),
  registrationStep: z.int(),
  /** When the last subscription email that the mail server took was written. */
  lastEmailedAt: Timestamp.nullable(),
  /** How the newest subscription email fared. */
  lastEmailStatus: MailStatus.nullable(),
});
export type FailedMembership = z.infer<typeof FailedMembership>;
