import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { aCase, aMessage } from '../../../test/records';
import { connectAs, openSocket } from '../../../test/sockets';
import { MAX_FRAME_BYTES, MAX_FRAMES_PER_MINUTE } from './socket';

const { app, db, clock, databaseUrl, signIn, ingest, addMerchant } = await startConsole();
const merchantId = await addMerchant();

const typesOf = (socket) => socket.frames.map(({ type }) => type).filter((type) => type !== 'changed');

test.each([
  ['an unknown token', { type: 'auth', accessToken: 'unknown' }],
  ['another frame first', { type: 'ping' }],
  ['no JSON', 'hello'],
])('%s closes the socket with 4401', async (_, frame) => {
  const socket = await openSocket(app);
  socket.send(frame);
  expect(await socket.closed).toBe(4401);
  expect(socket.frames).toEqual([]);
});

test('events reach only those who may see them', async () => {
  const agent = await signIn(['support']);
  const support = await connectAs(app, agent);
  const compliance = await connectAs(app, await signIn(['compliance']));

  await ingest('messages', aMessage({ merchantId, body: 'Hello' }));
  await ingest('compliance-cases', aCase({ merchantId, riskTier: 'high' }));
  await agent.post(`/conversations/${merchantId}/read`, {});
  await support.receive('message.read');
  compliance.send({ type: 'send', conversationId: merchantId, body: 'Hi', clientId: 'c' });
  expect(await compliance.receive('error')).toMatchObject([{ code: 'no_access' }]);

  expect(typesOf(support)).toEqual(['ready', 'message.new', 'message.read']);
  expect(support.ofType('message.new')[0].message).toMatchObject({
    body: 'Hello',
    sender: 'merchant',
    state: 'sent',
  });
  expect(typesOf(compliance)).toEqual(['ready', 'notification.new', 'error']);
});

test('no frame follows a sign-out or the loss of `support`', async () => {
  const admins = [await signIn(['support']), await signIn(['support']), await signIn(['support'])];
  const [leaving, demoted, staying] = await Promise.all(admins.map((admin) => connectAs(app, admin)));
  await admins[0].post('/auth/logout');
  await db
    .updateTable('admins')
    .set({ permissions: ['growth'] })
    .where('id', '=', admins[1].id)
    .execute();

  await ingest('messages', aMessage({ merchantId }));
  await staying.receive('message.new');
  demoted.send({ type: 'ping' });
  await demoted.receive('pong');

  expect(await leaving.closed).toBe(4401);
  expect(typesOf(leaving)).toEqual(['ready']);
  expect(typesOf(demoted)).toEqual(['ready', 'resync', 'pong']);
});

test('an idle socket is closed when its session expires', async () => {
  const admin = await signIn(['support']);
  const socket = await connectAs(app, admin);
  await db.updateTable('sessions').set({ expiresAt: clock.now() }).where('adminId', '=', admin.id).execute();
  expect(await socket.closed).toBe(4401);
});

test('frames are limited in rate and size', async () => {
  const socket = await connectAs(app, await signIn(['support']));
  for (let sent = 0; sent < MAX_FRAMES_PER_MINUTE; sent++) socket.send({ type: 'ping' });
  expect(await socket.receive('error')).toMatchObject([{ code: 'rate_limited' }]);

  clock.advance(60);
  socket.send({ type: 'ping' });
  await socket.receive('pong', MAX_FRAMES_PER_MINUTE);

  socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await socket.closed).toBe(1009);
});

describe.skipIf(!POSTGRES_URL)('with a second instance', async () => {
  const other = POSTGRES_URL && (await startConsole({ databaseUrl }));

  test('one send, made on both at once, is one message that both hear of', async () => {
    const agent = await signIn(['support']);
    const sockets = [await connectAs(app, agent), await connectAs(other.app, agent)];
    for (const socket of sockets)
      socket.send({ type: 'send', conversationId: merchantId, body: 'Once', clientId: 'once' });

    const [[first], [second]] = await Promise.all(sockets.map((socket) => socket.receive('ack')));
    expect(first).toEqual(second);
    for (const socket of sockets) {
      expect(await socket.receive('message.new')).toMatchObject([{ message: { id: first.id } }]);
    }
  });

  test('after the database drops every connection, sockets are told to catch up and hear events again', async () => {
    const socket = await connectAs(other.app, await signIn(['support']));
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
    await socket.receive('resync');
    const listeners = sql`select from pg_stat_activity where datname = current_database() and query like 'listen%'`;
    await expect.poll(async () => (await listeners.execute(db)).rows.length, { timeout: 10_000 }).toBe(2);

    await ingest('messages', aMessage({ merchantId, body: 'Back' }));
    expect(await socket.receive('message.new')).toMatchObject([{ message: { body: 'Back' } }]);
  });
});
