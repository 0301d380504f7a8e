import { z } from 'zod';
import { MerchantEarnings } from './earnings';
import { anyOf, pageOf, PageQuery } from '../core/lists';
import { ComparedQuery } from './metrics';
import { ComparedDates, ReportDates } from '../core/periods';
import { TransactionSource } from '../payments/transactions';
import { anyText, soughtText, Timestamp } from '../core/values';

/**
 * `volumeMinor` and `txCount` are of captured payments; pending ones count nowhere. `refundedMinor` is the succeeded
 * refunds made in the period, in their payments' place and source.
 */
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
export const GeoQuery = ComparedQuery.extend({ source: anyOf(TransactionSource) });
export type GeoQuery = z.infer<typeof GeoQuery>;

/** The `region` of the row that holds a country's long tail of unlisted regions. Filters take it like any other. */
export const OTHER_REGIONS = '~other';

/** A place with a captured or failed payment, or a refund, in either period. A null country or region is not known. */
export const GeoRow = ComparedActivity.extend({
  country: z.string().nullable(),
  region: z.string().nullable(),
  currency: z.string(),
  /** How many regions the `OTHER_REGIONS` row holds. */
  foldedRegions: z.int().optional(),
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

/** `q` is part of a region's name. */
export const OtherRegionQuery = GeoQuery.extend({
  ...PageQuery.shape,
  country: anyText(100),
  q: soughtText(100).optional(),
});
export type OtherRegionQuery = z.infer<typeof OtherRegionQuery>;

/** `GET /analytics/geo/regions`: what a country's `OTHER_REGIONS` row holds in one currency, largest volume first. */
export const OtherRegionPage = pageOf(GeoRow).extend({ ...ComparedDates.shape, total: z.int() });
export type OtherRegionPage = z.infer<typeof OtherRegionPage>;

/** Hours for up to 2 days, days for up to 92, and months beyond. */
export const TrendStep = z.enum(['hour', 'day', 'month']);
export type TrendStep = z.infer<typeof TrendStep>;

/** One local hour, day or month. The first and last are cut short where the period starts and ends. */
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
  /** Oldest first, with no gaps. The two periods may differ in their number of points. */
  points: z.array(TrendPoint),
  previousPoints: z.array(TrendPoint),
  /** The sources with activity in either period, largest volume first. */
  sources: z.array(ComparedActivity.extend({ source: TransactionSource })),
});
export type PlaceTrend = z.infer<typeof PlaceTrend>;

/** Largest volume first, or most failed payments first. */
export const PlaceMerchantOrder = z.enum(['volume', 'failed']);
export type PlaceMerchantOrder = z.infer<typeof PlaceMerchantOrder>;

export const PlaceMerchantFilters = PlaceQuery.extend({ sort: PlaceMerchantOrder.default('volume') });
export type PlaceMerchantFilters = z.infer<typeof PlaceMerchantFilters>;

export const PlaceMerchantQuery = PlaceMerchantFilters.extend(PageQuery.shape);
export type PlaceMerchantQuery = z.infer<typeof PlaceMerchantQuery>;

export const PlaceMerchant = MerchantEarnings.extend({ failedCount: z.int() });
export type PlaceMerchant = z.infer<typeof PlaceMerchant>;

/** `GET /analytics/geo/merchants`: those with a captured or failed payment, or a refund, there in the period. */
export const PlaceMerchantPage = pageOf(PlaceMerchant).extend({
  ...ReportDates.shape,
  currency: z.string(),
  /** How many merchants the list has. On the first page only. */
  total: z.int().optional(),
});
export type PlaceMerchantPage = z.infer<typeof PlaceMerchantPage>;
