import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { smtpMailer } from '../src/core/mail/smtp';

/** A real SMTP server that keeps what it is sent, and a mailer that sends to it. */
export async function startMailServer() {
  let smtp;
  let port = 0;
  const mailServer = {
    received: [],
    /** Set it to an SMTP code to refuse every recipient. */
    refuseWith: undefined,
    to: (address) => mailServer.received.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    async start() {
      smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo(_address, _session, done) {
          const responseCode = mailServer.refuseWith;
          done(responseCode && Object.assign(new Error('Not now'), { responseCode }));
        },
        async onData(stream, { envelope }, done) {
          const recipients = envelope.rcptTo.map(({ address }) => address);
          mailServer.received.push({ ...(await simpleParser(stream)), recipients });
          done();
        },
      });
      await once(smtp.listen(port, '127.0.0.1'), 'listening');
      port = smtp.server.address().port;
    },
  };
  await mailServer.start();
  afterAll(mailServer.stop);
  const mailer = smtpMailer(`smtp://127.0.0.1:${port}`, 'Billing <billing@platform.example>');
  return Object.assign(mailServer, { mailer });
}
