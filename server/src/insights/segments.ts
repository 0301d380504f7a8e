import {
  FunnelStage,
  type HealthReason,
  MerchantHealth,
  type MerchantOverview,
  NO_PLAN,
  type Page,
  type SegmentMerchant,
  type SegmentQuery,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { hasCapturedIn, merchantFigures } from '../analytics/merchant-activity';
import { periodWindow } from '../analytics/periods';
import type { Context } from '../context';
import { countAll, matching } from '../db/expressions';
import { fetchPage } from '../db/paging';

const MIN_ATTEMPTS = 20;
const MIN_SUCCESS_PERCENT = 80;

/** How many of the funnel's stages a merchant has reached. */
const stagesReached = sql<number>`case
  when merchant_captures.first_captured_at is not null then 4
  when merchants.kyc_status = 'approved' then 3
  when merchants.kyc_status <> 'not_started' then 2
  when merchants.status <> 'draft' then 1
  else 0 end`;

const healthOfReason = sql<MerchantHealth | null>`case
  when reason = 'trading' then 'healthy'
  when reason in ('never_paid', 'no_recent_payment') then 'inactive'
  when reason is not null then 'at_risk' end`;

/** Every merchant with what places it in the funnel, the plans and the health list. Counts and lists both read this. */
function classified({ db, clock, settings }: Context) {
  const window = periodWindow('30d', clock.now(), settings.timeZone);
  const recent = db
    .selectFrom(merchantFigures(db, window).as('figures'))
    .select([
      'merchantId',
      sql<number>`sum(tx_count)`.as('txCount'),
      sql<number>`sum(failed_count)`.as('failedCount'),
    ])
    .groupBy('merchantId');
  const attempts = sql`(recent.tx_count + recent.failed_count)`;
  const reason = sql<HealthReason | null>`case
    when merchants.status <> 'active' then null
    when merchant_captures.last_captured_at is null then 'never_paid'
    when not ${hasCapturedIn(window)} then 'no_recent_payment'
    when subscriptions.status = 'failed' then 'subscription_failed'
    when subscriptions.status = 'past_due' then 'subscription_past_due'
    when ${attempts} >= ${MIN_ATTEMPTS} and recent.tx_count * 100 < ${attempts} * ${MIN_SUCCESS_PERCENT} then 'low_success_rate'
    else 'trading' end`;

  return db.selectFrom(
    db
      .selectFrom('merchants')
      .leftJoin('plans', 'plans.id', 'merchants.planId')
      .leftJoin('subscriptions', 'subscriptions.merchantId', 'merchants.id')
      .leftJoin('merchantCaptures', 'merchantCaptures.merchantId', 'merchants.id')
      .leftJoin(recent.as('recent'), 'recent.merchantId', 'merchants.id')
      .select([
        'merchants.id',
        'merchants.tradingName as name',
        'merchants.country',
        'merchants.createdAt',
        'merchants.planId',
        'plans.name as planName',
        'merchantCaptures.lastCapturedAt as lastPaymentAt',
        sql<boolean>`merchants.status not in ('draft', 'closed')`.as('isMember'),
        sql<number>`coalesce(recent.tx_count, 0)`.as('txCount'),
        sql<number>`coalesce(recent.failed_count, 0)`.as('failedCount'),
        stagesReached.as('stages'),
        reason.as('reason'),
      ])
      .as('classified'),
  );
}

export async function readOverview(context: Context): Promise<MerchantOverview> {
  const groups = await classified(context)
    .select(['stages', 'isMember', 'planId', 'planName', healthOfReason.as('health'), countAll])
    .groupBy(['stages', 'isMember', 'planId', 'planName', 'reason'])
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
      count: count((group) => group.health === health),
    })),
    generatedAt: context.clock.now().toISOString(),
  };
}

export function listSegment(
  context: Context,
  { stage, plan, health, ...page }: SegmentQuery,
): Promise<Page<SegmentMerchant>> {
  let members = classified(context)
    .select(['id', 'name', 'country', 'planName', 'reason', 'lastPaymentAt', 'txCount', 'failedCount'])
    .select(healthOfReason.as('health'));
  if (stage) members = members.where('stages', '>', FunnelStage.options.indexOf(stage));
  if (health) members = members.where(healthOfReason, '=', health);
  if (plan) {
    const isOnPlan = plan === NO_PLAN ? sql<boolean>`plan_id is null` : matching({ planId: plan });
    members = members.where('isMember', '=', true).where(isOnPlan);
  }
  return fetchPage(
    members,
    { list: 'segment', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
    page,
  );
}
