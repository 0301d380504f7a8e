import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { aPayment } from '../../../test/records';
import { LATE_INDEXES } from '../../start/domains';
import { buildLateIndexes } from './late-indexes';

const { context, db, ingest, addMerchant } = await startConsole();
const merchantId = await addMerchant();
const rowsOf = async (query) => (await query.execute(db)).rows;
const isValid = async ({ name }) =>
  (await rowsOf(sql`select indisvalid from pg_index where indexrelid = to_regclass(${name})`))[0]?.indisvalid;

test("every domain's indexes are built, though two instances try at once", async () => {
  await Promise.all([buildLateIndexes(context, LATE_INDEXES), buildLateIndexes(context, LATE_INDEXES)]);
  for (const index of LATE_INDEXES) expect(await isValid(index), index.name).toBe(true);
});

test.skipIf(!POSTGRES_URL)(
  'payments arrive during a build, and one that is cut short is done again',
  async () => {
    const index = { name: 'by_source', table: 'transactions', definition: '(source)' };
    const builder = sql`from pg_stat_progress_create_index where datname = current_database()`;

    await db.transaction().execute(async (writer) => {
      // The build has to wait for this writer, so it is under way for as long as the test needs.
      await sql`lock table transactions in row exclusive mode`.execute(writer);
      const outcome = buildLateIndexes(context, [index]).catch((error) => error.message);
      await vi.waitFor(async () => expect(await isValid(index)).toBe(false), 20_000);
      expect(await ingest('transactions', aPayment({ merchantId }))).toMatchObject({ written: 1 });
      await rowsOf(sql`select pg_cancel_backend(pid) ${builder}`);
      expect(await outcome).toMatch(/cancel/);
    });

    expect(await isValid(index)).toBe(false);
    await buildLateIndexes(context, [index]);
    expect(await isValid(index)).toBe(true);
  },
);
