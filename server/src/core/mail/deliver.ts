import type { MerchantMail } from '@payments-admin/contract';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import type { Job } from '../jobs/queue';
import { DAY, secondsAfter } from '../time';
import { MailError, NO_MAIL_SERVER } from './mailer';

type Outcome = Pick<MerchantMail, 'status' | 'problem'>;

const UNCONFIRMED: Outcome = {
  status: 'unknown',
  problem: 'The connection ended before the mail server confirmed it',
};

function outcomeOf({ refusal, message }: MailError, wasHandedOver: boolean, isTooLate: boolean): Outcome {
  if (wasHandedOver && !refusal) return UNCONFIRMED;
  return { status: refusal?.isFinal || isTooLate ? 'failed' : 'queued', problem: message };
}

/** A mail is marked before it leaves, and only the attempt that marked it may send it or clear the mark. */
async function attempt({ db, mailer, clock, log }: Context, mail: Row<'mails'>): Promise<void> {
  const update = db.updateTable('mails').where('id', '=', mail.id);
  const whileQueued = update.where('status', '=', 'queued');
  const whileUnmarked = whileQueued.where('handedOver', '=', false);
  let wasHandedOver = false;

  async function mark(): Promise<void> {
    const { numUpdatedRows } = await whileUnmarked.set({ handedOver: true }).executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Error('Another attempt has this mail');
    wasHandedOver = true;
  }

  async function send(): Promise<Outcome> {
    if (!mailer) return { status: 'failed', problem: NO_MAIL_SERVER };
    try {
      return { status: await mailer.send(mail, mark), problem: null };
    } catch (err) {
      if (!(err instanceof MailError)) throw err;
      log.warn({ err, mailId: mail.id }, 'mail did not get through');
      return outcomeOf(err, wasHandedOver, clock.now() > secondsAfter(new Date(mail.createdAt), DAY));
    }
  }

  if (mail.handedOver)
    return void (await whileQueued.where('handedOver', '=', true).set(UNCONFIRMED).execute());

  const outcome = await send();
  if (!wasHandedOver) await whileUnmarked.set(outcome).execute();
  else if (outcome.status === 'queued') await whileQueued.set({ ...outcome, handedOver: false }).execute();
  else await update.set(outcome).execute();
}

export const deliverMail: Job<{ mailId: string }> = {
  name: 'deliver-mail',
  // Mail servers limit the connections of one client.
  atOnce: 10,
  async run(context, { mailId }) {
    const queued = context.db
      .selectFrom('mails')
      .selectAll()
      .where('id', '=', mailId)
      .where('status', '=', 'queued');
    const mail = await queued.executeTakeFirst();
    if (mail) await attempt(context, mail);
    return (await queued.executeTakeFirst()) ? 'again' : 'done';
  },
};
