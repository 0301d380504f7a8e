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
import { readMerchants } from './classify';
import type { Standing } from './standings';

export async function readOverview(context: Context): Promise<MerchantOverview> {
  const { merchants, classify } = await readMerchants(context);
  const byStages = new Int32Array(FunnelStage.options.length + 1);
  const byPlan = new Map<string | null, number>();
  const byHealth: Record<MerchantHealth, number> = { healthy: 0, at_risk: 0, inactive: 0 };
  for (const merchant of merchants) {
    const { stages, isMember, health } = classify(merchant);
    byStages[stages] = (byStages[stages] ?? 0) + 1;
    if (isMember) byPlan.set(merchant.planId, (byPlan.get(merchant.planId) ?? 0) + 1);
    if (health) byHealth[health]++;
  }

  const plans = await context.db
    .selectFrom('plans')
    .select(['id', 'name'])
    .where(isAnyOf('id', [...byPlan.keys()]))
    .execute();
  const planNames = new Map<string | null, string>(plans.map(({ id, name }) => [id, name]));
  return {
    funnel: FunnelStage.options.map((stage, index) => ({
      stage,
      count: byStages.slice(index + 1).reduce((sum, count) => sum + count),
    })),
    plans: [...byPlan]
      .map(([planId, count]) => ({ planId, name: planNames.get(planId) ?? null, count }))
      .sort((one, other) => other.count - one.count || (one.name ?? '').localeCompare(other.name ?? '')),
    health: MerchantHealth.options.map((health) => ({ health, count: byHealth[health] })),
    generatedAt: context.clock.now().toISOString(),
  };
}

const NEWEST_FIRST: Order<Standing> = [({ createdAt }) => createdAt, () => 0, ({ id }) => id];

type Particulars = Pick<SegmentMerchant, 'id' | 'name' | 'country' | 'planName' | 'lastPaymentAt'>;

export async function listSegment(
  context: Context,
  { stage, plan, health, ...page }: SegmentQuery,
): Promise<SegmentPage> {
  const { merchants, classify } = await readMerchants(context);
  const leastStages = stage ? FunnelStage.options.indexOf(stage) + 1 : 0;
  const members = merchants.filter((merchant) => {
    const own = classify(merchant);
    const isOnPlan = !plan || (own.isMember && (merchant.planId ?? NO_PLAN) === plan);
    return isOnPlan && own.stages >= leastStages && (!health || own.health === health);
  });
  const { items, nextCursor } = rankedPage('segment', members, NEWEST_FIRST, page);

  const particulars = await runPrepared(
    context.db,
    sql<Particulars>`
      select id, trading_name as name, country, (select name from plans where id = plan_id) as plan_name,
        (select at from payment_facts where merchant_id = merchants.id and tx_count > 0 order by at desc limit 1)
        as last_payment_at
      from merchants where id = any(${items.map(({ id }) => id)})`,
  );
  return {
    items: items.flatMap((merchant) =>
      particulars.filter(({ id }) => id === merchant.id).map((row) => ({ ...row, ...classify(merchant) })),
    ),
    nextCursor,
    total: page.cursor === undefined ? members.length : undefined,
  };
}
