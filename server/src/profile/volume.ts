import type { MerchantVolume } from '@payments-admin/contract';
import { merchantFigures } from '../analytics/merchant-activity';
import { periodWindow } from '../analytics/periods';
import type { Context } from '../context';

/** The last 30 days as Home cuts them, busiest currency first. */
export async function recentVolume(
  { db, clock, settings }: Context,
  merchantId: string,
): Promise<MerchantVolume[]> {
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const figures = await merchantFigures(db, window, { merchantId }).execute();
  return figures.filter(({ txCount }) => txCount > 0).sort((a, b) => b.txCount - a.txCount);
}
