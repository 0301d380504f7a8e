import { type Refund, refundEndpoints, transactionEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const transactionsApi = callsTo(transactionEndpoints);
export const refundsApi = callsTo(refundEndpoints);

/** A new refund or, with `retryOf`, the retry of a failed one. */
export interface RefundOrder extends Pick<Refund, 'transactionId' | 'amountMinor' | 'currency' | 'reason'> {
  retryOf?: string;
}

export function sendRefund(order: RefundOrder, key: string, signal: AbortSignal): Promise<Refund> {
  const { transactionId, amountMinor, reason, retryOf } = order;
  return retryOf
    ? refundsApi.retry({ id: retryOf }, { key, signal })
    : transactionsApi.refund({ id: transactionId, amountMinor, reason }, { key, signal });
}

/** The refund that this admin made with a key, or null if the server has none. */
export const findRefund = async (id: string, key: string, signal?: AbortSignal) =>
  (await transactionsApi.listRefunds({ id, key }, { signal })).items[0] ?? null;
