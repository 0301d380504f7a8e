import type { MerchantVolume } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { periodWindow } from './periods';

/** The last 30 days as Home cuts them, busiest currency first. */
export async function recentVolume(
  { db, clock, settings }: Context,
  merchantId: string,
): Promise<MerchantVolume[]> {
  const { from, to } = periodWindow('30d', clock.now(), settings.timeZone);
  const { rows } = await sql<MerchantVolume>`
    select currency, sum(volume_minor) as volume_minor, sum(tx_count) as tx_count from payment_facts
    where merchant_id = ${merchantId} and at >= ${from} and at < ${to}
    group by currency having sum(tx_count) > 0 order by tx_count desc, currency`.execute(db);
  return rows;
}
