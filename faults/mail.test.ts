import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../server/test/mail-server';
import { deploy } from './deployment';
import { errandsOn } from './errands';

const folder = mkdtempSync(join(tmpdir(), 'payments-admin-tls-'));
afterAll(() => rmSync(folder, { recursive: true }));
const request =
  'req -x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'ignore' });

const withTls = {
  key: readFileSync(join(folder, 'key')),
  cert: readFileSync(join(folder, 'cert')),
  disabledCommands: [],
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'secret' ? null : new Error('No'), { user: username }),
};
const servers = {
  smtp: await startMailServer(withTls),
  smtps: await startMailServer({ ...withTls, secure: true }),
};

const deployment = await deploy({ NODE_EXTRA_CA_CERTS: join(folder, 'cert') });
const { sendMail, healthOf } = await errandsOn(deployment);
await deployment.instances[1].stop();

test.each(Object.entries(servers))(
  'a mail goes over TLS, with a login, to an %s address',
  async (scheme, server) => {
    await deployment.restart(0, {
      ...server.settings,
      SMTP_URL: `${scheme}://ops:secret@127.0.0.1:${server.port}`,
    });
    const mail = await sendMail();
    await expect.poll(mail.read).toMatchObject({ status: 'sent' });
    expect(server.to(mail.address)).toMatchObject([
      { secure: true, user: 'ops', subject: 'Subscribe to Standard' },
    ]);
    expect(await healthOf('email')).toMatchObject({ status: 'up' });
  },
);
