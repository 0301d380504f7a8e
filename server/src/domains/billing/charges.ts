import { chargeFor, divideRounded, type Pricing } from '@payments-admin/contract';
import { sql } from 'kysely';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';

/** What `chargeFor` needs. The query must have `subscriptions`, `plans` and, left-joined, `coupons`. */
export const pricing = sql<Pricing>`jsonb_build_object(
  'pricesMinor', plans.price_minor || array(
    select (select price_minor from add_ons where id = held) from unnest(subscriptions.add_on_ids) held group by held
  ),
  'percentOff', coupons.percent_off,
  'amountOffMinor', coupons.amount_off_minor
)`.as('pricing');

const RENEWALS_PER_YEAR = { month: 12, year: 1 };

export async function monthlyRecurringMinor(db: Db): Promise<number> {
  const byPrice = db
    .selectFrom('subscriptionKinds as subscriptions')
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .leftJoin('coupons', 'coupons.id', 'subscriptions.couponId')
    .select([pricing, 'interval', sql<number>`sum(holders)`.as('holders')])
    .where('holders', '>', 0)
    .groupBy(['pricing', 'interval']);
  const yearlyMinor = (await runPrepared(db, byPrice)).reduce(
    (sum, kind) => sum + chargeFor(kind.pricing) * kind.holders * RENEWALS_PER_YEAR[kind.interval],
    0,
  );
  return divideRounded(yearlyMinor, 12);
}
