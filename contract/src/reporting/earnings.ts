import { z } from 'zod';
import { pageOf, PageQuery } from '../core/lists';
import { ReportQuery } from './metrics';
import { ReportDates } from '../core/periods';
import { soughtText } from '../core/values';

/** `q` is merchant search. */
export const EarningsFilters = ReportQuery.extend({ q: soughtText(200).optional() });
export type EarningsFilters = z.infer<typeof EarningsFilters>;

export const EarningsQuery = EarningsFilters.extend(PageQuery.shape);
export type EarningsQuery = z.infer<typeof EarningsQuery>;

export const EarningsFigures = z.object({
  volumeMinor: z.int(),
  txCount: z.int(),
  /** The succeeded refunds made in the period, whenever their payments were. */
  refundedMinor: z.int(),
  isvEarningsMinor: z.int(),
  /** Captured payments that came with no ISV fee. Their fee is never estimated. */
  noFeeCount: z.int(),
});
export type EarningsFigures = z.infer<typeof EarningsFigures>;

export const MerchantEarnings = EarningsFigures.extend({ merchantId: z.string(), merchantName: z.string() });
export type MerchantEarnings = z.infer<typeof MerchantEarnings>;

/** `GET /earnings`: merchants with a captured payment or a refund in the period, largest volume first. */
export const EarningsPage = pageOf(MerchantEarnings).extend({
  ...ReportDates.shape,
  currency: z.string(),
  /** What the switcher offers, the reporting currency first. */
  currencies: z.array(z.string()),
  /** Over every merchant of the list, so they follow `q`. On the first page only. */
  totals: EarningsFigures.optional(),
  /** How many merchants the list has. On the first page only. */
  total: z.int().optional(),
});
export type EarningsPage = z.infer<typeof EarningsPage>;
