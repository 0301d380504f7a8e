import { z } from 'zod';
import { pageOf, PageQuery } from '../core/lists';
import { ReportQuery } from './metrics';
import { ReportDates } from '../core/periods';

export const EarningsQuery = ReportQuery.extend(PageQuery.shape);
export type EarningsQuery = z.infer<typeof EarningsQuery>;

export const EarningsFigures = z.object({
  volumeMinor: z.int(),
  txCount: z.int(),
  isvEarningsMinor: z.int(),
  /** Captured payments that came with no ISV fee. Their fee is never estimated. */
  noFeeCount: z.int(),
});
export type EarningsFigures = z.infer<typeof EarningsFigures>;

export const MerchantEarnings = EarningsFigures.extend({ merchantId: z.string(), merchantName: z.string() });
export type MerchantEarnings = z.infer<typeof MerchantEarnings>;

/** `GET /earnings`: merchants with a captured payment in the period, largest volume first. */
export const EarningsPage = pageOf(MerchantEarnings).extend({
  ...ReportDates.shape,
  currency: z.string(),
  /** What the switcher offers, the reporting currency first. */
  currencies: z.array(z.string()),
  /** Over all merchants. On the first page only. */
  totals: EarningsFigures.optional(),
});
export type EarningsPage = z.infer<typeof EarningsPage>;
