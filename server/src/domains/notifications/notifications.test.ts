import { beforeEach, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aCase, aPayment, aPlan, aRefund, daysAgo, minutesAgo, NOW } from '../../../test/records';

const { db, signIn, ingest, addMerchant, platform } = await startConsole();
const admin = await signIn();
const merchantId = await addMerchant();

beforeEach(() => db.deleteFrom('notifications').execute());

const listed = async (reader = admin) => (await reader.read('/notifications?limit=100')).items;

test('a case notifies once, when it is first open and high-risk', async () => {
  const risky = aCase({ merchantId, riskTier: 'high', score: 91 });
  const old = aCase({ merchantId, submittedAt: daysAgo(9) });
  await ingest('compliance-cases', risky, old, aCase({ merchantId, riskTier: 'high', status: 'approved' }));
  await ingest(
    'compliance-cases',
    { ...risky, score: 95, updatedAt: NOW },
    { ...old, riskTier: 'high', updatedAt: NOW },
  );

  expect(await listed()).toMatchObject([
    { targetRoute: `/compliance/${old.id}` },
    { title: 'High-risk AML case', body: 'Harbour Bakery: scored 91 out of 100', read: false },
  ]);
});

test('nothing of a case reaches an admin without `compliance`', async () => {
  await ingest('compliance-cases', aCase({ merchantId, riskTier: 'high' }));
  const [{ id }] = await listed();
  const other = await signIn([
    'dashboard',
    'merchants',
    'payments.refund',
    'support',
    'growth',
    'operations',
  ]);

  expect(await other.read('/notifications')).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  expect(await other.post(`/notifications/${id}/read`)).toMatchObject(refusal(404, 'not_found'));
});

test('a refund notifies when it fails, by the platform’s reply or by ingest', async () => {
  const payment = aPayment({ merchantId });
  await ingest('transactions', payment);
  const transactionId = payment.id;
  await ingest('refunds', aRefund({ transactionId, status: 'failed' }), aRefund({ transactionId }));
  platform.answer = () => ({ body: { status: 'failed' } });
  await admin.post(
    `/transactions/${transactionId}/refunds`,
    { amountMinor: 250 },
    { 'idempotency-key': 'k' },
  );

  expect(await listed(await signIn(['payments.refund']))).toMatchObject([
    { body: expect.stringContaining('£2.50'), targetRoute: `/transactions/${transactionId}` },
    { body: expect.stringContaining('£10.00') },
  ]);
});

test('a membership notifies each time that it turns failed', async () => {
  const plan = aPlan();
  await ingest('plans', plan);
  for (const [step, status] of ['active', 'failed', 'failed', 'active', 'failed'].entries()) {
    const updatedAt = minutesAgo(10 - step);
    await ingest('subscriptions', { merchantId, planId: plan.id, status, renewsAt: daysAgo(3), updatedAt });
  }
  expect((await listed()).map(({ createdAt }) => createdAt)).toEqual([minutesAgo(6), minutesAgo(9)]);
});

test('a backfill makes none for old records, and only a few for recent ones', async () => {
  const cases = (submittedAt) =>
    Array.from({ length: 200 }, () => aCase({ merchantId, riskTier: 'high', submittedAt, updatedAt: NOW }));
  await ingest('compliance-cases', cases(daysAgo(2)));
  expect(await listed()).toEqual([]);
  await ingest('compliance-cases', cases(minutesAgo(5)));
  expect(await listed()).toHaveLength(50);
});

test('each admin has their own read state', async () => {
  await ingest(
    'compliance-cases',
    [1, 2, 3].map(() => aCase({ merchantId, riskTier: 'high' })),
  );
  const officer = await signIn(['compliance']);
  const [{ id }] = await listed();

  for (let tap = 0; tap < 2; tap++)
    expect((await officer.post(`/notifications/${id}/read`)).status).toBe(204);
  expect((await listed(officer)).map(({ read }) => read)).toEqual([true, false, false]);
  await officer.post('/notifications/read');
  expect((await officer.read('/notifications')).unreadCount).toBe(0);
  expect((await admin.read('/notifications')).unreadCount).toBe(3);
});
