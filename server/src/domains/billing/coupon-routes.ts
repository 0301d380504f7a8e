import {
  ACCESS,
  Coupon,
  COUPON_CODE_TAKEN,
  CouponFields,
  OfferQuery,
  ONE_DISCOUNT_RULE,
} from '@payments-admin/contract';
import { containing, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore, requireUnused } from '../../core/records/store';

export const COUPONS: RecordKind<'coupons', Coupon> = {
  table: 'coupons',
  thing: 'coupon',
  audience: ACCESS.growth,
  select: (db) =>
    db
      .selectFrom('coupons')
      .select(['id', 'code', 'percentOff', 'amountOffMinor', 'expiresAt', 'active', 'version']),
  tellsPlatform: true,
  constraints: {
    coupons_code_key: ['code', COUPON_CODE_TAKEN],
    coupons_check: ['percentOff', ONE_DISCOUNT_RULE],
  },
};

async function requireNoSubscriptions(tx: Tx, { id }: { id: string }): Promise<void> {
  const users = tx.selectFrom('subscriptions').where('couponId', '=', id);
  requireUnused(await countRows(users), 'subscription', 'Deactivate it instead.');
}

export const couponRoutes: Routes = (api, context) => {
  const coupons = recordStore(context, COUPONS);
  const route = routeOptions(context.db, COUPONS, Coupon, ACCESS.readPlans);

  api.get('/coupons', route.list(OfferQuery), ({ query }) =>
    fetchPage(
      coupons
        .all()
        .where(matching({ active: query.active }))
        .where(containing(query.q, 'code')),
      { list: 'coupons', direction: 'asc', by: { code: 'text', id: 'text' } },
      query,
    ),
  );
  api.get('/coupons/:id', route.read, ({ params }) => coupons.read(params.id));
  api.post('/coupons', route.create(CouponFields), ({ actor, body }) => coupons.create(actor, body));
  api.patch('/coupons/:id', route.edit(CouponFields), ({ actor, params, body }) =>
    coupons.edit(actor, params.id, body),
  );
  api.delete('/coupons/:id', route.remove, ({ actor, params }) =>
    coupons.remove(actor, params.id, requireNoSubscriptions),
  );
};
