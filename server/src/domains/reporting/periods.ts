import type { ComparedDates, DateSpan, Period, ReportDates, TrendStep } from '@payments-admin/contract';
import { DateTime, type DurationLike } from 'luxon';
import { zoneNamed } from './zones';

/** `from` is inclusive and `to` exclusive. */
export interface Window {
  from: Date;
  to: Date;
}

export interface PeriodWindow extends Window {
  period: Period;
  zone: string;
  previous: Window;
}

interface Shape {
  unit: 'day' | 'month';
  reach: DurationLike;
  shift: DurationLike;
  step: TrendStep;
}

const SHAPES: Record<Period, Shape> = {
  today: { unit: 'day', reach: { days: 0 }, shift: { days: 1 }, step: 'hour' },
  '7d': { unit: 'day', reach: { days: 6 }, shift: { days: 7 }, step: 'day' },
  '30d': { unit: 'day', reach: { days: 29 }, shift: { days: 30 }, step: 'day' },
  '12m': { unit: 'month', reach: { months: 11 }, shift: { months: 12 }, step: 'month' },
};

/** Where the clocks go back to midnight, a day starts at the first of its two midnights. */
const startOf = (time: DateTime, unit: 'day' | 'month'): DateTime =>
  DateTime.min(...time.startOf(unit).getPossibleOffsets()) ?? time;

/** A period ends now. The previous one is the same window on the local calendar, one shift earlier. */
export function periodWindow(period: Period, now: Date, zone: string): PeriodWindow {
  const { unit, reach, shift } = SHAPES[period];
  const end = DateTime.fromJSDate(now, { zone: zoneNamed(zone) });
  const start = startOf(end.minus(reach), unit);
  return {
    period,
    zone,
    from: start.toJSDate(),
    to: now,
    previous: { from: startOf(start.minus(shift), unit).toJSDate(), to: end.minus(shift).toJSDate() },
  };
}

export function localDay(isoDate: string, zone: string): Window {
  const start = startOf(DateTime.fromISO(isoDate, { zone: zoneNamed(zone) }), 'day');
  return { from: start.toJSDate(), to: startOf(start.plus({ days: 1 }), 'day').toJSDate() };
}

const onTheClock = (time: DateTime): string => time.toISO()?.slice(0, 'YYYY-MM-DDThh:mm'.length) ?? '';

export const trendStep = (period: Period): TrendStep => SHAPES[period].step;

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
  generatedAt: window.to.toISOString(),
});

export const comparedDates = (window: PeriodWindow): ComparedDates => ({
  ...reportDates(window),
  previous: dateSpan(window.previous, window.zone),
});
