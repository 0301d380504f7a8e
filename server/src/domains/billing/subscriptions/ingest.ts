import { DueTimeInput, RecordId, SubscriptionStatus } from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { auditPlatform } from '../../../core/audit/platform-notes';
import type { Context } from '../../../core/context';
import { recordSet } from '../../../core/db/bulk';
import type { Changes } from '../../../core/db/edits';
import { isAnyOf } from '../../../core/db/expressions';
import type { Row, Tx } from '../../../core/db/tables';
import { defineResource, IngestRecord, orDefault } from '../../../core/ingest/resource';
import { mergeShared, type SharedKind } from '../../../core/ingest/shared-records';
import { targetOf } from '../../../core/platform/commands';
import { type FailedMembership, notifyOfFailedMemberships } from '../../notifications/merchant-events';
import { readSubscription } from './read';

type Holder = Pick<Row<'merchants'>, 'id' | 'status' | 'planId' | 'subscribed'>;

const SUBSCRIPTIONS: SharedKind<'subscriptions'> = {
  table: 'subscriptions',
  thing: 'subscription',
  watched: ['planId', 'status', 'addOnIds', 'couponId'],
  read: (tx, { merchantId }) => readSubscription(tx, merchantId),
};

const platformChange = (thing: string, id: string, changes: Changes) =>
  ({ ...targetOf('merchant.updated', { id }), thing, verb: 'platform_update', changes }) as const;

async function lockHolders(tx: Tx, merchantIds: string[]): Promise<Map<string, Holder>> {
  const holders = await tx
    .selectFrom('merchants')
    .select(['id', 'status', 'planId', 'subscribed'])
    .where(isAnyOf('id', merchantIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(holders.map((holder) => [holder.id, holder]));
}

/** While a subscription runs, its plan is the merchant's. */
async function updateHolders(
  context: Context,
  tx: Tx,
  holders: Map<string, Holder>,
  subscriptions: Pick<Row<'subscriptions'>, 'merchantId' | 'planId' | 'status'>[],
): Promise<void> {
  const updates = subscriptions.flatMap(({ merchantId: id, status, planId }) => {
    const before = holders.get(id);
    const subscribed = status !== 'cancelled';
    if (!before) return [];
    const after = { id, subscribed, planId: subscribed ? planId : before.planId };
    return after.subscribed === before.subscribed && after.planId === before.planId ? [] : { before, after };
  });
  if (updates.length === 0) return;
  await sql`
    update merchants set subscribed = held.subscribed, plan_id = held.plan_id,
      version = merchants.version + (held.plan_id is distinct from merchants.plan_id)::int
    from ${recordSet(
      'merchants',
      updates.map(({ after }) => after),
    )} as held where merchants.id = held.id`.execute(tx);

  const moved = updates.filter(({ before, after }) => before.planId !== after.planId);
  // History has told of the others already, as a change to their subscription.
  const notes = moved
    .filter(({ before }) => before.planId && !before.subscribed)
    .map(({ before, after }) =>
      platformChange('merchant', after.id, { planId: { before: before.planId, after: after.planId } }),
    );
  await auditPlatform(context, tx, notes);
}

export const subscriptionResource = defineResource({
  name: 'subscriptions',
  record: IngestRecord.extend({
    merchantId: RecordId,
    planId: RecordId,
    status: SubscriptionStatus,
    renewsAt: DueTimeInput,
    addOnIds: orDefault(z.array(RecordId).max(50), []),
    couponId: RecordId.nullable().default(null),
  }),
  references: { merchantId: 'merchants', planId: 'plans', addOnIds: 'addOns', couponId: 'coupons' },
  async write(tx, records, context) {
    const holders = await lockHolders(
      tx,
      records.map(({ merchantId }) => merchantId),
    );
    const failures: FailedMembership[] = [];
    const written = await mergeShared(context, tx, SUBSCRIPTIONS, records, (record, current) => {
      const { merchantId, renewsAt, updatedAt } = record;
      const status = holders.get(merchantId)?.status === 'closed' ? 'cancelled' : record.status;
      if (status === 'failed' && current?.status !== 'failed') {
        // One that had failed before we first heard of it did so when it was due.
        failures.push({ merchantId, at: !current && renewsAt < updatedAt ? renewsAt : updatedAt });
      }
      return { ...record, status };
    });
    await updateHolders(context, tx, holders, written);
    await notifyOfFailedMemberships(context, tx, failures);
    return written.length;
  },
});

/** The closures are the platform's own, so it is not told. */
export async function endWithMerchants(context: Context, tx: Tx, merchantIds: string[]): Promise<void> {
  const { rows: ended } = await sql<Row<'subscriptions'>>`
    update subscriptions set status = 'cancelled', version = running.version + 1
    from subscriptions as running
    where running.merchant_id = subscriptions.merchant_id and ${isAnyOf('running.merchantId', merchantIds)}
    returning running.*`.execute(tx);
  await tx.updateTable('merchants').set({ subscribed: false }).where(isAnyOf('id', merchantIds)).execute();
  const notes = ended.map(({ merchantId, status }) =>
    platformChange('subscription', merchantId, { status: { before: status, after: 'cancelled' } }),
  );
  await auditPlatform(context, tx, notes);
}
