import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { RecordId } from '../core/values';

export const RoyaltyPeriod = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^\d{4}(-(0[1-9]|1[0-2]|Q[1-4]))?$/, 'Use a month, quarter or year, like 2026-07, 2026-Q3 or 2026');

export const RoyaltyLine = z.object({
  franchiseId: z.string(),
  franchiseName: z.string(),
  period: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
});
export type RoyaltyLine = z.infer<typeof RoyaltyLine>;

export const RoyaltyFilters = z.object({ franchiseId: anyOf(RecordId), period: anyOf(RoyaltyPeriod) });
export const RoyaltyQuery = PageQuery.extend(RoyaltyFilters.shape);

export const RoyaltySummary = z.object({
  /** Under the filters, one for each currency. */
  totals: z.array(z.object({ currency: z.string(), amountMinor: z.number() })),
  /** Every period that has a figure, newest first. */
  periods: z.array(z.string()),
});
export type RoyaltySummary = z.infer<typeof RoyaltySummary>;
