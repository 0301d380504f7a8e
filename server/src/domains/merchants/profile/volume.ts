import type { MerchantVolume } from '@payments-admin/contract';
import { sql } from 'kysely';
import { FIGURES, summed } from '../../reporting/figures';
import { merchantParts } from '../../reporting/merchant-activity';
import { periodWindow } from '../../reporting/periods';
import type { Context } from '../../../core/context';

/** The last 30 days as Home cuts them, busiest currency first. */
export async function recentVolume(
  { db, clock, settings }: Context,
  merchantId: string,
): Promise<MerchantVolume[]> {
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const { rows } = await sql<MerchantVolume>`
    select currency, ${summed(FIGURES)} from (${merchantParts(window, { merchantId })}) as parts
    group by currency having sum(tx_count) > 0 order by tx_count desc, currency`.execute(db);
  return rows;
}
