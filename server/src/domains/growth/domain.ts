import type { Domain } from '../../core/domain';
import { countNewLeads, leadResource, leadRoutes } from './leads';
import { countOpenFlags, fraudFlagResource, fraudFlagRoutes } from './referrals/fraud-flags';
import { partnerResource, partnerRoutes } from './referrals/partners';
import { payoutResource, payoutRoutes } from './referrals/payouts';
import { campaignResource, programmeRoutes, ruleResource, tierResource } from './referrals/programme';
import { royaltyResource, royaltyRoutes } from './royalties';

export const growth: Domain = {
  routes: [leadRoutes, royaltyRoutes, fraudFlagRoutes, partnerRoutes, payoutRoutes, ...programmeRoutes],
  resources: [
    leadResource,
    royaltyResource,
    fraudFlagResource,
    partnerResource,
    payoutResource,
    campaignResource,
    ruleResource,
    tierResource,
  ],
  queues: { leads: countNewLeads, fraud_flags: countOpenFlags },
};
