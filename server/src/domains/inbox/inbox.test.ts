import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aMessage, minutesAgo, NOW } from '../../../test/records';
import { connectAs } from '../../../test/sockets';

const { app, signIn, ingest, tryIngest, addMerchant, platform, runJobs } = await startConsole();
const agent = await signIn(['support'], 'Sam Agent');

async function addConversation(fields) {
  const merchantId = await addMerchant();
  await ingest('messages', aMessage({ merchantId, ...fields }));
  return merchantId;
}

const bodiesOf = async (id) =>
  (await agent.read(`/conversations/${id}/messages`)).items.map(({ body }) => body);

test('conversations are listed by last message, and counted while unread', async () => {
  const older = await addConversation({ sentAt: minutesAgo(30) });
  const newer = await addConversation({ sentAt: minutesAgo(20) });
  await ingest('messages', aMessage({ merchantId: older, body: 'Hello?', sentAt: minutesAgo(5) }));

  const first = await agent.read('/conversations?limit=1');
  expect(first.items).toMatchObject([{ id: older, unreadCount: 2, lastMessagePreview: 'Hello?' }]);
  expect((await agent.read(`/conversations?cursor=${first.nextCursor}`)).items).toMatchObject([
    { id: newer },
  ]);
  expect((await agent.read('/actions')).items).toMatchObject([{ queue: 'unread_chats', count: 2 }]);

  await agent.post(`/conversations/${older}/read`, {});
  expect(await agent.read('/unread-conversations')).toEqual({ unreadCount: 1 });
});

test('a message that arrives while the thread is being read stays unread, however old it is', async () => {
  const id = await addConversation();
  const { lastSequence } = await agent.read(`/conversations/${id}`);
  await ingest('messages', aMessage({ merchantId: id, sentAt: minutesAgo(500) }));
  expect((await agent.post(`/conversations/${id}/read`, { through: lastSequence })).body.unreadCount).toBe(1);
});

test('a conversation says who the merchant is, and nothing of compliance', async () => {
  const { merchant } = await agent.read(`/conversations/${await addConversation()}`);
  expect(Object.keys(merchant).sort()).toEqual([
    'country',
    'email',
    'legalName',
    'phone',
    'planName',
    'status',
  ]);
  expect(await agent.get('/conversations/missing/messages')).toMatchObject(refusal(404, 'not_found'));
});

test('ingest skips replays, keeps a batch’s order, and never moves a message to another merchant', async () => {
  const merchantId = await addMerchant();
  const batch = ['z', 'a', 'm'].map((body) => aMessage({ id: `order_${body}`, merchantId, body }));
  expect(await ingest('messages', batch)).toEqual({ written: 3, skipped: 0 });
  expect(await ingest('messages', batch)).toEqual({ written: 0, skipped: 3 });
  expect(await bodiesOf(merchantId)).toEqual(['m', 'a', 'z']);

  const moved = { ...batch[0], merchantId: await addMerchant(), updatedAt: NOW };
  expect(await tryIngest('messages', moved)).toMatchObject(refusal(422, 'invalid'));
});

test('A and B, A’s ack lost, then A, B and C again: each arrives once, in order, here and at the platform', async () => {
  const conversationId = await addConversation({ body: 'Hi', sentAt: minutesAgo(-4) });
  const reply = (body) => ({ type: 'send', conversationId, body, clientId: `${conversationId} ${body}` });
  const before = await connectAs(app, agent);
  before.send(reply('A'));
  const [lost] = await before.receive('ack');
  before.drop();

  const after = await connectAs(app, agent);
  ['A', 'B', 'C'].map(reply).forEach(after.send);
  expect((await after.receive('ack', 3))[0]).toEqual(lost);
  expect(await bodiesOf(conversationId)).toEqual(['C', 'B', 'A', 'Hi']);

  await runJobs();
  const told = platform.received('message.sent').map(({ data }) => data);
  expect(told.map(({ body }) => body).sort()).toEqual(['A', 'B', 'C']);
  expect(told[0]).toMatchObject({ merchantId: conversationId, adminName: 'Sam Agent' });

  const echo = aMessage({ id: lost.id, merchantId: conversationId, body: 'Changed' });
  expect(await ingest('messages', echo)).toEqual({ written: 0, skipped: 1 });
});

test('two admins may use the same clientId', async () => {
  const conversationId = await addConversation();
  for (const admin of [agent, await signIn(['support'])]) {
    const socket = await connectAs(app, admin);
    socket.send({ type: 'send', conversationId, body: 'Mine', clientId: 'shared' });
    await socket.receive('ack');
  }
  expect(await bodiesOf(conversationId)).toHaveLength(3);
});

test('a refused send names its cause, and the socket carries on', async () => {
  const conversationId = await addConversation();
  const socket = await connectAs(app, agent);
  const send = (clientId, fields) =>
    socket.send({ type: 'send', conversationId, clientId, body: 'Hi', ...fields });
  send('blank', { body: ' \n' });
  send('long', { body: 'x'.repeat(4001) });
  send('nul', { body: 'a\0' });
  send('nowhere', { conversationId: 'missing' });
  socket.send('not json');
  send('longest', { body: '\u0001'.repeat(4000) });

  expect(await socket.receive('ack')).toMatchObject([{ clientId: 'longest' }]);
  expect(socket.ofType('error').map(({ clientId, code }) => [clientId, code])).toEqual([
    ['blank', 'invalid'],
    ['long', 'invalid'],
    ['nul', 'invalid'],
    ['nowhere', 'not_found'],
    [null, 'bad_request'],
  ]);
});
