import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { aPayment, aRefund, daysAgo } from '../../../../test/records';
import { MOST_COUNTED } from './newest-first';

const { signIn, ingest, addMerchant } = await startConsole();
const [ana, ben] = [await signIn(undefined, 'Ana'), await signIn(undefined, '=Ben')];
const [bakery, deli, busy] = [
  await addMerchant(),
  await addMerchant({ tradingName: '@Deli' }),
  await addMerchant(),
];

async function csv(path) {
  const { status, bytes } = await ana.get(path);
  expect(status).toBe(200);
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

const createdAt = '2026-01-10T23:30:00Z';
await ingest(
  'transactions',
  aPayment({ id: 'loaf', merchantId: bakery, amountMinor: 200_000, createdAt, reference: '=1+1' }),
  aPayment({
    id: '007',
    merchantId: deli,
    currency: 'JPY',
    createdAt,
    cardLast4: '0042',
    reference: '12-03',
  }),
  Array.from({ length: MOST_COUNTED + 1 }, (_, n) =>
    aPayment({
      merchantId: busy,
      createdAt: daysAgo(n % 7),
      // Some are found by their card, some by their reference and some by both.
      cardLast4: n % 3 === 0 ? null : '1234',
      reference: n % 3 === 1 ? null : '1234',
      amountMinor: n + 1,
    }),
  ),
);
await ingest(
  'refunds',
  aRefund({ id: 'may', transactionId: 'loaf', amountMinor: 60_000, createdAt: '2026-05-31T22:59:59Z' }),
  aRefund({ id: 'june', transactionId: 'loaf', amountMinor: 50_000, createdAt: '2026-05-31T23:00:00Z' }),
  aRefund({ id: 'small', transactionId: 'loaf', createdAt: '2026-06-02T12:00:00Z', status: 'failed' }),
);
const { body: bens } = await ben.post(
  '/transactions/007/refunds',
  { amountMinor: 700, reason: '+44 called, "twice"' },
  { 'idempotency-key': 'k' },
);

describe('payments', () => {
  test.each([
    [`merchantId=${busy}`, MOST_COUNTED, true],
    ['q=1234', MOST_COUNTED, true],
    ['q=1234&minAmountMinor=2', MOST_COUNTED, false],
    ['minAmountMinor=10&maxAmountMinor=49', 40, false],
    ['minAmountMinor=49&maxAmountMinor=10', 0, false],
  ])('?%s counts %i', async (query, total, totalCapped) => {
    expect(await ana.read(`/transactions?${query}`)).toMatchObject({ total, totalCapped });
  });

  test.each(['-1', '1.5', 'ten', '1e13'])('an amount of %s is refused', async (amount) => {
    expect(await ana.get(`/transactions?minAmountMinor=${amount}`)).toMatchObject(refusal(422, 'invalid'));
  });

  test("a search's pages hold each match once, in the order of its CSV", async () => {
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ana.read(`/transactions?q=1234&limit=100&cursor=${cursor}`);
      expect('total' in page).toBe(cursor === '');
      paged.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(new Set(paged).size).toBe(MOST_COUNTED + 1);
    expect((await csv('/transactions.csv?q=1234')).map((row) => row['Transaction ID'])).toEqual(paged);
  });

  test('export with text that a spreadsheet leaves alone', async () => {
    expect(await csv('/transactions.csv?lastDay=2026-01-10')).toMatchObject([
      { Reference: "'=1+1", Amount: '2000.00', Refunded: '1100.00', Time: '2026-01-10 23:30:00', Card: '' },
      {
        'Transaction ID': "'007",
        Merchant: "'@Deli",
        Amount: '5000',
        Card: '**** 0042',
        Reference: "'12-03",
      },
    ]);
  });

  test("an export's audit entry holds no card number", async () => {
    await csv('/transactions.csv?q=4242424242424242');
    const [entry] = (await ana.read('/audit?targetId=transactions')).items;
    expect(entry).toMatchObject({ action: 'export.create', details: { filters: { q: '••••••••••••4242' } } });
  });
});

describe('refunds', () => {
  test.each([
    ['', [bens.id, 'small', 'june', 'may']],
    ['period=last_month&currency=GBP&minAmountMinor=50000', ['june']],
    ['firstDay=2026-05-31&lastDay=2026-05-31', ['may']],
    ['status=failed', ['small']],
    ['maxAmountMinor=1000', [bens.id, 'small']],
    ['currency=jpy', [bens.id]],
    [`merchantId=${deli}`, [bens.id]],
    [`adminId=${ben.id}`, [bens.id]],
    [`adminId=${ana.id}`, []],
    ['adminId=none&status=succeeded', ['june', 'may']],
  ])('case %#: the list and its CSV hold the same', async (query, ids) => {
    const { items, total } = await ana.read(`/refunds?${query}`);
    expect([items.map(({ id }) => id), total]).toEqual([ids, ids.length]);
    expect((await csv(`/refunds.csv?${query}`)).map((row) => row['Refund ID'])).toEqual(ids);
  });

  test('say who made them, and for which merchant', async () => {
    const { items, nextCursor } = await ana.read('/refunds?limit=1');
    expect(items).toMatchObject([{ adminName: '=Ben', merchantId: deli, merchantName: '@Deli' }]);
    expect((await ana.read(`/refunds?cursor=${nextCursor}`)).items).toHaveLength(3);
    expect((await ana.read('/refund-makers')).items).toEqual([{ id: ben.id, name: '=Ben' }]);
    expect(await csv('/refunds.csv?firstDay=2026-07-15')).toMatchObject([
      { 'Made by': "'=Ben", Reason: `'+44 called, "twice"`, Amount: '700', Time: '2026-07-15 14:00:00' },
    ]);
  });
});
