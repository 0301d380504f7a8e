import { ACCESS, Renewal, RenewalQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import { fetchPage } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import { routeOptions } from '../../core/records/route-options';
import { notFound } from '../../core/refusal';
import { chargeMinor } from './charges';

export const renewalRoutes: Routes = (api, { db, clock }) => {
  const route = routeOptions(
    db,
    { table: 'subscriptions', thing: 'renewal', audience: ACCESS.growth },
    Renewal,
  );

  const renewalsAt = (now: string) =>
    db
      .selectFrom('subscriptions')
      .innerJoin('merchants', 'merchants.id', 'subscriptions.merchantId')
      .innerJoin('plans', 'plans.id', 'subscriptions.planId')
      .leftJoin('coupons', 'coupons.id', 'subscriptions.couponId')
      .select(['merchantId as id', 'merchantId', 'tradingName as merchantName', 'plans.name as planName'])
      .select(['interval', 'coupons.code as couponCode', 'subscriptions.status', 'renewsAt'])
      .select([chargeMinor.as('amountMinor'), sql<boolean>`renews_at < ${now}`.as('overdue')])
      .where('subscriptions.status', '<>', 'cancelled');

  api.get('/renewals', route.list(RenewalQuery), ({ query }) => {
    const now = clock.now().toISOString();
    const all = renewalsAt(now);
    return fetchPage(
      query.due ? all.where('renewsAt', query.due === 'overdue' ? '<' : '>=', now) : all,
      { list: 'renewals', direction: 'asc', by: { renewsAt: 'timestamptz', merchantId: 'text' } },
      query,
    );
  });
  api.get('/renewals/:id', route.read, ({ params }) =>
    renewalsAt(clock.now().toISOString())
      .where('merchantId', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('renewal')),
  );
};
