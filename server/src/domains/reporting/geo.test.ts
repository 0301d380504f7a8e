import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aPayment, aRefund, daysAgo, minutesAgo, NOW } from '../../../test/records';

const { clock, signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();
const merchantId = await addMerchant();

// Each test keeps to a currency of its own, so that they can share a database.
const pay = (currency, ...payments) =>
  ingest(
    'transactions',
    payments.map((fields) => aPayment({ merchantId, currency, ...fields })),
  );
const rowsOf = async (currency, more = '') =>
  (await admin.read(`/analytics/geo?currency=${currency}&${more}`)).rows;
const placesOf = async (currency) =>
  (await rowsOf(currency)).map(({ country, region, txCount }) => [country, region, txCount]);
const activity = (volumeMinor, txCount, failedCount = 0, refundedMinor = 0) => ({
  volumeMinor,
  txCount,
  failedCount,
  refundedMinor,
});

test('currencies in one region stay apart', async () => {
  await pay(
    'GBP',
    { region: 'Wales', amountMinor: 1000 },
    { region: 'Wales', amountMinor: 500, currency: 'JPY' },
  );
  const wales = { country: 'GB', region: 'Wales', previous: activity(0, 0) };
  expect(await admin.read('/analytics/geo')).toEqual({
    rows: [
      { ...wales, currency: 'GBP', ...activity(1000, 1) },
      { ...wales, currency: 'JPY', ...activity(500, 1) },
    ],
    currencies: ['GBP', 'JPY'],
    from: '2026-07-14T23:00:00.000Z',
    to: NOW,
    localFrom: '2026-07-15T00:00',
    localTo: '2026-07-15T14:00',
    previous: {
      from: '2026-07-13T23:00:00.000Z',
      to: daysAgo(1),
      localFrom: '2026-07-14T00:00',
      localTo: '2026-07-14T14:00',
    },
    timeZone: 'Europe/London',
    generatedAt: NOW,
  });
});

test('a payment at 23:30 UTC on 1 July belongs to 2 July in London, on every screen', async ({
  onTestFinished,
}) => {
  onTestFinished(() => clock.set(NOW));
  await pay('CHF', { createdAt: '2026-07-01T23:30:00Z' });
  const count = async (path, list) => (await admin.read(`${path}currency=CHF`))[list].length;
  const seenToday = async () => [
    (await admin.read('/metrics?currency=CHF')).txCount,
    (await rowsOf('CHF'))[0]?.txCount ?? 0,
    await count('/earnings?', 'items'),
    await count('/analytics/geo/merchants?country=GB&', 'items'),
    await count('/transactions?period=today&', 'items'),
  ];

  clock.set('2026-07-01T22:59:00Z');
  expect(await seenToday()).toEqual([0, 0, 0, 0, 0]);
  clock.set('2026-07-02T20:00:00Z');
  expect(await seenToday()).toEqual([1, 1, 1, 1, 1]);
  expect(await count('/transactions?firstDay=2026-07-02&lastDay=2026-07-02&', 'items')).toBe(1);
  const { points } = await admin.read('/analytics/geo/trend?period=7d&currency=CHF');
  expect(points.filter(({ txCount }) => txCount)).toMatchObject([{ localStart: '2026-07-02T00:00' }]);
});

describe('places', () => {
  test('every spelling is one country and one region, in records and in filters', async () => {
    const spellings = [
      ['gb', 'GB-ENG'],
      ['UK', ' england'],
      ['GBR', 'ENG'],
      ['United Kingdom', 'England'],
    ];
    await pay('AUD', ...spellings.map(([country, region]) => ({ country, region })));
    expect(await placesOf('AUD')).toEqual([['GB', 'England', 4]]);

    for (const [country, region] of [...spellings, ['', 'gb-eng']]) {
      const place = new URLSearchParams({ country, region, currency: 'AUD' });
      expect((await admin.read(`/transactions?${place}`)).items).toHaveLength(4);
      expect((await admin.read(`/analytics/geo/merchants?${place}`)).items).toMatchObject([{ txCount: 4 }]);
    }
  });

  test('a Japanese prefecture is one region, under its usual English spelling', async () => {
    const regions = ['JP-07', 'Hukusima', 'fukushima', 'Tôkyô', 'Tokyo', 'JP-39'];
    await pay('KRW', ...regions.map((region) => ({ country: 'JP', region })));
    expect(await placesOf('KRW')).toEqual([
      ['JP', 'Fukushima', 3],
      ['JP', 'Tokyo', 2],
      ['JP', 'Kochi', 1],
    ]);
  });

  test('Limburg is two regions, and NA is Namibia', async () => {
    await pay(
      'EUR',
      { country: 'BE', region: 'limburg' },
      { country: 'NL', region: 'NL-LI' },
      { country: 'NA' },
    );
    expect(await placesOf('EUR')).toEqual([
      ['BE', 'Flanders', 1],
      ['NA', null, 1],
      ['NL', 'Limburg', 1],
    ]);
  });

  test('a payment without a known country is in an unknown row, inside the total', async () => {
    await pay('SEK', ...[null, 'Unspecified', 'N/A', 'Atlantis', 'SE'].map((country) => ({ country })));
    expect(await placesOf('SEK')).toEqual([
      [null, null, 4],
      ['SE', null, 1],
    ]);
    expect(await admin.read('/metrics?currency=SEK')).toMatchObject({ txCount: 5 });
    const unknown = 'currency=SEK&country=unknown&region=unknown';
    expect((await admin.read(`/transactions?${unknown}`)).items).toHaveLength(4);
    expect((await admin.read(`/analytics/geo/merchants?${unknown}`)).items).toMatchObject([{ txCount: 4 }]);
    expect((await admin.read('/transactions?currency=SEK&country=unknown,se')).items).toHaveLength(5);
    expect((await admin.read('/transactions?currency=SEK&country=Atlantis')).items).toEqual([]);
  });

  test("a missing region is the merchant's only in the merchant's country; an unlisted one keeps its text", async () => {
    const scot = await addMerchant({ region: 'gb-sct' });
    expect(await admin.read(`/merchants/${scot}`)).toMatchObject({ region: 'Scotland' });
    const places = [{}, { region: 'Unspecified' }, { country: 'FR' }, { region: '=1+1' }];
    await pay('NOK', ...places.map((place) => ({ merchantId: scot, ...place })));
    expect(await placesOf('NOK')).toEqual([
      ['GB', 'Scotland', 2],
      ['FR', null, 1],
      ['GB', '=1+1', 1],
    ]);
  });
});

test('every figure follows a payment through its life', async ({ onTestFinished }) => {
  onTestFinished(() => clock.set(NOW));
  const payment = aPayment({ merchantId, currency: 'CAD', region: 'Wales', status: 'pending' });
  const refund = aRefund({ transactionId: payment.id });
  let age = 60;
  const update = (resource, record, change) =>
    ingest(resource, Object.assign(record, change, { updatedAt: minutesAgo(--age) }));
  async function expectOnly(region, figures, period = '30d') {
    const query = `currency=CAD&period=${period}`;
    const { volumeMinor, txCount, refundedMinor } = figures;
    expect(await rowsOf('CAD', `period=${period}`)).toMatchObject([{ region, ...figures }]);
    expect(await admin.read(`/metrics?${query}`)).toMatchObject({
      revenueMinor: volumeMinor - refundedMinor,
    });
    const { items } = await admin.read(`/analytics/geo/merchants?${query}&country=GB&region=${region}`);
    expect(items).toMatchObject([{ volumeMinor, txCount }]);
  }

  await update('transactions', payment);
  expect(await rowsOf('CAD')).toEqual([]);
  await update('transactions', payment, { status: 'succeeded' });
  await expectOnly('Wales', activity(5000, 1));
  await update('transactions', payment, { region: 'Scotland', amountMinor: 7000 });
  await expectOnly('Scotland', activity(7000, 1));
  expect(await ingest('transactions', payment)).toEqual({ written: 0, skipped: 1 });
  await update('refunds', refund);
  await update('transactions', payment);
  await expectOnly('Scotland', activity(7000, 1, 0, 1000));
  await update('refunds', refund, { status: 'failed' });
  await expectOnly('Scotland', activity(7000, 1));

  await admin.stepUp();
  await admin.post(`/transactions/${payment.id}/refunds`, { amountMinor: 250 }, { 'idempotency-key': 'k' });
  clock.advance(1);
  await expectOnly('Scotland', activity(7000, 1, 0, 250));

  await pay('CAD', { region: 'Scotland', createdAt: daysAgo(150) });
  await expectOnly('Scotland', activity(7000, 1, 0, 250));
  await expectOnly('Scotland', activity(12_000, 2, 0, 250), '12m');
});

test('a place that has stopped, or has only failures, stays listed', async () => {
  await pay('DKK', { country: 'DK', createdAt: daysAgo(1.1) }, { country: 'FO', status: 'failed' });
  expect(await rowsOf('DKK')).toMatchObject([
    { country: 'DK', ...activity(0, 0), previous: activity(5000, 1) },
    { country: 'FO', ...activity(0, 0, 1), previous: activity(0, 0) },
  ]);
});

test('an outage leads from its place and source to its merchants and their failed payments', async () => {
  const [shaky, down] = [await addMerchant(), await addMerchant({ tradingName: 'Thistle Deli' })];
  const inScotland = (id, ...statuses) =>
    statuses.map((status) => ({ merchantId: id, region: 'Scotland', status }));
  await pay(
    'PLN',
    ...inScotland(merchantId, 'succeeded', 'succeeded'),
    ...inScotland(shaky, 'succeeded', 'failed'),
    ...inScotland(down, 'failed', 'failed'),
    { region: 'Scotland', source: 'online', amountMinor: 1, createdAt: daysAgo(1.1) },
  );
  const place = 'currency=PLN&country=GB&region=Scotland';
  const ranked = async (sort) =>
    (await admin.read(`/analytics/geo/merchants?${place}&source=pos&sort=${sort}`)).items;

  const trend = await admin.read(`/analytics/geo/trend?${place}`);
  expect(trend.sources).toEqual([
    { source: 'pos', ...activity(15_000, 3, 3), previous: activity(0, 0) },
    { source: 'online', ...activity(0, 0), previous: activity(1, 1) },
  ]);
  expect([trend.step, trend.points.length, trend.previousPoints.length]).toEqual(['hour', 14, 14]);
  expect(trend.points[13]).toMatchObject({ localStart: '2026-07-15T13:00', ...activity(15_000, 3, 3) });
  expect((await ranked('volume')).map((item) => item.merchantId)).toEqual([merchantId, shaky, down]);
  expect((await ranked('failed'))[0]).toMatchObject({
    merchantName: 'Thistle Deli',
    failedCount: 2,
    txCount: 0,
  });
  const failures = await admin.read(`/transactions?${place}&period=today&status=failed&merchantId=${down}`);
  expect(failures.items).toHaveLength(2);
});

test('earnings total on the first page, never estimate a fee, and leave out merchants with only failures', async () => {
  const [small, failing] = [await addMerchant(), await addMerchant()];
  await pay(
    'USD',
    { isvFeeMinor: 30 },
    { isvFeeMinor: null },
    { merchantId: small, amountMinor: 100, isvFeeMinor: 0 },
    { merchantId: failing, status: 'failed', isvFeeMinor: 99 },
  );
  const path = '/earnings?period=12m&currency=USD&limit=1';
  const first = await admin.read(path);
  expect(first.totals).toEqual({
    volumeMinor: 10_100,
    txCount: 3,
    refundedMinor: 0,
    isvEarningsMinor: 30,
    noFeeCount: 1,
  });
  expect(first.items).toEqual([
    {
      merchantId,
      merchantName: 'Harbour Bakery',
      volumeMinor: 10_000,
      txCount: 2,
      refundedMinor: 0,
      isvEarningsMinor: 30,
      noFeeCount: 1,
    },
  ]);
  const second = await admin.read(`${path}&cursor=${first.nextCursor}`);
  expect(second).toMatchObject({ items: [{ merchantId: small, noFeeCount: 0 }], nextCursor: null });
  expect(second.totals).toBeUndefined();
  expect(await admin.get(`/analytics/geo/merchants?cursor=${first.nextCursor}`)).toMatchObject(
    refusal(400, 'bad_request'),
  );
});

test.each(['period=90d', 'source=fax', 'currency=XYZ', 'region=%00', 'sort=name'])(
  '%s is refused by name',
  async (query) => {
    const { status, body } = await admin.get(`/analytics/geo/merchants?${query}`);
    expect([status, Object.keys(body.fields)[0].split('.')[0]]).toEqual([422, query.split('=')[0]]);
  },
);
