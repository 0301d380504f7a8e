import type { MerchantMail } from '@payments-admin/contract';
import type { Context } from '../context';
import type { Row, Tx } from '../db/tables';
import { newId } from '../ids';
import type { Job } from '../jobs/queue';
import { DAY, secondsAfter } from '../time';
import { MailError, NO_MAIL_SERVER } from './mailer';

type Outcome = Pick<MerchantMail, 'status' | 'problem'>;

async function tryToSend({ mailer, clock }: Context, mail: Row<'mails'>): Promise<Outcome> {
  if (!mailer) return { status: 'failed', problem: NO_MAIL_SERVER };
  try {
    return { status: await mailer.send(mail), problem: null };
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    const isTooLate = clock.now() > secondsAfter(new Date(mail.createdAt), DAY);
    return { status: error.isFinal || isTooLate ? 'failed' : 'queued', problem: error.message };
  }
}

export const deliverMail: Job<{ mailId: string }> = {
  name: 'deliver-mail',
  async run(context, { mailId }) {
    const { db } = context;
    const mail = await db.selectFrom('mails').selectAll().where('id', '=', mailId).executeTakeFirstOrThrow();
    if (mail.status !== 'queued') return 'done';

    const outcome = await tryToSend(context, mail);
    await db.updateTable('mails').set(outcome).where('id', '=', mailId).execute();
    return outcome.status === 'queued' ? 'again' : 'done';
  },
};

export interface Letter extends Pick<MerchantMail, 'kind' | 'subject'> {
  paragraphs: string[];
}

// A line break in a name could otherwise start a header, or pass for a paragraph of ours.
const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** Mails the merchant once `tx` commits. */
export async function queueMail(
  { jobs, clock }: Context,
  tx: Tx,
  merchant: Pick<Row<'merchants'>, 'id' | 'tradingName' | 'email'>,
  { kind, subject, paragraphs }: Letter,
): Promise<MerchantMail> {
  const mail = await tx
    .insertInto('mails')
    .values({
      id: newId('mail'),
      merchantId: merchant.id,
      kind,
      addressee: oneLine(merchant.tradingName),
      address: merchant.email,
      subject: oneLine(subject),
      body: [`Hello ${merchant.tradingName},`, ...paragraphs].map(oneLine).join('\n\n'),
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await jobs.enqueue(tx, deliverMail, { mailId: mail.id });
  return mail;
}
