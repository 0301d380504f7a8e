import {
  type Activity,
  type MetricSnapshot,
  type PaymentFigures,
  type ComparedQuery,
  successRate,
} from '@payments-admin/contract';
import { monthlyRecurringMinor } from '../billing/charges';
import type { Context } from '../../core/context';
import { countRows } from '../../core/db/expressions';
import { isOnline } from '../operations/devices/online';
import { countActiveMerchants } from './merchant-activity';
import { reportWindow } from './periods';
import { compareActivity, currenciesInUse, NO_ACTIVITY } from './place-activity';

const tilesOf = ({
  volumeMinor,
  refundedMinor,
  txCount,
  failedCount,
}: Activity = NO_ACTIVITY): PaymentFigures => ({
  revenueMinor: volumeMinor - refundedMinor,
  volumeMinor,
  refundedMinor,
  txCount,
  successRate: successRate(txCount, failedCount),
});

export async function readMetrics(context: Context, query: ComparedQuery): Promise<MetricSnapshot> {
  const { db, clock, settings } = context;
  const { period = query.firstDay ? null : 'today', currency = settings.currency } = query;
  const now = clock.now();
  const window = reportWindow(query, now, settings.timeZone);

  const [[activity], currencies, activeMerchants, mrrMinor, devicesOnline] = await Promise.all([
    compareActivity(db, window, { currency }, []),
    currenciesInUse(context),
    countActiveMerchants(db, window),
    monthlyRecurringMinor(db),
    countRows(db.selectFrom('devices').where(isOnline(now))),
  ]);
  return {
    ...tilesOf(activity),
    period,
    currency,
    currencies,
    previous: tilesOf(activity?.previous),
    activeMerchants,
    mrrMinor,
    mrrCurrency: settings.currency,
    devicesOnline,
    generatedAt: now.toISOString(),
  };
}
