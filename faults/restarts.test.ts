import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../server/src/start/migrations';
import { createDatabase } from '../server/test/databases';
import { postgresProgram } from '../server/test/postgres-cluster';
import { httpClient, runCli, startCli } from '../server/test/program';
import { aMerchant, aPayment } from '../server/test/records';
import { dialAs } from '../server/test/socket-client';
import { deploy, justNow } from './deployment';

const { postgres, platform, settings, instances, urls, token, start, sql, admin, ingest, staySteppedUp } =
  await deploy();
const merchant = aMerchant();
await ingest(0, 'merchants', merchant);
await staySteppedUp();

async function refundNewPayment() {
  const payment = aPayment({ merchantId: merchant.id, ...justNow() });
  await ingest(0, 'transactions', payment);
  return admin(0).post(
    `/transactions/${payment.id}/refunds`,
    { amountMinor: 100 },
    { 'idempotency-key': payment.id },
  );
}

test('two instances that started at once migrated once', async () => {
  expect((await sql('select name from kysely_migration order by name')).map(({ name }) => name)).toEqual(
    Object.keys(MIGRATIONS).sort(),
  );
  expect(await sql('select mode from database_stamp')).toEqual([{ mode: 'live' }]);
});

test.each(['fast', 'immediate'])(
  'after a %s stop of PostgreSQL the servers answer 503, then recover',
  async (mode) => {
    platform.answer = () => ({ status: 500 });
    const pending = (await refundNewPayment()).body;
    let listener = await dialAs(urls[1], token);

    postgres.stop(mode);
    for (const index of [0, 1]) {
      expect(await admin(index).get('/merchants')).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      });
      expect((await fetch(`${urls[index]}/healthz`)).status).toBe(503);
    }
    await sleep(6000);
    postgres.start();
    platform.behave();

    for (const index of [0, 1])
      await expect.poll(async () => (await admin(index).get('/merchants')).status).toBe(200);
    await expect
      .poll(() => sql(`select status from refunds where id = '${pending.id}'`))
      .toEqual([{ status: 'succeeded' }]);

    // A socket may be dropped so that its app catches up, but an outage must never look like a sign-out.
    await sleep(3000);
    if (listener.socket.readyState !== listener.socket.OPEN) {
      expect(await listener.closed).not.toBe(4401);
      listener = await dialAs(urls[1], token);
    }
    const times = justNow();
    await ingest(0, 'messages', {
      id: mode,
      merchantId: merchant.id,
      body: 'Back again',
      sentAt: times.createdAt,
      ...times,
    });
    await expect.poll(() => listener.frames.map(({ message }) => message?.body)).toContain('Back again');
    listener.socket.close();
  },
);

test('SIGTERM lets a refund in flight finish, with a socket open', async () => {
  const { closed } = await dialAs(urls[0], token);
  let stopped;
  platform.answer = async () => {
    stopped ??= instances[0].stop('SIGTERM');
    await sleep(1500);
    return { body: { status: 'succeeded' } };
  };
  expect(await refundNewPayment()).toMatchObject({ status: 201, body: { status: 'succeeded' } });
  expect((await Promise.race([stopped, sleep(20_000, 'still running')])).status).toBe(0);
  expect(await closed).not.toBe(4401);
  await start(0);
});

test('a dump restores to the same figures', async () => {
  const copy = await createDatabase(postgres.url);
  const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', postgres.url]);
  execFileSync(postgresProgram('pg_restore'), ['--exit-on-error', '--dbname', copy], { input });
  const restored = await startCli(['serve'], { ...settings, DATABASE_URL: copy });
  onTestFinished(() => restored.stop());

  const figures = async (url) => {
    const { get } = httpClient(url, token);
    const { generatedAt: _, ...metrics } = (await get('/metrics?period=12m')).body;
    const lists = await Promise.all(
      ['/transactions', '/merchants?q=harbor', '/audit', '/earnings?period=12m'].map((path) => get(path)),
    );
    return {
      metrics,
      geo: (await get('/analytics/geo?period=12m')).body.rows,
      lists: lists.map(({ body }) => body.items),
    };
  };
  const original = await figures(urls[0]);
  expect(original.metrics.refundedMinor).toBe(300);
  expect(await figures(restored.url)).toEqual(original);
});

test('a database newer than the program is refused', async () => {
  await sql(`insert into kysely_migration values ('999-future', '2999-01-01')`);
  expect(await runCli(['serve', '--port', '0'], settings)).toMatchObject({
    status: 1,
    output: expect.stringContaining('newer release'),
  });
});
