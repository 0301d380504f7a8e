import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { POSTGRES_URL } from '../../../test/databases';
import { aPayment, aRefund } from '../../../test/records';

const { clock, platform, signIn, ingest, tryIngest, addMerchant, runJobs } = await startConsole();
const merchantId = await addMerchant();

let admin;
beforeEach(async () => {
  platform.behave();
  admin = await signIn();
});

async function paid(amountMinor = 5000, fields = {}) {
  const payment = aPayment({ merchantId, amountMinor, ...fields });
  await ingest('transactions', payment);
  return payment;
}

const refund = (payment, amountMinor, key = randomUUID(), by = admin) =>
  by.post(`/transactions/${payment.id}/refunds`, { amountMinor }, { 'idempotency-key': key });
const detail = (payment) => admin.read(`/transactions/${payment.id}`);
const audited = async (payment) => (await admin.read(`/audit?targetId=${payment.id}`)).items;
const queued = async (payment) =>
  (await admin.read('/failed-refunds?limit=100')).items.filter((item) => item.transactionId === payment.id);
const answerWith = (answer) => (platform.answer = () => answer);

function report(made, status) {
  clock.advance(1);
  return ingest('refunds', { ...made, status, updatedAt: clock.now().toISOString() });
}

describe('a refund', () => {
  test('changes the status, the timeline and the audit log, and reaches the platform signed', async () => {
    const payment = await paid();
    const { status, body } = await refund(payment, 2000);

    expect({ status, body }).toMatchObject({ status: 201, body: { status: 'succeeded', adminId: admin.id } });
    const after = await detail(payment);
    expect(after).toMatchObject({ status: 'partially_refunded', refundedMinor: 2000, refundableMinor: 3000 });
    expect(after.timeline.map(({ type }) => type)).toEqual([
      'created',
      'refund_requested',
      'refund_succeeded',
    ]);
    expect(await audited(payment)).toMatchObject([{ action: 'refund.create', adminId: admin.id }]);
    const data = { id: body.id, transactionId: payment.id, amountMinor: 2000, currency: 'GBP' };
    expect(platform.received('refund.create', body.id)).toEqual([
      { type: 'refund.create', data, webhookId: body.id },
    ]);
  });

  test('of 0.10 and then 0.20 empties 0.30', async () => {
    const payment = await paid(30);
    await refund(payment, 10);
    await refund(payment, 20);
    expect(await detail(payment)).toMatchObject({ status: 'refunded', refundableMinor: 0 });
    expect(await refund(payment, 1)).toMatchObject(refusal(422, 'exceeds_refundable'));
  });

  test('holds its share while pending', async () => {
    const payment = await paid();
    answerWith({ body: { status: 'pending' } });
    await refund(payment, 2000);
    expect(await detail(payment)).toMatchObject({
      status: 'succeeded',
      refundedMinor: 0,
      refundableMinor: 3000,
    });
    expect((await refund(payment, 4000)).body.message).toContain('exceeds refundable 30.00');
  });

  test.each(['pending', 'failed'])('of a %s payment is refused', async (status) => {
    expect(await refund(await paid(5000, { status }), 1)).toMatchObject(refusal(409, 'not_refundable'));
  });

  test.each([0, -1, 1.5, '10', 10 ** 13, null])('of %s is invalid', async (amount) => {
    expect(await refund(await paid(), amount)).toMatchObject(
      refusal(422, 'invalid', { fields: { amountMinor: expect.any(String) } }),
    );
  });

  test('is refused for the record, then the values, then the state, and last for step-up', async () => {
    const payment = await paid();
    clock.advance(61);
    expect(await refund({ id: 'missing' }, -1)).toMatchObject(refusal(404, 'not_found'));
    expect(await admin.post(`/transactions/${payment.id}/refunds`, { amountMinor: 1 })).toMatchObject(
      refusal(400, 'bad_request'),
    );
    expect(await refund(payment, 5001, 'key')).toMatchObject(refusal(422, 'exceeds_refundable'));
    expect(await refund(payment, 100, 'key')).toMatchObject(refusal(403, 'step_up_required'));
    expect(await audited(payment)).toEqual([]);

    await admin.stepUp();
    clock.advance(60);
    expect((await refund(payment, 100, 'key')).status).toBe(201);
  });

  test.skipIf(!POSTGRES_URL)('wins alone when twenty of 30.00 race for 50.00', async () => {
    const payment = await paid();
    const replies = await Promise.all(Array.from({ length: 20 }, () => refund(payment, 3000)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(422)]);
    expect((await detail(payment)).refundedMinor).toBe(3000);
  });
});

