import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aDocument, REJECT, startCasework } from '../../../test/casework';
import { aPayment, minutesAgo } from '../../../test/records';
import { connectAs } from '../../../test/sockets';
import { prepareDatabase } from '../../start/prepare';

const { app, db, signIn, ingest, addMerchant, officer, colleague, opened, decide, runJobs } =
  await startCasework();
const merchantId = await addMerchant();

const heard = (socket) => socket.ofType('changed').flatMap(({ topics }) => topics);
const hears = (socket, topic) => expect.poll(() => heard(socket), { timeout: 15_000 }).toContain(topic);

let royalties = 0;
/** Changes arrive in order, so once this one is heard, every earlier one would have been. */
async function untilCaughtUp(socket) {
  await ingest('royalties', {
    franchiseId: `f${++royalties}`,
    period: '2026',
    amountMinor: 1,
    updatedAt: minutesAgo(1),
  });
  await hears(socket, 'growth');
}

test('a change is announced however it was written, but not one that was undone or touched no row', async () => {
  const socket = await connectAs(app, colleague);
  await sql`update plans set name = 'None' where false`.execute(db);
  const undone = await db.startTransaction().execute();
  await sql`update merchants set trading_name = 'Undone'`.execute(undone);
  await undone.rollback().execute();
  await sql`insert into technicians (id, name, region) values ('t', 'Sam', 'Kent')`.execute(db);

  await untilCaughtUp(socket);
  expect(heard(socket)).toEqual(['operations', 'growth']);
});

test('without `compliance`, no frame shows that an AML case came, was read or was decided', async () => {
  const [outside, inside] = [await connectAs(app, colleague), await connectAs(app, officer)];
  const record = await opened({ merchantId, riskTier: 'high', documents: [aDocument('d', '%PDF')] });
  await officer.get(`/compliance/${record.id}/documents/d`);
  await officer.post('/notifications/read');
  expect((await decide(record, REJECT)).status).toBe(200);
  await runJobs();

  for (const topic of ['cases', 'notifications', 'history']) await hears(inside, topic);
  await untilCaughtUp(outside);
  expect(outside.frames).toEqual([{ type: 'ready' }, { type: 'changed', topics: ['growth'] }]);
});

test('a change that waits for its frame is dropped with the permission to hear it', async () => {
  const leaver = await signIn(['compliance', 'growth']);
  const socket = await connectAs(app, leaver);
  await opened({ merchantId });
  await hears(socket, 'cases');

  await db
    .updateTable('admins')
    .set({ permissions: ['growth'] })
    .where('id', '=', leaver.id)
    .execute();
  await opened({ merchantId });
  await socket.receive('resync');
  socket.frames.length = 0;
  await untilCaughtUp(socket);
  // This one waits out a pause, by when the case's would have ended.
  await untilCaughtUp(socket);
  await socket.receive('changed', 2);
  expect(heard(socket)).toEqual(['growth', 'growth']);
});

test('steady ingest is told in few frames, the last of them after its last change', async () => {
  const socket = await connectAs(app, await signIn(['dashboard']));
  await ingest('transactions', aPayment({ merchantId }));
  await hears(socket, 'payments');
  for (let sent = 0; sent < 30; sent++) await ingest('transactions', aPayment({ merchantId }));

  const before = heard(socket).length;
  await ingest('transactions', aPayment({ merchantId }));
  await socket.receive('changed', before + 1);
  expect(before).toBeLessThan(10);
});

test('an ordinary start makes no trigger again, as that would lock its table', async () => {
  const triggers = async () => (await sql`select oid from pg_trigger order by oid`.execute(db)).rows;
  const before = await triggers();
  await prepareDatabase(db, { mode: 'live' });
  expect(await triggers()).toEqual(before);
});
