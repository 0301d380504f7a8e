import type { MerchantMail } from '@payments-admin/contract';
import type { Context } from '../context';
import { isAnyOf } from '../db/expressions';
import type { Row, Tx } from '../db/tables';
import { newId } from '../ids';
import { deliverMail } from './deliver';

export interface Letter extends Pick<MerchantMail, 'kind' | 'subject'> {
  paragraphs: string[];
}

// A line break in a name could otherwise start a header, or pass for a paragraph of ours.
const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');

type Recipient = Pick<Row<'merchants'>, 'id' | 'tradingName' | 'email'>;

/** Mails the merchant a finished text once `tx` commits. */
export async function queueText(
  { jobs, clock }: Context,
  tx: Tx,
  merchant: Recipient,
  { kind, subject, body }: Pick<MerchantMail, 'kind' | 'subject' | 'body'>,
): Promise<MerchantMail> {
  const mail = await tx
    .insertInto('mails')
    .values({
      id: newId('mail'),
      merchantId: merchant.id,
      kind,
      addressee: oneLine(merchant.tradingName),
      address: merchant.email,
      subject,
      body,
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await jobs.enqueue(tx, deliverMail, { mailId: mail.id });
  return mail;
}

/** Mails the merchant a letter once `tx` commits. */
export const queueMail = (
  context: Context,
  tx: Tx,
  merchant: Recipient,
  { kind, subject, paragraphs }: Letter,
): Promise<MerchantMail> =>
  queueText(context, tx, merchant, {
    kind,
    subject: oneLine(subject),
    body: [`Hello ${merchant.tradingName},`, ...paragraphs].map(oneLine).join('\n\n'),
  });

/** Stops the mails that still wait for the mail server, as their merchants have just been closed. */
export async function withdrawMails(tx: Tx, merchantIds: string[]): Promise<void> {
  if (merchantIds.length === 0) return;
  await tx
    .updateTable('mails')
    .set({ status: 'failed', problem: 'The merchant was closed before it could be sent' })
    .where(isAnyOf('merchantId', merchantIds))
    .where((eb) => eb.and({ status: 'queued', handedOver: false }))
    .execute();
}
