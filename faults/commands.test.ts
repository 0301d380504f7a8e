import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { aMerchant, aPayment } from '../server/test/records';
import { deploy, justNow } from './deployment';

const { platform, instances, admin, ingest, staySteppedUp } = await deploy();
const SOON = { timeout: 30_000, interval: 200 };

async function suspendNewMerchant() {
  const { id, ...merchant } = aMerchant();
  await ingest(0, 'merchants', { id, ...merchant });
  await admin(0).post(`/merchants/${id}/suspend`, { reason: 'Fraud' });
  return id;
}

async function refundAPayment(merchantId) {
  const payment = aPayment({ merchantId, ...justNow() });
  await ingest(0, 'transactions', payment);
  await staySteppedUp();
  return admin(0).post(
    `/transactions/${payment.id}/refunds`,
    { amountMinor: 100 },
    { 'idempotency-key': payment.id },
  );
}

const commandOf = async (id) => (await admin(1).get(`/commands?targetId=${id}`)).body.items[0];
const reaches = (id, outcome) => expect.poll(() => commandOf(id), SOON).toMatchObject(outcome);
const queued = async () =>
  (await admin(1).get('/actions')).body.items.find(({ queue }) => queue === 'platform_commands')?.count;

async function* thenSilence(start) {
  yield start;
  await sleep(20_000, undefined, { ref: false });
}

test('refused suspensions are queued and retried, until one is given up and the other accepted', async () => {
  platform.answer = () => ({ status: 422, body: { message: 'under legal hold' } });
  const [givenUp, accepted] = [await suspendNewMerchant(), await suspendNewMerchant()];
  for (const id of [givenUp, accepted])
    await reaches(id, { state: 'refused', detail: 'under legal hold', attempts: 2 });
  expect(await queued()).toBe(2);

  await admin(1).post(`/commands/${(await commandOf(givenUp)).id}/give-up`, { reason: 'Legal has it' });
  platform.behave();
  await reaches(accepted, { state: 'delivered' });
  await sleep(2000);
  expect(await commandOf(givenUp)).toMatchObject({ state: 'cancelled', differs: true });
  expect(await queued()).toBeUndefined();
  expect(platform.received('merchant.updated', accepted).at(-1).data.changed).toEqual(['status']);
});

test.each([408, 429])('%i means later, and no instance asks before Retry-After', async (status) => {
  const askedAt = [];
  platform.answer = () => (askedAt.push(Date.now()) === 1 ? { status, headers: { 'retry-after': '7' } } : {});
  const id = await suspendNewMerchant();
  await reaches(id, { state: 'waiting', lastStatus: status });
  expect(await queued()).toBeUndefined();
  await reaches(id, { state: 'delivered', attempts: 2 });
  expect(askedAt[1] - askedAt[0]).toBeGreaterThanOrEqual(7000);
});

test('a refund that gets 429 is not queued as failed, and a later `pending` ends a refusal', async () => {
  const failed = async () => (await admin(1).get('/failed-refunds')).body.items;
  const merchant = aMerchant();
  await ingest(0, 'merchants', merchant);
  platform.answer = () => ({ status: 429, headers: { 'retry-after': '1' } });
  const { body: refund } = await refundAPayment(merchant.id);
  expect([refund.status, await failed()]).toEqual(['pending', []]);

  platform.answer = () => ({ status: 422 });
  await expect.poll(failed, SOON).toMatchObject([{ trouble: 'refused' }]);
  platform.answer = () => ({ body: { status: 'pending' } });
  await expect.poll(failed, SOON).toEqual([]);
});

test('a fee holds against the old one, stamped now, while the platform is down', async () => {
  const merchant = aMerchant();
  const path = `/merchants/${merchant.id}/fees`;
  const sendOldFee = () =>
    ingest(1, 'fee-schedules', {
      merchantId: merchant.id,
      percentBps: 300,
      fixedMinor: 20,
      updatedAt: new Date().toISOString(),
    });
  await ingest(0, 'merchants', merchant);
  await sendOldFee();
  platform.answer = () => ({ status: 503 });
  await admin(0).put(path, { percentBps: 120, version: 1 });
  await sendOldFee();
  platform.behave();
  await reaches(merchant.id, { state: 'delivered' });
  expect((await admin(1).get(path)).body.percentBps).toBe(120);
});

test.runIf(process.platform === 'linux')('five replies of 100 MB take no memory to speak of', async () => {
  const peakMegabytes = () =>
    instances.reduce(
      (sum, { pid }) => sum + /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024,
      0,
    );
  const megabyte = Buffer.alloc(2 ** 20, 'no ');
  platform.answer = () => ({ status: 400, body: Readable.from(Array(100).fill(megabyte)) });
  const before = peakMegabytes();
  const ids = await Promise.all(Array.from({ length: 5 }, suspendNewMerchant));
  for (const id of ids)
    await reaches(id, { state: 'refused', detail: expect.stringMatching(/^[no ]{1000}$/) });
  expect(peakMegabytes() - before).toBeLessThan(100);
  platform.behave();
  for (const id of ids) await reaches(id, { state: 'delivered' });
});

test('a 200 whose body never ends is sent once, for a refund too', async () => {
  platform.answer = () => ({ body: Readable.from(thenSilence('{"status":"succeeded"}')) });
  const id = await suspendNewMerchant();
  const refund = await refundAPayment(id);
  expect(refund.body.status).toBe('succeeded');
  await sleep(4000);
  expect(await commandOf(id)).toMatchObject({ state: 'delivered', attempts: 1 });
  expect(platform.received('merchant.updated', id)).toHaveLength(1);
  expect(platform.received('refund.create', refund.body.id)).toHaveLength(1);
});
