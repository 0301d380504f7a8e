import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { AmountMinor } from '../core/money';
import { ClientKey, OptionalReason, RecordId, Timestamp } from '../core/values';
import { Dispute } from './disputes';
import { LedgerFilters } from './filters';

export const RefundStatus = z.enum(['pending', 'succeeded', 'failed']);
export type RefundStatus = z.infer<typeof RefundStatus>;

export const Refund = z.object({
  id: z.string(),
  /** The platform's own id for a refund made in the console, if its reply gave one. */
  platformId: z.string().nullable(),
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
  /** It is pending, and the platform's last answer was to turn the request down. */
  refused: z.boolean(),
  /** It failed, and another refund has taken its place. */
  redone: z.boolean(),
  /** The failed refund that this one repeats. */
  retryOf: z.string().nullable(),
  createdAt: Timestamp,
});
export type Refund = z.infer<typeof Refund>;

const BalanceSeen = z.object({
  /** The payment's balance as the admin saw it. If it has changed, the refund is refused with `conflict`. */
  refundableMinor: z.int().min(0).nullish(),
});
export type BalanceSeen = z.infer<typeof BalanceSeen>;

export const RetryRequest = BalanceSeen.nullish();
export type RetryRequest = z.input<typeof RetryRequest>;

export const RefundRequest = BalanceSeen.extend({ amountMinor: AmountMinor, reason: OptionalReason });
export type RefundRequest = z.input<typeof RefundRequest>;

/** The refund that an attempt made, or null: it made none, and now never will. */
export const CancelledAttempt = z.object({ refund: Refund.nullable() });
export type CancelledAttempt = z.infer<typeof CancelledAttempt>;

export const PaymentRefundsQuery = PageQuery.extend({ key: ClientKey.optional() });
export type PaymentRefundsQuery = z.infer<typeof PaymentRefundsQuery>;

/** The `adminId` filter's value for refunds made outside the console. */
export const NO_ADMIN = 'none';

/** Its dates and amounts are the refund's own, not its payment's. */
export const RefundFilters = LedgerFilters.extend({ status: anyOf(RefundStatus), adminId: anyOf(RecordId) });
export type RefundFilters = z.infer<typeof RefundFilters>;

export const RefundQuery = RefundFilters.extend(PageQuery.shape);
export type RefundQuery = z.infer<typeof RefundQuery>;

export const ListedRefund = Refund.extend({ merchantId: z.string(), merchantName: z.string() });
export type ListedRefund = z.infer<typeof ListedRefund>;

/** An admin who has made a refund. */
export const RefundMaker = z.object({ id: z.string(), name: z.string() });
export type RefundMaker = z.infer<typeof RefundMaker>;

/** Why a refund is in the failed-refund queue. Only a `failed` one can be retried. */
export const RefundTrouble = z.enum(['failed', 'stuck', 'refused', 'over_refunded', 'paid_twice']);
export type RefundTrouble = z.infer<typeof RefundTrouble>;

export const FailedRefund = ListedRefund.extend({
  trouble: RefundTrouble,
  /** The payment's amount, what is left of it to refund, and by how much its succeeded refunds exceed it. */
  paidMinor: z.int(),
  refundableMinor: z.int(),
  excessMinor: z.int(),
  /** The payment's other refunds that are pending or have succeeded. */
  otherRefunds: z.array(Refund),
  disputes: z.array(Dispute),
});
export type FailedRefund = z.infer<typeof FailedRefund>;

export const DismissRequest = z.object({
  reason: OptionalReason,
  /** What the admin saw. Another trouble or a larger excess is refused with `conflict`. */
  trouble: RefundTrouble.optional(),
  excessMinor: z.int().min(0).optional(),
});
export type DismissRequest = z.input<typeof DismissRequest>;
export type Dismissal = z.output<typeof DismissRequest>;
