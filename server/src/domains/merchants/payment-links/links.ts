import { formatMoney, type PaymentLink, type PaymentLinkRequest } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { createOnce } from '../../../core/db/create-once';
import type { Db } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import { newId } from '../../../core/ids';
import { type Letter, queueMail } from '../../../core/mail/outbox';
import { tellPlatform } from '../../../core/platform/commands';
import { attemptCommand } from '../../../core/platform/delivery';
import type { Actor } from '../../../core/sessions/sessions';
import { auditMerchant } from '../changes';
import { readMerchant } from '../read';
import { requireNotClosed } from '../standing';

// Leaves the first attempt to the request, which waits five seconds for the platform.
const CHASE_AFTER_SECONDS = 6;

const selectLink = (db: Db, id: string) => db.selectFrom('paymentLinks').selectAll().where('id', '=', id);

function letterFor({ amountMinor, currency, description }: PaymentLink, url: string): Letter {
  const amount = formatMoney(amountMinor, currency);
  return {
    kind: 'payment_link',
    subject: `Payment request for ${amount}`,
    paragraphs: [`Here is your link to pay ${amount} for: ${description}`, url],
  };
}

/** Asks the platform for the link's address, then mails it: once, however many are asking. */
export async function completeLink(context: Context, id: string): Promise<void> {
  const link = await selectLink(context.db, id).executeTakeFirstOrThrow();
  if (link.url) return;
  const url = await context.platform.createPaymentLink(link);

  await transact(context.db, async (tx) => {
    if ((await selectLink(tx, id).forUpdate().executeTakeFirstOrThrow()).url) return;
    const merchant = await readMerchant(tx, link.merchantId);
    const isMailed = context.mailer && merchant.status !== 'closed';
    const mail = isMailed ? await queueMail(context, tx, merchant, letterFor(link, url)) : null;
    await tx.updateTable('paymentLinks').set({ url, mailId: mail?.id }).where('id', '=', id).execute();
  });
}

export function recordPaymentLink(
  context: Context,
  actor: Actor,
  merchantId: string,
  { id = newId('link'), currency = context.settings.currency, ...request }: PaymentLinkRequest,
): Promise<PaymentLink> {
  const details = { ...request, currency };
  const stamps = { createdAt: context.clock.now().toISOString() };

  return transact(context.db, async (tx) => {
    if (
      await createOnce(tx, { table: 'paymentLinks', noun: 'link' }, { id, merchantId, ...details }, stamps)
    ) {
      await requireNotClosed(tx, merchantId);
      await auditMerchant(context, tx, actor, {
        action: 'payment_link.create',
        targetId: merchantId,
        details,
      });
      await tellPlatform(
        context,
        tx,
        'payment_link.create',
        { id, merchantId, ...details },
        { id, delaySeconds: CHASE_AFTER_SECONDS },
      );
    }
    return selectLink(tx, id).executeTakeFirstOrThrow();
  });
}

/** If the platform does not answer at once, the link has no `url` yet and a job keeps asking. */
export async function tryToCompleteLink(context: Context, { id }: PaymentLink): Promise<PaymentLink> {
  await attemptCommand(context, { id, isExtra: true });
  return selectLink(context.db, id).executeTakeFirstOrThrow();
}
