import {
  type Activity,
  type MetricSnapshot,
  type PaymentFigures,
  type ComparedQuery,
  successRate,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { countRows } from '../../core/db/expressions';
import { latestCredible } from '../../core/time';
import { monthlyRecurringMinor } from '../billing/charges';
import { isOnline } from '../operations/devices/online';
import { reportWindow } from './periods';
import { compareActivity, currenciesInUse, NO_ACTIVITY, PLACES_EVER, placesInBoth } from './place-activity';
import { countByMerchant } from './rollups/by-merchant';
import { readRollups } from './rollups/read';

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

function countActive(captured: Int32Array): number {
  let active = 0;
  for (let merchant = 0; merchant < captured.length; merchant++) active += Number(captured[merchant] !== 0);
  return active;
}

export async function readMetrics(context: Context, query: ComparedQuery): Promise<MetricSnapshot> {
  const { db, clock, settings } = context;
  const { period = query.firstDay ? null : 'today', currency = settings.currency } = query;
  const now = clock.now();
  const window = reportWindow(query, now, settings.timeZone);

  const [[ever, byMerchant, ...periods], mrrMinor, devicesOnline, lastPayment] = await Promise.all([
    readRollups(db, now, [PLACES_EVER, { series: 'merchants', window }, ...placesInBoth(window, currency)]),
    monthlyRecurringMinor(db),
    countRows(db.selectFrom('devices').where(isOnline(now))),
    db
      .selectFrom('transactions')
      .select('createdAt')
      .where('createdAt', '<=', latestCredible(now))
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  const [{ activity } = {}] = compareActivity(periods, (cell) =>
    cell.currency === currency ? currency : undefined,
  );
  return {
    ...tilesOf(activity),
    period,
    currency,
    currencies: currenciesInUse(ever, settings),
    previous: tilesOf(activity?.previous),
    activeMerchants: countActive(countByMerchant(byMerchant, 'txCount')),
    mrrMinor,
    mrrCurrency: settings.currency,
    devicesOnline,
    lastPaymentAt: lastPayment?.createdAt ?? null,
    generatedAt: now.toISOString(),
  };
}
