import { chargeFor, type Pricing, renewalEndpoints } from '@payments-admin/contract';
import { sql } from 'kysely';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { notFound } from '../../core/refusal';
import { pricing } from './charges';

const renewalsAt = (db: Db, now: string) =>
  db
    .selectFrom('subscriptions')
    .innerJoin('merchants', 'merchants.id', 'subscriptions.merchantId')
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .leftJoin('coupons', 'coupons.id', 'subscriptions.couponId')
    .select(['merchantId as id', 'merchantId', 'tradingName as merchantName', 'plans.name as planName'])
    .select(['interval', 'coupons.code as couponCode', 'subscriptions.status', 'renewsAt'])
    .select(['subscriptions.planId', 'addOnIds', 'couponId'])
    .select([pricing, sql<boolean>`renews_at < ${now}`.as('overdue')])
    .where('subscriptions.status', '<>', 'cancelled');

const priced = <Due extends { pricing: Pricing }>(due: Due) => ({
  ...due,
  amountMinor: chargeFor(due.pricing),
});

export const renewalRoutes = serve(renewalEndpoints, {
  async list({ db, context, query }) {
    const now = context.clock.now().toISOString();
    const all = renewalsAt(db, now);
    const page = await fetchPage(
      query.due ? all.where('renewsAt', query.due === 'overdue' ? '<' : '>=', now) : all,
      { list: 'renewals', direction: 'asc', by: { renewsAt: 'timestamptz', merchantId: 'text' } },
      query,
    );
    return { ...page, items: page.items.map(priced) };
  },
  read: ({ db, context, params }) =>
    renewalsAt(db, context.clock.now().toISOString())
      .where('merchantId', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('renewal'))
      .then(priced),
});
