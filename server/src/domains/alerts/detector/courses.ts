import type { PaymentSlice } from '@payments-admin/contract';
import { sliceKey, slicesOf } from './slices';
import { type Stream, type Tally, total } from './traffic';

export interface RatedStream extends Omit<Stream, 'sameHours'> {
  /** The share of its payments that usually succeed at this hour. */
  usual: number;
  recentFailures: number;
}

/** A success rate that stays near `guess` until the tally outweighs so many payments. */
const rateOf = ({ attempts, failed }: Tally, guess: number, weight: number): number =>
  (attempts - failed + guess * weight) / (attempts + weight);

export function rateStreams(streams: Stream[]): RatedStream[] {
  const ofPlatform = rateOf(total(streams.map(({ history }) => history)), 0.5, 2);
  return streams.map(({ slice, recent, history, sameHours }) => {
    const allDay = rateOf(history, ofPlatform, 2);
    // A nightly run of retries is usual. The worst day is left out, so that one outage is not.
    const otherDays = recent.length > 0 ? sameHours.toSorted((a, b) => b.failed - a.failed).slice(1) : [];
    const usual = Math.min(allDay, rateOf(total(otherDays), allDay, 20));
    return { slice, recent, history, usual, recentFailures: total(recent).failed };
  });
}

export interface Outcome {
  attempts: number;
  succeeded: number;
  /** Summed stream by stream, so that more traffic from one that always declines much is no fall. */
  expected: number;
}

/** How a slice has fared lately. */
export interface Course {
  slice: PaymentSlice;
  streams: RatedStream[];
  /** Where its idle streams can be found too. */
  among: RatedStream[];
  /** From the start of each step that had a payment up to now, shortest first. */
  stretches: Stretch[];
}

export type Stretch = Outcome & { since: number; pending: number };

export function courseOf(
  slice: PaymentSlice,
  streams: RatedStream[],
  steps: number[],
  among = streams,
): Course {
  const byStep = steps.map((since): Stretch => ({
    since,
    attempts: 0,
    succeeded: 0,
    expected: 0,
    pending: 0,
  }));
  for (const { recent, usual } of streams) {
    for (const { step, attempts, failed, pending = 0 } of recent) {
      const sum = byStep[step] as Stretch;
      sum.attempts += attempts;
      sum.succeeded += attempts - failed;
      sum.expected += attempts * usual;
      sum.pending += pending;
    }
  }
  const stretches = byStep.filter(({ attempts }) => attempts > 0);
  byStep.reduce((newer, sum) => {
    sum.attempts += newer.attempts;
    sum.succeeded += newer.succeeded;
    sum.expected += newer.expected;
    sum.pending += newer.pending;
    return sum;
  });
  return { slice, streams, among, stretches };
}

const FEWEST_FAILURES = 3;

/** Of every slice with enough failures to show a fall. Where two have the same streams, the broader comes first. */
export function allCourses(streams: RatedStream[], steps: number[]): Course[] {
  const slices = new Map<string, [PaymentSlice, RatedStream[]]>();
  for (const stream of streams.filter(({ recent }) => recent.length > 0)) {
    for (const slice of slicesOf(stream.slice)) {
      const key = sliceKey(slice);
      if (!slices.get(key)?.[1].push(stream)) slices.set(key, [slice, [stream]]);
    }
  }
  return [...slices.values()]
    .filter(([, own]) => own.reduce((sum, { recentFailures }) => sum + recentFailures, 0) >= FEWEST_FAILURES)
    .map(([slice, own]) => courseOf(slice, own, steps, streams));
}
