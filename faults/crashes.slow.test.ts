import { setTimeout as sleep } from 'node:timers/promises';
import { faker } from '@faker-js/faker/locale/en';
import { expect, test } from 'vitest';
import { aCase, aMerchant, aPayment, uniqueId } from '../server/test/records';
import { dialAs } from '../server/test/socket-client';
import { deploy, justNow } from './deployment';

const KILLS = 20;

const { platform, instances, urls, token, start, sql, admin, ingest, staySteppedUp } = await deploy();
faker.seed(20);
const pick = faker.helpers.arrayElement;
const eitherInstance = () => pick([0, 1]);

/** Sends the same request to one instance after another until one answers it, as a client with a key may. */
async function untilAnswered(request) {
  for (;;) {
    const reply = await request(eitherInstance()).catch(() => undefined);
    if (reply) return reply;
    await sleep(100);
  }
}

/** Settles each refund once, but often times out, errs or stalls first, and repeats its word through ingest. */
function unreliablePlatform(outcomes, repeats) {
  return async ({ type, data }) => {
    if (type === 'refund.create' && !outcomes.has(data.id)) {
      outcomes.set(data.id, pick(['succeeded', 'succeeded', 'succeeded', 'failed']));
    }
    const status = outcomes.get(data.id);
    if (status && faker.datatype.boolean(0.3)) {
      repeats.push(untilAnswered((at) => ingest(at, 'refunds', { ...data, status, ...justNow() })));
    }
    const mood = faker.number.int(9);
    if (mood === 0) await sleep(6000);
    if (mood === 1) return { status: 500 };
    return { body: { status: mood === 2 ? 'pending' : status } };
  };
}

test(`nothing acknowledged is lost or doubled across ${KILLS} kills`, async () => {
  await staySteppedUp();
  const merchant = aMerchant();
  const merchantId = merchant.id;
  await ingest(0, 'merchants', merchant);
  await ingest(0, 'messages', {
    id: 'hello',
    merchantId,
    body: 'Hello',
    sentAt: merchant.updatedAt,
    ...justNow(),
  });
  const conversationId = (await admin(0).get('/conversations')).body.items[0].id;

  const [outcomes, repeats] = [new Map(), []];
  platform.answer = unreliablePlatform(outcomes, repeats);
  const acknowledged = { payments: [], refunds: [], decisions: [], messages: [] };

  async function addPayments() {
    const place = () => ({ region: pick(['England', 'Wales']), currency: pick(['GBP', 'EUR']) });
    const payments = Array.from({ length: 5 }, () => aPayment({ merchantId, ...place(), ...justNow() }));
    expect((await untilAnswered((at) => ingest(at, 'transactions', payments))).status).toBe(200);
    acknowledged.payments.push(...payments.map(({ id }) => id));
    await sleep(400);
  }

  async function refund() {
    const path = `/transactions/${pick(acknowledged.payments.slice(-5))}/refunds`;
    const key = { 'idempotency-key': uniqueId('key') };
    const { status, body } = await untilAnswered((at) => admin(at).post(path, { amountMinor: 3000 }, key));
    expect([201, 422]).toContain(status);
    if (status === 201) acknowledged.refunds.push(body.id);
  }

  async function decide() {
    const record = aCase({ merchantId, kind: pick(['aml', 'kyc']) });
    await untilAnswered((at) => ingest(at, 'compliance-cases', record));
    const { status } = await untilAnswered((at) =>
      admin(at).post(`/compliance/${record.id}/decision`, { decision: 'approve' }),
    );
    // A 409 answers the repeat of a decision whose first reply was lost.
    expect([200, 409]).toContain(status);
    acknowledged.decisions.push(record.id);
  }

  async function chat() {
    const clientId = uniqueId('client');
    const reply = await untilAnswered(async (at) => {
      const { socket, ask } = await dialAs(urls[at], token);
      const frame = { type: 'send', conversationId, body: clientId, clientId };
      return ask(frame, (heard) => heard.clientId === clientId).finally(() => socket.close());
    });
    expect(reply.type).toBe('ack');
    acknowledged.messages.push(clientId);
  }

  await addPayments();
  let isBusy = true;
  const workers = [addPayments, addPayments, refund, refund, refund, refund, decide, chat].map(
    async (work) => {
      while (isBusy) await work().then(() => sleep(100));
    },
  );
  async function killInTurn() {
    for (let kill = 0; kill < KILLS; kill++) {
      await sleep(faker.number.int({ min: 300, max: 1200 }));
      await instances[kill % 2].stop('SIGKILL');
      await start(kill % 2);
    }
  }
  await Promise.all([killInTurn().finally(() => (isBusy = false)), ...workers]);

  platform.answer = ({ data }) => ({ body: { status: outcomes.get(data.id) ?? 'succeeded' } });
  await Promise.all(repeats);
  await expect.poll(() => sql(`select id from refunds where status = 'pending'`)).toEqual([]);
  await expect
    .poll(() => acknowledged.decisions.filter((id) => !platform.received('case.decided', id).length))
    .toEqual([]);

  const column = async (text) => (await sql(text)).map((row) => Object.values(row)[0]).sort();
  const refundIds = acknowledged.refunds.toSorted();
  for (const writes of Object.values(acknowledged)) expect(writes.length).toBeGreaterThan(KILLS);
  expect(await column('select id from transactions')).toEqual(acknowledged.payments.toSorted());
  expect(await column('select id from refunds')).toEqual(refundIds);
  expect(
    await column(`select details->>'refundId' from audit_entries where action = 'refund.create'`),
  ).toEqual(refundIds);
  expect(await column(`select target_id from audit_entries where action = 'case.approve'`)).toEqual(
    acknowledged.decisions.toSorted(),
  );
  expect(await column(`select body from messages where sender = 'admin'`)).toEqual(
    acknowledged.messages.toSorted(),
  );

  const asked = platform.received('refund.create');
  expect(asked.filter(({ webhookId, data }) => webhookId !== data.id)).toEqual([]);
  expect([...new Set(asked.map(({ data }) => data.id))].sort()).toEqual(refundIds);
  for (const { id, status } of await sql('select id, status from refunds'))
    expect(status).toBe(outcomes.get(id) ?? 'succeeded');
  expect(
    await sql(`
      select id from transactions where refunded_minor > amount_minor or refunded_minor <> (
        select coalesce(sum(amount_minor), 0) from refunds where transaction_id = transactions.id and status = 'succeeded'
      )`),
  ).toEqual([]);

  const { rows } = (await admin(0).get('/analytics/geo?period=12m')).body;
  const raw = await sql(`
    select region, currency, count(*)::int as "txCount", sum(amount_minor)::int as "volumeMinor",
      sum(refunded_minor)::int as "refundedMinor"
    from transactions group by 1, 2`);
  expect(rows).toEqual(expect.arrayContaining(raw.map((row) => expect.objectContaining(row))));
  expect(rows).toHaveLength(raw.length);

  const earnings = (await admin(0).get('/earnings?period=12m&limit=100')).body.items;
  expect(earnings).toMatchObject(
    await sql(`
      select merchant_id as "merchantId", count(*)::int as "txCount", sum(amount_minor)::int as "volumeMinor"
      from transactions where currency = 'GBP' group by 1 order by 3 desc, 1 desc limit 100`),
  );
  const [{ sellers }] = await sql('select count(distinct merchant_id)::int as sellers from transactions');
  expect((await admin(0).get('/metrics?period=12m')).body.activeMerchants).toBe(sellers);
});
