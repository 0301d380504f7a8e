import { divideRounded } from '@payments-admin/contract';
import { sql } from 'kysely';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';

/**
 * What a subscription costs at each renewal: its plan and add-ons, less its coupon. The query must have
 * `subscriptions`, `plans` and, left-joined, `coupons`.
 */
export const chargeMinor = sql<number>`(
  select greatest(0, listed - coalesce(coupons.amount_off_minor, round(listed * coupons.percent_off / 100.0), 0))::bigint
  from (
    select plans.price_minor + coalesce(sum(add_ons.price_minor), 0) as listed
    from add_ons where add_ons.id = any(subscriptions.add_on_ids)
  ) as prices
)`;

export async function monthlyRecurringMinor(db: Db): Promise<number> {
  const renewalsPerYear = sql`case plans."interval" when 'month' then 12 else 1 end`;
  const yearly = db
    .selectFrom('subscriptionKinds as subscriptions')
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .leftJoin('coupons', 'coupons.id', 'subscriptions.couponId')
    .select(
      sql<number>`coalesce(sum(${chargeMinor}::numeric * holders * ${renewalsPerYear}), 0)`.as('yearlyMinor'),
    );
  const [total] = await runPrepared(db, yearly);
  return divideRounded(total?.yearlyMinor ?? 0, 12);
}
