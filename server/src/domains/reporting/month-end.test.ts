import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aMerchant, aPayment, aRefund, daysAgo } from '../../../test/records';

const { clock, signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();

const deli = await addMerchant({ tradingName: 'Thistle Deli', legalName: 'Thistle Ltd' });
const sly = await addMerchant({ tradingName: '=HYPERLINK("x")' });
await ingest(
  'transactions',
  aPayment({
    id: 'may',
    merchantId: deli,
    region: 'Wales',
    source: 'online',
    isvFeeMinor: 25,
    createdAt: daysAgo(46),
  }),
  aPayment({ merchantId: sly, amountMinor: 123_456, createdAt: '2026-05-31T22:59:59.999Z' }),
  aPayment({ merchantId: sly, amountMinor: 700, createdAt: '2026-05-31T23:00:00Z' }),
);
await ingest('refunds', aRefund({ transactionId: 'may', amountMinor: 300, createdAt: daysAgo(45.5) }));

const MAY = 'firstDay=2026-05-01&lastDay=2026-05-31';

async function csvAt(path) {
  const { status, bytes, headers } = await admin.get(path);
  expect([status, headers['content-type']]).toEqual([200, 'text/csv; charset=utf-8']);
  return { rows: Papa.parse(`${bytes}`.trim(), { header: true }).data, name: headers['content-disposition'] };
}

test("a refund counts on its own day, in its payment's place and source, and leaves a closed month alone", async () => {
  const may = () => admin.read(`/earnings?${MAY}`).then(({ items, totals }) => ({ items, totals }));
  const closed = await may();
  await admin.stepUp();
  await admin.post('/transactions/may/refunds', { amountMinor: 2000 }, { 'idempotency-key': 'late' });
  clock.advance(1);

  expect(await may()).toEqual(closed);
  const refundAlone = { volumeMinor: 0, txCount: 0, refundedMinor: 2000 };
  expect(await admin.read('/metrics')).toMatchObject({
    ...refundAlone,
    revenueMinor: -2000,
    activeMerchants: 0,
  });
  expect((await admin.read('/analytics/geo')).rows).toMatchObject([{ region: 'Wales', ...refundAlone }]);
  expect((await admin.read('/analytics/geo/trend')).sources).toMatchObject([
    { source: 'online', ...refundAlone },
  ]);
  for (const list of ['/earnings', '/analytics/geo/merchants?region=Wales']) {
    expect(await admin.read(list)).toMatchObject({ items: [{ merchantId: deli, ...refundAlone }], total: 1 });
  }
});

test('a search narrows the rows, the totals and the export alike', async () => {
  const figures = { volumeMinor: 5000, refundedMinor: 300, isvEarningsMinor: 25 };
  expect(await admin.read(`/earnings?${MAY}&q=thistel`)).toMatchObject({
    items: [figures],
    totals: figures,
    total: 1,
  });
  expect(await admin.read(`/earnings?${MAY}&q=nobody`)).toMatchObject({
    items: [],
    totals: { volumeMinor: 0 },
  });
  expect((await csvAt(`/earnings.csv?${MAY}&q=thistle`)).rows).toMatchObject([{ Merchant: 'Thistle Deli' }]);
});

test('the export has a row for each merchant, says what it covers, and is on record', async () => {
  const { rows, name } = await csvAt(`/earnings.csv?${MAY}`);
  expect(name).toContain('earnings-GBP-2026-05-01-to-2026-05-31.csv');
  expect(rows).toMatchObject([
    { Merchant: `'=HYPERLINK("x")`, Volume: '1234.56', 'Payments without a fee': '1' },
    {
      'Merchant ID': deli,
      Volume: '50.00',
      Refunded: '3.00',
      'ISV earnings': '0.25',
      'Last day': '2026-05-31',
    },
  ]);
  expect((await admin.read('/audit?targetId=earnings')).items[0]).toMatchObject({
    action: 'export.create',
    details: { filters: { currency: 'GBP', firstDay: '2026-05-01', lastDay: '2026-05-31' } },
  });

  const inWales = await csvAt('/analytics/geo/merchants.csv?period=last_quarter&country=GB&region=Wales');
  expect(inWales.rows).toMatchObject([{ 'Merchant ID': deli, 'Failed payments': '0' }]);
  expect(inWales.name).toContain('GB-Wales-GBP-2026-04-01-to-2026-06-30.csv');
});

test('a long export has every merchant, in the order of the pages', async () => {
  const merchants = Array.from({ length: 1100 }, () => aMerchant());
  await ingest('merchants', merchants);
  await ingest(
    'transactions',
    merchants.map(({ id }, index) =>
      aPayment({ merchantId: id, currency: 'JPY', amountMinor: 1 + (index % 7) }),
    ),
  );
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.read(`/earnings?currency=JPY&limit=100&cursor=${cursor}`);
    paged.push(...page.items.map(({ merchantId, volumeMinor }) => `${volumeMinor} ${merchantId}`));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(
    merchants
      .map(({ id }, index) => `${1 + (index % 7)} ${id}`)
      .sort()
      .reverse(),
  );
  const { rows } = await csvAt('/earnings.csv?currency=JPY');
  expect(rows.map((row) => `${row.Volume} ${row['Merchant ID']}`)).toEqual(paged);
});

test.each([
  ['firstDay=2026-05-01', 'lastDay'],
  ['lastDay=2026-05-01', 'firstDay'],
  ['firstDay=2026-05-02&lastDay=2026-05-01', 'lastDay'],
  ['firstDay=2026-02-30&lastDay=2026-05-01', 'firstDay'],
  ['firstDay=0001-01-01&lastDay=0001-01-02', 'firstDay'],
  ['firstDay=2023-01-01&lastDay=2026-01-01', 'lastDay'],
  [`period=7d&${MAY}`, 'period'],
])('%s is refused for its %s', async (dates, field) => {
  for (const report of [
    '/metrics',
    '/earnings',
    '/earnings.csv',
    '/analytics/geo',
    '/analytics/geo/merchants',
  ]) {
    expect(await admin.get(`${report}?${dates}`)).toMatchObject(
      refusal(422, 'invalid', { fields: { [field]: expect.any(String) } }),
    );
  }
});

test("a place's file is named for the place that it holds", async () => {
  const { name } = await csvAt(`/analytics/geo/merchants.csv?${MAY}&country=GB&region=Cardiff`);
  expect(name).toContain('place-merchants-GB-Wales-GBP-2026-05-01');
});
