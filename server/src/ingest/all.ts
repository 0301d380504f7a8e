import { addOnResource, couponResource, planResource, subscriptionResource } from '../billing/ingest';
import { caseResource } from '../compliance/ingest';
import { deviceResource } from '../devices/ingest';
import { healthReportResource } from '../health/ingest';
import { messageResource } from '../inbox/ingest';
import { merchantResource, paymentSetupResource } from '../merchants/ingest';
import { teamMemberResource } from '../merchants/team-ingest';
import { refundResource } from '../payments/refund-ingest';
import { transactionResource } from '../payments/transaction-ingest';
import { bankAccountResource, featureResource, feeResource } from '../profile/ingest';
import type { Resource } from './resource';

export const RESOURCES: Resource[] = [
  addOnResource,
  bankAccountResource,
  caseResource,
  couponResource,
  deviceResource,
  featureResource,
  feeResource,
  healthReportResource,
  merchantResource,
  messageResource,
  paymentSetupResource,
  planResource,
  refundResource,
  subscriptionResource,
  teamMemberResource,
  transactionResource,
];
