import type { PaymentSlice } from '@payments-admin/contract';
import { DAY, HOUR, MINUTE } from '../../../core/time';

export const MINUTE_MS = MINUTE * 1000;
export const HOUR_MS = HOUR * 1000;
const DAY_MS = DAY * 1000;

export const HISTORY_DAYS = 28;
const SAME_HOURS_DAYS = 7;
const RECENT_HOURS = 6;
const LEAST_SINGLE_MINUTES = 20;

/** With fewer recent failures than this, a merchant explains no fall, and need not be kept apart. */
export const SUSPECT_FAILURES = 8;

export interface Tally {
  attempts: number;
  failed: number;
}

/** The payments of one source in one place: those of one merchant or, with no `merchantId`, of all the others. */
export interface Stream {
  slice: PaymentSlice;
  /** By position in `Traffic.steps`. A pending payment is not yet an attempt. */
  recent: (Tally & { step: number; pending?: number })[];
  /** The `HISTORY_DAYS` before the oldest step. */
  history: Tally;
  /** The hours that the one-minute steps lie in, on each of the last `SAME_HOURS_DAYS`. */
  sameHours: Tally[];
}

/** All that the detector knows of payments. Its times are in milliseconds. */
export interface Traffic {
  now: number;
  /** When each step starts, newest first. */
  steps: number[];
  streams: Stream[];
}

/** `to` is not part of it. */
export interface Span {
  from: number;
  to: number;
}

/** The times that a stream's tallies cover. The steps, newest first, are minutes back to the start of an hour, then hours. */
export function spansUpTo(now: number): { minutes: Span[]; hours: Span[]; history: Span; sameHours: Span[] } {
  const startOf = (time: number, unit: number): number => time - (time % unit);
  const backFrom = (end: number, count: number, length: number, apart = length): Span[] =>
    Array.from({ length: count }, (_, age) => ({ from: end - age * apart - length, to: end - age * apart }));

  const turn = startOf(now - LEAST_SINGLE_MINUTES * MINUTE_MS, HOUR_MS);
  const nextMinute = startOf(now, MINUTE_MS) + MINUTE_MS;
  const nextHour = startOf(now, HOUR_MS) + HOUR_MS;
  const oldest = turn - RECENT_HOURS * HOUR_MS;
  return {
    minutes: backFrom(nextMinute, (nextMinute - turn) / MINUTE_MS, MINUTE_MS),
    hours: backFrom(turn, RECENT_HOURS, HOUR_MS),
    history: { from: startOf(oldest, DAY_MS) - HISTORY_DAYS * DAY_MS, to: oldest },
    sameHours: backFrom(nextHour - DAY_MS, SAME_HOURS_DAYS, nextHour - turn, DAY_MS),
  };
}

export function total(tallies: Tally[]): Tally {
  const sum = { attempts: 0, failed: 0 };
  for (const { attempts, failed } of tallies) {
    sum.attempts += attempts;
    sum.failed += failed;
  }
  return sum;
}
