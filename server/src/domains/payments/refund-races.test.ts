import { describe, expect, test } from 'vitest';
import { createDatabase, POSTGRES_URL, query } from '../../../test/databases';
import { aRefund } from '../../../test/records';
import { startRefundDesk } from '../../../test/refund-desk';

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

describe.skipIf(!POSTGRES_URL).each(['read committed', 'repeatable read'])(
  'on a database that defaults to %s',
  async (level) => {
    async function start() {
      const databaseUrl = await createDatabase();
      const name = new URL(databaseUrl).pathname.slice(1);
      await query(databaseUrl, `alter database ${name} set default_transaction_isolation = '${level}'`);
      return startRefundDesk({ databaseUrl });
    }
    const { paid, refund, cancel, retry, detail, queued, report, answerWith, ...desk } = POSTGRES_URL
      ? await start()
      : {};

    test('one of ten full refunds is sent', async () => {
      const payment = await paid(10_000);
      expect(statusesOf(await times(10, () => refund(payment, 10_000)))).toEqual([
        201,
        ...Array(9).fill(422),
      ]);
      const sent = desk.platform
        .received('refund.create')
        .filter(({ data }) => data.transactionId === payment.id);
      expect(sent).toHaveLength(1);
    });

    test('one of ten small refunds against the same balance is made', async () => {
      const payment = await paid();
      const replies = await times(10, () => refund(payment, { amountMinor: 100, refundableMinor: 5000 }));
      expect(statusesOf(replies)).toEqual([201, ...Array(9).fill(409)]);
    });

    test('a refund and its cancel agree on whether it was made', () =>
      times(10, async (index) => {
        const payment = await paid();
        const [sent, cancelled] = await Promise.all([
          refund(payment, 2000, `key${index}`),
          cancel(payment, `key${index}`),
        ]);
        const made = cancelled.body.refund;
        expect(sent.status).toBe(made ? 201 : 409);
        expect((await detail(payment)).refunds).toMatchObject(made ? [{ id: made.id }] : []);
      }));

    test('retries that race a late success are refused, or one is made and queued as paid twice', async () => {
      answerWith({ body: { status: 'failed' } });
      const declined = await times(6, async () => (await refund(await paid(), 2000)).body);
      desk.platform.behave();
      for (const failed of declined) {
        const payment = { id: failed.transactionId };
        const [replies] = await Promise.all([times(2, () => retry(failed)), report(failed, 'succeeded')]);
        const wasRetried = statusesOf(replies)[0] === 201;
        expect((await detail(payment)).refundedMinor).toBe(wasRetried ? 4000 : 2000);
        expect(await queued(payment)).toMatchObject(wasRetried ? [{ trouble: 'paid_twice' }] : []);
      }
    });

    test("a reply that races the platform's copy leaves one refund, counted once", async () => {
      const refundedToday = async () => (await desk.admin.read('/metrics?period=today')).refundedMinor;
      desk.clock.advance(1);
      const before = await refundedToday();
      const copies = [];
      desk.platform.answer = ({ data: { transactionId, amountMinor } }) => {
        const copy = aRefund({ transactionId, amountMinor });
        copies.push(desk.ingest('refunds', copy));
        return { body: { status: 'succeeded', refundId: copy.id } };
      };
      const payments = await times(10, () => paid());
      await Promise.all(payments.map((payment) => refund(payment, 2000)));
      await Promise.all(copies);

      for (const payment of payments) {
        expect(await detail(payment)).toMatchObject({
          refundedMinor: 2000,
          refunds: [{ status: 'succeeded' }],
        });
      }
      desk.clock.advance(1);
      expect(await refundedToday()).toBe(before + 20_000);
    });

    test('a payment that is resent in another currency as it is refunded keeps the one that was sent', () =>
      times(6, async () => {
        const payment = await paid();
        const resent = { ...payment, currency: 'EUR', updatedAt: desk.clock.now().toISOString() };
        const [{ body }] = await Promise.all([refund(payment, 2000), desk.tryIngest('transactions', resent)]);
        expect(desk.platform.received('refund.create', body.id)[0].data.currency).toBe(
          (await detail(payment)).currency,
        );
      }));
  },
);
