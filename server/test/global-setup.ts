// Migrates one embedded database, which each test file then loads: several times quicker than creating its own.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectPglite, createPglite } from '../src/core/db/embedded';
import { prepareDatabase } from '../src/start/prepare';

export default async function setup(project) {
  if (process.env.TEST_DATABASE_URL) return;
  const pglite = await createPglite({});
  const connection = connectPglite(pglite);
  await prepareDatabase(connection.db, { mode: 'live', currency: 'GBP' });
  const folder = await mkdtemp(join(tmpdir(), 'payments-admin-test-'));
  const template = join(folder, 'template.tar');
  await writeFile(template, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await connection.close();
  project.provide('template', template);
  return () => rm(folder, { recursive: true });
}
