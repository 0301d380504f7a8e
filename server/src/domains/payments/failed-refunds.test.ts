import { describe, expect, test } from 'vitest';
import { refusal } from '../../../test/console';
import { aRefund, minutesAgo } from '../../../test/records';
import { startRefundDesk } from '../../../test/refund-desk';

const { admin, clock, platform, ingest, ...desk } = await startRefundDesk();
const { paid, refund, retry, dismiss, detail, queued, answerWith, report } = desk;

const CONFLICT = refusal(409, 'conflict');

async function declined(payment, amountMinor = 2000) {
  answerWith({ body: { status: 'failed' } });
  const { body } = await refund(payment, amountMinor);
  platform.behave();
  return body;
}

async function elsewhere(payment, amountMinor, fields) {
  clock.advance(1);
  const made = aRefund({
    transactionId: payment.id,
    amountMinor,
    createdAt: clock.now().toISOString(),
    ...fields,
  });
  await ingest('refunds', made);
  return made;
}

const notices = async (payment) =>
  (await admin.read('/notifications')).items
    .filter(({ targetRoute }) => targetRoute === `/transactions/${payment.id}`)
    .map(({ title }) => title);

describe('a declined refund', () => {
  test.each([
    ['from the payment', (payment) => refund(payment, 2000)],
    ['outside the console', (payment) => elsewhere(payment, 2000, { status: 'pending' })],
  ])('that is redone %s leaves the queue and cannot be retried', async (_, redo) => {
    const payment = await paid();
    const failed = await declined(payment);
    await redo(payment);
    expect(await queued(payment)).toEqual([]);
    expect(await retry(failed)).toMatchObject(CONFLICT);
    expect((await detail(payment)).refunds).toMatchObject([{ redone: true }, { redone: false }]);
  });

  test("is redone from the payment though the platform's clock dated it ahead", async () => {
    const payment = await paid();
    const createdAt = new Date(clock.now().getTime() + 120_000).toISOString();
    const failed = await elsewhere(payment, 2000, { status: 'failed', createdAt });
    await refund(payment, 2000);
    expect(await retry(failed)).toMatchObject(CONFLICT);
  });

  test('that a colleague has dismissed cannot be retried, though the balance is the same', async () => {
    const payment = await paid();
    const failed = await declined(payment);
    await dismiss(failed, { reason: 'Paid by transfer' });
    expect(await retry(failed, { refundableMinor: 5000 })).toMatchObject(CONFLICT);
  });

  test('shows the other refunds, and is retried only against the balance that they left', async () => {
    const payment = await paid(9000);
    const failed = await declined(payment);
    await elsewhere(payment, 2000, { createdAt: minutesAgo(30) });
    await refund(payment, 1500);

    expect(await queued(payment)).toMatchObject([
      { id: failed.id, refundableMinor: 5500, otherRefunds: [{ amountMinor: 2000 }, { amountMinor: 1500 }] },
    ]);
    expect(await retry(failed, { refundableMinor: 9000 })).toMatchObject(CONFLICT);
    expect((await retry(failed, { refundableMinor: 5500 })).body).toMatchObject({ retryOf: failed.id });
  });
});

describe('a declined refund that succeeds after all', () => {
  test('counts, and cannot be retried', async () => {
    const payment = await paid();
    const failed = await declined(payment);
    await report(failed, 'succeeded');
    expect(await detail(payment)).toMatchObject({ refundedMinor: 2000, refundableMinor: 3000 });
    expect(await retry(failed)).toMatchObject(CONFLICT);
    expect(await notices(payment)).toEqual(['Refund went through after all', 'Refund failed']);

    clock.advance(1);
    await refund(payment, 2000);
    expect(await queued(payment)).toEqual([]);
  });

  test('counts when both words bear the same time, in either order', async () => {
    const payment = await paid();
    const made = await elsewhere(payment, 2000, { status: 'failed' });
    await ingest('refunds', { ...made, status: 'succeeded' }, made);
    expect((await detail(payment)).refundedMinor).toBe(2000);
  });

  test.each([
    [2000, 0],
    [5000, 5000],
  ])('is queued once for a person if its %i had been retried', async (amountMinor, excessMinor) => {
    const payment = await paid();
    const failed = await declined(payment, amountMinor);
    clock.advance(1);
    await retry(failed);
    await report(failed, 'succeeded');
    expect(await queued(payment)).toMatchObject([{ id: failed.id, trouble: 'paid_twice', excessMinor }]);
    expect(await notices(payment)).toContain('Refund paid twice');

    expect(await dismiss(failed, { trouble: 'failed' })).toMatchObject(CONFLICT);
    await dismiss(failed, { trouble: 'paid_twice', excessMinor });
    expect(await queued(payment)).toEqual([]);
  });

  test('takes the place of its retry, if that was declined too', async () => {
    const payment = await paid();
    const failed = await declined(payment);
    answerWith({ body: { status: 'failed' } });
    const { body: second } = await retry(failed);
    await report(failed, 'succeeded');
    expect(await queued(payment)).toEqual([]);
    expect(await retry(second)).toMatchObject(CONFLICT);
  });
});

