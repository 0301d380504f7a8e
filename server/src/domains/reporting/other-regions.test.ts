import { OTHER_REGIONS } from '@payments-admin/contract';
import { expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { aPayment, daysAgo } from '../../../test/records';

const { signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();
const merchantId = await addMerchant();

const paid = (count, fieldsOf) =>
  Array.from({ length: count }, (_, index) => aPayment({ merchantId, ...fieldsOf(index) }));
await ingest(
  'transactions',
  paid(60, (index) => ({ region: `Busy ${index % 20}`, amountMinor: 100 })),
  paid(30, (index) => ({ region: `Quiet ${index}`, amountMinor: index + 1 })),
  paid(2, (index) => ({ region: `Quiet ${index}`, amountMinor: 9, createdAt: daysAgo(1.1) })),
  paid(2, (index) => ({ region: [null, 'Wales'][index], amountMinor: 1 })),
  paid(20, (index) => ({ country: 'FR', region: `Quiet ${index}`, amountMinor: 1 })),
  paid(22, (index) => ({ country: null, region: `Quiet ${index}`, amountMinor: 1 })),
);
const TAIL = `country=GB&region=${OTHER_REGIONS}`;
const tail = { volumeMinor: 465, txCount: 30 };

test("a country's unlisted regions past its busiest twenty are one row, inside the total", async () => {
  const { rows } = await admin.read('/analytics/geo');
  expect(rows.filter(({ region }) => region === OTHER_REGIONS)).toMatchObject([
    { country: 'GB', ...tail, foldedRegions: 30, previous: { volumeMinor: 18 } },
    { country: null, foldedRegions: 2 },
  ]);
  expect(['GB', 'FR'].map((code) => rows.filter(({ country }) => country === code).length)).toEqual([23, 20]);
  expect(rows.reduce((sum, row) => sum + row.volumeMinor, 0)).toBe(
    (await admin.read('/metrics')).volumeMinor,
  );
});

test('the row opens into its regions, which can be searched', async () => {
  const first = await admin.read('/analytics/geo/regions?country=GB');
  const second = await admin.read(`/analytics/geo/regions?country=GB&cursor=${first.nextCursor}`);
  expect([first.total, second.nextCursor]).toEqual([30, null]);
  expect([...first.items, ...second.items].map(({ region }) => region)).toEqual(
    Array.from({ length: 30 }, (_, index) => `Quiet ${29 - index}`),
  );
  expect(await admin.read('/analytics/geo/regions?country=uk&q=UIET17')).toMatchObject({
    items: [{ region: 'Quiet 17', volumeMinor: 18 }],
    total: 1,
  });
});

test('the row drills down like any place', async () => {
  expect((await admin.read(`/analytics/geo/trend?${TAIL}`)).sources).toMatchObject([tail]);
  expect((await admin.read(`/analytics/geo/merchants?${TAIL}`)).items).toMatchObject([tail]);
  const listed = async (country) =>
    (await admin.read(`/transactions?country=${country}&region=${OTHER_REGIONS}&period=today&limit=100`))
      .items.length;
  expect([await listed('GB'), await listed('unknown'), await listed('FR')]).toEqual([30, 2, 0]);
});
