import { chargeFor, type Subscription } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Db } from '../../../core/db/tables';
import { notFound } from '../../../core/refusal';
import { pricing } from '../charges';

export async function findSubscription(db: Db, merchantId: string): Promise<Subscription | null> {
  const found = await db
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
      pricing,
      'subscriptions.version',
    ])
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
  if (!found) return null;
  const { pricing: prices, ...subscription } = found;
  return { ...subscription, chargeMinor: chargeFor(prices) };
}

export async function readSubscription(db: Db, merchantId: string): Promise<Subscription> {
  const subscription = await findSubscription(db, merchantId);
  if (!subscription) throw notFound('subscription');
  return subscription;
}
