import {
  ACCESS,
  type Coupon,
  COUPON_CODE_TAKEN,
  couponEndpoints,
  ONE_DISCOUNT_RULE,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { containing, countRows } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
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
  checkDeletable: requireNoSubscriptions,
};

async function requireNoSubscriptions(tx: Tx, { id }: { id: string }): Promise<void> {
  const users = tx.selectFrom('subscriptions').where('couponId', '=', id);
  requireUnused(await countRows(users), 'subscription', 'Deactivate it instead.');
}

const isUsable = (now: Date) => sql`(active and coalesce(expires_at > ${now}, true))`;

export const couponRoutes = serve(
  couponEndpoints,
  {
    ...recordHandlers(COUPONS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, COUPONS)
          .all()
          .where(
            query.active === undefined
              ? sql.lit(true)
              : sql<boolean>`${isUsable(context.clock.now())} = ${query.active}`,
          )
          .where(containing(query.q, 'code')),
        { list: 'coupons', direction: 'asc', by: { code: 'text', id: 'text' } },
        query,
      ),
  },
  { about: COUPONS },
);
