import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { type Mailer, MailError } from './mailer';

const TIMEOUT_MS = 4000;

// Never the server's own words, which may quote an address or a login.
function rethrow({ code, responseCode }: { code?: string; responseCode?: number }): never {
  if (code === 'EAUTH') throw new MailError('The mail server refused the login', false);
  if (code === 'ETLS') throw new MailError('The mail server offers no TLS that can be trusted', false);
  if (!responseCode) throw new MailError(`The mail server cannot be reached (${code})`, false);
  const isThisMail = code === 'EENVELOPE' || code === 'EMESSAGE';
  throw new MailError(`The mail server answered ${responseCode}`, isThisMail && responseCode >= 500);
}

export function smtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    // Otherwise anyone on the way could hide the server's offer of TLS, and read the password.
    requireTLS: password !== '' && !isLoopback(hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });

  return {
    async send({ id, addressee, address, subject, body }) {
      const to = { name: addressee, address };
      // An attempt that is repeated after a crash can then be told for the same mail.
      const messageId = `<${id}@payments-admin.invalid>`;
      await transport.sendMail({ messageId, from, to, subject, text: body }).catch(rethrow);
      return 'sent';
    },
    async check() {
      await transport.verify().catch(rethrow);
      return 'The mail server accepts connections';
    },
  };
}
