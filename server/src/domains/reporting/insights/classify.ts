import type { HealthReason, Merchant, MerchantHealth } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { runPrepared } from '../../../core/db/prepared';
import { isUnpaid } from '../../billing/subscriptions/failed-memberships';
import { periodWindow } from '../periods';
import { readRollups } from '../rollups/read';
import { figuresAt, sumByMerchant } from '../rollups/sums';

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

export const healthOf = (reason: HealthReason | null): MerchantHealth | null =>
  reason && HEALTH_OF_REASON[reason];

export type Standing = Pick<Merchant, 'id' | 'status' | 'kycStatus' | 'planId'> & { createdAt: number };

export const isMember = ({ status }: Standing): boolean => status !== 'draft' && status !== 'closed';

/** Every merchant, and what places it in the funnel and the health list. Counts and lists both read this. */
export async function classifyMerchants({ db, clock, settings }: Context) {
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const [merchants, unpaid, slices] = await Promise.all([
    db
      .selectFrom('merchants')
      .select([
        'id',
        'status',
        'kycStatus',
        'planId',
        sql<number>`extract(epoch from created_at) * 1000`.as('createdAt'),
      ])
      .execute(),
    runPrepared(db, db.selectFrom('subscriptions').select(['merchantId', 'status']).where(isUnpaid)),
    readRollups(db, window.now, [
      { series: 'merchants', window: 'ever' },
      { series: 'merchants', window },
    ]),
  ]);
  const arrears = new Map(unpaid.map(({ merchantId, status }) => [merchantId, status]));
  const ever = sumByMerchant(slices[0], ['txCount']);
  const recent = sumByMerchant(slices[1], ['txCount', 'failedCount']);
  const hasPaid = (id: string): boolean => Boolean(ever.sums.txCount[ever.rowOf(id)]);
  const recentOf = ({ id }: Standing) => figuresAt(recent.sums, recent.rowOf(id));

  function stagesReached({ id, status, kycStatus }: Standing): number {
    if (hasPaid(id)) return 4;
    if (kycStatus === 'approved') return 3;
    if (kycStatus !== 'not_started') return 2;
    return status === 'draft' ? 0 : 1;
  }

  function reasonOf(merchant: Standing): HealthReason | null {
    if (merchant.status !== 'active') return null;
    const { txCount, failedCount } = recentOf(merchant);
    if (txCount === 0) return hasPaid(merchant.id) ? 'no_recent_payment' : 'never_paid';
    const subscription = arrears.get(merchant.id);
    if (subscription) return subscription === 'failed' ? 'subscription_failed' : 'subscription_past_due';
    const attempts = txCount + failedCount;
    return attempts >= MIN_ATTEMPTS && txCount * 100 < attempts * MIN_SUCCESS_PERCENT
      ? 'low_success_rate'
      : 'trading';
  }

  return { merchants, stagesReached, reasonOf, recentOf };
}
