import type { Activity, ComparedActivity } from '@payments-admin/contract';
import type { Settings } from '../../core/context';
import type { PeriodWindow } from './periods';
import { sumByCell } from './rollups/by-cell';
import type { Cell } from './rollups/cells';
import type { Slice } from './rollups/read';
import type { Sums } from './rollups/sums';

export const ACTIVITY = ['volumeMinor', 'txCount', 'failedCount', 'refundedMinor'] as const;

export const activityAt = (sums: Sums<keyof Activity> | undefined, row: number): Activity => ({
  volumeMinor: sums?.volumeMinor[row] ?? 0,
  txCount: sums?.txCount[row] ?? 0,
  failedCount: sums?.failedCount[row] ?? 0,
  refundedMinor: sums?.refundedMinor[row] ?? 0,
});

export const NO_ACTIVITY = activityAt(undefined, 0);

const hasActivity = ({ txCount, failedCount, refundedMinor }: Activity): boolean =>
  txCount + failedCount + refundedMinor > 0;

export const PLACES_EVER = { series: 'places', window: 'ever' } as const;

export const placesInBoth = (window: PeriodWindow, currency?: string) =>
  [
    { series: 'places', window, currency },
    { series: 'places', window: window.previous, currency },
  ] as const;

/** The groups of cells with activity in a period or the previous one, largest volume first. */
export function compareActivity(
  periods: [current: Slice, previous: Slice],
  keyOf: (cell: Cell) => string | undefined,
): { cell: Cell; activity: ComparedActivity }[] {
  const { groups, sums } = sumByCell(periods, ACTIVITY, keyOf);
  return groups
    .map(({ key, cell, row }) => ({
      key,
      cell,
      activity: Object.assign(activityAt(sums[0], row), { previous: activityAt(sums[1], row) }),
    }))
    .filter(({ activity }) => hasActivity(activity) || hasActivity(activity.previous))
    .sort((a, b) => b.activity.volumeMinor - a.activity.volumeMinor || (a.key < b.key ? -1 : 1));
}

/** The groups of cells that have had a captured or failed payment. It sums no money, which over all time may be too much. */
export function countAttempts(
  slice: Slice,
  keyOf: (cell: Cell) => string | undefined,
): { cell: Cell; attempts: number }[] {
  const { groups, sums } = sumByCell([slice], ['txCount', 'failedCount'], keyOf);
  return groups
    .map(({ cell, row }) => ({
      cell,
      attempts: (sums[0]?.txCount[row] ?? 0) + (sums[0]?.failedCount[row] ?? 0),
    }))
    .filter(({ attempts }) => attempts > 0);
}

/** The reporting currency, then every other that has had a captured or failed payment. */
export function currenciesInUse(ever: Slice, settings: Settings): string[] {
  const used = countAttempts(ever, ({ currency }) => currency).map(({ cell }) => cell.currency);
  return [...new Set([settings.currency, ...used.sort()])];
}
