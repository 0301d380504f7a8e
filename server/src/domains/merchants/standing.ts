import {
  type AdminUser,
  isOutOfService,
  type MerchantDetail,
  type PublishBlocker,
  publishBlockers,
  type PublishRequest,
  type StandingChange,
  standingChangesFor,
  type StandingRequest,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { changesBetween, requireVersion } from '../../core/db/edits';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { withdrawMails } from '../../core/mail/outbox';
import { Refusal } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { auditMerchant, saveMerchant, tellOfMerchant } from './changes';
import { lockMerchant, readMerchant } from './read';

type MerchantRow = Row<'merchants'>;

function requirePublishable(merchant: MerchantDetail): void {
  const explanations: Record<PublishBlocker, string> = {
    kyc: 'KYC is not approved',
    charges: 'charges are not enabled',
    standing: `the merchant is ${merchant.status}`,
  };
  const unmet = publishBlockers(merchant).map((blocker) => explanations[blocker]);
  if (unmet.length > 0) {
    throw new Refusal('publish_blocked', `Cannot publish: ${new Intl.ListFormat('en-GB').format(unmet)}`);
  }
}

/** Locks a merchant who is about to be asked for money. */
export async function requireNotClosed(tx: Tx, id: string): Promise<void> {
  if ((await lockMerchant(tx, id)).status === 'closed')
    throw new Refusal('conflict', 'This merchant is closed. Reinstate it first.');
}

/**
 * Unpublishes a locked merchant, saving `alongside` in the same step. If an admin did it, only an admin can publish
 * it again.
 */
export async function unpublish(
  context: Context,
  tx: Tx,
  admin: AdminUser | null,
  merchant: MerchantRow,
  { reason, alongside }: { reason: string | null; alongside?: Partial<MerchantRow> },
): Promise<void> {
  const keptUnpublished = merchant.keptUnpublished || admin !== null;
  await saveMerchant(context, tx, merchant, { ...alongside, published: false, keptUnpublished });
  if (merchant.published) {
    await auditMerchant(context, tx, admin, {
      action: 'merchant.unpublish',
      targetId: merchant.id,
      reason,
      changes: changesBetween(merchant, { published: false }),
    });
  }
}

export function setPublished(
  context: Context,
  actor: Actor,
  id: string,
  { published, reason = null, version }: PublishRequest,
): Promise<MerchantDetail> {
  return transact(context.db, async (tx) => {
    const current = await lockMerchant(tx, id);
    const merchant = await readMerchant(tx, id);
    if (published) requirePublishable(merchant);
    if (published === current.published) return merchant;
    requireVersion(current, version);

    if (published) {
      await saveMerchant(context, tx, current, { published, keptUnpublished: false, status: 'active' });
      await auditMerchant(context, tx, actor, {
        action: 'merchant.publish',
        targetId: id,
        reason,
        changes: changesBetween(current, { published }),
      });
    } else {
      await unpublish(context, tx, actor, current, { reason });
    }
    return tellOfMerchant(context, tx, current);
  });
}

function statusInService({ status, statusBeforeHold, kycStatus }: MerchantRow): MerchantRow['status'] {
  if (!isOutOfService(status)) return status;
  // The platform's own suspension does not say what came before it.
  return statusBeforeHold ?? (kycStatus === 'approved' ? 'active' : 'registered');
}

export function changeStanding(
  context: Context,
  actor: AdminUser,
  id: string,
  change: StandingChange,
  { reason, version }: StandingRequest,
): Promise<MerchantDetail> {
  return transact(context.db, async (tx) => {
    const current = await lockMerchant(tx, id);
    if (!standingChangesFor(current.status).includes(change)) {
      throw new Refusal('conflict', `Cannot ${change} this merchant: it is ${current.status}`);
    }
    requireVersion(current, version);

    const inService = statusInService(current);
    const status = ({ suspend: 'suspended', close: 'closed', reinstate: inService } as const)[change];
    if (change === 'reinstate') {
      await saveMerchant(context, tx, current, { status, statusBeforeHold: null });
    } else {
      await unpublish(context, tx, actor, current, {
        reason,
        alongside: { status, statusBeforeHold: inService },
      });
    }
    const changes = { status: { before: current.status, after: status } };
    await auditMerchant(context, tx, actor, { action: `merchant.${change}`, targetId: id, reason, changes });
    if (status === 'closed') await withdrawMails(tx, [id]);
    if (status === 'closed' && current.subscribed) {
      for (const hooks of context.hooks)
        await hooks.subscriberChanged?.(context, tx, actor, { ...current, status });
    }
    return tellOfMerchant(context, tx, current);
  });
}