describe('an idempotency key', () => {
  test('sent twenty times at once makes one refund, one audit entry and one platform call', async () => {
    const payment = await paid();
    const replies = await Promise.all(Array.from({ length: 20 }, () => refund(payment, 3000, 'same')));
    await runJobs();

    const ids = [...new Set(replies.map(({ body }) => body.id))];
    expect((await detail(payment)).refunds.map(({ id }) => id)).toEqual(ids);
    expect(await audited(payment)).toHaveLength(1);
    expect(platform.received('refund.create', ids[0])).toHaveLength(1);
  });

  test('is replayed without step-up, only for the same request, and only for its admin', async () => {
    const payment = await paid();
    const { body } = await refund(payment, 1000, 'key');
    clock.advance(600);
    expect(await refund(payment, 1000, 'key')).toMatchObject({ status: 201, body });
    expect(await refund(payment, 2000, 'key')).toMatchObject(refusal(422, 'idempotency_mismatch'));
    expect(await refund(await paid(), 1000, 'key')).toMatchObject(refusal(422, 'idempotency_mismatch'));

    const lookUp = `/transactions/${payment.id}/refunds?key=key`;
    const colleague = await signIn();
    expect((await admin.read(lookUp)).items).toEqual([body]);
    expect((await colleague.read(lookUp)).items).toEqual([]);
    expect((await refund(payment, 1000, 'key', colleague)).body.id).not.toBe(body.id);
  });
});

describe("without the platform's word", () => {
  test.each([{ status: 500 }, { status: 302 }, { body: 'not JSON' }, { body: { status: 'maybe' } }])(
    'after %j a refund stays pending, and is asked for again under the same id',
    async (answer) => {
      const payment = await paid();
      answerWith(answer);
      const { body } = await refund(payment, 5000);
      await runJobs();
      expect((await detail(payment)).refunds).toMatchObject([{ status: 'pending' }]);

      platform.behave();
      await runJobs();
      expect((await detail(payment)).status).toBe('refunded');
      expect(platform.received('refund.create', body.id).map(({ webhookId }) => webhookId)).toEqual(
        Array(3).fill(body.id),
      );
    },
  );

  test('a 4xx flags it at once, and silence after a day; neither can be retried', async () => {
    const [refused, stuck] = [await paid(), await paid()];
    answerWith({ status: 400 });
    const { body } = await refund(refused, 100);
    answerWith({ body: { status: 'pending' } });
    await refund(stuck, 100);

    expect(await queued(refused)).toMatchObject([{ trouble: 'refused', status: 'pending' }]);
    expect(await queued(stuck)).toEqual([]);
    expect(await admin.post(`/refunds/${body.id}/retry`, {}, { 'idempotency-key': 'retry' })).toMatchObject(
      refusal(409, 'conflict'),
    );
    clock.advance(24 * 3600);
    expect(await queued(stuck)).toMatchObject([{ trouble: 'stuck' }]);
  });
});

