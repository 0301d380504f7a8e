import { ACCESS, formatMoney } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/db/tables';
import { notifyOfMerchants } from '../notifications/merchant-events';

// Null for a payment that has no refund.
const claimedMinor = sql<number | null>`
  (select sum(amount_minor) from refunds where transaction_id = transactions.id and status <> 'failed')
  + (select sum(amount_minor) from disputes where transaction_id = transactions.id and status <> 'won')`;

/** Tells staff of disputes that claim money which has already been refunded, since no hold can stop those. */
export async function notifyOfDisputes(context: Context, tx: Tx, ids: string[]): Promise<void> {
  const disputes = await tx
    .selectFrom('disputes')
    .innerJoin('transactions', 'transactions.id', 'disputes.transactionId')
    .selectAll('disputes')
    .select(['merchantId', 'currency'])
    .where(isAnyOf('disputes.id', ids))
    .where('disputes.status', '<>', 'won')
    .whereRef(claimedMinor, '>', 'transactions.amountMinor')
    .execute();
  const events = disputes.map(
    ({ id, status, merchantId, transactionId, amountMinor, currency, updatedAt }) => ({
      key: `dispute:${id}:${status}`,
      title: status === 'lost' ? 'Refunded payment charged back' : 'Refunded payment disputed',
      merchantId,
      detail: `a dispute of ${formatMoney(amountMinor, currency)} and the refunds come to more than was paid`,
      targetRoute: `/transactions/${transactionId}`,
      audience: ACCESS.refund,
      at: updatedAt,
    }),
  );
  await notifyOfMerchants(context, tx, events);
}
