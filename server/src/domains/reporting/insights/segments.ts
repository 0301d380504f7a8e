import {
  FunnelStage,
  MerchantHealth,
  type MerchantOverview,
  NO_PLAN,
  type SegmentMerchant,
  type SegmentPage,
  type SegmentQuery,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { isAnyOf } from '../../../core/db/expressions';
import { runPrepared } from '../../../core/db/prepared';
import { type Order, rankedPage } from '../ranking';
import { classifyMerchants } from './classify';

function tally(positions: Int32Array, length: number): Int32Array {
  const counts = new Int32Array(length);
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index] ?? 0;
    counts[position] = (counts[position] ?? 0) + 1;
  }
  return counts;
}

export async function readOverview(context: Context): Promise<MerchantOverview> {
  const { db, clock } = context;
  const { classes, classAt } = await classifyMerchants(context);
  const funnel = FunnelStage.options.map((stage) => ({ stage, count: 0 }));
  const byPlan = new Map<string | null, number>();
  const byHealth: Record<MerchantHealth, number> = { healthy: 0, at_risk: 0, inactive: 0 };
  tally(classAt, classes.length).forEach((count, position) => {
    const own = classes[position];
    if (!own || count === 0) return;
    for (const reached of funnel.slice(0, own.stages)) reached.count += count;
    if (own.isMember) byPlan.set(own.planId, (byPlan.get(own.planId) ?? 0) + count);
    if (own.health) byHealth[own.health] += count;
  });

  const plans = await runPrepared(
    db,
    db
      .selectFrom('plans')
      .select(['id', 'name'])
      .where(isAnyOf('id', [...byPlan.keys()])),
  );
  const planNames = new Map<string | null, string>(plans.map(({ id, name }) => [id, name]));
  return {
    funnel,
    plans: [...byPlan]
      .map(([planId, count]) => ({ planId, name: planNames.get(planId) ?? null, count }))
      .sort((one, other) => other.count - one.count || (one.name ?? '').localeCompare(other.name ?? '')),
    health: MerchantHealth.options.map((health) => ({ health, count: byHealth[health] })),
    generatedAt: clock.now().toISOString(),
  };
}

/** The last to arrive first, which is nearly the order that they are ranked in. */
function seatsOf(wanted: boolean[], classAt: Int32Array): number[] {
  const seats = [];
  for (let seat = classAt.length - 1; seat >= 0; seat--) if (wanted[classAt[seat] ?? 0]) seats.push(seat);
  return seats;
}

type Particulars = Pick<SegmentMerchant, 'id' | 'name' | 'country' | 'planName' | 'lastPaymentAt'>;

export async function listSegment(
  context: Context,
  { stage, plan, health, ...page }: SegmentQuery,
): Promise<SegmentPage> {
  const { standings, trading, classes, classAt } = await classifyMerchants(context);
  const leastStages = stage ? FunnelStage.options.indexOf(stage) + 1 : 0;
  const wanted = classes.map(
    (own) =>
      own !== null &&
      own.stages >= leastStages &&
      (!health || own.health === health) &&
      (!plan || (own.isMember && (own.planId ?? NO_PLAN) === plan)),
  );
  const members = seatsOf(wanted, classAt);
  const idAt = (seat: number): string => standings.idAt.at(seat);
  const newestFirst: Order<number> = [(seat) => standings.createdAt[seat] ?? 0, () => 0, idAt];
  const { items: seats, nextCursor } = rankedPage('segment', members, newestFirst, page);

  const particulars = await runPrepared(
    context.db,
    sql<Particulars>`
      select id, trading_name as name, country, (select name from plans where id = plan_id) as plan_name,
        (select at from payment_facts where merchant_id = merchants.id and tx_count > 0 order by at desc limit 1)
        as last_payment_at
      from merchants where id = any(${seats.map(idAt)})`,
  );
  return {
    items: seats.flatMap((seat) => {
      const own = classes[classAt[seat] ?? 0];
      const row = particulars.find(({ id }) => id === idAt(seat));
      return own && row
        ? { ...row, ...trading.countsOf(row.id), health: own.health, reason: own.reason }
        : [];
    }),
    nextCursor,
    total: page.cursor === undefined ? members.length : undefined,
  };
}
