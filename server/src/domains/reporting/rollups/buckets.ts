import { DAY, HOUR, MINUTE } from '../../../core/time';
import type { Window } from '../periods';

interface Scale {
  typicalMs: number;
  /** The start of the UTC bucket that holds `time`, or of the one `ahead` buckets later. */
  start(time: number, ahead?: number): number;
}

const evenScale = (ms: number): Scale => ({
  typicalMs: ms,
  start: (time, ahead = 0) => (Math.floor(time / ms) + ahead) * ms,
});

export type Grain = 'month' | 'day' | 'hour' | 'quarter hour';

export const SCALES: Record<Grain, Scale> = {
  month: {
    typicalMs: 30 * DAY * 1000,
    start: (time, ahead = 0) =>
      Date.UTC(new Date(time).getUTCFullYear(), new Date(time).getUTCMonth() + ahead),
  },
  day: evenScale(DAY * 1000),
  hour: evenScale(HOUR * 1000),
  'quarter hour': evenScale(15 * MINUTE * 1000),
};

/** A bucket of the rollups or, without a grain, a stretch of raw payments. It is added or taken away. */
export interface Piece {
  grain: Grain | null;
  from: number;
  to: number;
  sign: number;
}

function nearestEdge(scale: Scale, time: number): number {
  const [before, after] = [scale.start(time), scale.start(time, 1)];
  return time - before <= after - time ? before : after;
}

/**
 * Pieces whose signed sum is exactly the window, of `grains` listed coarsest first.
 * Each end rounds to the nearest edge of a bucket, and finer
 * pieces make up the difference: 3 to 31 March is March, less two days. An end at `now` rounds up, since
 * hardly any payments lie beyond it.
 */
export function coverWindow(window: Window, now: Date, grains: readonly Grain[]): Piece[] {
  function cover(from: number, to: number, sign: number, usable: readonly Grain[]): Piece[] {
    const [grain, ...finer] = usable;
    if (from === to) return [];
    if (from > to) return cover(to, from, -sign, usable);
    if (!grain || from >= now.getTime()) return [{ grain: null, from, to, sign }];
    const scale = SCALES[grain];
    if (to - from <= scale.typicalMs / 2) return cover(from, to, sign, finer);

    const first = nearestEdge(scale, from);
    const last = to >= now.getTime() ? scale.start(to - 1, 1) : nearestEdge(scale, to);
    const buckets: Piece[] = [];
    for (let start = first; start < last; start = scale.start(start, 1)) {
      buckets.push({ grain, from: start, to: scale.start(start, 1), sign });
    }
    return [...cover(from, first, sign, finer), ...buckets, ...cover(last, to, sign, finer)];
  }
  return cover(window.from.getTime(), window.to.getTime(), 1, grains);
}
