import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aRefund, uniqueId } from '../../../test/records';
import { startRefundDesk } from '../../../test/refund-desk';

const desk = await startRefundDesk();
const PAID = 100;

/** One payment in plain terms. `step` counts the moves, and stands in for time. */
class Model {
  step = 0;
  refunds = [];
  disputes = [];
  balances = [PAID];

  total = (rows, ...statuses) =>
    rows.reduce((sum, row) => sum + (statuses.includes(row.status) ? row.amountMinor : 0), 0);
  refunded = () => this.total(this.refunds, 'succeeded');
  refundable = () =>
    Math.max(
      0,
      PAID - this.total(this.refunds, 'succeeded', 'pending') - this.total(this.disputes, 'open', 'lost'),
    );

  substitutes = (refund) =>
    this.refunds.filter(
      (other) =>
        other !== refund &&
        other.status !== 'failed' &&
        other.amountMinor === refund.amountMinor &&
        (other.revived ?? other.made) > refund.made,
    );
  mayRetry = (refund) =>
    refund.status === 'failed' && !refund.retried && this.substitutes(refund).length === 0;
  isPaidTwice = (refund) =>
    refund.status === 'succeeded' && this.substitutes(refund).some(({ made }) => made < refund.revived);

  expectedStatus(amountMinor, seen) {
    if (seen !== this.refundable()) return 409;
    return amountMinor > seen ? 422 : 201;
  }
}

/** Sends a refund or a retry against a balance that may be stale. The platform's copy may beat its reply. */
async function send(model, payment, { status, stale, copyFirst }, amountMinor, isBarred, post) {
  const refundableMinor = model.balances.at(stale ? -2 : -1) ?? PAID;
  const copy = aRefund({ transactionId: payment.id, amountMinor, createdAt: desk.clock.now().toISOString() });
  desk.platform.answer = async () => {
    if (copyFirst) await desk.report(copy, status);
    return { body: { status, refundId: copy.id } };
  };
  const reply = await post({ amountMinor, refundableMinor });
  expect(reply.status).toBe(isBarred ? 409 : model.expectedStatus(amountMinor, refundableMinor));
  if (reply.status !== 201) return undefined;
  model.refunds.push({ ...reply.body, status, made: model.step });
  return reply.body;
}

const pick = (rows, which) => rows[which % rows.length];

const MOVES = {
  async refund(model, payment, move) {
    const key = uniqueId('key');
    const made = await send(model, payment, move, move.amountMinor, false, (body) =>
      desk.refund(payment, body, key),
    );
    expect((await desk.cancel(payment, key)).body.refund?.id).toBe(made?.id);
  },
  async cancelFirst(model, payment, move) {
    const key = uniqueId('key');
    expect((await desk.cancel(payment, key)).body).toEqual({ refund: null });
    await send(model, payment, move, move.amountMinor, true, (body) => desk.refund(payment, body, key));
  },
  async retry(model, payment, move) {
    const failed = pick(
      model.refunds.filter(({ status, revived }) => status === 'failed' || revived),
      move.which,
    );
    if (!failed) return;
    const post = (body) => desk.retry(failed, body);
    if (await send(model, payment, move, failed.amountMinor, !model.mayRetry(failed), post))
      failed.retried = true;
  },
  async elsewhere(model, payment, { amountMinor, status }) {
    const made = aRefund({
      transactionId: payment.id,
      amountMinor,
      createdAt: desk.clock.now().toISOString(),
    });
    await desk.report(made, status);
    model.refunds.push({ ...made, status, made: model.step });
  },
  async report(model, _, { which, status, copyFirst }) {
    const refund = pick(model.refunds, which);
    if (!refund) return;
    await desk.report({ ...refund, id: (copyFirst && refund.platformId) || refund.id }, status);
    if (refund.status === 'failed' && status === 'succeeded') refund.revived = model.step;
    if (status !== 'pending') refund.status = status;
  },
  reverse(model, payment, move) {
    const status = pick(model.refunds, move.which)?.status === 'failed' ? 'succeeded' : 'failed';
    return MOVES.report(model, payment, { ...move, status });
  },
  async dispute(model, payment, { which, amountMinor, verdict }) {
    const index = which % (model.disputes.length + 1);
    model.disputes[index] = await desk.dispute(payment, amountMinor, verdict, model.disputes[index]?.id);
  },
};

const anyMove = fc.record({
  kind: fc.constantFrom(...Object.keys(MOVES)),
  amountMinor: fc.constantFrom(20, 20, 35, 70),
  status: fc.constantFrom('failed', 'succeeded', 'failed', 'pending'),
  verdict: fc.constantFrom('open', 'won', 'lost'),
  stale: fc.constantFrom(false, false, true),
  copyFirst: fc.boolean(),
  which: fc.nat(),
});

const idsOf = (rows) => rows.map(({ id }) => id).sort();

test('through any run of refunds, cancels, retries, disputes and reversals, a payment agrees with a plain model', async () => {
  const met = new Set();
  const followsModel = fc.asyncProperty(fc.array(anyMove, { minLength: 6, maxLength: 12 }), async (moves) => {
    Object.assign(desk.admin, await desk.signIn());
    const payment = await desk.paid(PAID);
    const model = new Model();

    for (const move of moves) {
      model.step++;
      desk.clock.advance(1);
      await MOVES[move.kind](model, payment, move);
      model.balances.push(model.refundable());

      expect(await desk.detail(payment)).toMatchObject({
        refundedMinor: model.refunded(),
        refundableMinor: model.refundable(),
        refunds: model.refunds.map(({ id, status }) => ({ id, status })),
      });
      const queue = await desk.queued(payment);
      const queuedAs = (kind) => idsOf(queue.filter(({ trouble }) => trouble === kind));
      expect(queuedAs('failed')).toEqual(idsOf(model.refunds.filter(model.mayRetry)));
      expect(queuedAs('paid_twice')).toEqual(idsOf(model.refunds.filter(model.isPaidTwice)));
      const showsExcess = queue.some(({ status, excessMinor }) => status === 'succeeded' && excessMinor > 0);
      expect(showsExcess).toBe(model.refunded() > PAID);
      for (const { trouble } of queue) met.add(trouble);
    }
    const asked = desk.platform.received('refund.create').map(({ data }) => data);
    expect(idsOf(asked.filter(({ transactionId }) => transactionId === payment.id))).toEqual(
      idsOf(model.refunds.filter(({ adminId }) => adminId)),
    );
  });
  await fc.assert(followsModel, { seed: 7, numRuns: 25 });
  expect([...met].sort()).toEqual(['failed', 'over_refunded', 'paid_twice']);
}, 120_000);
