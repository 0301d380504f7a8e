import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { createDatabase, POSTGRES_URL, query, restoreRelease } from '../../../test/databases';
import { runCli } from '../../../test/program';
import { aPayment, aPlan, aSubscription } from '../../../test/records';
import { foldChanges } from '../../domains/reporting/rollups/fold';

const run = (DATABASE_URL, command) => runCli(command.split(' '), { DATABASE_URL });

describe.skipIf(!POSTGRES_URL)('check and rebuild', { timeout: 240_000 }, async () => {
  const server = POSTGRES_URL && (await startConsole());

  test('find and mend writes that went around the triggers, beside a running server', async () => {
    const { databaseUrl, db, ingest } = server;
    const { read } = await server.signIn();
    const merchantId = await server.addMerchant({ tradingName: 'Thistle Deli' });
    await ingest('plans', aPlan({ id: 'pro', priceMinor: 900 }));
    await ingest('subscriptions', aSubscription({ merchantId, planId: 'pro' }));
    await ingest('transactions', aPayment({ merchantId, amountMinor: 5000 }));
    await foldChanges(db);
    async function shown() {
      const { volumeMinor, mrrMinor } = await read('/metrics');
      return { volumeMinor, mrrMinor, found: (await read('/merchants?q=heather')).items.length };
    }

    await query(
      databaseUrl,
      `set session_replication_role = replica; update merchants set trading_name = 'Heather Deli';
       update transactions set amount_minor = 7000; update subscriptions set status = 'cancelled'`,
    );
    expect(await shown()).toEqual({ volumeMinor: 5000, mrrMinor: 900, found: 0 });
    const { status, output } = await run(databaseUrl, 'check');
    expect(status).toBe(1);
    for (const named of [merchantId, '2026-07-15', 'plan pro', 'rebuild search', 'rebuild rollups'])
      expect(output).toContain(named);

    for (const name of ['search', 'rollups']) {
      expect(await run(databaseUrl, `rebuild ${name}`)).toEqual({
        status: 0,
        output: expect.stringContaining(`Rebuilding ${name}: 100%`),
      });
    }
    expect(await shown()).toEqual({ volumeMinor: 7000, mrrMinor: 0, found: 1 });
    expect((await run(databaseUrl, 'check')).status).toBe(0);
  });

  test("migrate an earlier release's database only once nothing else is using it", async () => {
    const databaseUrl = await restoreRelease('0.1.0');
    const oldServer = new pg.Client(databaseUrl);
    await oldServer.connect();
    expect(await run(databaseUrl, 'check')).toEqual({
      status: 1,
      output: expect.stringContaining('Upgrade the server first'),
    });
    expect((await oldServer.query('table place_rollups')).rowCount).toBeGreaterThan(0);
    await oldServer.end();
    expect((await run(databaseUrl, 'check')).status).toBe(0);
  });

  test('leave a database alone that never held the console', async () => {
    const databaseUrl = await createDatabase();
    expect((await run(databaseUrl, 'rebuild rollups')).output).toContain('never held the console');
    expect(await query(databaseUrl, `select from pg_tables where schemaname = 'public'`)).toEqual([]);
  });
});
