import type { TimelineEvent, Transaction, TransactionDetail } from '@payments-admin/contract';
import type { Db } from '../../core/db/tables';
import { notFound } from '../../core/refusal';
import { readBalance } from './balance';

export const selectTransactions = (db: Db) =>
  db
    .selectFrom('transactions')
    .innerJoin('merchants', 'merchants.id', 'transactions.merchantId')
    .selectAll('transactions')
    .select('merchants.tradingName as merchantName');

async function timelineOf(db: Db, payment: Transaction): Promise<TimelineEvent[]> {
  const events = await db
    .selectFrom('timelineEvents')
    .selectAll()
    .where('transactionId', '=', payment.id)
    .orderBy('at')
    .orderBy('id')
    .execute();
  if (events.some(({ type }) => type === 'created')) return events;
  const { id: transactionId, createdAt: at, amountMinor } = payment;
  return [{ transactionId, type: 'created', at, detail: '', amountMinor }, ...events];
}

export function readTransaction(db: Db, id: string): Promise<TransactionDetail> {
  // One snapshot, so that the balance always agrees with the refunds shown.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const payment = await selectTransactions(tx).where('transactions.id', '=', id).executeTakeFirst();
      if (!payment) throw notFound('transaction');
      return { ...payment, ...(await readBalance(tx, payment)), timeline: await timelineOf(tx, payment) };
    });
}
