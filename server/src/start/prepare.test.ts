import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startConsole } from '../../test/console';
import { prepareDatabase } from './prepare';

const { db } = await startConsole();

test('a live database opens only live, and only in its own currency', async () => {
  await expect(prepareDatabase(db, { mode: 'demo', currency: 'GBP' })).rejects.toThrow(
    'This is a live database',
  );
  await expect(prepareDatabase(db, { mode: 'live', currency: 'EUR' })).rejects.toThrow('REPORTING_CURRENCY');
});

test('managing admins neither checks the currency nor fixes it', async () => {
  await db.updateTable('databaseStamp').set({ currency: null }).execute();
  await prepareDatabase(db, { mode: 'live' });
  await prepareDatabase(db, { mode: 'live', currency: 'EUR' });
  await prepareDatabase(db, { mode: 'live' });
  await expect(prepareDatabase(db, { mode: 'live', currency: 'GBP' })).rejects.toThrow('in EUR');
});

test('a database from a newer release is refused', async () => {
  await sql`insert into kysely_migration values ('999-future', '2999-01-01')`.execute(db);
  await expect(prepareDatabase(db, { mode: 'live' })).rejects.toThrow('newer release');
});

test('the demo refuses an unstamped database that has tables', async () => {
  await sql`drop table database_stamp`.execute(db);
  await expect(prepareDatabase(db, { mode: 'demo', currency: 'GBP' })).rejects.toThrow('did not make');
});
