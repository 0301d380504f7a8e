import { formatDecimal } from '../core/money';
import type { Dispute } from './disputes';
import type { Refund } from './refunds';
import { isCaptured, type Transaction } from './transactions';

type Share = 'amountMinor' | 'status';

const total = (shares: readonly { amountMinor: number }[]): number =>
  shares.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/** What the cardholder's bank has taken back, or may yet. */
export const disputedMinor = (disputes: readonly Pick<Dispute, Share>[]): number =>
  total(disputes.filter(({ status }) => status !== 'won'));

export const pendingMinor = (refunds: readonly Pick<Refund, Share>[]): number =>
  total(refunds.filter(({ status }) => status === 'pending'));

/** Pending refunds hold their share, so that two refunds in flight cannot exceed the payment. */
export function refundableMinor(
  payment: Pick<Transaction, Share>,
  refunds: readonly Pick<Refund, Share>[],
  disputes: readonly Pick<Dispute, Share>[],
): number {
  if (!isCaptured(payment.status)) return 0;
  const held = total(refunds.filter(({ status }) => status !== 'failed')) + disputedMinor(disputes);
  return Math.max(0, payment.amountMinor - held);
}

export const exceedsRefundableMessage = (refundable: number, currency: string): string =>
  `Amount exceeds refundable ${formatDecimal(refundable, currency)} ${currency}`;
