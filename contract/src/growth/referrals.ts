import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { AmountMinor } from '../core/money';
import { KeptRecord, RecordName, SearchQuery, wholeNumber, YesOrNo } from '../core/records';
import { Email, Reason, RecordId, Timestamp, Version } from '../core/values';
import { PercentBps } from '../merchants/profile';

/** Partners earn, and are paid, in the reporting currency. */
export const Partner = KeptRecord.extend({
  name: z.string(),
  email: z.string().nullable(),
  tierId: z.string().nullable(),
  tierName: z.string().nullable(),
  earnedMinor: z.int(),
  /** Lifetime earnings less every payout that is not cancelled. */
  balanceMinor: z.int(),
  openFlags: z.int(),
});
export type Partner = z.infer<typeof Partner>;

export const PartnerFields = z.object({
  name: RecordName,
  email: Email.nullish(),
  tierId: RecordId.nullish(),
});
export type PartnerFields = z.infer<typeof PartnerFields>;

export const PartnerQuery = SearchQuery.extend({ tierId: anyOf(RecordId) });

export const PayoutStatus = z.enum(['pending', 'paid', 'cancelled']);

export const Payout = KeptRecord.extend({
  partnerId: z.string(),
  partnerName: z.string(),
  amountMinor: z.int(),
  status: PayoutStatus,
  createdAt: Timestamp,
});
export type Payout = z.infer<typeof Payout>;

export const PayoutFields = z.object({ partnerId: RecordId, amountMinor: AmountMinor });
export type PayoutFields = z.infer<typeof PayoutFields>;

export const PayoutOutcome = z.object({
  status: PayoutStatus.exclude(['pending']),
  version: Version.optional(),
});
export type PayoutOutcome = z.infer<typeof PayoutOutcome>;

export const PayoutQuery = PageQuery.extend({ partnerId: anyOf(RecordId), status: anyOf(PayoutStatus) });

export const FraudFlag = KeptRecord.extend({
  partnerId: z.string(),
  partnerName: z.string(),
  reason: z.string(),
  resolved: z.boolean(),
  resolution: z.string().nullable(),
  createdAt: Timestamp,
});
export type FraudFlag = z.infer<typeof FraudFlag>;

export const FlagResolution = z.object({
  resolved: z.literal(true, 'A flag can only be resolved'),
  reason: Reason,
  version: Version.optional(),
});
export type FlagResolution = z.infer<typeof FlagResolution>;

export const FraudFlagQuery = PageQuery.extend({ partnerId: anyOf(RecordId), resolved: YesOrNo });

export const TierParams = z.object({ commissionBps: PercentBps, minReferrals: wholeNumber(0, 100_000) });
export const TierFields = z.object({ name: RecordName, params: TierParams });
export type TierFields = z.infer<typeof TierFields>;
export const Tier = KeptRecord.extend({ name: z.string(), params: TierParams });
export type Tier = z.infer<typeof Tier>;

/** Both days are included, in the reporting time zone. */
export const CampaignParams = z.object({
  bonusMinor: AmountMinor,
  startsOn: z.iso.date('Choose a day'),
  endsOn: z.iso.date('Choose a day').nullable(),
});

export const endsAfterStart = z.refine<{ startsOn: string; endsOn: string | null }>(
  ({ startsOn, endsOn }) => endsOn === null || endsOn >= startsOn,
  { path: ['endsOn'], error: 'Must not be before the first day' },
);

export const CampaignFields = z.object({ name: RecordName, params: CampaignParams.check(endsAfterStart) });
export type CampaignFields = z.infer<typeof CampaignFields>;
export const Campaign = KeptRecord.extend({ name: z.string(), params: CampaignParams });
export type Campaign = z.infer<typeof Campaign>;

export const RewardTrigger = z.enum(['registered', 'kyc_approved', 'first_payment']);

export const RuleParams = z.object({
  trigger: RewardTrigger,
  rewardMinor: AmountMinor,
  holdDays: wholeNumber(0, 365),
});
export const ReferralRuleFields = z.object({ name: RecordName, params: RuleParams });
export type ReferralRuleFields = z.infer<typeof ReferralRuleFields>;
export const ReferralRule = KeptRecord.extend({ name: z.string(), params: RuleParams });
export type ReferralRule = z.infer<typeof ReferralRule>;
