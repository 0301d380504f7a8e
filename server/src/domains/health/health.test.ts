import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { startMailServer } from '../../../test/mail-server';
import { uniqueId } from '../../../test/records';
import { openPool } from '../../core/db/connection';
import { MINUTE } from '../../core/time';
import { checkHealth } from './checks';
import { probe } from './probes';

const mailServer = await startMailServer();
const { mailer } = mailServer;
const { context, db, clock, databaseUrl, platform, signIn, ingest, addMerchant, runJobs } =
  await startConsole({
    mailer,
  });
const secondInstance = POSTGRES_URL && (await startConsole({ mailer, clock, databaseUrl }));
const admin = await signIn();

async function healthOf(component) {
  clock.advance(16);
  return (await admin.read('/health')).items.find((check) => check.component === component);
}

const outagesOf = async (title) =>
  (await db.selectFrom('notifications').select('title').execute()).filter((row) => row.title === title)
    .length;

async function askForLink() {
  const link = { id: uniqueId('link'), amountMinor: 100, description: 'Paper' };
  await admin.post(`/merchants/${await addMerchant()}/payment-links`, link);
}

test('all five are up, and a check is made afresh rather than shown old', async () => {
  await admin.read('/health');
  clock.advance(6 * MINUTE);
  const checkedAt = clock.now().toISOString();
  expect((await admin.read('/health')).items).toMatchObject(
    ['api', 'payments', 'email', 'realtime', 'jobs'].map((component) => ({
      component,
      status: 'up',
      checkedAt,
    })),
  );
});

test('api is down when its database is gone', async () => {
  const closed = openPool({});
  await closed.pool.end();
  expect(await probe({ ...context, db: closed.db }, 'api')).toMatchObject({ status: 'down' });
});

test.skipIf(POSTGRES_URL)('api is degraded while the embedded database is held up', async () => {
  const connection = db.connection().execute(() => new Promise((resolve) => setTimeout(resolve, 1500)));
  expect(await probe(context, 'api')).toMatchObject({ status: 'degraded' });
  await connection;
});

test('payments follows the platform’s answers', async () => {
  platform.answer = () => ({ status: 503 });
  await askForLink();
  expect(await healthOf('payments')).toMatchObject({ status: 'degraded' });
  await runJobs();
  await runJobs();
  expect(await healthOf('payments')).toMatchObject({
    status: 'down',
    note: 'No command is getting through. The platform answered 503',
  });

  platform.behave();
  await runJobs();
  expect(await healthOf('payments')).toMatchObject({ status: 'degraded' });
  clock.advance(5 * MINUTE);
  expect(await healthOf('payments')).toMatchObject({ status: 'up' });
});

test('one command that the platform keeps turning down is no outage', async () => {
  platform.answer = () => ({ status: 422 });
  await askForLink();
  await runJobs();
  await runJobs();
  expect(await healthOf('payments')).toMatchObject({ status: 'up' });
  platform.behave();
  await runJobs();
});

test('commands that stay refused after another was accepted are no outage, however many', async () => {
  const agree = platform.answer;
  platform.answer = () => ({ status: 422 });
  for (let count = 0; count < 3; count++) await askForLink();
  expect(await healthOf('payments')).toMatchObject({ status: 'down' });

  const refused = platform.commands.map(({ webhookId }) => webhookId);
  platform.answer = (command) => (refused.includes(command.webhookId) ? { status: 422 } : agree(command));
  await askForLink();
  await runJobs();
  expect(await healthOf('payments')).toMatchObject({ status: 'up', note: '3 refused commands' });
  platform.behave();
  await runJobs();
});

test('email is down while the mail server is, and each outage is notified once across instances', async () => {
  for (const outages of [1, 2]) {
    await mailServer.stop();
    clock.advance(11);
    await Promise.all([checkHealth(context), checkHealth((secondInstance || { context }).context)]);
    expect(await healthOf('email')).toMatchObject({ status: 'down' });
    expect(await outagesOf('Email is down')).toBe(outages);

    await mailServer.start();
    expect(await healthOf('email')).toMatchObject({ status: 'up' });
    clock.advance(MINUTE);
    await checkHealth(context);
  }
});

test('email is not up without a mail server', async () => {
  expect(await probe({ ...context, mailer: null }, 'email')).toMatchObject({ status: 'degraded' });
});

test('realtime is down when a notification never comes back', { timeout: 20_000 }, async () => {
  await sql`alter function pg_notify rename to real_notify`.execute(db);
  await sql`create function public.pg_notify(text, text) returns void language sql as ''`.execute(db);
  expect(await healthOf('realtime')).toMatchObject({ status: 'down', note: 'No answer within 5 seconds' });

  await sql`alter function real_notify rename to pg_notify`.execute(db);
  await sql`drop function public.pg_notify`.execute(db);
  expect(await healthOf('realtime')).toMatchObject({ status: 'up' });
});

test('one instance’s Up does not hide that another hears no events', async () => {
  await db.updateTable('healthChecks').set({ status: 'down' }).where('component', '=', 'realtime').execute();
  expect(await checkHealth(context, ['realtime'])).toMatchObject([{ status: 'down' }]);
  expect(await healthOf('realtime')).toMatchObject({ status: 'up' });
});

test('jobs worsens as a job waits for a worker', async () => {
  await askForLink();
  const waitFor = (time) => sql`update pgboss.job set start_after = now() - ${time}::interval`.execute(db);
  await waitFor('90 seconds');
  expect(await healthOf('jobs')).toMatchObject({ status: 'degraded' });
  await waitFor('6 minutes');
  expect(await healthOf('jobs')).toMatchObject({ status: 'down', note: 'The oldest job has waited 6 min' });

  await runJobs();
  expect(await healthOf('jobs')).toMatchObject({ status: 'up' });
});

test('the platform can report a worse status, but not a better one', async () => {
  const report = (status, note) =>
    ingest('health-reports', { component: 'email', status, note, updatedAt: clock.now().toISOString() });
  await report('degraded', 'Bounces are rising');
  expect(await healthOf('email')).toMatchObject({
    status: 'degraded',
    note: 'The platform reports: Bounces are rising',
  });

  await report('up');
  expect(await healthOf('email')).toMatchObject({ status: 'up' });
  await mailServer.stop();
  expect(await healthOf('email')).toMatchObject({ status: 'down' });
  await mailServer.start();
});
