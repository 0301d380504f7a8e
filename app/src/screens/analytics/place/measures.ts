import { formatMoney, successRate, type TrendPoint } from '@payments-admin/contract';
import sumBy from 'lodash/sumBy';
import { formatCount, formatPercent } from '@/lib/numbers';

export type MeasureName = 'volume' | 'failed' | 'success';

interface Measure {
  color: 'primary' | 'danger' | 'success';
  /** Null where the steps have no such figure. */
  over(points: TrendPoint[]): number | null;
  format(value: number, currency: string): string;
  /** Its dips matter, so its scale starts near its lowest point. */
  isRate?: boolean;
}

export const MEASURES: Record<MeasureName, Measure> = {
  volume: { color: 'primary', over: (points) => sumBy(points, 'volumeMinor'), format: formatMoney },
  failed: {
    color: 'danger',
    over: (points) => sumBy(points, 'failedCount'),
    format: (count) => formatCount(count),
  },
  success: {
    color: 'success',
    over: (points) => successRate(sumBy(points, 'txCount'), sumBy(points, 'failedCount')),
    format: (rate) => formatPercent(rate),
    isRate: true,
  },
};
