import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { aPayment } from '../../../test/records';
import { evaluatePayments } from './evaluate';

const { context, db, clock, signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn(['dashboard']);
const merchantId = await addMerchant();

/** A payment a minute from noon, UTC, on a day of July. */
const trade = (day, minutes) =>
  ingest(
    'transactions',
    Array.from({ length: minutes }, (_, minute) =>
      aPayment({ merchantId, createdAt: new Date(Date.UTC(2026, 6, day, 12, minute)).toISOString() }),
    ),
  );

async function alertsAt(dayAndTime) {
  clock.set(`2026-07-${dayAndTime}Z`);
  await evaluatePayments(context);
  return (await admin.read('/alerts')).items;
}

test('a new install, and a backfill that pauses on its way, are no silence', async () => {
  expect(await alertsAt('15T13:00')).toEqual([]);
  for (const day of [12, 13, 14]) await trade(day, 120);
  for (const time of ['15T13:01', '15T13:59']) expect(await alertsAt(time)).toEqual([]);
});

test('nor are the hours that are always quiet', async () => {
  await trade(15, 120);
  for (const time of ['15T14:00', '15T23:00', '16T12:10']) expect(await alertsAt(time)).toEqual([]);
});

test('busy hours without a payment are, until one arrives', async () => {
  const silent = {
    kind: 'feed_silent',
    title: 'No payments since 14:59 on 15 Jul',
    since: '2026-07-15T13:59:00.000Z',
  };
  for (const time of ['16T12:30', '16T12:31'])
    expect(await alertsAt(time)).toMatchObject([{ ...silent, status: 'open' }]);
  expect(await admin.read('/metrics')).toMatchObject({ lastPaymentAt: silent.since });

  await trade(16, 32);
  expect(await alertsAt('16T12:32')).toMatchObject([{ ...silent, status: 'resolved' }]);
});

test('payments that release 0.1.0 stored with a future date hide no silence, and are no outage', async () => {
  const misdated = Array.from({ length: 40 }, () => aPayment({ merchantId, status: 'failed' }));
  await ingest('transactions', misdated);
  await sql`update transactions set created_at = '2062-07-16Z' where status = 'failed'`.execute(db);

  for (const time of ['16T12:33', '16T12:34'])
    expect(await alertsAt(time)).toMatchObject([{ status: 'resolved' }]);
  const since = '2026-07-16T12:31:00.000Z';
  expect((await alertsAt('17T13:00'))[0]).toMatchObject({ kind: 'feed_silent', status: 'open', since });
  expect(await admin.read('/metrics')).toMatchObject({ lastPaymentAt: since });
});

test('without ALERT_URL nothing is queued', async () => {
  expect((await sql`select from pgboss.job`.execute(db)).rows).toEqual([]);
});
