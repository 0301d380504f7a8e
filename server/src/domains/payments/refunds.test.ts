import { describe, expect, test } from 'vitest';
import { refusal } from '../../../test/console';
import { startRefundDesk } from '../../../test/refund-desk';

const { admin, clock, platform, signIn, ingest, tryIngest, runJobs, ...desk } = await startRefundDesk();
const { paid, refund, cancel, detail, audited, queued, answerWith, report } = desk;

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

  test('is refused if the balance is no longer the one that the admin saw, whichever way it moved', async () => {
    const payment = await paid();
    const seeing = (refundableMinor) => refund(payment, { amountMinor: 2000, refundableMinor }, 'key');
    const { body: theirs } = await refund(payment, 2000, 'theirs', await signIn());
    expect(await seeing(5000)).toMatchObject(
      refusal(409, 'conflict', { message: expect.stringContaining('£30.00') }),
    );
    await report(theirs, 'failed');
    expect(await seeing(3000)).toMatchObject(refusal(409, 'conflict'));

    const { body } = await seeing(5000);
    expect(await seeing(5000)).toMatchObject({ status: 201, body });
    expect((await detail(payment)).refundedMinor).toBe(2000);
  });
});

describe('an idempotency key', () => {
  test('that was cancelled makes no refund, however late it arrives', async () => {
    const payment = await paid();
    clock.advance(61);
    expect(await cancel(payment, 'key')).toMatchObject({ status: 200, body: { refund: null } });
    expect(await cancel(payment, 'key')).toMatchObject({ status: 200, body: { refund: null } });

    clock.advance(400 * 24 * 3600);
    await admin.stepUp();
    expect(await refund(payment, 2000, 'key')).toMatchObject(refusal(409, 'conflict'));
    expect((await detail(payment)).refunds).toEqual([]);
    expect((await refund(payment, 2000, 'key', await signIn())).status).toBe(201);
  });

  test('that made a refund gives it to a cancel or a repeat, days later too', async () => {
    const payment = await paid();
    const { body } = await refund(payment, 2000, 'key');
    clock.advance(3 * 24 * 3600);
    expect((await cancel(payment, 'key')).body).toEqual({ refund: body });
    expect(await refund(payment, 2000, 'key')).toMatchObject({ status: 201, body });
    expect(await cancel(await paid(), 'key')).toMatchObject(refusal(422, 'idempotency_mismatch'));
  });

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

  test.each([408, 429])('a %i means later, and is no refusal', async (status) => {
    const payment = await paid();
    answerWith({ status, headers: { 'retry-after': '120' } });
    const { body } = await refund(payment, 100);
    expect(body).toMatchObject({ status: 'pending', refused: false, detail: null });
    expect(await queued(payment)).toEqual([]);

    platform.behave();
    await runJobs();
    expect(platform.received('refund.create', body.id)).toHaveLength(1);
    clock.advance(120);
    await runJobs();
    expect((await detail(payment)).refundedMinor).toBe(100);
  });

  test.each(['a reply', 'ingest'])(
    "a refusal shows the platform's reason, until %s says pending",
    async (via) => {
      const payment = await paid();
      answerWith({ status: 422, body: { message: 'Charge is older than 180 days' } });
      const { body } = await refund(payment, 100);
      expect(body).toMatchObject({
        refused: true,
        detail: expect.stringContaining('Charge is older than 180 days'),
      });

      answerWith({ body: { status: 'pending' } });
      await (via === 'ingest' ? report(body, 'pending') : runJobs());
      expect((await detail(payment)).refunds).toMatchObject([
        { status: 'pending', refused: false, detail: null },
      ]);
      expect(await queued(payment)).toEqual([]);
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
