import { z } from 'zod';
import { Timestamp } from './values';

export const Period = z.enum(['today', '7d', '30d', '12m']);
export type Period = z.infer<typeof Period>;

/** Home's periods and the calendar's. The server cuts them, since a device may not know the reporting zone's day. */
export const ReportPeriod = z.enum([
  ...Period.options,
  'yesterday',
  'last_month',
  'last_quarter',
  'this_year',
]);
export type ReportPeriod = z.infer<typeof ReportPeriod>;

/** What a period is set beside: the period before it, or the same dates a year earlier. */
export const Comparison = z.enum(['previous', 'year']);
export type Comparison = z.infer<typeof Comparison>;

export const ReportDay = z.iso
  .date('Use a date like 2026-07-01')
  .refine((day) => day >= '1970' && day < '3000', 'Must lie between the years 1970 and 2999');

/** Any three whole years. */
export const LONGEST_RANGE_DAYS = 1096;

/** Both days are included. */
export const daysInRange = (firstDay: string, lastDay: string): number =>
  (Date.parse(lastDay) - Date.parse(firstDay)) / 86_400_000 + 1;

/** A named period, or whole days of the reporting zone in its place. With neither, today. */
export const DatesQuery = z
  .object({ period: ReportPeriod.optional(), firstDay: ReportDay.optional(), lastDay: ReportDay.optional() })
  .superRefine(({ period, firstDay, lastDay }, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!firstDay && !lastDay) return;
    if (period) return refuse('period', 'Give a period or a first and last day, not both');
    if (!firstDay || !lastDay)
      return refuse(firstDay ? 'lastDay' : 'firstDay', 'A range needs a first and a last day');
    const days = daysInRange(firstDay, lastDay);
    if (days < 1) refuse('lastDay', 'The last day is before the first');
    if (days > LONGEST_RANGE_DAYS)
      refuse('lastDay', `A range can be at most ${LONGEST_RANGE_DAYS} days (three years)`);
  });
export type DatesQuery = z.infer<typeof DatesQuery>;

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
