import { formatMoney, type MerchantMail, type Subscription } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import type { Row } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import { NO_MAIL_SERVER } from '../../../core/mail/mailer';
import { type Letter, queueMail } from '../../../core/mail/outbox';
import { Refusal } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';
import { auditMerchant } from '../../merchants/changes';
import { requireActivePlan } from '../../merchants/plan';
import { readMerchant } from '../../merchants/read';
import { requireNotClosed } from '../../merchants/standing';
import { findSubscription } from './read';

type Terms = Pick<Subscription, 'planName' | 'chargeMinor' | 'interval'>;

const listPrice = ({ name, priceMinor, interval }: Row<'plans'>): Terms => ({
  planName: name,
  chargeMinor: priceMinor,
  interval,
});

const priceOf = ({ chargeMinor, interval }: Terms, currency: string): string =>
  `${formatMoney(chargeMinor, currency)} a ${interval}`;

const invitation = (terms: Terms, currency: string): Letter => ({
  kind: 'subscription',
  subject: `Subscribe to ${terms.planName}`,
  paragraphs: [
    `The ${terms.planName} plan is ready for you, at ${priceOf(terms, currency)}.`,
    'To start it, sign in to your account and choose the plan, or reply to this email.',
  ],
});

const reminder = (held: Subscription, currency: string): Letter => ({
  kind: 'subscription',
  subject: `Your ${held.planName} subscription`,
  paragraphs: [
    `Your ${held.planName} subscription costs ${priceOf(held, currency)}.`,
    held.status === 'active'
      ? 'It is paid up. To change it, sign in to your account, or reply to this email.'
      : 'Its last payment did not go through. To keep it, sign in to your account and update your payment details, or reply to this email.',
  ],
});

/** Reminds a merchant of the plan that they hold, at their own price, or invites them to another. */
export const sendSubscriptionEmail = (
  context: Context,
  actor: Actor,
  merchantId: string,
  planId: string,
): Promise<MerchantMail> =>
  transact(context.db, async (tx) => {
    const { currency } = context.settings;
    await requireNotClosed(tx, merchantId);
    const held = await findSubscription(tx, merchantId);
    const letter =
      held?.planId === planId && held.status !== 'cancelled'
        ? reminder(held, currency)
        : invitation(listPrice(await requireActivePlan(tx, planId)), currency);
    if (!context.mailer) throw new Refusal('conflict', NO_MAIL_SERVER);

    const mail = await queueMail(context, tx, await readMerchant(tx, merchantId), letter);
    const details = { planId, mailId: mail.id };
    await auditMerchant(context, tx, actor, {
      action: 'subscription_email.create',
      targetId: merchantId,
      details,
    });
    return mail;
  });
