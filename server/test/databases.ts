import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set when the tests run on PostgreSQL. Races can only be shown there, as PGlite has one connection. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Creates an empty database and gives its URL. */
export async function createDatabase(clusterUrl = POSTGRES_URL) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, clusterUrl).href;
}
