import { read } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { recordAt } from '../core/record-endpoints';
import { editOf, SearchQuery } from '../core/records';
import { Lead, LeadFields, LeadQuery } from './leads';
import {
  Campaign,
  CampaignFields,
  FlagResolution,
  FraudFlag,
  FraudFlagQuery,
  Partner,
  PartnerFields,
  PartnerQuery,
  Payout,
  PayoutFields,
  PayoutOutcome,
  PayoutQuery,
  ReferralRule,
  ReferralRuleFields,
  Tier,
  TierFields,
} from './referrals';
import { RoyaltyFilters, RoyaltyLine, RoyaltyQuery, RoyaltySummary } from './royalties';

const GROWTH = { access: ACCESS.growth, topics: ['growth'] } as const;

const lead = recordAt('/leads', Lead, GROWTH);
export const leadEndpoints = { ...lead.reads(LeadQuery), edit: lead.edit(editOf(LeadFields)) };

export const royaltyEndpoints = {
  list: read('/royalties', { ...GROWTH, query: RoyaltyQuery, reply: pageOf(RoyaltyLine) }),
  summarise: read('/royalties/summary', { ...GROWTH, query: RoyaltyFilters, reply: RoyaltySummary }),
};

const partner = recordAt('/partners', Partner, GROWTH);
export const partnerEndpoints = {
  ...partner.reads(PartnerQuery),
  create: partner.create(PartnerFields),
  edit: partner.edit(editOf(PartnerFields)),
};

const payout = recordAt('/payouts', Payout, GROWTH);
export const payoutEndpoints = {
  ...payout.reads(PayoutQuery),
  create: payout.create(PayoutFields),
  settle: payout.edit(PayoutOutcome),
};

const fraudFlag = recordAt('/fraud-flags', FraudFlag, GROWTH);
export const fraudFlagEndpoints = {
  ...fraudFlag.reads(FraudFlagQuery),
  resolve: fraudFlag.edit(FlagResolution),
};

export const tierEndpoints = recordAt('/tiers', Tier, GROWTH).all(SearchQuery, TierFields);
export const campaignEndpoints = recordAt('/campaigns', Campaign, GROWTH).all(SearchQuery, CampaignFields);
export const referralRuleEndpoints = recordAt('/referral-rules', ReferralRule, GROWTH).all(
  SearchQuery,
  ReferralRuleFields,
);
