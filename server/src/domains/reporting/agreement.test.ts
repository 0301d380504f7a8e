// Every report against a brute-force sum of the raw rows, after seeded mixes of all that can happen to a payment.
import { ReportPeriod } from '@payments-admin/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { aPayment, aRefund, uniqueId } from '../../../test/records';
import { reportWindow } from './periods';
import { foldChanges } from './rollups/fold';
import { checkRollups, rebuildRollups } from './rollups/repair';

const { db, context, clock, signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();
const merchants = [];
for (const region of ['Wales', null, null, null]) merchants.push(await addMerchant({ region }));

/** Every named period, and seeded ranges of a day to three years, the first of them ending today or later. */
function datesAround(now, seed) {
  const dayAgo = (days) => new Date(now.getTime() - days * 864e5).toISOString().slice(0, 10);
  const ranges = [2, 10, 70, 1095].map((longest, index) => {
    const [[ended, length]] = fc.sample(fc.tuple(fc.nat(index * 40), fc.nat(longest)), {
      seed,
      unbiased: true,
    });
    return { firstDay: dayAgo(ended + length - 1), lastDay: dayAgo(ended - 1) };
  });
  return [...ReportPeriod.options.map((period) => ({ period })), ...ranges].map((dates, index) => ({
    ...dates,
    compare: (seed + index) % 3 ? 'previous' : 'year',
  }));
}

/** The payments, and each succeeded refund as an entry of its own: at its own time, and otherwise as its payment. */
async function storedEntries() {
  const payments = await db.selectFrom('transactions').selectAll().execute();
  const refunds = await db.selectFrom('refunds').selectAll().where('status', '=', 'succeeded').execute();
  return [
    ...payments.map((payment) => ({ ...payment, refundedMinor: 0 })),
    ...refunds.map(({ transactionId, amountMinor, createdAt }) => ({
      ...payments.find(({ id }) => id === transactionId),
      status: 'a refund',
      refundedMinor: amountMinor,
      createdAt,
    })),
  ];
}

const sumOf = (rows, figure) => rows.reduce((sum, row) => sum + row[figure], 0);
const isCaptured = ({ status }) => !['pending', 'failed', 'a refund'].includes(status);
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

async function expectAgreement(dates, place) {
  const stored = await storedEntries();
  const during = new URLSearchParams(dates);
  const window = reportWindow(dates, clock.now(), context.settings.timeZone);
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

  const { rows } = await admin.read(`/analytics/geo?${during}`);
  expectSameRows(rows, compared(stored, 'country', 'region', 'currency'));

  const inPounds = within(where(stored, { currency: 'GBP' }), window);
  const { failedCount: _, ...totals } = activityOf(inPounds);
  expect(await admin.read(`/metrics?${during}`)).toMatchObject({
    ...totals,
    activeMerchants: groupsOf(within(stored, window).filter(isCaptured), 'merchantId').length,
  });
  expect((await admin.read(`/earnings?${during}`)).totals).toEqual(earningsOf(inPounds));
  expectSameRows(
    await everyItem(`/earnings?${during}&limit=3`),
    byMerchant(inPounds.filter(({ status }) => status !== 'failed')),
  );

  const there = where(stored, { currency: 'GBP', ...place });
  const filters = Object.entries(place).map(([field, value]) => `&${field}=${value ?? 'unknown'}`);
  const query = `${during}&currency=GBP${filters.join('')}`;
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
  const listed = activityOf(await everyItem(`/transactions?${query}&limit=100`));
  expect(listed).toEqual({ ...activityOf(within(there, window)), refundedMinor: expect.anything() });
}

/** A time: on, just beside or some way from an edge of some period. */
function timesAround(now, zone, seed) {
  const edges = datesAround(now, seed)
    .map((dates) => reportWindow(dates, now, zone))
    .flatMap(({ from, to, previous }) => [from, to, previous.from, previous.to]);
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
    createdAt: timesAround(now, zone, seed),
    status,
    updatedAt,
  });
  const refund = fc.record({
    index: fc.nat(19),
    amountMinor: fc.integer({ min: 1, max: 9999 }),
    createdAt: timesAround(now, zone, seed),
    status,
    updatedAt,
  });
  const batch = fc.record({
    payments: fc.array(payment, { minLength: 40, maxLength: 40 }),
    refunds: fc.array(refund),
  });
  const batches = fc.sample(batch, { numRuns: count, seed, unbiased: true });

  // A payment that may have a refund can change its place, source, amount and time, but not its currency or merchant.
  const refundable = batches[0].payments.slice(0, 20).map(({ id }) => id);
  const settled = ({ id }) =>
    refundable.includes(id) && { currency: 'GBP', merchantId: merchants[ids.indexOf(id) % 4] };
  return batches.map(({ payments, refunds }) => async () => {
    await ingest(
      'transactions',
      payments.map((payment) => aPayment({ ...payment, ...settled(payment) })),
    );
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
  await sql`truncate transactions, rollup_blocks, rollup_changes cascade`.execute(db);
  context.settings.timeZone = zone;
  clock.set(now);
}

/** Ingest refuses times far ahead, but a database may hold some. */
async function withClockAhead(send) {
  clock.advance(1e7);
  await send();
  clock.advance(-1e7);
}

async function expectAllToAgree(seed, round = 0) {
  for (const [index, dates] of datesAround(clock.now(), seed).entries()) {
    await expectAgreement(dates, PLACES[(seed + round + index) % PLACES.length]);
  }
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
  const [first, second] = batchesAround(new Date(now), zone, 2, seed);
  await withClockAhead(first);
  await foldChanges(db);
  await withClockAhead(second);
  await expectAllToAgree(seed);
  await foldChanges(db);
  await expectAllToAgree(seed, 1);
});

test.skipIf(!POSTGRES_URL)(
  'concurrent batches, folds, checks and a rebuild leave every report exact',
  async () => {
    await startAfresh('2026-07-15T13:00:00Z', 'Europe/London');
    const [first, ...others] = batchesAround(clock.now(), 'Europe/London', 37, 0);
    async function keepSending() {
      while (others.length > 0) await Promise.all([others.pop()(), foldChanges(db)]);
    }
    await withClockAhead(async () => {
      await first();
      const [differences] = await Promise.all([
        checkRollups(db),
        rebuildRollups(db),
        ...[1, 2, 3].map(keepSending),
      ]);
      expect(differences).toEqual([]);
    });
    await expectAllToAgree(0);
    expect(await checkRollups(db)).toEqual([]);
  },
);
