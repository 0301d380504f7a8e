// The tally that MRR is priced from. Triggers on `subscriptions` keep it.
import { sql } from 'kysely';
import type { Db } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';

const counted = sql`
  select plan_id, add_on_ids, coupon_id, count(*) as holders
  from subscriptions where status in ('active', 'past_due') group by 1, 2, 3`;

export async function checkSubscriptionKinds(db: Db): Promise<string[]> {
  const { rows } = await sql<{ planId: string }>`
    select distinct plan_id from (
      ${counted} union all select plan_id, add_on_ids, coupon_id, -holders from subscription_kinds
    ) as opposed group by plan_id, add_on_ids, coupon_id having sum(holders) <> 0 order by 1`.execute(db);
  return rows.map(({ planId }) => `MRR miscounts the subscriptions to plan ${planId}`);
}

export const rebuildSubscriptionKinds = (db: Db): Promise<void> =>
  transact(db, async (tx) => {
    // The triggers' lock: a write that this does not see has not been counted yet.
    await sql`select pg_advisory_xact_lock('subscription_kinds'::regclass::int, 0)`.execute(tx);
    await tx.deleteFrom('subscriptionKinds').execute();
    await sql`insert into subscription_kinds ${counted}`.execute(tx);
  });
