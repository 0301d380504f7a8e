import type { ReportPeriod } from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../core/context';
import { localDay, periodWindow } from './periods';

type DateFilters = { period?: ReportPeriod } & Partial<
  Record<'firstDay' | 'lastDay' | 'from' | 'to', string>
>;

/** True where a column's time is inside every one of a list's date filters. */
export function isWithin(
  { clock, settings: { timeZone } }: Context,
  column: string,
  { period, firstDay, lastDay, from, to }: DateFilters,
): Expression<boolean> {
  const window = period && periodWindow(period, clock.now(), timeZone);
  const starts = [from, window?.from, firstDay && localDay(firstDay, timeZone).from].filter(Boolean);
  const ends = [to, window?.to, lastDay && localDay(lastDay, timeZone).to].filter(Boolean);
  const bounds = [
    ...starts.map((start) => sql`${sql.ref(column)} >= ${start}`),
    ...ends.map((end) => sql`${sql.ref(column)} < ${end}`),
  ];
  return sql`(${sql.join([sql`true`, ...bounds], sql` and `)})`;
}
