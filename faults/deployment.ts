import { once } from 'node:events';
import pg from 'pg';
import { afterAll } from 'vitest';
import WebSocket from 'ws';
import { startTestPlatform } from '../server/test/platform';
import { freePort, startPostgres } from '../server/test/postgres-cluster';
import { enrolAdmin, httpClient, liveSettings, startCli } from '../server/test/program';

export async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return client
    .query(text)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** A signed-in socket that keeps what it hears. */
export async function openSocket(url, accessToken) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`);
  const frames = [];
  socket.on('error', () => undefined);
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  await once(socket, 'open');
  const closed = new Promise((resolve) => socket.once('close', resolve));

  /** Sends a frame and gives the first reply that `isReply` accepts. Fails if the socket closes first. */
  const ask = (frame, isReply) =>
    new Promise((resolve, reject) => {
      socket.on('message', function hear(data) {
        const reply = JSON.parse(data);
        if (!isReply(reply)) return;
        socket.off('message', hear);
        resolve(reply);
      });
      closed.then((code) => reject(new Error(`The socket closed with ${code}`)));
      socket.send(JSON.stringify(frame));
    });

  await ask({ type: 'auth', accessToken }, ({ type }) => type === 'ready');
  return { socket, frames, closed, ask };
}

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

  const start = async (index) =>
    (instances[index] = await startCli(['serve', '--port', ports[index]], settings));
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
