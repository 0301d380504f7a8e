import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { aMessage, aPayment } from '../server/test/records';
import { dialAs } from '../server/test/socket-client';
import { deploy, justNow } from './deployment';
import { errandsOn, logOf } from './errands';
import { startRelay } from './relay';
import { stallUpload } from './uploads';

const A_MINUTE = { timeout: 60_000 };

const deployment = await deploy();
const { postgres, platform, settings, instances, urls, token, restart, sql, admin, ingest } = deployment;
const { addMerchant, addPayment, refund, healthOf, readiness } = await errandsOn(deployment);
const relay = await startRelay(postgres.url);
const restartBehindRelay = (index) => restart(index, { DATABASE_URL: relay.url });

/** Each leaves the second instance silent inside the ingest of `batch`, holding its payments' locks. */
const FREEZES = {
  async 'between two statements'(batch) {
    const obstacle = new pg.Client(postgres.url);
    await obstacle.connect();
    await obstacle.query('begin; lock timeline_events');
    void ingest(1, 'transactions', batch).catch(() => undefined);
    await expect
      .poll(() => sql(`select from pg_locks where not granted and relation = 'timeline_events'::regclass`))
      .toHaveLength(1);
    process.kill(instances[1].pid, 'SIGSTOP');
    await obstacle.end();
  },
  async 'halfway through sending a statement'(batch) {
    await restartBehindRelay(1);
    relay.silenceAfter = (bytes) => bytes.includes('x'.repeat(1000));
    void ingest(1, 'transactions', batch).catch(() => undefined);
    await expect
      .poll(() =>
        sql(
          `select from pg_stat_activity where state = 'active' and wait_event = 'ClientRead' and query ~ 'timeline_events'`,
        ),
      )
      .toHaveLength(1);
  },
};

test.each(Object.entries(FREEZES))(
  'an instance that freezes %s holds up little, and not for long',
  async (_, freeze) => {
    onTestFinished(() => instances[1].stop());
    const merchantId = await addMerchant();
    const unrelated = await addPayment();
    const payments = Array.from({ length: 500 }, () => aPayment({ merchantId, ...justNow() }));
    await ingest(0, 'transactions', payments);
    const events = [{ type: 'noted', at: justNow().createdAt, detail: 'x'.repeat(1000) }];
    const resent = () => payments.map((payment) => ({ ...payment, events, updatedAt: justNow().updatedAt }));

    await freeze(resent());
    const deadline = Date.now() + 60_000;
    const batches = Promise.all(Array.from({ length: 20 }, () => ingest(0, 'transactions', resent())));
    expect(await refund(payments[0].id)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    do {
      expect(await refund(unrelated)).toMatchObject({ status: 201, body: { status: 'succeeded' } });
      expect(await readiness()).toBe(200);
    } while ((await refund(payments[0].id)).status !== 201 && Date.now() < deadline);

    expect((await batches).map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(Date.now()).toBeLessThan(deadline);
  },
);

test('a listening connection that silently died is down, then reconnects and sends resync', async () => {
  await restartBehindRelay(0);
  const { frames } = await dialAs(urls[0], token);
  relay.silence('listener');
  expect(await healthOf('realtime')).toMatchObject({ status: 'down' });

  await expect.poll(() => frames, A_MINUTE).toContainEqual({ type: 'resync' });
  await expect.poll(() => healthOf('realtime')).toMatchObject({ status: 'up' });
  const { updatedAt } = justNow();
  await ingest(0, 'messages', aMessage({ merchantId: await addMerchant(), sentAt: updatedAt, updatedAt }));
  await expect.poll(() => frames.map(({ type }) => type)).toContain('message.new');
});

test('when every connection silently dies, it is logged, and jobs and requests recover within a minute', async () => {
  await restartBehindRelay(0);
  await Promise.all(Array.from({ length: 20 }, () => admin(0).get('/actions')));
  platform.answer = () => ({ status: 500 });
  const { id } = (await refund()).body;
  relay.silence();
  platform.behave();
  const caught = admin(0).get('/transactions');

  await expect
    .poll(() => sql(`select status from refunds where id = '${id}'`), A_MINUTE)
    .toEqual([{ status: 'succeeded' }]);
  expect((await caught).status).toBe(503);
  expect((await refund()).status).toBe(201);
  expect(logOf(instances[0]).map(({ err }) => err?.code)).toContain('ETIMEDOUT');
});

test('an upload that stalls loses its turn', async () => {
  expect(
    await Promise.race([stallUpload(urls[0], settings.INGEST_KEY).reply, sleep(30_000, 'still open')]),
  ).toBeNull();
});

test.each([
  [
    'a stalled upload and a silent client',
    () => {
      stallUpload(urls[0], settings.INGEST_KEY);
      connect(new URL(urls[0]).port, '127.0.0.1').on('error', () => undefined);
    },
  ],
  ['a silent database', () => relay.silence()],
])('SIGTERM ends an instance within 30 s despite %s', async (_, stall) => {
  await restartBehindRelay(0);
  stall();
  void admin(0)
    .get('/transactions')
    .catch(() => undefined);
  await sleep(500);
  expect(await Promise.race([instances[0].stop('SIGTERM'), sleep(30_000, 'still running')])).toMatchObject({
    status: 0,
  });
});
