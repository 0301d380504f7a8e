import { EarningsFigures, type EarningsPage, type EarningsQuery } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Db } from '../../core/db/tables';
import { rankMerchants } from './merchant-ranking';
import { type PeriodWindow, reportWindow, reportDates } from './periods';
import { currenciesInUse, sumWindows } from './place-activity';

async function earningsTotals(db: Db, window: PeriodWindow, currency: string): Promise<EarningsFigures> {
  const [totals] = await sumWindows(db, {
    windows: [window],
    now: window.now,
    filter: { currency },
    by: [],
    figures: EarningsFigures.keyof().options,
  });
  return totals ?? { volumeMinor: 0, txCount: 0, refundedMinor: 0, isvEarningsMinor: 0, noFeeCount: 0 };
}

export async function listEarnings(context: Context, query: EarningsQuery): Promise<EarningsPage> {
  const { db, clock, settings } = context;
  const { cursor, limit, currency = settings.currency } = query;
  const window = reportWindow(query, clock.now(), settings.timeZone);
  const filter = { currency };
  const [page, currencies, totals] = await Promise.all([
    rankMerchants(db, window, {
      list: 'earnings',
      filter,
      sort: 'volume',
      capturedOnly: true,
      cursor,
      limit,
    }),
    currenciesInUse(context),
    cursor === undefined ? earningsTotals(db, window, currency) : undefined,
  ]);
  return { ...page, ...reportDates(window), currency, currencies, totals };
}
