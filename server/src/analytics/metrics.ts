import {
  type MetricSnapshot,
  type PaymentFigures,
  type ReportQuery,
  successRate,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { monthlyRecurringMinor } from '../billing/charges';
import type { Context } from '../context';
import { countRows } from '../db/expressions';
import type { Db } from '../db/tables';
import { isOnline } from '../devices/online';
import { periodWindow, type Window } from './periods';

const isCaptured = sql<boolean>`status not in ('pending', 'failed')`;

const paymentsIn = (db: Db, { from, to }: Window) =>
  db.selectFrom('transactions').where(sql<boolean>`created_at >= ${from} and created_at < ${to}`);

async function paymentFigures(db: Db, window: Window, currency: string): Promise<PaymentFigures> {
  const { failedCount, ...sums } = await paymentsIn(db, window)
    .where('currency', '=', currency)
    .select([
      sql<number>`coalesce(sum(amount_minor) filter (where ${isCaptured}), 0)`.as('volumeMinor'),
      sql<number>`coalesce(sum(refunded_minor), 0)`.as('refundedMinor'),
      sql<number>`count(*) filter (where ${isCaptured})`.as('txCount'),
      sql<number>`count(*) filter (where status = 'failed')`.as('failedCount'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...sums,
    revenueMinor: sums.volumeMinor - sums.refundedMinor,
    successRate: successRate(sums.txCount, failedCount),
  };
}

export async function readMetrics(
  { db, clock, settings }: Context,
  query: ReportQuery,
): Promise<MetricSnapshot> {
  const { period, currency = settings.currency } = query;
  const now = clock.now();
  const window = periodWindow(period, now, settings.timeZone);
  const sellers = paymentsIn(db, window).where(isCaptured).select('merchantId').distinct();

  const [figures, previous, inUse, activeMerchants, mrrMinor, devicesOnline] = await Promise.all([
    paymentFigures(db, window, currency),
    paymentFigures(db, window.previous, currency),
    db.selectFrom('transactions').select('currency').distinct().orderBy('currency').execute(),
    countRows(db.selectFrom(sellers.as('sellers'))),
    monthlyRecurringMinor(db),
    countRows(db.selectFrom('devices').where(isOnline(now))),
  ]);
  return {
    ...figures,
    period,
    currency,
    currencies: [...new Set([settings.currency, ...inUse.map((row) => row.currency)])],
    previous,
    activeMerchants,
    mrrMinor,
    mrrCurrency: settings.currency,
    devicesOnline,
    generatedAt: now.toISOString(),
  };
}
