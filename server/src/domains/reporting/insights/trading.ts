import { HealthReason } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { runPrepared } from '../../../core/db/prepared';
import { isUnpaid } from '../../billing/subscriptions/failed-memberships';
import { periodWindow } from '../periods';
import { readRollups } from '../rollups/read';
import { figuresAt, sumByMerchant } from '../rollups/sums';
import type { Standings } from './standings';

const MIN_ATTEMPTS = 20;
const MIN_SUCCESS_PERCENT = 80;

const REASON = Object.fromEntries(
  HealthReason.options.map((reason, position) => [reason, position]),
) as Record<HealthReason, number>;

const hasLowRate = (captured: number, attempts: number): boolean =>
  attempts >= MIN_ATTEMPTS && captured * 100 < attempts * MIN_SUCCESS_PERCENT;

export interface Trading {
  /** Over 30 days, in all currencies. */
  countsOf(merchantId: string): { txCount: number; failedCount: number };
  /** For each seat, the reason for its health if it is active, as a position in `HealthReason`. */
  reasonsIn(standings: Standings): Uint8Array;
}

export async function readTrading({ db, clock, settings }: Context): Promise<Trading> {
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const [unpaid, slices] = await Promise.all([
    runPrepared(
      db,
      sql<{ status: 'failed' | 'past_due'; ids: string[] }>`
        select status, json_agg(merchant_id) as ids from subscriptions where ${isUnpaid} group by 1`,
    ),
    readRollups(db, window.now, [
      { series: 'merchants', window: 'ever' },
      { series: 'merchants', window },
    ]),
  ]);
  const ever = sumByMerchant(slices[0], ['txCount']);
  const recent = sumByMerchant(slices[1], ['txCount', 'failedCount']);

  function reasonsIn({ seatOf, idAt }: Standings): Uint8Array {
    const seatOfNumber = slices[0].keys.merchants.remembering(seatOf);
    const reasons = new Uint8Array(idAt.length).fill(REASON.never_paid);
    const { txCount, failedCount } = recent.sums;
    // Each finding overrules those before it.
    for (let row = 1; row <= ever.count; row++) {
      if (ever.sums.txCount[row]) reasons[seatOfNumber(ever.numberAt(row))] = REASON.no_recent_payment;
    }
    for (let row = 1; row <= recent.count; row++) {
      const captured = txCount[row];
      if (!captured) continue;
      const isLow = hasLowRate(captured, captured + (failedCount[row] ?? 0));
      reasons[seatOfNumber(recent.numberAt(row))] = isLow ? REASON.low_success_rate : REASON.trading;
    }
    for (const { status, ids } of unpaid) {
      const reason = REASON[`subscription_${status}`];
      for (const id of ids) if (txCount[recent.rowOf(id)]) reasons[seatOf(id)] = reason;
    }
    return reasons;
  }
  return { reasonsIn, countsOf: (id) => figuresAt(recent.sums, recent.rowOf(id)) };
}
