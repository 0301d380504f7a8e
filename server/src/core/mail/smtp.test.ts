import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from './smtp';

/** A mail server that wants a login, and keeps the passwords that it is shown. */
async function startGuardedServer(host, options) {
  const passwords = [];
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ password }, _session, done) {
      passwords.push(password);
      done(password === 'p@ss word' ? null : new Error('No'), { user: 1 });
    },
    ...options,
  }).on('error', () => undefined);
  await once(smtp.listen(0, host), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const check = (password) =>
    smtpMailer(`smtp://ops:${password}@${host}:${smtp.server.address().port}`, 'a@example.com').check();
  return { passwords, check };
}

const WITHOUT_TLS = { disabledCommands: ['STARTTLS'] };

test('logs in with the password in the URL, and says so when it is refused', async () => {
  const { check } = await startGuardedServer('127.0.0.1', WITHOUT_TLS);
  await expect(check('p%40ss%20word')).resolves.toBe('The mail server accepts connections');
  await expect(check('wrong')).rejects.toThrow('The mail server refused the login');
});

// Only Linux answers on this address, which stands for another machine.
test.skipIf(process.platform !== 'linux').each([
  ['offers no TLS', WITHOUT_TLS],
  ['has a self-signed certificate', {}],
])('keeps the password from a server that %s', async (_, options) => {
  const { check, passwords } = await startGuardedServer('127.0.0.2', options);
  await expect(check('p%40ss%20word')).rejects.toThrow(/^The mail server (offers no TLS|cannot be reached)/);
  expect(passwords).toEqual([]);
});