describe('a refused refund that the platform later takes', () => {
  async function refusedUntil(statuses, meanwhile) {
    const payment = await paid();
    answerWith({ status: 422 });
    await refund(payment, 2000);
    await meanwhile?.(payment);
    for (const status of statuses) {
      answerWith({ body: { status } });
      await desk.runJobs();
    }
    return payment;
  }

  test('is announced, since staff last heard that it was refused', async () => {
    const payment = await refusedUntil(['succeeded']);
    expect([await queued(payment), await notices(payment)]).toEqual([[], ['Refund went through after all']]);
  });

  test.each([[['succeeded']], [['pending', 'succeeded']]])(
    'as %j is paid twice if it was redone',
    async (statuses) => {
      const payment = await refusedUntil(statuses, (payment) => elsewhere(payment, 2000));
      expect(await queued(payment)).toMatchObject([{ trouble: 'paid_twice', adminId: admin.id }]);
      expect(await notices(payment)).toEqual(['Refund paid twice']);
    },
  );
});

test('staff are told of a dispute only if it claims money that was refunded', async () => {
  const [payment, unrefunded] = [await paid(), await paid()];
  await desk.dispute(unrefunded, 6000, 'open');
  await refund(payment, 2000);
  const { id } = await desk.dispute(payment, 3000, 'open');
  expect([await notices(payment), await notices(unrefunded)]).toEqual([[], []]);

  for (const status of ['open', 'open', 'lost', 'won']) await desk.dispute(payment, 5000, status, id);
  expect(await notices(payment)).toEqual(['Refunded payment charged back', 'Refunded payment disputed']);
});

describe('a dismissal', () => {
  test('of an over-refund holds only until the excess grows, whatever the new refund is dated', async () => {
    const payment = await paid();
    await elsewhere(payment, 3000);
    const latest = await elsewhere(payment, 3000);
    await dismiss(latest, { excessMinor: 1000 });
    expect(await queued(payment)).toEqual([]);

    const earlier = await elsewhere(payment, 3700, { createdAt: minutesAgo(50) });
    expect(await queued(payment)).toMatchObject([
      { trouble: 'over_refunded', paidMinor: 5000, excessMinor: 4700 },
    ]);
    expect(await dismiss(latest, { excessMinor: 1000 })).toMatchObject(CONFLICT);
    await dismiss(latest, { excessMinor: 4700 });

    await report(earlier, 'failed');
    await dismiss(earlier);
    expect(await queued(payment)).toEqual([]);
    await elsewhere(payment, 100);
    expect(await queued(payment)).toMatchObject([{ excessMinor: 1100 }]);
  });

  test('of a pending refund lasts a day, since its money is still held', async () => {
    const payment = await paid();
    const failed = await declined(payment, 100);
    answerWith({ status: 422 });
    const { body: held } = await refund(payment, 2000);
    await Promise.all([dismiss(failed), dismiss(held)]);
    clock.advance(24 * 3600 - 1);
    await desk.runJobs();
    expect(await queued(payment)).toEqual([]);
    clock.advance(1);
    expect(await queued(payment)).toMatchObject([{ id: held.id, trouble: 'refused' }]);
  });
});
