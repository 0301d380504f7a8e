import type { Subscription } from '@payments-admin/contract';
import { sql } from 'kysely';
import { chargeMinor } from '../charges';
import type { Db } from '../../../core/db/tables';

export const selectSubscription = (db: Db, merchantId: string) =>
  db
    .selectFrom('subscriptions')
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .leftJoin('coupons', 'coupons.id', 'subscriptions.couponId')
    .select([
      'merchantId',
      'planId',
      'plans.name as planName',
      'plans.interval',
      'status',
      'renewsAt',
      'addOnIds',
      sql<string[]>`array(select name from add_ons where id = any(add_on_ids) order by name)`.as(
        'addOnNames',
      ),
      'couponId',
      'coupons.code as couponCode',
      chargeMinor.as('chargeMinor'),
      'subscriptions.version',
    ])
    .where('merchantId', '=', merchantId)
    .$castTo<Subscription>();
