import {
  campaignEndpoints,
  fraudFlagEndpoints,
  leadEndpoints,
  partnerEndpoints,
  payoutEndpoints,
  referralRuleEndpoints,
  royaltyEndpoints,
  tierEndpoints,
} from '@payments-admin/contract';
import { callsTo } from '../calls';

export const leadsApi = callsTo(leadEndpoints);
export const royaltiesApi = callsTo(royaltyEndpoints);
export const partnersApi = callsTo(partnerEndpoints);
export const payoutsApi = callsTo(payoutEndpoints);
export const fraudFlagsApi = callsTo(fraudFlagEndpoints);
export const tiersApi = callsTo(tierEndpoints);
export const campaignsApi = callsTo(campaignEndpoints);
export const referralRulesApi = callsTo(referralRuleEndpoints);
