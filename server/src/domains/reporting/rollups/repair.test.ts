import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startConsole } from '../../../../test/console';
import { POSTGRES_URL } from '../../../../test/databases';
import { aPayment, aRefund, daysAgo } from '../../../../test/records';
import { createLog } from '../../../core/log';
import { foldChanges } from './fold';
import { buildUnbuiltRollups, checkRollups, rebuildRollups } from './repair';

const { db, signIn, ingest, addMerchant } = await startConsole({ log: createLog('silent') });
const admin = await signIn();
const merchantId = await addMerchant();
await ingest(
  'transactions',
  aPayment({ id: 'old', merchantId, region: 'Wales', createdAt: daysAgo(40) }),
  aPayment({ id: 'new', merchantId, region: 'Wales' }),
);
await ingest('refunds', aRefund({ id: 'late', transactionId: 'old' }));

const run = (statement, handle = db) => sql.raw(statement).execute(handle);
const table = async (period = 'today') =>
  (await admin.read(`/analytics/geo?currency=GBP&period=${period}`)).rows.map(
    (row) => `${row.region} ${row.volumeMinor} ${row.refundedMinor}`,
  );

test('plain SQL cannot get past the rollups', async () => {
  await foldChanges(db);
  await run(`update transactions set region = 'Scotland' where id = 'old'`);
  expect(await table()).toEqual(['Wales 5000 0', 'Scotland 0 1000']);
  await run(`update refunds set amount_minor = 400`);
  expect(await table()).toEqual(['Wales 5000 0', 'Scotland 0 400']);
  await run(`delete from refunds`);
  expect(await table()).toEqual(['Wales 5000 0']);
  await foldChanges(db);
  expect(await checkRollups(db)).toEqual([]);
});

test.each([
  [`delete from rollup_blocks where grain = 'hour' and bucket > '2026-07-01'`, ['2026-07-15']],
  [`delete from rollup_blocks where grain = 'ever'`, ['all time']],
  [
    `update transactions set amount_minor = 7000 where id = 'old'; delete from rollup_changes`,
    ['2026-06-05', 'the month from 2026-06-01'],
  ],
  [
    `update rollup_blocks set bucket = '2026-01-01T00:00Z' where grain = 'month' and bucket = '2026-06-01T00:00Z'`,
    ['the month from 2026-01-01', 'the month from 2026-06-01'],
  ],
])('check names what `%s` broke, and rebuild mends it', async (damage, broken) => {
  await run(damage);
  expect(await checkRollups(db)).toEqual(
    broken.map((name) => expect.stringContaining(`for ${name} are wrong`)),
  );
  const onProgress = vi.fn();
  await rebuildRollups(db, onProgress);
  expect(onProgress.mock.calls).toEqual(
    onProgress.mock.calls.map((_, index, { length }) => [index + 1, length]),
  );
  expect(await checkRollups(db)).toEqual([]);
});

test('changes that are not yet folded count once, before and after a rebuild', async () => {
  await ingest('transactions', aPayment({ merchantId, region: 'Wales', amountMinor: 1 }));
  expect(await checkRollups(db)).toEqual([]);
  await rebuildRollups(db);
  expect(await table('12m')).toEqual(['Scotland 7000 0', 'Wales 5001 0']);
});

test.each([
  'truncate rollup_keys, rollup_blocks',
  `delete from rollup_keys where kind = 'cells' and number = 0`,
  `delete from rollup_keys where kind = 'cells' and number > 0`,
])('keys that are lost by `%s` are numbered anew', async (damage) => {
  await run(damage);
  // As in a process of its own, which does not share the server's copy of them.
  vi.resetModules();
  const command = await import('./repair');
  expect(await command.checkRollups(db)).not.toEqual([]);
  await command.rebuildRollups(db);
  expect(await table('12m')).toEqual(['Scotland 7000 0', 'Wales 5001 0']);
});

test("an upgrade's build that is stopped goes on from where it was", async () => {
  await run(`delete from rollup_blocks; insert into rollups_unbuilt values ('-infinity')`);
  await expect(buildUnbuiltRollups(db, () => expect.fail('stopped'))).rejects.toThrow('stopped');
  const blockIds = async () => (await run('select id from rollup_blocks')).rows;
  const built = await blockIds();
  expect(built).not.toEqual([]);

  await Promise.all([buildUnbuiltRollups(db), buildUnbuiltRollups(db)]);
  expect(await blockIds()).toEqual(expect.arrayContaining(built));
  expect(await checkRollups(db)).toEqual([]);
});

test('a total too large to give exactly fails, and is exact again once it is corrected', async () => {
  await run(`
    insert into transactions (id, merchant_id, source, amount_minor, currency, outcome, created_at)
    select 'huge' || n, '${merchantId}', 'pos', 4e15::bigint + 1, 'IDR', 'succeeded', '${daysAgo(2)}'
    from generate_series(1, 3) as n`);
  await foldChanges(db);
  expect((await admin.get('/metrics?period=7d&currency=IDR')).status).toBe(500);
  expect((await admin.get('/analytics/geo?period=7d&currency=IDR')).status).toBe(500);
  expect((await admin.get('/metrics?period=7d')).status).toBe(200);
  await run(`delete from transactions where id in ('huge1', 'huge2')`);
  await foldChanges(db);
  expect(await admin.read('/metrics?period=7d&currency=IDR')).toMatchObject({ volumeMinor: 4e15 + 1 });
});

test.skipIf(!POSTGRES_URL)('a refund written while its payment moves ends up in the new place', async () => {
  let refunding;
  await db.transaction().execute(async (tx) => {
    await run(`update transactions set region = 'England' where id = 'old'`, tx);
    refunding = run(`
      insert into refunds (id, transaction_id, amount_minor, status, created_at)
      values ('raced', 'old', 50, 'succeeded', '${daysAgo(0.1)}')`);
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await run(waiting)).rows.length > 0, 4000);
  });
  await refunding;
  expect(await table()).toEqual(['Wales 5001 0', 'England 0 50']);
});
