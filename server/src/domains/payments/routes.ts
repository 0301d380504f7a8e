import { refundEndpoints, transactionEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { dismissRefund, listFailedRefunds } from './failed-refunds';
import { exportTransactions, listTransactions } from './lists/payments';
import { exportRefunds, listRefundMakers, listRefunds } from './lists/refunds';
import { recordRefund, recordRetry, sendRecordedRefund } from './refund-create';
import { cancelRefundKey } from './refund-keys';
import { listRefundsOfPayment } from './refund-read';
import { readTransaction } from './transactions';

export const transactionRoutes = serve(
  transactionEndpoints,
  {
    list: ({ context, query }) => listTransactions(context, query),
    export: ({ context, actor, query }) => exportTransactions(context, actor, query),
    read: ({ db, params }) => readTransaction(db, params.id),
    listRefunds: ({ db, actor, params, query }) => listRefundsOfPayment(db, actor, params.id, query),
    refund: {
      record: ({ context, actor, key, params, body }) =>
        recordRefund(context, actor, key, { ...body, transactionId: params.id, retryOf: null }),
      finish: sendRecordedRefund,
    },
    cancelRefund: async ({ context, actor, key, params }) => ({
      refund: await cancelRefundKey(context, { adminId: actor.id, key }, params.id),
    }),
  },
  { about: { table: 'transactions', thing: 'transaction' } },
);

export const refundRoutes = serve(
  refundEndpoints,
  {
    list: ({ context, query }) => listRefunds(context, query),
    export: ({ context, actor, query }) => exportRefunds(context, actor, query),
    listMakers: ({ db }) => listRefundMakers(db),
    listFailed: ({ context, query }) => listFailedRefunds(context, query),
    retry: {
      record: ({ context, actor, key, params, body }) => recordRetry(context, actor, key, params.id, body),
      finish: sendRecordedRefund,
    },
    dismiss: ({ context, actor, params, body }) => dismissRefund(context, actor, params.id, body),
  },
  { about: { table: 'refunds', thing: 'refund' } },
);
