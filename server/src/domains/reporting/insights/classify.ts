import { HealthReason, type MerchantHealth } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { currentStandings, type Standing, type Standings } from './standings';
import { readTrading, type Trading } from './trading';

const HEALTH_OF_REASON: Record<HealthReason, MerchantHealth> = {
  trading: 'healthy',
  never_paid: 'inactive',
  no_recent_payment: 'inactive',
  subscription_failed: 'at_risk',
  subscription_past_due: 'at_risk',
  low_success_rate: 'at_risk',
};

/** What places a merchant in the funnel, the plans and the health list. */
export interface MerchantClass {
  /** How many of the funnel's stages it has reached. */
  stages: number;
  isMember: boolean;
  planId: string | null;
  reason: HealthReason | null;
  health: MerchantHealth | null;
}

function stagesReached({ status, kycStatus }: Standing, hasPaid: boolean): number {
  if (hasPaid) return 4;
  if (kycStatus === 'approved') return 3;
  if (kycStatus !== 'not_started') return 2;
  return status === 'draft' ? 0 : 1;
}

const classOf = (standing: Standing, reason: HealthReason): MerchantClass => ({
  stages: stagesReached(standing, reason !== 'never_paid'),
  isMember: standing.status !== 'draft' && standing.status !== 'closed',
  planId: standing.planId,
  reason: standing.status === 'active' ? reason : null,
  health: standing.status === 'active' ? HEALTH_OF_REASON[reason] : null,
});

interface Classified {
  standings: Standings;
  trading: Trading;
  /** Null for seats that have no merchant. */
  classes: (MerchantClass | null)[];
  /** For each seat, its position in `classes`. */
  classAt: Int32Array;
}

/** Sorts every merchant into one of a few classes. Counts and lists both read this. */
export async function classifyMerchants(context: Context): Promise<Classified> {
  const [standings, trading] = await Promise.all([currentStandings(context), readTrading(context)]);
  const { options } = HealthReason;
  const classes = standings.distinct.flatMap((standing) =>
    options.map((reason) => standing && classOf(standing, reason)),
  );
  const reasons = trading.reasonsIn(standings);
  const classAt = new Int32Array(reasons.length);
  for (let seat = 0; seat < classAt.length; seat++)
    classAt[seat] = (standings.standingAt[seat] ?? 0) * options.length + (reasons[seat] ?? 0);
  return { standings, trading, classes, classAt };
}
