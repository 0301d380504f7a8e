import { expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { aPayment, aPlan, aRefund, daysAgo, minutesAgo } from '../../../test/records';

const { signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn(['dashboard']);
const metrics = (query = '') => admin.read(`/metrics?${query}`);

test('an empty platform has zeros, and no success rate', async () => {
  const nothing = { revenueMinor: 0, volumeMinor: 0, refundedMinor: 0, txCount: 0, successRate: null };
  expect(await metrics()).toMatchObject({
    ...nothing,
    previous: nothing,
    period: 'today',
    currencies: ['GBP'],
    activeMerchants: 0,
    mrrMinor: 0,
    devicesOnline: 0,
  });
});

test('each period has its own payments, beside those of the one before', async () => {
  const merchantId = await addMerchant();
  const paidAgo = (days, amountMinor) => aPayment({ merchantId, amountMinor, createdAt: daysAgo(days) });
  const today = paidAgo(0.1, 100);
  await ingest(
    'transactions',
    today,
    [1.1, 10, 40, 400].map((days, index) => paidAgo(days, 10 ** (index + 3))),
    ['failed', 'failed', 'pending'].map((status) => aPayment({ merchantId, status })),
    aPayment({ merchantId: await addMerchant(), currency: 'EUR' }),
  );
  await ingest('refunds', aRefund({ transactionId: today.id, amountMinor: 30 }));

  expect(await metrics()).toMatchObject({
    revenueMinor: 70,
    refundedMinor: 30,
    txCount: 1,
    successRate: 33.3,
    activeMerchants: 2,
    currencies: ['GBP', 'EUR'],
  });
  const volumes = [];
  for (const period of ['today', '7d', '30d', '12m']) {
    const { volumeMinor, previous } = await metrics(`period=${period}`);
    volumes.push([volumeMinor, previous.volumeMinor]);
  }
  expect(volumes).toEqual([
    [100, 1000],
    [1100, 10_000],
    [11_100, 100_000],
    [111_100, 1_000_000],
  ]);
});

test('a merchant is active by its captured payments, whatever is corrected or dated ahead', async () => {
  const others = (await metrics()).activeMerchants;
  const merchantId = await addMerchant();
  const payment = aPayment({ merchantId, status: 'failed' });
  let age = 60;
  async function afterChange(change) {
    await ingest('transactions', Object.assign(payment, change, { updatedAt: minutesAgo(--age) }));
    const listed = (await admin.read('/analytics/merchants')).items.find(({ id }) => id === merchantId);
    return [(await metrics()).activeMerchants - others, listed.lastPaymentAt];
  }

  expect(await afterChange({})).toEqual([0, null]);
  expect(await afterChange({ status: 'succeeded' })).toEqual([1, minutesAgo(60)]);
  expect(await afterChange({ createdAt: daysAgo(3) })).toEqual([0, daysAgo(3)]);
  expect(await afterChange({ createdAt: minutesAgo(-3) })).toEqual([0, minutesAgo(-3)]);
  await ingest('transactions', aPayment({ merchantId }));
  expect(await afterChange({})).toEqual([1, minutesAgo(-3)]);
  expect(await afterChange({ status: 'failed' })).toEqual([1, minutesAgo(60)]);
});

test('MRR counts paying subscriptions with add-ons, after coupons, and a year as twelve months', async () => {
  const updatedAt = minutesAgo(60);
  const [monthly, yearly] = [aPlan(), aPlan({ interval: 'year', priceMinor: 10_000 })];
  await ingest('plans', monthly, yearly);
  await ingest('add-ons', { id: 'sms', name: 'SMS', priceMinor: 600, updatedAt });
  await ingest('coupons', { id: 'tenth', code: 'TENTH', percentOff: 10, updatedAt });
  const subscriptions = [];
  for (const terms of [
    { addOnIds: ['sms'], couponId: 'tenth' },
    { status: 'past_due' },
    { planId: yearly.id },
    { status: 'failed' },
    { status: 'cancelled' },
  ]) {
    const usual = { planId: monthly.id, status: 'active', renewsAt: daysAgo(-9), addOnIds: [], updatedAt };
    subscriptions.push({ merchantId: await addMerchant(), ...usual, ...terms });
  }
  await ingest('subscriptions', subscriptions);
  expect(await metrics('currency=EUR')).toMatchObject({ mrrMinor: 4950 + 4900 + 833, mrrCurrency: 'GBP' });

  const later = { updatedAt: minutesAgo(1) };
  await ingest(
    'subscriptions',
    { ...subscriptions[0], ...later, status: 'cancelled' },
    { ...subscriptions[2], ...later, planId: monthly.id },
    { ...subscriptions[3], ...later, status: 'active' },
  );
  await ingest('plans', { ...monthly, ...later, priceMinor: 5000 });
  expect((await metrics()).mrrMinor).toBe(15_000);
});

test('a device is online while it says so and was seen in the last five minutes', async () => {
  const merchantId = await addMerchant();
  const states = [
    [true, 0],
    [true, 5],
    [true, 6],
    [false, 0],
  ];
  await ingest(
    'devices',
    states.map(([online, age], index) => ({
      serial: `dev_${index}`,
      merchantId,
      online,
      lastSeenAt: minutesAgo(age),
      updatedAt: minutesAgo(0),
    })),
  );
  expect((await metrics()).devicesOnline).toBe(2);
});
