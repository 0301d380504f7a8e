import { type Refund, refundEndpoints, transactionEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const transactionsApi = callsTo(transactionEndpoints);
export const refundsApi = callsTo(refundEndpoints);

/** A new refund or, with `retryOf`, the retry of a failed one. */
export interface RefundOrder extends Pick<Refund, 'transactionId' | 'amountMinor' | 'currency' | 'reason'> {
  key: string;
  retryOf?: string;
  /** The balance that the admin saw. An order stored by 0.1.0 has none. */
  refundableMinor?: number;
}

export function sendRefund(order: RefundOrder, signal: AbortSignal): Promise<Refund> {
  const { key, transactionId, amountMinor, reason, retryOf, refundableMinor } = order;
  return retryOf
    ? refundsApi.retry({ id: retryOf, refundableMinor }, { key, signal })
    : transactionsApi.refund({ id: transactionId, amountMinor, reason, refundableMinor }, { key, signal });
}

export const findRefund = async (
  { transactionId: id, key }: RefundOrder,
  signal: AbortSignal,
): Promise<Refund | undefined> => (await transactionsApi.listRefunds({ id, key }, { signal })).items[0];

/** Gives the refund if the order has made one. After null it never can. */
export const cancelRefund = async ({ transactionId: id, key }: RefundOrder): Promise<Refund | null> =>
  (await transactionsApi.cancelRefund({ id }, { key })).refund;
