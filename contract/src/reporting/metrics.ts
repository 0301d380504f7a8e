import { z } from 'zod';
import { Currency } from '../core/money';
import { Comparison, DatesQuery, ReportPeriod } from '../core/periods';
import { Timestamp } from '../core/values';

/** Without a currency, the reporting currency. */
export const ReportQuery = DatesQuery.extend({ currency: Currency.optional() });
export type ReportQuery = z.infer<typeof ReportQuery>;

/** Without `compare`, the period before. */
export const ComparedQuery = ReportQuery.extend({ compare: Comparison.optional() });
export type ComparedQuery = z.infer<typeof ComparedQuery>;

const PaymentFigures = z.object({
  /** Volume less the refunds made in the period, so it can be negative. */
  revenueMinor: z.int(),
  volumeMinor: z.int(),
  refundedMinor: z.int(),
  txCount: z.int(),
  successRate: z.number().nullable(),
});
export type PaymentFigures = z.infer<typeof PaymentFigures>;

export const MetricSnapshot = PaymentFigures.extend({
  /** Null for a range of days. */
  period: ReportPeriod.nullable(),
  currency: z.string(),
  /** What the switcher offers, the reporting currency first. */
  currencies: z.array(z.string()),
  previous: PaymentFigures,
  activeMerchants: z.int(),
  mrrMinor: z.int(),
  mrrCurrency: z.string(),
  devicesOnline: z.int(),
  /** When the newest payment was made, in any currency and whatever the period. */
  lastPaymentAt: Timestamp.nullable(),
  generatedAt: Timestamp,
});
export type MetricSnapshot = z.infer<typeof MetricSnapshot>;
