import { randomBytes } from 'node:crypto';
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
