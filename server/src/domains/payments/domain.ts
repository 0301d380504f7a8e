import type { Domain } from '../../core/domain';
import { disputeResource } from './dispute-ingest';
import { countFailedRefunds } from './failed-refunds';
import { refundResource } from './refund-ingest';
import { chaseRefund } from './refund-outcomes';
import { refundRoutes, transactionRoutes } from './routes';
import { SEARCH_INDEXES } from './search/indexes';
import { transactionResource } from './transaction-ingest';

export const payments: Domain = {
  routes: [refundRoutes, transactionRoutes],
  resources: [disputeResource, refundResource, transactionResource],
  jobs: [chaseRefund],
  lateIndexes: SEARCH_INDEXES,
  queues: { failed_refunds: countFailedRefunds },
};
