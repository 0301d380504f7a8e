import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { startTestPlatform } from '../../../test/platform';
import { aPayment } from '../../../test/records';
import { receiverAt } from '../../core/platform/receiver';
import { MINUTE } from '../../core/time';
import { foldChanges } from '../reporting/rollups/fold';
import { evaluatePayments } from './evaluate';

const chat = await startTestPlatform();
afterAll(chat.close);
const pager = receiverAt(chat.url, chat.secret);
const { context, db, clock, databaseUrl, signIn, ingest, addMerchant, runJobs } = await startConsole({
  pager,
});
const other = POSTGRES_URL ? (await startConsole({ pager, clock, databaseUrl })).context : context;
const admin = await signIn();

const shops = [];
for (let count = 0; count < 10; count++) shops.push(await addMerchant());
const large = await addMerchant({ tradingName: 'Big <!channel> Tickets' });

/** `count` payments, of which the first `failed` fail. */
function payments(count, failed, { minutesAgo = 0, ...fields } = {}) {
  const createdAt = new Date(clock.now() - minutesAgo * 60_000).toISOString();
  return Array.from({ length: count }, (_, index) =>
    aPayment({
      merchantId: shops[index % shops.length],
      region: 'England',
      createdAt,
      ...(index < failed && { status: 'failed', declineCode: index % 4 ? '91' : null }),
      ...fields,
    }),
  );
}
const everywhere = (count, failed, fields) =>
  ['England', 'Wales'].flatMap((region) =>
    ['pos', 'online'].flatMap((source) => payments(count, failed, { region, source, ...fields })),
  );
const send = (...records) => ingest('transactions', ...records);
const WALES_ONLINE = { region: 'Wales', source: 'online' };

async function openAfter(minutes) {
  clock.advance(minutes * MINUTE);
  await Promise.all([context, other].map(evaluatePayments));
  return (await admin.read('/alerts?status=open')).items;
}

async function recover(fields) {
  clock.advance(MINUTE);
  await send(payments(30, 0, fields));
  expect(await openAfter(1)).toHaveLength(1);
  expect(await openAfter(5)).toEqual([]);
}

const usual = { minutesAgo: 3.5 * 24 * 60 };
await send(everywhere(500, 20, usual), payments(250, 10, { ...usual, merchantId: large }));
await foldChanges(db);

async function deliverAll() {
  chat.behave();
  await runJobs();
  await runJobs();
}

beforeEach(async () => {
  await deliverAll();
  chat.commands.length = 0;
});

test('an outage is one alert, on however many instances, from its evidence to its end', async () => {
  await send(everywhere(25, 1, { minutesAgo: 3 }));
  expect(await openAfter(1)).toEqual([]);
  await send(payments(50, 44, WALES_ONLINE), payments(25, 1), payments(25, 1, { region: 'Wales' }));
  const since = clock.now().toISOString();

  const open = await openAfter(1);
  const title = 'Online payments in Wales: 12% succeed, usually 96%';
  expect(open).toMatchObject([
    {
      kind: 'success_rate',
      country: 'GB',
      ...WALES_ONLINE,
      merchantId: null,
      title,
      since,
      resolvedAt: null,
    },
  ]);
  const [{ id, targetRoute }] = open;
  expect(await openAfter(1)).toEqual(open);
  expect((await admin.read('/actions')).items).toEqual([
    { queue: 'alerts', count: 1, priority: 1, targetRoute: '/alerts' },
  ]);
  expect((await admin.read('/notifications')).items).toMatchObject([
    { title, body: '44 of the last 50 failed', targetRoute: `/alerts/${id}` },
  ]);
  expect((await admin.read(`${targetRoute}&limit=100`)).items).toHaveLength(44);
  expect((await admin.read(`/alerts/${id}`)).declines).toEqual([
    { code: '91', count: 33 },
    { code: null, count: 11 },
  ]);

  await recover(WALES_ONLINE);
  const resolvedAt = clock.now().toISOString();
  expect(await openAfter(1)).toEqual([]);
  expect((await admin.read('/alerts')).items).toMatchObject([
    { id, status: 'resolved', title, since, resolvedAt },
  ]);
  expect((await admin.read('/actions')).items).toEqual([]);
});

test('a large merchant is named, and the pager hears of the start and then the end, whatever it answers', async () => {
  await send(payments(30, 30, { merchantId: large }), everywhere(25, 1));
  const [alert] = await openAfter(1);
  expect(alert).toMatchObject({ merchantId: large, country: null, source: null });
  chat.answer = () => ({ status: 503 });
  await runJobs();
  await recover({ merchantId: large });
  chat.answer = () => ({ status: 429, headers: { 'retry-after': '900' } });
  await runJobs();
  const { rows } =
    await sql`select from pgboss.job where start_after > now() + interval '10 minutes'`.execute(db);
  expect(rows).toHaveLength(1);

  await deliverAll();
  const text = 'Payments at Big ＜!channel＞ Tickets: 0% succeed, usually 96%';
  const raised = {
    type: 'alert.raised',
    text: `${text}. 30 of the last 30 failed`,
    data: alert,
    webhookId: `${alert.id}_open`,
  };
  expect(chat.commands).toMatchObject([
    ...Array(3).fill(raised),
    { type: 'alert.resolved', text: `Resolved: ${text}`, data: { id: alert.id, status: 'resolved' } },
  ]);
});

test('a slow outage is found across the rollups’ hours', async () => {
  clock.advance(8 * 60 * MINUTE);
  for (const minutesAgo of [200, 140, 90, 10]) await send(payments(5, 5, { region: 'Wales', minutesAgo }));
  await foldChanges(db);
  expect(await openAfter(1)).toMatchObject([{ title: 'POS payments in Wales: 0% succeed, usually 96%' }]);
  await recover({ region: 'Wales' });
});

test('a component that comes and goes is one alert', async () => {
  async function report(status, seconds) {
    clock.advance(seconds);
    await ingest('health-reports', { component: 'payments', status, updatedAt: clock.now().toISOString() });
    await admin.read('/health');
    return (await admin.read('/alerts?limit=1')).items[0];
  }
  const alert = await report('down', 1);
  expect(alert).toMatchObject({ kind: 'component_down', title: 'Payments are down', targetRoute: '/health' });
  for (const status of ['up', 'down', 'up']) expect(await report(status, MINUTE)).toEqual(alert);
  expect(await report('up', MINUTE)).toMatchObject({ id: alert.id, status: 'resolved' });
});
