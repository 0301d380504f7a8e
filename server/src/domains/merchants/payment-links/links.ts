import { formatMoney, type PaymentLink, type PaymentLinkRequest } from '@payments-admin/contract';
import type { Actor } from '../../../core/sessions/sessions';
import type { Context } from '../../../core/context';
import { changesBetween } from '../../../core/db/edits';
import type { Db } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import type { Job } from '../../../core/jobs/queue';
import { type Letter, queueMail } from '../../../core/mail/outbox';
import { auditMerchant } from '../changes';
import { readMerchant } from '../read';
import { Refusal } from '../../../core/refusal';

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
async function completeLink(context: Context, id: string): Promise<void> {
  const link = await selectLink(context.db, id).executeTakeFirstOrThrow();
  if (link.url) return;
  const url = await context.platform.createPaymentLink(link);

  await transact(context.db, async (tx) => {
    if ((await selectLink(tx, id).forUpdate().executeTakeFirstOrThrow()).url) return;
    const merchant = await readMerchant(tx, link.merchantId);
    const mail = context.mailer && (await queueMail(context, tx, merchant, letterFor(link, url)));
    await tx.updateTable('paymentLinks').set({ url, mailId: mail?.id }).where('id', '=', id).execute();
  });
}

export const chasePaymentLink: Job<{ linkId: string }> = {
  name: 'chase-payment-link',
  async run(context, { linkId }) {
    await completeLink(context, linkId);
    return 'done';
  },
};

/** If the platform does not answer at once, the link has no `url` yet and a job keeps asking. */
export async function sendPaymentLink(
  context: Context,
  actor: Actor,
  merchantId: string,
  { id, currency = context.settings.currency, ...request }: PaymentLinkRequest,
): Promise<PaymentLink> {
  const details = { ...request, currency };

  await transact(context.db, async (tx) => {
    const created = await tx
      .insertInto('paymentLinks')
      .values({ id, merchantId, ...details, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await auditMerchant(context, tx, actor, {
        action: 'payment_link.create',
        targetId: merchantId,
        details,
      });
      return context.jobs.enqueue(tx, chasePaymentLink, { linkId: id }, CHASE_AFTER_SECONDS);
    }

    const existing = await selectLink(tx, id).executeTakeFirstOrThrow();
    if (Object.keys(changesBetween(existing, { merchantId, ...details })).length > 0) {
      throw new Refusal('conflict', 'This link was already made, with other details. Start a new one.');
    }
  });

  await completeLink(context, id).catch((err: unknown) =>
    context.log.warn({ err, linkId: id }, 'payment link is still unanswered'),
  );
  return selectLink(context.db, id).executeTakeFirstOrThrow();
}
