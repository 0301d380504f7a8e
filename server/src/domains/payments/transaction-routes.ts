import {
  ACCESS,
  IdParams,
  pageOf,
  Transaction,
  TransactionDetail,
  TransactionQuery,
} from '@payments-admin/contract';
import type { Routes } from '../../core/http/routing';
import { listTransactions, readTransaction } from './transactions';

export const transactionRoutes: Routes = (api, context) => {
  const config = { access: ACCESS.readTransactions };

  api.get(
    '/transactions',
    { config, schema: { querystring: TransactionQuery, response: { 200: pageOf(Transaction) } } },
    ({ query }) => listTransactions(context, query),
  );

  api.get(
    '/transactions/:id',
    { config, schema: { params: IdParams, response: { 200: TransactionDetail } } },
    ({ params }) => readTransaction(context.db, params.id),
  );
};
