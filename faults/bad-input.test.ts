import { setTimeout as sleep } from 'node:timers/promises';
import { faker } from '@faker-js/faker/locale/en';
import { afterAll, expect, test } from 'vitest';
import { startPostgres } from '../server/test/postgres-cluster';
import { httpClient, startCli } from '../server/test/program';
import { query } from '../server/test/databases';
import { dialAs } from '../server/test/socket-client';
import { corrupt, inventFrom, NASTY_VALUES } from './invent';

const TRIES_PER_ROUTE = 60;

// The demo on PostgreSQL has a record of every kind, so requests get past "not found" to the rules behind it.
const postgres = await startPostgres({ fsync: 'off' });
const server = await startCli(['demo', '--database-url', postgres.url], {
  NODE_OPTIONS: '--max-old-space-size=256',
});
afterAll(() => server.stop().then(postgres.remove));

const stranger = httpClient(server.url);
const { challenge } = (await stranger.post('/auth/login', { email: 'admin@example.com', password: 'any' }))
  .body;
const { accessToken } = (await stranger.post('/auth/mfa', { challenge, code: '123456' })).body;
await query(postgres.url, `update sessions set last_mfa_at = now() + interval '1 hour'`);
const [admin, platform] = [httpClient(server.url, accessToken), httpClient(server.url, 'demo-ingest-key')];

const { paths } = (await admin.get('/openapi.json')).body;

/** Real ids for a field such as `merchantId` or a path such as `/merchants/{id}`, by the list of that name. */
const idsByList = new Map();
for (const list of Object.keys(paths).filter((path) => /^\/[\w-]+$/.test(path) && paths[path].get)) {
  const items = (await admin.get(list)).body.items ?? [];
  idsByList.set(
    list.replace(/\W|^\/failed-(?=refunds)|s$/g, ''),
    items.flatMap((item) => item.id ?? item.sku ?? item.serial ?? []),
  );
}
const knownIds = (name) => idsByList.get(name.toLowerCase().replace(/\W|ids?$|s$/g, '')) ?? [];

const routes = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [method, path, operation]),
  )
  .filter(([, path]) => !/logout|ws$/.test(path));

const urlText = (value) =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : `${JSON.stringify(value)}`).toString(),
  ).slice(0, 3000);

test.each(routes)(
  '%s %s never fails on bad input',
  async (method, path, { parameters = [], requestBody }) => {
    faker.seed([...(method + path)].map((letter) => letter.charCodeAt(0)));
    const bodySchema = requestBody?.content['application/json'].schema;
    const listName = path.split('/')[path.startsWith('/ingest') ? 2 : 1];
    const invent = inventFrom(faker, (field) => knownIds(field === 'id' ? listName : field));

    for (let attempt = 0; attempt < TRIES_PER_ROUTE; attempt++) {
      const valuesIn = (place) =>
        Object.fromEntries(
          parameters
            .filter(
              (parameter) => parameter.in === place && (parameter.required || faker.datatype.boolean(0.3)),
            )
            .map(({ name, schema }) => [name, invent(schema, name)]),
        );
      const plausible = {
        path: valuesIn('path'),
        query: valuesIn('query'),
        body: bodySchema && invent(bodySchema, 'body'),
      };
      const request = attempt % 4 === 0 ? plausible : corrupt(faker, plausible);

      const search = Object.entries(request.query ?? {}).map(([name, value]) => `${name}=${urlText(value)}`);
      const url = `${path.replace(/{(.+?)}/g, (_, name) => urlText(request.path?.[name]))}?${search.join('&')}`;
      const body = method === 'get' ? undefined : JSON.stringify(request.body);
      const caller = path.startsWith('/ingest') ? platform : admin;
      const { status } = await caller[method](url, body, { 'idempotency-key': faker.string.uuid() });
      expect(status, `${url} ${body?.slice(0, 1500)}\n${server.output().slice(-1500)}`).toBeLessThan(500);
    }
  },
);

test('no socket frame harms the server or is answered as its fault', async () => {
  faker.seed(1);
  const send = () => ({
    type: 'send',
    conversationId: knownIds('conversation')[0],
    body: 'Hi',
    clientId: faker.string.uuid(),
  });
  const frames = [
    ...NASTY_VALUES.map((value) => `${JSON.stringify(value)}`),
    ...Array.from({ length: 150 }, () => JSON.stringify(corrupt(faker, send()))),
    '{"type":',
    Buffer.from([0xff, 0xfe]),
    '['.repeat(10_000),
    'x'.repeat(50_000_000),
  ];
  for (const frame of frames) {
    const { socket, frames: heard, closed, ask } = await dialAs(server.url, accessToken);
    socket.send(frame);
    const probe = send();
    await ask(probe, ({ clientId }) => clientId === probe.clientId).catch(() => undefined);
    socket.close();
    expect([await closed, ...heard.map(({ code }) => code)], String(frame).slice(0, 200)).not.toContainEqual(
      expect.toBeOneOf([1011, 'internal']),
    );
  }
  expect((await admin.get('/auth/me')).status).toBe(200);
});

const TWENTY_MB = 20 * 1024 * 1024 - 100;
test.each([
  ['nested lists', '['.repeat(TWENTY_MB), 413],
  ['empty objects', `{"records":[${'{},'.repeat(TWENTY_MB / 3 - 10)}{}]}`, 413],
  [
    'a million bad values',
    JSON.stringify({ records: Array(4900).fill({ events: Array(199).fill(0) }) }),
    422,
  ],
])('a body of %s is refused within a 256 MB heap', async (_, body, status) => {
  const replies = await Promise.all([1, 2, 3].map(() => platform.post('/ingest/transactions', body)));
  expect(replies.map((reply) => reply.status)).toEqual([status, status, status]);
});

test('nothing above was logged as a failure', async () => {
  await sleep(2000);
  expect(server.output()).not.toMatch(/"level":50|job failed/);
});
