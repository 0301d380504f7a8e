import { HealthReason, MIN_SUCCESS_PERCENT } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { runPrepared } from '../../../core/db/prepared';
import { isUnpaid } from '../../billing/subscriptions/failed-memberships';
import { periodWindow } from '../periods';
import { runningCount } from '../rollups/by-merchant';
import { readRollups } from '../rollups/read';
import type { Standings } from './standings';

const MIN_ATTEMPTS = 20;

const REASON = Object.fromEntries(
  HealthReason.options.map((reason, position) => [reason, position]),
) as Record<HealthReason, number>;

function reasonOf(capturedEver = 0, captured = 0, failed = 0): number {
  if (captured === 0) return capturedEver === 0 ? REASON.never_paid : REASON.no_recent_payment;
  const attempts = captured + failed;
  const isLow = attempts >= MIN_ATTEMPTS && captured * 100 < attempts * MIN_SUCCESS_PERCENT;
  return isLow ? REASON.low_success_rate : REASON.trading;
}

export interface Trading {
  /** Over 30 days, in all currencies. */
  countsOf(merchantId: string): { txCount: number; failedCount: number };
  /** For each seat, the reason for its health if it is active, as a position in `HealthReason`. */
  reasonsIn(standings: Standings): Uint8Array;
}

const countCapturedEver = runningCount('txCount');
const countCaptured = runningCount('txCount');
const countFailed = runningCount('failedCount');

export async function readTrading({ db, clock, settings }: Context): Promise<Trading> {
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const [unpaid, [ever, recent]] = await Promise.all([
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
  const { merchants } = ever.keys;
  const capturedEver = countCapturedEver(ever);
  const captured = countCaptured(recent);
  const failed = countFailed(recent);

  return {
    countsOf: (id) => ({
      txCount: captured[merchants.find(id)] ?? 0,
      failedCount: failed[merchants.find(id)] ?? 0,
    }),
    reasonsIn({ seatOf, idAt }) {
      const seats = merchants.mapRemembering(seatOf);
      const reasons = new Uint8Array(idAt.length).fill(REASON.never_paid);
      for (let number = 0; number < seats.length; number++)
        reasons[seats[number] ?? 0] = reasonOf(capturedEver[number], captured[number], failed[number]);
      for (const { status, ids } of unpaid) {
        const reason = REASON[`subscription_${status}`];
        for (const id of ids) {
          const seat = seatOf(id);
          const isInactive =
            reasons[seat] === REASON.never_paid || reasons[seat] === REASON.no_recent_payment;
          if (!isInactive) reasons[seat] = reason;
        }
      }
      return reasons;
    },
  };
}
