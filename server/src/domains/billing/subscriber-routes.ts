import { subscriberEndpoints } from '@payments-admin/contract';
import { sql } from 'kysely';
import { countRows, matching } from '../../core/db/expressions';
import { serve } from '../../core/http/serve';

const NAMES_GIVEN = 3;

export const subscriberRoutes = serve(subscriberEndpoints, {
  async count({ db, query: { planId, addOnId, couponId } }) {
    const holders = db
      .selectFrom('subscriptions')
      .where('status', '<>', 'cancelled')
      .where(matching({ planId, couponId }))
      .$if(addOnId !== undefined, (all) => all.where(sql<boolean>`${addOnId} = any(add_on_ids)`));
    const named = await db
      .selectFrom('merchants')
      .select('tradingName')
      .where('id', 'in', holders.select('merchantId').limit(NAMES_GIVEN))
      .orderBy('tradingName')
      .execute();
    return { count: await countRows(holders), names: named.map(({ tradingName }) => tradingName) };
  },
});
