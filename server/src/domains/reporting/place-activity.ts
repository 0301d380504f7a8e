import type { Activity, ComparedActivity } from '@payments-admin/contract';
import type { Settings } from '../../core/context';
import type { PeriodWindow } from './periods';
import type { Cell } from './rollups/cells';
import type { Slice } from './rollups/read';
import { sumByCell } from './rollups/sums';

export const NO_ACTIVITY: Activity = { volumeMinor: 0, txCount: 0, failedCount: 0, refundedMinor: 0 };
export const ACTIVITY = Object.keys(NO_ACTIVITY) as (keyof Activity)[];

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
  return sumByCell(periods, ACTIVITY, keyOf)
    .filter(({ sums }) => sums.some(hasActivity))
    .map(({ key, cell, sums: [current = NO_ACTIVITY, previous = NO_ACTIVITY] }) => {
      const { volumeMinor, txCount, failedCount, refundedMinor } = current;
      return { key, cell, activity: { volumeMinor, txCount, failedCount, refundedMinor, previous } };
    })
    .sort((a, b) => b.activity.volumeMinor - a.activity.volumeMinor || (a.key < b.key ? -1 : 1));
}

/** The groups of cells that have had a captured or failed payment. It sums no money, which over all time may be too much. */
export const countAttempts = (slice: Slice, keyOf: (cell: Cell) => string | undefined) =>
  sumByCell([slice], ['txCount', 'failedCount'], keyOf)
    .map(({ cell, sums: [sum] }) => ({ cell, attempts: sum ? sum.txCount + sum.failedCount : 0 }))
    .filter(({ attempts }) => attempts > 0);

/** The reporting currency, then every other that has had a captured or failed payment. */
export function currenciesInUse(ever: Slice, settings: Settings): string[] {
  const used = countAttempts(ever, ({ currency }) => currency).map(({ cell }) => cell.currency);
  return [...new Set([settings.currency, ...used.sort()])];
}
