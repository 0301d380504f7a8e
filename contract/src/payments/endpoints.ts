import { read, write } from '../core/endpoint';
import { pageOf, PageQuery } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { countedPageOf } from './filters';
import {
  CancelledAttempt,
  DismissRequest,
  ListedRefund,
  PaymentRefundsQuery,
  Refund,
  RefundFilters,
  RefundMaker,
  RefundQuery,
  RefundRequest,
  FailedRefund,
  RetryRequest,
} from './refunds';
import { Transaction, TransactionDetail, TransactionFilters, TransactionQuery } from './transactions';

const PAYMENTS = { access: ACCESS.readTransactions, topics: ['payments', 'refunds', 'merchants'] } as const;
const EXPORTS = { access: ACCESS.readTransactions, topics: [], reply: 'file' } as const;
const MAKES_REFUND = { access: ACCESS.refund, key: 'required', status: 201, reply: Refund } as const;

export const transactionEndpoints = {
  list: read('/transactions', { ...PAYMENTS, query: TransactionQuery, reply: countedPageOf(Transaction) }),
  export: read('/transactions.csv', { ...EXPORTS, query: TransactionFilters }),
  read: read('/transactions/:id', { ...PAYMENTS, reply: TransactionDetail }),
  listRefunds: read('/transactions/:id/refunds', {
    access: ACCESS.readTransactions,
    query: PaymentRefundsQuery,
    reply: pageOf(Refund),
    topics: ['refunds'],
  }),
  refund: write('POST', '/transactions/:id/refunds', { ...MAKES_REFUND, body: RefundRequest }),
  cancelRefund: write('POST', '/transactions/:id/refunds/cancel', {
    access: ACCESS.refund,
    key: 'of another write',
    reply: CancelledAttempt,
  }),
};

export const refundEndpoints = {
  list: read('/refunds', {
    access: ACCESS.readTransactions,
    query: RefundQuery,
    reply: countedPageOf(ListedRefund),
    topics: ['refunds', 'merchants'],
  }),
  export: read('/refunds.csv', { ...EXPORTS, query: RefundFilters }),
  listMakers: read('/refund-makers', {
    access: ACCESS.readTransactions,
    reply: pageOf(RefundMaker),
    topics: ['refunds'],
  }),
  listFailed: read('/failed-refunds', {
    access: ACCESS.refund,
    query: PageQuery,
    reply: pageOf(FailedRefund),
    topics: [...PAYMENTS.topics, 'clock'],
  }),
  retry: write('POST', '/refunds/:id/retry', { ...MAKES_REFUND, body: RetryRequest }),
  dismiss: write('POST', '/refunds/:id/dismiss', {
    access: ACCESS.refund,
    body: DismissRequest,
    reply: Refund,
  }),
};
