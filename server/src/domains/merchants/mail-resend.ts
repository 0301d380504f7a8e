import { canResend, type MerchantMail } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import { NO_MAIL_SERVER } from '../../core/mail/mailer';
import { queueText } from '../../core/mail/outbox';
import { notFound, Refusal } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { auditMerchant } from './changes';
import { readMerchant } from './read';
import { requireNotClosed } from './standing';

/** Sends a copy to the merchant's present address. The first keeps its own outcome. */
export const resendMail = (context: Context, actor: Actor, id: string): Promise<MerchantMail> =>
  transact(context.db, async (tx) => {
    const mail = await tx
      .selectFrom('mails')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!mail) throw notFound('email');
    if (!canResend(mail)) {
      throw new Refusal(
        'conflict',
        mail.resentAs
          ? 'This email has already been sent again'
          : 'This email has not failed, so it is not sent again',
      );
    }
    if (!context.mailer) throw new Refusal('conflict', NO_MAIL_SERVER);
    await requireNotClosed(tx, mail.merchantId);

    const copy = await queueText(context, tx, await readMerchant(tx, mail.merchantId), mail);
    await tx.updateTable('mails').set({ resentAs: copy.id }).where('id', '=', id).execute();
    await tx
      .updateTable('paymentLinks')
      .set({ mailId: copy.id })
      .where('merchantId', '=', mail.merchantId)
      .where('mailId', '=', id)
      .execute();
    await auditMerchant(context, tx, actor, {
      action: 'mail.resend',
      targetId: mail.merchantId,
      details: { mailId: copy.id },
    });
    return copy;
  });