describe('through ingest', () => {
  test('a succeeded refund that fails restores the payment and joins the action centre', async () => {
    const payment = await paid();
    const { body } = await refund(payment, 5000);
    await report(body, 'failed');

    expect(await detail(payment)).toMatchObject({
      status: 'succeeded',
      refundedMinor: 0,
      refundableMinor: 5000,
    });
    expect(await queued(payment)).toMatchObject([
      { id: body.id, trouble: 'failed', merchantName: 'Harbour Bakery' },
    ]);
    const { items } = await admin.read('/failed-refunds?limit=100');
    expect((await admin.read('/actions')).items).toMatchObject([
      { queue: 'failed_refunds', count: items.length },
    ]);
  });

  test.each(['succeeded', 'pending'])('a payment resent as %s keeps its refund', async (status) => {
    const payment = await paid();
    await refund(payment, 2000);
    await ingest('transactions', { ...payment, status, updatedAt: clock.now().toISOString() });
    expect(await detail(payment)).toMatchObject({ status: 'partially_refunded', refundedMinor: 2000 });
  });

  test('refunds made elsewhere are facts, and an excess is flagged', async () => {
    const payment = await paid();
    const elsewhere = () => aRefund({ transactionId: payment.id, amountMinor: 3000 });
    await ingest('refunds', elsewhere(), elsewhere());
    expect(await detail(payment)).toMatchObject({
      status: 'refunded',
      refundedMinor: 6000,
      refundableMinor: 0,
    });
    expect(await queued(payment)).toMatchObject([{ trouble: 'over_refunded' }]);
  });

  test("an outcome cannot change a console refund's amount", async () => {
    const { body } = await refund(await paid(), 2000);
    const { body: refused } = await tryIngest('refunds', {
      ...body,
      amountMinor: 1,
      updatedAt: body.createdAt,
    });
    expect(Object.keys(refused.fields)).toEqual(['records.0.amountMinor']);
  });
});

test('a failed refund is retried once or dismissed, and both are audited', async () => {
  const payment = await paid();
  answerWith({ body: { status: 'failed', detail: 'Card closed' } });
  const [first, second] = [(await refund(payment, 1000)).body, (await refund(payment, 2000)).body];
  expect(first).toMatchObject({ status: 'failed', detail: 'Card closed' });
  platform.behave();

  const retry = (key) => admin.post(`/refunds/${first.id}/retry`, undefined, { 'idempotency-key': key });
  clock.advance(61);
  expect(await retry('a')).toMatchObject(refusal(403, 'step_up_required'));
  expect(await queued(payment)).toHaveLength(2);
  await admin.stepUp();
  expect(await retry('a')).toMatchObject({ status: 201, body: { status: 'succeeded', amountMinor: 1000 } });
  expect(await retry('b')).toMatchObject(refusal(409, 'conflict'));
  await admin.post(`/refunds/${second.id}/dismiss`, { reason: 'Paid by transfer' });

  expect(await queued(payment)).toEqual([]);
  expect((await audited(payment)).map(({ action }) => action).slice(0, 2)).toEqual([
    'refund.dismiss',
    'refund.retry',
  ]);
});

test('after any run of refunds and outcomes, the payment agrees with a plain model', async () => {
  const outcome = fc.constantFrom('succeeded', 'failed', 'pending');
  const step = fc.record({
    amount: fc.integer({ min: 1, max: 70 }),
    answer: outcome,
    later: outcome,
    which: fc.nat(),
  });

  const followsModel = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
    admin = await signIn();
    const payment = await paid(100);
    const model = [];
    const total = (...statuses) =>
      model.reduce((sum, made) => sum + (statuses.includes(made.status) ? made.amountMinor : 0), 0);

    for (const { amount, answer, later, which } of steps) {
      answerWith({ body: { status: answer } });
      const { status, body } = await refund(payment, amount);
      expect(status).toBe(amount <= 100 - total('succeeded', 'pending') ? 201 : 422);
      if (status === 201) model.push({ ...body, status: answer });

      const made = model[which % model.length];
      await report(made, later);
      if (made.status === 'pending' || later === 'failed') made.status = later;
    }
    expect(await detail(payment)).toMatchObject({
      refundedMinor: total('succeeded'),
      refundableMinor: 100 - total('succeeded', 'pending'),
    });
  });
  await fc.assert(followsModel, { seed: 7, numRuns: 15 });
});
