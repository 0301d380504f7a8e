import { sql } from 'kysely';
import type { Db } from './tables';

/** Throws unless the database would take a write. It changes nothing. */
export async function requireWritable(db: Db): Promise<void> {
  await sql`update database_stamp set mode = mode where false`.execute(db);
}
