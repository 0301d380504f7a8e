import { mkdtempSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, POSTGRES_URL } from '../../../test/databases';
import { freePort } from '../../../test/postgres-cluster';
import {
  enrolAdmin,
  httpClient,
  launch,
  liveSettings,
  runCli,
  signInToDemo,
  startCli,
} from '../../../test/program';
import { aMerchant } from '../../../test/records';

const SLOW = { timeout: 240_000 };

test.skipIf(POSTGRES_URL)('serve stops with a line for each missing or bad setting', async () => {
  const { status, output } = await runCli(['serve'], {
    ...liveSettings('', 'https://user:password@platform.example'),
    SECRET_KEY: 'short',
    PLATFORM_SECRET: `whsec_${btoa('x'.repeat(23))}`,
    REPORTING_TIME_ZONE: 'BST',
  });
  expect(status).toBe(1);
  expect(output.match(/^\w+(?=:)/gm).sort()).toEqual([
    'DATABASE_URL',
    'PLATFORM_SECRET',
    'PLATFORM_URL',
    'REPORTING_TIME_ZONE',
    'SECRET_KEY',
  ]);
});

test.skipIf(POSTGRES_URL)(
  'the demo keeps its folder to itself, its data through a kill, and to its own host names',
  SLOW,
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'payments-admin-demo-'));
    const args = ['demo', '--empty', '--data', folder];
    const plan = {
      id: 'kept',
      name: 'Kept',
      priceMinor: 1,
      interval: 'month',
      active: true,
      updatedAt: '2026-01-01T00:00:00Z',
    };
    const sendPlan = async ({ url }) =>
      (await httpClient(url, 'demo-ingest-key').post('/ingest/plans', { records: [plan] })).body;

    let demo = await startCli(args, { DATABASE_URL: 'postgres://ignored' });
    onTestFinished(async () => {
      await demo.stop();
      rmSync(folder, { recursive: true });
    });
    expect(await sendPlan(demo)).toEqual({ written: 1, skipped: 0 });
    const rebound = await new Promise((resolve) =>
      get(`${demo.url}/api/info`, { headers: { host: 'evil.example' } }, resolve),
    );
    expect(rebound.resume().statusCode).toBe(403);
    expect(await runCli(args)).toMatchObject({
      status: 1,
      output: expect.stringContaining('Another demo is using'),
    });

    // A payment link leads to the name by which the app reached the server.
    const named = demo.url.replace('127.0.0.1', 'localhost');
    const merchant = aMerchant({ updatedAt: plan.updatedAt });
    await httpClient(named, 'demo-ingest-key').post('/ingest/merchants', { records: [merchant] });
    const admin = httpClient(named, (await signInToDemo(named)).accessToken);
    const link = { id: 'link', amountMinor: 100, description: 'Reader' };
    expect((await admin.post(`/merchants/${merchant.id}/payment-links`, link)).body.url).toBe(
      `${named}/demo/pay/link`,
    );

    await demo.stop('SIGKILL');
    demo = await startCli(args);
    expect(await sendPlan(demo)).toEqual({ written: 0, skipped: 1 });
  },
);

test.skipIf(!POSTGRES_URL)(
  "a live server takes the example platform's records and refunds one through it",
  SLOW,
  async () => {
    const platformPort = await freePort();
    const settings = liveSettings(await createDatabase(), `http://127.0.0.1:${platformPort}`);
    const signIn = await enrolAdmin(settings);
    const server = await startCli(['serve'], settings);
    const platform = launch(['examples/platform.js'], {
      ...settings,
      CONSOLE_URL: server.url,
      PORT: platformPort,
    });
    onTestFinished(() => Promise.all([server.stop(), platform.stop()]));
    await platform.printed(/Ready/);

    const admin = httpClient(server.url, await signIn(server.url));
    const refund = await admin.post(
      '/transactions/txn_example/refunds',
      { amountMinor: 2000 },
      { 'idempotency-key': 'one' },
    );
    expect(refund).toMatchObject({ status: 201, body: { status: 'succeeded' } });

    await runCli(['admin', 'disable', 'OPS@example.com'], settings);
    expect((await admin.get('/auth/me')).status).toBe(401);
    expect((await runCli(['admin', 'list'], settings)).output).toMatch(
      /^ops@example.com\tOn Call\tdisabled\t/,
    );
    expect((await runCli(['demo', '--database-url', settings.DATABASE_URL])).output).toContain(
      'This is a live database',
    );
    expect((await server.stop('SIGTERM')).status).toBe(0);
  },
);
