import { addOnResource, couponResource, planResource, subscriptionResource } from '../billing/ingest';
import { caseResource } from '../compliance/ingest';
import { deviceResource } from '../devices/ingest';
import { leadResource } from '../growth/leads';
import { royaltyResource } from '../growth/royalties';
import { healthReportResource } from '../health/ingest';
import { messageResource } from '../inbox/ingest';
import { merchantResource, paymentSetupResource } from '../merchants/ingest';
import { teamMemberResource } from '../merchants/team-ingest';
import { fundraisingResource } from '../operations/fundraising';
import { productResource } from '../operations/products';
import { refundResource } from '../payments/refund-ingest';
import { transactionResource } from '../payments/transaction-ingest';
import { bankAccountResource, featureResource, feeResource } from '../profile/ingest';
import { fraudFlagResource } from '../referrals/fraud-flags';
import { partnerResource } from '../referrals/partners';
import { payoutResource } from '../referrals/payouts';
import { campaignResource, ruleResource, tierResource } from '../referrals/programme';
import type { Resource } from './resource';

export const RESOURCES: Resource[] = [
  addOnResource,
  bankAccountResource,
  campaignResource,
  caseResource,
  couponResource,
  deviceResource,
  featureResource,
  feeResource,
  fraudFlagResource,
  fundraisingResource,
  healthReportResource,
  leadResource,
  merchantResource,
  messageResource,
  partnerResource,
  paymentSetupResource,
  payoutResource,
  planResource,
  productResource,
  refundResource,
  royaltyResource,
  ruleResource,
  subscriptionResource,
  teamMemberResource,
  tierResource,
  transactionResource,
];
