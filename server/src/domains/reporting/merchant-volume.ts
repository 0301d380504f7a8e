import { type MerchantVolume, type MerchantVolumes, successRate } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/db/paging';
import { periodWindow } from './periods';

/** The last 30 days as Home cuts them, busiest currency first. */
export async function recentVolume(
  { db, clock, settings }: Context,
  merchantId: string,
): Promise<MerchantVolumes> {
  const { from, to } = periodWindow('30d', clock.now(), settings.timeZone);
  const { rows } = await sql<MerchantVolume & { failedCount: number }>`
    select currency, sum(volume_minor) as volume_minor, sum(tx_count) as tx_count, sum(failed_count) as failed_count
    from payment_facts
    where merchant_id = ${merchantId} and at >= ${from} and at < ${to}
    group by currency order by tx_count desc, currency`.execute(db);
  const total = (count: 'txCount' | 'failedCount'): number => rows.reduce((sum, row) => sum + row[count], 0);
  const failedCount = total('failedCount');
  return {
    ...wholeList(rows.filter(({ txCount }) => txCount > 0)),
    failedCount,
    successRate: successRate(total('txCount'), failedCount),
  };
}
