import type { Period } from '@payments-admin/contract';
import { DateTime, type DurationLike } from 'luxon';

/** `from` is inclusive and `to` exclusive. */
export interface Window {
  from: Date;
  to: Date;
}

const SHAPES: Record<Period, { unit: 'day' | 'month'; reach: DurationLike; shift: DurationLike }> = {
  today: { unit: 'day', reach: { days: 0 }, shift: { days: 1 } },
  '7d': { unit: 'day', reach: { days: 6 }, shift: { days: 7 } },
  '30d': { unit: 'day', reach: { days: 29 }, shift: { days: 30 } },
  '12m': { unit: 'month', reach: { months: 11 }, shift: { months: 12 } },
};

/** A period ends now. The previous one is the same window on the local calendar, one shift earlier. */
export function periodWindow(period: Period, now: Date, zone: string): Window & { previous: Window } {
  const { unit, reach, shift } = SHAPES[period];
  const end = DateTime.fromJSDate(now, { zone });
  const start = end.minus(reach).startOf(unit);
  return {
    from: start.toJSDate(),
    to: now,
    previous: { from: start.minus(shift).startOf(unit).toJSDate(), to: end.minus(shift).toJSDate() },
  };
}

export function localDay(isoDate: string, zone: string): Window {
  const start = DateTime.fromISO(isoDate, { zone }).startOf('day');
  return { from: start.toJSDate(), to: start.plus({ days: 1 }).startOf('day').toJSDate() };
}
