import { describe, expect, test } from 'vitest';
import { refusal } from '../../../test/console';
import { aRefund } from '../../../test/records';
import { startRefundDesk } from '../../../test/refund-desk';

const { admin, clock, platform, signIn, ingest, tryIngest, runJobs, ...desk } = await startRefundDesk();
const { paid, refund, detail, queued, answerWith, report, dispute } = desk;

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

  test('a payment with a refund or a dispute keeps its currency and merchant', async () => {
    const [refunded, disputed, untouched] = [await paid(), await paid(), await paid()];
    await refund(refunded, 2000);
    await dispute(disputed, 2000, 'open');
    const moved = { currency: 'JPY', merchantId: await desk.addMerchant() };
    const resent = (payment) => ({ ...payment, ...moved, updatedAt: clock.now().toISOString() });

    const { body } = await tryIngest('transactions', [untouched, refunded, disputed].map(resent));
    expect(Object.keys(body.fields).sort()).toEqual([
      'records.1.currency',
      'records.1.merchantId',
      'records.2.currency',
      'records.2.merchantId',
    ]);
    expect(await ingest('transactions', resent(untouched), { ...refunded, ...moved })).toEqual({
      written: 1,
      skipped: 1,
    });
  });

  test('an open or lost dispute holds its share, and a won one frees it', async () => {
    const payment = await paid();
    const { id } = await dispute(payment, 4000, 'open');
    expect(await detail(payment)).toMatchObject({
      refundableMinor: 1000,
      disputes: [{ id, status: 'open' }],
    });
    await dispute(payment, 4000, 'lost', id);
    expect(await refund(payment, 1001)).toMatchObject(refusal(422, 'exceeds_refundable'));

    const won = await dispute(payment, 4000, 'won', id);
    const { refundableMinor, timeline } = await detail(payment);
    expect(refundableMinor).toBe(5000);
    expect(timeline.map(({ type }) => type)).toEqual([
      'created',
      'dispute_opened',
      'dispute_lost',
      'dispute_won',
    ]);
    expect(await tryIngest('disputes', { ...won, transactionId: (await paid()).id })).toMatchObject(
      refusal(422, 'invalid'),
    );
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

describe("the platform's own id for a refund", () => {
  const copyOf = (payment, fields) => aRefund({ transactionId: payment.id, amountMinor: 2000, ...fields });
  const statuses = ['pending', 'succeeded', 'failed'];

  test.each(statuses.flatMap((replied) => statuses.map((ingested) => [replied, ingested])))(
    'replied %s and ingested %s is one refund, the same whichever arrives first',
    async (replied, ingested) => {
      for (const isIngestFirst of [true, false]) {
        const payment = await paid();
        const copy = copyOf(payment);
        platform.answer = async () => {
          if (isIngestFirst) await report(copy, ingested);
          return { body: { status: replied, refundId: copy.id } };
        };
        const { body } = await refund(payment, 2000);
        if (!isIngestFirst) await report(copy, ingested);

        const status = ingested === 'pending' ? replied : ingested;
        const { timeline, ...after } = await detail(payment);
        expect(after).toMatchObject({
          refunds: [{ id: body.id, platformId: copy.id, status, adminId: admin.id }],
          refundedMinor: status === 'succeeded' ? 2000 : 0,
          refundableMinor: status === 'failed' ? 5000 : 3000,
        });
        expect(new Set(timeline.map(({ type }) => type)).size).toBe(timeline.length);
      }
    },
  );

  test('may be a number in the reply', async () => {
    const payment = await paid();
    answerWith({ body: { status: 'succeeded', refundId: 90210 } });
    await refund(payment, 2000);
    await report(copyOf(payment, { id: '90210' }), 'succeeded');
    expect((await detail(payment)).refundedMinor).toBe(2000);
  });

  test('brings along the dismissal of a failure that arrived before the reply', async () => {
    const payment = await paid();
    const copy = copyOf(payment, { createdAt: clock.now().toISOString() });
    platform.answer = async () => {
      await report(copy, 'failed');
      await admin.post(`/refunds/${copy.id}/dismiss`, { reason: 'Paid by transfer' });
      return { body: { status: 'failed', refundId: copy.id } };
    };
    expect((await refund(payment, 2000)).body).toMatchObject({ status: 'failed', platformId: copy.id });
    expect(await queued(payment)).toEqual([]);
  });

  test('is ignored where it names another refund, or is no id', async () => {
    const payment = await paid(9000);
    const other = copyOf(payment, { amountMinor: 500 });
    await ingest('refunds', other);
    for (const refundId of [other.id, 'shared', 'shared', { not: 'an id' }]) {
      answerWith({ body: { status: 'succeeded', refundId } });
      await refund(payment, 2000);
    }
    const { refundedMinor, refunds } = await detail(payment);
    expect(refundedMinor).toBe(8500);
    expect(refunds.map(({ platformId }) => platformId)).toEqual([null, null, 'shared', null, null]);
  });
});
