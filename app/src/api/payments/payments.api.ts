import type {
  DismissRequest,
  Filters,
  Page,
  Refund,
  Transaction,
  TransactionDetail,
  TransactionQuery,
  FailedRefund,
} from '@payments-admin/contract';
import { api, path } from '../client';

/** A new refund or, with `retryOf`, the retry of a failed one. */
export interface RefundOrder extends Pick<Refund, 'transactionId' | 'amountMinor' | 'currency' | 'reason'> {
  retryOf?: string;
}

export const listTransactions = (filters: Filters<TransactionQuery>, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<Transaction>>('/transactions', { ...filters, cursor }, signal);

export const getTransaction = (id: string, signal?: AbortSignal) =>
  api.get<TransactionDetail>(path`/transactions/${id}`, {}, signal);

export function sendRefund(order: RefundOrder, key: string, signal: AbortSignal): Promise<Refund> {
  const { transactionId, amountMinor, reason, retryOf } = order;
  const config = { headers: { 'Idempotency-Key': key }, signal };
  return retryOf
    ? api.post(path`/refunds/${retryOf}/retry`, {}, config)
    : api.post(path`/transactions/${transactionId}/refunds`, { amountMinor, reason }, config);
}

/** The refund that this admin made with a key, or null if the server has none. */
export async function findRefund(transactionId: string, key: string, signal?: AbortSignal) {
  const { items } = await api.get<Page<Refund>>(
    path`/transactions/${transactionId}/refunds`,
    { key },
    signal,
  );
  return items[0] ?? null;
}

export const listFailedRefunds = (cursor?: string, signal?: AbortSignal) =>
  api.get<Page<FailedRefund>>('/failed-refunds', { cursor }, signal);

export const dismissRefund = (id: string, dismissal: DismissRequest) =>
  api.post<Refund>(path`/refunds/${id}/dismiss`, dismissal);
