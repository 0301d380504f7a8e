import type { Domain } from '../../core/domain';
import { refundResource } from './refund-ingest';
import { chaseRefund } from './refund-outcomes';
import { countFailedRefunds } from './failed-refunds';
import { refundRoutes } from './refund-routes';
import { transactionResource } from './transaction-ingest';
import { transactionRoutes } from './transaction-routes';

export const payments: Domain = {
  routes: [refundRoutes, transactionRoutes],
  resources: [refundResource, transactionResource],
  jobs: [chaseRefund],
  queues: { failed_refunds: countFailedRefunds },
};
