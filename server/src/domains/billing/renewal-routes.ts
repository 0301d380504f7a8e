import { renewalEndpoints } from '@payments-admin/contract';
import { sql } from 'kysely';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { notFound } from '../../core/refusal';
import { chargeMinor } from './charges';

const renewalsAt = (db: Db, now: string) =>
  db
    .selectFrom('subscriptions')
    .innerJoin('merchants', 'merchants.id', 'subscriptions.merchantId')
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .leftJoin('coupons', 'coupons.id', 'subscriptions.couponId')
    .select(['merchantId as id', 'merchantId', 'tradingName as merchantName', 'plans.name as planName'])
    .select(['interval', 'coupons.code as couponCode', 'subscriptions.status', 'renewsAt'])
    .select([chargeMinor.as('amountMinor'), sql<boolean>`renews_at < ${now}`.as('overdue')])
    .where('subscriptions.status', '<>', 'cancelled');

export const renewalRoutes = serve(renewalEndpoints, {
  list({ db, context, query }) {
    const now = context.clock.now().toISOString();
    const all = renewalsAt(db, now);
    return fetchPage(
      query.due ? all.where('renewsAt', query.due === 'overdue' ? '<' : '>=', now) : all,
      { list: 'renewals', direction: 'asc', by: { renewsAt: 'timestamptz', merchantId: 'text' } },
      query,
    );
  },
  read: ({ db, context, params }) =>
    renewalsAt(db, context.clock.now().toISOString())
      .where('merchantId', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('renewal')),
});
