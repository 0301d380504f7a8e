import { expect, test } from 'vitest';
import { MAX_BATCH_BYTES, MAX_WAITING_BATCHES } from '../server/src/core/ingest/admission';
import { startMailServer } from '../server/test/mail-server';
import { aMerchant, aPayment } from '../server/test/records';
import { deploy, justNow } from './deployment';
import { errandsOn } from './errands';
import { stallUpload } from './uploads';

const mailServer = await startMailServer();
const deployment = await deploy(mailServer.settings);
const { platform, instances, settings, urls, sql, admin, ingest } = deployment;
const { refund, sendMail } = await errandsOn(deployment);

const merchants = Array.from({ length: 500 }, () => aMerchant());
await ingest(0, 'merchants', merchants);

test('past its queue ingest answers 429 with Retry-After, and abandoned batches give up their turns', async () => {
  const uploads = Array.from({ length: MAX_WAITING_BATCHES + 2 }, () =>
    stallUpload(urls[0], settings.INGEST_KEY, MAX_BATCH_BYTES),
  );
  expect(await Promise.race(uploads.map(({ reply }) => reply))).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': '10' },
  });
  expect((await admin(0).get('/merchants')).status).toBe(200);

  uploads.forEach(({ abandon }) => abandon());
  await expect.poll(async () => (await ingest(0, 'plans')).status).toBe(200);
  const next = stallUpload(urls[0], settings.INGEST_KEY, MAX_BATCH_BYTES);
  next.finish();
  expect((await next.reply).statusCode).toBe(200);
});

test('a refund and a mail do not wait behind 500 commands to a platform that hangs', async () => {
  let refundStatus = 'pending';
  platform.answer = ({ type }) =>
    type === 'refund.create' ? { body: { status: refundStatus } } : new Promise(() => undefined);
  await admin(0).post(`/merchants/${merchants[0].id}/suspend`, { reason: 'Suspected of fraud' });
  await sql(`
    insert into pgboss.job (name, data) select name, data from pgboss.job, generate_series(1, 500)
    where name = 'deliver-command'`);
  await instances[1].stop();

  const { id } = (await refund()).body;
  refundStatus = 'succeeded';
  await expect.poll((await sendMail()).read).toMatchObject({ status: 'sent' });
  await expect
    .poll(() => sql(`select status from refunds where id = '${id}'`))
    .toEqual([{ status: 'succeeded' }]);
  expect(platform.received('merchant.updated').length).toBeLessThan(500);

  platform.behave();
  await deployment.start(1);
});

test('merchant and payment feeds together do not deadlock', async () => {
  const feed = async (at, resource, batch) => {
    for (let round = 0; round < 10; round++) expect((await ingest(at, resource, batch())).status).toBe(200);
  };
  const renamed = () =>
    merchants.map((merchant) => ({
      ...merchant,
      tradingName: `Shop ${Date.now()}`,
      updatedAt: justNow().updatedAt,
    }));
  const payments = () => merchants.toReversed().map(({ id }) => aPayment({ merchantId: id, ...justNow() }));
  await Promise.all(
    [0, 1].flatMap((at) => [feed(at, 'merchants', renamed), feed(at, 'transactions', payments)]),
  );

  // A session reports its counts when it ends.
  await Promise.all(instances.map((instance) => instance.stop('SIGTERM')));
  expect(await sql('select sum(deadlocks)::int as deadlocks from pg_stat_database')).toEqual([
    { deadlocks: 0 },
  ]);
});
