import { z } from 'zod';
import { Timestamp } from './values';

export const Period = z.enum(['today', '7d', '30d', '12m']);
export type Period = z.infer<typeof Period>;

/**
 * `from` is inclusive and `to` exclusive. The local pair gives the same moments on the reporting zone's clock,
 * as `2026-07-02T14:00`, so that a device needs no time zone data.
 */
export const DateSpan = z.object({
  from: Timestamp,
  to: Timestamp,
  localFrom: z.string(),
  localTo: z.string(),
});
export type DateSpan = z.infer<typeof DateSpan>;

export const ReportDates = DateSpan.extend({ timeZone: z.string(), generatedAt: Timestamp });
export type ReportDates = z.infer<typeof ReportDates>;

export const ComparedDates = ReportDates.extend({ previous: DateSpan });
export type ComparedDates = z.infer<typeof ComparedDates>;
