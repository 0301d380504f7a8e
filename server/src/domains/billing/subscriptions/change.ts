import type {
  AdminUser,
  Subscription,
  SubscriptionCancellation,
  SubscriptionEdit,
} from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { requireVersion, saveEdit } from '../../../core/db/edits';
import type { Row, Tx } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import { tellPlatform } from '../../../core/platform/commands';
import { notFound, Refusal } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';
import { auditMerchant, saveMerchant, tellOfMerchant } from '../../merchants/changes';
import { requireActivePlan, type Subscriber } from '../../merchants/plan';
import { lockMerchant } from '../../merchants/read';
import { requireActiveAddOns, requireUsableCoupon } from './offers';
import { readSubscription } from './read';

type SubscriptionRow = Row<'subscriptions'>;

/** Its merchant must be locked first. */
async function lockRunning(tx: Tx, merchantId: string): Promise<SubscriptionRow> {
  const current = await tx
    .selectFrom('subscriptions')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('subscription'));
  if (current.status === 'cancelled') throw new Refusal('conflict', 'This subscription has been cancelled');
  return current;
}

async function saveSubscription(
  context: Context,
  tx: Tx,
  actor: AdminUser,
  current: SubscriptionRow,
  { values, reason }: { values: Partial<SubscriptionRow>; reason?: string | null },
): Promise<Subscription> {
  const at = context.clock.now();
  const changes = await saveEdit(tx, { table: 'subscriptions', key: ['merchantId'], current, values, at });
  const subscription = await readSubscription(tx, current.merchantId);
  if (changes?.status)
    await tx
      .updateTable('merchants')
      .set({ subscribed: false })
      .where('id', '=', current.merchantId)
      .execute();
  if (changes) {
    const action = changes.status ? 'subscription.cancel' : 'subscription.update';
    await auditMerchant(context, tx, actor, { action, targetId: current.merchantId, changes, reason });
    await tellPlatform(context, tx, 'subscription.updated', subscription, { changes });
  }
  return subscription;
}

/** What the merchant already has may stay, even if it has since expired or been withdrawn. */
export const changeSubscription = (
  context: Context,
  actor: Actor,
  merchantId: string,
  { version, planId, couponId, ...edit }: SubscriptionEdit,
): Promise<Subscription> =>
  transact(context.db, async (tx) => {
    const merchant = await lockMerchant(tx, merchantId);
    const current = await lockRunning(tx, merchantId);
    const wanted = new Set(edit.addOnIds ?? current.addOnIds);
    const added = [...wanted].filter((id) => !current.addOnIds.includes(id));
    const addOnIds = [...current.addOnIds.filter((id) => wanted.has(id)), ...added];
    const isNewPlan = planId !== undefined && planId !== current.planId;

    if (isNewPlan) await requireActivePlan(tx, planId);
    await requireActiveAddOns(tx, added);
    if (couponId && couponId !== current.couponId)
      await requireUsableCoupon(tx, couponId, context.clock.now());
    requireVersion(current, version);

    if (isNewPlan && (await saveMerchant(context, tx, merchant, { planId }))) {
      await tellOfMerchant(context, tx, merchant);
    }
    return saveSubscription(context, tx, actor, current, { values: { planId, addOnIds, couponId } });
  });

export const cancelSubscription = (
  context: Context,
  actor: Actor,
  merchantId: string,
  { reason, version }: SubscriptionCancellation,
): Promise<Subscription> =>
  transact(context.db, async (tx) => {
    await lockMerchant(tx, merchantId);
    const current = await lockRunning(tx, merchantId);
    requireVersion(current, version);
    return saveSubscription(context, tx, actor, current, { values: { status: 'cancelled' }, reason });
  });

/** Moves a running subscription to its merchant's new plan, or ends it if the merchant is closed or has none. */
export async function followMerchant(
  context: Context,
  tx: Tx,
  admin: AdminUser,
  { id, status, planId }: Subscriber,
): Promise<void> {
  const values = planId && status !== 'closed' ? { planId } : { status: 'cancelled' as const };
  await saveSubscription(context, tx, admin, await lockRunning(tx, id), { values });
}
