import { HOUR_MS, MINUTE_MS } from './traffic';

const SHORTEST_SILENCE_MS = 5 * MINUTE_MS;
/** Chance all but never leaves empty a stretch that usually has this many payments. */
const MISSED_PAYMENTS = 25;
const PAUSES_KEPT = 12;
/** A feed whose newest payment was older than this when it came is still catching up. */
const BACKFILL_MS = 6 * HOUR_MS;

/** The days before today that a silence is compared with: the last week, and the same weekday of the last month. */
export const COMPARED_DAYS = [1, 2, 3, 4, 5, 6, 7, 14, 21, 28];

/** What the stored payments look like now. Times are in milliseconds. */
export interface Sighting {
  /** Changes whenever a payment arrives, however old. */
  count: number;
  /** When the newest was made. */
  newest: number;
  at: number;
}

/** What has been seen of the feed of payments. */
export interface Feed extends Sighting {
  arrivedAt: number;
  /** The latest waits between two arrivals. A platform that sends in batches has long ones. */
  pauses: number[];
}

export function afterSighting(feed: Feed | null, sighting: Sighting): Feed {
  if (!feed) return { ...sighting, arrivedAt: sighting.at, pauses: [] };
  if (sighting.count === feed.count && sighting.newest === feed.newest) return { ...feed, ...sighting };
  const pauses = [...feed.pauses, sighting.at - feed.arrivedAt].slice(-PAUSES_KEPT);
  return { ...sighting, arrivedAt: sighting.at, pauses };
}

/** Whether the feed has paused for long enough that history is worth asking. */
export function hasPaused({ at, newest, arrivedAt, pauses }: Feed): boolean {
  // The longest may have been a night or an outage.
  const usualPause = pauses.toSorted((a, b) => b - a)[1] ?? 0;
  return (
    at - newest >= SHORTEST_SILENCE_MS &&
    at - arrivedAt >= Math.max(MINUTE_MS, 2 * usualPause) &&
    arrivedAt - newest < BACKFILL_MS
  );
}

const lowMedian = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? Infinity;

/** `earlier` counts the payments in the hours of the silence, on each of `COMPARED_DAYS` that history reaches. */
export function isUnusuallySilent(earlier: { daysAgo: number; payments: number }[]): boolean {
  const usualOn = (isCompared: (daysAgo: number) => boolean): number =>
    lowMedian(earlier.flatMap(({ daysAgo, payments }) => (isCompared(daysAgo) ? payments : [])));
  const usual = Math.min(
    usualOn((days) => days <= 7),
    usualOn((days) => days % 7 === 0),
  );
  return earlier.length >= 2 && usual >= MISSED_PAYMENTS;
}
