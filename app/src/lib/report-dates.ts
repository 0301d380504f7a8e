import type { ComparedDates, DateSpan, DatesQuery, ReportDates } from '@payments-admin/contract';
import { t } from 'i18next';
import moment from 'moment';
import { DAY_FORMAT } from './dates';

export interface Days {
  firstDay: string;
  lastDay: string;
}

const DATE = 'D MMM YYYY';

/** "March 2026", "Jan – Mar 2026", "1–15 Mar 2026" or "26 Dec 2025 – 2 Jan 2026". */
function rangeText({ firstDay, lastDay }: Days): string {
  const [first, last] = [moment.utc(firstDay), moment.utc(lastDay)];
  const isWholeMonths = first.date() === 1 && last.date() === last.daysInMonth();
  if (firstDay === lastDay) return last.format(DATE);
  if (first.isSame(last, 'month'))
    return isWholeMonths ? last.format('MMMM YYYY') : `${first.date()}–${last.format(DATE)}`;
  const short = isWholeMonths ? 'MMM' : 'D MMM';
  const long = `${short} YYYY`;
  return `${first.format(first.isSame(last, 'year') ? short : long)} – ${last.format(long)}`;
}

/** What was chosen: a period's name, or the range. */
export function datesText({ period, firstDay, lastDay }: DatesQuery): string {
  if (firstDay && lastDay) return rangeText({ firstDay, lastDay });
  return t(period ? `kit.period.${period}` : 'reports.range');
}

const endsNow = ({ to, generatedAt }: ReportDates): boolean => to === generatedAt;

/** The days that a report covers, or those of the `span` that it is compared with. */
export const daysOf = (dates: ReportDates, span: DateSpan = dates): Days => ({
  firstDay: span.localFrom.slice(0, DAY_FORMAT.length),
  lastDay: moment
    .utc(span.localTo)
    .subtract(endsNow(dates) ? 0 : 1, 'day')
    .format(DAY_FORMAT),
});

/** A range of whole days or, until now, "2 Jul 2026, 00:00–14:00" or "26 Jun – 2 Jul 2026, 14:00". */
export function spanText(dates: ReportDates, span: DateSpan = dates): string {
  if (!endsNow(dates)) return rangeText(daysOf(dates, span));
  const [from, to] = [moment.utc(span.localFrom), moment.utc(span.localTo)];
  if (from.isSame(to, 'day')) return `${from.format(`${DATE}, HH:mm`)}–${to.format('HH:mm')}`;
  return `${from.format(from.isSame(to, 'year') ? 'D MMM' : DATE)} – ${to.format(`${DATE}, HH:mm`)}`;
}

export const comparisonText = (dates: ComparedDates): string =>
  t('reports.compared', {
    current: spanText(dates),
    previous: spanText(dates, dates.previous),
    zone: dates.timeZone,
  });
