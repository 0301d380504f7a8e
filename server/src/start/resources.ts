import { addOnResource, couponResource, planResource, subscriptionResource } from '../domains/billing/ingest';
import { caseResource } from '../domains/compliance/ingest';
import { deviceResource } from '../domains/operations/devices/ingest';
import { leadResource } from '../domains/growth/leads';
import { royaltyResource } from '../domains/growth/royalties';
import { healthReportResource } from '../domains/health/ingest';
import { messageResource } from '../domains/inbox/ingest';
import { merchantResource, paymentSetupResource } from '../domains/merchants/ingest';
import { teamMemberResource } from '../domains/merchants/team-ingest';
import { fundraisingResource } from '../domains/operations/fundraising';
import { productResource } from '../domains/operations/products';
import { refundResource } from '../domains/payments/refund-ingest';
import { transactionResource } from '../domains/payments/transaction-ingest';
import { bankAccountResource, featureResource, feeResource } from '../domains/merchants/profile/ingest';
import { fraudFlagResource } from '../domains/growth/referrals/fraud-flags';
import { partnerResource } from '../domains/growth/referrals/partners';
import { payoutResource } from '../domains/growth/referrals/payouts';
import { campaignResource, ruleResource, tierResource } from '../domains/growth/referrals/programme';
import type { Resource } from '../core/ingest/resource';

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
