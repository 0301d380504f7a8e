import { addOnResource, couponResource, planResource, subscriptionResource } from '../billing/ingest';
import { caseResource } from '../compliance/ingest';
import { deviceResource } from '../devices/ingest';
import { merchantResource, paymentSetupResource } from '../merchants/ingest';
import { refundResource } from '../payments/refund-ingest';
import { transactionResource } from '../payments/transaction-ingest';
import type { Resource } from './resource';

export const RESOURCES: Resource[] = [
  addOnResource,
  caseResource,
  couponResource,
  deviceResource,
  merchantResource,
  paymentSetupResource,
  planResource,
  refundResource,
  subscriptionResource,
  transactionResource,
];
