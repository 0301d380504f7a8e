import { refundableMinor, type Transaction, type TransactionDetail } from '@payments-admin/contract';
import { isAnyOf } from '../../core/db/expressions';
import type { Db } from '../../core/db/tables';
import { selectRefunds } from './refund-read';

type Payment = Pick<Transaction, 'id' | 'amountMinor' | 'status'>;
export type Balance = Pick<TransactionDetail, 'refundableMinor' | 'refunds' | 'disputes'>;

/** Reads the refunds and disputes of some payments, and gives a function that works out each one's balance. */
export async function readBalances(db: Db, paymentIds: string[]): Promise<(payment: Payment) => Balance> {
  const allRefunds = await selectRefunds(db)
    .where(isAnyOf('transactionId', paymentIds))
    .orderBy('refunds.createdAt')
    .orderBy('refunds.arrival')
    .orderBy('refunds.id')
    .execute();
  const allDisputes = await db
    .selectFrom('disputes')
    .selectAll()
    .where(isAnyOf('transactionId', paymentIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  return (payment) => {
    const refunds = allRefunds.filter(({ transactionId }) => transactionId === payment.id);
    const disputes = allDisputes.filter(({ transactionId }) => transactionId === payment.id);
    return { refundableMinor: refundableMinor(payment, refunds, disputes), refunds, disputes };
  };
}

export const readBalance = async (db: Db, payment: Payment): Promise<Balance> =>
  (await readBalances(db, [payment.id]))(payment);
