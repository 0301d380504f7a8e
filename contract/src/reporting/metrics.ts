import { z } from 'zod';
import { Currency } from '../core/money';
import { Period } from '../core/periods';
import { Timestamp } from '../core/values';

/** Without a currency, the reporting currency. */
export const ReportQuery = z.object({ period: Period.default('today'), currency: Currency.optional() });
export type ReportQuery = z.infer<typeof ReportQuery>;

const PaymentFigures = z.object({
  revenueMinor: z.int(),
  volumeMinor: z.int(),
  refundedMinor: z.int(),
  txCount: z.int(),
  successRate: z.number().nullable(),
});
export type PaymentFigures = z.infer<typeof PaymentFigures>;

export const MetricSnapshot = PaymentFigures.extend({
  period: Period,
  currency: z.string(),
  /** What the switcher offers, the reporting currency first. */
  currencies: z.array(z.string()),
  previous: PaymentFigures,
  activeMerchants: z.int(),
  mrrMinor: z.int(),
  mrrCurrency: z.string(),
  devicesOnline: z.int(),
  generatedAt: Timestamp,
});
export type MetricSnapshot = z.infer<typeof MetricSnapshot>;
