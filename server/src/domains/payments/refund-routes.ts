import {
  ACCESS,
  ClientKey,
  DismissRequest,
  IdParams,
  pageOf,
  PageQuery,
  Refund,
  RefundQuery,
  RefundRequest,
  FailedRefund,
  RetryRequest,
  CancelledAttempt,
} from '@payments-admin/contract';
import { z } from 'zod';
import { recordExists, type Routes } from '../../core/http/routing';
import { createRefund, retryRefund } from './refund-create';
import { dismissRefund, listFailedRefunds } from './failed-refunds';
import { cancelRefundKey } from './refund-keys';
import { listRefunds } from './refund-read';

const KeyHeader = z.looseObject({ 'idempotency-key': z.string('Required').pipe(ClientKey) });

export const refundRoutes: Routes = (api, context) => {
  const config = { access: ACCESS.refund };
  const paymentExists = recordExists(context.db, 'transactions', 'transaction');
  const refundExists = recordExists(context.db, 'refunds', 'refund');
  const keyedRefund = { params: IdParams, headers: KeyHeader, response: { 201: Refund } };

  api.get(
    '/transactions/:id/refunds',
    {
      config: { access: ACCESS.readTransactions },
      preValidation: paymentExists,
      schema: { params: IdParams, querystring: RefundQuery, response: { 200: pageOf(Refund) } },
    },
    ({ actor, params, query }) => listRefunds(context.db, actor, params.id, query),
  );

  api.post(
    '/transactions/:id/refunds',
    { config, preValidation: paymentExists, schema: { ...keyedRefund, body: RefundRequest } },
    async ({ actor, params, headers, body }, reply) => {
      const order = { ...body, transactionId: params.id, retryOf: null };
      return reply.status(201).send(await createRefund(context, actor, headers['idempotency-key'], order));
    },
  );

  api.post(
    '/transactions/:id/refunds/cancel',
    { config, preValidation: paymentExists, schema: { ...keyedRefund, response: { 200: CancelledAttempt } } },
    async ({ actor, params, headers }) => {
      const key = { adminId: actor.id, idempotencyKey: headers['idempotency-key'] };
      return { refund: await cancelRefundKey(context, key, params.id) };
    },
  );

  api.get(
    '/failed-refunds',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(FailedRefund) } } },
    ({ query }) => listFailedRefunds(context, query),
  );

  api.post(
    '/refunds/:id/retry',
    { config, preValidation: refundExists, schema: { ...keyedRefund, body: RetryRequest } },
    async ({ actor, params, headers, body }, reply) =>
      reply.status(201).send(await retryRefund(context, actor, headers['idempotency-key'], params.id, body)),
  );

  api.post(
    '/refunds/:id/dismiss',
    {
      config,
      preValidation: refundExists,
      schema: { params: IdParams, body: DismissRequest, response: { 200: Refund } },
    },
    ({ actor, params, body }) => dismissRefund(context, actor, params.id, body),
  );
};
