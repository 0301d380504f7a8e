// Every report against a brute-force sum of the raw rows, after seeded mixes of all that can happen to a payment.
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { aPayment, aRefund, uniqueId } from '../../../test/records';
import { periodWindow } from './periods';
import { alignTrailingStarts } from './rollup-upkeep';

const { db, context, clock, signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();
const merchants = [];
for (const region of ['Wales', null, null, null]) merchants.push(await addMerchant({ region }));

const PERIODS = ['today', '7d', '30d', '12m'];

const sumOf = (rows, figure) => rows.reduce((sum, row) => sum + row[figure], 0);
const isCaptured = ({ status }) => status !== 'pending' && status !== 'failed';
const within = (payments, { from, to }) =>
  payments.filter(
    ({ createdAt }) => new Date(createdAt) >= new Date(from) && new Date(createdAt) < new Date(to),
  );
const where = (rows, wanted) =>
  rows.filter((row) => Object.entries(wanted).every(([field, value]) => row[field] === value));

const activityOf = (payments) => ({
  volumeMinor: sumOf(payments.filter(isCaptured), 'amountMinor'),
  txCount: payments.filter(isCaptured).length,
  failedCount: where(payments, { status: 'failed' }).length,
  refundedMinor: sumOf(payments, 'refundedMinor'),
});

const earningsOf = (payments) => ({
  volumeMinor: activityOf(payments).volumeMinor,
  txCount: activityOf(payments).txCount,
  refundedMinor: activityOf(payments).refundedMinor,
  isvEarningsMinor: sumOf(payments.filter(isCaptured), 'isvFeeMinor'),
  noFeeCount: where(payments.filter(isCaptured), { isvFeeMinor: null }).length,
});

/** Each combination of the fields that occurs in a payment that is not pending. */
function groupsOf(payments, ...fields) {
  const keys = payments
    .filter(({ status }) => status !== 'pending')
    .map((payment) => JSON.stringify(Object.fromEntries(fields.map((field) => [field, payment[field]]))));
  return [...new Set(keys)].map((key) => JSON.parse(key));
}

function expectSameRows(actual, expected) {
  expect(actual).toHaveLength(expected.length);
  expect(actual).toEqual(expect.arrayContaining(expected.map((row) => expect.objectContaining(row))));
}

async function everyItem(path, cursor = '') {
  const { items, nextCursor } = await admin.read(`${path}&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await everyItem(path, nextCursor))] : items;
}

async function expectAgreement(period, place) {
  const stored = await db.selectFrom('transactions').selectAll().execute();
  const window = periodWindow(period, clock.now(), context.settings.timeZone);
  const compared = (payments, ...fields) => {
    const [current, previous] = [within(payments, window), within(payments, window.previous)];
    return groupsOf([...current, ...previous], ...fields).map((group) => ({
      ...group,
      ...activityOf(where(current, group)),
      previous: activityOf(where(previous, group)),
    }));
  };
  const byMerchant = (payments) =>
    groupsOf(payments, 'merchantId').map((group) => ({ ...group, ...earningsOf(where(payments, group)) }));

  const { rows } = await admin.read(`/analytics/geo?period=${period}`);
  expectSameRows(rows, compared(stored, 'country', 'region', 'currency'));

  const inPounds = within(where(stored, { currency: 'GBP' }), window);
  const { failedCount: _, ...totals } = activityOf(inPounds);
  expect(await admin.read(`/metrics?period=${period}`)).toMatchObject({
    ...totals,
    activeMerchants: groupsOf(within(stored, window).filter(isCaptured), 'merchantId').length,
  });
  expect((await admin.read(`/earnings?period=${period}`)).totals).toEqual(earningsOf(inPounds));
  expectSameRows(
    await everyItem(`/earnings?period=${period}&limit=3`),
    byMerchant(inPounds.filter(isCaptured)),
  );

  const there = where(stored, { currency: 'GBP', ...place });
  const filters = Object.entries(place).map(([field, value]) => `&${field}=${value ?? 'unknown'}`);
  const query = `period=${period}&currency=GBP${filters.join('')}`;
  const trend = await admin.read(`/analytics/geo/trend?${query}`);
  expectSameRows(trend.sources, compared(there, 'source'));
  for (const [points, span] of [
    [trend.points, trend],
    [trend.previousPoints, trend.previous],
  ]) {
    expect([span.from, ...points.map(({ to }) => to)]).toEqual([...points.map(({ from }) => from), span.to]);
    expect(points).toMatchObject(points.map((point) => activityOf(within(there, point))));
  }
  const ranked = await everyItem(`/analytics/geo/merchants?${query}&sort=failed&limit=3`);
  expectSameRows(ranked, byMerchant(within(there, window)));
  expect(sumOf(ranked, 'failedCount')).toBe(activityOf(within(there, window)).failedCount);
  expect(activityOf(await everyItem(`/transactions?${query}&limit=100`))).toEqual(
    activityOf(within(there, window)),
  );

  for (const merchantId of merchants) {
    const times = where(stored, { merchantId })
      .filter(isCaptured)
      .map(({ createdAt }) => createdAt)
      .sort();
    const held = await db
      .selectFrom('merchantCaptures')
      .selectAll()
      .where('merchantId', '=', merchantId)
      .executeTakeFirst();
    expect([held?.firstCapturedAt ?? undefined, held?.lastCapturedAt ?? undefined]).toEqual([
      times[0],
      times.at(-1),
    ]);
  }
}

/** A payment's time: on, just beside or some way from an edge of some period. */
function timesAround(now, zone) {
  const edges = PERIODS.map((period) => periodWindow(period, now, zone)).flatMap(({ from, to, previous }) => [
    from,
    to,
    previous.from,
    previous.to,
  ]);
  const offsets = [1, 3.6e6, 8.6e7, 2.6e9].map((reach) => fc.integer({ min: -reach, max: reach }));
  return fc
    .tuple(fc.constantFrom(...edges), fc.oneof(...offsets))
    .map(([edge, offset]) => new Date(edge.getTime() + offset).toISOString());
}

/** Batches that send and resend the same few payments and refunds, in no order of `updatedAt`. */
function batchesAround(now, zone, count, seed) {
  const ids = Array.from({ length: 60 }, () => uniqueId('txn'));
  const updatedAt = fc.integer({ min: 0, max: 9 }).map((second) => `2020-01-01T00:00:0${second}.000Z`);
  const status = fc.constantFrom('pending', 'succeeded', 'succeeded', 'succeeded', 'failed');
  const payment = fc.record({
    id: fc.constantFrom(...ids),
    merchantId: fc.constantFrom(...merchants),
    source: fc.constantFrom('pos', 'online'),
    amountMinor: fc.integer({ min: 1, max: 1e12 }),
    isvFeeMinor: fc.option(fc.nat(500), { freq: 3 }),
    currency: fc.constantFrom('GBP', 'GBP', 'GBP', 'JPY'),
    country: fc.constantFrom('gb', 'UK', 'GBR', 'NL', null),
    region: fc.constantFrom('GB-ENG', 'Limburg', null),
    createdAt: timesAround(now, zone),
    status,
    updatedAt,
  });
  const refund = fc.record({
    index: fc.nat(19),
    amountMinor: fc.integer({ min: 1, max: 9999 }),
    status,
    updatedAt,
  });
  const batch = fc.record({
    payments: fc.array(payment, { minLength: 40, maxLength: 40 }),
    refunds: fc.array(refund),
  });
  const batches = fc.sample(batch, { numRuns: count, seed, unbiased: true });

  const refundable = batches[0].payments.map(({ id }) => id);
  return batches.map(({ payments, refunds }) => async () => {
    await ingest('transactions', payments.map(aPayment));
    await ingest(
      'refunds',
      refunds.map(({ index, ...fields }) =>
        aRefund({ id: `re_${refundable[index]}`, transactionId: refundable[index], ...fields }),
      ),
    );
  });
}

const PLACES = [
  { country: 'GB' },
  { country: 'GB', region: 'England' },
  { country: null, region: null },
  { source: 'pos' },
  {},
];

async function startAfresh(now, zone) {
  await sql`truncate transactions, place_rollups, merchant_rollups, merchant_captures, trailing_starts cascade`.execute(
    db,
  );
  context.settings.timeZone = zone;
  clock.set(now);
}

test.each([
  [1, 'a day of 23 hours', 'Europe/London', '2027-03-28T21:10:00Z'],
  [2, 'a day of 25 hours', 'Europe/London', '2026-10-25T23:40:00Z'],
  [3, 'a half-hour offset', 'Asia/Kolkata', '2026-08-31T19:05:00Z'],
  [4, 'a quarter-hour offset', 'Asia/Kathmandu', '2026-09-16T07:29:59Z'],
  [5, 'a half-hour clock change', 'Australia/Lord_Howe', '2026-10-04T09:00:00Z'],
  [6, '29 February', 'America/Los_Angeles', '2028-02-29T20:00:00Z'],
  [7, '29 February a year on', 'UTC', '2029-03-01T00:00:00Z'],
])('seed %i: every report equals the raw rows on %s', async (seed, _, zone, now) => {
  await startAfresh(now, zone);
  // The merchant rollups start missing, behind or ahead, and are aligned only later.
  const daysOff = [undefined, -2, 2][seed % 3];
  if (daysOff)
    await alignTrailingStarts({
      ...context,
      clock: { now: () => new Date(Date.parse(now) + daysOff * 864e5) },
    });

  for (const [round, send] of batchesAround(new Date(now), zone, 2, seed).entries()) {
    await send();
    for (const [index, period] of PERIODS.entries())
      await expectAgreement(period, PLACES[(seed + round + index) % PLACES.length]);
    await alignTrailingStarts(context);
  }
});

test.skipIf(!POSTGRES_URL)(
  'concurrent batches, while the periods move on, leave every report exact',
  async () => {
    await startAfresh('2026-07-15T13:00:00Z', 'Europe/London');
    for (let seed = 0; seed < 5; seed++) {
      const [first, ...others] = batchesAround(clock.now(), 'Europe/London', 13, seed);
      await first();
      clock.advance(86_400);
      await Promise.all([
        ...others.map((send) => send()),
        alignTrailingStarts(context),
        alignTrailingStarts(context),
      ]);
      for (const period of PERIODS) await expectAgreement(period, PLACES[seed]);
    }
  },
);
