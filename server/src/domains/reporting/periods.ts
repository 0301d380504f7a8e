import {
  type ComparedDates,
  type Comparison,
  type DateSpan,
  type DatesQuery,
  daysInRange,
  type ReportDates,
  type ReportPeriod,
  type TrendStep,
} from '@payments-admin/contract';
import { DateTime, type DurationLike } from 'luxon';
import { DAY, HOUR } from '../../core/time';
import { zoneNamed } from './zones';

/** `from` is inclusive and `to` exclusive. */
export interface Window {
  from: Date;
  to: Date;
}

type Compared = Window & { previous: Window };

export interface PeriodWindow extends Compared {
  zone: string;
  now: Date;
}

/** Where the clocks go back to midnight, a day starts at the first of its two midnights. */
const startOf = (time: DateTime, unit: 'day' | 'month'): DateTime =>
  DateTime.min(...time.startOf(unit).getPossibleOffsets()) ?? time;

/** A date of the calendar, held in UTC so that no clock change disturbs its arithmetic. */
const calendarDay = (isoDate: string): DateTime => DateTime.fromISO(isoDate, { zone: 'utc' });

const localStart = ({ year, month, day }: DateTime, zone: string): Date =>
  startOf(DateTime.fromObject({ year, month, day }, { zone: zoneNamed(zone) }), 'day').toJSDate();

const wholeDays = (first: DateTime, last: DateTime, zone: string): Window => ({
  from: localStart(first, zone),
  to: localStart(last.plus({ days: 1 }), zone),
});

export const localDay = (isoDate: string, zone: string): Window =>
  wholeDays(calendarDay(isoDate), calendarDay(isoDate), zone);

const A_YEAR = { years: 1 };

/** Whole months meet whole months, so March meets February. Any other range meets as many days. */
function rangeOf(first: DateTime, last: DateTime, zone: string, compare?: Comparison): Compared {
  const isWholeMonths = first.day === 1 && last.day === last.daysInMonth;
  const length = isWholeMonths
    ? { months: (last.year - first.year) * 12 + last.month - first.month + 1 }
    : { days: daysInRange(first.toISODate() ?? '', last.toISODate() ?? '') };
  const shift = compare === 'year' ? A_YEAR : length;
  const earlierLast = isWholeMonths ? last.minus(shift).endOf('month') : last.minus(shift);
  return { ...wholeDays(first, last, zone), previous: wholeDays(first.minus(shift), earlierLast, zone) };
}

type Shape =
  /** Starts with the `unit` that lies `reach` back, and ends now. The one before is `shift` earlier. */
  | { unit: 'day' | 'month' | 'year'; reach: DurationLike; shift: DurationLike }
  /** The last one to have ended. */
  | { last: 'day' | 'month' | 'quarter' };

const SHAPES: Record<ReportPeriod, Shape> = {
  today: { unit: 'day', reach: {}, shift: { days: 1 } },
  '7d': { unit: 'day', reach: { days: 6 }, shift: { days: 7 } },
  '30d': { unit: 'day', reach: { days: 29 }, shift: { days: 30 } },
  '12m': { unit: 'month', reach: { months: 11 }, shift: A_YEAR },
  this_year: { unit: 'year', reach: {}, shift: A_YEAR },
  yesterday: { last: 'day' },
  last_month: { last: 'month' },
  last_quarter: { last: 'quarter' },
};

/** A period that ends now meets the same window on the local calendar, one shift earlier. */
export function periodWindow(
  period: ReportPeriod,
  now: Date,
  zone: string,
  compare?: Comparison,
): PeriodWindow {
  const shape = SHAPES[period];
  const end = DateTime.fromJSDate(now, { zone: zoneNamed(zone) });
  const today = DateTime.utc(end.year, end.month, end.day);
  if ('last' in shape) {
    const last = today.startOf(shape.last).minus({ days: 1 });
    return { ...rangeOf(last.startOf(shape.last), last, zone, compare), zone, now };
  }
  const shift = compare === 'year' ? A_YEAR : shape.shift;
  const first = today.minus(shape.reach).startOf(shape.unit);
  const earlier = wholeDays(first.minus(shift), today.minus(shift), zone);
  // Where the clocks skipped that day's last hour, the same time would fall on the next.
  const previous = { ...earlier, to: new Date(Math.min(end.minus(shift).toMillis(), earlier.to.getTime())) };
  return { from: localStart(first, zone), to: now, previous, zone, now };
}

export function reportWindow(
  { period = 'today', firstDay, lastDay, compare }: DatesQuery & { compare?: Comparison },
  now: Date,
  zone: string,
): PeriodWindow {
  if (!firstDay || !lastDay) return periodWindow(period, now, zone, compare);
  return { ...rangeOf(calendarDay(firstDay), calendarDay(lastDay), zone, compare), zone, now };
}

const onTheClock = (time: DateTime): string => time.toISO()?.slice(0, 'YYYY-MM-DDThh:mm'.length) ?? '';

export function trendStep({ from, to }: Window): TrendStep {
  // A clock change can lengthen a range by up to two hours.
  const days = ((to.getTime() - from.getTime()) / 1000 - 2 * HOUR) / DAY;
  if (days <= 2) return 'hour';
  return days <= 92 ? 'day' : 'month';
}

export type Step = Window & { localStart: string };

/** Cuts a window that starts with a local day into local hours, days or months. */
export function stepsOf({ from, to }: Window, step: TrendStep, zone: string): Step[] {
  const steps: Step[] = [];
  for (
    let start: DateTime = DateTime.fromJSDate(from, { zone: zoneNamed(zone) });
    start.toMillis() < to.getTime();
  ) {
    const end = step === 'hour' ? start.plus({ hours: 1 }) : startOf(start.plus({ [step]: 1 }), step);
    steps.push({
      from: start.toJSDate(),
      to: new Date(Math.min(end.toMillis(), to.getTime())),
      localStart: onTheClock(start),
    });
    start = end;
  }
  return steps;
}

const dateSpan = ({ from, to }: Window, zone: string): DateSpan => ({
  from: from.toISOString(),
  to: to.toISOString(),
  localFrom: onTheClock(DateTime.fromJSDate(from, { zone: zoneNamed(zone) })),
  localTo: onTheClock(DateTime.fromJSDate(to, { zone: zoneNamed(zone) })),
});

export const reportDates = (window: PeriodWindow): ReportDates => ({
  ...dateSpan(window, window.zone),
  timeZone: window.zone,
  generatedAt: window.now.toISOString(),
});

export const comparedDates = (window: PeriodWindow): ComparedDates => ({
  ...reportDates(window),
  previous: dateSpan(window.previous, window.zone),
});

export function daysOf({ from, to, zone }: PeriodWindow): { firstDay: string; lastDay: string } {
  const dayAt = (time: number): string =>
    DateTime.fromMillis(time, { zone: zoneNamed(zone) }).toISODate() ?? '';
  return { firstDay: dayAt(from.getTime()), lastDay: dayAt(Math.max(from.getTime(), to.getTime() - 1)) };
}
