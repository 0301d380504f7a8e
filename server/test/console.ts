import { readFile } from 'node:fs/promises';
import { COMMANDS, Permission } from '@payments-admin/contract';
import { sql } from 'kysely';
import { afterAll, expect, inject } from 'vitest';
import { connectPglite, createPglite } from '../src/core/db/embedded';
import { connectPostgres } from '../src/core/db/postgres';
import { prepareDatabase } from '../src/start/prepare';
import { demoCredentials } from '../src/start/demo/accounts';
import { createLog } from '../src/core/log';
import { signedHttpPlatform } from '../src/core/platform/signed-http';
import { assembleServer } from '../src/start/server';
import { createDatabase, POSTGRES_URL } from './databases';
import { startTestPlatform } from './platform';
import { aMerchant, NOW, uniqueId } from './records';

export const INGEST_KEY = 'the-ingest-key-that-the-tests-use';

async function connect(databaseUrl) {
  if (!databaseUrl) {
    return connectPglite(await createPglite({ loadDataDir: new Blob([await readFile(inject('template'))]) }));
  }
  const connection = await connectPostgres(databaseUrl);
  await prepareDatabase(connection.db, { mode: 'live', currency: 'GBP' });
  return connection;
}

function fakeClock() {
  let time = Date.parse(NOW);
  return {
    now: () => new Date(time),
    set: (iso) => void (time = Date.parse(iso)),
    advance: (seconds) => void (time += seconds * 1000),
  };
}

/**
 * The real server on a database of its own, with a fake clock and a test platform. Call it at the top of a test
 * file or `describe`; it closes after that. On PostgreSQL, pass another's `databaseUrl` for a second instance.
 */
export async function startConsole({ settings, databaseUrl, ...surroundings } = {}) {
  const platform = await startTestPlatform();
  databaseUrl ??= POSTGRES_URL && (await createDatabase());
  const server = await assembleServer(await connect(databaseUrl), {
    clock: fakeClock(),
    settings: {
      timeZone: 'Europe/London',
      currency: 'GBP',
      sessionTtlSeconds: 1e9,
      ingestKey: INGEST_KEY,
      demo: null,
      ...settings,
    },
    credentials: demoCredentials,
    platform: signedHttpPlatform(platform.url, platform.secret),
    mailer: null,
    log: createLog(process.env.LOG_LEVEL ?? 'error'),
    ...surroundings,
  });
  const { app, context } = server;
  afterAll(async () => {
    platform.close();
    await server.close();
    // Whatever any test made the server send must be as the contract describes it.
    for (const { type, data } of platform.commands)
      expect(COMMANDS[type].data.parse(data), type).toEqual(data);
  });

  /** Calls under `/api`. Each gives `{ status, body, headers, bytes }`. */
  function client(token, remoteAddress) {
    const call = (method) => async (path, payload, headers) => {
      const reply = await app.inject({
        method,
        url: `/api${path}`,
        payload,
        remoteAddress,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = reply.headers['content-type']?.includes('json');
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : undefined,
        headers: reply.headers,
        bytes: reply.rawPayload,
      };
    };
    const get = call('GET');
    return {
      get,
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
      /** The body of a GET that must succeed. */
      async read(path) {
        const { status, body } = await get(path);
        expect(status, `${path}: ${body?.message}`).toBe(200);
        return body;
      },
    };
  }

  let admins = 0;
  /** Adds an admin and signs them in, each from an address of their own so that the rate limit stays away. */
  async function signIn(permissions = Permission.options, name = 'Test Admin') {
    const id = uniqueId('adm');
    const email = `${id}@example.com`;
    const address = `fd00:${(++admins).toString(16)}::1`;
    await context.db.insertInto('admins').values({ id, email, name, permissions }).execute();
    const { challenge } = (await client(undefined, address).post('/auth/login', { email, password: 'any' }))
      .body;
    const { accessToken } = (
      await client(undefined, address).post('/auth/mfa', { challenge, code: '123456' })
    ).body;
    const admin = client(accessToken, address);
    return { ...admin, id, email, accessToken, stepUp: () => admin.post('/auth/stepup', { code: '123456' }) };
  }

  const tryIngest = (resource, ...records) =>
    client(INGEST_KEY).post(`/ingest/${resource}`, { records: records.flat() });

  /** Ingests records that must be accepted, and gives `{ written, skipped }`. */
  async function ingest(resource, ...records) {
    const { status, body } = await tryIngest(resource, ...records);
    expect(status, body.message).toBe(200);
    return body;
  }

  async function addMerchant(fields) {
    const merchant = aMerchant(fields);
    await ingest('merchants', merchant);
    return merchant.id;
  }

  /** Runs every waiting job once, without its delay. */
  async function runJobs() {
    await sql`update pgboss.job set start_after = now() - interval '1 second'`.execute(context.db);
    for (let started; (started = await context.jobs.startDue(context)).length > 0;)
      await Promise.all(started);
  }

  return {
    app,
    context,
    db: context.db,
    clock: context.clock,
    databaseUrl,
    platform,
    client,
    signIn,
    ingest,
    tryIngest,
    addMerchant,
    runJobs,
  };
}

export const refusal = (status, code, more) => ({ status, body: { code, ...more } });
