import { afterEach, expect, test } from 'vitest';
import { startMailServer } from '../server/test/mail-server';
import { freePort } from '../server/test/postgres-cluster';
import { enrolAdmin, httpClient } from '../server/test/program';
import { deploy, justNow } from './deployment';
import { errandsOn, logOf } from './errands';

const mailServer = await startMailServer();
const deployment = await deploy(mailServer.settings);
const { platform, instances, settings, urls, restart, sql, admin, ingest } = deployment;
const { addMerchant, addPayment, refund, sendMail, healthOf, readiness } = await errandsOn(deployment);

afterEach(platform.behave);

const outagesTold = async () =>
  (await sql(`select from notifications where title = 'Payments are down'`)).length;
const threeRefunds = async () => (await Promise.all([refund(), refund(), refund()])).map(({ body }) => body);
const settle = (refunds) =>
  ingest(
    0,
    'refunds',
    refunds.map(({ id, transactionId, amountMinor }) => ({
      id,
      transactionId,
      amountMinor,
      status: 'succeeded',
      ...justNow(),
    })),
  );

test('one command that gets 404 between successful refunds is one refused command', async () => {
  platform.answer = ({ type }) =>
    type === 'refund.create' ? { body: { status: 'succeeded' } } : { status: 404 };
  await refund();
  const id = await addMerchant();
  await admin(0).post(`/merchants/${id}/suspend`, { reason: 'Suspected of fraud' });
  await expect.poll(() => platform.received('merchant.updated', id).length).toBeGreaterThanOrEqual(3);

  expect(await healthOf('payments')).toMatchObject({ status: 'up', note: 'One refused command' });
  await refund();
  expect(await healthOf('payments')).toMatchObject({ status: 'up', note: 'One refused command' });
  expect(await outagesTold()).toBe(0);
});

test.each([400, 410, 503])(
  'a platform that answers %i to everything is down, until nothing waits',
  async (status) => {
    platform.answer = () => ({ status });
    const refunds = await threeRefunds();
    expect(await healthOf('payments', 1)).toMatchObject({
      status: 'down',
      note: expect.stringContaining(`${status}`),
    });

    await settle(refunds);
    expect((await healthOf('payments')).status).not.toBe('down');
  },
);

test('a mail server that answers 530 to every mail is down, until it takes one', async () => {
  mailServer.refuseSenderWith = 530;
  await expect.poll((await sendMail()).read).toMatchObject({ status: 'failed' });
  expect(await healthOf('email')).toMatchObject({ status: 'down', note: expect.stringContaining('530') });

  mailServer.refuseSenderWith = undefined;
  await expect.poll((await sendMail()).read).toMatchObject({ status: 'sent' });
  expect(await healthOf('email')).toMatchObject({ status: 'up' });
});

test('a read-only database is not ready, says so, and still serves reads', async () => {
  const setReadOnly = (value) =>
    sql(`alter system set default_transaction_read_only = ${value}`).then(() =>
      sql('select pg_reload_conf()'),
    );
  const paymentId = await addPayment();
  await sql(`update health_checks set checked_at = 'epoch'`);
  await setReadOnly('on');

  await expect.poll(readiness).toBe(503);
  await expect
    .poll(async () => (await admin(0).get('/health')).body.items[0])
    .toMatchObject({ component: 'api', status: 'down', note: 'The database is read-only' });
  expect((await admin(0).get(`/transactions/${paymentId}`)).status).toBe(200);
  const { status, body } = await refund(paymentId);
  expect(status).toBe(503);
  await expect
    .poll(() => logOf(instances[0]).find(({ requestId }) => requestId === body.requestId))
    .toMatchObject({ err: { code: '25006' } });

  await setReadOnly('off');
  await expect.poll(readiness).toBe(200);
  expect((await refund(paymentId)).status).toBe(201);
});

test('an instance whose clock is 90 s ahead keeps the database’s time', async () => {
  const ahead = `const Real = Date; globalThis.Date = class extends Real {
    constructor(...given) { super(...(given.length ? given : [Real.now() + 90000])); }
    static now() { return Real.now() + 90000; }
  }`;
  await restart(1, { NODE_OPTIONS: `--import=data:text/javascript;base64,${btoa(ahead)}` });

  const { checkedAt } = await healthOf('payments', 1);
  expect(Date.parse(checkedAt)).toBeLessThan(Date.now() + 1000);

  const justSignedIn = httpClient(urls[1], await (await enrolAdmin(settings, 'second@example.com'))(urls[0]));
  const path = `/transactions/${await addPayment()}/refunds`;
  expect((await justSignedIn.post(path, { amountMinor: 1 }, { 'idempotency-key': 'ahead' })).status).toBe(
    201,
  );
});

test('a closed port is down before anything is sent, and the log names the cause and the command', async () => {
  await restart(1, { PLATFORM_URL: `http://127.0.0.1:${await freePort()}` });
  expect(await healthOf('payments', 1)).toMatchObject({
    status: 'down',
    note: 'The platform cannot be reached',
  });

  const { id } = (await refund(undefined, 1)).body;
  await expect
    .poll(() => logOf(instances[1]).find(({ command }) => command?.id === id))
    .toMatchObject({ command: { type: 'refund.create' }, err: { cause: { code: 'ECONNREFUSED' } } });
  expect(instances.map(({ output }) => output()).join()).not.toMatch(/merchant\.example|Harbour/);
});
