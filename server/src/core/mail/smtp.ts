import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { type Mailer, MailError } from './mailer';

const MINUTE_MS = 60_000;
const CONNECT_MS = 30_000;
// RFC 5321 allows a server five minutes to greet, and ten to accept a mail.
const SENDING = { greetingTimeout: 5 * MINUTE_MS, socketTimeout: 10 * MINUTE_MS };
const WHOLE_ATTEMPT_MS = 20 * MINUTE_MS;
const CHECKING = { greetingTimeout: CONNECT_MS, socketTimeout: CONNECT_MS };
const LOGIN_REQUIRED = 530;

function rethrow(cause: { code?: string; responseCode?: number; command?: string }): never {
  const { code, responseCode, command } = cause;
  if (code === 'EAUTH') throw new MailError('The mail server refused the login', null, { cause });
  if (code === 'ETLS')
    throw new MailError('The mail server offers no TLS that can be trusted', null, { cause });
  if (!responseCode) throw new MailError(`The mail server cannot be reached (${code})`, null, { cause });
  const isFinal = (code === 'EENVELOPE' || code === 'EMESSAGE') && responseCode >= 500;
  const isOfEveryMail = responseCode === LOGIN_REQUIRED || (isFinal && command === 'MAIL FROM');
  throw new MailError(`The mail server answered ${responseCode}`, { isFinal, isOfEveryMail }, { cause });
}

async function* after(gate: () => Promise<void>, message: Readable): AsyncGenerator<Buffer> {
  await gate();
  yield* message;
}

export function smtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const connect = (patience: typeof SENDING) =>
    createTransport({
      url,
      // Otherwise anyone on the way could hide the server's offer of TLS, and read the password.
      requireTLS: password !== '' && !isLoopback(hostname),
      dnsTimeout: CONNECT_MS,
      connectionTimeout: CONNECT_MS,
      ...patience,
    });

  return {
    async send({ id, addressee, address, subject, body }, beforeHandOver) {
      const transport = connect(SENDING);
      // The message is first read once the server has accepted the envelope and asked for it.
      transport.use('stream', ({ message }, done) => {
        message.processFunc((bytes) => Readable.from(after(beforeHandOver, bytes)));
        done();
      });
      await transport
        .sendMail({
          messageId: `<${id}@payments-admin.invalid>`,
          from,
          to: { name: addressee, address },
          subject,
          text: body,
          signal: AbortSignal.timeout(WHOLE_ATTEMPT_MS),
        })
        .catch(rethrow);
      return 'sent';
    },
    async check() {
      await connect(CHECKING).verify().catch(rethrow);
      return 'The mail server accepts connections';
    },
  };
}
