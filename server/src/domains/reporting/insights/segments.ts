import {
  FunnelStage,
  HealthReason,
  MerchantHealth,
  type MerchantOverview,
  NO_PLAN,
  type Page,
  type SegmentMerchant,
  type SegmentQuery,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { hasCapturedIn, merchantParts } from '../merchant-activity';
import { type PeriodWindow, periodWindow } from '../periods';
import type { Context } from '../../../core/context';
import { countAll, isAnyOf, matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/tables';
import { isUnpaid } from '../../billing/subscriptions/failed-memberships';

const MIN_ATTEMPTS = 20;
const MIN_SUCCESS_PERCENT = 80;

/** How many of the funnel's stages a merchant has reached. */
const stagesReached = sql<number>`case
  when merchant_captures.first_captured_at is not null then 4
  when merchants.kyc_status = 'approved' then 3
  when merchants.kyc_status <> 'not_started' then 2
  when merchants.status <> 'draft' then 1
  else 0 end`;

const HEALTH_OF_REASON: Record<HealthReason, MerchantHealth> = {
  trading: 'healthy',
  never_paid: 'inactive',
  no_recent_payment: 'inactive',
  subscription_failed: 'at_risk',
  subscription_past_due: 'at_risk',
  low_success_rate: 'at_risk',
};

const healthOf = (reason: HealthReason | null): MerchantHealth | null => reason && HEALTH_OF_REASON[reason];

const mostlyFails = sql`
  sum(tx_count + failed_count) >= ${MIN_ATTEMPTS}
  and sum(tx_count) * 100 < sum(tx_count + failed_count) * ${MIN_SUCCESS_PERCENT}`;

const recentWindow = ({ clock, settings }: Context): PeriodWindow =>
  periodWindow('30d', clock.now(), settings.timeZone);

/** Every merchant with what places it in the funnel, the plans and the health list. Counts and lists both read this. */
function classified(db: Db, window: PeriodWindow, hasLowSuccessRate: RawBuilder<unknown>) {
  const reason = sql<HealthReason | null>`case
    when merchants.status <> 'active' then null
    when merchant_captures.last_captured_at is null then 'never_paid'
    when not ${hasCapturedIn(window)} then 'no_recent_payment'
    when subscriptions.status = 'failed' then 'subscription_failed'
    when subscriptions.status = 'past_due' then 'subscription_past_due'
    when ${hasLowSuccessRate} then 'low_success_rate'
    else 'trading' end`;

  return db
    .selectFrom('merchants')
    .leftJoin('subscriptions', (join) =>
      join.onRef('subscriptions.merchantId', '=', 'merchants.id').on(isUnpaid),
    )
    .leftJoin('merchantCaptures', 'merchantCaptures.merchantId', 'merchants.id')
    .select([
      'merchants.id',
      'merchants.tradingName as name',
      'merchants.country',
      'merchants.createdAt',
      'merchants.planId',
      'merchantCaptures.lastCapturedAt as lastPaymentAt',
      sql<boolean>`merchants.status not in ('draft', 'closed')`.as('isMember'),
      stagesReached.as('stages'),
      reason.as('reason'),
    ]);
}

const planName = sql<string | null>`(select name from plans where plans.id = plan_id)`.as('planName');

export async function readOverview(context: Context): Promise<MerchantOverview> {
  const window = recentWindow(context);
  // Counting visits every merchant, so their success rates are worked out in one pass.
  const hasLowSuccessRate = sql`merchants.id in (
    select merchant_id from (${merchantParts(window)}) as parts group by merchant_id having ${mostlyFails}
  )`;
  // `offset 0` has each merchant classified once, and not again for the grouping.
  const merchants = classified(context.db, window, hasLowSuccessRate).offset(sql.lit(0));
  const groups = await context.db
    .selectFrom(merchants.as('classified'))
    .select(['stages', 'isMember', 'planId', planName, 'reason', countAll])
    .groupBy(['stages', 'isMember', 'planId', 'reason'])
    .execute();
  const count = (counts: (group: (typeof groups)[number]) => boolean): number =>
    groups.filter(counts).reduce((sum, group) => sum + group.count, 0);
  const planNames = new Map(
    groups.filter(({ isMember }) => isMember).map(({ planId, planName }) => [planId, planName]),
  );

  return {
    funnel: FunnelStage.options.map((stage, index) => ({
      stage,
      count: count(({ stages }) => stages > index),
    })),
    plans: [...planNames]
      .map(([planId, name]) => ({
        planId,
        name,
        count: count((group) => group.isMember && group.planId === planId),
      }))
      .sort((one, other) => other.count - one.count || (one.name ?? '').localeCompare(other.name ?? '')),
    health: MerchantHealth.options.map((health) => ({
      health,
      count: count(({ reason }) => healthOf(reason) === health),
    })),
    generatedAt: context.clock.now().toISOString(),
  };
}

export async function listSegment(
  context: Context,
  { stage, plan, health, ...page }: SegmentQuery,
): Promise<Page<SegmentMerchant>> {
  const window = recentWindow(context);
  // A page visits few merchants, so each one's figures are looked up when it is reached.
  const recent = <Value>(figure: RawBuilder<unknown>, id: string) =>
    sql<Value>`(select ${figure} from (${merchantParts(window, { merchantId: sql.ref(id) })}) as parts)`;

  const merchants = classified(context.db, window, recent(mostlyFails, 'merchants.id'));
  let members = context.db
    .selectFrom(merchants.as('classified'))
    .select([
      'id',
      'name',
      'country',
      planName,
      'reason',
      'lastPaymentAt',
      recent<number>(sql`coalesce(sum(tx_count), 0)`, 'classified.id').as('txCount'),
      recent<number>(sql`coalesce(sum(failed_count), 0)`, 'classified.id').as('failedCount'),
    ]);
  if (stage) members = members.where('stages', '>', FunnelStage.options.indexOf(stage));
  if (health) {
    const reasons = HealthReason.options.filter((reason) => healthOf(reason) === health);
    // The planner takes a bare comparison for a rare match, and would classify every merchant before sorting them.
    members = members.where(sql<boolean>`coalesce(${isAnyOf('reason', reasons)}, false)`);
  }
  if (plan) {
    const isOnPlan = plan === NO_PLAN ? sql<boolean>`plan_id is null` : matching({ planId: plan });
    members = members.where('isMember', '=', true).where(isOnPlan);
  }
  const { items, nextCursor } = await fetchPage(
    members,
    { list: 'segment', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
    page,
  );
  return { items: items.map((item) => ({ ...item, health: healthOf(item.reason) })), nextCursor };
}
