import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';

/** Set when the tests run on PostgreSQL. Races can only be shown there, as PGlite has one connection. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return client
    .query(text)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** Creates an empty database and gives its URL. */
export async function createDatabase(clusterUrl = POSTGRES_URL) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await query(clusterUrl, `create database ${name}`);
  return new URL(`/${name}`, clusterUrl).href;
}

/**
 * A database as a release left it, with `moreRows` added in that release's tables. The dumps are from
 * `pg_dump --inserts --no-owner`. Add one per release; never edit one.
 */
export async function restoreRelease(version, moreRows = '') {
  const databaseUrl = await createDatabase();
  await query(databaseUrl, await readFile(new URL(`releases/${version}.sql`, import.meta.url), 'utf8'));
  await query(databaseUrl, moreRows);
  return databaseUrl;
}
