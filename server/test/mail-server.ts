import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { smtpMailer } from '../src/core/mail/smtp';

const refusal = (responseCode) => responseCode && Object.assign(new Error('Not now'), { responseCode });

/** A real SMTP server that keeps what it is sent, and a mailer that sends to it. */
export async function startMailServer(options = {}) {
  let smtp;
  let port = 0;
  const mailServer = {
    received: [],
    /** Set it to an SMTP code to refuse every recipient. */
    refuseWith: undefined,
    /** The same for every sender. */
    refuseSenderWith: undefined,
    /** These are awaited. `beforeAccepting` comes after the mail is kept, and may give an SMTP code to refuse it. */
    beforeGreeting: () => undefined,
    beforeAccepting: () => undefined,
    /** Drops every connection without a word. */
    hangUp: () => smtp.connections.forEach((connection) => connection._socket.destroy()),
    to: (address) => mailServer.received.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    async start() {
      smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onConnect: async (_session, done) => done(refusal(await mailServer.beforeGreeting())),
        onMailFrom: (_address, _session, done) => done(refusal(mailServer.refuseSenderWith)),
        onRcptTo: (_address, _session, done) => done(refusal(mailServer.refuseWith)),
        async onData(stream, { envelope, secure, user }, done) {
          const recipients = envelope.rcptTo.map(({ address }) => address);
          mailServer.received.push({ ...(await simpleParser(stream)), recipients, secure, user });
          done(refusal(await mailServer.beforeAccepting()));
        },
        ...options,
      }).on('error', () => undefined);
      await once(smtp.listen(port, '127.0.0.1'), 'listening');
      port = smtp.server.address().port;
    },
  };
  await mailServer.start();
  afterAll(mailServer.stop);
  const settings = { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Billing <billing@platform.example>' };
  return Object.assign(mailServer, {
    port,
    settings,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  });
}
