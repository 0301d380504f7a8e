import { z } from 'zod';
import { MerchantEarnings } from './earnings';
import { anyOf, pageOf, PageQuery } from '../core/lists';
import { ReportQuery } from './metrics';
import { ComparedDates, ReportDates } from '../core/periods';
import { TransactionSource } from '../payments/transactions';
import { anyText, Timestamp } from '../core/values';

/** `volumeMinor`, `txCount` and `refundedMinor` are of captured payments. Pending ones count nowhere. */
export const Activity = z.object({
  volumeMinor: z.int(),
  txCount: z.int(),
  failedCount: z.int(),
  refundedMinor: z.int(),
});
export type Activity = z.infer<typeof Activity>;

export const ComparedActivity = Activity.extend({ previous: Activity });
export type ComparedActivity = z.infer<typeof ComparedActivity>;

/** Without a currency, every currency, each in rows of its own. */
export const GeoQuery = ReportQuery.extend({ source: anyOf(TransactionSource) });
export type GeoQuery = z.infer<typeof GeoQuery>;

/** A place with a captured or failed payment in either period. A null country or region is not known. */
export const GeoRow = ComparedActivity.extend({
  country: z.string().nullable(),
  region: z.string().nullable(),
  currency: z.string(),
});
export type GeoRow = z.infer<typeof GeoRow>;

/** `GET /analytics/geo`: rows by currency, then largest volume first. */
export const GeoReport = ComparedDates.extend({
  rows: z.array(GeoRow),
  /** What the switcher offers, the reporting currency first. */
  currencies: z.array(z.string()),
});
export type GeoReport = z.infer<typeof GeoReport>;

/**
 * Without a currency, the reporting currency. Without a region, the whole country, and without a country,
 * everywhere. `UNKNOWN_PLACE` stands for a row's null.
 */
export const PlaceQuery = GeoQuery.extend({
  country: anyText(100).optional(),
  region: anyText(100).optional(),
});
export type PlaceQuery = z.infer<typeof PlaceQuery>;

export const TrendStep = z.enum(['hour', 'day', 'month']);
export type TrendStep = z.infer<typeof TrendStep>;

/** One local hour, day or month. The last of a period is cut short where the period ends. */
export const TrendPoint = Activity.extend({
  from: Timestamp,
  to: Timestamp,
  /** The start on the reporting zone's clock, as `2026-07-02T14:00`. */
  localStart: z.string(),
});
export type TrendPoint = z.infer<typeof TrendPoint>;

/** `GET /analytics/geo/trend` */
export const PlaceTrend = ComparedDates.extend({
  currency: z.string(),
  step: TrendStep,
  /** Oldest first, with no gaps. Around a clock change the two periods may differ by an hour's point. */
  points: z.array(TrendPoint),
  previousPoints: z.array(TrendPoint),
  /** The sources with activity in either period, largest volume first. */
  sources: z.array(ComparedActivity.extend({ source: TransactionSource })),
});
export type PlaceTrend = z.infer<typeof PlaceTrend>;

/** Largest volume first, or most failed payments first. */
export const PlaceMerchantOrder = z.enum(['volume', 'failed']);
export type PlaceMerchantOrder = z.infer<typeof PlaceMerchantOrder>;

export const PlaceMerchantQuery = PlaceQuery.extend({
  ...PageQuery.shape,
  sort: PlaceMerchantOrder.default('volume'),
});
export type PlaceMerchantQuery = z.infer<typeof PlaceMerchantQuery>;

export const PlaceMerchant = MerchantEarnings.extend({ failedCount: z.int() });
export type PlaceMerchant = z.infer<typeof PlaceMerchant>;

/** `GET /analytics/geo/merchants`: those with a captured or failed payment there in the period. */
export const PlaceMerchantPage = pageOf(PlaceMerchant).extend({ ...ReportDates.shape, currency: z.string() });
export type PlaceMerchantPage = z.infer<typeof PlaceMerchantPage>;
