import { z } from 'zod';
import { PageQuery } from '../core/lists';
import { AmountMinor, formatDecimal } from '../core/money';
import { ClientKey, OptionalReason, Timestamp } from '../core/values';

export const RefundStatus = z.enum(['pending', 'succeeded', 'failed']);
export type RefundStatus = z.infer<typeof RefundStatus>;

export const Refund = z.object({
  id: z.string(),
  transactionId: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  reason: z.string().nullable(),
  /** Null for a refund made outside the console. */
  adminId: z.string().nullable(),
  adminName: z.string().nullable(),
  status: RefundStatus,
  /** The platform's explanation of a failure or refusal. */
  detail: z.string().nullable(),
  createdAt: Timestamp,
});
export type Refund = z.infer<typeof Refund>;

export const RefundRequest = z.object({ amountMinor: AmountMinor, reason: OptionalReason });
export type RefundRequest = z.input<typeof RefundRequest>;

export const RefundQuery = PageQuery.extend({ key: ClientKey.optional() });
export type RefundQuery = z.infer<typeof RefundQuery>;

/** Why a refund is in the failed-refund queue. Only a `failed` one can be retried. */
export const RefundTrouble = z.enum(['failed', 'stuck', 'refused', 'over_refunded']);
export type RefundTrouble = z.infer<typeof RefundTrouble>;

export const FailedRefund = Refund.extend({
  trouble: RefundTrouble,
  merchantId: z.string(),
  merchantName: z.string(),
});
export type FailedRefund = z.infer<typeof FailedRefund>;

export const DismissRequest = z.object({ reason: OptionalReason });
export type DismissRequest = z.input<typeof DismissRequest>;

/** Pending refunds hold their share, so that two refunds in flight cannot exceed the payment. */
export function refundableMinor(
  paidMinor: number,
  refunds: readonly Pick<Refund, 'amountMinor' | 'status'>[],
): number {
  const held = refunds.reduce(
    (sum, refund) => sum + (refund.status === 'failed' ? 0 : refund.amountMinor),
    0,
  );
  return Math.max(0, paidMinor - held);
}

export const exceedsRefundableMessage = (refundable: number, currency: string): string =>
  `Amount exceeds refundable ${formatDecimal(refundable, currency)} ${currency}`;
