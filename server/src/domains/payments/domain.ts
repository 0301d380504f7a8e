import type { Domain } from '../../core/domain';
import { disputeResource } from './dispute-ingest';
import { refundResource } from './refund-ingest';
import { chaseRefund } from './refund-outcomes';
import { countFailedRefunds } from './failed-refunds';
import { refundRoutes, transactionRoutes } from './routes';
import { transactionResource } from './transaction-ingest';

export const payments: Domain = {
  routes: [refundRoutes, transactionRoutes],
  resources: [disputeResource, refundResource, transactionResource],
  jobs: [chaseRefund],
  queues: { failed_refunds: countFailedRefunds },
};
