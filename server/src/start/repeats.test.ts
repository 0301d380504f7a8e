// A new write needs an example in test/writes.ts.
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../test/console';
import { ENDPOINTS } from '../../test/endpoints';
import { aCase, uniqueId } from '../../test/records';
import { exampleWrites } from '../../test/writes';
import { demoMailer } from './demo/mailer';

const server = await startConsole({ mailer: demoMailer });
const { db, clock, signIn, ingest, addMerchant } = server;
const admin = await signIn();
const examples = exampleWrites(server, admin);
beforeEach(() => db.updateTable('sessions').set({ lastMfaAt: clock.now() }).execute());

// A key belongs to an admin, whom signing in has yet to name and signing out leaves no way to name.
const writes = ENDPOINTS.filter(
  ([name, { method, access }]) => method !== 'GET' && access !== 'public' && name !== 'POST /auth/logout',
);

const under = (key) => ({ 'idempotency-key': key });

async function arrange(name, { method, path }) {
  expect(examples, 'test/writes.ts').toHaveProperty([name]);
  const [id, body] = await examples[name]();
  const url = path.replace(':id', id).replace(':key', 'key');
  return {
    body,
    send: (key, { fields = body, query = '' } = {}) =>
      admin[method.toLowerCase()](url + query, fields, under(key)),
  };
}

async function rowsAddedBy(work) {
  const counts = sql`
    select tablename as name, query_to_xml(format('select count(*) from %I.%I', schemaname, tablename), false, true, '')::text as count
    from pg_tables where schemaname in ('public', 'pgboss') order by 1`;
  const count = async () =>
    (await counts.execute(db)).rows.map((row) => [row.name, Number(/>(\d+)</.exec(row.count)[1])]);
  const before = new Map(await count());
  await work();
  return (await count()).map(([name, rows]) => [name, rows - before.get(name)]).filter(([, added]) => added);
}

test('the server serves the endpoints of the contract, and no others but ingest', async () => {
  const { paths } = await admin.read('/openapi.json');
  const served = Object.entries(paths)
    .filter(([path]) => !/^\/(ingest|openapi)/.test(path))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
    );
  expect(served.sort()).toEqual(ENDPOINTS.map(([name]) => name).sort());
});

test.each(writes)('%s has one effect and one answer, however often it is sent', async (name, endpoint) => {
  // The first of its kind may also start a tally, or clear what earlier tests left.
  await (await arrange(name, endpoint)).send(uniqueId('key'));
  const alone = await arrange(name, endpoint);
  const once = await rowsAddedBy(() => alone.send(uniqueId('key')));

  const { send } = await arrange(name, endpoint);
  const key = uniqueId('key');
  const replies = [];
  const repeated = await rowsAddedBy(async () => {
    replies.push(...(await Promise.all([send(key), send(key), send(key)])), await send(key));
  });

  expect(repeated).toEqual(once);
  const [first] = replies;
  expect(first.status, first.body?.message).toBeLessThan(300);
  // A refund is told as it then stands, and the platform may have answered meanwhile.
  const body = endpoint.key === 'required' ? expect.objectContaining({ id: first.body.id }) : first.body;
  for (const reply of replies) expect([reply.status, reply.body]).toEqual([first.status, body]);
});

const versionIn = (schema) =>
  ['revision', 'version'].find((field) => schema?.shape?.[field]?.safeParse(1).success);

test.each(writes.filter(([, { body, query }]) => versionIn(body ?? query)))(
  '%s is refused on another version than the record’s',
  async (name, endpoint) => {
    const { body, send } = await arrange(name, endpoint);
    const stale = body ? { fields: { ...body, [versionIn(endpoint.body)]: 99 } } : { query: '?version=99' };
    const added = await rowsAddedBy(async () =>
      expect(await send(uniqueId('key'), stale)).toMatchObject(refusal(409, 'conflict')),
    );
    expect(added).toEqual([]);
  },
);

describe('a key', () => {
  const add = (name, key, by = admin) => by.post('/technicians', { name, region: 'Kent' }, under(key));

  test('is refused for another request, but only from the same admin', async () => {
    await add('Sam', 'mine');
    expect(await add('Kim', 'mine')).toMatchObject(refusal(422, 'idempotency_mismatch'));
    expect(await admin.post('/notifications/read', undefined, under('mine'))).toMatchObject(
      refusal(422, 'idempotency_mismatch'),
    );
    expect((await add('Kim', 'mine', await signIn())).body.name).toBe('Kim');
  });

  test('is not used up by a refusal', async () => {
    const record = aCase({ merchantId: await addMerchant() });
    await ingest('compliance-cases', record);
    const approve = () =>
      admin.post(`/compliance/${record.id}/decision`, { decision: 'approve' }, under('stepped'));
    clock.advance(61);
    expect(await approve()).toMatchObject(refusal(403, 'step_up_required'));
    await admin.stepUp();
    expect((await approve()).body.status).toBe('approved');

    clock.advance(61);
    expect((await approve()).body.status).toBe('approved');
  });

  test('does not stop wrong codes from being counted', async () => {
    const guesser = await signIn();
    for (let guess = 0; guess < 10; guess++)
      await guesser.post('/auth/stepup', { code: '000000' }, under('guess'));
    expect(await guesser.stepUp()).toMatchObject(refusal(429, 'locked'));
  });

  test('is kept for a day', async () => {
    const { id } = (await add('Sam', 'daily')).body;
    clock.advance(86_399);
    expect((await add('Sam', 'daily')).body.id).toBe(id);
    clock.advance(1);
    expect((await add('Kim', 'daily')).body.name).toBe('Kim');
  });
});
