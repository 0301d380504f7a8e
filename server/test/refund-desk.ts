import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { startConsole } from './console';
import { aPayment, uniqueId } from './records';

/** A console with the moves that staff and the platform can make on a payment. Each test gets a new `admin`. */
export async function startRefundDesk(options) {
  const server = await startConsole(options);
  const { clock, platform, ingest } = server;
  const merchantId = await server.addMerchant();
  const admin = {};
  beforeEach(async () => {
    platform.behave();
    Object.assign(admin, await server.signIn());
  });

  const keyed = (key = randomUUID()) => ({ 'idempotency-key': key });
  const tick = () => {
    clock.advance(1);
    return clock.now().toISOString();
  };

  return {
    ...server,
    admin,
    async paid(amountMinor = 5000, fields = {}) {
      const payment = aPayment({ merchantId, amountMinor, ...fields });
      await ingest('transactions', payment);
      return payment;
    },
    /** Takes an amount, or a whole request. */
    refund: (payment, request, key, by = admin) =>
      by.post(
        `/transactions/${payment.id}/refunds`,
        request?.amountMinor ? request : { amountMinor: request },
        keyed(key),
      ),
    cancel: (payment, key) => admin.post(`/transactions/${payment.id}/refunds/cancel`, undefined, keyed(key)),
    retry: (failed, seen) => admin.post(`/refunds/${failed.id}/retry`, seen, keyed()),
    dismiss: (failed, seen = {}) => admin.post(`/refunds/${failed.id}/dismiss`, seen),
    detail: (payment) => admin.read(`/transactions/${payment.id}`),
    audited: async (payment) => (await admin.read(`/audit?targetId=${payment.id}`)).items,
    queued: async (payment) =>
      (await admin.read('/failed-refunds?limit=100')).items.filter(
        (item) => item.transactionId === payment.id,
      ),
    answerWith: (answer) => (platform.answer = () => answer),
    /** The platform ingests a refund's status, a second later. */
    report: ({ id, transactionId, amountMinor, createdAt }, status) =>
      ingest('refunds', { id, transactionId, amountMinor, createdAt, status, updatedAt: tick() }),
    async dispute(payment, amountMinor, status, id = uniqueId('dp')) {
      const record = {
        id,
        transactionId: payment.id,
        amountMinor,
        status,
        createdAt: payment.createdAt,
        updatedAt: tick(),
      };
      await ingest('disputes', record);
      return record;
    },
  };
}
