import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { Dispute } from './disputes';
import { LedgerFilters } from './filters';
import { Refund } from './refunds';
import { anyText, Timestamp } from '../core/values';
import { SentPlace } from '../places/places';

export const TransactionSource = z.enum(['booking', 'pos', 'collect', 'online', 'hardware']);
export type TransactionSource = z.infer<typeof TransactionSource>;

export const TransactionStatus = z.enum(['pending', 'succeeded', 'failed', 'partially_refunded', 'refunded']);
export type TransactionStatus = z.infer<typeof TransactionStatus>;

/** The payments whose money was taken. Only these can be refunded, or count in a report's volume. */
export const CAPTURED_STATUSES: readonly TransactionStatus[] = [
  'succeeded',
  'partially_refunded',
  'refunded',
];

export const isCaptured = (status: TransactionStatus): boolean => CAPTURED_STATUSES.includes(status);

/** The filter value for payments whose country or region is not known. */
export const UNKNOWN_PLACE = 'unknown';

export const Transaction = z.object({
  id: z.string(),
  merchantId: z.string(),
  merchantName: z.string(),
  source: TransactionSource,
  amountMinor: z.int(),
  refundedMinor: z.int(),
  currency: z.string(),
  status: TransactionStatus,
  country: z.string().nullable(),
  region: z.string().nullable(),
  isvFeeMinor: z.int().nullable(),
  cardBrand: z.string().nullable(),
  cardLast4: z.string().nullable(),
  /** The merchant's order or receipt number. */
  reference: z.string().nullable(),
  declineCode: z.string().nullable(),
  createdAt: Timestamp,
});
export type Transaction = z.infer<typeof Transaction>;

/**
 * `type` is the platform's own word, or one of ours: `created`, `refund_requested`, `refund_succeeded`,
 * `refund_failed`, `dispute_opened`, `dispute_won` and `dispute_lost`. Ours carry an amount.
 */
export const TimelineEvent = z.object({
  transactionId: z.string(),
  type: z.string(),
  at: Timestamp,
  detail: z.string(),
  amountMinor: z.int().nullable(),
});
export type TimelineEvent = z.infer<typeof TimelineEvent>;

export const TransactionDetail = Transaction.extend({
  ...SentPlace.shape,
  refundableMinor: z.int(),
  refunds: z.array(Refund),
  disputes: z.array(Dispute),
  timeline: z.array(TimelineEvent),
});
export type TransactionDetail = z.infer<typeof TransactionDetail>;

/** Room for a pasted message with an ID somewhere in it. */
export const MAX_PAYMENT_SEARCH_LENGTH = 500;

export const TransactionFilters = LedgerFilters.extend({
  q: z
    .string()
    .trim()
    .max(MAX_PAYMENT_SEARCH_LENGTH, `Use at most ${MAX_PAYMENT_SEARCH_LENGTH} characters`)
    .optional(),
  source: anyOf(TransactionSource),
  status: anyOf(TransactionStatus),
  country: anyOf(anyText(100)),
  // One value, since a region's name may hold a comma.
  region: anyText(100).optional(),
});
export type TransactionFilters = z.infer<typeof TransactionFilters>;

export const TransactionQuery = TransactionFilters.extend(PageQuery.shape);
export type TransactionQuery = z.infer<typeof TransactionQuery>;
