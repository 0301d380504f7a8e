import type {
  Campaign,
  CampaignFields,
  FraudFlag,
  Partner,
  PartnerFields,
  Payout,
  PayoutFields,
  PayoutOutcome,
  ReferralRule,
  ReferralRuleFields,
  Tier,
  TierFields,
} from '@payments-admin/contract';
import { api, path } from '../client';
import { recordReader, recordSource } from '../records/records.api';

export const partners = recordSource<Partner, PartnerFields>('partners');
export const payouts = recordSource<Payout, PayoutFields>('payouts');
export const campaigns = recordSource<Campaign, CampaignFields>('campaigns');
export const tiers = recordSource<Tier, TierFields>('tiers');
export const referralRules = recordSource<ReferralRule, ReferralRuleFields>('referral-rules');
export const fraudFlags = recordReader<FraudFlag>('fraud-flags');

export const settlePayout = (id: string, outcome: PayoutOutcome) =>
  api.patch<Payout>(path`/payouts/${id}`, outcome);

export const resolveFlag = (id: string, reason: string) =>
  api.patch<FraudFlag>(path`/fraud-flags/${id}`, { resolved: true, reason });
