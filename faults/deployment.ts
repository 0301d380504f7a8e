import { afterAll } from 'vitest';
import { query } from '../server/test/databases';
import { startTestPlatform } from '../server/test/platform';
import { freePort, startPostgres } from '../server/test/postgres-cluster';
import { enrolAdmin, httpClient, liveSettings, startCli } from '../server/test/program';

/** PostgreSQL, a test platform and two live instances started at once on the empty database, all on loopback. */
export async function deploy(env = {}) {
  const postgres = await startPostgres();
  const platform = await startTestPlatform();
  const settings = { ...liveSettings(postgres.url, platform.url, platform.secret), ...env };
  const ports = [await freePort(), await freePort()];
  const instances = [];
  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    platform.close();
    postgres.remove();
  });

  const start = async (index, ownSettings) =>
    (instances[index] = await startCli(['serve', '--port', ports[index]], { ...settings, ...ownSettings }));
  await Promise.all([start(0), start(1)]);
  const urls = instances.map(({ url }) => url);
  const token = await (await enrolAdmin(settings))(urls[0]);
  const sql = (text) => query(postgres.url, text);

  return {
    postgres,
    platform,
    settings,
    instances,
    urls,
    token,
    start,
    /** Starts an instance again, with these settings changed. */
    restart: (index, ownSettings) => instances[index].stop().then(() => start(index, ownSettings)),
    sql,
    admin: (index) => httpClient(urls[index], token),
    ingest: (index, resource, ...records) =>
      httpClient(urls[index], settings.INGEST_KEY).post(`/ingest/${resource}`, { records: records.flat() }),
    /** A live code is good only once in 30 seconds, so the session is kept stepped up from the database. */
    staySteppedUp: () => sql(`update sessions set last_mfa_at = now() + interval '1 hour'`),
  };
}

export const justNow = () => {
  const now = new Date().toISOString();
  return { createdAt: now, updatedAt: now };
};
