import type { HealthReason, MerchantHealth } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { runPrepared } from '../../../core/db/prepared';
import { isUnpaid } from '../../billing/subscriptions/failed-memberships';
import { periodWindow } from '../periods';
import { readRollups } from '../rollups/read';
import { sumByMerchant } from '../rollups/sums';
import { everyStanding, type Standing } from './standings';

const MIN_ATTEMPTS = 20;
const MIN_SUCCESS_PERCENT = 80;

const HEALTH_OF_REASON: Record<HealthReason, MerchantHealth> = {
  trading: 'healthy',
  never_paid: 'inactive',
  no_recent_payment: 'inactive',
  subscription_failed: 'at_risk',
  subscription_past_due: 'at_risk',
  low_success_rate: 'at_risk',
};

interface Trading {
  hasPaid: boolean;
  /** Over 30 days, in all currencies. */
  txCount: number;
  failedCount: number;
}

interface Classified extends Trading {
  /** How many of the funnel's stages it has reached. */
  stages: number;
  isMember: boolean;
  reason: HealthReason | null;
  health: MerchantHealth | null;
}

function stagesReached({ status, kycStatus }: Standing, hasPaid: boolean): number {
  if (hasPaid) return 4;
  if (kycStatus === 'approved') return 3;
  if (kycStatus !== 'not_started') return 2;
  return status === 'draft' ? 0 : 1;
}

function reasonOf(
  { id, status }: Standing,
  { hasPaid, txCount, failedCount }: Trading,
  arrears: Map<string, string>,
): HealthReason | null {
  if (status !== 'active') return null;
  if (txCount === 0) return hasPaid ? 'no_recent_payment' : 'never_paid';
  const subscription = arrears.get(id);
  if (subscription) return subscription === 'failed' ? 'subscription_failed' : 'subscription_past_due';
  const attempts = txCount + failedCount;
  return attempts >= MIN_ATTEMPTS && txCount * 100 < attempts * MIN_SUCCESS_PERCENT
    ? 'low_success_rate'
    : 'trading';
}

/** Every merchant, and what places it in the funnel, the plans and the health list. Counts and lists both read this. */
export async function readMerchants(
  context: Context,
): Promise<{ merchants: Standing[]; classify(merchant: Standing): Classified }> {
  const { db, clock, settings } = context;
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const [merchants, unpaid, slices] = await Promise.all([
    everyStanding(context),
    runPrepared(db, db.selectFrom('subscriptions').select(['merchantId', 'status']).where(isUnpaid)),
    readRollups(db, window.now, [
      { series: 'merchants', window: 'ever' },
      { series: 'merchants', window },
    ]),
  ]);
  const arrears = new Map(unpaid.map(({ merchantId, status }) => [merchantId, status]));
  const ever = sumByMerchant(slices[0], ['txCount']);
  const recent = sumByMerchant(slices[1], ['txCount', 'failedCount']);

  function classify(merchant: Standing): Classified {
    const number = slices[0].keys.merchants.find(merchant.id);
    const hasPaid = Boolean(ever.sums.txCount[ever.rowOf(number)]);
    const txCount = recent.sums.txCount[recent.rowOf(number)] ?? 0;
    const failedCount = recent.sums.failedCount[recent.rowOf(number)] ?? 0;
    const reason = reasonOf(merchant, { hasPaid, txCount, failedCount }, arrears);
    return {
      hasPaid,
      txCount,
      failedCount,
      stages: stagesReached(merchant, hasPaid),
      isMember: merchant.status !== 'draft' && merchant.status !== 'closed',
      reason,
      health: reason && HEALTH_OF_REASON[reason],
    };
  }
  return { merchants, classify };
}
