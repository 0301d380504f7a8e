import { COMMANDS, type CommandType } from '@payments-admin/contract';
import { ZodError } from 'zod';
import { type Mailer, MailError } from '../../core/mail/mailer';
import { type Platform, PlatformStatusError } from '../../core/platform/platform';
import { type Failure, watchCall, type Watcher } from './calls';

type Verdict = Pick<Failure, 'blame' | 'problem'>;

const BAD_SIGNATURE = 401;

function judgePlatform(error: unknown): Verdict {
  if (error instanceof PlatformStatusError) {
    return {
      blame: error.isRefusal && error.code !== BAD_SIGNATURE ? 'call' : 'either',
      problem: error.message,
    };
  }
  const isUnreadable = error instanceof SyntaxError || error instanceof ZodError;
  return {
    blame: 'either',
    problem: isUnreadable ? 'The platform’s reply could not be read' : 'The platform did not answer',
  };
}

function judgeMailServer(error: unknown): Verdict {
  if (!(error instanceof MailError)) return { blame: 'call', problem: 'A mail could not be written' };
  const { refusal, message: problem } = error;
  if (!refusal) return { blame: 'either', problem };
  return { blame: refusal.isOfEveryMail ? 'service' : 'call', problem };
}

/** The same platform, noting how each call went for the payments check and the log. */
export function watchPlatform(platform: Platform, watcher: Watcher): Platform {
  function watch<Answer>(
    type: CommandType,
    id: string,
    subject: string,
    call: Promise<Answer>,
  ): Promise<Answer> {
    call.catch((err: unknown) =>
      watcher.log.warn({ err, command: { type, id } }, 'command was not accepted'),
    );
    // Health and its alerts are read without `compliance`, and would tell that a case was decided.
    if (COMMANDS[type].targetType === 'case') return call;
    return watchCall(watcher, 'platform', call, (error) => ({ id, subject, ...judgePlatform(error) }));
  }

  return {
    check: () => platform.check(),
    refund: (refund) => watch('refund.create', refund.id, refund.id, platform.refund(refund)),
    createPaymentLink: (link) =>
      watch('payment_link.create', link.id, link.id, platform.createPaymentLink(link)),
    deliver(command) {
      const record: { id?: string; merchantId?: string } = command.data;
      return watch(
        command.type,
        command.id,
        record.id ?? record.merchantId ?? command.id,
        platform.deliver(command),
      );
    },
  };
}

/** The same mailer, noting how each mail went for the email check. */
export const watchMailer = (mailer: Mailer, watcher: Watcher): Mailer => ({
  check: () => mailer.check(),
  send: (mail, beforeHandOver) =>
    watchCall(watcher, 'mail', mailer.send(mail, beforeHandOver), (error) => ({
      id: mail.id,
      subject: mail.address,
      ...judgeMailServer(error),
    })),
});
